import { createStore } from 'zustand/vanilla';
import type { Account } from '../api/account';
import type { AccountSession } from '../api/client/accountSession';
import type { ApiFailure, ApiResult } from '../api/client/apiRequest';
import type { Clock } from '../common/clock';
import type { ReadonlyStore } from '../editor/editorStore';
import { isMember } from '../membership/entitlementRules';
import type { CloudStorage } from './cloudStorage';
import type { DocumentFailureLog, DocumentSyncFailure } from './documentFailures';
import { downloadDocuments, syncDocuments } from './syncDocuments';
import type { LocalDependencies, SyncRun } from './syncRun';
import { checkSettingsOwner, reconcileSettings, updateSettings } from './syncSettings';

/** `unreachable` and `storage-failed` are retried with backoff. */
export type SyncStatus =
  'off' | 'syncing' | 'idle' | 'unreachable' | 'storage-failed' | 'membership-required';

export interface SyncEngineState {
  readonly status: SyncStatus;
  /** The end of the last complete run since the launch. */
  readonly lastSyncedAtMs: number | undefined;
  readonly documentFailures: readonly DocumentSyncFailure[];
  /** True when the engine turned sync off: the cloud data was deleted, or the account changed. */
  readonly isRevoked: boolean;
}

export interface SyncDependencies extends LocalDependencies {
  readonly session: AccountSession;
  readonly openCloudStorage: (syncEpoch: string) => CloudStorage;
  readonly clock: Clock;
}

/** Performs the engine's operations and publishes its state. Only `disableSync` may overlap. */
export interface SyncRunner {
  readonly store: ReadonlyStore<SyncEngineState>;
  /** Reports its outcome in the state, and never rejects. */
  readonly runSync: () => Promise<void>;
  readonly enableSync: (account: Account) => Promise<void>;
  readonly disableSync: () => Promise<void>;
  readonly downloadCloudCopies: () => Promise<ApiResult<number>>;
}

const OFF_STATE: SyncEngineState = {
  status: 'off',
  lastSyncedAtMs: undefined,
  documentFailures: [],
  isRevoked: false,
};

function getFailureStatus({ code }: ApiFailure): SyncStatus {
  if (code === 'membership-required') return code;
  return code === 'identity-unavailable' ? 'storage-failed' : 'unreachable';
}

export function createSyncRunner(
  dependencies: SyncDependencies,
  failureLog: DocumentFailureLog,
): SyncRunner {
  const { session, openCloudStorage, clock } = dependencies;
  const { runTransaction } = dependencies.repository;
  const { setState, ...store } = createStore(() => OFF_STATE);
  const isOff = (): boolean => store.getState().status === 'off';
  let previousUsedBytes = 0;

  function createRun({ syncEpoch }: Account, isCanceled: () => boolean): SyncRun {
    return { ...dependencies, cloud: openCloudStorage(syncEpoch), failureLog, isCanceled };
  }

  async function reconcileAccount(): Promise<ApiResult<Account>> {
    const account = await session.refreshAccount();
    if (!account.ok) return account;

    const permission = await runTransaction((transaction) =>
      reconcileSettings(transaction, account.value),
    );
    if (permission === 'revoked') setState({ ...OFF_STATE, isRevoked: true });
    return account;
  }

  async function syncAccount(): Promise<SyncStatus> {
    const account = await reconcileAccount();
    if (!account.ok) return getFailureStatus(account.error);
    if (isOff()) return 'off';
    if (!isMember(account.value.entitlement)) return 'membership-required';

    const hasFreedSpace = account.value.usedBytes < previousUsedBytes;
    previousUsedBytes = account.value.usedBytes;
    if (hasFreedSpace) failureLog.removeFailures(({ reason }) => reason === 'quota-exceeded');

    setState({ status: 'syncing' });
    const result = await syncDocuments(createRun(account.value, isOff));
    const hasAccountChanged = result.ok
      ? result.value
      : result.error.code === 'epoch-mismatch' || result.error.code === 'membership-required';
    if (hasAccountChanged) await session.refreshAccount();
    return result.ok ? 'idle' : getFailureStatus(result.error);
  }

  async function syncIfEnabled(): Promise<SyncStatus> {
    const accountId = await session.loadAccountId();
    const permission = await runTransaction((transaction) =>
      checkSettingsOwner(transaction, accountId),
    );
    if (permission === 'revoked') setState({ ...OFF_STATE, isRevoked: true });
    if (permission !== 'enabled') return 'off';

    if (store.getState().status !== 'membership-required') setState({ status: 'syncing' });
    return syncAccount();
  }

  return {
    store,
    runSync: async () => {
      const status = await syncIfEnabled().catch(() => 'storage-failed' as const);
      if (isOff()) return;

      const lastSyncedAtMs =
        status === 'idle' ? clock.getTimeMs() : store.getState().lastSyncedAtMs;
      setState({ status, lastSyncedAtMs, documentFailures: failureLog.listFailures() });
    },
    enableSync: async (account) => {
      await runTransaction(async (transaction) => {
        await reconcileSettings(transaction, account);
        await updateSettings(transaction, { isEnabled: true });
      });
      failureLog.removeFailures(() => true);
      setState({ ...OFF_STATE, status: 'syncing' });
    },
    disableSync: async () => {
      await runTransaction((transaction) => updateSettings(transaction, { isEnabled: false }));
      setState(OFF_STATE);
    },
    downloadCloudCopies: async () => {
      const account = await reconcileAccount();
      return account.ok ? downloadDocuments(createRun(account.value, () => false)) : account;
    },
  };
}
