import * as z from 'zod';
import { accountSchema } from './account';
import { purchaseProofSchema } from './purchases';
import { recoveryCodeSchema } from './recoveryCode';

/** Proves that a device may join an existing account. */
export const linkCredentialSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('purchase'), proof: purchaseProofSchema }),
  z.object({ kind: z.literal('recovery-code'), recoveryCode: recoveryCodeSchema }),
]);
export type LinkCredential = z.infer<typeof linkCredentialSchema>;

/** What the user sees before confirming that this device's documents merge into the account. */
export const linkPreviewSchema = accountSchema.pick({
  accountId: true,
  entitlement: true,
  documentCount: true,
});
