import { deriveEntitlement } from '@app/core/membership/entitlementRules';
import { lockSessionAccount } from '../accounts/accountAccess';
import { assertMembership } from '../billing/entitlements';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { deleteUnreferencedAssets, findMissingAssets } from './assets';
import {
  type CurrentDocument,
  type DocumentRow,
  loadWriteState,
  type Mutation,
  storeDocumentRow,
} from './documentRows';
import { assertEpoch } from './epochs';
import { assertWithinQuota } from './quota';

/** A tombstone is a version like any other, so a delayed duplicate cannot undo a delete. */
function assertBaseVersion(current: CurrentDocument | undefined, baseVersion: number | null): void {
  const currentVersion = current?.version ?? null;
  if (baseVersion === currentVersion) return;
  throw new ApiError({
    code: 'version-mismatch',
    message: `Base version ${baseVersion} differs from current version ${currentVersion}`,
    current: current ? { version: current.version, isDeleted: current.isDeleted } : null,
  });
}

function assertFormatVersion(current: CurrentDocument | undefined, row: DocumentRow): void {
  if (!current || row.isDeleted || row.formatVersion >= current.formatVersion) return;
  const message = `formatVersion ${row.formatVersion} is lower than the stored ${current.formatVersion}`;
  throw new ApiError({ code: 'format-outdated', message });
}

function assertNoMissingAssets(assetHashes: string[]): void {
  if (assetHashes.length === 0) return;
  const message = `${assetHashes.length} of assetHashes must be uploaded first`;
  throw new ApiError({ code: 'assets-missing', message, assetHashes });
}

/**
 * Stores a document or a tombstone and resolves with its version after the commit. A replay
 * returns the original version, even after a later write by another device or a lapse.
 */
export function writeDocument(
  { database, clock, settings }: ServerDependencies,
  mutation: Mutation,
  row: DocumentRow,
): Promise<number> {
  const { accountId } = mutation.session;
  return database.transaction().execute(async (transaction) => {
    const account = await lockSessionAccount(transaction, mutation.session);
    assertEpoch(account, mutation.syncEpoch);

    const { purchaseTerms, current } = await loadWriteState(transaction, mutation);
    if (current && current.appliedVersion !== null) return current.appliedVersion;

    assertMembership(deriveEntitlement(purchaseTerms, clock.getTimeMs()));
    assertBaseVersion(current, mutation.baseVersion);
    assertFormatVersion(current, row);
    const addedBytes = row.byteCount - (current?.byteCount ?? 0);
    assertWithinQuota(account.usedBytes, addedBytes, settings.storageQuotaBytes);
    assertNoMissingAssets(await findMissingAssets(transaction, accountId, row.assetHashes));

    const version = await storeDocumentRow(transaction, mutation, row, addedBytes);
    const retainedHashes = new Set(row.assetHashes);
    const removedHashes = current?.assetHashes.filter((hash) => !retainedHashes.has(hash)) ?? [];
    await deleteUnreferencedAssets(transaction, accountId, removedHashes);
    return version;
  });
}
