import * as z from 'zod';
import { documentStateSchema } from './documents';
import { hex256Schema } from './fields';

/** The body of every error response. `message` is for logs; the app words its own by `code`. */
export const errorResponseSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('version-mismatch'),
    message: z.string(),
    /** Null when the server has neither the document nor its tombstone. */
    current: documentStateSchema.nullable(),
  }),
  z.object({
    code: z.literal('assets-missing'),
    message: z.string(),
    assetHashes: z.array(hex256Schema),
  }),
  z.object({
    code: z.literal('rate-limited'),
    message: z.string(),
    retryAfterSeconds: z.int().nonnegative(),
  }),
  z.object({
    code: z.enum([
      'invalid-request',
      'invalid-token',
      'unknown-device',
      'membership-required',
      'not-found',
      'account-exists',
      'epoch-mismatch',
      'format-outdated',
      'purchase-pending',
      'account-deleted',
      'payload-too-large',
      'quota-exceeded',
      'invalid-purchase',
      'invalid-recovery-code',
      'precondition-required',
      'internal-error',
      'service-unavailable',
    ]),
    message: z.string(),
  }),
]);
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Readonly<Record<ErrorResponse['code'], number>> = {
  'invalid-request': 400,
  'invalid-token': 401,
  'unknown-device': 401,
  'membership-required': 403,
  'not-found': 404,
  'account-exists': 409,
  'assets-missing': 409,
  'epoch-mismatch': 409,
  'format-outdated': 409,
  'purchase-pending': 409,
  'account-deleted': 410,
  'version-mismatch': 412,
  'payload-too-large': 413,
  'quota-exceeded': 413,
  'invalid-purchase': 422,
  'invalid-recovery-code': 422,
  'precondition-required': 428,
  'rate-limited': 429,
  'internal-error': 500,
  'service-unavailable': 503,
};
