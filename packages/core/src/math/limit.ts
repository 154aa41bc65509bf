import { findFraction } from './fraction';
import type { RealFunction } from './interval';

const HALVING_COUNT = 36;
const MAX_EXTRAPOLATION_ORDER = 6;
/** A finite limit needs estimates that agree to this fraction of the recent values. */
const CONVERGENCE_TOLERANCE = 1e-9;
const RECENT_VALUE_COUNT = 6;
/** An infinite limit needs this many steps in one direction that do not shrink. */
const MIN_DIVERGENT_STEP_COUNT = 7;
/** Steps toward a logarithmic pole are equal, up to the slope of the remaining terms. */
const MIN_DIVERGENT_RATIO = 0.995;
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

function getSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Richardson extrapolation. It stops on converging, before cancellation spoils the values. */
function estimateSmoothLimit(values: readonly number[]): number | undefined {
  const estimates = new Array<number>(MAX_EXTRAPOLATION_ORDER).fill(NaN);
  const changes = estimates.slice();
  let best: { limit: number; error: number; tolerance: number } | undefined;
  for (const value of values) {
    const tolerance = CONVERGENCE_TOLERANCE * Math.abs(value);
    const previousBest = best;
    let estimate = value;
    for (let order = 0; order < MAX_EXTRAPOLATION_ORDER; order++) {
      const change = estimate - (estimates[order] ?? NaN);
      if (change <= tolerance && change >= -tolerance) {
        // Two successive changes, because one can be small by chance.
        const error = Math.abs(change) + Math.abs(changes[order] ?? NaN);
        if (error <= tolerance && error < (best?.error ?? Infinity)) {
          best = { limit: estimate, error, tolerance };
        }
      }
      estimates[order] = estimate;
      changes[order] = change;
      estimate += change / ((2 << order) - 1);
    }
    if (best && best === previousBest) break;
  }
  return best && snapToFraction(best.limit, best.tolerance);
}

/** Recognizes convergence like that of √h, whose steps shrink by a constant ratio. */
function estimateGeometricLimit(values: readonly number[]): number | undefined {
  const [first = NaN, second = NaN, third = NaN, last = NaN] = values.slice(-4);
  const ratio = (last - third) / (third - second);
  const isConstant = Math.abs(ratio - (third - second) / (second - first)) < RATIO_TOLERANCE;
  if (!isConstant || Math.abs(ratio) > MAX_CONVERGENT_RATIO) return undefined;

  const remainder = ((last - third) * ratio) / (1 - ratio);
  return snapToZero(last + remainder, Math.abs(remainder));
}

/** Recognizes convergence like that of h·sin(1/h), which oscillates inside a shrinking envelope. */
function estimateOscillatingLimit(values: readonly number[]): number | undefined {
  const middleIndex = values.length / 2;
  const middleSpread = getSpread(values.slice(middleIndex - RECENT_VALUE_COUNT, middleIndex));
  const lastSpread = getSpread(values.slice(-RECENT_VALUE_COUNT));
  const isShrinking = lastSpread > 0 && lastSpread < MAX_ENVELOPE_RATIO * middleSpread;
  return isShrinking ? snapToZero(values[values.length - 1] ?? NaN, lastSpread) : undefined;
}

/** Looks for steady growth that lasts until the values end, overflow or turn into rounding noise. */
function detectDivergence(values: readonly number[]): number | undefined {
  let growthCount = 0;
  let step = NaN;
  for (let index = 1; index <= values.length; index++) {
    const nextStep = (values[index] ?? NaN) - (values[index - 1] ?? NaN);
    const ratio = nextStep / step;
    const isSteady = ratio > 0 && ratio < Infinity;
    const hasOverflowed = ratio === Infinity && growthCount > 0;
    if (hasOverflowed || (!isSteady && growthCount >= MIN_DIVERGENT_STEP_COUNT)) {
      return step * Infinity;
    }
    if (!isSteady) growthCount = 0;
    else growthCount = Math.max(0, growthCount + (ratio >= MIN_DIVERGENT_RATIO ? 1 : -1));
    step = nextStep;
  }
  return undefined;
}

/**
 * Estimates the limit of `evaluate(offset)` as `offset` halves from `initialOffset` toward 0.
 * Returns a number, ±Infinity, or NaN when there is no limit or the evidence is weak.
 */
export function estimateLimit(evaluate: RealFunction, initialOffset: number): number {
  const values: number[] = [];
  for (let offset = initialOffset; values.length < HALVING_COUNT; offset /= 2) {
    values.push(evaluate(offset));
  }
  return (
    estimateSmoothLimit(values) ??
    detectDivergence(values) ??
    estimateGeometricLimit(values) ??
    estimateOscillatingLimit(values) ??
    NaN
  );
}
