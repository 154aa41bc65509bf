import type { Result } from '../common/result';
import type { Interval, RealFunction } from './interval';
import { estimateLimit, getInitialOffset } from './limit';

export type IntegrationFailure = 'undefined' | 'divergent' | 'inaccurate';
export type Integral = Result<number, IntegrationFailure>;

/** A subinterval, with the estimate for each of its two parts. */
interface Panel extends Interval {
  readonly leftValue: number;
  readonly rightValue: number;
  /** What the parts add to the estimate for the whole. */
  readonly correction: number;
  /** `correction` over that of the parent panel. */
  readonly ratio: number;
  readonly parentRatio: number;
  readonly depth: number;
}

// The five-point Gauss–Legendre rule on [−1, 1]. It never evaluates at an end.
const INNER_NODE = Math.sqrt(5 - 2 * Math.sqrt(10 / 7)) / 3;
const OUTER_NODE = Math.sqrt(5 + 2 * Math.sqrt(10 / 7)) / 3;
const CENTER_WEIGHT = 128 / 225;
const INNER_WEIGHT = (322 + 13 * Math.sqrt(70)) / 900;
const OUTER_WEIGHT = (322 - 13 * Math.sqrt(70)) / 900;

/** On a smooth function, the error is about a thousandth of an accepted correction. */
const RELATIVE_TOLERANCE = 1e-13;
const ABSOLUTE_TOLERANCE = 1e-14;
/** The accepted relative error beside a singularity. */
const SINGULAR_TOLERANCE = 1e-7;
/** In a narrower panel, rounding the positions would distort the values beside a pole. */
const MIN_RELATIVE_WIDTH = 1e-7;
const SPLIT_FRACTION = Math.PI / 6;
const MAX_DEPTH = 60;
const MAX_SPLIT_COUNT = 400;
const RATIO_TOLERANCE = 1e-3;
/** An end value this many times the mean of its panel is a peak that the nodes missed. */
const MAX_END_TO_MEAN_RATIO = 1000;

function applyGaussRule(evaluate: RealFunction, min: number, max: number): number {
  const center = (min + max) / 2;
  const radius = (max - min) / 2;
  const innerSum = evaluate(center - radius * INNER_NODE) + evaluate(center + radius * INNER_NODE);
  const outerSum = evaluate(center - radius * OUTER_NODE) + evaluate(center + radius * OUTER_NODE);
  return (
    radius * (CENTER_WEIGHT * evaluate(center) + INNER_WEIGHT * innerSum + OUTER_WEIGHT * outerSum)
  );
}

/** Off centre, because exact halves of a periodic function can repeat the error of the whole. */
function getSplitPosition(min: number, max: number): number {
  return min + SPLIT_FRACTION * (max - min);
}

function createPanel(
  evaluate: RealFunction,
  { min, max }: Interval,
  estimate: number,
  parent: Pick<Panel, 'correction' | 'ratio' | 'depth'> = { correction: NaN, ratio: NaN, depth: 0 },
): Panel {
  const leftValue = applyGaussRule(evaluate, min, getSplitPosition(min, max));
  const rightValue = applyGaussRule(evaluate, getSplitPosition(min, max), max);
  const correction = leftValue + rightValue - estimate;
  const ratio = correction / parent.correction;
  const depth = parent.depth + 1;
  return { min, max, leftValue, rightValue, correction, ratio, parentRatio: parent.ratio, depth };
}

function hasPeakAtEnd(evaluate: RealFunction, { min, max, leftValue, rightValue }: Panel): boolean {
  const magnitude = Math.abs(leftValue) + Math.abs(rightValue) + ABSOLUTE_TOLERANCE;
  const maxEndValue = (MAX_END_TO_MEAN_RATIO * magnitude) / (max - min);
  return Math.abs(evaluate(min)) > maxEndValue || Math.abs(evaluate(max)) > maxEndValue;
}

function canSplitPanel({ min, max, depth }: Panel): boolean {
  return depth < MAX_DEPTH && max - min > MIN_RELATIVE_WIDTH * Math.abs(max);
}

/** Beside a singularity such as 1/xᵖ, the corrections form a geometric series with ratio 2ᵖ⁻¹. */
function estimateSingularPanel(panel: Panel, tolerance: number): Integral {
  const { leftValue, rightValue, correction, ratio, parentRatio } = panel;
  const ratioDrift = Math.abs(ratio - parentRatio);
  const isGeometric = ratioDrift < RATIO_TOLERANCE * ratio;
  if (isGeometric && ratio > 1 - RATIO_TOLERANCE) return { ok: false, error: 'divergent' };

  const remainder = isGeometric ? (correction * ratio) / (1 - ratio) : 0;
  const error = isGeometric ? (remainder * ratioDrift) / (1 - ratio) : correction;
  return Math.abs(error) <= tolerance
    ? { ok: true, value: leftValue + rightValue + remainder }
    : { ok: false, error: 'inaccurate' };
}

function integrateAdaptively(evaluate: RealFunction, range: Interval): Integral {
  let splitCount = 0;
  let maxMagnitude = 0;

  function integratePanel(panel: Panel): Integral {
    const { min, max, leftValue, rightValue, correction } = panel;
    const magnitude = Math.abs(leftValue) + Math.abs(rightValue);
    if (Number.isNaN(magnitude)) return { ok: false, error: 'undefined' };
    if (magnitude === Infinity || splitCount > MAX_SPLIT_COUNT) {
      return { ok: false, error: 'inaccurate' };
    }

    maxMagnitude = Math.max(maxMagnitude, magnitude);
    const tolerance = RELATIVE_TOLERANCE * maxMagnitude + ABSOLUTE_TOLERANCE;
    if (Math.abs(correction) <= tolerance && !hasPeakAtEnd(evaluate, panel)) {
      return { ok: true, value: leftValue + rightValue };
    }
    if (!canSplitPanel(panel)) {
      return estimateSingularPanel(panel, SINGULAR_TOLERANCE * maxMagnitude);
    }

    splitCount++;
    const middle = getSplitPosition(min, max);
    const left = createPanel(evaluate, { min, max: middle }, leftValue, panel);
    const right = createPanel(evaluate, { min: middle, max }, rightValue, panel);
    // The less accurate part goes first, so that a pole is found before the splits run out.
    const isLeftFirst = Math.abs(left.correction) >= Math.abs(right.correction);
    const first = integratePanel(isLeftFirst ? left : right);
    if (!first.ok) return first;
    const second = integratePanel(isLeftFirst ? right : left);
    return second.ok ? { ok: true, value: first.value + second.value } : second;
  }

  const estimate = applyGaussRule(evaluate, range.min, range.max);
  return integratePanel(createPanel(evaluate, range, estimate));
}

/** The limit comparison test: whether `evaluate` grows at least as fast as 1/(x − `end`). */
function isDivergentAtEnd(evaluate: RealFunction, end: number, otherEnd: number): boolean {
  const estimateMagnitude = (evaluateAtOffset: RealFunction): number =>
    Math.abs(estimateLimit(evaluateAtOffset, getInitialOffset(end, otherEnd), SINGULAR_TOLERANCE));
  const isPole = estimateMagnitude((offset) => evaluate(end + offset)) === Infinity;
  return isPole && estimateMagnitude((offset) => offset * evaluate(end + offset)) > 0;
}

/**
 * Adaptive quadrature, to near machine precision on a smooth function. `evaluate` may be singular
 * at the ends of `range`: split the range at any other pole, hole or jump.
 */
export function integrateFunction(evaluate: RealFunction, range: Interval): Integral {
  const integral = integrateAdaptively(evaluate, range);
  if (integral.ok) return integral;

  // Beside a multiple root of an expanded denominator, the narrowest panels see only cancellation.
  const { min, max } = range;
  const isDivergent = isDivergentAtEnd(evaluate, min, max) || isDivergentAtEnd(evaluate, max, min);
  return isDivergent ? { ok: false, error: 'divergent' } : integral;
}
