import { createTestStorage, NEW_DOCUMENT, PNG_URI } from './test/createTestStorage';

async function createReferencedAsset() {
  const storage = await createTestStorage();
  const assetHash = await storage.assets.saveAsset(PNG_URI);
  const bodyText = JSON.stringify({ items: [{ assetHash }] });
  const documentId = await storage.documents.createDocument({ ...NEW_DOCUMENT, bodyText });
  return { ...storage, assetHash, documentId };
}

test('the key of an asset is the SHA-256 of its data URI', async () => {
  const { assets } = await createTestStorage();

  const hash = await assets.saveAsset(PNG_URI);

  expect(hash).toBe('763b16475bf5f6c9bd2c79335ec790cd368103c61e6f4f21db6d1125d27a57d3');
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
