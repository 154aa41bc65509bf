import { DAY_MS } from '@app/core/common/durations';
import type { OpenDatabase } from '@app/mobile/src/services/sqlConnection';
import { migrateDatabase, MIGRATIONS } from '@app/mobile/src/storage/migrations';
import { createSqlDatabase } from '@app/mobile/src/storage/sqlDatabase';
import { createMemorySecureStorage } from '../../dev/fakes/fakeDevice';
import { createMemoryDatabases } from '../../dev/fakes/memoryDatabases';
import { launchApp, type Device, type Environment } from './simulatedApp';

const DEVICE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

/** Shared by all runs, because sql.js does not free the memory of an unused database. */
const DATABASES = Array.from({ length: DEVICE_COUNT }, createMemoryDatabases);

/** Also migrates, so that the first run makes the same calls, and random draws, as a later one. */
async function clearDatabase(openDatabase: OpenDatabase) {
  for (const name of ['documents', 'cache'] as const) {
    await migrateDatabase(createSqlDatabase(await openDatabase(name)), MIGRATIONS[name]);
  }
  const { queryRows, runStatement } = await openDatabase('documents');
  const tables = await queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) await runStatement(`DELETE FROM ${name}`);
}

async function createDevice(environment: Environment, openDatabase: OpenDatabase) {
  await clearDatabase(openDatabase);
  const device: Device = {
    openDatabase,
    secureStorage: createMemorySecureStorage(),
    clockSkewMs: environment.random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS,
    isConnected: true,
    isBusy: false,
    launchCount: 0,
  };
  device.app = await launchApp(environment, device);
  return device;
}

/** Returns fresh installs, each with its app running. */
export async function createDevices(environment: Environment) {
  const devices: Device[] = [];
  for (const openDatabase of DATABASES) devices.push(await createDevice(environment, openDatabase));
  return devices;
}
