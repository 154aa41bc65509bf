import { describeStorage } from './describeCloud';

test.each([
  [0, 0, 'Nothing in the cloud'],
  [20, 1, '0.1 KB of 1 GB, 1 document in the cloud'],
  [1536, 2, '1.5 KB of 1 GB, 2 documents in the cloud'],
  [25 * 2 ** 20, 40, '25 MB of 1 GB, 40 documents in the cloud'],
])('describes %i bytes in %i documents', (usedBytes, documentCount, expected) => {
  expect(describeStorage({ usedBytes, documentCount, quotaBytes: 2 ** 30 }, true)).toBe(expected);
});
