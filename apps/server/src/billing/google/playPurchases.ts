import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { PurchaseLookup, PurchaseReference } from '../storeVerifier';

/** A cancelled subscription only stops renewing: access lasts until its expiry time. */
const ENTITLED_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';

export function toSubscriptionLookup(
  reference: PurchaseReference,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  nowMs: number,
): PurchaseLookup {
  const state = subscription.subscriptionState ?? '';
  if (state === 'SUBSCRIPTION_STATE_PENDING') return { kind: 'pending' };
  // Never paid for, so it must not replace the subscription of its linkedPurchaseToken.
  if (state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') return { kind: 'invalid' };
  const lineItem = subscription.lineItems?.find((item) => item.productId === reference.productId);
  if (!lineItem?.expiryTime) return { kind: 'invalid' };

  const isEntitled = ENTITLED_SUBSCRIPTION_STATES.includes(state);
  const expiryMs = Date.parse(lineItem.expiryTime);
  // A subscription restarted in the Play Store app carries only the expired one's identifiers.
  const identifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const purchase = {
    ...reference,
    isTrial: Boolean(lineItem.offerPhase?.freeTrial),
    expiresAt: new Date(isEntitled ? expiryMs : Math.min(expiryMs, nowMs)),
    isFinal: state === 'SUBSCRIPTION_STATE_EXPIRED',
    needsAcknowledgement: isEntitled && subscription.acknowledgementState === UNACKNOWLEDGED_STATE,
    billingToken: identifiers?.obfuscatedExternalAccountId ?? undefined,
    replacedPurchaseId: subscription.linkedPurchaseToken ?? undefined,
  };
  return { kind: 'found', purchase };
}

export function toLifetimeLookup(
  reference: PurchaseReference,
  product: androidpublisher_v3.Schema$ProductPurchaseV2,
  nowMs: number,
): PurchaseLookup {
  const state = product.purchaseStateContext?.purchaseState;
  if (state === 'PENDING') return { kind: 'pending' };
  // An abandoned pending payment also ends as CANCELLED, and must not become an expired membership.
  if (state === 'CANCELLED' && !product.purchaseCompletionTime) return { kind: 'gone' };

  const isEntitled = state === 'PURCHASED';
  const isRefunded = state === 'CANCELLED';
  const hasProduct = product.productLineItem?.some(
    (item) => item.productId === reference.productId,
  );
  if (!hasProduct || !(isEntitled || isRefunded)) return { kind: 'invalid' };

  const purchase = {
    ...reference,
    isTrial: false,
    expiresAt: isRefunded ? new Date(nowMs) : null,
    isFinal: isRefunded,
    needsAcknowledgement: isEntitled && product.acknowledgementState === UNACKNOWLEDGED_STATE,
    billingToken: product.obfuscatedExternalAccountId ?? undefined,
  };
  return { kind: 'found', purchase };
}
