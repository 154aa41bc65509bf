import type { ApiFailure, ApiResult } from '../api/client/apiRequest';
import { isDocumentFailureReason } from './documentFailures';
import { prepareWrite } from './prepareWrite';
import type { StoredWrite, SyncTransaction } from './syncRepository';
import { processConcurrently, SyncInterruption, updateDocument, type SyncRun } from './syncRun';

/** `outdated`: the cloud holds a version that must be pulled first. */
export type WriteOutcome = 'written' | 'outdated' | 'refused' | 'skipped';

async function writeWithAssets(
  { cloud, repository }: SyncRun,
  write: StoredWrite,
): Promise<ApiResult<{ readonly version: number }>> {
  const response = await cloud.writeDocument(write);
  if (response.ok || response.error.code !== 'assets-missing') return response;

  for (const hash of response.error.assetHashes) {
    const dataUri = await repository.findAsset(hash);
    if (dataUri === undefined) throw new Error(`hash (${hash}) is not a stored asset`);

    const assetResponse = await cloud.writeAsset(hash, dataUri);
    if (!assetResponse.ok) return assetResponse;
  }
  return cloud.writeDocument(write);
}

/** Marks only the revision that was sent, so that an edit made since then stays pending. */
async function acknowledgeWrite(
  { records, writes }: SyncTransaction,
  { documentId, localRevision }: StoredWrite,
  version: number,
): Promise<void> {
  await writes.deleteRow(documentId);
  if (localRevision === null) await records.deleteRow(documentId);
  else await records.writeRow(documentId, { baseVersion: version, syncedRevision: localRevision });
}

/** A replay of an applied write gets none of these codes, so they prove that nothing was written. */
function isRefusal({ code }: ApiFailure): boolean {
  return (
    code === 'version-mismatch' || code === 'membership-required' || isDocumentFailureReason(code)
  );
}

async function handleRefusal(
  { repository, failureLog }: SyncRun,
  { documentId, localRevision, upload }: StoredWrite,
  failure: ApiFailure,
): Promise<WriteOutcome> {
  await repository.runTransaction(async ({ records, writes }) => {
    await writes.deleteRow(documentId);
    const isUnknownToServer = failure.code === 'version-mismatch' && failure.current === null;
    if (isUnknownToServer) await records.deleteRow(documentId);
  });
  if (failure.code === 'version-mismatch') return 'outdated';
  if (upload === null || !isDocumentFailureReason(failure.code)) {
    throw new SyncInterruption(failure);
  }

  failureLog.recordFailure({
    documentId,
    localRevision,
    title: upload.title,
    reason: failure.code,
  });
  return 'refused';
}

/** After any failure but a refusal, the write stays stored for `replayWrites`. */
async function sendWrite(run: SyncRun, write: StoredWrite | undefined): Promise<WriteOutcome> {
  if (write === undefined) return 'skipped';

  const response = await writeWithAssets(run, write);
  if (response.ok) {
    const { version } = response.value;
    await run.repository.runTransaction((transaction) =>
      acknowledgeWrite(transaction, write, version),
    );
    return 'written';
  }
  if (isRefusal(response.error)) return handleRefusal(run, write, response.error);
  throw new SyncInterruption(response.error);
}

/** Sends each unanswered write again, unchanged, to learn its outcome. */
export async function replayWrites(run: SyncRun): Promise<WriteOutcome[]> {
  const { runTransaction } = run.repository;
  const documentIds = await runTransaction(({ writes }) => writes.listDocumentIds());
  return processConcurrently(run, documentIds, async (documentId) =>
    sendWrite(run, await runTransaction(({ writes }) => writes.findRow(documentId))),
  );
}

export async function pushChanges(run: SyncRun): Promise<WriteOutcome[]> {
  const { repository, failureLog, createId } = run;
  const changes = await repository.runTransaction((transaction) => transaction.listLocalChanges());
  const revisions = new Map(changes.map((change) => [change.documentId, change.localRevision]));
  failureLog.removeFailures(
    ({ documentId, localRevision }) => localRevision !== (revisions.get(documentId) ?? null),
  );

  return processConcurrently(
    run,
    failureLog.excludeRefusedChanges(changes),
    async ({ documentId }) =>
      sendWrite(
        run,
        await updateDocument(run, documentId, (scope) => prepareWrite(scope, createId)),
      ),
  );
}
