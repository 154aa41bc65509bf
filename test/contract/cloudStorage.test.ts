import { MAX_CHANGE_PAGE_SIZE } from '@app/core/api/limits';
import { unwrapResult } from '@app/core/sync/syncRun';
import { hashText } from '@app/server/src/hash';
import { randomUUID } from 'node:crypto';
import {
  createMemberClient,
  matchFailure,
  setUpContractTargets,
  STORAGE_QUOTA_BYTES,
} from './contractTargets';

const DOCUMENT_ID = randomUUID();
const ASSET_URI = 'data:image/png;base64,YWJj';
const ASSET_HASH = hashText(ASSET_URI);
const UPLOAD = {
  type: 'graph',
  title: 'Quadratics ∑',
  createdAt: '2027-01-01T08:00:00.000Z',
  updatedAt: '2027-01-02T09:30:00.123Z',
  formatVersion: 2,
  content: '{"text":"é\\u0000"}',
  assetHashes: [],
  thumbnailBase64: 'YWJj',
};

function createWrite(baseVersion: number | null, changes = {}) {
  return {
    documentId: DOCUMENT_ID,
    mutationId: randomUUID(),
    baseVersion,
    upload: { ...UPLOAD, ...changes },
  };
}

function createDeletion(baseVersion: number) {
  return { ...createWrite(baseVersion), upload: null };
}

describe.each(setUpContractTargets())('%s', (_name, getTarget) => {
  /** The document has version 1. */
  async function createStoredDocument() {
    const client = await createMemberClient(getTarget());
    const firstWrite = createWrite(null);
    unwrapResult(await client.cloud.writeDocument(firstWrite));
    return { ...client, firstWrite };
  }

  test('returns a document as it was written', async () => {
    const { cloud } = await createStoredDocument();

    const result = await cloud.readDocument(DOCUMENT_ID);

    expect(result).toEqual({ ok: true, value: { ...UPLOAD, docId: DOCUMENT_ID, version: 1 } });
  });

  test('counts the UTF-8 content and the decoded thumbnail as used storage', async () => {
    const { session } = await createStoredDocument();

    expect(await session.refreshAccount()).toMatchObject({
      value: { documentCount: 1, usedBytes: 19 + 3 },
    });
  });

  test('hides a document from another account', async () => {
    const { target } = await createStoredDocument();
    const { cloud } = await createMemberClient(target);

    expect(await cloud.readDocument(DOCUMENT_ID)).toEqual(matchFailure('not-found'));
  });

  test.each([
    ['a second creation', createWrite(null)],
    ['a write over another version', createWrite(7)],
    ['a deletion of another version', createDeletion(7)],
  ])('answers %s with the current version', async (_description, write) => {
    const { cloud } = await createStoredDocument();

    expect(await cloud.writeDocument(write)).toEqual(
      matchFailure('version-mismatch', { current: { version: 1, isDeleted: false } }),
    );
  });

  test('answers a write over an unknown document with no current version', async () => {
    const { cloud } = await createMemberClient(getTarget());

    expect(await cloud.writeDocument(createWrite(1))).toEqual(
      matchFailure('version-mismatch', { current: null }),
    );
  });

  test('refuses a creation over a tombstone', async () => {
    const { cloud } = await createStoredDocument();
    await cloud.writeDocument(createDeletion(1));

    expect(await cloud.writeDocument(createWrite(null))).toEqual(
      matchFailure('version-mismatch', { current: { version: 2, isDeleted: true } }),
    );
  });

  test("accepts a write over a tombstone's version", async () => {
    const { cloud } = await createStoredDocument();
    await cloud.writeDocument(createDeletion(1));

    expect(await cloud.writeDocument(createWrite(2))).toEqual({ ok: true, value: { version: 3 } });
  });

  test('answers a replay with the original version, even after a lapse', async () => {
    const { cloud, firstWrite, expireMembership } = await createStoredDocument();
    await expireMembership();

    expect(await cloud.writeDocument(firstWrite)).toEqual({ ok: true, value: { version: 1 } });
  });

  test.each([
    ['format-outdated', { formatVersion: 1 }],
    ['invalid-request', { formatVersion: 0 }],
    ['quota-exceeded', { content: 'x'.repeat(STORAGE_QUOTA_BYTES) }],
    ['assets-missing', { assetHashes: [ASSET_HASH] }],
  ])('refuses a write with %s and keeps the stored version', async (code, changes) => {
    const { cloud } = await createStoredDocument();

    const result = await cloud.writeDocument(createWrite(1, changes));

    expect(result).toEqual(matchFailure(code));
    expect(await cloud.readDocument(DOCUMENT_ID)).toMatchObject({ value: { version: 1 } });
  });

  test('lets a lapsed member read but not write', async () => {
    const { cloud, expireMembership } = await createStoredDocument();

    await expireMembership();

    expect(await cloud.readDocument(DOCUMENT_ID)).toMatchObject({ ok: true });
    expect(await cloud.writeDocument(createWrite(1))).toEqual(matchFailure('membership-required'));
  });

  test('lists only the latest state of a document', async () => {
    const { cloud } = await createStoredDocument();
    await cloud.writeDocument(createDeletion(1));

    expect(unwrapResult(await cloud.listChanges(0))).toEqual({
      changes: [{ docId: DOCUMENT_ID, version: 2, isDeleted: true }],
      cursor: 2,
      hasMore: false,
    });
  });

  test('lists the changes in pages', async () => {
    const { cloud } = await createStoredDocument();
    for (let index = 0; index < MAX_CHANGE_PAGE_SIZE; index += 1) {
      await cloud.writeDocument({
        ...createWrite(null, { content: '' }),
        documentId: randomUUID(),
      });
    }

    const firstPage = unwrapResult(await cloud.listChanges(0));
    const lastPage = unwrapResult(await cloud.listChanges(firstPage.cursor));

    expect(firstPage.hasMore).toBe(true);
    expect(lastPage).toMatchObject({
      changes: [{ version: MAX_CHANGE_PAGE_SIZE + 1 }],
      hasMore: false,
    });
  });

  test('returns an asset as it was written', async () => {
    const { cloud } = await createMemberClient(getTarget());

    unwrapResult(await cloud.writeAsset(ASSET_HASH, ASSET_URI));

    expect(await cloud.readAsset(ASSET_HASH)).toEqual({ ok: true, value: { dataUri: ASSET_URI } });
  });

  test('refuses an asset whose hash differs', async () => {
    const { cloud } = await createMemberClient(getTarget());

    expect(await cloud.writeAsset(hashText('other'), ASSET_URI)).toEqual(
      matchFailure('invalid-request'),
    );
  });

  test('deletes an asset with its last reference', async () => {
    const { cloud } = await createStoredDocument();
    await cloud.writeAsset(ASSET_HASH, ASSET_URI);
    unwrapResult(await cloud.writeDocument(createWrite(1, { assetHashes: [ASSET_HASH] })));

    await cloud.writeDocument(createWrite(2));

    expect(await cloud.readAsset(ASSET_HASH)).toEqual(matchFailure('not-found'));
  });

  test('refuses the old epoch after the cloud data is deleted', async () => {
    const { cloud, session, firstWrite } = await createStoredDocument();

    await session.deleteCloudData();

    expect(await cloud.listChanges(0)).toEqual(matchFailure('epoch-mismatch'));
    expect(await cloud.writeDocument(firstWrite)).toEqual(matchFailure('epoch-mismatch'));
  });
});
