import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { createTestPhoto } from '@app/core/whiteboard/test/testItems';
import { createTestStorage, PNG_URI } from '../storage/test/createTestStorage';
import { listCallIndices } from '../storage/test/storageCalls';
import { exportDocument } from './exportDocument';
import { prepareImport } from './importDocument';

async function exportBoardWithPhoto() {
  const { assets } = await createTestStorage();
  const assetHash = await assets.saveAsset(PNG_URI);
  const { whiteboard } = EMPTY_BODIES;
  const content = { ...whiteboard.content, items: [createTestPhoto({ assetHash })] };
  const bodyText = serializeDocument({ ...whiteboard, content });
  const file = await exportDocument({ title: 'Board', bodyText, format: 'json' }, { assets });
  return { assetHash, text: file.value.data };
}

function createPickedFile(text: string) {
  return { sizeBytes: text.length, readText: async () => text };
}

test('a file carries its photos to another device', async () => {
  const { assetHash, text } = await exportBoardWithPhoto();
  const { assets } = await createTestStorage();

  await prepareImport(createPickedFile(text), assets);

  expect(await assets.readAssets([assetHash])).toEqual(new Map([[assetHash, PNG_URI]]));
});

test('a photo that does not match its hash is reported as damage', async () => {
  const { text } = await exportBoardWithPhoto();
  const { assets } = await createTestStorage();

  const result = await prepareImport(createPickedFile(text.replace('YWJj', 'YWJk')), assets);

  expect(result).toEqual({ ok: false, error: 'damaged' });
});

test('an oversized file is not read', async () => {
  const { assets } = await createTestStorage();
  const readText = jest.fn();

  await prepareImport({ sizeBytes: 2_000_000_000, readText }, assets);

  expect(readText).not.toHaveBeenCalled();
});

test('an import adds no document, whichever storage call fails', async () => {
  const file = createPickedFile((await exportBoardWithPhoto()).text);
  const importFile = async ({ assets, documents }) =>
    documents.createDocument((await prepareImport(file, assets)).value);
  const callIndices = await listCallIndices(await createTestStorage(), importFile);
  const storage = await createTestStorage();

  for (const callIndex of callIndices) {
    storage.faults.injectFaults(callIndex, 1);

    await expect(importFile(storage)).rejects.toThrow('Injected fault');

    expect(await storage.documents.listDocuments()).toEqual([]);
  }
});
