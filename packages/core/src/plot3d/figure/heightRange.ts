import { greatest, quantile } from 'd3-array';
import type { Interval } from '../../math/interval';
import { clampNumber, getModulo } from '../../math/scalar';
import type { Point } from '../../math/vector';

const SAMPLE_COUNT = 2000;
/** The steps of the R2 sequence, whose points cover the square evenly and miss lines such as x = y. */
const SAMPLE_STEP: Point = { x: 0.7548776662466927, y: 0.5698402909980532 };
const INITIAL_SEARCH_STEP = 0.02;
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
/** Poles are cut off at a height between these quantiles of the samples. */
const MIN_POLE_QUANTILE = 0.96;
const MAX_POLE_QUANTILE = 0.995;

/** Takes fractions in [0, 1] of the two variables' ranges. */
type UnitSquareFunction = (point: Point) => number;

/** A pattern search for the local maximum near `start`. */
function findPeakValue(getValue: UnitSquareFunction, start: Point): number {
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
  return getValue(peak);
}

function findUpperLimit(
  getValue: UnitSquareFunction,
  samples: readonly Point[],
  poleHeight: number,
): number {
  const values = samples.map(getValue);
  const maxValue = Math.max(...values);
  const peakValue = findPeakValue(getValue, greatest(samples, getValue)!);
  const isPole = peakValue - maxValue > POLE_GROWTH_RATIO * (maxValue - Math.min(...values));
  if (!isPole) return peakValue;
  return clampNumber(
    poleHeight,
    quantile(values, MIN_POLE_QUANTILE)!,
    quantile(values, MAX_POLE_QUANTILE)!,
  );
}

/**
 * The heights worth showing: every finite peak, however narrow, but a pole only up to about
 * ±`poleHeight`. Returns undefined when `getHeight` is defined nowhere.
 */
export function findHeightRange(
  getHeight: UnitSquareFunction,
  poleHeight: number,
): Interval | undefined {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    x: getModulo((index + 1) * SAMPLE_STEP.x, 1),
    y: getModulo((index + 1) * SAMPLE_STEP.y, 1),
  })).filter((point) => Number.isFinite(getHeight(point)));
  if (samples.length === 0) return undefined;

  return {
    min: -findUpperLimit((point) => -getHeight(point), samples, poleHeight),
    max: findUpperLimit(getHeight, samples, poleHeight),
  };
}
