import type { CreateId } from '../common/id';
import { createUniqueTitle } from '../document/documentTitle';
import { replaceLocalVersion, setBaseVersion, type DocumentScope } from './applyChange';
import type { CloudVersion, LocalVersion, SyncTransaction } from './syncRepository';

const COPY_TITLE_SUFFIX = ' (my copy)';

export interface Conflict {
  readonly documentId: string;
  readonly local: LocalVersion;
  readonly cloud: CloudVersion;
}

export type ConflictChoice = 'mine' | 'cloud' | 'both';

/**
 * `outdated`: the cloud version is no longer the one that the user saw. `deferred`: an editor has
 * an unfinished edit. Neither changes anything.
 */
export type ResolutionOutcome = 'resolved' | 'outdated' | 'deferred';

export async function findConflict(
  transaction: SyncTransaction,
  documentId: string,
): Promise<Conflict | undefined> {
  const cloud = await transaction.conflicts.findRow(documentId);
  const local = await transaction.findDocument(documentId);
  return cloud && local && { documentId, local, cloud };
}

/** Needs no network. The version that is not kept goes to Recently Deleted. */
export async function resolveConflict(
  scope: DocumentScope,
  shownVersion: number,
  choice: ConflictChoice,
  createId: CreateId,
): Promise<ResolutionOutcome> {
  const { transaction, documentId } = scope;
  const conflict = await findConflict(transaction, documentId);
  if (conflict?.cloud.version !== shownVersion) return 'outdated';

  const { local, cloud } = conflict;
  if (choice === 'mine') {
    await transaction.addToRecentlyDeleted(cloud);
    await setBaseVersion(scope, cloud.version);
    return 'resolved';
  }

  if ((await replaceLocalVersion(scope, cloud)) === 'deferred') return 'deferred';
  if (choice === 'cloud') {
    await transaction.addToRecentlyDeleted(local);
  } else {
    const title = createUniqueTitle(await transaction.listTitles(), local.title, COPY_TITLE_SUFFIX);
    await transaction.writeDocument(createId(), { ...local, title });
  }
  return 'resolved';
}
