import { createStore } from 'zustand/vanilla';
import type { AccountSession, SessionState } from '../api/client/accountSession';
import type { Clock } from '../common/clock';
import type { StoredValue } from '../common/storedValue';
import type { ReadonlyStore } from '../editor/editorStore';
import type { CachedEntitlement } from './cachedEntitlement';

export interface EntitlementStoreDependencies {
  readonly session: AccountSession;
  readonly storedEntitlement: StoredValue<CachedEntitlement | null>;
  readonly clock: Clock;
}

/** Its state is null until the server has answered for this device's account. */
interface EntitlementStore extends ReadonlyStore<CachedEntitlement | null> {
  /** Caches each account that the session receives, until the returned function is called. */
  readonly observeSession: () => () => void;
}

export function createEntitlementStore({
  session,
  storedEntitlement,
  clock,
}: EntitlementStoreDependencies): EntitlementStore {
  const { setState, ...store } = createStore(() => storedEntitlement.initialValue);

  function saveCache(cache: CachedEntitlement | null): void {
    setState(cache, true);
    // After a failed write, the next launch gets the entitlement from the server.
    storedEntitlement.saveValue(cache).catch(() => undefined);
  }

  function applySessionState({ accountId, account }: SessionState): void {
    const cache = store.getState();
    if (account) {
      const { entitlement } = account;
      saveCache({ accountId: account.accountId, entitlement, lastCheckedAtMs: clock.getTimeMs() });
    } else if (cache && accountId !== undefined && accountId !== cache.accountId) {
      // The account was replaced, or the database came from another device's backup.
      saveCache(null);
    }
  }

  return {
    ...store,
    observeSession: () => {
      applySessionState(session.getState());
      return session.subscribe(applySessionState);
    },
  };
}
