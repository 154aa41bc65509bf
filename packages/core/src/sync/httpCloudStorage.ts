import * as z from 'zod';
import { cloudAssetSchema } from '../api/assets';
import type { SendApiRequest } from '../api/client/apiRequest';
import {
  changePageSchema,
  cloudDocumentSchema,
  formatEntityTag,
  writeResponseSchema,
} from '../api/documents';
import { MAX_CHANGE_PAGE_SIZE } from '../api/limits';
import type { CloudStorage } from './cloudStorage';

function getPreconditionHeader(baseVersion: number | null): Record<string, string> {
  if (baseVersion === null) return { 'if-none-match': '*' };
  return { 'if-match': formatEntityTag(baseVersion) };
}

export function createHttpCloudStorage(
  sendRequest: SendApiRequest,
  syncEpoch: string,
): CloudStorage {
  const headers = { 'sync-epoch': syncEpoch };
  return {
    listChanges: (cursor) =>
      sendRequest({
        method: 'GET',
        path: `/v1/changes?cursor=${cursor}&limit=${MAX_CHANGE_PAGE_SIZE}`,
        headers,
        responseSchema: changePageSchema,
      }),
    readDocument: (documentId) =>
      sendRequest({
        method: 'GET',
        path: `/v1/documents/${documentId}`,
        headers,
        responseSchema: cloudDocumentSchema,
      }),
    writeDocument: ({ documentId, mutationId, baseVersion, upload }) =>
      sendRequest({
        method: upload ? 'PUT' : 'DELETE',
        path: `/v1/documents/${documentId}`,
        headers: { ...headers, ...getPreconditionHeader(baseVersion), 'mutation-id': mutationId },
        body: upload ?? undefined,
        responseSchema: writeResponseSchema,
      }),
    readAsset: (hash) =>
      sendRequest({
        method: 'GET',
        path: `/v1/assets/${hash}`,
        headers,
        responseSchema: cloudAssetSchema,
      }),
    writeAsset: (hash, dataUri) =>
      sendRequest({
        method: 'PUT',
        path: `/v1/assets/${hash}`,
        headers,
        body: { dataUri },
        successStatus: 204,
        responseSchema: z.void(),
      }),
  };
}
