import { NETWORK_FAILURE, type ApiFailure, type ApiResult } from '../api/client/apiRequest';
import { pullChanges } from './pullChanges';
import { pushChanges, replayWrites, type WriteOutcome } from './pushChanges';
import { captureInterruption, type SyncRun } from './syncRun';
import { updateSettings } from './syncSettings';

/** A pass is repeated when a write was outdated. After this many, the run fails and backs off. */
const MAX_PASS_COUNT = 3;

/** After any other failure, the remaining requests of the run would fail in the same way. */
function canAffectOneDocument({ code }: ApiFailure): boolean {
  return code === 'network-failure' || code === 'internal-error';
}

/** Runs the later steps even after a failure, so that one document cannot block the others. */
async function runPass(run: SyncRun): Promise<ApiResult<WriteOutcome[]>> {
  const replay = await captureInterruption(replayWrites(run));
  if (!replay.ok && !canAffectOneDocument(replay.error)) return replay;

  const pull = await captureInterruption(pullChanges(run));
  if (!pull.ok && !canAffectOneDocument(pull.error)) return pull;

  const push = await captureInterruption(pushChanges(run));
  if (!push.ok) return push;
  if (!pull.ok) return pull;
  return replay.ok ? { ok: true, value: [...replay.value, ...push.value] } : replay;
}

/** Downloads and uploads every change. The value is true when the cloud was written to. */
export async function syncDocuments(run: SyncRun): Promise<ApiResult<boolean>> {
  let hasWritten = false;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const outcomes = await runPass(run);
    if (!outcomes.ok) return outcomes;

    hasWritten ||= outcomes.value.includes('written');
    if (!outcomes.value.includes('outdated')) return { ok: true, value: hasWritten };
  }
  return NETWORK_FAILURE;
}

/**
 * Downloads every cloud document, including those deleted only on this device, and starts no
 * upload. The value is the number of downloaded documents.
 */
export async function downloadDocuments(run: SyncRun): Promise<ApiResult<number>> {
  const replay = await captureInterruption(replayWrites(run));
  if (!replay.ok && replay.error.code !== 'membership-required') return replay;

  await run.repository.runTransaction(async (transaction) => {
    for (const { documentId, localRevision } of await transaction.listLocalChanges()) {
      if (localRevision !== null) continue;
      await transaction.records.deleteRow(documentId);
      await transaction.conflicts.deleteRow(documentId);
    }
    await updateSettings(transaction, { cursor: 0 });
  });
  return captureInterruption(pullChanges(run));
}
