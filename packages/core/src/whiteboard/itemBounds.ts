import {
  areBoundsOverlapping,
  expandBounds,
  getPointBounds,
  mergeBounds,
  type Bounds,
} from '../math/bounds';
import type { Size } from '../math/viewport';
import { getInkPolylines, getInkRadius } from './ink';
import type { StrokeItem, WhiteboardItem } from './item';
import type { Placement } from './placement';
import { decodeBounds } from './strokeEncoding';
import { layoutText } from './textLayout';

const EMPTY_SIZE: Size = { width: 0, height: 0 };

/** Items are immutable, so an entry never goes stale. */
const boundsByItem = new WeakMap<WhiteboardItem, Bounds>();

export function getFrameBounds({ x, y, scale }: Placement, { width, height }: Size): Bounds {
  return { xMin: x, xMax: x + width * scale, yMin: y, yMax: y + height * scale };
}

function computeStrokeBounds(stroke: StrokeItem): Bounds {
  const { xMin, xMax, yMin, yMax } = decodeBounds(stroke);
  const { x, y, scale } = stroke;
  return {
    xMin: x + scale * xMin,
    xMax: x + scale * xMax,
    yMin: y + scale * yMin,
    yMax: y + scale * yMax,
  };
}

function computeItemBounds(item: WhiteboardItem): Bounds {
  switch (item.kind) {
    case 'stroke':
      return expandBounds(computeStrokeBounds(item), getInkRadius(item));
    case 'shape': {
      const outlineBounds = getPointBounds(getInkPolylines(item).flat());
      return expandBounds(outlineBounds ?? getFrameBounds(item, EMPTY_SIZE), getInkRadius(item));
    }
    case 'text':
      return getFrameBounds(item, layoutText(item));
    default:
      return getFrameBounds(item, item.size);
  }
}

/** In world coordinates. */
export function getItemBounds(item: WhiteboardItem): Bounds {
  let bounds = boundsByItem.get(item);
  if (bounds === undefined) {
    bounds = computeItemBounds(item);
    boundsByItem.set(item, bounds);
  }
  return bounds;
}

/** Returns undefined when `items` is empty. */
export function getCombinedBounds(items: readonly WhiteboardItem[]): Bounds | undefined {
  return items.length === 0 ? undefined : items.map(getItemBounds).reduce(mergeBounds);
}

export function findItemsInBounds<Item extends WhiteboardItem>(
  items: readonly Item[],
  worldBounds: Bounds,
): Item[] {
  return items.filter((item) => areBoundsOverlapping(getItemBounds(item), worldBounds));
}
