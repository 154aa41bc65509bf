import type { CreateId } from '../common/id';
import { createUniqueTitle } from '../document/documentTitle';
import { replaceLocalVersion, setBaseVersion, type DocumentScope } from './applyChange';
import { hasEqualContent } from './equalContent';
import type { CloudVersion, LocalVersion, SyncTransaction } from './syncRepository';
import { updateDocument, type LocalDependencies } from './syncRun';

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

async function applyChoice(
  scope: DocumentScope,
  { local, cloud }: Conflict,
  choice: ConflictChoice,
  createId: CreateId,
): Promise<ResolutionOutcome> {
  const { transaction } = scope;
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

/**
 * Needs no network. The version that is not kept goes to Recently Deleted. The caller must keep
 * the user from editing the document until the promise settles.
 */
export async function resolveConflict(
  dependencies: LocalDependencies,
  shownConflict: Conflict,
  choice: ConflictChoice,
): Promise<ResolutionOutcome> {
  const { documentId } = shownConflict;
  let conflict: Conflict | undefined;
  try {
    return await updateDocument(dependencies, documentId, async (scope) => {
      conflict = await findConflict(scope.transaction, documentId);
      // Not by version number, which a restored database can issue again.
      if (!conflict || !hasEqualContent(conflict.cloud, shownConflict.cloud)) return 'outdated';
      return applyChoice(scope, conflict, choice, dependencies.createId);
    });
  } catch (error) {
    // After the rollback, an editor that shows the cloud version would save it over the local one.
    if (conflict) dependencies.editors.tryReload(documentId, conflict.local.bodyText);
    throw error;
  }
}
