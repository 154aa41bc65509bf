import type { createTestDevice } from './createTestStorage';

type TestDevice = ReturnType<typeof createTestDevice>;

/** Runs `runOperation` without a fault, and returns the index of each storage call that it makes. */
export async function listCallIndices<Device extends Pick<TestDevice, 'faults'>>(
  device: Device,
  runOperation: (device: Device) => Promise<unknown>,
) {
  const initialCallCount = device.faults.getCallCount();
  await runOperation(device);
  const callCount = device.faults.getCallCount() - initialCallCount;
  if (callCount === 0) throw new Error('runOperation made no storage call');
  return Array.from({ length: callCount }, (_, callIndex) => callIndex);
}

/** Resolves to the rows of every table of the documents database. Bypasses the injected faults. */
export async function readAllTables({ openDatabase }: Pick<TestDevice, 'openDatabase'>) {
  const { queryRows } = await openDatabase('documents');
  const tables = await queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  return Promise.all(tables.map(({ name }) => queryRows(`SELECT * FROM ${name}`)));
}
