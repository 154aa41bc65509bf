import * as z from 'zod';
import { timestampSchema } from './fields';

/** The ids of the two products, the same in App Store Connect and the Play Console. */
export const SUBSCRIPTION_PRODUCT_ID = 'membership_subscription';
export const LIFETIME_PRODUCT_ID = 'membership_lifetime';

export const productIdSchema = z.enum([SUBSCRIPTION_PRODUCT_ID, LIFETIME_PRODUCT_ID]);
export type ProductId = z.infer<typeof productIdSchema>;

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'lifetime', 'expired']),
  /** Null when `status` is `none`. */
  productId: productIdSchema.nullable(),
  /** Null when `status` is `none` or `lifetime`. */
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
