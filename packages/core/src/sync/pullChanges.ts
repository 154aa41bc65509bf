import { hasFailureCode } from '../api/client/apiRequest';
import type { Change, CloudDocument } from '../api/documents';
import { DOCUMENT_TYPES, type DocumentType } from '../document/documentType';
import { applyCloudVersion, applyTombstone, type ChangeOutcome } from './applyChange';
import type { CloudVersion } from './syncRepository';
import {
  processConcurrently,
  SyncInterruption,
  unwrapResult,
  updateDocument,
  type SyncRun,
} from './syncRun';
import { updateSettings } from './syncSettings';

function toCloudVersion(type: DocumentType, document: CloudDocument): CloudVersion {
  return {
    type,
    title: document.title,
    createdAtMs: Date.parse(document.createdAt),
    updatedAtMs: Date.parse(document.updatedAt),
    bodyText: document.content,
    version: document.version,
  };
}

/** Resolves to false when an asset is gone, which means that its document has changed again. */
async function downloadAssets(
  { repository, cloud }: SyncRun,
  hashes: readonly string[],
): Promise<boolean> {
  if (hashes.length === 0) return true;

  const storedHashes = new Set(
    await repository.runTransaction((transaction) => transaction.listStoredAssetHashes(hashes)),
  );
  for (const hash of hashes) {
    if (storedHashes.has(hash)) continue;

    const asset = await cloud.readAsset(hash);
    if (hasFailureCode(asset, 'not-found')) return false;

    const actualHash = await repository.saveAsset(unwrapResult(asset).dataUri);
    if (actualHash !== hash) throw new SyncInterruption({ code: 'network-failure' });
  }
  return true;
}

async function downloadDocument(
  run: SyncRun,
  documentId: string,
  type: DocumentType,
): Promise<ChangeOutcome> {
  const response = await run.cloud.readDocument(documentId);
  // It was deleted after the page was listed. Only its tombstone may delete the local copy.
  if (hasFailureCode(response, 'not-found')) return 'deferred';

  const document = unwrapResult(response);
  if (!(await downloadAssets(run, document.assetHashes))) return 'deferred';

  return updateDocument(run, documentId, async (scope) => {
    const outcome = await applyCloudVersion(scope, toCloudVersion(type, document));
    if (outcome === 'replaced' && document.thumbnailBase64 !== null) {
      await scope.transaction.writeThumbnail(documentId, document.thumbnailBase64);
    }
    return outcome;
  });
}

async function pullChange(run: SyncRun, change: Change): Promise<ChangeOutcome> {
  const documentId = change.docId;
  run.failureLog.removeFailures((failure) => failure.documentId === documentId);
  if (change.isDeleted) {
    return updateDocument(run, documentId, (scope) => applyTombstone(scope, change.version));
  }

  const type = DOCUMENT_TYPES.find((knownType) => knownType === change.type);
  if (type !== undefined) return downloadDocument(run, documentId, type);

  const { title } = change;
  run.failureLog.recordFailure({
    documentId,
    localRevision: null,
    title,
    reason: 'format-outdated',
  });
  return 'deferred';
}

async function pullPage(run: SyncRun, changes: readonly Change[]): Promise<ChangeOutcome[]> {
  if (changes.length === 0) return [];

  const { knownVersions, unansweredIds } = await run.repository.runTransaction(
    async (transaction) => ({
      knownVersions: await transaction.readKnownVersions(changes.map(({ docId }) => docId)),
      unansweredIds: new Set(await transaction.writes.listDocumentIds()),
    }),
  );
  const newChanges = changes.filter(
    ({ docId, version }) => version > (knownVersions.get(docId) ?? 0),
  );
  // While a write is unanswered, the change may be that write, and would look like a conflict.
  return processConcurrently(run, newChanges, async (change) =>
    unansweredIds.has(change.docId) ? 'deferred' : pullChange(run, change),
  );
}

/** Applies the changes after the stored cursor. Resolves to the number of downloaded documents. */
export async function pullChanges(run: SyncRun): Promise<number> {
  const { repository, cloud } = run;
  const settings = await repository.runTransaction((transaction) => transaction.findSettings());
  const outcomes: ChangeOutcome[] = [];
  let cursor = settings?.cursor ?? 0;
  let hasMore = true;

  while (hasMore) {
    const page = unwrapResult(await cloud.listChanges(cursor));
    outcomes.push(...(await pullPage(run, page.changes)));
    ({ cursor, hasMore } = page);
    // The stored cursor stays before a deferred change, so that the next run lists it again.
    if (page.changes.length > 0 && !outcomes.includes('deferred')) {
      await repository.runTransaction((transaction) => updateSettings(transaction, { cursor }));
    }
  }
  return outcomes.filter((outcome) => outcome === 'replaced' || outcome === 'conflict').length;
}
