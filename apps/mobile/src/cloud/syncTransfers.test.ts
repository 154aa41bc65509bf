import { readThumbnail, writeThumbnail } from '../documents/thumbnailCache';
import { PNG_URI } from '../storage/test/createTestStorage';
import { createBodyText, createSyncedDevices, syncInOrder } from './test/syncTestDevices';

describe('scheduling', () => {
  test('an edit is uploaded a second after it is saved', async () => {
    const { phone, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');

    await phone.clock.advanceTime(1000);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });

  test('an idle device finds a remote edit within 30 s', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await tablet.editGraph(documentId, 'y=2');
    await syncInOrder(tablet);

    await phone.clock.advanceTime(30_000);

    expect(await phone.readSource(documentId)).toBe('y=2');
  });

  test('an idle device sends two requests in 30 s', async () => {
    const { phone } = await createSyncedDevices();

    await phone.clock.advanceTime(30_000);

    expect(phone.sendHttpRequest).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['a timeout', undefined],
    ['a captive portal', { status: 200, bodyText: '<html>Sign in</html>' }],
    ["a proxy's 403", { status: 403, bodyText: 'Forbidden' }],
  ])('%s leaves the edit pending until the retry', async (_name, response) => {
    const { phone, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    phone.mockRequests(/^PUT/, () => response);
    await syncInOrder(phone);
    expect(await phone.readBadge(documentId)).toBe('pending');

    phone.restoreRequests();
    await phone.clock.advanceTime(30_000);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });

  test('a write that is always outdated backs off after three attempts', async () => {
    const { phone, documentId } = await createSyncedDevices();
    const error = {
      code: 'version-mismatch',
      message: '',
      current: { version: 9, isDeleted: false },
    };
    phone.mockRequests(/^PUT/, () => ({ status: 412, bodyText: JSON.stringify(error) }));
    await phone.editGraph(documentId, 'y=2');

    await phone.clock.advanceTime(20_000);

    expect(phone.listRequests('PUT')).toHaveLength(3);
  });

  test('a failing database is reported', async () => {
    const { phone } = await createSyncedDevices();
    phone.faults.injectFaults(0, Infinity);

    await syncInOrder(phone);

    expect(phone.sync.getState().status).toBe('storage-failed');
  });
});

describe('a failure of one document', () => {
  /** The quota has space for the first graph or for the large one, but not for both. */
  async function createRefusedDocument() {
    const largeSource = `y=${'1'.repeat(900)}`;
    const setup = await createSyncedDevices({
      storageQuotaBytes: createBodyText(largeSource).length,
    });
    const largeDocumentId = await setup.phone.createGraph(largeSource, 'Large');
    await syncInOrder(setup.phone);
    return { ...setup, largeDocumentId };
  }

  test('is reported with its title', async () => {
    const { phone } = await createRefusedDocument();

    expect(phone.sync.getState().documentFailures).toMatchObject([
      { title: 'Large', reason: 'quota-exceeded' },
    ]);
  });

  test('is not sent again by later runs', async () => {
    const { phone } = await createRefusedDocument();

    await phone.clock.advanceTime(120_000);

    expect(phone.listRequests('PUT')).toHaveLength(1);
  });

  test('does not block another document', async () => {
    const { phone, documentId } = await createRefusedDocument();
    await phone.editGraph(documentId, 'y=2');

    await syncInOrder(phone);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });

  test('ends when cloud space is freed', async () => {
    const { phone, documentId, largeDocumentId } = await createRefusedDocument();
    await phone.storage.documents.deleteDocument(documentId);

    await phone.clock.advanceTime(60_000);

    expect(await phone.readBadge(largeDocumentId)).toBe('synced');
  });

  test('is no longer reported after the document is deleted', async () => {
    const { phone, largeDocumentId } = await createRefusedDocument();
    await phone.storage.documents.deleteDocument(largeDocumentId);

    await syncInOrder(phone);

    expect(phone.sync.getState().documentFailures).toEqual([]);
  });

  test('that always times out does not block downloads', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    phone.mockRequests(new RegExp(await phone.createGraph('y=9')), () => undefined);
    await tablet.editGraph(documentId, 'y=2');

    await syncInOrder(phone, tablet, phone);

    expect(await phone.readSource(documentId)).toBe('y=2');
  });
});

describe('unreadable documents', () => {
  async function saveOnTablet(bodyText: string) {
    const setup = await createSyncedDevices();
    await setup.tablet.storage.documents.saveBody(setup.documentId, {
      bodyText,
      hasContentChanged: true,
    });
    await syncInOrder(setup.tablet, setup.phone);
    return setup;
  }

  test('a truncated body does not replace the cloud version', async () => {
    const { phone, documentId } = await saveOnTablet('{"formatVersion":1,"type":"gra');

    expect(await phone.readSource(documentId)).toBe('y=1');
  });

  test('a newer format is stored as it is, and the readable version is kept', async () => {
    const bodyText = '{"formatVersion":99,"future":true}';

    const { phone, documentId } = await saveOnTablet(bodyText);

    expect(await phone.storage.documents.readBodyText(documentId)).toBe(bodyText);
    expect(await phone.listDeletedSources()).toEqual(['y=1']);
  });

  test('a document of an unknown type asks for an update', async () => {
    const { phone, tablet, account } = await createSyncedDevices();
    const documentId = await tablet.createGraph('y=2', 'Quiz');
    await syncInOrder(tablet);
    account.entries.get(documentId).document.type = 'quiz';

    await syncInOrder(phone, phone);

    expect(phone.sync.getState().documentFailures).toMatchObject([
      { title: 'Quiz', reason: 'format-outdated' },
    ]);
  });
});

describe('images', () => {
  async function addImageOnTablet() {
    const setup = await createSyncedDevices();
    const { assets, documents } = setup.tablet.storage;
    const assetHash = await assets.saveAsset(PNG_URI);
    const bodyText = JSON.stringify({ formatVersion: 1, content: { assetHash } });
    await documents.saveBody(setup.documentId, { bodyText, hasContentChanged: true });
    return { ...setup, assetHash };
  }

  test('an image arrives with its document', async () => {
    const { phone, tablet, assetHash } = await addImageOnTablet();

    await syncInOrder(tablet, phone);

    expect(await phone.storage.sync.findAsset(assetHash)).toBe(PNG_URI);
  });

  test('a document is not applied while its image arrives corrupted', async () => {
    const { phone, tablet, documentId } = await addImageOnTablet();
    const bodyText = JSON.stringify({ dataUri: 'data:image/png;base64,AAAA' });
    phone.mockRequests(/assets/, () => ({ status: 200, bodyText }));

    await syncInOrder(tablet, phone);

    expect(await phone.readSource(documentId)).toBe('y=1');
  });

  test("the image of a conflict's cloud version survives the cleanup at launch", async () => {
    const { phone, tablet, documentId, assetHash } = await addImageOnTablet();
    await phone.editGraph(documentId, 'y=2');
    await syncInOrder(tablet, phone);

    const { storage } = await phone.restartApp();

    expect(await storage.sync.findAsset(assetHash)).toBe(PNG_URI);
  });

  test('a drawn thumbnail arrives with its document', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const version = { documentId: await phone.createGraph('y=2'), bodyRevision: 1, isDark: false };
    await writeThumbnail(phone.storage.cache, version, 'YWJj');

    await syncInOrder(phone, tablet);

    expect(await readThumbnail(tablet.storage.cache, version)).toBe('YWJj');
  });

  test('a malformed thumbnail does not block its document', async () => {
    const { phone } = await createSyncedDevices();
    const version = { documentId: await phone.createGraph('y=2'), bodyRevision: 1, isDark: false };
    await writeThumbnail(phone.storage.cache, version, 'YW\nJj');

    await syncInOrder(phone);

    expect(await phone.readBadge(version.documentId)).toBe('synced');
  });
});
