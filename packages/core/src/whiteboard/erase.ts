import type { CreateId } from '../common/id';
import { findSignChange } from '../math/bisection';
import { areBoundsOverlapping, type Bounds } from '../math/bounds';
import {
  getCrossProduct,
  getDistance,
  getDistanceToSegment,
  interpolatePoints,
  projectOntoSegment,
  subtractVectors,
  type Point,
} from '../math/vector';
import { createStrokeItem, getInkPolylines, getInkRadius } from './ink';
import { isInkItem, type InkItem, type StrokeItem, type WhiteboardItem } from './item';
import { findItemsInBounds } from './itemBounds';
import type { StrokeSample } from './strokeEncoding';

export type EraserMode = 'whole' | 'partial';

/** The region within `radius` of a segment: what a round eraser covers between two samples. */
export interface Capsule {
  readonly start: Point;
  readonly end: Point;
  readonly radius: number;
}

function getSegmentBounds(start: Point, end: Point, margin: number): Bounds {
  return {
    xMin: Math.min(start.x, end.x) - margin,
    xMax: Math.max(start.x, end.x) + margin,
    yMin: Math.min(start.y, end.y) - margin,
    yMax: Math.max(start.y, end.y) + margin,
  };
}

/** Returns the fractions of the segment at which it enters and leaves `capsule`. */
function findCoveredInterval(
  start: Point,
  end: Point,
  capsule: Capsule,
): readonly [entry: number, exit: number] | undefined {
  /** Negative inside the capsule. */
  function getSignedDistance(fraction: number): number {
    const point = interpolatePoints(start, end, fraction);
    return getDistanceToSegment(point, capsule.start, capsule.end) - capsule.radius;
  }

  // Two segments are nearest where they cross, or at an end of one of them.
  const axis = subtractVectors(capsule.end, capsule.start);
  const crossingFraction =
    getCrossProduct(subtractVectors(capsule.start, start), axis) /
    getCrossProduct(subtractVectors(end, start), axis);
  const coveredFraction = [
    0,
    1,
    projectOntoSegment(capsule.start, start, end),
    projectOntoSegment(capsule.end, start, end),
    crossingFraction,
  ].find((fraction) => fraction >= 0 && fraction <= 1 && getSignedDistance(fraction) < 0);
  if (coveredFraction === undefined) return undefined;

  // A capsule is convex, so it covers a single interval.
  return [
    getSignedDistance(0) < 0 ? 0 : findSignChange(getSignedDistance, coveredFraction, 0),
    getSignedDistance(1) < 0 ? 1 : findSignChange(getSignedDistance, coveredFraction, 1),
  ];
}

/** Returns the parts of `polyline` outside `capsule`, or undefined when nothing is inside. */
function cutPolyline(
  polyline: readonly StrokeSample[],
  capsule: Capsule,
): StrokeSample[][] | undefined {
  const capsuleBounds = getSegmentBounds(capsule.start, capsule.end, capsule.radius);
  const parts: StrokeSample[][] = [];
  let part: StrokeSample[] = [];

  polyline.forEach((end, index) => {
    const start = polyline[index - 1] ?? end;
    const interval = areBoundsOverlapping(getSegmentBounds(start, end, 0), capsuleBounds)
      ? findCoveredInterval(start, end, capsule)
      : undefined;
    if (interval === undefined) {
      part.push(end);
      return;
    }

    const [entry, exit] = interval;
    if (entry > 0) part.push({ ...start, ...interpolatePoints(start, end, entry) });
    parts.push(part);
    part = exit < 1 ? [{ ...end, ...interpolatePoints(start, end, exit) }, end] : [];
  });
  return parts.length === 0 ? undefined : [...parts, part];
}

function isSpeck(part: readonly Point[], inkRadius: number): boolean {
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
    .filter((part) => !isSpeck(part, inkRadius));
}

function createRemainder(item: InkItem, part: readonly StrokeSample[], id: string): StrokeItem {
  if (item.kind === 'stroke') return createStrokeItem(id, part, item, item.scale);

  // A stroke is smoothed when drawn, except at a repeated sample, so this keeps the corners sharp.
  const samples = item.shape === 'ellipse' ? part : part.flatMap((corner) => [corner, corner]);
  return createStrokeItem(id, samples, { ...item, brush: 'pen' }, item.scale);
}

/** Erases strokes and shapes only. Returns `items` itself when `eraser` touches none. */
export function eraseInk(
  items: WhiteboardItem[],
  eraser: Capsule,
  mode: EraserMode,
  createId: CreateId,
): WhiteboardItem[] {
  const eraserBounds = getSegmentBounds(eraser.start, eraser.end, eraser.radius);
  let remainingItems = items;
  for (const item of findItemsInBounds(items, eraserBounds).filter(isInkItem)) {
    const parts = cutItem(item, eraser);
    if (parts === undefined) continue;

    const remainders =
      mode === 'whole' ? [] : parts.map((part) => createRemainder(item, part, createId()));
    if (remainingItems === items) remainingItems = items.slice();
    remainingItems.splice(remainingItems.indexOf(item), 1, ...remainders);
  }
  return remainingItems;
}
