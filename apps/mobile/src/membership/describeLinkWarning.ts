import type { Account } from '@app/core/api/account';
import { formatCount } from '@app/core/common/formatCount';
import { isMember } from '@app/core/membership/entitlementRules';

const MEMBERSHIP_WARNING =
  'Your own membership moves to that library, unless another device uses your current account.';

/** Describes what this device loses by leaving `currentAccount`. Empty when it loses nothing. */
export function describeLinkWarning(currentAccount: Account, isSyncOn: boolean): string {
  const { entitlement, documentCount } = currentAccount;
  // `SyncEngine.linkAccount` downloads the cloud documents first only in this case.
  const isSyncing = isSyncOn && isMember(entitlement);
  const warnings: string[] = [];
  if (documentCount > 0 && !isSyncing) {
    warnings.push(
      `Your ${formatCount(documentCount, 'document')} in the cloud won’t move. First tap Download cloud copies in Settings.`,
    );
  }
  if (isMember(entitlement)) warnings.push(MEMBERSHIP_WARNING);
  return warnings.join(' ');
}
