import type { PurchaseProof } from '@app/core/api/purchases';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { finalizePurchase, findPurchaseOwner, recordPurchase } from './purchaseRows';
import type { PurchaseLookup, PurchaseReference } from './storeVerifier';

/**
 * Verifies and records `proof`, and returns the id of the account that owns the purchase.
 * A purchase without an owner goes to `callerAccountId`.
 */
export async function submitPurchase(
  dependencies: ServerDependencies,
  proof: PurchaseProof,
  callerAccountId: string,
): Promise<string> {
  const { database, storeVerifiers, clock } = dependencies;
  const checkedAt = new Date(clock.getTimeMs());
  const lookup = await storeVerifiers[proof.store].verifyProof(proof);
  if (lookup.kind === 'pending') {
    throw new ApiError({ code: 'purchase-pending', message: 'The payment awaits approval' });
  }
  if (lookup.kind !== 'found') {
    const message = `Store "${proof.store}" reports purchaseToken as ${lookup.kind}`;
    throw new ApiError({ code: 'invalid-purchase', message });
  }
  const ownerId = (await findPurchaseOwner(database, lookup.purchase)) ?? callerAccountId;
  await recordPurchase(dependencies, ownerId, lookup.purchase, checkedAt);
  return ownerId;
}

/** Records the store's current state. A purchase without an owner waits for a device to submit it. */
export async function refreshPurchase(
  dependencies: ServerDependencies,
  reference: PurchaseReference,
): Promise<PurchaseLookup> {
  const { database, storeVerifiers, clock } = dependencies;
  const checkedAt = new Date(clock.getTimeMs());
  const lookup = await storeVerifiers[reference.store].fetchPurchase(reference);
  if (lookup.kind === 'gone') await finalizePurchase(dependencies, reference, checkedAt);
  if (lookup.kind !== 'found') return lookup;

  const ownerId = await findPurchaseOwner(database, lookup.purchase);
  if (ownerId) await recordPurchase(dependencies, ownerId, lookup.purchase, checkedAt);
  return lookup;
}

/** Queries first, because the app or an earlier attempt may have acknowledged the purchase. */
export async function acknowledgePurchase(
  { storeVerifiers }: ServerDependencies,
  reference: PurchaseReference,
): Promise<void> {
  const verifier = storeVerifiers[reference.store];
  const lookup = await verifier.fetchPurchase(reference);
  if (lookup.kind === 'found' && lookup.purchase.needsAcknowledgement) {
    await verifier.acknowledgePurchase(reference);
  }
}
