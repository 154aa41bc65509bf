import type { AccountSession } from '@app/core/api/client/accountSession';
import { createApiClient } from '@app/core/api/client/apiClient';
import { SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { unwrapResult } from '@app/core/sync/syncRun';
import type { FakeStoreLedger } from '../../dev/fakes/fakeStoreLedger';

/** Buys a subscription for the account of `session`. `credential` links another device to it. */
export async function purchaseSubscription(session: AccountSession, ledger: FakeStoreLedger) {
  const { accountId, billingToken } = unwrapResult(await session.refreshAccount());
  const storeAccount = accountId;
  const order = { storeAccount, billingToken, isPending: false };
  const proof = ledger.addPurchase({ ...order, productId: SUBSCRIPTION_PRODUCT_ID });
  unwrapResult(await createApiClient(session.sendRequest).submitPurchase(proof));
  return { accountId, storeAccount, credential: { kind: 'purchase', proof } as const };
}
