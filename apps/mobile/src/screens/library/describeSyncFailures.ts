import type { DocumentFailureReason, DocumentSyncFailure } from '@app/core/sync/documentFailures';

const ADVICE_BY_REASON: Readonly<Record<DocumentFailureReason, string>> = {
  'quota-exceeded': 'Your cloud storage is full. Delete documents that you no longer need.',
  'payload-too-large': 'There is too much in one document. Remove some of it.',
  'format-outdated': 'Another device has a newer version of the app. Update this one.',
  'invalid-request': 'The cloud didn’t accept the content. Please send us feedback from Settings.',
};

/** Returns one message for each reason, so that a full quota does not fill the screen. */
export function describeSyncFailures(
  failures: readonly Pick<DocumentSyncFailure, 'title' | 'reason'>[],
): string[] {
  return Object.entries(ADVICE_BY_REASON).flatMap(([reason, advice]) => {
    const [first, ...others] = failures.filter((failure) => failure.reason === reason);
    if (first === undefined) return [];

    const suffix = others.length > 0 ? ` and ${others.length} more` : '';
    return `“${first.title}”${suffix} can’t be synced. ${advice}`;
  });
}
