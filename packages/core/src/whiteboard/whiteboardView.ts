import { least } from 'd3-array';
import { getBoundsCenter, type Bounds } from '../math/bounds';
import { getDistance } from '../math/vector';
import type { ScaleLimits, Size, View2d, Viewport } from '../math/viewport';
import type { WhiteboardItem } from './item';
import { getCombinedBounds, getItemBounds } from './itemBounds';
import { toLocalPoint, type Placement } from './placement';

export const WHITEBOARD_SCALE_LIMITS: ScaleLimits = { minScale: 0.1, maxScale: 8 };

export const DEFAULT_WHITEBOARD_VIEW: View2d = { centerX: 0, centerY: 0, scaleX: 1, scaleY: -1 };

/** Fitting a single dot should not fill the screen with it. */
const MAX_FITTING_ZOOM = 2;

/** `zoom` is in pixels per world unit. World y grows downward on a whiteboard. */
export function setViewZoom(view: View2d, zoom: number): View2d {
  return { centerX: view.centerX, centerY: view.centerY, scaleX: zoom, scaleY: -zoom };
}

function centerView(bounds: Bounds, zoom: number): View2d {
  const { x, y } = getBoundsCenter(bounds);
  return { centerX: x, centerY: y, scaleX: zoom, scaleY: -zoom };
}

/** Ignores the minimum zoom. */
export function fitViewToBounds(bounds: Bounds, { width, height }: Size): View2d {
  const { xMin, xMax, yMin, yMax } = bounds;
  return centerView(
    bounds,
    Math.min(width / (xMax - xMin), height / (yMax - yMin), MAX_FITTING_ZOOM),
  );
}

/**
 * Fits `items` into `size`. When they do not fit at the minimum zoom, centres on the item nearest
 * to their middle, since the middle itself may be blank.
 */
export function fitViewToItems(items: readonly WhiteboardItem[], size: Size): View2d {
  const bounds = getCombinedBounds(items);
  if (bounds === undefined) return DEFAULT_WHITEBOARD_VIEW;

  const view = fitViewToBounds(bounds, size);
  if (view.scaleX >= WHITEBOARD_SCALE_LIMITS.minScale) return view;

  const center = getBoundsCenter(bounds);
  const nearestBounds = least(items.map(getItemBounds), (itemBounds) =>
    getDistance(getBoundsCenter(itemBounds), center),
  );
  return centerView(nearestBounds ?? bounds, WHITEBOARD_SCALE_LIMITS.minScale);
}

/** Returns the viewport in which items appear as if `transform` had been applied to them. */
export function transformViewport(viewport: Viewport, transform: Placement): Viewport {
  const center = toLocalPoint(transform, { x: viewport.centerX, y: viewport.centerY });
  const zoom = viewport.scaleX * transform.scale;
  return { ...viewport, centerX: center.x, centerY: center.y, scaleX: zoom, scaleY: -zoom };
}
