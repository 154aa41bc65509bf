import { LIFETIME_PRODUCT_ID, productIdSchema } from '@app/core/api/entitlement';
import {
  APIException,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import type { ServerClock } from '../../clock';
import {
  createStoreUnavailableError,
  type PurchaseLookup,
  type PurchaseReference,
} from '../storeVerifier';
import { AppStoreClient, type AppStoreSettings, type SignedEnvironment } from './appStoreClient';

interface TransactionState {
  readonly transaction: JWSTransactionDecodedPayload;
  /** When access ends or ended, refunds aside. Undefined for a lifetime purchase. */
  readonly expiryMs?: number;
}

/** Verification and queries for one of Production and Sandbox. */
export interface AppStoreEnvironment {
  /** Transaction ids are unique only within an environment, so `purchaseId` starts with this. */
  readonly purchaseIdPrefix: string;
  /** Both resolve with undefined for authentic data that names none of our products. */
  readonly decodeTransaction: (jws: string) => Promise<PurchaseReference | undefined>;
  readonly decodeNotification: (jws: string) => Promise<PurchaseReference | undefined>;
  readonly fetchPurchase: (reference: PurchaseReference) => Promise<PurchaseLookup>;
}

function toPurchaseLookup(
  reference: PurchaseReference,
  state: TransactionState | undefined,
): PurchaseLookup {
  if (state?.transaction.productId !== reference.productId) return { kind: 'invalid' };
  const { revocationDate, offerDiscountType, appAccountToken } = state.transaction;
  const expiryMs = revocationDate ?? state.expiryMs;
  const purchase = {
    ...reference,
    isTrial: offerDiscountType === OfferDiscountType.FREE_TRIAL,
    expiresAt: expiryMs === undefined ? null : new Date(expiryMs),
    // Subscribing again and reversing a refund both keep the original transaction id.
    isFinal: false,
    needsAcknowledgement: false,
    billingToken: appAccountToken,
  };
  return { kind: 'found', purchase };
}

export function createAppStoreEnvironment(
  settings: AppStoreSettings,
  environment: SignedEnvironment,
  clock: ServerClock,
): AppStoreEnvironment {
  const { rootCertificates, hasOnlineChecks, bundleId, appAppleId } = settings;
  const verifier = new SignedDataVerifier(
    rootCertificates,
    hasOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
  const client = new AppStoreClient(settings, environment);
  const purchaseIdPrefix = `${environment}/`;

  async function decodeTransaction(jws: string): Promise<PurchaseReference | undefined> {
    const transaction = await verifier.verifyAndDecodeTransaction(jws);
    const productId = productIdSchema.safeParse(transaction.productId).data;
    if (!productId || !transaction.originalTransactionId) return undefined;
    const purchaseId = purchaseIdPrefix + transaction.originalTransactionId;
    return { store: 'apple', purchaseId, productId };
  }

  async function decodeNotification(jws: string): Promise<PurchaseReference | undefined> {
    const { data } = await verifier.verifyAndDecodeNotification(jws);
    return data?.signedTransactionInfo ? decodeTransaction(data.signedTransactionInfo) : undefined;
  }

  async function fetchLifetimeState(transactionId: string): Promise<TransactionState> {
    const { signedTransactionInfo = '' } = await client.getTransactionInfo(transactionId);
    return { transaction: await verifier.verifyAndDecodeTransaction(signedTransactionInfo) };
  }

  async function fetchSubscriptionState(
    transactionId: string,
  ): Promise<TransactionState | undefined> {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(transactionId);
    const latest = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === transactionId);
    if (!latest) return undefined;

    const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const periodEndMs = transaction.expiresDate ?? clock.getTimeMs();
    if (status === Status.ACTIVE) return { transaction, expiryMs: periodEndMs };
    if (status === Status.BILLING_GRACE_PERIOD) {
      const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
      return { transaction, expiryMs: renewal.gracePeriodExpiresDate ?? periodEndMs };
    }
    return { transaction, expiryMs: Math.min(periodEndMs, clock.getTimeMs()) };
  }

  async function fetchPurchase(reference: PurchaseReference): Promise<PurchaseLookup> {
    const transactionId = reference.purchaseId.slice(purchaseIdPrefix.length);
    const fetchState =
      reference.productId === LIFETIME_PRODUCT_ID ? fetchLifetimeState : fetchSubscriptionState;
    try {
      return toPurchaseLookup(reference, await fetchState(transactionId));
    } catch (error) {
      // The id came from data that Apple signed, so even a 404 is a failure to retry.
      const httpStatus = error instanceof APIException ? error.httpStatusCode : undefined;
      throw createStoreUnavailableError('apple', httpStatus);
    }
  }

  return { purchaseIdPrefix, decodeTransaction, decodeNotification, fetchPurchase };
}
