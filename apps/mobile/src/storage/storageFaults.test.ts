import { createTestStorage, NEW_DOCUMENT } from './test/createTestStorage';

const TABLE_NAMES = ['documents', 'document_bodies', 'deleted_documents'];

async function createPopulatedStorage() {
  const storage = await createTestStorage();
  const { documents, deletedDocuments } = storage;
  const documentId = await documents.createDocument(NEW_DOCUMENT);
  await documents.deleteDocument(await documents.createDocument(NEW_DOCUMENT));
  const [{ id: deletedDocumentId }] = await deletedDocuments.listDeletedDocuments();
  return { ...storage, documentId, deletedDocumentId };
}

async function readTables({ openDatabase }) {
  const connection = await openDatabase('documents');
  return Promise.all(TABLE_NAMES.map((name) => connection.queryRows(`SELECT * FROM ${name}`)));
}

async function countStorageCalls(runOperation) {
  const storage = await createPopulatedStorage();
  const initialCallCount = storage.faults.getCallCount();
  await runOperation(storage);
  return storage.faults.getCallCount() - initialCallCount;
}

const OPERATIONS = {
  create: ({ documents }) => documents.createDocument(NEW_DOCUMENT),
  save: ({ documents, documentId }) =>
    documents.saveBody(documentId, { bodyText: 'second body', hasContentChanged: true }),
  rename: ({ documents, documentId }) => documents.renameDocument(documentId, 'Tides'),
  delete: ({ documents, documentId }) => documents.deleteDocument(documentId),
  restore: ({ documents, deletedDocumentId }) =>
    documents.createDocument({ ...NEW_DOCUMENT, deletedDocumentId }),
  purge: ({ deletedDocuments, deletedDocumentId }) =>
    deletedDocuments.purgeDocuments([deletedDocumentId]),
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  test('rejects and changes nothing, whichever storage call fails', async () => {
    const callCount = await countStorageCalls(runOperation);
    const storage = await createPopulatedStorage();
    const initialTables = await readTables(storage);
    expect.hasAssertions();

    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      storage.faults.injectFaults(callIndex, 1);

      await expect(runOperation(storage)).rejects.toThrow('Injected fault');

      expect(await readTables(storage)).toEqual(initialTables);
    }
  });

  test('commits no partial change when its rollback fails too', async () => {
    const callCount = await countStorageCalls(runOperation);
    const storage = await createPopulatedStorage();
    const initialTables = await readTables(storage);
    storage.faults.injectFaults(callCount - 1, 2);

    await Promise.allSettled([runOperation(storage), storage.deletedDocuments.purgeDocuments([])]);

    expect(await readTables(storage)).toEqual(initialTables);
  });
});
