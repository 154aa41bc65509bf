import { SUBSCRIPTION_PRODUCT_ID, type Entitlement } from '../../api/entitlement';
import { DAY_MS } from '../../common/durations';

/** Noon local time, so that the date is the same in every time zone. */
export const EXPIRY_MS = new Date(2027, 1, 8, 12).getTime();

/** By default, a subscription that was active a day before EXPIRY_MS. */
export function createCachedEntitlement(
  changes: Partial<Entitlement> = {},
  lastCheckedAtMs = EXPIRY_MS - DAY_MS,
) {
  const expiresAt = new Date(EXPIRY_MS).toISOString();
  const entitlement: Entitlement = {
    status: 'active',
    productId: SUBSCRIPTION_PRODUCT_ID,
    expiresAt,
    ...changes,
  };
  return { accountId: 'account', entitlement, lastCheckedAtMs };
}
