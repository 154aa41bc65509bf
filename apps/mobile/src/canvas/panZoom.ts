import type { Point } from '@app/core/math/vector';
import type { ScaleLimits, View2d } from '@app/core/math/viewport';

/** Maps a point p, in pixels from the canvas centre, to `scale * p + (x, y)`. */
export interface PanZoom {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

export const IDENTITY_PAN_ZOOM: PanZoom = { x: 0, y: 0, scale: 1 };

/** Closer fingers give an unstable ratio of distances. */
const MIN_PINCH_SPAN_PX = 16;

/** Returns the midpoint and the span of the first two touches. One touch has a constant span. */
function measureTouches(touches: readonly Point[]): Point & { readonly span: number } {
  'worklet';
  const first = touches[0] ?? { x: 0, y: 0 };
  const second = touches[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(Math.hypot(first.x - second.x, first.y - second.y), MIN_PINCH_SPAN_PX),
  };
}

/** Extends `panZoom` so that the content under `previousTouches` moves under `touches`. */
export function advancePanZoom(
  panZoom: PanZoom,
  previousTouches: readonly Point[],
  touches: readonly Point[],
  limits: ScaleLimits,
): PanZoom {
  'worklet';
  const previous = measureTouches(previousTouches);
  const current = measureTouches(touches);
  const unclampedScale = (panZoom.scale * current.span) / previous.span;
  const scale = Math.min(Math.max(unclampedScale, limits.minScale), limits.maxScale);
  const factor = scale / panZoom.scale;
  return {
    x: current.x + (panZoom.x - previous.x) * factor,
    y: current.y + (panZoom.y - previous.y) * factor,
    scale,
  };
}

/** Returns `view` after the movement that leads from `previous` to `current`. */
export function applyPanZoom(view: View2d, previous: PanZoom, current: PanZoom): View2d {
  const factor = current.scale / previous.scale;
  const scaleX = view.scaleX * factor;
  const scaleY = view.scaleY * factor;
  return {
    centerX: view.centerX - (current.x - previous.x * factor) / scaleX,
    centerY: view.centerY + (current.y - previous.y * factor) / scaleY,
    scaleX,
    scaleY,
  };
}

/**
 * Converts limits on the view's scale to limits on `PanZoom.scale`, given that `view` is drawn at
 * `panZoom`. A view that is already past a limit can stay there, so that a pan never zooms.
 */
export function getPanZoomLimits(view: View2d, panZoom: PanZoom, limits: ScaleLimits): ScaleLimits {
  const scaleY = Math.abs(view.scaleY);
  return {
    minScale: panZoom.scale * Math.min(1, limits.minScale / Math.min(view.scaleX, scaleY)),
    maxScale: panZoom.scale * Math.max(1, limits.maxScale / Math.max(view.scaleX, scaleY)),
  };
}
