import type { ApiResult } from '@app/core/api/client/apiRequest';
import type { HttpRequest } from '@app/core/api/client/httpTransport';
import type { ErrorResponse } from '@app/core/api/errors';
import type { BackendState, FakeAccount } from './backendState';

export interface FakeSession {
  readonly account: FakeAccount;
  readonly deviceSecret: string;
}

export interface PublicRequest {
  readonly state: BackendState;
  readonly headers: HttpRequest['headers'];
  readonly body: unknown;
  /** The first group that `pattern` captured. */
  readonly parameter: string;
}

/** A handler may throw a `ZodError`, which is answered with `invalid-request`. */
export interface FakeRoute<Request = PublicRequest & FakeSession> {
  /** Matches the method and the path, separated by a space. */
  readonly pattern: RegExp;
  /** Defaults to 200. */
  readonly successStatus?: number;
  readonly handleRequest: (request: Request) => ApiResult<unknown> | Promise<ApiResult<unknown>>;
}

type CodeWithoutDetails = Exclude<
  ErrorResponse['code'],
  'version-mismatch' | 'assets-missing' | 'rate-limited'
>;

export function createSuccess<Value>(value: Value): ApiResult<Value> {
  return { ok: true, value };
}

export function createFailure(code: CodeWithoutDetails): ApiResult<never> {
  return { ok: false, error: { code, message: code } };
}
