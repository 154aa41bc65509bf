import { findAssetHashes } from './assetReferences';

const FIRST_HASH = 'a'.repeat(64);
const SECOND_HASH = 'b'.repeat(64);

test('lists each referenced hash once', () => {
  const items = [FIRST_HASH, SECOND_HASH, FIRST_HASH].map((assetHash) => ({ assetHash }));

  expect(findAssetHashes(JSON.stringify({ items }))).toEqual([FIRST_HASH, SECOND_HASH]);
});

test('ignores user text that looks like a reference', () => {
  const bodyText = JSON.stringify({ text: `"assetHash":"${FIRST_HASH}"` });

  expect(findAssetHashes(bodyText)).toEqual([]);
});
