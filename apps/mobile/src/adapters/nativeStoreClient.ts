import { productIdSchema, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import type {
  Plan,
  StoreClient,
  StoreFailure,
  StoreResult,
  StoreTransaction,
} from '@app/core/membership/storeClient';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestPurchaseProps,
} from 'expo-iap';
import { Platform } from 'react-native';
import * as z from 'zod';
import { fetchPlans } from './storePlans';

const STORE_NAME = Platform.OS === 'ios' ? 'apple' : 'google';

const FAILURE_CODES: Partial<Record<ErrorCode, StoreFailure['code']>> = {
  [ErrorCode.UserCancelled]: 'canceled',
  [ErrorCode.DeferredPayment]: 'purchase-pending',
  [ErrorCode.Pending]: 'purchase-pending',
  [ErrorCode.AlreadyOwned]: 'already-owned',
  [ErrorCode.DuplicatePurchase]: 'already-owned',
  [ErrorCode.PurchaseError]: 'payment-refused',
  [ErrorCode.UserError]: 'payment-refused',
  // Google Play uses this code for a declined payment, and when an administrator forbids purchases.
  [ErrorCode.BillingUnavailable]: 'payment-refused',
  [ErrorCode.IapNotAvailable]: 'payment-refused',
};

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

function convertError(error: unknown): StoreResult<never> {
  const errorCode = storeErrorSchema.safeParse(error).data?.code ?? ErrorCode.Unknown;
  return { ok: false, error: { code: FAILURE_CODES[errorCode] ?? 'store-unavailable' } };
}

/** Connects before each operation, because Google Play can drop the connection at any time. */
async function callStore<Value>(operation: () => Promise<Value>): Promise<StoreResult<Value>> {
  try {
    await initConnection();
    return { ok: true, value: await operation() };
  } catch (error) {
    return convertError(error);
  }
}

/**
 * `purchases` are the periods of one purchase, latest first. Returns undefined when the product
 * is unknown or the token is missing.
 */
function convertPurchases(purchases: readonly Purchase[]): StoreTransaction | undefined {
  const productId = productIdSchema.safeParse(purchases[0]?.productId).data;
  const purchaseToken = purchases[0]?.purchaseToken;
  if (!productId || !purchaseToken) return undefined;

  return {
    proof: { store: STORE_NAME, productId, purchaseToken },
    finishTransaction: async () => {
      // A transaction that stays unfinished is listed, and finished, again at the next launch.
      await Promise.allSettled(
        purchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
      );
    },
  };
}

/** Returns the id that all periods of one subscription share. */
function getOriginalId(purchase: Purchase): string {
  if (!('originalTransactionIdentifierIOS' in purchase)) return purchase.id;
  return purchase.originalTransactionIdentifierIOS || purchase.id;
}

/** The App Store lists each renewal as a transaction, and the server needs only the latest. */
async function listTransactions(): Promise<StoreTransaction[]> {
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const purchasesByOriginalId = new Map<string, Purchase[]>();
  for (const purchase of [...purchases].sort((a, b) => b.transactionDate - a.transactionDate)) {
    const originalId = getOriginalId(purchase);
    const laterPeriods = purchasesByOriginalId.get(originalId) ?? [];
    purchasesByOriginalId.set(originalId, [...laterPeriods, purchase]);
  }
  return [...purchasesByOriginalId.values()].flatMap((group) => convertPurchases(group) ?? []);
}

function buildPurchaseRequest(plan: Plan, billingToken: string): RequestPurchaseProps {
  const sku = plan.productId;
  const apple = { sku, appAccountToken: billingToken };
  const google = { skus: [sku], obfuscatedAccountId: billingToken };
  if (plan.productId !== SUBSCRIPTION_PRODUCT_ID) {
    return { type: 'in-app', request: { apple, google } };
  }

  const subscriptionOffers = plan.offerToken ? [{ sku, offerToken: plan.offerToken }] : [];
  return { type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } };
}

/**
 * The outcome arrives through the listeners. The returned payload is read too, because on iOS the
 * library drops the event of a transaction that it has already reported, as for an owned product.
 */
function waitForPurchase(plan: Plan, billingToken: string): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId === plan.productId) resolve(purchase);
    }

    subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    requestPurchase(buildPurchaseRequest(plan, billingToken)).then(
      (payload) => [payload ?? []].flat().forEach(handlePurchase),
      reject,
    );
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchasePlan(
  plan: Plan,
  billingToken: string,
): Promise<StoreResult<StoreTransaction>> {
  const purchase = await callStore(() => waitForPurchase(plan, billingToken));
  if (!purchase.ok) return purchase;
  if (purchase.value.purchaseState === 'pending') {
    return { ok: false, error: { code: 'purchase-pending' } };
  }

  const transaction = convertPurchases([purchase.value]);
  return transaction
    ? { ok: true, value: transaction }
    : { ok: false, error: { code: 'store-unavailable' } };
}

export const nativeStoreClient: StoreClient = {
  storeName: STORE_NAME,
  loadPlans: () => callStore(fetchPlans),
  requestPurchase: purchasePlan,
  listTransactions: () => callStore(listTransactions),
  restoreTransactions: () => callStore(() => restorePurchases().then(listTransactions)),
  subscribeToTransactions: (listener) => {
    const subscription = purchaseUpdatedListener((purchase) => {
      const transaction = convertPurchases([purchase]);
      if (transaction) listener(transaction);
    });
    return () => subscription.remove();
  },
  openSubscriptionSettings: () =>
    callStore(() =>
      deepLinkToSubscriptions({
        skuAndroid: SUBSCRIPTION_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
    ),
};
