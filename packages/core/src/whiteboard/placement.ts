import * as z from 'zod';
import { clampNumber } from '../math/scalar';
import type { Point } from '../math/vector';

export const MIN_ITEM_SCALE = 0.01;
export const MAX_ITEM_SCALE = 100;

const MAX_COORDINATE = 1e9;

export const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
export const lengthSchema = z.number().min(0).max(MAX_COORDINATE);

export const placementSchema = z.strictObject({
  x: coordinateSchema,
  y: coordinateSchema,
  scale: z.number().min(MIN_ITEM_SCALE).max(MAX_ITEM_SCALE),
});

/**
 * Maps an item's local point p to the world point `(x, y) + scale * p`. Moving and resizing change
 * only the placement, so they work alike for every kind of item and lose no precision.
 */
export type Placement = Readonly<z.infer<typeof placementSchema>>;

export const IDENTITY_PLACEMENT: Placement = { x: 0, y: 0, scale: 1 };

function roundCoordinate(coordinate: number): number {
  // Adding 0 turns -0 into 0, which is what JSON would store.
  return Math.round(clampNumber(coordinate, -MAX_COORDINATE, MAX_COORDINATE) * 100) / 100 + 0;
}

/** Clamps to the limits of `coordinateSchema`, and rounds so that the JSON stays short. */
export function toStoredPoint({ x, y }: Point): Point {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function createPlacement(origin: Point, scale: number): Placement {
  return { ...toStoredPoint(origin), scale: clampNumber(scale, MIN_ITEM_SCALE, MAX_ITEM_SCALE) };
}

export function applyPlacement({ x, y, scale }: Placement, localPoint: Point): Point {
  return { x: x + scale * localPoint.x, y: y + scale * localPoint.y };
}

export function toLocalPoint({ x, y, scale }: Placement, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

/** Returns the placement that applies `inner`, then `outer`. */
export function composePlacements(outer: Placement, inner: Placement): Placement {
  return {
    x: outer.x + outer.scale * inner.x,
    y: outer.y + outer.scale * inner.y,
    scale: outer.scale * inner.scale,
  };
}
