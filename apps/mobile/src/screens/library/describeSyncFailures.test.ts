import { describeSyncFailures } from './describeSyncFailures';

test('groups the documents that failed for the same reason', () => {
  const messages = describeSyncFailures([
    { title: 'Waves', reason: 'quota-exceeded' },
    { title: 'Optics', reason: 'format-outdated' },
    { title: 'Forces', reason: 'quota-exceeded' },
  ]);

  expect(messages).toEqual([
    expect.stringMatching(/^“Waves” and 1 more can’t be synced. Your cloud storage is full/),
    expect.stringMatching(/^“Optics” can’t be synced. .* Update/),
  ]);
});
