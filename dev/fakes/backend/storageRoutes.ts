import { cloudAssetSchema } from '@app/core/api/assets';
import { documentUploadSchema, type DocumentUpload } from '@app/core/api/documents';
import type { CloudStorage } from '@app/core/sync/cloudStorage';
import type { FakeRoute, FakeSession, PublicRequest } from './fakeRoute';
import { createMemoryCloudStorage } from './memoryCloudStorage';

type StorageRequest = PublicRequest & FakeSession;

function openCloudStorage(request: StorageRequest): CloudStorage {
  return createMemoryCloudStorage(request.state, request, request.headers['sync-epoch']);
}

function writeDocument(
  request: StorageRequest,
  upload: DocumentUpload | null,
): ReturnType<CloudStorage['writeDocument']> {
  const { 'mutation-id': mutationId = '', 'if-match': entityTag } = request.headers;
  const baseVersion = entityTag === undefined ? null : Number(entityTag.slice(1, -1));
  return openCloudStorage(request).writeDocument({
    documentId: request.parameter,
    mutationId,
    baseVersion,
    upload,
  });
}

export const STORAGE_ROUTES: readonly FakeRoute[] = [
  {
    pattern: /^GET \/v1\/changes\?cursor=(\d+)/,
    handleRequest: (request) => openCloudStorage(request).listChanges(Number(request.parameter)),
  },
  {
    pattern: /^GET \/v1\/documents\/(.+)$/,
    handleRequest: (request) => openCloudStorage(request).readDocument(request.parameter),
  },
  {
    pattern: /^PUT \/v1\/documents\/(.+)$/,
    handleRequest: (request) => writeDocument(request, documentUploadSchema.parse(request.body)),
  },
  {
    pattern: /^DELETE \/v1\/documents\/(.+)$/,
    handleRequest: (request) => writeDocument(request, null),
  },
  {
    pattern: /^GET \/v1\/assets\/(.+)$/,
    handleRequest: (request) => openCloudStorage(request).readAsset(request.parameter),
  },
  {
    pattern: /^PUT \/v1\/assets\/(.+)$/,
    successStatus: 204,
    handleRequest: (request) =>
      openCloudStorage(request).writeAsset(
        request.parameter,
        cloudAssetSchema.parse(request.body).dataUri,
      ),
  },
];
