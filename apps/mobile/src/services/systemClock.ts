import type { Clock } from '@app/core/common/clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
