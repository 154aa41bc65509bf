import { DAY_MS } from '@app/core/common/durations';
import { CLOUD_RETENTION_MS } from '@app/core/membership/entitlementRules';
import type { DatabaseTransaction } from '../database/tables';
import { enqueueJob, scheduleJob } from '../jobs/jobQueue';
import { loadEntitlement } from './entitlements';
import type { StorePurchase } from './storeVerifier';

/** Bounds how long a refund goes unnoticed when its notification is lost. */
const ACTIVE_REFRESH_INTERVAL_MS = 30 * DAY_MS;
/** Records a late renewal, or the final state before Google Play discards the token. */
const EXPIRED_REFRESH_INTERVAL_MS = DAY_MS;

/** Returns undefined when only a notification or a restore can change `purchase` again. */
function getNextRefreshMs(purchase: StorePurchase, nowMs: number): number | undefined {
  const expiryMs = purchase.expiresAt?.getTime() ?? Infinity;
  if (expiryMs > nowMs) return Math.min(expiryMs, nowMs + ACTIVE_REFRESH_INTERVAL_MS);
  if (purchase.isFinal || nowMs >= expiryMs + CLOUD_RETENTION_MS) return undefined;
  return nowMs + EXPIRED_REFRESH_INTERVAL_MS;
}

export async function schedulePurchaseJobs(
  transaction: DatabaseTransaction,
  purchase: StorePurchase,
  nowMs: number,
): Promise<void> {
  const { store, purchaseId, productId } = purchase;
  const reference = { store, purchaseId, productId };
  if (purchase.needsAcknowledgement) {
    await enqueueJob(transaction, 'acknowledgePurchase', reference);
  }

  const refreshMs = getNextRefreshMs(purchase, nowMs);
  if (refreshMs !== undefined) {
    await scheduleJob(transaction, 'refreshPurchase', reference, refreshMs);
  }
}

/** Moves the account's purge to the end of the retention period after its current expiry. */
export async function schedulePurge(
  transaction: DatabaseTransaction,
  accountId: string,
  nowMs: number,
): Promise<void> {
  const { status, expiresAt } = await loadEntitlement(transaction, accountId, nowMs);
  if (status === 'lifetime') return;
  const lapseMs = expiresAt === null ? nowMs : Date.parse(expiresAt);
  await scheduleJob(transaction, 'purgeAccount', { accountId }, lapseMs + CLOUD_RETENTION_MS);
}
