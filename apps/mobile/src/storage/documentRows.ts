import { findAssetHashes } from '@app/core/document/assetReferences';
import { getSyncState, type DocumentSummary } from '@app/core/document/documentSummary';
import { NEVER_SYNCED_REVISION } from '@app/core/sync/syncRepository';
import type { SqlConnection } from '../services/sqlConnection';

interface SummaryRow extends Omit<DocumentSummary, 'syncState'> {
  readonly localRevision: number;
  readonly syncedRevision: number | null;
  readonly hasConflict: number;
}

const SELECT_SUMMARIES = `
  SELECT id, type, title, created_at_ms AS createdAtMs, updated_at_ms AS updatedAtMs,
         revision AS bodyRevision, local_revision AS localRevision,
         CASE WHEN (SELECT is_enabled FROM sync_settings)
           THEN COALESCE(synced_revision, ${NEVER_SYNCED_REVISION}) END AS syncedRevision,
         id IN (SELECT document_id FROM sync_conflicts) AS hasConflict
  FROM documents
  JOIN document_bodies ON document_bodies.document_id = id
  LEFT JOIN sync_records ON sync_records.document_id = id`;

function toSummary(row: SummaryRow): DocumentSummary {
  const { localRevision, syncedRevision, hasConflict, ...summary } = row;
  const syncState = getSyncState({ localRevision, syncedRevision, hasConflict: hasConflict === 1 });
  return { ...summary, syncState };
}

/** Most recently edited first. */
export async function selectSummaries(connection: SqlConnection): Promise<DocumentSummary[]> {
  const rows = await connection.queryRows<SummaryRow>(
    `${SELECT_SUMMARIES} ORDER BY updated_at_ms DESC, documents.rowid DESC`,
  );
  return rows.map(toSummary);
}

export async function selectSummary(
  connection: SqlConnection,
  documentId: string,
): Promise<DocumentSummary | undefined> {
  const [row] = await connection.queryRows<SummaryRow>(`${SELECT_SUMMARIES} WHERE id = ?`, [
    documentId,
  ]);
  return row && toSummary(row);
}

export async function selectBodyText(
  connection: SqlConnection,
  documentId: string,
): Promise<string> {
  const [row] = await connection.queryRows<{ body: string }>(
    'SELECT body FROM document_bodies WHERE document_id = ?',
    [documentId],
  );
  if (row === undefined) throw new Error(`documentId (${documentId}) has no body`);
  return row.body;
}

export async function upsertBody(
  transaction: SqlConnection,
  documentId: string,
  bodyText: string,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO document_bodies (document_id, revision, asset_hashes, body) VALUES (?, 1, ?, ?)
     ON CONFLICT (document_id) DO UPDATE
     SET revision = revision + 1, asset_hashes = excluded.asset_hashes, body = excluded.body`,
    [documentId, JSON.stringify(findAssetHashes(bodyText)), bodyText],
  );
}

export async function recordLocalEdit(
  transaction: SqlConnection,
  documentId: string,
  timeMs: number,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE documents SET updated_at_ms = ?, local_revision = local_revision + 1 WHERE id = ?',
    [timeMs, documentId],
  );
}

export async function copyToRecentlyDeleted(
  transaction: SqlConnection,
  documentId: string,
  timeMs: number,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO deleted_documents (type, title, deleted_at_ms, asset_hashes, body)
     SELECT type, title, ?, asset_hashes, body
     FROM documents JOIN document_bodies ON document_id = id WHERE id = ?`,
    [timeMs, documentId],
  );
}

/** Keeps the row of `sync_records`: a record without a document is a deletion to upload. */
export async function deleteDocumentRows(
  transaction: SqlConnection,
  documentId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM document_bodies WHERE document_id = ?', [documentId]);
  await transaction.runStatement('DELETE FROM documents WHERE id = ?', [documentId]);
}
