import type { ApiFailure, ApiResult } from '../api/client/apiRequest';
import type { CreateId } from '../common/id';
import type { DocumentScope } from './applyChange';
import type { CloudStorage } from './cloudStorage';
import type { DocumentFailureLog } from './documentFailures';
import type { EditorRegistry } from './editorRegistry';
import type { SyncRepository } from './syncRepository';

const CONCURRENT_DOCUMENT_COUNT = 4;

export interface LocalDependencies {
  readonly repository: SyncRepository;
  readonly editors: EditorRegistry;
  readonly createId: CreateId;
}

/** What the steps of one sync run share. */
export interface SyncRun extends LocalDependencies {
  readonly cloud: CloudStorage;
  readonly failureLog: DocumentFailureLog;
  readonly isCanceled: () => boolean;
}

/** Unwinds a run from any depth. `captureInterruption` turns it back into a return value. */
export class SyncInterruption extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`Sync was interrupted by ${failure.code}`);
  }
}

export function unwrapResult<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new SyncInterruption(result.error);
  return result.value;
}

export async function captureInterruption<Value>(
  pendingValue: Promise<Value>,
): Promise<ApiResult<Value>> {
  try {
    return { ok: true, value: await pendingValue };
  } catch (error) {
    if (error instanceof SyncInterruption) return { ok: false, error: error.failure };
    throw error;
  }
}

/** Saves any open editor of the document, then runs `operation` in a transaction. */
export async function updateDocument<Value>(
  { repository, editors }: LocalDependencies,
  documentId: string,
  operation: (scope: DocumentScope) => Promise<Value>,
): Promise<Value> {
  await editors.flushEditors(documentId);
  return repository.runTransaction((transaction) =>
    operation({ transaction, editors, documentId }),
  );
}

/**
 * Resolves to the outcomes in any order. A failure stops only its own worker, so one failing
 * document does not block the rest, and an outage does not cost a timeout for each item. The first
 * failure is thrown after every worker has stopped.
 */
export async function processConcurrently<Item, Outcome>(
  { isCanceled }: SyncRun,
  items: readonly Item[],
  processItem: (item: Item) => Promise<Outcome>,
): Promise<Outcome[]> {
  const remainingItems = [...items].reverse();
  const outcomes: Outcome[] = [];

  async function runWorker(): Promise<void> {
    for (let item = remainingItems.pop(); item !== undefined; item = remainingItems.pop()) {
      if (isCanceled()) throw new SyncInterruption({ code: 'network-failure' });
      outcomes.push(await processItem(item));
    }
  }

  const workers = Array.from({ length: CONCURRENT_DOCUMENT_COUNT }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return outcomes;
}
