import type { Clock } from '@app/core/common/clock';
// An immediate runs after the microtask queue is empty, however long a promise chain is.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

interface Timer {
  readonly dueTimeMs: number;
  readonly callback: () => void;
}

export interface FakeClock extends Clock {
  /** Runs the timers that become due, in order, and lets promises settle after each. */
  readonly advanceTime: (durationMs: number) => Promise<void>;
}

export function createFakeClock(startTimeMs = Date.UTC(2027, 0, 1)): FakeClock {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;

  function findDueTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .sort((a, b) => a.dueTimeMs - b.dueTimeMs)
      .find((timer) => timer.dueTimeMs <= endTimeMs);
  }

  return {
    getTimeMs: () => timeMs,
    startTimer: (callback, delayMs) => {
      const timer = { dueTimeMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime: async (durationMs) => {
      const endTimeMs = timeMs + durationMs;
      await flushMicrotasks();
      for (let timer = findDueTimer(endTimeMs); timer; timer = findDueTimer(endTimeMs)) {
        timers.delete(timer);
        timeMs = timer.dueTimeMs;
        timer.callback();
        await flushMicrotasks();
      }
      timeMs = endTimeMs;
    },
  };
}
