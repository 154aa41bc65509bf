import type { PurchaseLookup, StoreVerifier } from '@app/server/src/billing/storeVerifier';
import type { FakeStoreLedger } from './fakeStoreLedger';

/** Accepts exactly the purchases in `ledger`. */
export function createFakeStoreVerifier(ledger: FakeStoreLedger): StoreVerifier {
  function lookUpPurchase(purchaseId: string): PurchaseLookup {
    const fakePurchase = ledger.findPurchase(purchaseId);
    if (!fakePurchase) return { kind: 'invalid' };
    if (fakePurchase.isPending) return { kind: 'pending' };

    const { store, productId, billingToken, isTrial, expiryMs } = fakePurchase;
    const purchase = {
      store,
      purchaseId,
      productId,
      billingToken,
      isTrial,
      expiresAt: expiryMs === null ? null : new Date(expiryMs),
      isFinal: false,
      needsAcknowledgement: false,
    };
    return { kind: 'found', purchase };
  }

  return {
    verifyProof: ({ purchaseToken }) => Promise.resolve(lookUpPurchase(purchaseToken)),
    fetchPurchase: ({ purchaseId }) => Promise.resolve(lookUpPurchase(purchaseId)),
    acknowledgePurchase: () => Promise.resolve(),
    verifyNotification: () => Promise.resolve({ kind: 'unauthenticated' }),
  };
}
