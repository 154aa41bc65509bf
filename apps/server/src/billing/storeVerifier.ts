import type { ProductId } from '@app/core/api/entitlement';
import type { PurchaseProof, StoreName } from '@app/core/api/purchases';
import { SECOND_MS } from '@app/core/common/durations';
import type { PurchaseTerm } from '@app/core/membership/entitlementRules';
import { ApiError } from '../http/apiError';

/** Below the app's 15 s timeout, so that the app receives the 503. */
export const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export interface PurchaseReference {
  readonly store: StoreName;
  /** Unique within `store` and constant across renewals. It may be a credential: never log it. */
  readonly purchaseId: string;
  readonly productId: ProductId;
}

export interface StorePurchase extends PurchaseReference, PurchaseTerm {
  /** The store will never grant access under this `purchaseId` again. */
  readonly isFinal: boolean;
  readonly needsAcknowledgement: boolean;
  /** The value that the app passed to the store with the purchase. */
  readonly billingToken?: string;
  /** The earlier purchase that this one supersedes. */
  readonly replacedPurchaseId?: string;
}

export type PurchaseLookup =
  | { readonly kind: 'found'; readonly purchase: StorePurchase }
  /** The payment awaits approval. */
  | { readonly kind: 'pending' }
  /** The purchase grants nothing and never will, and the store gives no time at which it ended. */
  | { readonly kind: 'gone' }
  /** The proof is forged, unknown to the store, or for another app or product. */
  | { readonly kind: 'invalid' };

export type StoreNotification =
  | { readonly kind: 'purchase-changed'; readonly reference: PurchaseReference }
  /** Authentic, but about none of our purchases, like a test notification. */
  | { readonly kind: 'ignored' }
  | { readonly kind: 'unauthenticated' };

/** Each method rejects with `createStoreUnavailableError` when the store gives no answer. */
export interface StoreVerifier {
  /** Authenticates `proof`, then queries the store for the purchase's current state. */
  readonly verifyProof: (proof: PurchaseProof) => Promise<PurchaseLookup>;
  readonly fetchPurchase: (reference: PurchaseReference) => Promise<PurchaseLookup>;
  readonly acknowledgePurchase: (reference: PurchaseReference) => Promise<void>;
  readonly verifyNotification: (body: unknown, bearerToken: string) => Promise<StoreNotification>;
}

/** Replaces a store library's error, which can hold the request's URL and credentials. */
export function createStoreUnavailableError(store: StoreName, httpStatus?: number): ApiError {
  const cause = httpStatus === undefined ? 'no valid response' : `HTTP status ${httpStatus}`;
  const message = `Request to store "${store}" failed with ${cause}`;
  return new ApiError({ code: 'service-unavailable', message });
}
