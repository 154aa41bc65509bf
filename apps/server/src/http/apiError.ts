import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@app/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal that the client handles by its code. Throwing it rolls back the open transaction. */
export class ApiError extends Error {
  constructor(readonly response: ErrorResponse) {
    super(response.message);
  }
}

function toErrorResponse(error: FastifyError | ApiError): ErrorResponse {
  if (error instanceof ApiError) return error.response;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: 'payload-too-large', message };
  if (statusCode < 500) return { code: 'invalid-request', message };
  return { code: 'internal-error', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = toErrorResponse(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[response.code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (response.code === 'rate-limited') reply.header('retry-after', response.retryAfterSeconds);
  reply.code(statusCode).send(response);
}
