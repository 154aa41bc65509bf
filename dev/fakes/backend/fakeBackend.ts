import type { ApiResult } from '@app/core/api/client/apiRequest';
import type {
  HttpRequest,
  HttpResponse,
  SendHttpRequest,
} from '@app/core/api/client/httpTransport';
import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '@app/core/api/errors';
import { DEFAULT_STORAGE_QUOTA_BYTES } from '@app/core/api/limits';
import { parseJson } from '@app/core/common/parseJson';
import { randomUUID } from 'node:crypto';
import { ZodError } from 'zod';
import { createFakeStoreLedger } from '../fakeStoreLedger';
import { ACCOUNT_ROUTES } from './accountRoutes';
import type { BackendState } from './backendState';
import { authenticateRequest, DEVICE_ROUTES } from './deviceRoutes';
import { createFailure, type FakeRoute, type PublicRequest } from './fakeRoute';
import { STORAGE_ROUTES } from './storageRoutes';
import { STORE_ROUTES } from './storeRoutes';

export interface FakeBackend extends BackendState {
  readonly sendHttpRequest: SendHttpRequest;
}

function requireSession(route: FakeRoute): FakeRoute<PublicRequest> {
  return {
    ...route,
    handleRequest: (request) => {
      const session = authenticateRequest(request);
      return session
        ? route.handleRequest({ ...request, ...session })
        : createFailure('invalid-token');
    },
  };
}

const ROUTES = [
  ...DEVICE_ROUTES,
  ...STORE_ROUTES,
  ...[...ACCOUNT_ROUTES, ...STORAGE_ROUTES].map(requireSession),
];

function toHttpResponse(result: ApiResult<unknown>, successStatus = 200): HttpResponse {
  if (result.ok) return { status: successStatus, bodyText: JSON.stringify(result.value) ?? '' };

  const error = errorResponseSchema.parse(result.error);
  return { status: HTTP_STATUS_BY_ERROR_CODE[error.code], bodyText: JSON.stringify(error) };
}

async function handleRequest(
  state: BackendState,
  { method, path, headers, bodyText }: HttpRequest,
): Promise<HttpResponse> {
  const requestLine = `${method} ${path}`;
  const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
  if (route === undefined) return toHttpResponse(createFailure('not-found'));

  const parameter = route.pattern.exec(requestLine)?.[1] ?? '';
  const body = bodyText && parseJson(bodyText);
  try {
    const result = await route.handleRequest({ state, headers, body, parameter });
    return toHttpResponse(result, route.successStatus);
  } catch (error) {
    if (error instanceof ZodError) return toHttpResponse(createFailure('invalid-request'));
    throw error;
  }
}

/** The server's API in memory, without rate limits. test/contract keeps the two alike. */
export function createFakeBackend({
  clock = { getTimeMs: () => Date.now() },
  createId = randomUUID,
  storageQuotaBytes = DEFAULT_STORAGE_QUOTA_BYTES,
}: Partial<Pick<BackendState, 'clock' | 'createId' | 'storageQuotaBytes'>> = {}): FakeBackend {
  const state: BackendState = {
    clock,
    createId,
    storageQuotaBytes,
    ledger: createFakeStoreLedger(clock, createId),
    accounts: new Map(),
    accountIdsByDeviceSecret: new Map(),
    accountIdsByPurchaseToken: new Map(),
    feedbackMessages: new Map(),
  };
  return { ...state, sendHttpRequest: (request) => handleRequest(state, request) };
}
