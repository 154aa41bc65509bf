import type { RealFunction } from '../../math/interval';

export interface FittedCurve {
  /**
   * Ascending powers for the linear, proportional and polynomial models. Otherwise `[a, b]` of
   * a·e^(bx), a·x^b or a + b·ln(x).
   */
  readonly coefficients: readonly number[];
  /** Works on rescaled x, so it stays accurate where the terms of `coefficients` would cancel. */
  readonly evaluate: RealFunction;
}

/** Relative to the largest |y|. */
const ROUNDING_ERROR_TOLERANCE = 1e-12;

/** Whether `value`, in the units of y, is only floating-point error in data of size `yMagnitude`. */
export function isRoundingError(value: number, yMagnitude: number): boolean {
  return Math.abs(value) <= ROUNDING_ERROR_TOLERANCE * yMagnitude;
}
