import { productIdSchema } from '@app/core/api/entitlement';
import { refreshPurchase } from '@app/server/src/billing/purchases';
import type { ServerDependencies } from '@app/server/src/dependencies';
import type { ApiServer } from '@app/server/src/http/routes';
import type { Pool } from 'pg';
import * as z from 'zod';
import type { FakePurchase, FakeStoreLedger } from '../fakes/fakeStoreLedger';

const storeAccountSchema = z.object({ storeAccount: z.string() });
const actionSchema = storeAccountSchema.extend({ action: z.enum(['approve', 'renew', 'expire']) });
const orderSchema = z.object({
  productId: productIdSchema,
  billingToken: z.uuid(),
  isPending: z.boolean(),
});

/** The ledger is kept in the dev database, so that purchases can be restored after a restart. */
export async function loadFakePurchases(pool: Pool): Promise<FakePurchase[]> {
  await pool.query(
    'create table if not exists fake_purchases (token text primary key, purchase json)',
  );
  const { rows } = await pool.query<{ purchase: FakePurchase }>(
    'select purchase from fake_purchases',
  );
  return rows.map((row) => row.purchase);
}

async function saveFakePurchase(pool: Pool, purchase: FakePurchase): Promise<void> {
  await pool.query(
    'insert into fake_purchases values ($1, $2) on conflict (token) do update set purchase = $2',
    [purchase.purchaseToken, purchase],
  );
}

/** Plays the store's own servers for the fake store of the preview and the development build. */
export function registerFakeStoreRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
  pool: Pool,
  ledger: FakeStoreLedger,
): void {
  const updatesByAction = {
    approve: ledger.approvePurchases,
    renew: ledger.renewPurchases,
    expire: ledger.expirePurchases,
  };

  server.get(
    '/fake-store/:storeAccount/purchases',
    { schema: { params: storeAccountSchema } },
    ({ params }) => ledger.listPurchases(params.storeAccount),
  );

  server.post(
    '/fake-store/:storeAccount/purchases',
    { schema: { params: storeAccountSchema, body: orderSchema } },
    async ({ params, body }) => {
      const purchase = ledger.addPurchase({ ...params, ...body });
      await saveFakePurchase(pool, purchase);
      return purchase;
    },
  );

  server.post(
    '/fake-store/:storeAccount/:action',
    { schema: { params: actionSchema } },
    async ({ params }) => {
      const purchases = updatesByAction[params.action](params.storeAccount);
      for (const purchase of purchases) {
        await saveFakePurchase(pool, purchase);
        // A real store's notification causes this refresh.
        await refreshPurchase(dependencies, { ...purchase, purchaseId: purchase.purchaseToken });
      }
      return purchases;
    },
  );
}
