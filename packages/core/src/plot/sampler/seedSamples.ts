import type { Interval } from '../../math/interval';
import { getDistance, interpolatePoints } from '../../math/vector';
import {
  createClampedSample,
  createUndefinedSample,
  isDefined,
  MAX_COORDINATE_PX,
  type Sample,
  type TakeSample,
} from './sample';

const APPROACH_RATIO = 8;
const MIN_APPROACH_STEP_COUNT = 2;
/** Stopping here avoids the cancellation error of (1 − cos x)/x² very near 0. */
const CONVERGED_DISTANCE_PX = 0.1;
/** Relative to the breakpoint, which is itself known only to rounding error. */
const MIN_RELATIVE_OFFSET = 1e-12;
const RATIO_TOLERANCE = 0.02;
const MAX_JOINED_GAP_PX = 1;

/**
 * Continues `samples` to their limit when their distances form a geometric series. Double
 * precision stops x^(1/9) pixels short of the origin, and ln x short of the edge of a tall view.
 */
function estimateLimitSample(samples: readonly Sample[], last: Sample): Sample {
  const [first, second, third] = samples.slice(-3);
  if (!first || !second || !third) return last;

  const ratio = getDistance(third, last) / getDistance(second, third);
  const previousRatio = getDistance(second, third) / getDistance(first, second);
  if (!(Math.abs(ratio - previousRatio) < RATIO_TOLERANCE * RATIO_TOLERANCE)) return last;

  const fraction = ratio < 1 - RATIO_TOLERANCE ? 1 / (1 - ratio) : MAX_COORDINATE_PX;
  const { x, y } = interpolatePoints(third, last, fraction);
  return createClampedSample(last.t, x, y);
}

/** Returns the one-sided limit at `breakpoint`, approached from `breakpoint + offset`. */
function sampleLimit(takeSample: TakeSample, breakpoint: number, offset: number): Sample {
  const minOffset = MIN_RELATIVE_OFFSET * Math.max(Math.abs(breakpoint), Math.abs(offset));
  const earlierSamples: Sample[] = [];
  let current = takeSample(breakpoint + offset);
  while (Math.abs(offset) > minOffset) {
    offset /= APPROACH_RATIO;
    const next = takeSample(breakpoint + offset);
    if (!isDefined(next)) return current;

    earlierSamples.push(current);
    const hasConverged = getDistance(current, next) < CONVERGED_DISTANCE_PX;
    if (hasConverged && earlierSamples.length >= MIN_APPROACH_STEP_COUNT) return next;
    current = next;
  }
  return estimateLimitSample(earlierSamples, current);
}

/** Returns the limits on both sides of `breakpoint`, with a break between them if they differ. */
function sampleBreakpoint(
  takeSample: TakeSample,
  breakpoint: number,
  neighborhood: Interval,
): Sample[] {
  const left = sampleLimit(takeSample, breakpoint, (neighborhood.min - breakpoint) / 2);
  const right = sampleLimit(takeSample, breakpoint, (neighborhood.max - breakpoint) / 2);
  if (getDistance(left, right) < MAX_JOINED_GAP_PX) return [left, right];

  const isIsolated = !isDefined(left) && !isDefined(right);
  return [left, isIsolated ? takeSample(breakpoint) : createUndefinedSample(breakpoint), right];
}

export interface SeedSamples {
  readonly first: Sample;
  /** The samples whose interval to the next sample may need subdividing. */
  readonly intervalStarts: readonly Sample[];
}

/** Samples `intervalCount` equal intervals of `range`, and both sides of each breakpoint. */
export function seedSamples(
  takeSample: TakeSample,
  range: Interval,
  intervalCount: number,
  breakpoints: readonly number[],
): SeedSamples {
  const step = (range.max - range.min) / intervalCount;
  const first = takeSample(range.min);
  const intervalStarts: Sample[] = [];
  let last = first;
  let gridIndex = 1;

  function appendGridUpTo(end: Sample): void {
    for (; gridIndex < intervalCount; gridIndex++) {
      const t = range.min + gridIndex * step;
      if (t >= end.t) break;
      if (t <= last.t) continue;
      intervalStarts.push(last);
      last = last.next = takeSample(t);
    }
    if (end.t > last.t) intervalStarts.push(last);
  }

  breakpoints.forEach((breakpoint, index) => {
    const samples = sampleBreakpoint(takeSample, breakpoint, {
      min: Math.max(breakpoint - step, breakpoints[index - 1] ?? range.min),
      max: Math.min(breakpoint + step, breakpoints[index + 1] ?? range.max),
    });
    samples.forEach((sample, sampleIndex) => {
      if (sampleIndex === 0) appendGridUpTo(sample);
      last = last.next = sample;
    });
  });
  const end = takeSample(range.max);
  appendGridUpTo(end);
  last.next = end;
  return { first, intervalStarts };
}
