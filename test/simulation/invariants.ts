import assert from 'node:assert/strict';
import { listCloudDocuments, type FakeAccount } from '../../dev/fakes/backend/backendState';
import { parseContent, subtractEdits } from './documentModel';
import type { Environment, SimulatedApp } from './simulatedApp';

/**
 * Each side of a conflict must hold an edit that the other lacks. After a fault that erases the
 * common base version, the two sides must only differ.
 */
export function assertRealConflict(
  { faultKind }: Environment,
  localIds: readonly number[],
  cloudIds: readonly number[],
) {
  // When a download fails after its editor has reloaded, the editor saves the cloud's edits.
  if (faultKind === 'storage') return;

  const hasLocalEdit = subtractEdits(localIds, cloudIds).length > 0;
  const hasCloudEdit = subtractEdits(cloudIds, localIds).length > 0;
  const isReal =
    faultKind === 'account' ? hasLocalEdit || hasCloudEdit : hasLocalEdit && hasCloudEdit;
  assert(isReal, `False conflict between local edits [${localIds}] and cloud edits [${cloudIds}]`);
}

/** Resolves to the first difference between the device and the cloud, if there is one. */
export async function findDivergence({ storage }: SimulatedApp, account: FakeAccount) {
  const summaries = await storage.documents.listDocuments();
  for (const { id, title, syncState } of summaries) {
    if (syncState !== 'synced') return `Document ${id} is ${syncState}`;

    const cloudDocument = account.entries.get(id)?.document;
    if (cloudDocument?.title !== title) return `Document ${id} is not in the cloud with its title`;

    const { editIds, assetHash } = parseContent(await storage.documents.readBodyText(id));
    if (String(editIds) !== String(parseContent(cloudDocument.content).editIds)) {
      return `Document ${id} is marked as synced but differs from the cloud`;
    }
    if (assetHash && (await storage.sync.findAsset(assetHash)) === undefined) {
      return `Document ${id} lacks its image`;
    }
  }
  const missingCount = listCloudDocuments(account).length - summaries.length;
  return missingCount > 0 ? `${missingCount} cloud documents were not downloaded` : undefined;
}

/** Recently Deleted does not count: every edit that nobody discarded must be in the library. */
export function assertNoLostEdits({ editLog }: Environment, account: FakeAccount) {
  const actualIds = listCloudDocuments(account).flatMap(
    ({ content }) => parseContent(content).editIds,
  );
  const lostIds = subtractEdits(editLog.listExpectedEdits(), actualIds);
  assert(lostIds.length === 0, `Lost edits [${lostIds}]`);
}
