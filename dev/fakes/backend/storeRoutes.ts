import { productIdSchema } from '@app/core/api/entitlement';
import * as z from 'zod';
import { createSuccess, type FakeRoute, type PublicRequest } from './fakeRoute';

const orderSchema = z.object({
  productId: productIdSchema,
  billingToken: z.uuid(),
  isPending: z.boolean(),
});

/** The dev server's `/fake-store` routes. `parameter` is the store account. */
export const STORE_ROUTES: readonly FakeRoute<PublicRequest>[] = [
  {
    pattern: /^GET \/fake-store\/(.+)\/purchases$/,
    handleRequest: ({ state, parameter }) => createSuccess(state.ledger.listPurchases(parameter)),
  },
  {
    pattern: /^POST \/fake-store\/(.+)\/purchases$/,
    handleRequest: ({ state, parameter, body }) =>
      createSuccess(
        state.ledger.addPurchase({ ...orderSchema.parse(body), storeAccount: parameter }),
      ),
  },
  ...(['approve', 'renew', 'expire'] as const).map((action): FakeRoute<PublicRequest> => ({
    pattern: new RegExp(`^POST /fake-store/(.+)/${action}$`),
    handleRequest: ({ state, parameter }) =>
      createSuccess(state.ledger[`${action}Purchases`](parameter)),
  })),
];
