import * as z from 'zod';
import { entitlementSchema, productIdSchema } from './entitlement';

const MAX_PURCHASE_TOKEN_LENGTH = 32_768;

export const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const purchaseProofSchema = z.object({
  store: storeNameSchema,
  productId: productIdSchema,
  /** The transaction's JWS on the App Store, or the purchase token on Google Play. */
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const purchaseResponseSchema = z.object({
  /** `other-account` means that the device must link to that account to use the purchase. */
  owner: z.enum(['this-account', 'other-account']),
  /** The entitlement of the caller's account. */
  entitlement: entitlementSchema,
});
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
