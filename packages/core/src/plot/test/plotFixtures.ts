import type { Bounds } from '../../math/bounds';
import type { Polyline } from '../../math/clipping';
import { getDistanceToPolylines } from '../../math/nearestPoint';
import type { Point } from '../../math/vector';
import { createViewFromBounds, toScreenPoint, type Viewport } from '../../math/viewport';

const CANVAS_SIZE = { width: 400, height: 400 };

/** Returns a 400 × 400 px viewport. Each bound defaults to ±10. */
export function createViewport(bounds: Partial<Bounds> = {}): Viewport {
  const worldBounds = { xMin: -10, xMax: 10, yMin: -10, yMax: 10, ...bounds };
  return { ...createViewFromBounds(worldBounds, CANVAS_SIZE), ...CANVAS_SIZE };
}

export function getDistanceToPlotPx(
  worldPoint: Point,
  screenPolylines: readonly Polyline[],
  viewport: Viewport,
): number {
  return getDistanceToPolylines(screenPolylines, toScreenPoint(viewport, worldPoint));
}
