import { HOUR_MS, SECOND_MS } from '@app/core/common/durations';
import { normalizeIP } from '@fastify/rate-limit';
import type { Database } from '../database/tables';
import { ApiError } from './apiError';

/** Requests per hour. The address limits are generous because a school shares one address. */
const HOURLY_LIMITS = {
  registration: { account: 20, address: 2000 },
  purchase: { account: 120, address: 5000 },
  link: { account: 20, address: 1000 },
  feedback: { account: 10, address: 300 },
};

export interface Requester {
  readonly accountId: string;
  readonly address: string;
}

export function createRateLimitError(retryDelayMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(retryDelayMs / SECOND_MS);
  const message = `Rate limit exceeded; retry in ${retryAfterSeconds} s`;
  return new ApiError({ code: 'rate-limited', message, retryAfterSeconds });
}

/** Counts one request in PostgreSQL, so that the limits of `action` hold across instances. */
export async function consumeRateLimit(
  database: Database,
  action: keyof typeof HOURLY_LIMITS,
  { accountId, address }: Requester,
  nowMs: number,
): Promise<void> {
  const remainingMs = HOUR_MS - (nowMs % HOUR_MS);
  const counters = [
    { key: `${action}/${accountId}`, limit: HOURLY_LIMITS[action].account },
    { key: `${action}/${normalizeIP(address)}`, limit: HOURLY_LIMITS[action].address },
  ];
  for (const { key, limit } of counters) {
    const { requestCount } = await database
      .insertInto('rateLimitCounters')
      .values({ key, windowEndsAt: new Date(nowMs + remainingMs), requestCount: 1 })
      .onConflict((conflict) =>
        conflict.columns(['windowEndsAt', 'key']).doUpdateSet((expression) => ({
          requestCount: expression('rateLimitCounters.requestCount', '+', 1),
        })),
      )
      .returning('requestCount')
      .executeTakeFirstOrThrow();
    if (requestCount > limit) throw createRateLimitError(remainingMs);
  }
}

export async function pruneRateLimitCounters(database: Database, nowMs: number): Promise<void> {
  await database
    .deleteFrom('rateLimitCounters')
    .where('windowEndsAt', '<=', new Date(nowMs))
    .execute();
}
