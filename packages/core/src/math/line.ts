import type { Point, Vector } from './vector';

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
  const { x, y } = direction;
  const offset = x * (point.y - origin.y) - y * (point.x - origin.x);
  const factor = (2 * offset) / (x * x + y * y);
  return { x: point.x + factor * y, y: point.y - factor * x };
}
