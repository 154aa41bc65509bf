import { containsPoint, type Bounds } from './bounds';
import { EMPTY_INTERVAL, UNBOUNDED_INTERVAL, type Interval } from './interval';
import { interpolatePoints, subtractVectors, type Point, type Vector } from './vector';

/** Points joined in order. A single point is a dot. */
export type Polyline = readonly Point[];

const SEGMENT_RANGE: Interval = { min: 0, max: 1 };

/** Returns the values of t for which `origin + t * direction` is between `min` and `max`. */
function clipCoordinate(origin: number, direction: number, min: number, max: number): Interval {
  if (direction === 0) return origin >= min && origin <= max ? UNBOUNDED_INTERVAL : EMPTY_INTERVAL;

  const atMin = (min - origin) / direction;
  const atMax = (max - origin) / direction;
  return direction > 0 ? { min: atMin, max: atMax } : { min: atMax, max: atMin };
}

/**
 * Returns the part of `range` for which `origin + t * direction` is inside `bounds`, if any.
 * `range` may be infinite, as for a line or a ray.
 */
export function clipLineRange(
  origin: Point,
  direction: Vector,
  range: Interval,
  bounds: Bounds,
): Interval | undefined {
  const xRange = clipCoordinate(origin.x, direction.x, bounds.xMin, bounds.xMax);
  const yRange = clipCoordinate(origin.y, direction.y, bounds.yMin, bounds.yMax);
  const min = Math.max(range.min, xRange.min, yRange.min);
  const max = Math.min(range.max, xRange.max, yRange.max);
  return min <= max ? { min, max } : undefined;
}

/** Returns the parts of `polyline` that are inside `bounds`. */
export function clipPolyline(polyline: Polyline, bounds: Bounds): Polyline[] {
  const parts: Point[][] = [];
  let openPart: Point[] | undefined;
  let start: Point | undefined;
  for (const end of polyline) {
    const isEndInside = containsPoint(bounds, end);
    if (openPart && isEndInside) {
      openPart.push(end);
    } else if (start) {
      const visible = clipLineRange(start, subtractVectors(end, start), SEGMENT_RANGE, bounds);
      if (visible) {
        if (!openPart) parts.push((openPart = [interpolatePoints(start, end, visible.min)]));
        openPart.push(isEndInside ? end : interpolatePoints(start, end, visible.max));
      }
    } else if (isEndInside) {
      parts.push((openPart = [end]));
    }
    if (!isEndInside) openPart = undefined;
    start = end;
  }
  return parts;
}

/** Keeps the part of `polygon` in which the linear function `getDepth` is not negative. */
function clipToHalfPlane(polygon: Polyline, getDepth: (point: Point) => number): Polyline {
  const vertices: Point[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const startDepth = getDepth(start);
    const endDepth = getDepth(end);
    if (startDepth >= 0) vertices.push(start);
    if (startDepth * endDepth < 0) {
      vertices.push(interpolatePoints(start, end, startDepth / (startDepth - endDepth)));
    }
  });
  return vertices;
}

/** Returns the polygon whose fill is the part of `polygon` that is inside `bounds`. */
export function clipPolygon(polygon: Polyline, { xMin, xMax, yMin, yMax }: Bounds): Polyline {
  return [
    ({ x }: Point) => x - xMin,
    ({ x }: Point) => xMax - x,
    ({ y }: Point) => y - yMin,
    ({ y }: Point) => yMax - y,
  ].reduce(clipToHalfPlane, polygon);
}
