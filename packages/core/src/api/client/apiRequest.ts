import type { z } from 'zod';
import { parseJson } from '../../common/parseJson';
import type { Result } from '../../common/result';
import { errorResponseSchema, type ErrorResponse } from '../errors';
import { MAX_UPLOAD_BYTE_COUNT } from '../limits';
import type { HttpRequest, HttpResponse, SendHttpRequest } from './httpTransport';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/**
 * `network-failure`: no response, or one that is not the server's, such as a captive portal's.
 * `identity-unavailable`: secure storage failed, so the request was not sent.
 */
export type ApiFailure =
  ErrorResponse | { readonly code: 'network-failure' | 'identity-unavailable' };

export type ApiResult<Value> = Result<Value, ApiFailure>;

export interface ApiRequest<Value> extends Pick<HttpRequest, 'method' | 'path'> {
  readonly headers?: HttpRequest['headers'];
  readonly body?: object;
  /** Defaults to 200. */
  readonly successStatus?: number;
  /** Receives undefined for an empty body. */
  readonly responseSchema: z.ZodType<Value>;
}

export type SendApiRequest = <Value>(request: ApiRequest<Value>) => Promise<ApiResult<Value>>;

export const NETWORK_FAILURE: ApiResult<never> = { ok: false, error: { code: 'network-failure' } };

export function hasFailureCode(result: ApiResult<unknown>, code: ApiFailure['code']): boolean {
  return !result.ok && result.error.code === code;
}

function countUtf8Bytes(text: string): number {
  let byteCount = text.length;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    if (codeUnit >= 0x80) byteCount += codeUnit < 0x800 || isSurrogate ? 1 : 2;
  }
  return byteCount;
}

function isOversized(bodyText: string): boolean {
  return (
    bodyText.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_UPLOAD_BYTE_COUNT &&
    countUtf8Bytes(bodyText) > MAX_UPLOAD_BYTE_COUNT
  );
}

function parseResponse<Value>(
  { successStatus = 200, responseSchema }: ApiRequest<Value>,
  { status, bodyText }: HttpResponse,
): ApiResult<Value> {
  const json = parseJson(bodyText);
  if (status === successStatus) {
    const value = responseSchema.safeParse(json);
    return value.success ? { ok: true, value: value.data } : NETWORK_FAILURE;
  }
  const failure = errorResponseSchema.safeParse(json);
  return failure.success ? { ok: false, error: failure.data } : NETWORK_FAILURE;
}

/** Sends `request` as JSON and validates the response. */
export async function sendApiRequest<Value>(
  sendHttpRequest: SendHttpRequest,
  request: ApiRequest<Value>,
): Promise<ApiResult<Value>> {
  const { method, path, body } = request;
  const headers = { ...request.headers, ...(body && { 'content-type': 'application/json' }) };
  const bodyText = body && JSON.stringify(body);
  // The server closes the connection during such an upload, which looks like a network failure.
  if (bodyText !== undefined && isOversized(bodyText)) {
    const message = `body exceeds ${MAX_UPLOAD_BYTE_COUNT} bytes`;
    return { ok: false, error: { code: 'payload-too-large', message } };
  }

  const response = await sendHttpRequest({ method, path, headers, bodyText });
  return response ? parseResponse(request, response) : NETWORK_FAILURE;
}
