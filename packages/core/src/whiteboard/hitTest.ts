import { least } from 'd3-array';
import { containsPoint, expandBounds, getPointBounds, type Bounds } from '../math/bounds';
import { getDistanceToPolylines } from '../math/nearestPoint';
import { clampNumber } from '../math/scalar';
import { getDistance, type Point } from '../math/vector';
import { getInkPolylines, getInkRadius } from './ink';
import { isInkItem, isMediaItem, type WhiteboardItem } from './item';
import { findItemsInBounds, getItemBounds } from './itemBounds';

const MAX_PROBE_COUNT = 9;
const BOX_PROBE_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];

/** The lasso is sampled on this many rows, which is finer than the pixels of a screen. */
const LASSO_ROW_COUNT = 2000;

/** Where an edge of a polygon crosses a row, going down (1) or up (-1). */
interface Crossing {
  readonly x: number;
  readonly direction: number;
}

function getDistanceToItem(point: Point, item: WhiteboardItem): number {
  if (!isInkItem(item)) {
    const { xMin, xMax, yMin, yMax } = getItemBounds(item);
    const nearestPoint = {
      x: clampNumber(point.x, xMin, xMax),
      y: clampNumber(point.y, yMin, yMax),
    };
    return getDistance(point, nearestPoint);
  }

  return Math.max(0, getDistanceToPolylines(getInkPolylines(item), point) - getInkRadius(item));
}

/** Returns the nearest ink, text or formula within `hitRadius`, else the media under `point`. */
export function findItemAtPoint<Item extends WhiteboardItem>(
  items: readonly Item[],
  point: Point,
  hitRadius: number,
): Item | undefined {
  const pointBounds = { xMin: point.x, xMax: point.x, yMin: point.y, yMax: point.y };
  const newestFirst = findItemsInBounds(items, expandBounds(pointBounds, hitRadius)).reverse();
  const hits = newestFirst
    .filter((item) => !isMediaItem(item))
    .map((item) => ({ item, distance: getDistanceToItem(point, item) }))
    .filter(({ distance }) => distance <= hitRadius);
  return (
    least(hits, (hit) => hit.distance)?.item ??
    newestFirst.find((item) => isMediaItem(item) && containsPoint(getItemBounds(item), point))
  );
}

function findCrossings(polygon: readonly Point[], y: number): Crossing[] {
  const crossings: Crossing[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    if (start.y <= y === end.y <= y) return;
    const x = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
    crossings.push({ x, direction: Math.sign(end.y - start.y) });
  });
  return crossings;
}

/** Caches the crossings of each row, so that a test does not visit every edge of `polygon`. */
function createContainmentTest(
  polygon: readonly Point[],
  { yMin, yMax }: Bounds,
): (point: Point) => boolean {
  const rowHeight = (yMax - yMin) / LASSO_ROW_COUNT;
  const crossingsByRow = new Map<number, Crossing[]>();

  return (point) => {
    const rowIndex = Math.round((point.y - yMin) / rowHeight);
    const crossings =
      crossingsByRow.get(rowIndex) ?? findCrossings(polygon, yMin + rowIndex * rowHeight);
    crossingsByRow.set(rowIndex, crossings);

    let windingNumber = 0;
    for (const { x, direction } of crossings) if (x < point.x) windingNumber += direction;
    return windingNumber !== 0;
  };
}

/** A few points spread over the item. */
function getProbePoints(item: WhiteboardItem): Point[] {
  if (isInkItem(item)) {
    return getInkPolylines(item).flatMap((polyline) => {
      const stride = Math.ceil(polyline.length / MAX_PROBE_COUNT);
      return polyline.filter((_, index) => index % stride === 0);
    });
  }

  const { xMin, xMax, yMin, yMax } = getItemBounds(item);
  return BOX_PROBE_FRACTIONS.flatMap((xFraction) =>
    BOX_PROBE_FRACTIONS.map((yFraction) => ({
      x: xMin + (xMax - xMin) * xFraction,
      y: yMin + (yMax - yMin) * yFraction,
    })),
  );
}

/** Returns the items that are more than half inside `lasso`, which is closed implicitly. */
export function findItemsInLasso(
  items: readonly WhiteboardItem[],
  lasso: readonly Point[],
): WhiteboardItem[] {
  const lassoBounds = getPointBounds(lasso);
  if (lassoBounds === undefined) return [];

  const isInsideLasso = createContainmentTest(lasso, lassoBounds);
  return findItemsInBounds(items, lassoBounds).filter((item) => {
    const probePoints = getProbePoints(item);
    return probePoints.filter(isInsideLasso).length > probePoints.length / 2;
  });
}
