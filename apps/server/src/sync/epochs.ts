import { sql } from 'kysely';
import * as z from 'zod';
import type { SessionAccount } from '../accounts/accountAccess';
import type { Database, DatabaseTransaction } from '../database/tables';
import { ApiError } from '../http/apiError';

const NEW_EPOCH = sql<string>`gen_random_uuid()`;

export const epochHeadersSchema = z.looseObject({ 'sync-epoch': z.uuid().toLowerCase() });

export function assertEpoch(account: SessionAccount, syncEpoch: string): void {
  if (syncEpoch !== account.syncEpoch) {
    const message = `Sync-Epoch ${syncEpoch} is not the account's current epoch`;
    throw new ApiError({ code: 'epoch-mismatch', message });
  }
}

/**
 * Deletes the account's documents and assets and starts a new epoch. It writes no tombstones, so
 * devices keep their copies. The caller holds the account lock.
 */
export async function eraseCloudData(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<void> {
  await transaction.deleteFrom('documents').where('accountId', '=', accountId).execute();
  await transaction.deleteFrom('assets').where('accountId', '=', accountId).execute();
  await transaction
    .updateTable('accounts')
    .set({ syncEpoch: NEW_EPOCH, usedBytes: 0 })
    .where('id', '=', accountId)
    .execute();
}

/**
 * Starts a new epoch for every account and returns their count. A restored database reissues
 * version numbers that devices have already seen with other content.
 */
export async function rotateAllEpochs(database: Database): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('accounts')
    .set({ syncEpoch: NEW_EPOCH })
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
