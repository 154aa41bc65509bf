import { createEditorStore } from '@app/core/editor/editorStore';
import { createStoreEditor } from '@app/core/sync/storeEditor';
import {
  createBodyText,
  createConflictingDevices,
  createSyncedDevices,
  dropResponse,
  parseSource,
  syncInOrder,
} from './test/syncTestDevices';

describe('edits', () => {
  test('an edit reaches the other device, even from a device whose clock is behind', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await tablet.clock.advanceTime(300_000);
    await tablet.editGraph(documentId, 'y=2');
    await syncInOrder(tablet, phone);
    await phone.editGraph(documentId, 'y=3');

    await syncInOrder(phone, tablet);

    expect(await tablet.readSource(documentId)).toBe('y=3');
  });

  test('a new title reaches the other device', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.storage.documents.renameDocument(documentId, 'Waves');

    await syncInOrder(phone, tablet);

    expect(await tablet.storage.documents.findDocument(documentId)).toMatchObject({
      title: 'Waves',
    });
  });

  test('a view change is not uploaded', async () => {
    const { phone, documentId } = await createSyncedDevices();
    const update = { bodyText: createBodyText('y=1'), hasContentChanged: false };
    await phone.storage.documents.saveBody(documentId, update);

    await syncInOrder(phone);

    expect(phone.listRequests('PUT')).toEqual([]);
  });

  test('an edit made during an upload stays pending', async () => {
    const { phone, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    phone.mockRequests(/^PUT/, (sendRequest) =>
      phone.editGraph(documentId, 'y=3').then(sendRequest),
    );

    await syncInOrder(phone);

    expect(await phone.readBadge(documentId)).toBe('pending');
  });

  test('an edit made during a download is not overwritten', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await tablet.editGraph(documentId, 'y=2');
    phone.mockRequests(/^GET .*documents/, (sendRequest) =>
      phone.editGraph(documentId, 'y=3').then(sendRequest),
    );

    await syncInOrder(tablet, phone);

    expect(await phone.readSource(documentId)).toBe('y=3');
    expect(await phone.readBadge(documentId)).toBe('conflict');
  });

  test('a lost response, a further edit and a restart cause no conflict', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    phone.mockRequests(/^PUT/, dropResponse);
    await syncInOrder(phone);
    await phone.editGraph(documentId, 'y=3');

    await syncInOrder(await phone.restartApp(), tablet);

    expect(await tablet.readSource(documentId)).toBe('y=3');
  });

  test('a write by another device between the pull and the push is a conflict', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    await tablet.editGraph(documentId, 'y=3');
    phone.mockRequests(/^PUT/, (sendRequest) => syncInOrder(tablet).then(sendRequest));

    await syncInOrder(phone);

    expect(await phone.readBadge(documentId)).toBe('conflict');
  });

  test('the same edit on two devices is no conflict', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.editGraph(documentId, 'y=2');
    await tablet.editGraph(documentId, 'y=2');

    await syncInOrder(tablet, phone);

    expect(await phone.readBadge(documentId)).toBe('synced');
  });
});

describe('deletions', () => {
  test('a deletion moves the document to Recently Deleted on the other device', async () => {
    const { phone, tablet, documentId } = await createSyncedDevices();
    await phone.storage.documents.deleteDocument(documentId);

    await syncInOrder(phone, tablet);

    expect(await tablet.storage.documents.listDocuments()).toEqual([]);
    expect(await tablet.listDeletedSources()).toEqual(['y=1']);
  });

  test.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('an edit wins over a deletion when the %s syncs before the %s', async (first, second) => {
    const devices = await createSyncedDevices();
    const { phone, tablet, documentId } = devices;
    await phone.storage.documents.deleteDocument(documentId);
    await tablet.editGraph(documentId, 'y=2');

    await syncInOrder(devices[first], devices[second], devices[first]);

    expect(await phone.readSource(documentId)).toBe('y=2');
  });

  test('deleting a document that has a conflict brings back the cloud version', async () => {
    const { phone, documentId } = await createConflictingDevices();
    await phone.storage.documents.deleteDocument(documentId);

    await syncInOrder(phone);

    expect(await phone.readSource(documentId)).toBe('y=3');
  });
});

describe('conflicts', () => {
  test.each([
    ['mine', 'y=2', 'y=3'],
    ['cloud', 'y=3', 'y=2'],
  ] as const)(
    'keeping %s syncs %s and moves %s to Recently Deleted',
    async (choice, keptSource, discardedSource) => {
      const { phone, tablet, documentId, conflict } = await createConflictingDevices();

      await phone.sync.resolveConflict(conflict, choice);
      await syncInOrder(phone, tablet);

      expect(await phone.readSource(documentId)).toBe(keptSource);
      expect(await tablet.readSource(documentId)).toBe(keptSource);
      expect(await phone.listDeletedSources()).toEqual([discardedSource]);
    },
  );

  test('keeping both syncs the local version as a copy', async () => {
    const { phone, tablet, documentId, conflict } = await createConflictingDevices();

    await phone.sync.resolveConflict(conflict, 'both');
    await syncInOrder(phone, tablet);

    const summaries = await tablet.storage.documents.listDocuments();
    const copy = summaries.find(({ title }) => title === 'Lesson (my copy)');
    expect(await tablet.readSource(copy.id)).toBe('y=2');
    expect(await phone.readSource(documentId)).toBe('y=3');
  });

  test('keeping mine does not overwrite a cloud version that the user has not seen', async () => {
    const { phone, tablet, documentId, conflict } = await createConflictingDevices();
    await tablet.editGraph(documentId, 'y=4');

    await phone.sync.resolveConflict(conflict, 'mine');
    await syncInOrder(tablet, phone);

    expect(parseSource((await phone.sync.findConflict(documentId)).cloud.bodyText)).toBe('y=4');
  });

  test('a choice is refused after a newer cloud version has been downloaded', async () => {
    const { phone, tablet, documentId, conflict } = await createConflictingDevices();
    await tablet.editGraph(documentId, 'y=4');
    await syncInOrder(tablet, phone);

    expect(await phone.sync.resolveConflict(conflict, 'mine')).toBe('outdated');
  });
});

describe('an open editor', () => {
  async function openEditorOnPhone() {
    const setup = await createSyncedDevices();
    const { phone, documentId } = setup;
    const saveContent = jest.fn(({ content }) => phone.editGraph(documentId, content));
    const store = createEditorStore({
      initialContent: 'y=1',
      initialView: 0,
      clock: phone.clock,
      saveContent,
    });
    const closeEditor = phone.editors.registerEditor(
      documentId,
      createStoreEditor(store, parseSource),
    );
    return { ...setup, store, saveContent, closeEditor };
  }

  test('is reloaded when it is clean', async () => {
    const { phone, tablet, documentId, store } = await openEditorOnPhone();
    await tablet.editGraph(documentId, 'y=2');

    await syncInOrder(tablet, phone);

    expect(store.getState().content).toBe('y=2');
  });

  test('is saved before a download, so that its unsaved edit causes a conflict', async () => {
    const { phone, tablet, documentId, store } = await openEditorOnPhone();
    await tablet.editGraph(documentId, 'y=2');
    store.commitEdit(() => 'y=3');

    await syncInOrder(tablet, phone);

    expect(parseSource((await phone.sync.findConflict(documentId)).local.bodyText)).toBe('y=3');
  });

  test('keeps an edit that cannot be saved', async () => {
    const { phone, tablet, documentId, store, saveContent } = await openEditorOnPhone();
    await tablet.editGraph(documentId, 'y=2');
    saveContent.mockRejectedValue(new Error('SQLITE_FULL'));
    store.commitEdit(() => 'y=3');

    await syncInOrder(tablet, phone);

    expect(store.getState().content).toBe('y=3');
  });

  test('still shows the local version when keeping both cannot be stored', async () => {
    const { phone, tablet, documentId, store } = await openEditorOnPhone();
    await tablet.editGraph(documentId, 'y=2');
    store.commitEdit(() => 'y=3');
    await syncInOrder(tablet, phone);
    const conflict = await phone.sync.findConflict(documentId);
    store.subscribe(() => phone.faults.injectFaults(0, 1));

    await expect(phone.sync.resolveConflict(conflict, 'both')).rejects.toThrow('Injected fault');

    expect(store.getState().content).toBe('y=3');
  });

  test('is not reloaded during a drag', async () => {
    const { phone, tablet, documentId, store } = await openEditorOnPhone();
    await tablet.editGraph(documentId, 'y=2');
    store.previewEdit(() => 'y=3');

    await syncInOrder(tablet, phone);

    expect(store.getState().content).toBe('y=3');
  });

  test('defers a remote deletion until it closes', async () => {
    const { phone, tablet, documentId, closeEditor } = await openEditorOnPhone();
    await tablet.storage.documents.deleteDocument(documentId);
    await syncInOrder(tablet, phone);
    expect(await phone.readSource(documentId)).toBe('y=1');

    closeEditor();
    await phone.clock.advanceTime(1000);

    expect(await phone.storage.documents.listDocuments()).toEqual([]);
  });
});
