import type { LinkCredential } from '@app/core/api/link';
import { movePurchases } from '../billing/purchaseRows';
import { submitPurchase } from '../billing/purchases';
import type { ServerDependencies } from '../dependencies';
import { hashText } from '../hash';
import { ApiError } from '../http/apiError';
import type { Session } from './accessTokens';
import { lockAccounts, requireSessionAccount } from './accountAccess';

/** Returns the id of the account that `credential` admits a device to. */
export async function resolveLinkCredential(
  dependencies: ServerDependencies,
  session: Session,
  credential: LinkCredential,
): Promise<string> {
  if (credential.kind === 'purchase') {
    return submitPurchase(dependencies, credential.proof, session.accountId);
  }
  const account = await dependencies.database
    .selectFrom('accounts')
    .select('id')
    .where('recoveryCodeHash', '=', hashText(credential.recoveryCode))
    .executeTakeFirst();
  if (!account) {
    throw new ApiError({
      code: 'invalid-recovery-code',
      message: 'recoveryCode matches no account',
    });
  }
  return account.id;
}

/**
 * Moves the device to `targetAccountId`. The last device to leave an account takes the purchases
 * with it, so that subscribing before entering a recovery code does not lose the membership.
 */
export async function linkDevice(
  { database, clock }: ServerDependencies,
  session: Session,
  targetAccountId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockAccounts(transaction, [session.accountId, targetAccountId]);
    await requireSessionAccount(transaction, session);
    await transaction
      .updateTable('devices')
      .set({ accountId: targetAccountId })
      .where('id', '=', session.deviceId)
      .execute();

    const remainingDevice = await transaction
      .selectFrom('devices')
      .select('id')
      .where('accountId', '=', session.accountId)
      .executeTakeFirst();
    if (!remainingDevice) {
      await movePurchases(transaction, session.accountId, targetAccountId, clock.getTimeMs());
    }
  });
}
