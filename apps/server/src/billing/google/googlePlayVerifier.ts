import { LIFETIME_PRODUCT_ID } from '@app/core/api/entitlement';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod';
import type { ServerClock } from '../../clock';
import {
  createStoreUnavailableError,
  type PurchaseLookup,
  type PurchaseReference,
  STORE_TIMEOUT_MS,
  type StoreVerifier,
} from '../storeVerifier';
import { isAuthenticPush, parsePush, type PushSettings } from './playNotifications';
import { toLifetimeLookup, toSubscriptionLookup } from './playPurchases';

/** The app and the job queue retry, so the library need not. */
const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false };

const httpErrorSchema = z.object({
  status: z.number(),
  config: z.object({ url: z.coerce.string() }),
});

interface GooglePlaySettings {
  readonly publisher: androidpublisher_v3.Androidpublisher;
  readonly packageName: string;
  readonly push: PushSettings;
}

/** Rethrows every failure that is not Google Play's answer about the purchase token. */
function toFailedLookup(error: unknown): PurchaseLookup {
  const httpError = httpErrorSchema.safeParse(error).data;
  // The OAuth endpoint also answers 400, when our own key is revoked.
  if (httpError?.config.url.includes('/purchases/')) {
    if (httpError.status === 410) return { kind: 'gone' };
    if (httpError.status === 400 || httpError.status === 404) return { kind: 'invalid' };
  }
  throw createStoreUnavailableError('google', httpError?.status);
}

export function createGooglePlayVerifier(
  { publisher, packageName, push }: GooglePlaySettings,
  clock: ServerClock,
): StoreVerifier {
  const { products, productsv2, subscriptions, subscriptionsv2 } = publisher.purchases;

  async function fetchPurchase(reference: PurchaseReference): Promise<PurchaseLookup> {
    const parameters = { packageName, token: reference.purchaseId };
    try {
      if (reference.productId === LIFETIME_PRODUCT_ID) {
        const { data } = await productsv2.getproductpurchasev2(parameters, REQUEST_OPTIONS);
        return toLifetimeLookup(reference, data, clock.getTimeMs());
      }
      const { data } = await subscriptionsv2.get(parameters, REQUEST_OPTIONS);
      return toSubscriptionLookup(reference, data, clock.getTimeMs());
    } catch (error) {
      return toFailedLookup(error);
    }
  }

  return {
    fetchPurchase,

    verifyProof: ({ productId, purchaseToken }) =>
      fetchPurchase({ store: 'google', purchaseId: purchaseToken, productId }),

    async acknowledgePurchase({ purchaseId, productId }) {
      const parameters = { packageName, token: purchaseId, requestBody: {} };
      try {
        if (productId === LIFETIME_PRODUCT_ID) {
          await products.acknowledge({ ...parameters, productId }, REQUEST_OPTIONS);
        } else {
          await subscriptions.acknowledge(
            { ...parameters, subscriptionId: productId },
            REQUEST_OPTIONS,
          );
        }
      } catch (error) {
        throw createStoreUnavailableError('google', httpErrorSchema.safeParse(error).data?.status);
      }
    },

    async verifyNotification(body, bearerToken) {
      const isAuthentic = await isAuthenticPush(bearerToken, push, clock.getTimeMs());
      return isAuthentic ? parsePush(body, packageName) : { kind: 'unauthenticated' };
    },
  };
}
