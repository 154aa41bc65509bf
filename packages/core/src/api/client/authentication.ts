import * as z from 'zod';
import type { CreateId } from '../../common/id';
import { tokenResponseSchema, type Registration } from '../account';
import {
  hasFailureCode,
  sendApiRequest,
  type ApiRequest,
  type ApiResult,
  type SendApiRequest,
} from './apiRequest';
import type { SendHttpRequest } from './httpTransport';
import type { IdentityStore } from './identityStore';

/**
 * Returns a function that sends a request with an access token. It registers the device when the
 * server does not know it, and replaces an expired token, without involving the caller.
 */
export function createAuthenticatedSender(
  sendHttpRequest: SendHttpRequest,
  identityStore: IdentityStore,
  createId: CreateId,
): SendApiRequest {
  /** Shared by concurrent requests. Cleared when it fails or the server refuses the token. */
  let pendingToken: Promise<ApiResult<{ accessToken: string }>> | undefined;

  function postRegistration(identity: Registration): Promise<ApiResult<void>> {
    return sendApiRequest(sendHttpRequest, {
      method: 'POST',
      path: '/v1/accounts',
      body: identity,
      successStatus: 204,
      responseSchema: z.void(),
    });
  }

  function postTokenRequest(deviceSecret: string): Promise<ApiResult<{ accessToken: string }>> {
    return sendApiRequest(sendHttpRequest, {
      method: 'POST',
      path: '/v1/tokens',
      body: { deviceSecret },
      responseSchema: tokenResponseSchema,
    });
  }

  async function registerDevice(identity: Registration): Promise<ApiResult<void>> {
    const registration = await postRegistration(identity);
    if (!hasFailureCode(registration, 'account-exists')) return registration;

    const newIdentity = await identityStore.setAccountId(createId());
    return newIdentity.ok ? postRegistration(newIdentity.value) : newIdentity;
  }

  async function fetchToken(): Promise<ApiResult<{ accessToken: string }>> {
    const identity = await identityStore.loadIdentity();
    if (!identity.ok) return identity;

    if (!identityStore.consumeNewIdentityFlag()) {
      const token = await postTokenRequest(identity.value.deviceSecret);
      if (hasFailureCode(token, 'account-deleted')) await identityStore.replaceIdentity();
      if (!hasFailureCode(token, 'unknown-device')) return token;
    }

    const registration = await registerDevice(identity.value);
    return registration.ok ? postTokenRequest(identity.value.deviceSecret) : registration;
  }

  async function sendWithToken<Value>(request: ApiRequest<Value>): Promise<ApiResult<Value>> {
    const usedToken = (pendingToken ??= fetchToken());
    const token = await usedToken;
    const result = token.ok
      ? await sendApiRequest(sendHttpRequest, {
          ...request,
          headers: { ...request.headers, authorization: `Bearer ${token.value.accessToken}` },
        })
      : token;

    const isTokenUsable = token.ok && !hasFailureCode(result, 'invalid-token');
    if (!isTokenUsable && pendingToken === usedToken) pendingToken = undefined;
    return result;
  }

  return async (request) => {
    const result = await sendWithToken(request);
    return hasFailureCode(result, 'invalid-token') ? sendWithToken(request) : result;
  };
}
