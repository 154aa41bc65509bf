/** The closed interval from `min` to `max`. */
export interface Interval {
  readonly min: number;
  readonly max: number;
}

export const UNIT_INTERVAL: Interval = { min: 0, max: 1 };
export const UNBOUNDED_INTERVAL: Interval = { min: -Infinity, max: Infinity };
/** Contains no number, and leaves any interval that it is merged with unchanged. */
export const EMPTY_INTERVAL: Interval = { min: Infinity, max: -Infinity };

/** Returns NaN or ±Infinity where it is undefined. */
export type RealFunction = (x: number) => number;
