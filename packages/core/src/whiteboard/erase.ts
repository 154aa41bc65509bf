import type { CreateId } from '../common/id';
import { createMemoizer } from '../common/memoize';
import { areBoundsOverlapping, type Bounds } from '../math/bounds';
import { getDistance, type Point } from '../math/vector';
import { cutPolyline, getCapsuleBounds, type Capsule } from './capsule';
import { createStrokeItem, getInkPolylines, getInkRadius } from './ink';
import { isInkItem, type InkItem, type StrokeItem, type WhiteboardItem } from './item';
import { findItemsInBounds, getItemBounds } from './itemBounds';
import type { StrokeSample } from './strokeEncoding';

export type EraserMode = 'whole' | 'partial';

interface Eraser extends Capsule {
  readonly mode: EraserMode;
}

/** Maps each item of the board that an eraser has touched to what is left of it. */
export type Erasure = ReadonlyMap<WhiteboardItem, readonly InkItem[]>;

export const EMPTY_ERASURE: Erasure = new Map();

/** In world units. */
const SEARCH_CELL_SIZE = 256;

const memoizeNearbyInk = createMemoizer<readonly WhiteboardItem[], InkItem[]>();

function isNegligiblePart(part: readonly Point[], inkRadius: number): boolean {
  return part.every((point) => getDistance(point, part[0] ?? point) < inkRadius);
}

/** Returns the centre lines that `eraser` leaves of `item`, or undefined when it misses `item`. */
function cutItem(item: InkItem, eraser: Capsule): StrokeSample[][] | undefined {
  const inkRadius = getInkRadius(item);
  const capsule = { ...eraser, radius: eraser.radius + inkRadius };
  const polylines = getInkPolylines(item);
  const cuts = polylines.map((polyline) => cutPolyline(polyline, capsule));
  if (cuts.every((parts) => parts === undefined)) return undefined;

  return polylines
    .flatMap((polyline, index) => cuts[index] ?? [polyline])
    .filter((part) => !isNegligiblePart(part, inkRadius));
}

function createRemainder(item: InkItem, part: readonly StrokeSample[], id: string): StrokeItem {
  if (item.kind === 'stroke') return createStrokeItem(id, part, item, item.scale);

  // A stroke is smoothed when drawn, except at a repeated sample, so this keeps the corners sharp.
  const samples = item.shape === 'ellipse' ? part : part.flatMap((corner) => [corner, corner]);
  return createStrokeItem(id, samples, { ...item, brush: 'pen' }, item.scale);
}

/** Returns undefined when `eraser` misses `item`. */
function eraseItem(item: InkItem, eraser: Eraser, createId: CreateId): StrokeItem[] | undefined {
  if (!areBoundsOverlapping(getItemBounds(item), getCapsuleBounds(eraser))) return undefined;

  const parts = cutItem(item, eraser);
  if (parts === undefined) return undefined;
  return eraser.mode === 'whole'
    ? []
    : parts.map((part) => createRemainder(item, part, createId()));
}

/** Scans the whole board only when `bounds` covers other cells than in the previous call. */
function findInkInBounds(items: readonly WhiteboardItem[], bounds: Bounds): InkItem[] {
  const cellBounds = {
    xMin: SEARCH_CELL_SIZE * Math.floor(bounds.xMin / SEARCH_CELL_SIZE),
    xMax: SEARCH_CELL_SIZE * Math.ceil(bounds.xMax / SEARCH_CELL_SIZE),
    yMin: SEARCH_CELL_SIZE * Math.floor(bounds.yMin / SEARCH_CELL_SIZE),
    yMax: SEARCH_CELL_SIZE * Math.ceil(bounds.yMax / SEARCH_CELL_SIZE),
  };
  const nearbyInk = memoizeNearbyInk(items, Object.values(cellBounds), () =>
    findItemsInBounds(items, cellBounds).filter(isInkItem),
  );
  return findItemsInBounds(nearbyInk, bounds);
}

/** Erases strokes and shapes only. Returns `erasure` itself when `eraser` touches none. */
export function extendErasure(
  erasure: Erasure,
  items: readonly WhiteboardItem[],
  eraser: Eraser,
  createId: CreateId,
): Erasure {
  let extendedErasure: Map<WhiteboardItem, readonly InkItem[]> | undefined;
  for (const item of findInkInBounds(items, getCapsuleBounds(eraser))) {
    const parts = erasure.get(item) ?? [item];
    const remainders = parts.flatMap<InkItem>((part) => eraseItem(part, eraser, createId) ?? part);
    if (parts.every((part) => remainders.includes(part))) continue;

    extendedErasure ??= new Map(erasure);
    extendedErasure.set(item, remainders);
  }
  return extendedErasure ?? erasure;
}

/** Returns `items` itself when `erasure` touches none of them. */
export function applyErasure(items: WhiteboardItem[], erasure: Erasure): WhiteboardItem[] {
  const isTouched = erasure.size > 0 && items.some((item) => erasure.has(item));
  return isTouched ? items.flatMap((item) => erasure.get(item) ?? item) : items;
}
