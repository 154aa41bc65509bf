import {
  documentUploadSchema,
  formatEntityTag,
  writeResponseSchema,
} from '@app/core/api/documents';
import { MAX_UPLOAD_BYTE_COUNT } from '@app/core/api/limits';
import * as z from 'zod';
import type { Session } from '../accounts/accessTokens';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { type ApiServer, ERROR_RESPONSES } from '../http/routes';
import { type Mutation, toDocumentRow, TOMBSTONE_ROW } from './documentRows';
import { epochHeadersSchema } from './epochs';
import { writeDocument } from './writeDocument';

const writeHeadersSchema = epochHeadersSchema.extend({
  'mutation-id': z.uuid(),
  'if-match': z
    .string()
    .regex(/^"\d{1,15}"$/, 'must be a quoted version')
    .optional(),
  'if-none-match': z.literal('*').optional(),
});

const WRITE_SCHEMA = {
  params: z.object({ docId: z.uuid() }),
  headers: writeHeadersSchema,
  response: { 200: writeResponseSchema, ...ERROR_RESPONSES },
};

function parseMutation(
  session: Session,
  docId: string,
  headers: z.infer<typeof writeHeadersSchema>,
): Mutation {
  const entityTag = headers['if-match'];
  if ((entityTag === undefined) === (headers['if-none-match'] === undefined)) {
    const message = 'A write needs exactly one of If-Match and If-None-Match';
    throw new ApiError({ code: 'precondition-required', message });
  }
  return {
    session,
    docId,
    syncEpoch: headers['sync-epoch'],
    mutationId: headers['mutation-id'],
    baseVersion: entityTag === undefined ? null : Number(entityTag.slice(1, -1)),
  };
}

export function registerDocumentWriteRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  server.put(
    '/v1/documents/:docId',
    {
      bodyLimit: MAX_UPLOAD_BYTE_COUNT,
      schema: {
        summary: 'Create (If-None-Match: *) or replace (If-Match) a document',
        ...WRITE_SCHEMA,
        body: documentUploadSchema,
      },
    },
    async ({ session, params, headers, body }, reply) => {
      const mutation = parseMutation(session, params.docId, headers);
      const version = await writeDocument(dependencies, mutation, toDocumentRow(body));
      return reply.header('etag', formatEntityTag(version)).send({ version });
    },
  );

  server.delete(
    '/v1/documents/:docId',
    { schema: { summary: 'Replace a document with a tombstone', ...WRITE_SCHEMA } },
    async ({ session, params, headers }, reply) => {
      const mutation = parseMutation(session, params.docId, headers);
      const version = await writeDocument(dependencies, mutation, TOMBSTONE_ROW);
      return reply.header('etag', formatEntityTag(version)).send({ version });
    },
  );
}
