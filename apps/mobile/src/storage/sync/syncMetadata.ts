import { findAssetHashes } from '@app/core/document/assetReferences';
import type {
  CloudVersion,
  LocalChange,
  LocalDocuments,
  StoredWrite,
  SyncRecord,
  SyncSettings,
  SyncTransaction,
} from '@app/core/sync/syncRepository';
import type { SqlConnection } from '../../services/sqlConnection';
import { openDocumentTable, type DocumentTableDefinition } from './documentTable';

const RECORDS: DocumentTableDefinition<
  SyncRecord,
  { base_version: number; synced_revision: number }
> = {
  name: 'sync_records',
  toColumns: (row) => ({ base_version: row.baseVersion, synced_revision: row.syncedRevision }),
  toRow: (columns) => ({
    baseVersion: columns.base_version,
    syncedRevision: columns.synced_revision,
  }),
};

const WRITES: DocumentTableDefinition<StoredWrite, { asset_hashes: string; write_json: string }> = {
  name: 'sync_writes',
  toColumns: (write) => ({
    asset_hashes: JSON.stringify(write.upload?.assetHashes ?? []),
    write_json: JSON.stringify(write),
  }),
  toRow: (columns) => JSON.parse(columns.write_json) as StoredWrite,
};

const CONFLICTS: DocumentTableDefinition<
  CloudVersion,
  { version: number; asset_hashes: string; cloud_json: string }
> = {
  name: 'sync_conflicts',
  toColumns: (cloud) => ({
    version: cloud.version,
    asset_hashes: JSON.stringify(findAssetHashes(cloud.bodyText)),
    cloud_json: JSON.stringify(cloud),
  }),
  toRow: (columns) => JSON.parse(columns.cloud_json) as CloudVersion,
};

const SELECT_LOCAL_CHANGES = `
  SELECT id AS documentId, local_revision AS localRevision
  FROM (
    SELECT document_id AS id, NULL AS local_revision
    FROM (SELECT document_id FROM sync_records UNION SELECT document_id FROM sync_conflicts)
    WHERE document_id NOT IN (SELECT id FROM documents)
    UNION ALL
    SELECT id, local_revision
    FROM documents LEFT JOIN sync_records ON document_id = id
    WHERE local_revision IS NOT synced_revision
      AND id NOT IN (SELECT document_id FROM sync_conflicts)
  )
  WHERE id NOT IN (SELECT document_id FROM sync_writes)
  ORDER BY local_revision IS NOT NULL`;

async function findSettings({ queryRows }: SqlConnection): Promise<SyncSettings | undefined> {
  const [row] = await queryRows<Omit<SyncSettings, 'isEnabled'> & { isEnabled: number }>(
    `SELECT account_id AS accountId, sync_epoch AS syncEpoch, is_enabled AS isEnabled,
            cloud_data_deleted_at AS cloudDataDeletedAt, cursor
     FROM sync_settings`,
  );
  return row && { ...row, isEnabled: row.isEnabled === 1 };
}

async function writeSettings(
  { runStatement }: SqlConnection,
  { accountId, syncEpoch, cloudDataDeletedAt, isEnabled, cursor }: SyncSettings,
): Promise<void> {
  await runStatement(
    `INSERT OR REPLACE INTO sync_settings
       (id, account_id, sync_epoch, cloud_data_deleted_at, is_enabled, cursor)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [accountId, syncEpoch, cloudDataDeletedAt, Number(isEnabled), cursor],
  );
}

async function readKnownVersions(
  { queryRows }: SqlConnection,
  documentIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await queryRows<{ documentId: string; knownVersion: number }>(
    `SELECT value AS documentId, COALESCE(version, base_version) AS knownVersion
     FROM json_each(?)
     LEFT JOIN sync_records ON sync_records.document_id = value
     LEFT JOIN sync_conflicts ON sync_conflicts.document_id = value
     WHERE knownVersion IS NOT NULL`,
    [JSON.stringify(documentIds)],
  );
  return new Map(rows.map(({ documentId, knownVersion }) => [documentId, knownVersion]));
}

/**
 * One row of invalid JSON would fail every sync run. Deleting it loses no edit: a write is prepared
 * again from its document, and resetting `cursor` downloads the cloud version of a conflict again.
 */
export function deleteCorruptSyncRows({ executeScript }: SqlConnection): Promise<void> {
  return executeScript(
    `UPDATE sync_settings SET cursor = 0
     WHERE EXISTS (SELECT 1 FROM sync_conflicts WHERE NOT json_valid(cloud_json));
     DELETE FROM sync_conflicts WHERE NOT json_valid(cloud_json);
     DELETE FROM sync_writes WHERE NOT json_valid(write_json);`,
  );
}

export function openSyncMetadata(
  connection: SqlConnection,
): Omit<SyncTransaction, keyof LocalDocuments> {
  return {
    records: openDocumentTable(connection, RECORDS),
    writes: openDocumentTable(connection, WRITES),
    conflicts: openDocumentTable(connection, CONFLICTS),
    findSettings: () => findSettings(connection),
    writeSettings: (settings) => writeSettings(connection, settings),
    readKnownVersions: (documentIds) => readKnownVersions(connection, documentIds),
    listLocalChanges: () => connection.queryRows<LocalChange>(SELECT_LOCAL_CHANGES),
    deleteMetadata: async () => {
      for (const name of ['sync_settings', RECORDS.name, WRITES.name, CONFLICTS.name]) {
        await connection.runStatement(`DELETE FROM ${name}`);
      }
    },
  };
}
