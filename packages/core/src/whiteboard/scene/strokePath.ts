import { getStroke, type StrokeOptions } from 'perfect-freehand';
import { createMemoizer } from '../../common/memoize';
import { ORIGIN } from '../../math/vector';
import { PATH_UNITS_PER_PIXEL } from '../../scene/pathData';
import type { StrokeItem } from '../item';
import { decodeCoordinates, decodeSamples } from '../strokeEncoding';

/** Dropping closer points is what simplifies a stroke when the view is zoomed out. */
const MIN_POINT_DISTANCE_PX = 1;

/** At this fraction of a stroke's size, pressure is not worth the cost of an outline. */
const MAX_CENTER_LINE_MAGNIFICATION = 0.5;

/** perfect-freehand has absolute tolerances, so every stroke is outlined at this one size. */
const OUTLINE_SIZE = 16;

const OUTLINE_OPTIONS: StrokeOptions = {
  size: OUTLINE_SIZE,
  thinning: 0.6,
  smoothing: 0.35,
  // Streamlining moves the line away from the samples that hit testing and erasing use.
  streamline: 0,
  simulatePressure: false,
  last: true,
};

/** A centre line is not memoized, because formatting it costs little more than a cache entry. */
const memoizeOutline = createMemoizer<StrokeItem, string>();

/**
 * Formats the quadratic B-spline of a polyline as relative path commands. The curve passes through
 * the midpoints of the polyline, and each `t` implies the next control point. Points are rounded to
 * even path units, which makes the midpoints exact; otherwise the implied points would drift.
 * A repeated point is kept, because it marks a sharp corner.
 */
function formatSpline(coordinates: readonly number[], pixelsPerUnit: number): string {
  const halfScale = (pixelsPerUnit * PATH_UNITS_PER_PIXEL) / 2;
  const minSquaredDistance = (MIN_POINT_DISTANCE_PX / pixelsPerUnit) ** 2;
  const lastIndex = coordinates.length - 2;
  let keptX = coordinates[0] ?? 0;
  let keptY = coordinates[1] ?? 0;
  // The latest two kept points, in pairs of path units.
  let currentX = Math.round(keptX * halfScale);
  let currentY = Math.round(keptY * halfScale);
  let previousX = currentX;
  let previousY = currentY;
  const moveCommand = `m${2 * currentX} ${2 * currentY}`;
  const offsets: number[] = [];

  for (let index = 2; index <= lastIndex; index += 2) {
    const x = coordinates[index] ?? 0;
    const y = coordinates[index + 1] ?? 0;
    const squaredDistance = (x - keptX) * (x - keptX) + (y - keptY) * (y - keptY);
    if (squaredDistance < minSquaredDistance && squaredDistance > 0 && index < lastIndex) continue;

    const nextX = Math.round(x * halfScale);
    const nextY = Math.round(y * halfScale);
    offsets.push(nextX - previousX, nextY - previousY);
    previousX = currentX;
    previousY = currentY;
    currentX = nextX;
    currentY = nextY;
    keptX = x;
    keptY = y;
  }
  // One extra unit gives a dot a length, without which some renderers omit its round caps.
  offsets.push(currentX - previousX + 1, currentY - previousY);
  return `${moveCommand}t${offsets.join(' ')}`;
}

/** Whether the path is an outline to fill, which shows pressure, or a centre line to stroke. */
export function isDrawnAsOutline(stroke: StrokeItem, zoom: number): boolean {
  return stroke.pressures !== undefined && stroke.scale * zoom > MAX_CENTER_LINE_MAGNIFICATION;
}

function formatOutline(stroke: StrokeItem, pixelsPerUnit: number): string {
  const outlineScale = OUTLINE_SIZE / stroke.width;
  const outline = getStroke(decodeSamples(stroke, ORIGIN, outlineScale), OUTLINE_OPTIONS);
  const coordinates: number[] = [];
  outline.forEach((point) => coordinates.push(point[0], point[1]));
  return `${formatSpline(coordinates, pixelsPerUnit / outlineScale)}z`;
}

/** Returns relative path commands, which start from the stroke's local origin. */
export function formatStrokePath(stroke: StrokeItem, zoom: number): string {
  const pixelsPerUnit = stroke.scale * zoom;
  return isDrawnAsOutline(stroke, zoom)
    ? memoizeOutline(stroke, [zoom], () => formatOutline(stroke, pixelsPerUnit))
    : formatSpline(decodeCoordinates(stroke.points), pixelsPerUnit);
}
