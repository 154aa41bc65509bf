import type { Account } from '@app/core/api/account';
import { formatCount } from '@app/core/common/formatCount';
import type { SyncEngineState } from '@app/core/sync/syncRunner';
import { format } from 'date-fns/format';

const BYTES_PER_KILOBYTE = 1024;
const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Rounds up to a tenth, so that a small library does not read as empty. */
function formatByteCount(byteCount: number): string {
  let size = byteCount / BYTES_PER_KILOBYTE;
  let unitIndex = 0;
  while (size >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${Math.ceil(size * 10) / 10} ${BYTE_UNITS[unitIndex]}`;
}

/** `usage` is undefined until the server has answered. */
export function describeStorage(
  usage: Pick<Account, 'usedBytes' | 'quotaBytes' | 'documentCount'> | undefined,
  hasBeenMember: boolean,
): string {
  if (usage === undefined && hasBeenMember) return 'Connect to the internet to see this';
  if (usage === undefined || usage.documentCount === 0) return 'Nothing in the cloud';

  const { usedBytes, quotaBytes, documentCount } = usage;
  return `${formatByteCount(usedBytes)} of ${formatByteCount(quotaBytes)}, ${formatCount(documentCount, 'document')} in the cloud`;
}

export function describeSyncState({
  status,
  lastSyncedAtMs,
  documentFailures,
  isRevoked,
}: SyncEngineState): string {
  switch (status) {
    case 'off':
      return isRevoked
        ? 'Turned off: the cloud data was deleted or the account changed'
        : 'Changes stay on this device';
    case 'syncing':
      return 'Syncing…';
    case 'idle':
      if (documentFailures.length > 0) {
        return `${formatCount(documentFailures.length, 'document')} can’t sync. The Library says why.`;
      }
      return lastSyncedAtMs === undefined
        ? 'On'
        : `Last synced at ${format(lastSyncedAtMs, 'HH:mm')}`;
    case 'unreachable':
      return 'Can’t connect. Your changes will sync later.';
    case 'storage-failed':
      return 'Paused. Check that this device has free space.';
    case 'membership-required':
      return 'Stopped until you renew your membership';
  }
}
