import type { Interval } from '../../math/interval';
import { getDistance, getVectorLength, interpolatePoints } from '../../math/vector';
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
const MIN_RELATIVE_OFFSET = 1e-11;
const MAX_RATIO_CHANGE = 0.005;
/** Steps toward a logarithmic pole are equal. Steps that shrink by this ratio have a finite sum. */
const MAX_CONVERGENT_RATIO = 0.98;
const MAX_JOINED_GAP_PX = 1;
/** A path that moves this far in one step of an approach is at a pole, far outside the canvas. */
const POLE_STEP_PX = 1e6;

/**
 * Continues `samples` to their limit when their distances form a geometric series. Double
 * precision stops x^(1/9) pixels short of the origin, and ln x short of the edge of a tall view.
 */
function extendToLimit(samples: Sample[]): Sample[] {
  const [first, second, third, last] = samples.slice(-4);
  if (!first || !second || !third || !last) return samples;

  const ratio = getDistance(third, last) / getDistance(second, third);
  const previousRatio = getDistance(second, third) / getDistance(first, second);
  if (!(Math.abs(ratio - previousRatio) < MAX_RATIO_CHANGE)) return samples;

  const fraction = ratio < MAX_CONVERGENT_RATIO ? 1 / (1 - ratio) : MAX_COORDINATE_PX;
  const { x, y } = interpolatePoints(third, last, fraction);
  const isXFixed = Math.abs(last.x - third.x) < CONVERGED_DISTANCE_PX;
  const isYFixed = Math.abs(last.y - third.y) < CONVERGED_DISTANCE_PX;
  return samples.concat(createClampedSample(last.t, isXFixed ? last.x : x, isYFixed ? last.y : y));
}

/** Returns samples from `breakpoint + offset` toward `breakpoint`. The last is the limit. */
function sampleApproach(takeSample: TakeSample, breakpoint: number, offset: number): Sample[] {
  const minOffset = MIN_RELATIVE_OFFSET * Math.max(Math.abs(breakpoint), Math.abs(offset));
  let current = takeSample(breakpoint + offset);
  const samples = [current];
  while (Math.abs(offset) > minOffset) {
    offset /= APPROACH_RATIO;
    const next = takeSample(breakpoint + offset);
    samples.push(next);
    const stepPx = getDistance(current, next);
    const isReceding = stepPx > POLE_STEP_PX && getVectorLength(next) > getVectorLength(current);
    const isFinished = isReceding || !(stepPx > CONVERGED_DISTANCE_PX);
    if (isFinished && samples.length > MIN_APPROACH_STEP_COUNT) return samples;
    current = next;
  }
  return extendToLimit(samples);
}

/** Returns what goes between the two limits at `breakpoint`: a break, a dot, or nothing. */
function sampleGap(
  takeSample: TakeSample,
  breakpoint: number,
  leftLimit: Sample,
  rightLimit: Sample,
): Sample | undefined {
  if (getDistance(leftLimit, rightLimit) < MAX_JOINED_GAP_PX) return undefined;

  const isIsolated = !isDefined(leftLimit) && !isDefined(rightLimit);
  return isIsolated ? takeSample(breakpoint) : createUndefinedSample(breakpoint);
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

  function appendSample(sample: Sample): void {
    if (sample.t > last.t) intervalStarts.push(last);
    last = last.next = sample;
  }

  function appendGridBefore(end: number): void {
    for (; gridIndex < intervalCount; gridIndex++) {
      const t = range.min + gridIndex * step;
      if (t >= end) return;
      if (t > last.t) appendSample(takeSample(t));
    }
  }

  breakpoints.forEach((breakpoint, index) => {
    const leftOffset = Math.min(step, breakpoint - (breakpoints[index - 1] ?? range.min)) / 2;
    const rightOffset = Math.min(step, (breakpoints[index + 1] ?? range.max) - breakpoint) / 2;
    appendGridBefore(breakpoint - leftOffset);
    sampleApproach(takeSample, breakpoint, -leftOffset).forEach(appendSample);

    const rightSamples = sampleApproach(takeSample, breakpoint, rightOffset);
    const rightLimit = rightSamples.pop() ?? last;
    const gapSample = sampleGap(takeSample, breakpoint, last, rightLimit);
    // Linked directly, so that nothing is sampled between the two limits.
    if (gapSample) last = last.next = gapSample;
    last = last.next = rightLimit;
    rightSamples.reverse().forEach(appendSample);
  });
  appendGridBefore(range.max);
  appendSample(takeSample(range.max));
  return { first, intervalStarts };
}
