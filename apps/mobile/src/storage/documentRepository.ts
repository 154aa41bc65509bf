import type { Clock } from '@app/core/common/clock';
import type { CreateId } from '@app/core/common/id';
import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { DocumentType } from '@app/core/document/documentType';
import type { SqlConnection } from '../services/sqlConnection';
import {
  copyToRecentlyDeleted,
  deleteDocumentRows,
  recordLocalEdit,
  selectBodyText,
  selectSummaries,
  selectSummary,
  upsertBody,
} from './documentRows';
import type { ObservableDatabase } from './observableDatabase';

export interface NewDocument {
  readonly type: DocumentType;
  readonly title: string;
  readonly bodyText: string;
  /** The entry of Recently Deleted that this document restores; removed in the same transaction. */
  readonly deletedDocumentId?: number;
}

export interface BodyUpdate {
  readonly bodyText: string;
  /** False for a view change, which alters neither `updatedAtMs` nor the local revision. */
  readonly hasContentChanged: boolean;
}

/** Stores each body as opaque text. A storage failure rejects and changes nothing. */
export interface DocumentRepository {
  /** Most recently edited first. */
  readonly listDocuments: () => Promise<DocumentSummary[]>;
  readonly findDocument: (documentId: string) => Promise<DocumentSummary | undefined>;
  /** Rejects when the document does not exist, as does `saveBody`. */
  readonly readBodyText: (documentId: string) => Promise<string>;
  /** The only way in which a user adds a document. Resolves to its id. */
  readonly createDocument: (document: NewDocument) => Promise<string>;
  readonly saveBody: (documentId: string, update: BodyUpdate) => Promise<void>;
  readonly renameDocument: (documentId: string, title: string) => Promise<void>;
  /** Moves the document to Recently Deleted. */
  readonly deleteDocument: (documentId: string) => Promise<void>;
  /** Reports each committed change to the documents or to Recently Deleted. */
  readonly subscribeToChanges: ObservableDatabase['subscribeToChanges'];
}

async function assertDocumentExists(transaction: SqlConnection, documentId: string): Promise<void> {
  if ((await selectSummary(transaction, documentId)) === undefined) {
    throw new Error(`documentId (${documentId}) does not exist`);
  }
}

export function createDocumentRepository(
  database: ObservableDatabase,
  clock: Clock,
  createId: CreateId,
): DocumentRepository {
  async function insertDocument(
    transaction: SqlConnection,
    { type, title, bodyText, deletedDocumentId }: NewDocument,
  ): Promise<string> {
    if (deletedDocumentId !== undefined) {
      const removedCount = await transaction.runStatement(
        'DELETE FROM deleted_documents WHERE id = ?',
        [deletedDocumentId],
      );
      if (removedCount === 0) {
        throw new Error(`deletedDocumentId (${deletedDocumentId}) does not exist`);
      }
    }

    const documentId = createId();
    const timeMs = clock.getTimeMs();
    await transaction.runStatement(
      `INSERT INTO documents (id, type, title, created_at_ms, updated_at_ms, local_revision)
       VALUES (?, ?, ?, ?, ?, 1)`,
      [documentId, type, title, timeMs, timeMs],
    );
    await upsertBody(transaction, documentId, bodyText);
    return documentId;
  }

  return {
    listDocuments: () => selectSummaries(database),
    findDocument: (documentId) => selectSummary(database, documentId),
    readBodyText: (documentId) => selectBodyText(database, documentId),
    createDocument: (document) =>
      database.commitChange((transaction) => insertDocument(transaction, document)),
    saveBody: (documentId, { bodyText, hasContentChanged }) =>
      database.commitChange(async (transaction) => {
        await assertDocumentExists(transaction, documentId);
        await upsertBody(transaction, documentId, bodyText);
        if (hasContentChanged) await recordLocalEdit(transaction, documentId, clock.getTimeMs());
      }),
    renameDocument: (documentId, title) =>
      database.commitChange(async (transaction) => {
        const changedCount = await transaction.runStatement(
          'UPDATE documents SET title = ? WHERE id = ? AND title <> ?',
          [title, documentId, title],
        );
        if (changedCount > 0) await recordLocalEdit(transaction, documentId, clock.getTimeMs());
      }),
    deleteDocument: (documentId) =>
      database.commitChange(async (transaction) => {
        await copyToRecentlyDeleted(transaction, documentId, clock.getTimeMs());
        await deleteDocumentRows(transaction, documentId);
      }),
    subscribeToChanges: database.subscribeToChanges,
  };
}
