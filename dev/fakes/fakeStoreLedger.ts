import { LIFETIME_PRODUCT_ID, type ProductId } from '@app/core/api/entitlement';
import type { PurchaseProof } from '@app/core/api/purchases';
import { DAY_MS } from '@app/core/common/durations';
import type { CreateId } from '@app/core/common/id';
import type { ServerClock } from '@app/server/src/clock';

export const FAKE_TRIAL_PERIOD_MS = 7 * DAY_MS;
export const FAKE_PAID_PERIOD_MS = 30 * DAY_MS;

export interface FakeOrder {
  /** Stands for an Apple or Google account: devices that share it restore the same purchases. */
  readonly storeAccount: string;
  readonly productId: ProductId;
  readonly billingToken: string;
  /** The payment awaits approval, as with Ask to Buy. */
  readonly isPending: boolean;
}

export interface FakePurchase extends FakeOrder, Readonly<PurchaseProof> {
  readonly isTrial: boolean;
  readonly expiryMs: number | null;
}

/** The records that a store keeps. Each update returns the store account's purchases. */
export interface FakeStoreLedger {
  readonly addPurchase: (order: FakeOrder) => FakePurchase;
  readonly findPurchase: (purchaseToken: string) => FakePurchase | undefined;
  readonly listPurchases: (storeAccount: string) => FakePurchase[];
  readonly approvePurchases: (storeAccount: string) => FakePurchase[];
  /** Starts a paid period of each subscription now. */
  readonly renewPurchases: (storeAccount: string) => FakePurchase[];
  /** Ends each subscription and refunds each lifetime purchase. */
  readonly expirePurchases: (storeAccount: string) => FakePurchase[];
}

export function createFakeStoreLedger(
  clock: ServerClock,
  createId: CreateId,
  initialPurchases: readonly FakePurchase[] = [],
): FakeStoreLedger {
  const purchases = new Map(initialPurchases.map((purchase) => [purchase.purchaseToken, purchase]));

  function listPurchases(storeAccount: string): FakePurchase[] {
    return [...purchases.values()].filter((purchase) => purchase.storeAccount === storeAccount);
  }

  function updatePurchases(
    storeAccount: string,
    getChanges: (purchase: FakePurchase) => Partial<FakePurchase>,
  ): FakePurchase[] {
    for (const purchase of listPurchases(storeAccount)) {
      purchases.set(purchase.purchaseToken, { ...purchase, ...getChanges(purchase) });
    }
    return listPurchases(storeAccount);
  }

  /** A store account's first subscription starts with a trial. */
  function addPurchase(order: FakeOrder): FakePurchase {
    const isLifetime = order.productId === LIFETIME_PRODUCT_ID;
    const isTrial =
      !isLifetime &&
      listPurchases(order.storeAccount).every(({ productId }) => productId !== order.productId);
    const periodMs = isTrial ? FAKE_TRIAL_PERIOD_MS : FAKE_PAID_PERIOD_MS;
    const purchase: FakePurchase = {
      ...order,
      store: 'apple',
      purchaseToken: createId(),
      isTrial,
      expiryMs: isLifetime ? null : clock.getTimeMs() + periodMs,
    };
    purchases.set(purchase.purchaseToken, purchase);
    return purchase;
  }

  return {
    addPurchase,
    listPurchases,
    findPurchase: (purchaseToken) => purchases.get(purchaseToken),
    approvePurchases: (storeAccount) => updatePurchases(storeAccount, () => ({ isPending: false })),
    renewPurchases: (storeAccount) =>
      updatePurchases(storeAccount, ({ productId }) =>
        productId === LIFETIME_PRODUCT_ID
          ? {}
          : { isTrial: false, expiryMs: clock.getTimeMs() + FAKE_PAID_PERIOD_MS },
      ),
    expirePurchases: (storeAccount) =>
      updatePurchases(storeAccount, ({ expiryMs }) => ({
        expiryMs: Math.min(expiryMs ?? Infinity, clock.getTimeMs()),
      })),
  };
}
