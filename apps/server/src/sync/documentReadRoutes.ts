import { changePageSchema, cloudDocumentSchema, formatEntityTag } from '@app/core/api/documents';
import { MAX_CHANGE_PAGE_SIZE } from '@app/core/api/limits';
import * as z from 'zod';
import { requireSessionAccount } from '../accounts/accountAccess';
import type { ServerDependencies } from '../dependencies';
import { type ApiServer, ERROR_RESPONSES } from '../http/routes';
import { assertEpoch, epochHeadersSchema } from './epochs';
import { listChanges, loadDocument, loadDocumentVersion, loadThumbnail } from './readDocuments';

const READ_REQUEST = { params: z.object({ docId: z.uuid() }), headers: epochHeadersSchema };

const changeQuerySchema = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce.number().int().min(1).max(MAX_CHANGE_PAGE_SIZE).default(MAX_CHANGE_PAGE_SIZE),
});

/** Reads need no membership, so that a lapsed member can download until the purge. */
export function registerDocumentReadRoutes(
  server: ApiServer,
  { database }: ServerDependencies,
): void {
  server.get(
    '/v1/changes',
    {
      schema: {
        summary: 'List the documents and tombstones written after a cursor',
        headers: epochHeadersSchema,
        querystring: changeQuerySchema,
        response: { 200: changePageSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session, headers, query }) => {
      assertEpoch(await requireSessionAccount(database, session), headers['sync-epoch']);
      return listChanges(database, session.accountId, query);
    },
  );

  server.get(
    '/v1/documents/:docId',
    {
      schema: {
        summary: 'Download a document with its thumbnail',
        ...READ_REQUEST,
        response: { 200: cloudDocumentSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session, headers, params }, reply) => {
      assertEpoch(await requireSessionAccount(database, session), headers['sync-epoch']);
      const document = await loadDocument(database, session.accountId, params.docId);
      return reply.header('etag', formatEntityTag(document.version)).send(document);
    },
  );

  server.head(
    '/v1/documents/:docId',
    { schema: { summary: "Read a document's version as an ETag", ...READ_REQUEST } },
    async ({ session, headers, params }, reply) => {
      assertEpoch(await requireSessionAccount(database, session), headers['sync-epoch']);
      const version = await loadDocumentVersion(database, session.accountId, params.docId);
      return reply.header('etag', formatEntityTag(version)).send();
    },
  );

  server.get(
    '/v1/documents/:docId/thumbnail',
    { schema: { summary: "Download a document's thumbnail as a PNG", ...READ_REQUEST } },
    async ({ session, headers, params }, reply) => {
      assertEpoch(await requireSessionAccount(database, session), headers['sync-epoch']);
      const thumbnail = await loadThumbnail(database, session.accountId, params.docId);
      return reply.type('image/png').send(thumbnail);
    },
  );
}
