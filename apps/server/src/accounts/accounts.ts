import { randomBytes } from 'node:crypto';
import type { Account } from '@app/core/api/account';
import { loadEntitlement } from '../billing/entitlements';
import type { Database } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import { hashText } from '../hash';
import { eraseCloudData } from '../sync/epochs';
import type { Session } from './accessTokens';
import { lockSessionAccount } from './accountAccess';

const RECOVERY_CODE_BYTE_COUNT = 16;

export async function loadAccount(
  { database, clock, settings }: ServerDependencies,
  accountId: string,
): Promise<Account> {
  const account = await database
    .selectFrom('accounts')
    .select(['billingToken', 'syncEpoch', 'cloudDataDeletedAt', 'usedBytes'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const { documentCount } = await database
    .selectFrom('documents')
    .select(database.fn.countAll<number>().as('documentCount'))
    .where('accountId', '=', accountId)
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
  return {
    ...account,
    accountId,
    entitlement: await loadEntitlement(database, accountId, clock.getTimeMs()),
    cloudDataDeletedAt: account.cloudDataDeletedAt?.toISOString() ?? null,
    documentCount,
    quotaBytes: settings.storageQuotaBytes,
  };
}

/** Returns a new code and invalidates the previous one. Only its hash is stored. */
export async function replaceRecoveryCode(database: Database, accountId: string): Promise<string> {
  const recoveryCode = randomBytes(RECOVERY_CODE_BYTE_COUNT).toString('hex').toUpperCase();
  await database
    .updateTable('accounts')
    .set({ recoveryCodeHash: hashText(recoveryCode) })
    .where('id', '=', accountId)
    .execute();
  return recoveryCode;
}

export function deleteCloudData(
  { database, clock }: ServerDependencies,
  session: Session,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSessionAccount(transaction, session);
    await eraseCloudData(transaction, session.accountId);
    await transaction
      .updateTable('accounts')
      .set({ cloudDataDeletedAt: new Date(clock.getTimeMs()) })
      .where('id', '=', session.accountId)
      .execute();
  });
}

/** Foreign keys cascade to the account's data. Its purchases can be restored to a new account. */
export function deleteAccount(database: Database, session: Session): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSessionAccount(transaction, session);
    await transaction.deleteFrom('accounts').where('id', '=', session.accountId).execute();
  });
}
