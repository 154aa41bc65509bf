import * as z from 'zod';
import { entitlementSchema } from './entitlement';
import { hex256Schema, timestampSchema } from './fields';

export const registrationSchema = z.object({ accountId: z.uuid(), deviceSecret: hex256Schema });
export type Registration = z.infer<typeof registrationSchema>;

export const tokenRequestSchema = z.object({ deviceSecret: hex256Schema });

export const tokenResponseSchema = z.object({
  accessToken: z.string().min(1),
  expiresInSeconds: z.int().positive(),
});

export const accountSchema = z.object({
  accountId: z.uuid(),
  /** Passed to the stores with a purchase, in place of the displayed `accountId`. */
  billingToken: z.uuid(),
  entitlement: entitlementSchema,
  /** Versions and cursors are valid only within one epoch. */
  syncEpoch: z.uuid(),
  /** The last "Delete my cloud data". A device turns sync off when this value changes. */
  cloudDataDeletedAt: timestampSchema.nullable(),
  documentCount: z.int().nonnegative(),
  usedBytes: z.int().nonnegative(),
  quotaBytes: z.int().positive(),
});
export type Account = z.infer<typeof accountSchema>;
