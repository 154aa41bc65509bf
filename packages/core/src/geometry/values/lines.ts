import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getNormalVector,
  getVectorLength,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import type { LinearValue } from './geometryValue';

/** Points closer than this coincide, and define no direction. */
export const COINCIDENCE_TOLERANCE = 1e-11;

export function hasDirection({ x, y }: Vector): boolean {
  return x * x + y * y > COINCIDENCE_TOLERANCE * COINCIDENCE_TOLERANCE;
}

export function createLine(
  origin: Point,
  direction: Vector,
  type: 'line' | 'ray' = 'line',
): LinearValue | undefined {
  return hasDirection(direction) ? { type, origin, direction } : undefined;
}

export function createSegment(start: Point, end: Point): LinearValue {
  return { type: 'segment', origin: start, direction: subtractVectors(end, start) };
}

export function getLinePoint({ origin, direction }: LinearValue, t: number): Point {
  return { x: origin.x + direction.x * t, y: origin.y + direction.y * t };
}

/** Returns the `t` of the point on the infinite line that is nearest to `point`. */
export function getLineParameter({ origin, direction }: LinearValue, point: Point): number {
  const { x, y } = direction;
  return ((point.x - origin.x) * x + (point.y - origin.y) * y) / (x * x + y * y);
}

export function projectOntoLine(line: LinearValue, point: Point): Point {
  return getLinePoint(line, getLineParameter(line, point));
}

/** Positive to the left of the line's direction. */
export function getSignedDistance({ origin, direction }: LinearValue, point: Point): number {
  return getCrossProduct(direction, subtractVectors(point, origin)) / getVectorLength(direction);
}

export function createPerpendicularBisector(a: Point, b: Point): LinearValue | undefined {
  return createLine(interpolatePoints(a, b, 0.5), getNormalVector(subtractVectors(b, a)));
}

export function createAngleBisector(a: Point, vertex: Point, b: Point): LinearValue | undefined {
  const armA = normalizeVector(subtractVectors(a, vertex));
  const armB = normalizeVector(subtractVectors(b, vertex));
  if (getDotProduct(armA, armB) > 0) return createLine(vertex, addVectors(armA, armB));

  // The sum of the arms vanishes at a straight angle; their difference does not.
  const normal = getNormalVector(subtractVectors(armA, armB));
  return createLine(vertex, scaleVector(normal, getCrossProduct(armA, armB) < 0 ? -1 : 1));
}
