import { StorageFault } from './faults';
import {
  abortApp,
  launchApp,
  type Device,
  type Environment,
  type SimulatedApp,
} from './simulatedApp';

export type Action = (environment: Environment, app: SimulatedApp, device: Device) => unknown;

export type ActionRunner = ReturnType<typeof createActionRunner>;

/** Starts actions without waiting for them, so that they interleave with sync as time advances. */
export function createActionRunner(environment: Environment) {
  const errors: unknown[] = [];

  async function runTask(device: Device, task: () => unknown) {
    const { launchCount } = device;
    device.isBusy = true;
    try {
      await task();
    } catch (error) {
      if (!(error instanceof StorageFault)) errors.push(error);
    }
    if (device.launchCount === launchCount) device.isBusy = false;
  }

  function restartApp(device: Device) {
    const pendingAbort = abortApp(environment, device);
    void runTask(device, async () => {
      await pendingAbort;
      device.app = await launchApp(environment, device);
    });
  }

  return {
    restartApp,
    /** Launches the app instead when its last launch failed. */
    startAction(device: Device, action: Action) {
      if (device.isBusy) return;
      if (device.app) void runTask(device, () => action(environment, device.app, device));
      else restartApp(device);
    },
    throwFirstError() {
      if (errors.length > 0) throw errors[0];
    },
  };
}
