import type { Account } from '../api/account';
import type { DocumentType } from '../document/documentType';
import type { CloudWrite } from './cloudStorage';

export interface DocumentSnapshot {
  readonly type: DocumentType;
  readonly title: string;
  readonly createdAtMs: number;
  readonly updatedAtMs: number;
  readonly bodyText: string;
}

export interface LocalVersion extends DocumentSnapshot {
  readonly localRevision: number;
}

export interface CloudVersion extends DocumentSnapshot {
  readonly version: number;
}

/** The account state that all other sync metadata belongs to. */
export interface SyncSettings extends Readonly<
  Pick<Account, 'accountId' | 'syncEpoch' | 'cloudDataDeletedAt'>
> {
  readonly isEnabled: boolean;
  /** Every change up to this version has been applied. */
  readonly cursor: number;
}

/** A record without a document is a deletion that has not been uploaded. */
export interface SyncRecord {
  /** The cloud version that the next write replaces. */
  readonly baseVersion: number;
  /** The last `localRevision` that the cloud has held, or `NEVER_SYNCED_REVISION`. */
  readonly syncedRevision: number;
}

/** Local revisions start at 1. */
export const NEVER_SYNCED_REVISION = 0;

/** A write whose outcome is unknown until the server answers. */
export interface StoredWrite extends CloudWrite {
  /** The revision that `upload` holds; null for a deletion. */
  readonly localRevision: number | null;
}

export type LocalChange = Pick<StoredWrite, 'documentId' | 'localRevision'>;

/** At most one row for each document id. */
export interface DocumentTable<Row> {
  readonly findRow: (documentId: string) => Promise<Row | undefined>;
  readonly writeRow: (documentId: string, row: Row) => Promise<void>;
  readonly deleteRow: (documentId: string) => Promise<void>;
  readonly listDocumentIds: () => Promise<string[]>;
}

export interface LocalDocuments {
  readonly findDocument: (documentId: string) => Promise<LocalVersion | undefined>;
  /** Creates or replaces the document, and resolves to its new `localRevision`. */
  readonly writeDocument: (documentId: string, snapshot: DocumentSnapshot) => Promise<number>;
  readonly deleteDocument: (documentId: string) => Promise<void>;
  readonly addToRecentlyDeleted: (snapshot: DocumentSnapshot) => Promise<void>;
  readonly listTitles: () => Promise<string[]>;
  /** Resolves to a PNG of the current body in base64, if one has been drawn. */
  readonly findThumbnail: (documentId: string) => Promise<string | undefined>;
  readonly writeThumbnail: (documentId: string, base64: string) => Promise<void>;
  readonly listStoredAssetHashes: (hashes: readonly string[]) => Promise<string[]>;
}

/** This device's data, within one transaction. */
export interface SyncTransaction extends LocalDocuments {
  readonly records: DocumentTable<SyncRecord>;
  readonly writes: DocumentTable<StoredWrite>;
  /** The cloud's side of each unresolved conflict. */
  readonly conflicts: DocumentTable<CloudVersion>;
  readonly findSettings: () => Promise<SyncSettings | undefined>;
  readonly writeSettings: (settings: SyncSettings) => Promise<void>;
  /** Deletes the settings, records, writes and conflicts. */
  readonly deleteMetadata: () => Promise<void>;
  /** Deletions first. Omits a document that has a stored write, and an edit that has a conflict. */
  readonly listLocalChanges: () => Promise<LocalChange[]>;
  /** Resolves to the newest cloud version that a record or conflict holds, by document id. */
  readonly readKnownVersions: (documentIds: readonly string[]) => Promise<Map<string, number>>;
}

/** The local side of sync. A storage failure rejects. */
export interface SyncRepository {
  /** Commits when `operation` resolves. No other reader or writer runs in between. */
  readonly runTransaction: <Value>(
    operation: (transaction: SyncTransaction) => Promise<Value>,
  ) => Promise<Value>;
  readonly findAsset: (hash: string) => Promise<string | undefined>;
  /** Resolves to the hash of `dataUri`. */
  readonly saveAsset: (dataUri: string) => Promise<string>;
  /** Reports changes to the documents. Returns the function that unsubscribes. */
  readonly subscribeToChanges: (listener: () => void) => () => void;
}
