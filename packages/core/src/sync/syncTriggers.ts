import type { SessionState } from '../api/client/accountSession';
import { isMember } from '../membership/entitlementRules';
import type { DocumentFailureLog } from './documentFailures';
import type { SyncDependencies, SyncStatus } from './syncRunner';
import type { SyncScheduler } from './syncScheduler';

const UPLOAD_DELAY_MS = 1000;
/** Longer, so that a large board is not uploaded after each autosave. */
const UPLOAD_DELAY_WHILE_EDITING_MS = 10_000;

interface TriggerOptions extends SyncDependencies {
  readonly scheduler: SyncScheduler;
  readonly failureLog: DocumentFailureLog;
  readonly getStatus: () => SyncStatus;
}

function doesAffectSync(
  current: SessionState,
  previous: SessionState,
  status: SyncStatus,
): boolean {
  if (current.accountId !== previous.accountId) return previous.accountId !== undefined;
  if (!current.account || !previous.account) return false;

  const isMemberNow = isMember(current.account.entitlement);
  return (
    current.account.syncEpoch !== previous.account.syncEpoch ||
    isMemberNow !== isMember(previous.account.entitlement) ||
    (isMemberNow && status === 'membership-required')
  );
}

/** Starts a run after a local edit, an editor's release or an account change. */
export function subscribeToTriggers(options: TriggerOptions): () => void {
  const { repository, editors, session, scheduler, failureLog, getStatus } = options;

  async function scheduleUpload(): Promise<void> {
    if (getStatus() === 'off') return;

    // A storage failure is reported by the next poll.
    const changes = await repository
      .runTransaction((transaction) => transaction.listLocalChanges())
      .catch(() => []);
    if (failureLog.excludeRefusedChanges(changes).length === 0) return;

    scheduler.scheduleRun(
      editors.hasOpenDocuments() ? UPLOAD_DELAY_WHILE_EDITING_MS : UPLOAD_DELAY_MS,
    );
  }

  const subscriptions = [
    repository.subscribeToChanges(() => void scheduleUpload()),
    editors.subscribeToReleases(() => scheduler.scheduleRun(UPLOAD_DELAY_MS)),
    session.subscribe((current, previous) => {
      if (doesAffectSync(current, previous, getStatus())) void scheduler.requestRun();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
