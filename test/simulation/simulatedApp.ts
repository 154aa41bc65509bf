import type { SecureStorage } from '@app/core/api/client/identityStore';
import type { Clock } from '@app/core/common/clock';
import type { EditorStore } from '@app/core/editor/editorStore';
import { createCloud } from '@app/mobile/src/cloud/createCloud';
import type { OpenDatabase } from '@app/mobile/src/services/sqlConnection';
import { openStorage } from '@app/mobile/src/storage/openStorage';
import type { FakeBackend } from '../../dev/fakes/backend/fakeBackend';
import type { FakeClock } from '../../dev/fakes/fakeClock';
import { computeNodeSha256 } from '../../dev/fakes/nodeSha256';
import type { Content, createEditLog } from './documentModel';
import { createFaultyConnection, createFaultyTransport, type FaultContext } from './faults';

export interface Environment extends FaultContext {
  readonly clock: FakeClock;
  readonly backend: FakeBackend;
  /** Every run has network faults and restarts. Some also have storage or account faults. */
  readonly faultKind: 'network' | 'storage' | 'account';
  readonly editLog: ReturnType<typeof createEditLog>;
}

/** The state that survives a restart, and the running app. */
export interface Device {
  readonly openDatabase: OpenDatabase;
  readonly secureStorage: SecureStorage;
  readonly clockSkewMs: number;
  isConnected: boolean;
  /** A user performs one action at a time. */
  isBusy: boolean;
  /** Incrementing it kills the running app. */
  launchCount: number;
  app?: SimulatedApp;
}

interface SimulatedEditor {
  readonly store: EditorStore<Content, number>;
  readonly unregisterEditor: () => void;
}

export type SimulatedApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts the production storage, session and sync engine on a faulty network and disk. */
export async function launchApp(environment: Environment, device: Device) {
  const { random, backend } = environment;
  const { launchCount } = device;
  const isKilled = () => device.launchCount !== launchCount;
  const sendOverNetwork = createFaultyTransport(backend.sendHttpRequest, environment);
  const clock: Clock = {
    getTimeMs: () => environment.clock.getTimeMs() + device.clockSkewMs,
    startTimer: (callback, delayMs) =>
      environment.clock.startTimer(() => isKilled() || callback(), delayMs),
  };
  const services = {
    clock,
    createId: random.createId,
    createRandomBytes: (length) => Uint8Array.from({ length }, () => random.getInteger(256)),
    computeSha256: computeNodeSha256,
    secureStorage: device.secureStorage,
    sendHttpRequest: async (request) =>
      device.isConnected && !isKilled() ? sendOverNetwork(request) : undefined,
    openDatabase: async (name) =>
      createFaultyConnection(await device.openDatabase(name), environment, isKilled),
  };

  const storage = await openStorage(services);
  const cloud = createCloud(services, storage.sync);
  cloud.sync.startEngine();
  return {
    ...cloud,
    storage,
    clock,
    editor: undefined as SimulatedEditor | undefined,
    unsavedEditIds: [] as number[],
  };
}

/** Loses the open transaction and the edits that only the editor holds, as the OS would. */
export async function abortApp({ editLog }: Environment, device: Device) {
  const { app } = device;
  device.launchCount += 1;
  device.app = undefined;
  if (app?.editor) {
    const { editIds } = app.editor.store.getState().content;
    editLog.discardEdits(app.unsavedEditIds.filter((editId) => editIds.includes(editId)));
  }
  const connection = await device.openDatabase('documents');
  // SAVEPOINT starts a transaction when none is open, so that ROLLBACK cannot fail.
  await connection.executeScript('SAVEPOINT termination; ROLLBACK');
}
