import type { Point } from '../math/vector';

/**
 * Path data holds integers in tenths of a pixel, because Hermes formats integers several times
 * faster than decimals. Renderers apply the inverse scale.
 */
export const PATH_UNITS_PER_PIXEL = 10;

const MAX_PATH_COORDINATE = 10_000_000;

/** Always returns a finite integer: NaN or Infinity in path data crashes the native parser. */
function toPathUnits(pixels: number): number {
  const units = Math.round(pixels * PATH_UNITS_PER_PIXEL);
  if (units > MAX_PATH_COORDINATE) return MAX_PATH_COORDINATE;
  return units >= -MAX_PATH_COORDINATE ? units : -MAX_PATH_COORDINATE;
}

export function formatPathPoint(screenPoint: Point): string {
  return `${toPathUnits(screenPoint.x)} ${toPathUnits(screenPoint.y)}`;
}

/** Like every function here, returns subpaths that can be concatenated into one path. */
export function formatSegment(start: Point, end: Point): string {
  return `M${formatPathPoint(start)}L${formatPathPoint(end)}`;
}

/** A single point becomes a zero-length segment, which a round cap draws as a dot. */
export function formatPolyline(screenPoints: readonly Point[]): string {
  const firstPoint = screenPoints[0];
  if (firstPoint === undefined) return '';
  if (screenPoints.length === 1) return formatSegment(firstPoint, firstPoint);
  return `M${screenPoints.map(formatPathPoint).join('L')}`;
}

export function formatPolygon(screenPoints: readonly Point[]): string {
  return screenPoints.length === 0 ? '' : `${formatPolyline(screenPoints)}Z`;
}

export function formatCircle(center: Point, radiusPx: number): string {
  const radius = toPathUnits(radiusPx);
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const start = `M${toPathUnits(center.x) - radius} ${toPathUnits(center.y)}`;
  return `${start}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}
