import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { createFakeBackend, type FakeBackend } from '../../../../../dev/fakes/backend/fakeBackend';
import { createFakeDevice } from '../../../../../dev/fakes/fakeDevice';
import { purchaseSubscription } from '../../../../../test/support/cloudAccount';
import { createTestDevice } from '../../storage/test/createTestStorage';
import { createCloud } from '../createCloud';

export function createBodyText(source: string) {
  const { graph } = EMPTY_BODIES;
  const { expressions } = createGraphContent([source]);
  return serializeDocument({ ...graph, content: { ...graph.content, expressions } });
}

export function parseSource(bodyText: string): string {
  return JSON.parse(bodyText).content.expressions[0].source;
}

/** Starts the production storage and engine. */
export async function launchDevice(
  backend: FakeBackend,
  hardware = { ...createTestDevice(), ...createFakeDevice(backend) },
) {
  const storage = await hardware.launchStorage();
  const { documents, deletedDocuments } = storage;
  const sendHttpRequest = jest.fn(hardware.sendHttpRequest);
  const cloud = createCloud({ ...hardware, sendHttpRequest }, storage.sync);
  const stopEngine = cloud.sync.startEngine();
  await hardware.clock.advanceTime(0);

  return {
    ...hardware,
    ...cloud,
    storage,
    sendHttpRequest,
    async restartApp(changes = {}) {
      stopEngine();
      await hardware.clock.advanceTime(1000);
      return launchDevice(backend, { ...hardware, ...changes });
    },
    createGraph: (source: string, title = 'Lesson') =>
      documents.createDocument({ type: 'graph', title, bodyText: createBodyText(source) }),
    editGraph: (documentId: string, source: string) =>
      documents.saveBody(documentId, { bodyText: createBodyText(source), hasContentChanged: true }),
    readSource: async (documentId: string) => parseSource(await documents.readBodyText(documentId)),
    readBadge: async (documentId: string) => (await documents.findDocument(documentId))?.syncState,
    listDeletedSources: async () => {
      const entries = await deletedDocuments.listDeletedDocuments();
      return Promise.all(
        entries.map(({ id }) => deletedDocuments.readBodyText(id).then(parseSource)),
      );
    },
    listRequests: (method: string) =>
      sendHttpRequest.mock.calls
        .map(([request]) => request)
        .filter((request) => request.method === method),
    /** Passes the requests that match `pattern` to `handleRequest`, which may forward them. */
    mockRequests: (pattern: RegExp, handleRequest) =>
      sendHttpRequest.mockImplementation((request) => {
        const sendRequest = () => hardware.sendHttpRequest(request);
        return pattern.test(`${request.method} ${request.path}`)
          ? handleRequest(sendRequest)
          : sendRequest();
      }),
    restoreRequests: () => sendHttpRequest.mockImplementation(hardware.sendHttpRequest),
  };
}

/** Two devices of one member, which both hold the graph `y=1`. */
export async function createSyncedDevices(backendOptions = {}) {
  const backend = createFakeBackend(backendOptions);
  const phone = await launchDevice(backend);
  const tablet = await launchDevice(backend);
  const membership = await purchaseSubscription(phone.session, backend.ledger);
  const documentId = await phone.createGraph('y=1');
  await phone.sync.enableSync();
  await phone.clock.advanceTime(2000);
  await tablet.sync.linkAccount(membership.credential);
  await tablet.clock.advanceTime(2000);
  phone.sendHttpRequest.mockClear();
  tablet.sendHttpRequest.mockClear();
  const account = backend.accounts.get(membership.accountId);
  return { ...membership, backend, account, phone, tablet, documentId };
}

export async function syncInOrder(...devices: Awaited<ReturnType<typeof launchDevice>>[]) {
  for (const { sync, clock } of devices) {
    await sync.resumeSync();
    // An account change starts a second run.
    await clock.advanceTime(0);
  }
}

/** The phone holds `y=2` and has a conflict with the tablet's `y=3`. */
export async function createConflictingDevices() {
  const setup = await createSyncedDevices();
  const { phone, tablet, documentId } = setup;
  await phone.editGraph(documentId, 'y=2');
  await tablet.editGraph(documentId, 'y=3');
  await syncInOrder(tablet, phone);
  return { ...setup, conflict: await phone.sync.findConflict(documentId) };
}

export async function dropResponse(sendRequest: () => Promise<unknown>) {
  await sendRequest();
}
