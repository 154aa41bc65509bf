import type { Entitlement } from '@app/core/api/entitlement';
import { deriveEntitlement, isMember } from '@app/core/membership/entitlementRules';
import type { Database } from '../database/tables';
import { ApiError } from '../http/apiError';

export async function loadEntitlement(
  database: Database,
  accountId: string,
  nowMs: number,
): Promise<Entitlement> {
  const terms = await database
    .selectFrom('purchases')
    .select(['productId', 'isTrial', 'expiresAt'])
    .where('accountId', '=', accountId)
    .execute();
  return deriveEntitlement(terms, nowMs);
}

export function assertMembership(entitlement: Entitlement): void {
  if (!isMember(entitlement)) {
    const message = `Writes need a membership; the entitlement status is "${entitlement.status}"`;
    throw new ApiError({ code: 'membership-required', message });
  }
}
