import type { Polyline } from '../../math/clipping';
import type { Interval } from '../../math/interval';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { PlotQuality } from '../plotQuality';
import { PLOT_MARGIN_PX, trimPolylines } from '../screenPolyline';
import {
  createSampleSource,
  createUndefinedSample,
  isDefined,
  type Sample,
  type TakeSample,
} from './sample';
import { seedSamples } from './seedSamples';

export interface ParametricPath {
  /** Returns the world point at `t`: undefined or not finite where the path has none. */
  readonly getPoint: (t: number) => Point | undefined;
  readonly range: Interval;
  /** The number of equal intervals to start from. The default depends on the quality. */
  readonly intervalCount?: number;
  /** Ascending parameters in `range` at which the path may jump, end or have a cusp. */
  readonly breakpoints?: readonly number[];
}

interface SamplerSettings {
  /** Each interval is probed once, so there are at least twice as many samples. */
  readonly intervalCount: number;
  /** The evaluation budget for each starting interval, so that sin(1/x) terminates. */
  readonly meanProbeCount: number;
  /** An interval that is still not straight after this many subdivisions holds a jump. */
  readonly maxDepth: number;
  /** The distance from the chord above which an interval is subdivided. */
  readonly tolerancePx: number;
  /** The smallest deviation that is followed as the sign of a jump or a narrow peak. */
  readonly sensitivityPx: number;
}

export const SAMPLER_SETTINGS: Readonly<Record<PlotQuality, SamplerSettings>> = {
  rest: {
    intervalCount: 400,
    meanProbeCount: 48,
    maxDepth: 30,
    tolerancePx: 0.1,
    sensitivityPx: 1e-3,
  },
  interactive: {
    intervalCount: 200,
    meanProbeCount: 16,
    maxDepth: 14,
    tolerancePx: 0.3,
    sensitivityPx: 0.2,
  },
};

/** Off centre and irrational, so that a wave in step with the grid is not taken for a line. */
const PROBE_FRACTION = Math.sqrt(0.2);
/** How far a coordinate may be from linear, as a fraction of its change over the interval. */
const MAX_RELATIVE_DEVIATION = 0.1;

/** Whether a coordinate stays outside [0, `size`], even if it bends by twice `deviation`. */
function isOutside(start: number, end: number, deviation: number, size: number): boolean {
  const margin = PLOT_MARGIN_PX + 2 * Math.abs(deviation);
  return (start < -margin && end < -margin) || (start > size + margin && end > size + margin);
}

function shouldSubdivide(
  start: Sample,
  probe: Sample,
  end: Sample,
  viewport: Viewport,
  { tolerancePx, sensitivityPx }: SamplerSettings,
): boolean {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const deviationX = probe.x - start.x - PROBE_FRACTION * chordX;
  const deviationY = probe.y - start.y - PROBE_FRACTION * chordY;
  const squaredDeviation = deviationX * deviationX + deviationY * deviationY;
  if (squaredDeviation <= sensitivityPx * sensitivityPx) return false;
  if (Number.isNaN(squaredDeviation)) return isDefined(start) || isDefined(probe) || isDefined(end);
  if (isOutside(start.y, end.y, deviationY, viewport.height)) return false;
  if (isOutside(start.x, end.x, deviationX, viewport.width)) return false;

  return (
    Math.abs(deviationX) > sensitivityPx + MAX_RELATIVE_DEVIATION * Math.abs(chordX) ||
    Math.abs(deviationY) > sensitivityPx + MAX_RELATIVE_DEVIATION * Math.abs(chordY) ||
    Math.abs(deviationX * chordY - deviationY * chordX) > tolerancePx * Math.hypot(chordX, chordY)
  );
}

/** Subdivides breadth first, so that the budget is shared evenly among the difficult intervals. */
function subdivideIntervals(
  takeSample: TakeSample,
  intervalStarts: readonly Sample[],
  viewport: Viewport,
  settings: SamplerSettings,
): void {
  let remainingProbeCount =
    intervalStarts.length +
    settings.meanProbeCount * Math.min(intervalStarts.length, settings.intervalCount);
  let pendingStarts = intervalStarts;
  for (let depth = 0; depth <= settings.maxDepth && pendingStarts.length > 0; depth++) {
    remainingProbeCount -= pendingStarts.length;
    if (remainingProbeCount < 0) return;

    const nextStarts: Sample[] = [];
    for (const start of pendingStarts) {
      const end = start.next ?? start;
      const probe = takeSample(start.t + PROBE_FRACTION * (end.t - start.t));
      if (!shouldSubdivide(start, probe, end, viewport, settings)) continue;

      const middle = depth < settings.maxDepth ? probe : createUndefinedSample(probe.t);
      middle.next = start.next;
      start.next = middle;
      nextStarts.push(start, middle);
    }
    pendingStarts = nextStarts;
  }
}

function splitAtUndefinedSamples(first: Sample): Polyline[] {
  const branches: Point[][] = [];
  let branch: Point[] | undefined;
  for (let sample: Sample | undefined = first; sample; sample = sample.next) {
    if (!isDefined(sample)) branch = undefined;
    else if (branch) branch.push(sample);
    else branches.push((branch = [sample]));
  }
  return branches;
}

/** Returns each continuous branch of `path` in screen pixels, neither simplified nor clipped. */
export function sampleBranches(
  path: ParametricPath,
  viewport: Viewport,
  quality: PlotQuality,
): Polyline[] {
  const settings = SAMPLER_SETTINGS[quality];
  const { range, intervalCount = settings.intervalCount, breakpoints = [] } = path;
  const takeSample = createSampleSource(path.getPoint, viewport);
  const { first, intervalStarts } = seedSamples(takeSample, range, intervalCount, breakpoints);
  subdivideIntervals(takeSample, intervalStarts, viewport, settings);
  return splitAtUndefinedSamples(first);
}

/** Returns the visible parts of `path` as finite screen polylines, broken at jumps and poles. */
export function samplePath(
  path: ParametricPath,
  viewport: Viewport,
  quality: PlotQuality,
): Polyline[] {
  return trimPolylines(sampleBranches(path, viewport, quality), viewport);
}
