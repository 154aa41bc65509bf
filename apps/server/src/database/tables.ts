import type { ProductId } from '@app/core/api/entitlement';
import type { StoreName } from '@app/core/api/purchases';
import type { Generated, Kysely, Transaction } from 'kysely';

interface AccountTable {
  id: string;
  billingToken: Generated<string>;
  syncEpoch: Generated<string>;
  changeCount: Generated<number>;
  usedBytes: Generated<number>;
  recoveryCodeHash: string | null;
  cloudDataDeletedAt: Date | null;
}

interface DeviceTable {
  id: Generated<string>;
  secretHash: string;
  /** Null after the account is deleted, so that the device can be told of the deletion. */
  accountId: string | null;
}

/** A tombstone is a row with `isDeleted`, whose descriptive columns are empty. */
export interface DocumentTable {
  accountId: string;
  docId: string;
  version: number;
  isDeleted: boolean;
  type: string;
  title: string;
  /** From the device's clock, so it is returned verbatim and never compared. */
  createdAt: string;
  updatedAt: string;
  formatVersion: number;
  content: string;
  thumbnail: Buffer | null;
  assetHashes: string[];
  byteCount: number;
}

/** The last write that each device made to each document. */
interface MutationTable {
  accountId: string;
  docId: string;
  deviceId: string;
  mutationId: string;
  version: number;
}

interface AssetTable {
  accountId: string;
  hash: string;
  mimeType: string;
  bytes: Buffer;
  byteCount: number;
}

interface PurchaseTable {
  store: StoreName;
  purchaseId: string;
  accountId: string;
  productId: ProductId;
  isTrial: boolean;
  expiresAt: Date | null;
  isFinal: boolean;
  /** When the store query that returned this state started. */
  checkedAt: Date;
}

interface FeedbackTable {
  id: string;
  accountId: string;
  contact: string;
  body: string;
  sentAt: Date | null;
}

interface RateLimitCounterTable {
  key: string;
  windowEndsAt: Date;
  requestCount: number;
}

export interface Tables {
  accounts: AccountTable;
  devices: DeviceTable;
  documents: DocumentTable;
  mutations: MutationTable;
  assets: AssetTable;
  purchases: PurchaseTable;
  feedback: FeedbackTable;
  rateLimitCounters: RateLimitCounterTable;
}

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
