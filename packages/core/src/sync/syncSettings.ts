import type { Account } from '../api/account';
import type { SyncSettings, SyncTransaction } from './syncRepository';

/** Does nothing before the first `reconcileSettings`. */
export async function updateSettings(
  transaction: SyncTransaction,
  changes: Partial<SyncSettings>,
): Promise<void> {
  const settings = await transaction.findSettings();
  if (settings) await transaction.writeSettings({ ...settings, ...changes });
}

/** Keeps the documents, and the cloud side of each conflict, which may exist nowhere else. */
async function resetMetadata(transaction: SyncTransaction): Promise<void> {
  for (const documentId of await transaction.conflicts.listDocumentIds()) {
    const cloud = await transaction.conflicts.findRow(documentId);
    if (cloud) await transaction.addToRecentlyDeleted(cloud);
  }
  await transaction.deleteMetadata();
}

/** `revoked`: sync was on, and has now been turned off. */
export type SyncPermission = 'enabled' | 'disabled' | 'revoked';

/** Resets metadata of another account, as in a database that was restored to a new device. */
export async function checkSettingsOwner(
  transaction: SyncTransaction,
  accountId: string | undefined,
): Promise<SyncPermission> {
  const settings = await transaction.findSettings();
  if (settings === undefined) return 'disabled';

  const hasOtherOwner = accountId !== undefined && accountId !== settings.accountId;
  if (hasOtherOwner) await resetMetadata(transaction);
  if (!settings.isEnabled) return 'disabled';
  return hasOtherOwner ? 'revoked' : 'enabled';
}

/**
 * In a new epoch, clears the cursor and the base versions, so that the next run merges by content.
 * Sync stays on after a purge or a database restore, but not after the user deleted the cloud data.
 */
export async function reconcileSettings(
  transaction: SyncTransaction,
  { accountId, syncEpoch, cloudDataDeletedAt }: Account,
): Promise<SyncPermission> {
  const settings = await transaction.findSettings();
  const isEnabled =
    settings?.isEnabled === true &&
    settings.accountId === accountId &&
    settings.cloudDataDeletedAt === cloudDataDeletedAt;

  if (settings?.syncEpoch !== syncEpoch) {
    await resetMetadata(transaction);
    await transaction.writeSettings({
      accountId,
      syncEpoch,
      cloudDataDeletedAt,
      isEnabled,
      cursor: 0,
    });
  }
  if (isEnabled) return 'enabled';
  return settings?.isEnabled ? 'revoked' : 'disabled';
}
