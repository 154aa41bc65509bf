import { migrateDatabase } from './migrations';
import { createSqlDatabase } from './sqlDatabase';
import { createTestDevice } from './test/createTestStorage';
import { listCallIndices } from './test/storageCalls';

const SCRIPTS = [
  `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')`,
  'ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1',
  'UPDATE notes SET priority = priority + 1',
];

async function createVersionOneDatabase() {
  const { faults } = createTestDevice();
  const database = createSqlDatabase(await faults.openDatabase('documents'));
  await migrateDatabase(database, SCRIPTS.slice(0, 1));
  return { database, faults };
}

test('applies each missing script once', async () => {
  const { database } = await createVersionOneDatabase();

  await migrateDatabase(database, SCRIPTS);
  await migrateDatabase(database, SCRIPTS);

  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', priority: 2 }]);
});

test('rejects the database of a newer app', async () => {
  const { database } = await createVersionOneDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow('user_version (1) must be at most 0');
});

test('keeps the old version, whichever storage call fails', async () => {
  const callIndices = await listCallIndices(await createVersionOneDatabase(), ({ database }) =>
    migrateDatabase(database, SCRIPTS),
  );
  const { database, faults } = await createVersionOneDatabase();

  for (const callIndex of callIndices) {
    faults.injectFaults(callIndex, 1);

    await expect(migrateDatabase(database, SCRIPTS)).rejects.toThrow('Injected fault');

    const rows = await database.queryRows('SELECT * FROM notes, pragma_user_version');
    expect(rows).toEqual([{ text: 'kept', user_version: 1 }]);
  }
});
