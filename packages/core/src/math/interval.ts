/** The closed interval from `min` to `max`. */
export interface Interval {
  readonly min: number;
  readonly max: number;
}

/** Returns NaN or ±Infinity where it is undefined. */
export type RealFunction = (x: number) => number;
