import type { Change, ChangePage, CloudDocument } from '@app/core/api/documents';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import { ApiError } from '../http/apiError';

function selectDocument(
  database: Database,
  accountId: string,
  docId: string,
): SelectQueryBuilder<Tables, 'documents', { version: number }> {
  return database
    .selectFrom('documents')
    .select('version')
    .where('accountId', '=', accountId)
    .where('docId', '=', docId)
    .where('isDeleted', '=', false);
}

function createNotFoundError(docId: string): ApiError {
  return new ApiError({ code: 'not-found', message: `Document ${docId} does not exist` });
}

export async function loadDocument(
  database: Database,
  accountId: string,
  docId: string,
): Promise<CloudDocument> {
  const { thumbnail, ...document } = await selectDocument(database, accountId, docId)
    .select(['docId', 'type', 'title', 'createdAt', 'updatedAt', 'formatVersion'])
    .select(['content', 'assetHashes', 'thumbnail'])
    .executeTakeFirstOrThrow(() => createNotFoundError(docId));
  return { ...document, thumbnailBase64: thumbnail?.toString('base64') ?? null };
}

export async function loadDocumentVersion(
  database: Database,
  accountId: string,
  docId: string,
): Promise<number> {
  const document = await selectDocument(database, accountId, docId).executeTakeFirst();
  if (!document) throw createNotFoundError(docId);
  return document.version;
}

export async function loadThumbnail(
  database: Database,
  accountId: string,
  docId: string,
): Promise<Buffer> {
  const { thumbnail } = await selectDocument(database, accountId, docId)
    .select('thumbnail')
    .executeTakeFirstOrThrow(() => createNotFoundError(docId));
  if (!thumbnail) {
    throw new ApiError({ code: 'not-found', message: `Document ${docId} has no thumbnail` });
  }
  return thumbnail;
}

/** Versions are assigned under the account lock, so no later commit can fall behind `cursor`. */
export async function listChanges(
  database: Database,
  accountId: string,
  { cursor, limit }: { readonly cursor: number; readonly limit: number },
): Promise<ChangePage> {
  const rows = await database
    .selectFrom('documents')
    .select(['docId', 'version', 'isDeleted', 'type', 'title', 'updatedAt'])
    .where('accountId', '=', accountId)
    .where('version', '>', cursor)
    .orderBy('version')
    .limit(limit + 1)
    .execute();
  const changes = rows
    .slice(0, limit)
    .map(({ docId, version, isDeleted, ...summary }): Change =>
      isDeleted ? { docId, version, isDeleted } : { docId, version, isDeleted, ...summary },
    );
  return { changes, cursor: changes.at(-1)?.version ?? cursor, hasMore: rows.length > limit };
}
