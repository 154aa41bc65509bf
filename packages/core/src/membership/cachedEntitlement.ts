import * as z from 'zod';
import { entitlementSchema, type Entitlement } from '../api/entitlement';
import { DAY_MS } from '../common/durations';
import { isMember } from './entitlementRules';

/** How long a subscription stays usable after `expiresAt` while the server is unreachable. */
const OFFLINE_GRACE_PERIOD_MS = 7 * DAY_MS;

const NO_ENTITLEMENT: Entitlement = { status: 'none', productId: null, expiresAt: null };

/** The server's latest answer. */
export const cachedEntitlementSchema = z.strictObject({
  accountId: z.string(),
  entitlement: entitlementSchema,
  lastCheckedAtMs: z.number(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/**
 * For a member, `lastCheckedAtMs` exceeds `expiresAt` only when the device's clock is ahead of the
 * server's. Taking the later of the two keeps such a clock from ending a confirmed membership.
 */
export function getGracePeriodEndMs({ entitlement, lastCheckedAtMs }: CachedEntitlement): number {
  if (entitlement.expiresAt === null) return Infinity;
  return Math.max(Date.parse(entitlement.expiresAt), lastCheckedAtMs) + OFFLINE_GRACE_PERIOD_MS;
}

export function getEffectiveEntitlement(
  cache: CachedEntitlement | null,
  nowMs: number,
): Entitlement {
  if (cache === null) return NO_ENTITLEMENT;

  const hasLapsed = isMember(cache.entitlement) && nowMs > getGracePeriodEndMs(cache);
  return hasLapsed ? { ...cache.entitlement, status: 'expired' } : cache.entitlement;
}
