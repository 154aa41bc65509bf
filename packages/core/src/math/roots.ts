import { findBoundary, findSignChange } from './bisection';
import type { Interval, RealFunction } from './interval';
import { findMinimum } from './minimization';

export interface RootSearch {
  readonly evaluate: RealFunction;
  readonly range: Interval;
  /** Three or more roots within one of these equal parts of `range` are not all found. */
  readonly intervalCount: number;
  /** Locates a tangential root to 15 digits, where values alone give 8. */
  readonly evaluateDerivative?: RealFunction;
}

/** Rounding error hides a double root within about √ε of its position. */
const ROOT_RESOLUTION = 1e-7;
const ROUNDING_RESOLUTION = 1e-14;
/** Irregular, so that the probes' rounding errors differ. */
const PROBE_FRACTIONS = [0.13, 0.31, 0.57, 0.79, 1];
/** Above this many candidates for each interval, the samples are too sparse to trust. */
const MAX_CANDIDATE_DENSITY = 0.3;
const NOISE_MARGIN = 4;
const ISOLATION_RADIUS_RATIO = 1e-3;
const SNAPPED_DIGIT_COUNT = 3;

/** Returns the magnitude to which tolerances on a position near `x` in `range` are relative. */
function getPositionScale(x: number, range: Interval): number {
  return Math.max(Math.abs(x), Math.min(1, range.max - range.min));
}

/** Returns the spread of the finite values between `x` (excluded) and `x + offset`. */
function measureVariation(evaluate: RealFunction, x: number, offset: number): number {
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (const fraction of PROBE_FRACTIONS) {
    const value = evaluate(x + offset * fraction);
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return Number.isFinite(maxValue - minValue) ? maxValue - minValue : 0;
}

/** Whether the value at `x` is no larger than its variation, rounding included, within `radius`. */
export function isNearZero(evaluate: RealFunction, x: number, radius: number): boolean {
  const magnitude = Math.abs(evaluate(x));
  return (
    magnitude === 0 ||
    magnitude <= NOISE_MARGIN * measureVariation(evaluate, x, radius) ||
    magnitude <= NOISE_MARGIN * measureVariation(evaluate, x, -radius)
  );
}

function isRoot({ evaluate, range }: RootSearch, x: number): boolean {
  return isNearZero(evaluate, x, ROOT_RESOLUTION * getPositionScale(x, range));
}

/** Rejects the sign changes of rounding noise, as in the difference of two coincident curves. */
function isIsolated({ evaluate, range, intervalCount }: RootSearch, x: number): boolean {
  const offset = (range.max - range.min) / intervalCount / Math.E;
  const radius = ISOLATION_RADIUS_RATIO * offset;
  return !isNearZero(evaluate, x - offset, radius) && !isNearZero(evaluate, x + offset, radius);
}

/** Prefers a nearby short decimal that is as good a root: a triple root is found only to 1e-5. */
function snapToDecimal({ evaluate, range, intervalCount }: RootSearch, root: number): number {
  const scale = getPositionScale(root, range);
  const multiplier = 10 ** (SNAPPED_DIGIT_COUNT - Math.floor(Math.log10(scale)));
  const decimal = Math.round(root * multiplier) / multiplier;
  const isNearby = Math.abs(decimal - root) < (range.max - range.min) / intervalCount / 2;
  const isAsGood =
    isNearby &&
    (Math.abs(evaluate(decimal)) <= Math.abs(evaluate(root)) ||
      isNearZero(evaluate, decimal, ROUNDING_RESOLUTION * scale));
  // Adding 0 turns −0 into 0.
  return isAsGood ? decimal + 0 : root;
}

/** A curve and its Taylor polynomial agree, to rounding, on a wide interval around their centre. */
function snapToInteger(search: RootSearch, root: number): number {
  const { evaluate, range, intervalCount } = search;
  // Adding 0 turns −0 into 0.
  const integer = Math.round(root) + 0;
  const offset = Math.abs(integer - root);
  const isSameRoot =
    offset < (range.max - range.min) / intervalCount &&
    evaluate(integer) === 0 &&
    isNearZero(evaluate, (integer + root) / 2, ISOLATION_RADIUS_RATIO * offset);
  return isSameRoot ? integer : root;
}

/** Returns the first of a round number near `candidate`, and `candidate` itself, that is a root. */
function confirmRoot(search: RootSearch, candidate: number): number | undefined {
  const roundNumber = snapToInteger(search, snapToDecimal(search, candidate));
  if (isRoot(search, roundNumber)) return roundNumber;
  return roundNumber !== candidate && isRoot(search, candidate) ? candidate : undefined;
}

/** Returns the root that touches, or the two that cross, where |f| has a minimum near `x`. */
function findRootsAtTurn(search: RootSearch, x: number, step: number): number[] {
  const { evaluate, evaluateDerivative } = search;
  const min = x - step;
  const max = x + step;
  const sign = Math.sign(evaluate(min));
  const turn =
    evaluateDerivative && evaluateDerivative(min) * evaluateDerivative(max) < 0
      ? findSignChange(evaluateDerivative, min, max)
      : findMinimum((position) => sign * evaluate(position), { min, max }, x);
  if (isRoot(search, turn) || !(sign * evaluate(turn) < 0)) return [turn];
  return [findSignChange(evaluate, min, turn), findSignChange(evaluate, turn, max)];
}

/** Returns where the sign or the domain ends between `start` and `end`. */
function findSignEnd(evaluate: RealFunction, start: number, end: number): number {
  const isDefined = (x: number): boolean => !Number.isNaN(evaluate(x));
  if (!isDefined(end)) return findBoundary(isDefined, start, end);
  if (!isDefined(start)) return findBoundary(isDefined, end, start);
  return findSignChange(evaluate, start, end);
}

/** Returns sign changes, domain ends and turns toward zero. Not all of them are roots. */
function findCandidates(search: RootSearch): number[] {
  const { evaluate, range, intervalCount } = search;
  const step = (range.max - range.min) / intervalCount;
  // An irrational offset keeps the samples off round numbers, where roots and holes tend to lie.
  const origin = range.min - step * Math.SQRT1_2;
  const boundaryStarts: number[] = [];
  const turns: number[] = [];
  let previous = evaluate(origin - step);
  let current = evaluate(origin);
  for (let index = 0; index <= intervalCount + 1; index++) {
    const x = origin + index * step;
    const next = evaluate(x + step);
    if (current * next > 0) {
      if (previous / current > 1 && next / current >= 1) turns.push(x);
    } else if ((current || previous) * next < 0 || Number.isNaN(current) !== Number.isNaN(next)) {
      boundaryStarts.push(x);
    }
    previous = current;
    current = next;
  }
  if (boundaryStarts.length + turns.length > MAX_CANDIDATE_DENSITY * intervalCount) return [];

  return boundaryStarts
    .map((x) => findSignEnd(evaluate, x, x + step))
    .concat(turns.flatMap((x) => findRootsAtTurn(search, x, step)));
}

/** Sorts `positions`. Of those that differ only by rounding error, it keeps the one listed first. */
export function deduplicatePositions(positions: readonly number[], range: Interval): number[] {
  const entries = positions.map((x, index) => ({ x, index })).sort((a, b) => a.x - b.x);
  const distinctPositions: number[] = [];
  let previous = -Infinity;
  let keptIndex = 0;
  for (const { x, index } of entries) {
    if (x - previous > ROOT_RESOLUTION * getPositionScale(x, range)) {
      distinctPositions.push(x);
      keptIndex = index;
    } else if (index < keptIndex) {
      distinctPositions[distinctPositions.length - 1] = x;
      keptIndex = index;
    }
    previous = x;
  }
  return distinctPositions;
}

/**
 * Returns the isolated roots in `search.range` in ascending order, each once. Tangential roots and
 * roots at a domain end count. Poles, jumps and intervals on which the function is 0 do not.
 * Returns none for a function that oscillates too fast for `search.intervalCount`.
 */
export function findRoots(search: RootSearch): number[] {
  const { range } = search;
  const margin = ROUNDING_RESOLUTION * Math.max(Math.abs(range.min), Math.abs(range.max));
  const roots = findCandidates(search)
    .flatMap((candidate) => confirmRoot(search, candidate) ?? [])
    .filter((x) => x >= range.min - margin && x <= range.max + margin)
    .filter((x) => isIsolated(search, x));
  return deduplicatePositions(roots, range);
}
