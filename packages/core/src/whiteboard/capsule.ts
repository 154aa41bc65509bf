import { findSignChange } from '../math/bisection';
import { areBoundsOverlapping, type Bounds } from '../math/bounds';
import {
  getCrossProduct,
  getDistanceToSegment,
  interpolatePoints,
  projectOntoSegment,
  subtractVectors,
  type Point,
} from '../math/vector';
import type { StrokeSample } from './strokeEncoding';

/** The region within `radius` of a segment: what a round eraser covers between two samples. */
export interface Capsule {
  readonly start: Point;
  readonly end: Point;
  readonly radius: number;
}

function getSegmentBounds(start: Point, end: Point, margin: number): Bounds {
  return {
    xMin: Math.min(start.x, end.x) - margin,
    xMax: Math.max(start.x, end.x) + margin,
    yMin: Math.min(start.y, end.y) - margin,
    yMax: Math.max(start.y, end.y) + margin,
  };
}

export function getCapsuleBounds({ start, end, radius }: Capsule): Bounds {
  return getSegmentBounds(start, end, radius);
}

/** Returns the fractions of the segment at which it enters and leaves `capsule`. */
function findCoveredInterval(
  start: Point,
  end: Point,
  capsule: Capsule,
): readonly [entry: number, exit: number] | undefined {
  /** Negative inside the capsule. */
  function getSignedDistance(fraction: number): number {
    const point = interpolatePoints(start, end, fraction);
    return getDistanceToSegment(point, capsule.start, capsule.end) - capsule.radius;
  }

  // Two segments are nearest where they cross, or at an end of one of them.
  const axis = subtractVectors(capsule.end, capsule.start);
  const crossingFraction =
    getCrossProduct(subtractVectors(capsule.start, start), axis) /
    getCrossProduct(subtractVectors(end, start), axis);
  const coveredFraction = [
    0,
    1,
    projectOntoSegment(capsule.start, start, end),
    projectOntoSegment(capsule.end, start, end),
    crossingFraction,
  ].find((fraction) => fraction >= 0 && fraction <= 1 && getSignedDistance(fraction) < 0);
  if (coveredFraction === undefined) return undefined;

  // A capsule is convex, so it covers a single interval.
  return [
    getSignedDistance(0) < 0 ? 0 : findSignChange(getSignedDistance, coveredFraction, 0),
    getSignedDistance(1) < 0 ? 1 : findSignChange(getSignedDistance, coveredFraction, 1),
  ];
}

/** Returns the parts of `polyline` outside `capsule`, or undefined when nothing is inside. */
export function cutPolyline(
  polyline: readonly StrokeSample[],
  capsule: Capsule,
): StrokeSample[][] | undefined {
  const capsuleBounds = getCapsuleBounds(capsule);
  const parts: StrokeSample[][] = [];
  let part: StrokeSample[] = [];

  polyline.forEach((end, index) => {
    const start = polyline[index - 1] ?? end;
    const interval = areBoundsOverlapping(getSegmentBounds(start, end, 0), capsuleBounds)
      ? findCoveredInterval(start, end, capsule)
      : undefined;
    if (interval === undefined) {
      part.push(end);
      return;
    }

    const [entry, exit] = interval;
    if (entry > 0) part.push({ ...start, ...interpolatePoints(start, end, entry) });
    parts.push(part);
    part = exit < 1 ? [{ ...end, ...interpolatePoints(start, end, exit) }, end] : [];
  });
  return parts.length === 0 ? undefined : [...parts, part];
}
