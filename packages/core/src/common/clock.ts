export type CancelTimer = () => void;

/** The only source of time in core, so that tests control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  readonly getTimeMs: () => number;
  readonly startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}
