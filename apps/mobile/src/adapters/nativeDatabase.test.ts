import { openDatabaseAsync } from 'expo-sqlite';
import { openNativeDatabase } from './nativeDatabase';

const mockDatabase = {
  execAsync: jest.fn(async () => undefined),
  runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 7 })),
  getAllAsync: jest.fn(async () => []),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));
jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///cache/' } } }));

test.each([
  ['documents', undefined],
  ['cache', 'file:///cache/'],
] as const)('opens %s.db in the directory %s', async (name, expectedDirectory) => {
  await openNativeDatabase(name);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(`${name}.db`, undefined, expectedDirectory);
});

test('runStatement resolves to the number of changed rows', async () => {
  const connection = await openNativeDatabase('documents');

  expect(await connection.runStatement('DELETE FROM assets')).toBe(2);
});

test('queryRows binds its parameters', async () => {
  const connection = await openNativeDatabase('documents');

  await connection.queryRows('SELECT ?, ?', ['title', 3]);

  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['title', 3]);
});

test('the cache uses a write-ahead log', async () => {
  await openNativeDatabase('cache');

  expect(mockDatabase.execAsync).toHaveBeenCalledWith(expect.stringContaining('WAL'));
});
