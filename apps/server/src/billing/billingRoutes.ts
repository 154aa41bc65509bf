import {
  purchaseProofSchema,
  type PurchaseResponse,
  purchaseResponseSchema,
  storeNameSchema,
} from '@app/core/api/purchases';
import * as z from 'zod';
import { requireSessionAccount } from '../accounts/accountAccess';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { getBearerToken, getRequester } from '../http/authentication';
import { consumeRateLimit } from '../http/rateLimits';
import { type ApiServer, ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../http/routes';
import { enqueueJob } from '../jobs/jobQueue';
import { loadEntitlement } from './entitlements';
import { submitPurchase } from './purchases';

export function registerPurchaseRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  server.post(
    '/v1/purchases',
    {
      schema: {
        summary: 'Verify a purchase with its store and record it',
        body: purchaseProofSchema,
        response: { 200: purchaseResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request): Promise<PurchaseResponse> => {
      const { accountId } = request.session;
      await requireSessionAccount(database, request.session);
      await consumeRateLimit(database, 'purchase', getRequester(request), clock.getTimeMs());
      const ownerId = await submitPurchase(dependencies, request.body, accountId);
      return {
        owner: ownerId === accountId ? 'this-account' : 'other-account',
        entitlement: await loadEntitlement(database, accountId, clock.getTimeMs()),
      };
    },
  );
}

/** A notification only triggers a store query, so order and duplicates do not matter. */
export function registerNotificationRoutes(
  server: ApiServer,
  { database, storeVerifiers }: ServerDependencies,
): void {
  server.post(
    '/v1/notifications/:store',
    {
      schema: {
        summary: 'Receive an App Store Server Notification or a Google Play Pub/Sub push',
        params: z.object({ store: storeNameSchema }),
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      const { store } = request.params;
      const notification = await storeVerifiers[store].verifyNotification(
        request.body,
        getBearerToken(request),
      );
      if (notification.kind === 'unauthenticated') {
        const message = `The notification is not signed by store "${store}"`;
        throw new ApiError({ code: 'invalid-token', message });
      }
      if (notification.kind === 'purchase-changed') {
        await enqueueJob(database, 'refreshPurchase', notification.reference);
      }
      return reply.code(204).send();
    },
  );
}
