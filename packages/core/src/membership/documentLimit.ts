import type { Entitlement } from '../api/entitlement';
import { isMember } from './entitlementRules';

export const FREE_DOCUMENT_LIMIT = 5;

/** Applies to a document that the user adds. Edits, downloads and conflict copies are exempt. */
export function canAddDocument(
  entitlement: Pick<Entitlement, 'status'>,
  documentCount: number,
): boolean {
  return isMember(entitlement) || documentCount < FREE_DOCUMENT_LIMIT;
}
