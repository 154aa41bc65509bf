import type { Clock } from '@app/core/common/clock';
import { DELETED_RETENTION_MS, type DeletedDocument } from '@app/core/document/deletedDocument';
import type { ObservableDatabase } from './observableDatabase';

/** Recently Deleted. `DocumentRepository` adds its entries and restores them. */
export interface DeletedDocumentRepository {
  /** Most recently deleted first, without the expired entries. */
  readonly listDeletedDocuments: () => Promise<DeletedDocument[]>;
  readonly readBodyText: (deletedDocumentId: number) => Promise<string>;
  readonly purgeDocuments: (deletedDocumentIds: readonly number[]) => Promise<void>;
  readonly purgeExpiredDocuments: () => Promise<void>;
}

export function createDeletedDocumentRepository(
  database: ObservableDatabase,
  clock: Clock,
): DeletedDocumentRepository {
  const getExpiryCutoffMs = (): number => clock.getTimeMs() - DELETED_RETENTION_MS;

  return {
    listDeletedDocuments: () =>
      database.queryRows<DeletedDocument>(
        `SELECT id, type, title, deleted_at_ms AS deletedAtMs
         FROM deleted_documents WHERE deleted_at_ms > ? ORDER BY id DESC`,
        [getExpiryCutoffMs()],
      ),
    readBodyText: async (deletedDocumentId) => {
      const [row] = await database.queryRows<{ body: string }>(
        'SELECT body FROM deleted_documents WHERE id = ?',
        [deletedDocumentId],
      );
      if (row === undefined) {
        throw new Error(`deletedDocumentId (${deletedDocumentId}) has no body`);
      }
      return row.body;
    },
    purgeDocuments: (deletedDocumentIds) =>
      database.commitChange(async (transaction) => {
        await transaction.runStatement(
          'DELETE FROM deleted_documents WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(deletedDocumentIds)],
        );
      }),
    purgeExpiredDocuments: async () => {
      await database.runStatement('DELETE FROM deleted_documents WHERE deleted_at_ms <= ?', [
        getExpiryCutoffMs(),
      ]);
    },
  };
}
