import { sendApiRequest, type ApiRequest } from '@app/core/api/client/apiRequest';
import type { SendHttpRequest } from '@app/core/api/client/httpTransport';
import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { purchaseProofSchema } from '@app/core/api/purchases';
import type { Clock } from '@app/core/common/clock';
import type {
  Plan,
  StoreClient,
  StoreFailure,
  StoreResult,
  StoreTransaction,
} from '@app/core/membership/storeClient';
import * as z from 'zod';

export type PaymentChoice = 'succeed' | 'cancel' | 'refuse' | 'defer';
export type LedgerAction = 'approve' | 'renew' | 'expire';

/** The decisions that a real store leaves to its user, to the bank or to time. */
export interface StoreUser {
  /** Stands for an Apple or Google account: devices that share it restore the same purchases. */
  readonly loadStoreAccount: () => Promise<string>;
  readonly choosePayment: (plan: Plan) => Promise<PaymentChoice>;
  readonly confirmRestore: () => Promise<boolean>;
  readonly chooseLedgerAction: () => Promise<LedgerAction | undefined>;
}

interface FakeStoreDependencies {
  readonly sendHttpRequest: SendHttpRequest;
  readonly clock: Pick<Clock, 'getTimeMs'>;
}

const purchaseSchema = purchaseProofSchema.extend({
  isPending: z.boolean(),
  expiryMs: z.number().nullable(),
});
const purchaseListSchema = z.array(purchaseSchema);
type Purchase = z.infer<typeof purchaseSchema>;

function createFailure(code: StoreFailure['code']): StoreResult<never> {
  return { ok: false, error: { code } };
}

function createTransaction(purchase: Purchase): StoreTransaction {
  return { proof: purchaseProofSchema.parse(purchase), finishTransaction: () => Promise.resolve() };
}

function createPlans(purchases: readonly Purchase[]): Plan[] {
  const hasSubscribed = purchases.some(({ productId }) => productId === SUBSCRIPTION_PRODUCT_ID);
  return [
    {
      productId: SUBSCRIPTION_PRODUCT_ID,
      displayPrice: '£2.99',
      billingPeriod: { unit: 'month', count: 1 },
      trialPeriod: hasSubscribed ? undefined : { unit: 'day', count: 7 },
    },
    { productId: LIFETIME_PRODUCT_ID, displayPrice: '£39.99' },
  ];
}

/** A store that takes no money. Its ledger is behind the `/fake-store` routes of the server. */
export function createFakeStoreClient(
  { sendHttpRequest, clock }: FakeStoreDependencies,
  user: StoreUser,
): StoreClient {
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  async function callLedger<Value>(request: ApiRequest<Value>): Promise<StoreResult<Value>> {
    const path = `/fake-store/${encodeURIComponent(await user.loadStoreAccount())}/${request.path}`;
    const result = await sendApiRequest(sendHttpRequest, { ...request, path });
    return result.ok ? result : createFailure('store-unavailable');
  }

  async function readLedger<Value>(
    select: (purchases: Purchase[]) => Value,
  ): Promise<StoreResult<Value>> {
    const purchases = await callLedger({
      method: 'GET',
      path: 'purchases',
      responseSchema: purchaseListSchema,
    });
    return purchases.ok ? { ok: true, value: select(purchases.value) } : purchases;
  }

  function listTransactions(): Promise<StoreResult<StoreTransaction[]>> {
    return readLedger((purchases) => purchases.map(createTransaction));
  }

  async function requestPurchase(
    plan: Plan,
    billingToken: string,
  ): Promise<StoreResult<StoreTransaction>> {
    const currentPurchase = await readLedger((purchases) =>
      purchases.find(
        ({ productId, expiryMs }) =>
          productId === plan.productId && (expiryMs ?? Infinity) > clock.getTimeMs(),
      ),
    );
    if (!currentPurchase.ok) return currentPurchase;
    if (currentPurchase.value) {
      return createFailure(currentPurchase.value.isPending ? 'purchase-pending' : 'already-owned');
    }

    const choice = await user.choosePayment(plan);
    if (choice === 'cancel') return createFailure('canceled');
    if (choice === 'refuse') return createFailure('payment-refused');

    const body = { productId: plan.productId, billingToken, isPending: choice === 'defer' };
    const purchase = await callLedger({
      method: 'POST',
      path: 'purchases',
      body,
      responseSchema: purchaseSchema,
    });
    if (!purchase.ok) return purchase;
    if (purchase.value.isPending) return createFailure('purchase-pending');
    return { ok: true, value: createTransaction(purchase.value) };
  }

  async function openSubscriptionSettings(): Promise<StoreResult<void>> {
    const action = await user.chooseLedgerAction();
    if (action === undefined) return { ok: true, value: undefined };

    const purchases = await callLedger({
      method: 'POST',
      path: action,
      responseSchema: purchaseListSchema,
    });
    if (!purchases.ok) return purchases;
    for (const transaction of purchases.value.map(createTransaction)) {
      listeners.forEach((listener) => listener(transaction));
    }
    return { ok: true, value: undefined };
  }

  return {
    storeName: 'apple',
    loadPlans: () => readLedger(createPlans),
    requestPurchase,
    listTransactions,
    restoreTransactions: async () =>
      (await user.confirmRestore()) ? listTransactions() : createFailure('canceled'),
    subscribeToTransactions: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSubscriptionSettings,
  };
}
