import type { CancelTimer, Clock } from '../common/clock';
import type { EnqueueTask } from '../common/taskQueue';

const POLL_INTERVAL_MS = 30_000;
const RETRY_DELAYS_MS = [30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

/** After `stopped`, only `requestRun` starts a run. */
export type RunOutcome = 'completed' | 'failed' | 'stopped';

export interface SyncScheduler {
  /** Resets the backoff, and resolves after a run that starts no earlier than the call. */
  readonly requestRun: () => Promise<void>;
  /** Starts a run within `delayMs`, unless sync is stopped or backing off. */
  readonly scheduleRun: (delayMs: number) => void;
}

/** `runSync` must not reject. It runs as a task of `enqueueTask`, so runs never overlap. */
export function createSyncScheduler(
  clock: Clock,
  enqueueTask: EnqueueTask,
  runSync: () => Promise<RunOutcome>,
): SyncScheduler {
  /** At most one timer for each delay: an earlier timer with that delay is due sooner. */
  const timersByDelay = new Map<number, CancelTimer>();
  let queuedRun: Promise<void> | undefined;
  let failureCount = 0;
  let canSchedule = false;

  function cancelTimers(): void {
    for (const cancelTimer of timersByDelay.values()) cancelTimer();
    timersByDelay.clear();
  }

  function startTimer(delayMs: number): void {
    if (timersByDelay.has(delayMs)) return;
    const cancelTimer = clock.startTimer(() => void queueRun(), delayMs);
    timersByDelay.set(delayMs, cancelTimer);
  }

  async function runAndReschedule(): Promise<void> {
    queuedRun = undefined;
    cancelTimers();
    canSchedule = true;

    const outcome = await runSync();
    if (outcome === 'completed') {
      failureCount = 0;
      startTimer(POLL_INTERVAL_MS);
      return;
    }

    canSchedule = false;
    cancelTimers();
    if (outcome === 'failed') {
      startTimer(RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS);
      failureCount += 1;
    }
  }

  function queueRun(): Promise<void> {
    queuedRun ??= enqueueTask(runAndReschedule);
    return queuedRun;
  }

  return {
    requestRun: () => {
      failureCount = 0;
      return queueRun();
    },
    scheduleRun: (delayMs) => {
      if (canSchedule) startTimer(delayMs);
    },
  };
}
