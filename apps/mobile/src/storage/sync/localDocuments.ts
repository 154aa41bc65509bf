import type { Clock } from '@app/core/common/clock';
import { findAssetHashes } from '@app/core/document/assetReferences';
import type { DocumentSnapshot, LocalDocuments, LocalVersion } from '@app/core/sync/syncRepository';
import { deleteThumbnails, readThumbnail, writeThumbnail } from '../../documents/thumbnailCache';
import type { SqlConnection } from '../../services/sqlConnection';
import type { CacheRepository } from '../cacheRepository';
import { deleteDocumentRows, upsertBody } from '../documentRows';

/** Both are 0 for a document that does not exist. */
async function readRevisions(
  { queryRows }: SqlConnection,
  documentId: string,
): Promise<{ localRevision: number; bodyRevision: number }> {
  const [row] = await queryRows<{ localRevision: number; bodyRevision: number }>(
    `SELECT local_revision AS localRevision, revision AS bodyRevision
     FROM documents JOIN document_bodies ON document_id = id WHERE id = ?`,
    [documentId],
  );
  return row ?? { localRevision: 0, bodyRevision: 0 };
}

async function writeDocument(
  connection: SqlConnection,
  documentId: string,
  { type, title, createdAtMs, updatedAtMs, bodyText }: DocumentSnapshot,
): Promise<number> {
  const localRevision = (await readRevisions(connection, documentId)).localRevision + 1;
  await connection.runStatement(
    `INSERT OR REPLACE INTO documents (id, type, title, created_at_ms, updated_at_ms, local_revision)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [documentId, type, title, createdAtMs, updatedAtMs, localRevision],
  );
  await upsertBody(connection, documentId, bodyText);
  return localRevision;
}

export function openLocalDocuments(
  connection: SqlConnection,
  cache: CacheRepository,
  clock: Clock,
): LocalDocuments {
  const { queryRows, runStatement } = connection;

  /** The cloud holds the thumbnail of the light theme. */
  async function getThumbnailVersion(
    documentId: string,
  ): Promise<Parameters<typeof readThumbnail>[1]> {
    const { bodyRevision } = await readRevisions(connection, documentId);
    return { documentId, bodyRevision, isDark: false };
  }

  return {
    findDocument: async (documentId) => {
      const [row] = await queryRows<LocalVersion>(
        `SELECT type, title, created_at_ms AS createdAtMs, updated_at_ms AS updatedAtMs,
                local_revision AS localRevision, body AS bodyText
         FROM documents JOIN document_bodies ON document_id = id WHERE id = ?`,
        [documentId],
      );
      return row;
    },
    writeDocument: (documentId, snapshot) => writeDocument(connection, documentId, snapshot),
    deleteDocument: async (documentId) => {
      await deleteDocumentRows(connection, documentId);
      await deleteThumbnails(cache, documentId);
    },
    addToRecentlyDeleted: async ({ type, title, bodyText }) => {
      await runStatement(
        `INSERT INTO deleted_documents (type, title, deleted_at_ms, asset_hashes, body)
         VALUES (?, ?, ?, ?, ?)`,
        [type, title, clock.getTimeMs(), JSON.stringify(findAssetHashes(bodyText)), bodyText],
      );
    },
    listTitles: async () => {
      const rows = await queryRows<{ title: string }>('SELECT title FROM documents');
      return rows.map(({ title }) => title);
    },
    findThumbnail: async (documentId) =>
      readThumbnail(cache, await getThumbnailVersion(documentId)),
    writeThumbnail: async (documentId, base64) =>
      writeThumbnail(cache, await getThumbnailVersion(documentId), base64),
    listStoredAssetHashes: async (hashes) => {
      if (hashes.length === 0) return [];

      const rows = await queryRows<{ hash: string }>(
        'SELECT hash FROM assets WHERE hash IN (SELECT value FROM json_each(?))',
        [JSON.stringify(hashes)],
      );
      return rows.map(({ hash }) => hash);
    },
  };
}
