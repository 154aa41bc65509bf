import { createTestStorage, NEW_DOCUMENT, PNG_URI } from './test/createTestStorage';

async function createReferencedAsset() {
  const storage = await createTestStorage();
  const assetHash = await storage.assets.saveAsset(PNG_URI);
  const bodyText = JSON.stringify({ items: [{ assetHash }] });
  const documentId = await storage.documents.createDocument({ ...NEW_DOCUMENT, bodyText });
  return { ...storage, assetHash, documentId };
}

test('the key of an asset is the SHA-256 of its base64 text', async () => {
  const { assets } = await createTestStorage();

  const hash = await assets.saveAsset('data:image/png;base64,abc');

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('saving an asset again returns the same hash', async () => {
  const { assets, assetHash } = await createReferencedAsset();

  expect(await assets.saveAsset(PNG_URI)).toBe(assetHash);
});

test('a launch keeps the asset of a document', async () => {
  const { assetHash, launchStorage } = await createReferencedAsset();

  const { assets } = await launchStorage();

  expect(await assets.readAssets([assetHash])).toEqual(new Map([[assetHash, PNG_URI]]));
});

test('a launch keeps the asset of a recently deleted document', async () => {
  const { assetHash, documents, documentId, launchStorage } = await createReferencedAsset();
  await documents.deleteDocument(documentId);

  const { assets } = await launchStorage();

  expect(await assets.readAssets([assetHash])).toEqual(new Map([[assetHash, PNG_URI]]));
});

test('a launch deletes an asset that nothing refers to', async () => {
  const { assetHash, documents, documentId, launchStorage } = await createReferencedAsset();
  await documents.saveBody(documentId, { bodyText: '{"items":[]}', hasContentChanged: true });

  const { assets } = await launchStorage();

  expect(await assets.readAssets([assetHash])).toEqual(new Map());
});
