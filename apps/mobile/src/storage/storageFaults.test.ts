import { createTestDevice, createTestStorage, NEW_DOCUMENT } from './test/createTestStorage';
import { listCallIndices, readAllTables } from './test/storageCalls';

async function createPopulatedStorage() {
  const storage = await createTestStorage();
  const { documents, deletedDocuments } = storage;
  const documentId = await documents.createDocument(NEW_DOCUMENT);
  await documents.deleteDocument(await documents.createDocument(NEW_DOCUMENT));
  const [{ id: deletedDocumentId }] = await deletedDocuments.listDeletedDocuments();
  return { ...storage, documentId, deletedDocumentId };
}

async function countRowsByTable(device) {
  return (await readAllTables(device)).map((rows) => rows.length);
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
    const callIndices = await listCallIndices(await createPopulatedStorage(), runOperation);
    const storage = await createPopulatedStorage();
    const initialTables = await readAllTables(storage);

    for (const callIndex of callIndices) {
      storage.faults.injectFaults(callIndex, 1);

      await expect(runOperation(storage)).rejects.toThrow('Injected fault');

      expect(await readAllTables(storage)).toEqual(initialTables);
    }
  });

  test('commits no partial change when its rollback fails too', async () => {
    const callIndices = await listCallIndices(await createPopulatedStorage(), runOperation);
    const storage = await createPopulatedStorage();
    const initialTables = await readAllTables(storage);
    storage.faults.injectFaults(callIndices.length - 1, 2);

    await Promise.allSettled([runOperation(storage), storage.deletedDocuments.purgeDocuments([])]);

    expect(await readAllTables(storage)).toEqual(initialTables);
  });
});

describe.each([
  ['the first launch', createTestDevice],
  ['a later launch', createPopulatedStorage],
])('%s', (_name, createDevice) => {
  test('can be repeated, whichever storage call fails', async () => {
    const referenceDevice = await createDevice();
    const callIndices = await listCallIndices(referenceDevice, (device) => device.launchStorage());
    const expectedRowCounts = await countRowsByTable(referenceDevice);

    for (const callIndex of callIndices) {
      const device = await createDevice();
      device.faults.injectFaults(callIndex, 1);
      await Promise.allSettled([device.launchStorage()]);

      await device.launchStorage();

      expect(await countRowsByTable(device)).toEqual(expectedRowCounts);
    }
  });
});
