import { eraseCloudData, listCloudDocuments } from '../../../../dev/fakes/backend/backendState';
import { createFakeBackend } from '../../../../dev/fakes/backend/fakeBackend';
import { createMemorySecureStorage } from '../../../../dev/fakes/fakeDevice';
import { purchaseSubscription } from '../../../../test/support/cloudAccount';
import {
  createConflictingDevices,
  createSyncedDevices,
  launchDevice,
  syncInOrder,
} from './test/syncTestDevices';

describe('turning sync on and off', () => {
  test('a fresh install sends no request', async () => {
    const device = await launchDevice(createFakeBackend());
    await device.createGraph('y=1');

    await device.clock.advanceTime(600_000);

    expect(device.sendHttpRequest).not.toHaveBeenCalled();
  });

  test('a non-member cannot turn sync on', async () => {
    const { sync } = await launchDevice(createFakeBackend());

    expect(await sync.enableSync()).toMatchObject({ error: { code: 'membership-required' } });
    expect(sync.getState().status).toBe('off');
  });

  test('while sync is off, an edit stays local', async () => {
    const { phone, documentId } = await createSyncedDevices();
    await phone.sync.disableSync();
    await phone.editGraph(documentId, 'y=2');

    await phone.clock.advanceTime(60_000);

    expect(await phone.readBadge(documentId)).toBe('local');
    expect(phone.sendHttpRequest).not.toHaveBeenCalled();
  });

  test('turning sync off during a run stops the remaining uploads', async () => {
    const { phone } = await createSyncedDevices();
    await Promise.all(Array.from({ length: 20 }, () => phone.createGraph('y=2')));
    phone.mockRequests(/^PUT/, (sendRequest) => phone.sync.disableSync().then(sendRequest));

    await syncInOrder(phone);

    expect(phone.listRequests('PUT').length).toBeLessThan(10);
    expect(phone.sync.getState().status).toBe('off');
  });

  test('a remote edit made while sync was off is no conflict', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.sync.disableSync();
    await tablet.editGraph(documentId, 'y=2');

    await phone.sync.enableSync();
    await syncInOrder(tablet, phone);

    expect(await phone.readSource(documentId)).toBe('y=2');
  });
});

describe('when the membership ends during an upload', () => {
  async function expireDuringUpload() {
    const setup = await createSyncedDevices();
    const { backend, phone, storeAccount, documentId } = setup;
    await phone.editGraph(documentId, 'y=2');
    phone.mockRequests(/^PUT/, (sendRequest) => {
      backend.ledger.expirePurchases(storeAccount);
      return sendRequest();
    });
    await syncInOrder(phone);
    phone.restoreRequests().mockClear();
    return setup;
  }

  test('the 403 stops sync', async () => {
    const { phone } = await expireDuringUpload();

    await phone.clock.advanceTime(3_600_000);

    expect(phone.sync.getState().status).toBe('membership-required');
    expect(phone.sendHttpRequest).not.toHaveBeenCalled();
  });

  test('a renewal resumes sync', async () => {
    const { backend, phone, storeAccount, documentId } = await expireDuringUpload();
    backend.ledger.renewPurchases(storeAccount);

    await phone.session.refreshAccount();
    await phone.clock.advanceTime(0);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });

  test('downloading the cloud copies keeps the unsynced edit', async () => {
    const { phone, documentId } = await expireDuringUpload();

    await phone.sync.downloadCloudCopies();

    expect(await phone.readSource(documentId)).toBe('y=2');
  });

  test('downloading the cloud copies brings back a document deleted since', async () => {
    const { phone, documentId } = await expireDuringUpload();
    await phone.storage.documents.deleteDocument(documentId);

    const result = await phone.sync.downloadCloudCopies();

    expect(result).toEqual({ ok: true, value: 1 });
    expect(await phone.readSource(documentId)).toBe('y=1');
  });
});

describe('a new epoch', () => {
  test('after a purge, the documents are uploaded again', async () => {
    const { backend, account, phone } = await createSyncedDevices();
    eraseCloudData(backend, account);

    await syncInOrder(phone);

    expect(listCloudDocuments(account)).toHaveLength(1);
  });

  test("a purge moves a conflict's cloud version to Recently Deleted", async () => {
    const { backend, account, phone } = await createConflictingDevices();
    eraseCloudData(backend, account);

    await syncInOrder(phone);

    expect(await phone.listDeletedSources()).toEqual(['y=3']);
  });

  test.each(['deleteCloudData', 'deleteAccount'])(
    '%s leaves every device with sync off and its documents',
    async (command) => {
      const { phone, tablet, documentId } = await createSyncedDevices();

      await phone.session[command]();
      await syncInOrder(tablet);

      expect([await phone.readBadge(documentId), await tablet.readBadge(documentId)]).toEqual([
        'local',
        'local',
      ]);
      expect(tablet.sync.getState()).toMatchObject({ status: 'off', isRevoked: true });
      expect([...phone.listRequests('PUT'), ...tablet.listRequests('PUT')]).toEqual([]);
    },
  );
});

describe('a change of identity', () => {
  test('a database restored without its identity keeps its documents as local ones', async () => {
    const { phone, documentId } = await createSyncedDevices();

    const newPhone = await phone.restartApp({ secureStorage: createMemorySecureStorage() });

    expect(await newPhone.readBadge(documentId)).toBe('local');
  });

  test('a locked keychain does not reset the sync metadata', async () => {
    const { phone, documentId } = await createSyncedDevices();
    jest.spyOn(phone.secureStorage, 'readValue').mockRejectedValue(new Error('Locked'));

    const restartedPhone = await phone.restartApp();

    expect(await restartedPhone.readBadge(documentId)).toBe('synced');
  });

  test("linking takes the old account's newest documents into the new account", async () => {
    const { backend, phone, tablet } = await createSyncedDevices();
    const otherDevice = await launchDevice(backend);
    const { credential } = await purchaseSubscription(otherDevice.session, backend.ledger);
    const documentId = await tablet.createGraph('y=2');
    await syncInOrder(tablet);

    await phone.sync.linkAccount(credential);
    await syncInOrder(phone);

    await otherDevice.sync.downloadCloudCopies();
    expect(await otherDevice.readSource(documentId)).toBe('y=2');
  });
});
