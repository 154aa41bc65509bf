export interface ServerClock {
  /** Milliseconds since the Unix epoch. */
  readonly getTimeMs: () => number;
}

export const systemClock: ServerClock = { getTimeMs: Date.now };
