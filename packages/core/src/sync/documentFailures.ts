import type { LocalChange } from './syncRepository';

const FAILURE_REASONS = [
  'invalid-request',
  'payload-too-large',
  'quota-exceeded',
  'format-outdated',
] as const;

export type DocumentFailureReason = (typeof FAILURE_REASONS)[number];

/** A failure of one document that repeating the same request cannot fix. */
export interface DocumentSyncFailure extends LocalChange {
  readonly title: string;
  readonly reason: DocumentFailureReason;
}

export function isDocumentFailureReason(code: string): code is DocumentFailureReason {
  return FAILURE_REASONS.some((reason) => reason === code);
}

/** Kept in memory, so that each launch tries a refused document once more. */
export interface DocumentFailureLog {
  readonly listFailures: () => DocumentSyncFailure[];
  readonly recordFailure: (failure: DocumentSyncFailure) => void;
  /** Returns the `changes` whose revision has not been refused. */
  readonly excludeRefusedChanges: (changes: readonly LocalChange[]) => LocalChange[];
  readonly removeFailures: (shouldRemove: (failure: DocumentSyncFailure) => boolean) => void;
}

export function createDocumentFailureLog(): DocumentFailureLog {
  const failures = new Map<string, DocumentSyncFailure>();
  return {
    listFailures: () => [...failures.values()],
    recordFailure: (failure) => void failures.set(failure.documentId, failure),
    excludeRefusedChanges: (changes) =>
      changes.filter(
        ({ documentId, localRevision }) =>
          failures.get(documentId)?.localRevision !== localRevision,
      ),
    removeFailures: (shouldRemove) => {
      for (const failure of failures.values()) {
        if (shouldRemove(failure)) failures.delete(failure.documentId);
      }
    },
  };
}
