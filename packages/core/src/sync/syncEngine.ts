import type { Account } from '../api/account';
import { NETWORK_FAILURE, type ApiResult } from '../api/client/apiRequest';
import type { LinkCredential } from '../api/link';
import { createTaskQueue } from '../common/taskQueue';
import type { ReadonlyStore } from '../editor/editorStore';
import { isMember } from '../membership/entitlementRules';
import {
  findConflict,
  resolveConflict,
  type Conflict,
  type ConflictChoice,
  type ResolutionOutcome,
} from './conflicts';
import { createDocumentFailureLog } from './documentFailures';
import {
  createSyncRunner,
  type SyncDependencies,
  type SyncEngineState,
  type SyncStatus,
} from './syncRunner';
import { createSyncScheduler, type RunOutcome } from './syncScheduler';
import { subscribeToTriggers } from './syncTriggers';

/** A function rejects only when local storage fails. While sync is off, no run sends a request. */
export interface SyncEngine extends ReadonlyStore<SyncEngineState> {
  /** Runs now and whenever needed, until the returned function is called. */
  readonly startEngine: () => () => void;
  /** Runs now and resets the backoff, as after a reconnection. Never rejects. */
  readonly resumeSync: () => Promise<void>;
  /** Like `resumeSync`, and also sends the documents that the server refused. */
  readonly syncNow: () => Promise<void>;
  /** Needs the network and a membership. Resolves before the first run ends. */
  readonly enableSync: () => Promise<ApiResult<void>>;
  /** Keeps the base versions, so that turning sync on again causes no false conflict. */
  readonly disableSync: () => Promise<void>;
  /** Syncs with the current account, joins the other, and turns sync on if that is a member. */
  readonly linkAccount: (credential: LinkCredential) => Promise<ApiResult<Account>>;
  /** Works after a lapse and while sync is off. The value is the number of downloaded documents. */
  readonly downloadCloudCopies: () => Promise<ApiResult<number>>;
  readonly findConflict: (documentId: string) => Promise<Conflict | undefined>;
  /** `shownConflict` is what the user saw when choosing. */
  readonly resolveConflict: (
    shownConflict: Conflict,
    choice: ConflictChoice,
  ) => Promise<ResolutionOutcome>;
}

const NOT_A_MEMBER: ApiResult<never> = {
  ok: false,
  error: { code: 'membership-required', message: 'The entitlement does not include sync' },
};

function getRunOutcome(status: SyncStatus): RunOutcome {
  if (status === 'idle') return 'completed';
  return status === 'unreachable' || status === 'storage-failed' ? 'failed' : 'stopped';
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { session, repository, clock } = dependencies;
  const enqueueTask = createTaskQueue();
  const failureLog = createDocumentFailureLog();
  const runner = createSyncRunner(dependencies, failureLog);
  const getStatus = (): SyncStatus => runner.store.getState().status;
  let isStarted = false;

  const scheduler = createSyncScheduler(clock, enqueueTask, async () => {
    if (!isStarted) return 'stopped';
    await runner.runSync();
    return getRunOutcome(getStatus());
  });

  function startEngine(): () => void {
    const unsubscribe = subscribeToTriggers({ ...dependencies, scheduler, failureLog, getStatus });
    isStarted = true;
    void scheduler.requestRun();
    return () => {
      unsubscribe();
      isStarted = false;
      // The run ends at once as `stopped`, which cancels the timers.
      void scheduler.requestRun();
    };
  }

  async function enableIfMember(account: Account): Promise<ApiResult<void>> {
    if (!isMember(account.entitlement)) return NOT_A_MEMBER;

    await runner.enableSync(account);
    void scheduler.requestRun();
    return { ok: true, value: undefined };
  }

  async function enableSync(): Promise<ApiResult<void>> {
    const account = await session.refreshAccount();
    return account.ok ? enableIfMember(account.value) : account;
  }

  async function linkAccount(credential: LinkCredential): Promise<ApiResult<Account>> {
    // The current account's cloud documents do not move, so this device must hold them first.
    await runner.runSync();
    if (getRunOutcome(getStatus()) === 'failed') return NETWORK_FAILURE;

    const account = await session.linkAccount(credential);
    if (account.ok) await enableIfMember(account.value);
    return account;
  }

  return {
    ...runner.store,
    startEngine,
    resumeSync: scheduler.requestRun,
    syncNow: () => {
      failureLog.removeFailures(() => true);
      return scheduler.requestRun();
    },
    enableSync: () => enqueueTask(enableSync),
    disableSync: runner.disableSync,
    linkAccount: (credential) => enqueueTask(() => linkAccount(credential)),
    downloadCloudCopies: () => enqueueTask(runner.downloadCloudCopies),
    findConflict: (documentId) =>
      repository.runTransaction((transaction) => findConflict(transaction, documentId)),
    resolveConflict: (conflict, choice) => resolveConflict(dependencies, conflict, choice),
  };
}
