import { nice } from 'd3-array';
import type { Interval } from '../../math/interval';
import { MAX_COORDINATE, validateAxisRange } from '../plot3dSettings';

const ROUNDING_STEP_COUNT = 12;
/** Keeps rounding error, as in 2.0000001, from extending a range by a whole step. */
const ROUNDING_TOLERANCE = 1e-3;

/** Extends `range` to round numbers. Returns undefined when no axis can have the result. */
export function roundAxisRange(range: Interval): Interval | undefined {
  const start = Math.max(range.min, -MAX_COORDINATE);
  const end = Math.min(range.max, MAX_COORDINATE);
  const tolerance = ROUNDING_TOLERANCE * (end - start);
  const [min, max] = nice(start + tolerance, end - tolerance, ROUNDING_STEP_COUNT);
  // Adding 0 turns −0, which JSON does not preserve, into 0.
  const rounded = { min: min + 0, max: max + 0 };
  return validateAxisRange(rounded) === undefined ? rounded : undefined;
}
