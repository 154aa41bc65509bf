import { createTestDevice, createTestStorage } from './test/createTestStorage';

test('eviction keeps the most recently written entries that fit', async () => {
  const { cache } = await createTestStorage();
  for (const key of ['first', 'second', 'third', 'first']) await cache.writeEntry(key, '1234');

  await cache.evictOldestEntries(8);

  const entries = await cache.readEntries(['first', 'second', 'third']);
  expect([...entries.keys()].sort()).toEqual(['first', 'third']);
});

test('a cache that fails to open behaves as an empty one', async () => {
  const { faults, launchStorage } = createTestDevice('cache');
  faults.injectFaults(0, Infinity);
  const { cache } = await launchStorage();

  await cache.writeEntry('key', 'value');

  expect(await cache.readEntries(['key'])).toEqual(new Map());
});
