import type { ApiResult } from '@app/core/api/client/apiRequest';
import type { Change, ChangePage, DocumentUpload } from '@app/core/api/documents';
import { MAX_CHANGE_PAGE_SIZE } from '@app/core/api/limits';
import { isMember } from '@app/core/membership/entitlementRules';
import type { CloudStorage, CloudWrite } from '@app/core/sync/cloudStorage';
import { hashText } from '@app/server/src/hash';
import {
  getAssetByteCount,
  getDocumentByteCount,
  getEntitlement,
  getUsedBytes,
  listCloudDocuments,
  type BackendState,
  type DocumentEntry,
  type FakeAccount,
} from './backendState';
import { createFailure, createSuccess, type FakeSession } from './fakeRoute';

function toChange([docId, { version, document }]: [string, DocumentEntry]): Change {
  if (document === null) return { docId, version, isDeleted: true };
  const { type, title, updatedAt } = document;
  return { docId, version, type, title, updatedAt, isDeleted: false };
}

function listChanges({ entries }: FakeAccount, cursor: number): ChangePage {
  const newChanges = [...entries]
    .filter(([, { version }]) => version > cursor)
    .map(toChange)
    .sort((a, b) => a.version - b.version);
  const changes = newChanges.slice(0, MAX_CHANGE_PAGE_SIZE);
  const hasMore = newChanges.length > changes.length;
  return { changes, cursor: changes.at(-1)?.version ?? cursor, hasMore };
}

function deleteUnreferencedAssets(account: FakeAccount, hashes: readonly string[]): void {
  for (const hash of hashes) {
    const isReferenced = listCloudDocuments(account).some(({ assetHashes }) =>
      assetHashes.includes(hash),
    );
    if (!isReferenced) account.assets.delete(hash);
  }
}

/** Applies the checks of the real server in the same order. */
export function createMemoryCloudStorage(
  state: BackendState,
  { account, deviceSecret }: FakeSession,
  syncEpoch: string | undefined,
): CloudStorage {
  const canWrite = (): boolean => isMember(getEntitlement(state, account));
  const isOverQuota = (addedBytes: number): boolean =>
    addedBytes > 0 && getUsedBytes(account) + addedBytes > state.storageQuotaBytes;

  function runInEpoch<Value>(operation: () => ApiResult<Value>): Promise<ApiResult<Value>> {
    return Promise.resolve(
      syncEpoch === account.syncEpoch ? operation() : createFailure('epoch-mismatch'),
    );
  }

  function validateUpload(upload: DocumentUpload, current: DocumentUpload | null): ApiResult<void> {
    if (current && upload.formatVersion < current.formatVersion) {
      return createFailure('format-outdated');
    }
    if (isOverQuota(getDocumentByteCount(upload) - getDocumentByteCount(current))) {
      return createFailure('quota-exceeded');
    }
    const assetHashes = upload.assetHashes.filter((hash) => !account.assets.has(hash));
    if (assetHashes.length === 0) return createSuccess(undefined);
    return { ok: false, error: { code: 'assets-missing', message: '', assetHashes } };
  }

  function writeDocument(write: CloudWrite): ApiResult<{ version: number }> {
    const { documentId, mutationId, baseVersion, upload } = write;
    const writeKey = `${deviceSecret}/${documentId}`;
    const appliedWrite = account.appliedWrites.get(writeKey);
    if (appliedWrite?.mutationId === mutationId) {
      return createSuccess({ version: appliedWrite.version });
    }
    if (!canWrite()) return createFailure('membership-required');

    const entry = account.entries.get(documentId);
    if (baseVersion !== (entry?.version ?? null)) {
      const current = entry ? { version: entry.version, isDeleted: entry.document === null } : null;
      return { ok: false, error: { code: 'version-mismatch', message: '', current } };
    }
    const validation = upload && validateUpload(upload, entry?.document ?? null);
    if (validation?.ok === false) return validation;

    account.latestVersion += 1;
    const version = account.latestVersion;
    account.entries.set(documentId, {
      version,
      document: upload && { ...upload, docId: documentId, version },
    });
    account.appliedWrites.set(writeKey, { mutationId, version });
    deleteUnreferencedAssets(account, entry?.document?.assetHashes ?? []);
    return createSuccess({ version });
  }

  function writeAsset(hash: string, dataUri: string): ApiResult<void> {
    if (hashText(dataUri) !== hash) return createFailure('invalid-request');
    if (!canWrite()) return createFailure('membership-required');
    if (!account.assets.has(hash) && isOverQuota(getAssetByteCount(dataUri))) {
      return createFailure('quota-exceeded');
    }
    return createSuccess(void account.assets.set(hash, dataUri));
  }

  return {
    listChanges: (cursor) => runInEpoch(() => createSuccess(listChanges(account, cursor))),
    readDocument: (documentId) =>
      runInEpoch(() => {
        const document = account.entries.get(documentId)?.document;
        return document ? createSuccess(document) : createFailure('not-found');
      }),
    writeDocument: (write) => runInEpoch(() => writeDocument(write)),
    readAsset: (hash) =>
      runInEpoch(() => {
        const dataUri = account.assets.get(hash);
        return dataUri ? createSuccess({ dataUri }) : createFailure('not-found');
      }),
    writeAsset: (hash, dataUri) => runInEpoch(() => writeAsset(hash, dataUri)),
  };
}
