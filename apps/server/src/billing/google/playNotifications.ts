import {
  LIFETIME_PRODUCT_ID,
  type ProductId,
  SUBSCRIPTION_PRODUCT_ID,
} from '@app/core/api/entitlement';
import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import type { StoreNotification } from '../storeVerifier';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const VOIDED_SUBSCRIPTION_PRODUCT_TYPE = 1;

/** The authentication settings of the Pub/Sub push subscription. */
export interface PushSettings {
  readonly keySet: JWTVerifyGetKey;
  readonly audience: string;
  readonly serviceAccountEmail: string;
}

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema.optional(),
  oneTimeProductNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.extend({ productType: z.number() }).optional(),
});

/** Google signs a token with any audience for any service account, so the email decides. */
export async function isAuthenticPush(
  bearerToken: string,
  { keySet, audience, serviceAccountEmail }: PushSettings,
  nowMs: number,
): Promise<boolean> {
  try {
    const { payload } = await jwtVerify(bearerToken, keySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience,
      currentDate: new Date(nowMs),
    });
    return payload.email === serviceAccountEmail && payload.email_verified === true;
  } catch {
    // Pub/Sub redelivers a refused push, which also covers a failure to fetch the key set.
    return false;
  }
}

function decodePush(body: unknown): z.infer<typeof notificationSchema> | undefined {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function createPurchaseChange(purchaseId: string, productId: ProductId): StoreNotification {
  return { kind: 'purchase-changed', reference: { store: 'google', purchaseId, productId } };
}

/** A malformed message is ignored, because refusing it would make Pub/Sub redeliver it. */
export function parsePush(body: unknown, packageName: string): StoreNotification {
  const notification = decodePush(body);
  if (notification?.packageName !== packageName) return { kind: 'ignored' };

  const {
    subscriptionNotification: subscription,
    oneTimeProductNotification: product,
    voidedPurchaseNotification: refund,
  } = notification;
  if (subscription) {
    return createPurchaseChange(subscription.purchaseToken, SUBSCRIPTION_PRODUCT_ID);
  }
  if (product) return createPurchaseChange(product.purchaseToken, LIFETIME_PRODUCT_ID);
  if (!refund) return { kind: 'ignored' };

  const isSubscription = refund.productType === VOIDED_SUBSCRIPTION_PRODUCT_TYPE;
  const productId = isSubscription ? SUBSCRIPTION_PRODUCT_ID : LIFETIME_PRODUCT_ID;
  return createPurchaseChange(refund.purchaseToken, productId);
}
