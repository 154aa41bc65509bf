import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from './vector';

/** `direction` has any length but 0. */
export interface Line {
  readonly origin: Point;
  readonly direction: Vector;
}

export function reflectInPoint(point: Point, center: Point): Point {
  return { x: 2 * center.x - point.x, y: 2 * center.y - point.y };
}

/** Moves along the normal only, so a vertical line leaves y exactly as it is. */
export function reflectInLine(point: Point, { origin, direction }: Line): Point {
  const offset = getCrossProduct(direction, subtractVectors(point, origin));
  const normal = { x: direction.y, y: -direction.x };
  return addVectors(point, scaleVector(normal, (2 * offset) / getDotProduct(normal, normal)));
}
