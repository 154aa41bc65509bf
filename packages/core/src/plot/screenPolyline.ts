import { expandBounds, type Bounds } from '../math/bounds';
import { clipPolyline, type Polyline } from '../math/clipping';
import type { Point } from '../math/vector';
import { getScreenBounds, type Size, type Viewport } from '../math/viewport';

/** Keeps the round cap of the thickest stroke off screen. */
export const PLOT_MARGIN_PX = 10;

/** On a smooth arc, the distance from the remaining chord is a quarter of this. */
const MAX_TANGENT_DISTANCE_PX = 0.4;

export function getPlotBounds(size: Size): Bounds {
  return expandBounds(getScreenBounds(size), PLOT_MARGIN_PX);
}

/** Returns the distance in pixels between the world points `a` and `b`. */
export function getScreenDistance({ scaleX, scaleY }: Viewport, a: Point, b: Point): number {
  return Math.hypot((a.x - b.x) * scaleX, (a.y - b.y) * scaleY);
}

/**
 * Drops the points that continue along the tangent at the last point kept. It takes one pass,
 * because it runs on every sample of every frame.
 */
export function removeCollinearPoints(polyline: Polyline): Polyline {
  let anchor = polyline[0];
  if (anchor === undefined || polyline.length < 3) return polyline;

  const keptPoints: Point[] = [anchor];
  let previous = anchor;
  let tangentX = 0;
  let tangentY = 0;
  let maxCrossProduct = 0;
  for (const point of polyline) {
    const crossProduct = (point.x - anchor.x) * tangentY - (point.y - anchor.y) * tangentX;
    const advance = (point.x - previous.x) * tangentX + (point.y - previous.y) * tangentY;
    const hasTurned =
      crossProduct > maxCrossProduct || crossProduct < -maxCrossProduct || advance < 0;
    if (hasTurned) {
      anchor = previous;
      keptPoints.push(anchor);
    }
    if (hasTurned || maxCrossProduct === 0) {
      tangentX = point.x - anchor.x;
      tangentY = point.y - anchor.y;
      maxCrossProduct = MAX_TANGENT_DISTANCE_PX * Math.hypot(tangentX, tangentY);
    }
    previous = point;
  }
  keptPoints.push(previous);
  return keptPoints;
}

/** Returns what is worth drawing of `screenPolylines`: simplified, and clipped to the canvas. */
export function trimPolylines(screenPolylines: readonly Polyline[], size: Size): Polyline[] {
  const bounds = getPlotBounds(size);
  return screenPolylines.flatMap((polyline) =>
    clipPolyline(removeCollinearPoints(polyline), bounds),
  );
}
