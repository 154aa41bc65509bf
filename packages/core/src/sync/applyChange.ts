import { parseDocument } from '../document/parseDocument';
import type { EditorRegistry } from './editorRegistry';
import { hasEqualContent } from './equalContent';
import {
  NEVER_SYNCED_REVISION,
  type CloudVersion,
  type LocalVersion,
  type SyncTransaction,
} from './syncRepository';

/** One document inside a transaction, so that no save can occur between a check and a write. */
export interface DocumentScope {
  readonly transaction: SyncTransaction;
  readonly editors: EditorRegistry;
  readonly documentId: string;
}

/** A `deferred` change has had no effect, and must be applied again later. */
export type ChangeOutcome = 'replaced' | 'deleted' | 'unchanged' | 'conflict' | 'deferred';

async function hasUnsyncedEdit(
  { transaction, documentId }: DocumentScope,
  local: LocalVersion,
): Promise<boolean> {
  const record = await transaction.records.findRow(documentId);
  return local.localRevision !== record?.syncedRevision;
}

/** Ends any conflict. Without `syncedRevision`, the local document is uploaded over the version. */
export async function setBaseVersion(
  { transaction, documentId }: DocumentScope,
  baseVersion: number,
  syncedRevision = NEVER_SYNCED_REVISION,
): Promise<void> {
  await transaction.records.writeRow(documentId, { baseVersion, syncedRevision });
  await transaction.conflicts.deleteRow(documentId);
}

export async function replaceLocalVersion(
  scope: DocumentScope,
  cloud: CloudVersion,
): Promise<'replaced' | 'deferred'> {
  const { transaction, editors, documentId } = scope;
  // The editor reloads before the commit, so that an edit made meanwhile is based on `cloud`.
  if (!editors.tryReload(documentId, cloud.bodyText)) return 'deferred';

  await setBaseVersion(scope, cloud.version, await transaction.writeDocument(documentId, cloud));
  return 'replaced';
}

/** Also restores a document whose deletion has not been uploaded: an edit wins over a deletion. */
export async function applyCloudVersion(
  scope: DocumentScope,
  cloud: CloudVersion,
): Promise<ChangeOutcome> {
  const { transaction, documentId } = scope;
  const local = await transaction.findDocument(documentId);
  if (local === undefined) return replaceLocalVersion(scope, cloud);

  if (!(await hasUnsyncedEdit(scope, local))) {
    const outcome = await replaceLocalVersion(scope, cloud);
    const becomesUnreadable = !parseDocument(cloud.bodyText).ok && parseDocument(local.bodyText).ok;
    if (outcome === 'replaced' && becomesUnreadable) await transaction.addToRecentlyDeleted(local);
    return outcome;
  }

  if (hasEqualContent(local, cloud)) {
    await setBaseVersion(scope, cloud.version, local.localRevision);
    return 'unchanged';
  }
  await transaction.conflicts.writeRow(documentId, cloud);
  return 'conflict';
}

/** A document with an unsynced edit stays, and is uploaded over the tombstone. */
export async function applyTombstone(
  scope: DocumentScope,
  version: number,
): Promise<ChangeOutcome> {
  const { transaction, editors, documentId } = scope;
  const local = await transaction.findDocument(documentId);
  if (local && (await hasUnsyncedEdit(scope, local))) {
    await setBaseVersion(scope, version);
    return 'unchanged';
  }

  if (local) {
    if (editors.isDocumentOpen(documentId)) return 'deferred';
    await transaction.addToRecentlyDeleted(local);
    await transaction.deleteDocument(documentId);
  }
  await transaction.records.deleteRow(documentId);
  await transaction.conflicts.deleteRow(documentId);
  return 'deleted';
}
