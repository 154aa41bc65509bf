import * as z from 'zod';
import { clampNumber } from './scalar';

export const pointSchema = z.strictObject({ x: z.number(), y: z.number() });

export type Point = Readonly<z.infer<typeof pointSchema>>;
export type Vector = Point;

export const ORIGIN: Point = { x: 0, y: 0 };

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor };
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Vector, b: Vector): number {
  return a.x * b.y - a.y * b.x;
}

export function getVectorLength(vector: Vector): number {
  return Math.hypot(vector.x, vector.y);
}

/** The result is not finite when `vector` is zero. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / getVectorLength(vector));
}

/** Rotates a quarter turn from the positive x axis toward the positive y axis. */
export function getNormalVector(vector: Vector): Vector {
  return { x: -vector.y, y: vector.x };
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns `start` when `fraction` is 0 and `end` when it is 1. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rotates from the positive x axis toward the positive y axis. */
export function rotateVector(vector: Vector, angleRadians: number): Vector {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

export function isFinitePoint(point: Point): boolean {
  return Number.isFinite(point.x) && Number.isFinite(point.y);
}

/** Returns the fraction in [0, 1] at which the segment is nearest to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;

  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return clampNumber(fraction, 0, 1);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  return getDistance(point, interpolatePoints(start, end, projectOntoSegment(point, start, end)));
}
