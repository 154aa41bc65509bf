import { least } from 'd3-array';
import { getBoundsCenter, type Bounds } from '../math/bounds';
import { getDistance } from '../math/vector';
import {
  toScreenPoint,
  view2dSchema,
  type ScaleLimits,
  type Size,
  type View2d,
  type Viewport,
} from '../math/viewport';
import type { WhiteboardItem } from './item';
import { getCombinedBounds, getItemBounds } from './itemBounds';
import { toLocalPoint, type Placement } from './placement';

/** World y grows downward on a whiteboard. `scaleX` is called the zoom. */
export const whiteboardViewSchema = view2dSchema.refine(
  ({ scaleX, scaleY }) => scaleY === -scaleX,
  'scaleY must equal -scaleX',
);

export const WHITEBOARD_SCALE_LIMITS: ScaleLimits = { minScale: 0.1, maxScale: 8 };

export const DEFAULT_WHITEBOARD_VIEW: View2d = { centerX: 0, centerY: 0, scaleX: 1, scaleY: -1 };

/** Fitting a single dot should not fill the screen with it. */
const MAX_FITTING_ZOOM = 2;

/** Distances in pixels from the edges of a canvas. */
export type Insets = Readonly<Record<'left' | 'right' | 'top' | 'bottom', number>>;

export function setViewZoom(view: View2d, zoom: number): View2d {
  return { centerX: view.centerX, centerY: view.centerY, scaleX: zoom, scaleY: -zoom };
}

export function centerView(bounds: Bounds, zoom: number): View2d {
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

/** Returns the part of `viewport` inside `insets`, in which the content stays where it is. */
export function cropViewport(viewport: Viewport, { left, right, top, bottom }: Insets): Viewport {
  return {
    ...viewport,
    centerX: viewport.centerX + (left - right) / 2 / viewport.scaleX,
    centerY: viewport.centerY + (top - bottom) / 2 / viewport.scaleX,
    width: Math.max(1, viewport.width - left - right),
    height: Math.max(1, viewport.height - top - bottom),
  };
}

/** The middle of a board may be blank, so one that cannot fit is shown at the item nearest to it. */
export function fitViewWithinLimits(items: readonly WhiteboardItem[], size: Size): View2d {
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

/** Returns the view that shows `items` in the part of `viewport` inside `insets`. */
export function fitViewToItems(
  items: readonly WhiteboardItem[],
  viewport: Viewport,
  insets: Insets,
): View2d {
  const view = fitViewWithinLimits(items, cropViewport(viewport, insets));
  return {
    ...view,
    centerX: view.centerX - (insets.left - insets.right) / 2 / view.scaleX,
    centerY: view.centerY - (insets.top - insets.bottom) / 2 / view.scaleX,
  };
}

/** Returns the viewport in which items appear as if `transform` had been applied to them. */
export function transformViewport(viewport: Viewport, transform: Placement): Viewport {
  const center = toLocalPoint(transform, { x: viewport.centerX, y: viewport.centerY });
  const zoom = viewport.scaleX * transform.scale;
  return { ...viewport, centerX: center.x, centerY: center.y, scaleX: zoom, scaleY: -zoom };
}

export function toScreenBounds(viewport: Viewport, worldBounds: Bounds): Bounds {
  const topLeft = toScreenPoint(viewport, { x: worldBounds.xMin, y: worldBounds.yMin });
  const bottomRight = toScreenPoint(viewport, { x: worldBounds.xMax, y: worldBounds.yMax });
  return { xMin: topLeft.x, xMax: bottomRight.x, yMin: topLeft.y, yMax: bottomRight.y };
}
