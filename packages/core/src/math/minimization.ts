import type { Interval, RealFunction } from './interval';

const DEFAULT_HALVING_COUNT = 50;

/**
 * Returns the position of a local minimum in `interval`, no higher than the value at `start`.
 * It only compares values, so `evaluate` may have corners and undefined parts.
 */
export function findMinimum(
  evaluate: RealFunction,
  interval: Interval,
  start: number,
  halvingCount = DEFAULT_HALVING_COUNT,
): number {
  let bestX = start;
  let bestValue = evaluate(start);
  let step = Math.max(start - interval.min, interval.max - start);
  for (let halving = 0; halving < halvingCount; halving++) {
    step /= 2;
    const leftX = Math.max(bestX - step, interval.min);
    const rightX = Math.min(bestX + step, interval.max);
    const leftValue = evaluate(leftX);
    const rightValue = evaluate(rightX);
    if (leftValue < bestValue) {
      bestX = leftX;
      bestValue = leftValue;
    }
    if (rightValue < bestValue) {
      bestX = rightX;
      bestValue = rightValue;
    }
  }
  return bestX;
}
