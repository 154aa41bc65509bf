import { DAY_MS } from '@app/core/common/durations';
import { createTestStorage, NEW_DOCUMENT } from './test/createTestStorage';

async function createStoredDocument() {
  const storage = await createTestStorage();
  const documentId = await storage.documents.createDocument(NEW_DOCUMENT);
  return { ...storage, documentId };
}

async function createSyncedDocument() {
  const storage = await createStoredDocument();
  await storage.sync.runTransaction(async ({ writeSettings, records }) => {
    const account = { accountId: 'account', syncEpoch: 'epoch', cloudDataDeletedAt: null };
    await writeSettings({ ...account, isEnabled: true, cursor: 1 });
    await records.writeRow(storage.documentId, { baseVersion: 1, syncedRevision: 1 });
  });
  return storage;
}

async function createDeletedDocument() {
  const storage = await createStoredDocument();
  await storage.documents.deleteDocument(storage.documentId);
  const [{ id: deletedDocumentId }] = await storage.deletedDocuments.listDeletedDocuments();
  return { ...storage, deletedDocumentId };
}

describe('documents', () => {
  test('a saved body survives a restart', async () => {
    const { documents, documentId, launchStorage } = await createStoredDocument();
    await documents.saveBody(documentId, { bodyText: 'second body', hasContentChanged: true });

    const restartedStorage = await launchStorage();

    expect(await restartedStorage.documents.readBodyText(documentId)).toBe('second body');
  });

  test('the most recently edited document is listed first', async () => {
    const { documents, documentId, clock } = await createStoredDocument();
    await documents.createDocument({ ...NEW_DOCUMENT, title: 'Created later' });
    await clock.advanceTime(1000);

    await documents.saveBody(documentId, { bodyText: 'edited', hasContentChanged: true });

    expect(await documents.listDocuments()).toMatchObject([
      { title: 'Waves' },
      { title: 'Created later' },
    ]);
  });

  test('a document that sync does not track is local', async () => {
    const { documents, documentId } = await createStoredDocument();

    expect(await documents.findDocument(documentId)).toMatchObject({ syncState: 'local' });
  });

  test.each([
    { hasContentChanged: true, syncState: 'pending', ageMs: 0 },
    { hasContentChanged: false, syncState: 'synced', ageMs: 1000 },
  ])(
    'a save with hasContentChanged $hasContentChanged leaves a synced document $syncState',
    async ({ hasContentChanged, syncState, ageMs }) => {
      const { documents, documentId, clock } = await createSyncedDocument();
      await clock.advanceTime(1000);

      await documents.saveBody(documentId, { bodyText: 'second body', hasContentChanged });

      const updatedAtMs = clock.getTimeMs() - ageMs;
      expect(await documents.findDocument(documentId)).toMatchObject({ syncState, updatedAtMs });
    },
  );

  test('a view change increments the body revision', async () => {
    const { documents, documentId } = await createStoredDocument();

    await documents.saveBody(documentId, { bodyText: 'panned', hasContentChanged: false });

    expect(await documents.findDocument(documentId)).toMatchObject({ bodyRevision: 2 });
  });

  test.each([
    { title: 'Tides', syncState: 'pending' },
    { title: NEW_DOCUMENT.title, syncState: 'synced' },
  ])('renaming “Waves” to “$title” leaves it $syncState', async ({ title, syncState }) => {
    const { documents, documentId } = await createSyncedDocument();

    await documents.renameDocument(documentId, title);

    expect(await documents.findDocument(documentId)).toMatchObject({ title, syncState });
  });

  test('a title that contains SQL is stored as text', async () => {
    const { documents, documentId } = await createStoredDocument();
    const title = `f'(x)"; DROP TABLE documents; --`;

    await documents.renameDocument(documentId, title);

    expect(await documents.listDocuments()).toMatchObject([{ title }]);
  });

  test('saving a deleted document rejects', async () => {
    const { documents, documentId } = await createDeletedDocument();

    const save = documents.saveBody(documentId, { bodyText: 'late', hasContentChanged: true });

    await expect(save).rejects.toThrow('does not exist');
  });

  test('a subscriber is notified of a committed change', async () => {
    const { documents, documentId } = await createStoredDocument();
    const listener = jest.fn();
    documents.subscribeToChanges(listener);

    await documents.renameDocument(documentId, 'Tides');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a failed transaction does not roll back a concurrent one', async () => {
    const { documents, documentId } = await createStoredDocument();

    await Promise.allSettled([
      documents.saveBody('unknown id', { bodyText: '', hasContentChanged: true }),
      documents.renameDocument(documentId, 'Tides'),
    ]);

    expect(await documents.listDocuments()).toMatchObject([{ title: 'Tides' }]);
  });
});

describe('Recently Deleted', () => {
  test('a deleted document is no longer listed', async () => {
    const { documents } = await createDeletedDocument();

    expect(await documents.listDocuments()).toEqual([]);
  });

  test('an entry keeps the body', async () => {
    const { deletedDocuments, deletedDocumentId } = await createDeletedDocument();

    expect(await deletedDocuments.readBodyText(deletedDocumentId)).toBe(NEW_DOCUMENT.bodyText);
  });

  test.each([
    { ageMs: 30 * DAY_MS - 1, expectedCount: 1 },
    { ageMs: 30 * DAY_MS, expectedCount: 0 },
  ])('after $ageMs ms, $expectedCount entries are listed', async ({ ageMs, expectedCount }) => {
    const { deletedDocuments, clock } = await createDeletedDocument();

    await clock.advanceTime(ageMs);

    expect(await deletedDocuments.listDeletedDocuments()).toHaveLength(expectedCount);
  });

  test('an expired entry is erased at the next launch', async () => {
    const { deletedDocumentId, clock, launchStorage } = await createDeletedDocument();
    await clock.advanceTime(30 * DAY_MS);

    const { deletedDocuments } = await launchStorage();

    await expect(deletedDocuments.readBodyText(deletedDocumentId)).rejects.toThrow('has no body');
  });

  test('restoring an entry twice creates one document', async () => {
    const { documents, deletedDocumentId } = await createDeletedDocument();
    const restoredDocument = { ...NEW_DOCUMENT, deletedDocumentId };

    await Promise.allSettled([
      documents.createDocument(restoredDocument),
      documents.createDocument(restoredDocument),
    ]);

    expect(await documents.listDocuments()).toHaveLength(1);
  });

  test('purging removes only the given entries', async () => {
    const { documents, deletedDocuments, deletedDocumentId } = await createDeletedDocument();
    await documents.deleteDocument(
      await documents.createDocument({ ...NEW_DOCUMENT, title: 'Kept' }),
    );

    await deletedDocuments.purgeDocuments([deletedDocumentId]);

    expect(await deletedDocuments.listDeletedDocuments()).toMatchObject([{ title: 'Kept' }]);
  });
});
