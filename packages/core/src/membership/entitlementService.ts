import type { ApiClient } from '../api/client/apiClient';
import type { ApiFailure, ApiResult } from '../api/client/apiRequest';
import type { Entitlement } from '../api/entitlement';
import type { PurchaseProof, PurchaseResponse } from '../api/purchases';
import type { Result } from '../common/result';
import { createTaskQueue } from '../common/taskQueue';
import type { ReadonlyStore } from '../editor/editorStore';
import { getEffectiveEntitlement, type CachedEntitlement } from './cachedEntitlement';
import { isMember } from './entitlementRules';
import { createEntitlementStore, type EntitlementStoreDependencies } from './entitlementStore';
import { findBestLinkOffer, type LinkOffer } from './linkOffer';
import type { Plan, StoreClient, StoreFailure, StoreTransaction } from './storeClient';

/** `confirmation-delayed`: the store has taken the payment, and the server has yet to confirm it. */
export type MembershipFailure =
  ApiFailure | StoreFailure | { readonly code: 'confirmation-delayed' };

type PurchaseOutcome =
  | { readonly kind: 'member' | 'not-member' }
  | { readonly kind: 'link-required'; readonly offer: LinkOffer };

export type PurchaseResult = Result<PurchaseOutcome, MembershipFailure>;

/** Only the server grants a membership; the store supplies the proofs. No function rejects. */
export interface EntitlementService extends ReadonlyStore<CachedEntitlement | null> {
  /** Checks now, then follows the store and the session until the returned function is called. */
  readonly startService: () => () => void;
  /** Needs no network. */
  readonly getEntitlement: () => Entitlement;
  readonly loadPlans: StoreClient['loadPlans'];
  readonly purchasePlan: (plan: Plan) => Promise<PurchaseResult>;
  readonly restorePurchases: () => Promise<PurchaseResult>;
  /** Reads the server's record, and submits each transaction not committed since the launch. */
  readonly refreshEntitlement: () => Promise<void>;
  /** Like `refreshEntitlement`, but submits all transactions, so the server queries the store. */
  readonly checkEntitlement: () => Promise<void>;
}

interface EntitlementDependencies extends EntitlementStoreDependencies {
  readonly api: ApiClient;
  readonly storeClient: StoreClient;
}

/** True when the server's answer concerns that one proof, so that others may still succeed. */
function isProofRefused({ code }: MembershipFailure): boolean {
  return code === 'invalid-purchase' || code === 'purchase-pending';
}

export function createEntitlementService(
  dependencies: EntitlementDependencies,
): EntitlementService {
  const { session, api, storeClient, clock } = dependencies;
  const { observeSession, ...store } = createEntitlementStore(dependencies);
  const enqueueTask = createTaskQueue();
  const committedTokens = new Set<string>();

  async function submitTransaction(
    transaction: StoreTransaction,
  ): Promise<ApiResult<PurchaseResponse>> {
    const response = await api.submitPurchase(transaction.proof);
    if (response.ok) {
      committedTokens.add(transaction.proof.purchaseToken);
      await transaction.finishTransaction();
    }
    return response;
  }

  /** Runs without the user, so it reports no failure and offers no link. */
  async function reconcileTransactions(transactions: readonly StoreTransaction[]): Promise<void> {
    const uncommitted = transactions.filter(
      ({ proof }) => !committedTokens.has(proof.purchaseToken),
    );
    for (const transaction of uncommitted) await submitTransaction(transaction);
    if (uncommitted.length > 0) await session.refreshAccount();
  }

  async function refreshEntitlement(): Promise<void> {
    const account = await session.refreshAccount();
    if (!account.ok) return;

    const transactions = await storeClient.listTransactions();
    if (transactions.ok) await reconcileTransactions(transactions.value);
  }

  async function verifyTransactions(
    transactions: readonly StoreTransaction[],
  ): Promise<PurchaseResult> {
    const otherAccountProofs: PurchaseProof[] = [];
    let refusal: PurchaseResult | undefined;
    for (const transaction of transactions) {
      const response = await submitTransaction(transaction);
      if (!response.ok && !isProofRefused(response.error)) return response;
      if (!response.ok) refusal = response;
      else if (response.value.owner === 'other-account') otherAccountProofs.push(transaction.proof);
    }

    const account = await session.refreshAccount();
    if (!account.ok) return account;
    const offer = await findBestLinkOffer(api, otherAccountProofs);
    if (!offer.ok) return offer;

    if (offer.value) return { ok: true, value: { kind: 'link-required', offer: offer.value } };
    if (isMember(account.value.entitlement)) return { ok: true, value: { kind: 'member' } };
    return refusal ?? { ok: true, value: { kind: 'not-member' } };
  }

  async function restorePurchases(): Promise<PurchaseResult> {
    const transactions = await storeClient.restoreTransactions();
    return transactions.ok ? verifyTransactions(transactions.value) : transactions;
  }

  async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
    // Besides supplying the billing token, this prevents a payment while the server is unreachable.
    const account = await session.refreshAccount();
    if (!account.ok) return account;

    const transaction = await storeClient.requestPurchase(plan, account.value.billingToken);
    if (!transaction.ok) {
      return transaction.error.code === 'already-owned' ? restorePurchases() : transaction;
    }

    const result = await verifyTransactions([transaction.value]);
    if (result.ok || isProofRefused(result.error)) return result;
    return { ok: false, error: { code: 'confirmation-delayed' } };
  }

  function handleTransactionUpdate(transaction: StoreTransaction): void {
    committedTokens.delete(transaction.proof.purchaseToken);
    void enqueueTask(() => reconcileTransactions([transaction]));
  }

  function startService(): () => void {
    const subscriptions = [
      observeSession(),
      storeClient.subscribeToTransactions(handleTransactionUpdate),
    ];
    void enqueueTask(refreshEntitlement);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    ...store,
    startService,
    getEntitlement: () => getEffectiveEntitlement(store.getState(), clock.getTimeMs()),
    loadPlans: storeClient.loadPlans,
    purchasePlan: (plan) => enqueueTask(() => purchasePlan(plan)),
    restorePurchases: () => enqueueTask(restorePurchases),
    refreshEntitlement: () => enqueueTask(refreshEntitlement),
    checkEntitlement: () =>
      enqueueTask(() => {
        committedTokens.clear();
        return refreshEntitlement();
      }),
  };
}
