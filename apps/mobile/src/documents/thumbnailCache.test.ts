import { createTestStorage } from '../storage/test/createTestStorage';
import { readThumbnail, writeThumbnail } from './thumbnailCache';

const STORED_VERSION = { documentId: 'waves', bodyRevision: 3, isDark: false };

test.each([
  { difference: {}, expectedBase64: 'cG5n' },
  { difference: { bodyRevision: 4 }, expectedBase64: undefined },
  { difference: { isDark: true }, expectedBase64: undefined },
  { difference: { documentId: 'tides' }, expectedBase64: undefined },
])('a read that differs by $difference gives $expectedBase64', async (testCase) => {
  const { cache } = await createTestStorage();
  await writeThumbnail(cache, STORED_VERSION, 'cG5n');

  const base64 = await readThumbnail(cache, { ...STORED_VERSION, ...testCase.difference });

  expect(base64).toBe(testCase.expectedBase64);
});
