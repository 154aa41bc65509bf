import type { DocumentType } from './documentType';

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface SyncProgress {
  /** Incremented by each content or title edit on this device, and not by a view change. */
  readonly localRevision: number;
  /** The last `localRevision` that the server acknowledged; null when sync does not track it. */
  readonly syncedRevision: number | null;
  readonly hasConflict: boolean;
}

/** Everything about a document but its body. */
export interface DocumentSummary {
  readonly id: string;
  readonly type: DocumentType;
  readonly title: string;
  readonly createdAtMs: number;
  readonly updatedAtMs: number;
  /** Incremented by every write of the body, a view change included. Identifies a thumbnail. */
  readonly bodyRevision: number;
  readonly syncState: SyncState;
}

export function getSyncState({
  localRevision,
  syncedRevision,
  hasConflict,
}: SyncProgress): SyncState {
  if (hasConflict) return 'conflict';
  if (syncedRevision === null) return 'local';
  return syncedRevision === localRevision ? 'synced' : 'pending';
}
