import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../common/taskQueue';
import type { ReadonlyStore } from '../../editor/editorStore';
import { accountSchema, type Account } from '../account';
import type { LinkCredential } from '../link';
import { hasFailureCode, type ApiRequest, type ApiResult, type SendApiRequest } from './apiRequest';
import { createAuthenticatedSender } from './authentication';
import type { SendHttpRequest } from './httpTransport';
import { createIdentityStore, type IdentityDependencies } from './identityStore';

export interface SessionDependencies extends IdentityDependencies {
  readonly sendHttpRequest: SendHttpRequest;
}

export interface SessionState {
  /** Known offline too. Undefined until secure storage has been read. */
  readonly accountId: string | undefined;
  /** The server's latest answer since the launch. */
  readonly account: Account | undefined;
}

/** This device's account. Creating a session sends no request, and no function rejects. */
export interface AccountSession extends ReadonlyStore<SessionState> {
  readonly sendRequest: SendApiRequest;
  /** Needs no network. Resolves to undefined when secure storage fails. */
  readonly loadAccountId: () => Promise<string | undefined>;
  readonly refreshAccount: () => Promise<ApiResult<Account>>;
  /** Moves this device to the account that `credential` belongs to. */
  readonly linkAccount: (credential: LinkCredential) => Promise<ApiResult<Account>>;
  readonly deleteCloudData: () => Promise<ApiResult<Account>>;
  /** Continues with a new identity. */
  readonly deleteAccount: () => Promise<ApiResult<void>>;
}

export function createAccountSession(dependencies: SessionDependencies): AccountSession {
  const { sendHttpRequest, createId } = dependencies;
  const identityStore = createIdentityStore(dependencies);
  const sendRequest = createAuthenticatedSender(sendHttpRequest, identityStore, createId);
  // Serializes the requests, so that a slow response cannot replace a newer account state.
  const enqueueTask = createTaskQueue();
  const { setState, ...store } = createStore<SessionState>(() => ({
    accountId: undefined,
    account: undefined,
  }));
  identityStore.subscribe((identity) =>
    setState({ accountId: identity?.accountId, account: undefined }),
  );

  function requestAccount(
    request: Omit<ApiRequest<Account>, 'responseSchema'>,
  ): Promise<ApiResult<Account>> {
    return enqueueTask(async () => {
      const account = await sendRequest({ ...request, responseSchema: accountSchema });
      if (!account.ok) return account;

      // The id also differs after a link whose response was lost.
      const identity = await identityStore.setAccountId(account.value.accountId);
      if (!identity.ok) return identity;

      setState({ account: account.value });
      return account;
    });
  }

  async function deleteAccount(): Promise<ApiResult<void>> {
    const result = await sendRequest({
      method: 'DELETE',
      path: '/v1/account',
      successStatus: 204,
      responseSchema: z.void(),
    });
    if (result.ok) await identityStore.replaceIdentity();
    return hasFailureCode(result, 'account-deleted') ? { ok: true, value: undefined } : result;
  }

  return {
    ...store,
    sendRequest,
    loadAccountId: async () => {
      await identityStore.loadIdentity();
      return store.getState().accountId;
    },
    refreshAccount: () => requestAccount({ method: 'GET', path: '/v1/account' }),
    linkAccount: (body) => requestAccount({ method: 'POST', path: '/v1/link', body }),
    deleteCloudData: () => requestAccount({ method: 'DELETE', path: '/v1/account/cloud-data' }),
    deleteAccount: () => enqueueTask(deleteAccount),
  };
}
