import {
  createConflictingDevices,
  createSyncedDevices,
  dropResponse,
  parseSource,
  syncInOrder,
} from '../../cloud/test/syncTestDevices';
import { listCallIndices, readAllTables } from '../test/storageCalls';

describe.each(['mine', 'cloud', 'both'] as const)('resolving a conflict with %s', (choice) => {
  async function createConflictingPhone() {
    const { phone, conflict } = await createConflictingDevices();
    return { ...phone, resolveConflict: () => phone.sync.resolveConflict(conflict, choice) };
  }

  test('rejects and changes nothing, whichever storage call fails', async () => {
    const callIndices = await listCallIndices(await createConflictingPhone(), (device) =>
      device.resolveConflict(),
    );
    const phone = await createConflictingPhone();
    const initialTables = await readAllTables(phone);

    for (const callIndex of callIndices) {
      phone.faults.injectFaults(callIndex, 1);

      await expect(phone.resolveConflict()).rejects.toThrow('Injected fault');

      expect(await readAllTables(phone)).toEqual(initialTables);
    }
  });
});

async function restartWithTruncatedColumn(device, tableName: string, columnName: string) {
  const connection = await device.openDatabase('documents');
  await connection.runStatement(
    `UPDATE ${tableName} SET ${columnName} = substr(${columnName}, 1, 20)`,
  );
  return device.restartApp();
}

describe('a corrupt unanswered write', () => {
  async function createCorruptWrite() {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    phone.mockRequests(/^PUT/, dropResponse);
    await syncInOrder(phone);
    const restartedPhone = await restartWithTruncatedColumn(phone, 'sync_writes', 'write_json');
    return { phone: restartedPhone, tablet, documentId };
  }

  test('does not stop the download of another document', async () => {
    const { phone, tablet } = await createCorruptWrite();
    const otherDocumentId = await tablet.createGraph('y=5');

    await syncInOrder(tablet, phone);

    expect(await phone.readSource(otherDocumentId)).toBe('y=5');
  });

  test('does not leave its document pending', async () => {
    const { phone, documentId } = await createCorruptWrite();

    await syncInOrder(phone);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });
});

test('the corrupt cloud version of a conflict is downloaded again', async () => {
  const { phone, documentId } = await createConflictingDevices();
  const restartedPhone = await restartWithTruncatedColumn(phone, 'sync_conflicts', 'cloud_json');

  await syncInOrder(restartedPhone);

  const { local, cloud } = await restartedPhone.sync.findConflict(documentId);
  expect([local.bodyText, cloud.bodyText].map(parseSource)).toEqual(['y=2', 'y=3']);
});
