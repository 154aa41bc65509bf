import type { Registration } from '@app/core/api/account';
import type { Database } from '../database/tables';
import { hashText } from '../hash';
import { ApiError } from '../http/apiError';
import type { Session } from './accessTokens';

function findDevice(
  database: Database,
  deviceSecret: string,
): Promise<{ id: string; accountId: string | null } | undefined> {
  return database
    .selectFrom('devices')
    .select(['id', 'accountId'])
    .where('secretHash', '=', hashText(deviceSecret))
    .executeTakeFirst();
}

/** Insert-only and idempotent: a known `accountId` never admits a new `deviceSecret`. */
export async function registerAccount(
  database: Database,
  { accountId, deviceSecret }: Registration,
): Promise<void> {
  if (await findDevice(database, deviceSecret)) return;

  await database.transaction().execute(async (transaction) => {
    const newAccount = await transaction
      .insertInto('accounts')
      .values({ id: accountId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!newAccount) return;
    await transaction
      .insertInto('devices')
      .values({ accountId, secretHash: hashText(deviceSecret) })
      .execute();
  });

  // The device exists now unless the account belongs to another, even if a concurrent duplicate
  // of this request inserted it.
  if (!(await findDevice(database, deviceSecret))) {
    const message = `accountId ${accountId} is registered to another device`;
    throw new ApiError({ code: 'account-exists', message });
  }
}

export async function authenticateDevice(
  database: Database,
  deviceSecret: string,
): Promise<Session> {
  const device = await findDevice(database, deviceSecret);
  if (!device) {
    throw new ApiError({ code: 'unknown-device', message: 'deviceSecret is not registered' });
  }
  if (device.accountId === null) {
    throw new ApiError({ code: 'account-deleted', message: "The device's account was deleted" });
  }
  return { accountId: device.accountId, deviceId: device.id };
}
