import assert from 'node:assert/strict';
import type { FakeAccount } from '../../dev/fakes/backend/backendState';
import { createFakeBackend } from '../../dev/fakes/backend/fakeBackend';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { purchaseSubscription } from '../support/cloudAccount';
import { createAccountFaults, MAX_FAULT_DURATION_MS } from './accountFaults';
import { createActionRunner, type Action, type ActionRunner } from './actionRunner';
import { createDevices } from './createDevices';
import { createEditLog } from './documentModel';
import { assertNoLostEdits, findDivergence } from './invariants';
import { createRandom } from './random';
import { abortApp, type Device, type Environment } from './simulatedApp';
import * as user from './userActions';

const STEP_COUNT = 100;
const MAX_STEP_INTERVAL_MS = 1500;
const RESTART_PROBABILITY = 0.04;
const CONVERGENCE_ROUND_MS = 15_000;
const MAX_CONVERGENCE_ROUND_COUNT = 100;

const resumeSync: Action = (_environment, { sync }) => void sync.resumeSync();

const enableSync: Action = (_environment, { sync }) =>
  sync.getState().status === 'off' && sync.enableSync();

const toggleConnection: Action = (environment, app, device) => {
  device.isConnected = environment.random.getBoolean(0.6);
  resumeSync(environment, app, device);
};

const ACTION_WEIGHTS: [Action, number][] = [
  [user.editDocument, 24],
  [resumeSync, 24],
  [user.closeEditor, 10],
  [user.resolveConflict, 10],
  [toggleConnection, 6],
  [enableSync, 6],
  [user.createDocument, 4],
  [user.openEditor, 4],
  [user.changeView, 4],
  [user.replaceImage, 4],
  [user.deleteDocument, 3],
  [(_environment, { sync }) => sync.disableSync(), 1],
  [(_environment, { sync }) => sync.downloadCloudCopies(), 1],
];
const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));

function createEnvironment(seed: number): Environment {
  const random = createRandom(seed);
  const clock = createFakeClock();
  return {
    random,
    clock,
    backend: createFakeBackend({ clock, createId: random.createId }),
    editLog: createEditLog(),
    faultKind: random.pickItem(['network', 'network', 'storage', 'account'] as const),
    rates: { network: 0, storageDelay: 0, storageFailure: 0 },
  };
}

/** Links the devices to one member's account, which holds one document. */
async function setUpAccount(environment: Environment, [{ app }, ...otherDevices]: Device[]) {
  const { accountId, storeAccount, credential } = await purchaseSubscription(
    app.session,
    environment.backend.ledger,
  );
  await user.createDocument(environment, app);
  await app.sync.enableSync();
  await app.sync.resumeSync();
  for (const device of otherDevices) await device.app.sync.linkAccount(credential);
  await environment.clock.advanceTime(0);
  return { account: environment.backend.accounts.get(accountId), storeAccount };
}

async function runRandomSteps(
  environment: Environment,
  devices: Device[],
  runner: ActionRunner,
  actions: Action[],
) {
  const { random, clock, rates, faultKind } = environment;
  rates.network = random.pickItem([0.02, 0.06, 0.12]);
  rates.storageDelay = random.pickItem([0, 0.02, 0.08]);
  rates.storageFailure = faultKind === 'storage' ? 0.01 : 0;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    if (random.getBoolean(RESTART_PROBABILITY)) runner.restartApp(device);
    else runner.startAction(device, random.pickItem(actions));
    await clock.advanceTime(random.getInteger(MAX_STEP_INTERVAL_MS));
  }
  Object.assign(rates, { network: 0, storageDelay: 0, storageFailure: 0 });
  if (faultKind === 'account') await clock.advanceTime(MAX_FAULT_DURATION_MS);
}

const finishWork: Action = async (environment, app, device) => {
  device.isConnected = true;
  await user.closeEditor(environment, app);
  await enableSync(environment, app, device);
  await user.resolveConflict(environment, app);
  await app.sync.resumeSync();
};

async function waitForConvergence(
  { clock }: Environment,
  devices: Device[],
  runner: ActionRunner,
  account: FakeAccount,
) {
  let divergence: string | undefined;
  for (let roundIndex = 0; roundIndex < MAX_CONVERGENCE_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) runner.startAction(device, finishWork);
    await clock.advanceTime(CONVERGENCE_ROUND_MS);
    runner.throwFirstError();

    const divergences = await Promise.all(
      devices.map(({ app, isBusy }) =>
        app && !app.editor && !isBusy ? findDivergence(app, account) : 'A device is busy',
      ),
    );
    divergence = divergences.find(Boolean);
    if (divergence === undefined) return;
  }
  assert.fail(`No convergence: ${divergence}`);
}

/** Rejects when an edit is lost, a conflict is false or the devices do not converge. Not reentrant. */
export async function runSimulation(seed: number) {
  const environment = createEnvironment(seed);
  const runner = createActionRunner(environment);
  const devices = await createDevices(environment);

  try {
    const { account, storeAccount } = await setUpAccount(environment, devices);
    const faults =
      environment.faultKind === 'account' ? createAccountFaults(account, storeAccount) : [];
    await runRandomSteps(environment, devices, runner, [...ACTIONS, ...faults]);
    await waitForConvergence(environment, devices, runner, account);
    assertNoLostEdits(environment, account);
  } finally {
    for (const device of devices) await abortApp(environment, device);
  }
}
