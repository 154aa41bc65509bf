import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../../../dev/fakes/fakeClock';
import { createFaultyDatabases } from '../../../../../dev/fakes/faultyDatabases';
import { createMemoryDatabases } from '../../../../../dev/fakes/memoryDatabases';
import { computeNodeSha256 } from '../../../../../dev/fakes/nodeSha256';
import type { DatabaseName } from '../../services/sqlConnection';
import { openStorage } from '../openStorage';

export const PNG_URI = 'data:image/png;base64,YWJj';
export const NEW_DOCUMENT = { type: 'graph', title: 'Waves', bodyText: 'first body' } as const;

export function createTestDevice(faultyName?: DatabaseName) {
  const openDatabase = createMemoryDatabases();
  const faults = createFaultyDatabases(openDatabase, faultyName);
  const clock = createFakeClock();
  const launchStorage = () =>
    openStorage({
      openDatabase: faults.openDatabase,
      computeSha256: computeNodeSha256,
      clock,
      createId: randomUUID,
    });
  return { clock, faults, openDatabase, launchStorage };
}

export async function createTestStorage() {
  const device = createTestDevice();
  return { ...device, ...(await device.launchStorage()) };
}
