import type { SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { createInvalidTokenError, type Session } from './accessTokens';

export interface SessionAccount {
  readonly syncEpoch: string;
  readonly usedBytes: number;
}

function selectSessionAccount(
  database: Database,
  { accountId, deviceId }: Session,
): SelectQueryBuilder<Tables, 'accounts' | 'devices', SessionAccount> {
  return database
    .selectFrom('accounts')
    .innerJoin('devices', 'devices.accountId', 'accounts.id')
    .select(['syncEpoch', 'usedBytes'])
    .where('accounts.id', '=', accountId)
    .where('devices.id', '=', deviceId);
}

/** Rejects with `invalid-token` when the account was deleted or the device has left it. */
export function requireSessionAccount(
  database: Database,
  session: Session,
): Promise<SessionAccount> {
  return selectSessionAccount(database, session).executeTakeFirstOrThrow(() =>
    createInvalidTokenError(),
  );
}

/** Like `requireSessionAccount`, and takes the account lock described at `lockAccounts`. */
export function lockSessionAccount(
  transaction: DatabaseTransaction,
  session: Session,
): Promise<SessionAccount> {
  return selectSessionAccount(transaction, session)
    .forUpdate('accounts')
    .executeTakeFirstOrThrow(() => createInvalidTokenError());
}

/**
 * Takes the account lock, which serializes all writes to an account's documents, assets and
 * purchases. Only statements after this one see what the previous holder committed. Rows are
 * locked in id order to prevent deadlocks.
 */
export async function lockAccounts(
  transaction: DatabaseTransaction,
  accountIds: readonly string[],
): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', accountIds)
    .orderBy('id')
    .forUpdate()
    .execute();
}
