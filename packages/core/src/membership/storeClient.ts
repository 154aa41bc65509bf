import type { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '../api/entitlement';
import type { PurchaseProof, StoreName } from '../api/purchases';
import type { Result } from '../common/result';

export interface Period {
  readonly unit: 'day' | 'week' | 'month' | 'year';
  readonly count: number;
}

export interface SubscriptionPlan {
  readonly productId: typeof SUBSCRIPTION_PRODUCT_ID;
  /** The price of one billing period, formatted by the store in the user's currency. */
  readonly displayPrice: string;
  readonly billingPeriod: Period;
  /** Undefined when the store account is not eligible for a trial. */
  readonly trialPeriod: Period | undefined;
  /** Identifies the Google Play offer that the other fields describe. */
  readonly offerToken?: string;
}

interface LifetimePlan {
  readonly productId: typeof LIFETIME_PRODUCT_ID;
  readonly displayPrice: string;
}

export type Plan = SubscriptionPlan | LifetimePlan;

export interface StoreTransaction {
  readonly proof: PurchaseProof;
  /** Call only after the server has committed `proof`. Never rejects. */
  readonly finishTransaction: () => Promise<void>;
}

export interface StoreFailure {
  readonly code:
    'canceled' | 'payment-refused' | 'purchase-pending' | 'already-owned' | 'store-unavailable';
}

export type StoreResult<Value> = Result<Value, StoreFailure>;

/** The App Store or Google Play, as the device sees it. No function rejects. */
export interface StoreClient {
  readonly storeName: StoreName;
  readonly loadPlans: () => Promise<StoreResult<readonly Plan[]>>;
  /** Shows the payment sheet, and resolves when the user has left it. */
  readonly requestPurchase: (
    plan: Plan,
    billingToken: string,
  ) => Promise<StoreResult<StoreTransaction>>;
  /** The latest transaction of each purchase, expired ones included. Shows no prompt. */
  readonly listTransactions: () => Promise<StoreResult<readonly StoreTransaction[]>>;
  /** Like `listTransactions`, after a refresh that may prompt the user to sign in. */
  readonly restoreTransactions: () => Promise<StoreResult<readonly StoreTransaction[]>>;
  /** Reports purchases, renewals and approved payments. Returns the function that unsubscribes. */
  readonly subscribeToTransactions: (
    listener: (transaction: StoreTransaction) => void,
  ) => () => void;
  readonly openSubscriptionSettings: () => Promise<StoreResult<void>>;
}
