import * as z from 'zod';
import type { Bounds } from './bounds';
import type { Point } from './vector';

export const view2dSchema = z.strictObject({
  /** The world point at the centre of the canvas. */
  centerX: z.number(),
  centerY: z.number(),
  /** Pixels per world unit. */
  scaleX: z.number().positive(),
  /** Pixels upward per world unit: positive on a graph, negative where y grows downward. */
  scaleY: z.number().refine((scale) => scale !== 0, 'scaleY must not be 0'),
});

/** The saved pan and zoom. It has no size, so rotating the device keeps the centre and scale. */
export type View2d = Readonly<z.infer<typeof view2dSchema>>;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A view on a canvas of a known size in pixels. Screen y grows downward. */
export interface Viewport extends View2d, Size {}

/** The allowed magnitude of `scaleX` and `scaleY`. */
export interface ScaleLimits {
  readonly minScale: number;
  readonly maxScale: number;
}

export function toScreenPoint(viewport: Viewport, worldPoint: Point): Point {
  return {
    x: viewport.width / 2 + (worldPoint.x - viewport.centerX) * viewport.scaleX,
    y: viewport.height / 2 - (worldPoint.y - viewport.centerY) * viewport.scaleY,
  };
}

export function toWorldPoint(viewport: Viewport, screenPoint: Point): Point {
  return {
    x: viewport.centerX + (screenPoint.x - viewport.width / 2) / viewport.scaleX,
    y: viewport.centerY - (screenPoint.y - viewport.height / 2) / viewport.scaleY,
  };
}

export function getScreenBounds({ width, height }: Size): Bounds {
  return { xMin: 0, xMax: width, yMin: 0, yMax: height };
}

export function getWorldBounds(viewport: Viewport): Bounds {
  const halfWidth = viewport.width / 2 / viewport.scaleX;
  const halfHeight = viewport.height / 2 / Math.abs(viewport.scaleY);
  return {
    xMin: viewport.centerX - halfWidth,
    xMax: viewport.centerX + halfWidth,
    yMin: viewport.centerY - halfHeight,
    yMax: viewport.centerY + halfHeight,
  };
}

/** Returns the y-up view that shows exactly `worldBounds` on a canvas of `size`. */
export function createViewFromBounds(worldBounds: Bounds, size: Size): View2d {
  const { xMin, xMax, yMin, yMax } = worldBounds;
  return {
    centerX: (xMin + xMax) / 2,
    centerY: (yMin + yMax) / 2,
    scaleX: size.width / (xMax - xMin),
    scaleY: size.height / (yMax - yMin),
  };
}

/** Shows the same world area on a canvas `factor` times smaller, to be enlarged when drawn. */
export function scaleDownViewport(viewport: Viewport, factor: number): Viewport {
  if (factor === 1) return viewport;
  return {
    centerX: viewport.centerX,
    centerY: viewport.centerY,
    scaleX: viewport.scaleX / factor,
    scaleY: viewport.scaleY / factor,
    width: viewport.width / factor,
    height: viewport.height / factor,
  };
}

/** Callers create viewports freely, so caches compare these values and not the identity. */
export function listViewportValues(viewport: Viewport): number[] {
  const { centerX, centerY, scaleX, scaleY, width, height } = viewport;
  return [centerX, centerY, scaleX, scaleY, width, height];
}
