import { getStroke, type StrokeOptions } from 'perfect-freehand';
import { ORIGIN, type Point } from '../../math/vector';
import { PATH_UNITS_PER_PIXEL } from '../../scene/pathData';
import type { StrokeItem } from '../item';
import { decodeSamples } from '../strokeEncoding';

/** Dropping closer points is what simplifies a stroke when the view is zoomed out. */
const MIN_POINT_DISTANCE_PX = 1;

/** Pressure makes no visible difference to a thinner line. */
const MIN_OUTLINE_WIDTH_PX = 1;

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

/**
 * Formats the quadratic B-spline of `points` as relative path commands. The curve passes through
 * the midpoints of the polyline, and each `t` implies the next control point. Points are rounded to
 * even path units, which makes the midpoints exact; otherwise the implied points would drift.
 * A repeated point is kept, because it marks a sharp corner.
 */
function formatSpline(points: readonly Point[]): string {
  const [first = ORIGIN] = points;
  const halfUnitsPerPixel = PATH_UNITS_PER_PIXEL / 2;
  const startX = Math.round(first.x * halfUnitsPerPixel);
  const startY = Math.round(first.y * halfUnitsPerPixel);
  const offsets: number[] = [];
  let keptPoint = first;
  let previousX = startX;
  let previousY = startY;
  let currentX = startX;
  let currentY = startY;

  for (let index = 1; index < points.length; index++) {
    const point = points[index] ?? keptPoint;
    const distance = Math.hypot(point.x - keptPoint.x, point.y - keptPoint.y);
    if (distance > 0 && distance < MIN_POINT_DISTANCE_PX && index < points.length - 1) continue;

    const nextX = Math.round(point.x * halfUnitsPerPixel);
    const nextY = Math.round(point.y * halfUnitsPerPixel);
    offsets.push(nextX - previousX, nextY - previousY);
    previousX = currentX;
    previousY = currentY;
    currentX = nextX;
    currentY = nextY;
    keptPoint = point;
  }
  // One extra unit gives a dot a length, without which some renderers omit its round caps.
  offsets.push(currentX - previousX + 1, currentY - previousY);
  return `m${2 * startX} ${2 * startY}t${offsets.join(' ')}`;
}

/** Whether the path is an outline to fill, which shows pressure, or a centre line to stroke. */
export function isDrawnAsOutline(stroke: StrokeItem, zoom: number): boolean {
  return (
    stroke.pressures !== undefined && stroke.width * stroke.scale * zoom >= MIN_OUTLINE_WIDTH_PX
  );
}

/** Returns relative path commands, which start from the stroke's local origin. */
export function formatStrokePath(stroke: StrokeItem, zoom: number): string {
  if (!isDrawnAsOutline(stroke, zoom)) {
    return formatSpline(decodeSamples(stroke, ORIGIN, stroke.scale * zoom));
  }

  const samples = decodeSamples(stroke, ORIGIN, OUTLINE_SIZE / stroke.width);
  const pixelsPerOutlineUnit = (stroke.width * stroke.scale * zoom) / OUTLINE_SIZE;
  const outline = getStroke(samples, OUTLINE_OPTIONS).map((point) => ({
    x: point[0] * pixelsPerOutlineUnit,
    y: point[1] * pixelsPerOutlineUnit,
  }));
  return `${formatSpline(outline)}z`;
}
