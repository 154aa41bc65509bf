import type { Polyline } from './clipping';
import { getDistance, interpolatePoints, projectOntoSegment, type Point } from './vector';

/** Returns the point of `polylines` that is nearest to `target`, or undefined if they are empty. */
export function findNearestPoint(polylines: readonly Polyline[], target: Point): Point | undefined {
  let nearestPoint: Point | undefined;
  let minDistance = Infinity;
  for (const polyline of polylines) {
    polyline.forEach((start, index) => {
      const end = polyline[index + 1] ?? start;
      const point = interpolatePoints(start, end, projectOntoSegment(target, start, end));
      const distance = getDistance(point, target);
      if (distance < minDistance) {
        nearestPoint = point;
        minDistance = distance;
      }
    });
  }
  return nearestPoint;
}

/** Returns Infinity when `polylines` is empty. */
export function getDistanceToPolylines(polylines: readonly Polyline[], target: Point): number {
  const nearestPoint = findNearestPoint(polylines, target);
  return nearestPoint ? getDistance(nearestPoint, target) : Infinity;
}
