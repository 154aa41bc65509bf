import type { Entitlement, ProductId } from '../api/entitlement';
import { DAY_MS } from '../common/durations';

/** How long cloud copies are kept after a membership expires. */
export const CLOUD_RETENTION_MS = 90 * DAY_MS;

/** The access that one purchase grants. A refund is an expiry at the time of the refund. */
export interface PurchaseTerm {
  readonly productId: ProductId;
  readonly isTrial: boolean;
  /** Null for a lifetime purchase that has not been refunded. */
  readonly expiresAt: Date | null;
}

function getExpiryMs(term: PurchaseTerm): number {
  return term.expiresAt?.getTime() ?? Infinity;
}

/** The purchase that lasts longest decides the entitlement. */
export function deriveEntitlement(terms: readonly PurchaseTerm[], nowMs: number): Entitlement {
  if (terms.length === 0) return { status: 'none', productId: null, expiresAt: null };

  const { productId, isTrial, expiresAt } = terms.reduce((a, b) =>
    getExpiryMs(b) > getExpiryMs(a) ? b : a,
  );
  if (expiresAt === null) return { status: 'lifetime', productId, expiresAt: null };

  const unexpiredStatus = isTrial ? 'trial' : 'active';
  const status = expiresAt.getTime() > nowMs ? unexpiredStatus : 'expired';
  return { status, productId, expiresAt: expiresAt.toISOString() };
}

export function isMember({ status }: Pick<Entitlement, 'status'>): boolean {
  return status === 'trial' || status === 'active' || status === 'lifetime';
}
