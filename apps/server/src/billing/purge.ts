import type { Entitlement } from '@app/core/api/entitlement';
import { DAY_MS } from '@app/core/common/durations';
import { CLOUD_RETENTION_MS } from '@app/core/membership/entitlementRules';
import type { FastifyBaseLogger } from 'fastify';
import { lockAccounts } from '../accounts/accountAccess';
import type { ServerDependencies } from '../dependencies';
import { scheduleJob } from '../jobs/jobQueue';
import { eraseCloudData } from '../sync/epochs';
import { schedulePurge } from './billingSchedule';
import { loadEntitlement } from './entitlements';
import { refreshPurchase } from './purchases';

const PURGE_RETRY_DELAY_MS = DAY_MS;

/** Refreshes each purchase that could have been renewed. Returns whether the store answered all. */
async function confirmStoreState(
  dependencies: ServerDependencies,
  accountId: string,
): Promise<boolean> {
  const references = await dependencies.database
    .selectFrom('purchases')
    .select(['store', 'purchaseId', 'productId'])
    .where('accountId', '=', accountId)
    .where('isFinal', '=', false)
    .execute();
  const results = await Promise.allSettled(
    references.map((reference) => refreshPurchase(dependencies, reference)),
  );
  return results.every(
    (result) => result.status === 'fulfilled' && ['found', 'gone'].includes(result.value.kind),
  );
}

/** The status `none` means that the purchases moved away when this purge was scheduled. */
function isRetentionOver({ status, expiresAt }: Entitlement, nowMs: number): boolean {
  if (expiresAt === null) return status === 'none';
  return nowMs >= Date.parse(expiresAt) + CLOUD_RETENTION_MS;
}

/** Erases the cloud copies of an account whose membership lapsed a retention period ago. */
export async function purgeAccount(
  dependencies: ServerDependencies,
  accountId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, clock } = dependencies;
  const nowMs = clock.getTimeMs();
  if (!(await confirmStoreState(dependencies, accountId))) {
    log.warn({ accountId }, 'purge postponed: store state is unconfirmed');
    await scheduleJob(database, 'purgeAccount', { accountId }, nowMs + PURGE_RETRY_DELAY_MS);
    return;
  }

  await database.transaction().execute(async (transaction) => {
    await lockAccounts(transaction, [accountId]);
    if (isRetentionOver(await loadEntitlement(transaction, accountId, nowMs), nowMs)) {
      await eraseCloudData(transaction, accountId);
    } else {
      await schedulePurge(transaction, accountId, nowMs);
    }
  });
}
