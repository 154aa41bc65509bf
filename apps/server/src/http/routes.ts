import { errorResponseSchema } from '@app/core/api/errors';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** A Fastify instance whose routes infer their types from zod schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

export const NO_CONTENT_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };
