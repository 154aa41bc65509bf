import {
  areBoundsOverlapping,
  expandBounds,
  getPointBounds,
  mergeBounds,
  type Bounds,
} from '../math/bounds';
import type { Size } from '../math/viewport';
import { getInkPolylines, getInkRadius } from './ink';
import { isInkItem, type InkItem, type WhiteboardItem } from './item';
import type { Placement } from './placement';
import { decodeSamples } from './strokeEncoding';
import { layoutText } from './textLayout';

const EMPTY_SIZE: Size = { width: 0, height: 0 };

/** Items are immutable, so an entry never goes stale. */
const boundsByItem = new WeakMap<WhiteboardItem, Bounds>();

export function getFrameBounds({ x, y, scale }: Placement, { width, height }: Size): Bounds {
  return { xMin: x, xMax: x + width * scale, yMin: y, yMax: y + height * scale };
}

function computeInkBounds(item: InkItem): Bounds {
  const points =
    item.kind === 'stroke' ? decodeSamples(item, item, item.scale) : getInkPolylines(item).flat();
  const centerLineBounds = getPointBounds(points) ?? getFrameBounds(item, EMPTY_SIZE);
  return expandBounds(centerLineBounds, getInkRadius(item));
}

function computeItemBounds(item: WhiteboardItem): Bounds {
  if (isInkItem(item)) return computeInkBounds(item);
  return getFrameBounds(item, item.kind === 'text' ? layoutText(item) : item.size);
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
