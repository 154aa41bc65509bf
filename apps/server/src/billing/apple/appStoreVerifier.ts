import {
  Environment,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as z from 'zod';
import type { ServerClock } from '../../clock';
import {
  createStoreUnavailableError,
  type PurchaseLookup,
  type PurchaseReference,
  type StoreVerifier,
} from '../storeVerifier';
import type { AppStoreSettings } from './appStoreClient';
import { type AppStoreEnvironment, createAppStoreEnvironment } from './appStoreEnvironment';

const notificationSchema = z.object({ signedPayload: z.string() });

export function createAppStoreVerifier(
  settings: AppStoreSettings,
  clock: ServerClock,
): StoreVerifier {
  const production = createAppStoreEnvironment(settings, Environment.PRODUCTION, clock);
  // App Review and TestFlight make Sandbox purchases against the production server.
  const sandbox = createAppStoreEnvironment(settings, Environment.SANDBOX, clock);

  async function decodeInEitherEnvironment(
    decodeJws: (environment: AppStoreEnvironment) => Promise<PurchaseReference | undefined>,
  ): Promise<{ isAuthentic: boolean; reference?: PurchaseReference }> {
    for (const environment of [production, sandbox]) {
      try {
        return { isAuthentic: true, reference: await decodeJws(environment) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw createStoreUnavailableError('apple');
        }
      }
    }
    return { isAuthentic: false };
  }

  function fetchPurchase(reference: PurchaseReference): Promise<PurchaseLookup> {
    const isSandbox = reference.purchaseId.startsWith(sandbox.purchaseIdPrefix);
    return (isSandbox ? sandbox : production).fetchPurchase(reference);
  }

  return {
    fetchPurchase,

    async verifyProof({ purchaseToken }) {
      const { reference } = await decodeInEitherEnvironment((environment) =>
        environment.decodeTransaction(purchaseToken),
      );
      // An expired or refunded transaction still has a valid signature.
      return reference ? fetchPurchase(reference) : { kind: 'invalid' };
    },

    // The App Store has no server-side acknowledgement.
    acknowledgePurchase: () => Promise.resolve(),

    async verifyNotification(body) {
      const notification = notificationSchema.safeParse(body).data;
      if (!notification) return { kind: 'unauthenticated' };
      const { isAuthentic, reference } = await decodeInEitherEnvironment((environment) =>
        environment.decodeNotification(notification.signedPayload),
      );
      if (!isAuthentic) return { kind: 'unauthenticated' };
      return reference ? { kind: 'purchase-changed', reference } : { kind: 'ignored' };
    },
  };
}
