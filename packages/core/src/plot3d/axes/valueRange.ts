import { maxIndex, min, quantile } from 'd3-array';
import type { Interval } from '../../math/interval';
import { clampNumber, getModulo } from '../../math/scalar';
import type { Point } from '../../math/vector';

const SAMPLE_COUNT = 2000;
/** The steps of the R2 sequence, whose points cover the square evenly and miss lines such as x = y. */
const SAMPLE_STEP: Point = { x: 0.7548776662466927, y: 0.5698402909980532 };
const SAMPLE_POINTS: readonly Point[] = Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
  x: getModulo((index + 1) * SAMPLE_STEP.x, 1),
  y: getModulo((index + 1) * SAMPLE_STEP.y, 1),
}));
const INITIAL_SEARCH_STEP = 0.04;
const SEARCH_ITERATION_COUNT = 60;
const SEARCH_STEP_RATIO = 0.7;
const SEARCH_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
/** A maximum is a pole when the search raises it by this many times the spread of the samples. */
const POLE_GROWTH_RATIO = 2;
/** A pole is cut off between these quantiles of the samples. */
const MIN_POLE_QUANTILE = 0.96;
const MAX_POLE_QUANTILE = 0.995;
/** A slope is cut off above this quantile of the samples, so that part of it remains. */
const MIN_SLOPE_QUANTILE = 0.25;

/** Takes fractions in [0, 1] of the two variables' ranges. */
type UnitSquareFunction = (point: Point) => number;

/** The preferred magnitudes at which a range ends when the function has no finite peak. */
export interface Cutoffs {
  readonly pole: number;
  /** For a function that is still rising at the border of the square. Infinity includes it all. */
  readonly slope: number;
}

/** A pattern search for the local maximum near `start`. */
function findPeak(getValue: UnitSquareFunction, start: Point): Point {
  let peak = start;
  for (let iteration = 0; iteration < SEARCH_ITERATION_COUNT; iteration++) {
    const step = INITIAL_SEARCH_STEP * SEARCH_STEP_RATIO ** iteration;
    for (const { x, y } of SEARCH_DIRECTIONS) {
      const candidate = {
        x: clampNumber(peak.x + x * step, 0, 1),
        y: clampNumber(peak.y + y * step, 0, 1),
      };
      if (getValue(candidate) > getValue(peak)) peak = candidate;
    }
  }
  return peak;
}

function isOnBorder({ x, y }: Point): boolean {
  return x === 0 || x === 1 || y === 0 || y === 1;
}

function findUpperLimit(getValue: UnitSquareFunction, cutoffs: Cutoffs): number {
  // d3's statistics ignore NaN.
  const values = SAMPLE_POINTS.map(getValue).map((value) => (Number.isFinite(value) ? value : NaN));
  const maxValueIndex = maxIndex(values);
  if (maxValueIndex === -1) return -Infinity;

  const maxValue = values[maxValueIndex]!;
  const peak = findPeak(getValue, SAMPLE_POINTS[maxValueIndex]!);
  const peakValue = getValue(peak);
  const getQuantile = (fraction: number): number => quantile(values, fraction)!;
  const isPole = peakValue - maxValue > POLE_GROWTH_RATIO * (maxValue - min(values)!);
  if (isPole) {
    return clampNumber(
      cutoffs.pole,
      getQuantile(MIN_POLE_QUANTILE),
      getQuantile(MAX_POLE_QUANTILE),
    );
  }
  return isOnBorder(peak)
    ? clampNumber(cutoffs.slope, getQuantile(MIN_SLOPE_QUANTILE), peakValue)
    : peakValue;
}

/**
 * The values to show: the highest and lowest finite peaks, and poles and slopes up to `cutoffs`.
 * The result has `min > max` when `getValue` is defined nowhere.
 */
export function findValueRange(getValue: UnitSquareFunction, cutoffs: Cutoffs): Interval {
  return {
    min: -findUpperLimit((point) => -getValue(point), cutoffs),
    max: findUpperLimit(getValue, cutoffs),
  };
}
