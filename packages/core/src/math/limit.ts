import { pairs } from 'd3-array';
import { findFraction } from './fraction';
import type { RealFunction } from './interval';
import { clampNumber } from './scalar';

/** As a fraction of the position's scale. No sample is on a round number or in step with sin(1/x). */
export const INITIAL_OFFSET_RATIO = Math.E / 20;
/** Irrational, because halving the distance to one root of sin(1/x) lands on another. */
const NEIGHBOR_OFFSET_RATIO = Math.sqrt(0.2);
const HALVING_COUNT = 36;
const MAX_EXTRAPOLATION_ORDER = 6;
const MIN_RELATIVE_ERROR = 1e-9;
/** Cancellation leaves few digits at a hole of a high-degree quotient. */
const NOISY_TOLERANCE_FACTOR = 100;
const RECENT_VALUE_COUNT = 6;
const MIN_FINITE_VALUE_COUNT = 3;
/** An infinite limit needs this many steps in one direction that do not shrink. */
const MIN_DIVERGENT_STEP_COUNT = 7;
const MIN_DIVERGENT_VALUE_COUNT = MIN_DIVERGENT_STEP_COUNT + 2;
const SHRINKING_STEP_PENALTY = 3;
/** Steps toward a logarithmic pole are equal, up to the slope of the remaining terms. */
const MIN_DIVERGENT_RATIO = 0.995;
/** A step that is smaller than this fraction of the one before is rounding noise. */
const MIN_STEADY_RATIO = 1e-3;
const MAX_CONVERGENT_RATIO = 0.9;
const RATIO_TOLERANCE = 1e-3;
const MAX_ENVELOPE_RATIO = 1e-3;

/** Rounds an estimate to 0 if it is no farther from 0 than `error`. */
function snapToZero(estimate: number, error: number): number {
  return Math.abs(estimate) <= error ? 0 : estimate;
}

/** Replaces an estimate by a simple fraction within `error`, so that it can be shown exactly. */
export function snapToFraction(estimate: number, error: number): number {
  const fraction = findFraction(estimate, error);
  return snapToZero(fraction ? fraction.numerator / fraction.denominator : estimate, error);
}

function getLast(values: readonly number[]): number {
  return values[values.length - 1] ?? NaN;
}

function getSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Richardson extrapolation. It stops on converging, before cancellation spoils the values. */
function estimateSmoothLimit(
  values: readonly number[],
  relativeTolerance: number,
): number | undefined {
  const estimates = new Array<number>(MAX_EXTRAPOLATION_ORDER).fill(NaN);
  const changes = estimates.slice();
  let best: { limit: number; error: number; value: number } | undefined;
  for (const value of values) {
    // While the steps grow there is nothing to extrapolate, which makes a pole cheap to examine.
    const isGrowing = Math.abs((value - (estimates[0] ?? NaN)) / (changes[0] ?? NaN)) >= 1;
    const orderCount = isGrowing ? 1 : MAX_EXTRAPOLATION_ORDER;
    const tolerance = relativeTolerance * Math.abs(value);
    const previousBest = best;
    let estimate = value;
    for (let order = 0; order < orderCount; order++) {
      const change = estimate - (estimates[order] ?? NaN);
      if (change <= tolerance && change >= -tolerance) {
        // Two successive changes, because one can be small by chance.
        const error = Math.abs(change) + Math.abs(changes[order] ?? NaN);
        if (error <= tolerance && error < (best?.error ?? Infinity)) {
          best = { limit: estimate, error, value };
        }
      }
      estimates[order] = estimate;
      changes[order] = change;
      estimate += change / ((2 << order) - 1);
    }
    if (best && best === previousBest) break;
  }
  return best && snapToFraction(best.limit, best.error + MIN_RELATIVE_ERROR * Math.abs(best.value));
}

/** Recognizes convergence like that of √h, whose steps shrink by a constant ratio. */
function estimateGeometricLimit(values: readonly number[]): number | undefined {
  if (values.length < RECENT_VALUE_COUNT) return undefined;

  const steps = pairs(values.slice(-RECENT_VALUE_COUNT), (a, b) => b - a);
  const ratios = pairs(steps, (a, b) => b / a);
  const ratio = getLast(ratios);
  const isConstant = getSpread(ratios) < RATIO_TOLERANCE;
  if (!isConstant || Math.abs(ratio) > MAX_CONVERGENT_RATIO) return undefined;

  const remainder = (getLast(steps) * ratio) / (1 - ratio);
  return snapToZero(getLast(values) + remainder, Math.abs(remainder));
}

/** Recognizes convergence like that of h·sin(1/h), which oscillates inside a shrinking envelope. */
function estimateOscillatingLimit(values: readonly number[]): number | undefined {
  const middleIndex = values.length / 2;
  const firstSpread = getSpread(values.slice(0, RECENT_VALUE_COUNT));
  const middleSpread = getSpread(values.slice(middleIndex - RECENT_VALUE_COUNT, middleIndex));
  const lastSpread = getSpread(values.slice(-RECENT_VALUE_COUNT));
  const isShrinking =
    lastSpread > 0 && lastSpread < MAX_ENVELOPE_RATIO * middleSpread && middleSpread < firstSpread;
  return isShrinking ? snapToZero(getLast(values), lastSpread) : undefined;
}

/** Looks for steady growth that lasts until the values end, overflow or turn into rounding noise. */
function detectDivergence(
  values: readonly number[],
): { limit: number; endIndex: number } | undefined {
  let growthCount = 0;
  let step = NaN;
  for (let index = 1; index <= values.length; index++) {
    const nextStep = (values[index] ?? NaN) - (values[index - 1] ?? NaN);
    const ratio = nextStep / step;
    const isSteady = ratio > MIN_STEADY_RATIO && ratio < Infinity;
    const hasOverflowed = ratio === Infinity && growthCount > 0;
    if (hasOverflowed || (!isSteady && growthCount >= MIN_DIVERGENT_STEP_COUNT)) {
      return { limit: step * Infinity, endIndex: index };
    }
    const increment = ratio >= MIN_DIVERGENT_RATIO ? 1 : -SHRINKING_STEP_PENALTY;
    growthCount = isSteady ? Math.max(0, growthCount + increment) : 0;
    step = nextStep;
  }
  return undefined;
}

/** Returns the signed offset from which to approach `position`, on the side of `neighbor`. */
export function getInitialOffset(position: number, neighbor: number): number {
  const maxOffset = INITIAL_OFFSET_RATIO * Math.max(1, Math.abs(position));
  return clampNumber(NEIGHBOR_OFFSET_RATIO * (neighbor - position), -maxOffset, maxOffset);
}

/**
 * Estimates the limit of `evaluate(offset)` as `offset` halves from `initialOffset` toward 0.
 * Returns a number, ±Infinity, or NaN when there is no limit or the evidence is weak.
 * A finite limit needs successive estimates that agree to `relativeTolerance`.
 * Growth that lasts until the offset is `poleOffset` counts as infinite without closer samples.
 */
export function estimateLimit(
  evaluate: RealFunction,
  initialOffset: number,
  relativeTolerance: number,
  poleOffset = 0,
): number {
  const poleValueCount = Math.ceil(Math.log2(Math.abs(initialOffset) / poleOffset));
  const values: number[] = [];
  for (let offset = initialOffset; values.length < HALVING_COUNT; offset /= 2) {
    values.push(evaluate(offset));
    if (values.length !== poleValueCount) continue;

    const recentDivergence = detectDivergence(values.slice(-MIN_DIVERGENT_VALUE_COUNT));
    if (recentDivergence) return recentDivergence.limit;
  }
  if (values.filter(Number.isFinite).length < MIN_FINITE_VALUE_COUNT) return NaN;

  // Beyond a divergent run the values are noise, which can be constant and so seem to converge.
  const divergence = detectDivergence(values);
  const reliableValues = values.slice(0, divergence?.endIndex);
  return (
    estimateSmoothLimit(reliableValues, relativeTolerance) ??
    estimateGeometricLimit(reliableValues) ??
    estimateSmoothLimit(reliableValues, NOISY_TOLERANCE_FACTOR * relativeTolerance) ??
    divergence?.limit ??
    estimateOscillatingLimit(values) ??
    NaN
  );
}
