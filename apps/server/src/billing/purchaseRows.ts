import type { StoreName } from '@app/core/api/purchases';
import * as z from 'zod';
import { lockAccounts } from '../accounts/accountAccess';
import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import { schedulePurchaseJobs, schedulePurge } from './billingSchedule';
import { loadEntitlement } from './entitlements';
import type { PurchaseReference, StorePurchase } from './storeVerifier';

function findPurchaseRow(
  database: Database,
  store: StoreName,
  purchaseId: string,
): Promise<Tables['purchases'] | undefined> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirst();
}

/**
 * A purchase stays with the account that holds it or the purchase that it replaces, so that
 * subscribing again leads back to the same library. A new one goes to its billing token's account.
 */
export async function findPurchaseOwner(
  database: Database,
  { store, purchaseId, replacedPurchaseId, billingToken }: StorePurchase,
): Promise<string | undefined> {
  for (const candidateId of [purchaseId, replacedPurchaseId]) {
    if (candidateId === undefined) continue;
    const storedPurchase = await findPurchaseRow(database, store, candidateId);
    if (storedPurchase) return storedPurchase.accountId;
  }

  const parsedToken = z.uuid().safeParse(billingToken);
  if (!parsedToken.success) return undefined;
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('billingToken', '=', parsedToken.data)
    .executeTakeFirst();
  return account?.id;
}

/** Stores the state that a store query started at `checkedAt` returned, unless it is stale. */
export function recordPurchase(
  { database, clock }: ServerDependencies,
  accountId: string,
  purchase: StorePurchase,
  checkedAt: Date,
): Promise<void> {
  const { store, purchaseId, replacedPurchaseId, productId, isTrial, expiresAt, isFinal } =
    purchase;
  const state = { productId, isTrial, expiresAt, isFinal, checkedAt };
  const nowMs = clock.getTimeMs();
  return database.transaction().execute(async (transaction) => {
    await lockAccounts(transaction, [accountId]);
    const previousEntitlement = await loadEntitlement(transaction, accountId, nowMs);
    const storedPurchase = await transaction
      .insertInto('purchases')
      .values({ store, purchaseId, accountId, ...state })
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'purchaseId'])
          .doUpdateSet(state)
          .where('purchases.isFinal', '=', false)
          .where('purchases.checkedAt', '<=', checkedAt),
      )
      .returning('accountId')
      .executeTakeFirst();
    if (!storedPurchase) return;

    if (replacedPurchaseId !== undefined) {
      await transaction
        .updateTable('purchases')
        .set({ expiresAt: checkedAt, isFinal: true })
        .where('store', '=', store)
        .where('purchaseId', '=', replacedPurchaseId)
        .where('isFinal', '=', false)
        .execute();
    }
    await schedulePurchaseJobs(transaction, purchase, nowMs);
    // The purge itself refreshes purchases, so an unchanged entitlement must not schedule another.
    const entitlement = await loadEntitlement(transaction, accountId, nowMs);
    if (entitlement.expiresAt !== previousEntitlement.expiresAt) {
      await schedulePurge(transaction, accountId, nowMs);
    }
  });
}

/** Ends a stored purchase permanently, at `checkedAt` unless it expired earlier. */
export async function finalizePurchase(
  dependencies: ServerDependencies,
  reference: PurchaseReference,
  checkedAt: Date,
): Promise<void> {
  const row = await findPurchaseRow(dependencies.database, reference.store, reference.purchaseId);
  if (!row) return;
  const expiresAt = row.expiresAt && row.expiresAt < checkedAt ? row.expiresAt : checkedAt;
  const purchase = { ...row, expiresAt, isFinal: true, needsAcknowledgement: false };
  await recordPurchase(dependencies, row.accountId, purchase, checkedAt);
}

/** The caller holds both account locks. The source's retention period starts at `nowMs`. */
export async function movePurchases(
  transaction: DatabaseTransaction,
  sourceAccountId: string,
  targetAccountId: string,
  nowMs: number,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('purchases')
    .set({ accountId: targetAccountId })
    .where('accountId', '=', sourceAccountId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  await schedulePurge(transaction, sourceAccountId, nowMs);
  await schedulePurge(transaction, targetAccountId, nowMs);
}
