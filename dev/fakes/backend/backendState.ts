import type { Account } from '@app/core/api/account';
import type { CloudDocument } from '@app/core/api/documents';
import type { Entitlement } from '@app/core/api/entitlement';
import type { Feedback } from '@app/core/api/feedback';
import type { CreateId } from '@app/core/common/id';
import { getDataUriBase64 } from '@app/core/document/dataUri';
import { deriveEntitlement } from '@app/core/membership/entitlementRules';
import type { ServerClock } from '@app/server/src/clock';
import type { FakeStoreLedger } from '../fakeStoreLedger';

export interface DocumentEntry {
  readonly version: number;
  /** Null for a tombstone. */
  readonly document: CloudDocument | null;
}

export interface FakeAccount {
  readonly accountId: string;
  readonly billingToken: string;
  syncEpoch: string;
  cloudDataDeletedAt: string | null;
  recoveryCode: string | undefined;
  latestVersion: number;
  entries: Map<string, DocumentEntry>;
  /** Data URIs by hash. */
  assets: Map<string, string>;
  /** The last applied write of each device and document. */
  appliedWrites: Map<string, { readonly mutationId: string; readonly version: number }>;
}

export interface BackendState {
  readonly clock: ServerClock;
  readonly createId: CreateId;
  readonly storageQuotaBytes: number;
  readonly ledger: FakeStoreLedger;
  readonly accounts: Map<string, FakeAccount>;
  /** An id that `accounts` lacks belongs to a deleted account. */
  readonly accountIdsByDeviceSecret: Map<string, string>;
  readonly accountIdsByPurchaseToken: Map<string, string>;
  readonly feedbackMessages: Map<string, Feedback & { readonly accountId: string }>;
}

export function listCloudDocuments({ entries }: FakeAccount): CloudDocument[] {
  return [...entries.values()].flatMap(({ document }) => document ?? []);
}

export function getDocumentByteCount(
  document: Pick<CloudDocument, 'content' | 'thumbnailBase64'> | null | undefined,
): number {
  if (!document) return 0;
  return (
    Buffer.byteLength(document.content) +
    Buffer.byteLength(document.thumbnailBase64 ?? '', 'base64')
  );
}

export function getAssetByteCount(dataUri: string): number {
  return Buffer.byteLength(getDataUriBase64(dataUri), 'base64');
}

export function getUsedBytes({ entries, assets }: FakeAccount): number {
  let usedBytes = 0;
  for (const { document } of entries.values()) usedBytes += getDocumentByteCount(document);
  for (const dataUri of assets.values()) usedBytes += getAssetByteCount(dataUri);
  return usedBytes;
}

/** Follows the ledger at once, as if every store notification had arrived. */
export function getEntitlement(state: BackendState, { accountId }: FakeAccount): Entitlement {
  const terms = [...state.accountIdsByPurchaseToken]
    .filter(([, ownerId]) => ownerId === accountId)
    .flatMap(([purchaseToken]) => state.ledger.findPurchase(purchaseToken) ?? [])
    .map(({ productId, isTrial, expiryMs }) => ({
      productId,
      isTrial,
      expiresAt: expiryMs === null ? null : new Date(expiryMs),
    }));
  return deriveEntitlement(terms, state.clock.getTimeMs());
}

export function describeAccount(state: BackendState, account: FakeAccount): Account {
  const { accountId, billingToken, syncEpoch, cloudDataDeletedAt } = account;
  return {
    accountId,
    billingToken,
    syncEpoch,
    cloudDataDeletedAt,
    entitlement: getEntitlement(state, account),
    documentCount: listCloudDocuments(account).length,
    usedBytes: getUsedBytes(account),
    quotaBytes: state.storageQuotaBytes,
  };
}

/** Starts a new epoch without writing tombstones, as a purge does. */
export function eraseCloudData({ createId }: BackendState, account: FakeAccount): void {
  account.syncEpoch = createId();
  account.entries = new Map();
  account.assets = new Map();
  account.appliedWrites = new Map();
}
