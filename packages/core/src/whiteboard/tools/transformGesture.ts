import { extent } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { containsPoint, getBoundsCenter, type Bounds } from '../../math/bounds';
import { clampNumber } from '../../math/scalar';
import {
  getDistance,
  getDotProduct,
  getVectorLength,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import { findItemsById, getItemIds, transformItem } from '../edits';
import type { WhiteboardItem } from '../item';
import { getCombinedBounds } from '../itemBounds';
import { MAX_ITEM_SCALE, MIN_ITEM_SCALE, type Placement } from '../placement';
import { getBoundsCorners, getSelectionFrame } from '../selectionFrame';
import { selectItemAtPoint } from './lassoGesture';
import { isWithinTapTolerance, type ToolContext, type ToolResult } from './toolContext';

const MIN_DIAGONAL_PX = 16;

interface ResizeHandle {
  /** The opposite corner, which stays fixed. */
  readonly anchor: Point;
  /** From `anchor` to the dragged corner. */
  readonly diagonal: Vector;
  readonly minFactor: number;
  readonly maxFactor: number;
}

/** Moves items, or resizes them when it has a `handle`. */
export interface TransformGesture {
  readonly kind: 'transform';
  readonly items: readonly WhiteboardItem[];
  readonly worldBounds: Bounds;
  readonly start: Point;
  readonly handle?: ResizeHandle;
  /** From world points to world points. Undefined while the gesture may still be a tap. */
  readonly transform?: Placement;
}

function createResizeHandle(
  corner: Point,
  items: readonly WhiteboardItem[],
  bounds: Bounds,
  zoom: number,
): ResizeHandle {
  const center = getBoundsCenter(bounds);
  const anchor = {
    x: corner.x < center.x ? bounds.xMax : bounds.xMin,
    y: corner.y < center.y ? bounds.yMax : bounds.yMin,
  };
  const diagonal = scaleVector(subtractVectors(center, anchor), 2);
  const [minScale = 1, maxScale = 1] = extent(items, (item) => item.scale);
  const minVisibleFactor = Math.min(1, MIN_DIAGONAL_PX / (getVectorLength(diagonal) * zoom));
  const minFactor = Math.max(MIN_ITEM_SCALE / minScale, minVisibleFactor);
  return { anchor, diagonal, minFactor, maxFactor: MAX_ITEM_SCALE / maxScale };
}

/** Returns undefined when `start` is neither on a handle of the selection nor inside its frame. */
export function beginSelectionTransform(
  start: Point,
  { items, selectedIds, zoom }: ToolContext,
): TransformGesture | undefined {
  const selectedItems = findItemsById(items, selectedIds);
  const bounds = getCombinedBounds(selectedItems);
  if (bounds === undefined) return undefined;

  const frame = getSelectionFrame(bounds, zoom);
  // The centre wins over a handle that is farther away, so that a small selection can be moved.
  const hitRadius = Math.min(HIT_RADIUS_PX / zoom, getDistance(start, getBoundsCenter(frame)));
  const corner = getBoundsCorners(frame).find((point) => getDistance(start, point) < hitRadius);
  if (corner === undefined && !containsPoint(frame, start)) return undefined;

  const handle = corner && createResizeHandle(corner, selectedItems, bounds, zoom);
  return { kind: 'transform', items: selectedItems, worldBounds: bounds, start, handle };
}

function getResizeTransform(handle: ResizeHandle, offset: Vector): Placement {
  const { anchor, diagonal, minFactor, maxFactor } = handle;
  const squaredLength = getDotProduct(diagonal, diagonal);
  const growth = squaredLength === 0 ? 0 : getDotProduct(offset, diagonal) / squaredLength;
  const scale = clampNumber(1 + growth, minFactor, maxFactor);
  return { ...scaleVector(anchor, 1 - scale), scale };
}

export function updateTransform(
  gesture: TransformGesture,
  worldPoint: Point,
  { zoom }: ToolContext,
): TransformGesture {
  const { start, handle } = gesture;
  if (gesture.transform === undefined && isWithinTapTolerance(start, worldPoint, zoom)) {
    return gesture;
  }

  const offset = subtractVectors(worldPoint, start);
  const transform = handle ? getResizeTransform(handle, offset) : { ...offset, scale: 1 };
  return { ...gesture, transform };
}

export function finishTransform(gesture: TransformGesture, context: ToolContext): ToolResult {
  const { start, handle, transform } = gesture;
  const selectedIds = getItemIds(gesture.items);
  if (transform === undefined) return handle ? { selectedIds } : selectItemAtPoint(start, context);

  const items = context.items.map((item) =>
    selectedIds.has(item.id) ? transformItem(item, transform) : item,
  );
  return { items, selectedIds };
}
