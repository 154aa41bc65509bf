import { areBoundsOverlapping } from '../../math/bounds';
import { scaleVector, subtractVectors, type Point } from '../../math/vector';
import { formatPathPoint, formatPolyline } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import { getInkPolylines } from '../ink';
import { isHighlighterStroke, type InkItem } from '../item';
import { getItemBounds } from '../itemBounds';
import { formatStrokePath, isDrawnAsOutline } from './strokePath';

const HIGHLIGHTER_OPACITY = 0.38;

/** Keeps ink visible when the view is zoomed far out. */
const MIN_LINE_WIDTH_PX = 0.8;

/** Items that are drawn as one path. */
interface Batch {
  readonly color: string;
  /** Undefined for filled outlines. */
  readonly lineWidthPx: number | undefined;
  readonly items: [InkItem, ...InkItem[]];
}

function getLineWidthPx(item: InkItem, zoom: number): number | undefined {
  if (item.kind === 'stroke' && isDrawnAsOutline(item, zoom)) return undefined;
  return Math.max(item.width * item.scale * zoom, MIN_LINE_WIDTH_PX);
}

/** Returns the batch that `item` can join without moving below ink of another colour. */
function findBatch(
  batches: readonly Batch[],
  item: InkItem,
  lineWidthPx: number | undefined,
): Batch | undefined {
  for (let index = batches.length - 1; index >= 0; index--) {
    const batch = batches[index];
    if (batch?.color === item.color) {
      if (batch.lineWidthPx === lineWidthPx) return batch;
    } else if (
      batch?.items.some((other) => areBoundsOverlapping(getItemBounds(other), getItemBounds(item)))
    ) {
      return undefined;
    }
  }
  return undefined;
}

function groupIntoBatches(items: readonly InkItem[], zoom: number): Batch[] {
  const batches: Batch[] = [];
  for (const item of items) {
    const lineWidthPx = getLineWidthPx(item, zoom);
    const batch = findBatch(batches, item, lineWidthPx);
    if (batch === undefined) batches.push({ color: item.color, lineWidthPx, items: [item] });
    else batch.items.push(item);
  }
  return batches;
}

/**
 * Merges `items` into as few paths as their styles and stacking order allow, because each path is
 * a native view. A world point p is drawn at `zoom * (p - origin)`. Highlighter strokes must not be
 * mixed with other ink.
 */
export function buildInkPaths(
  items: readonly InkItem[],
  origin: Point,
  zoom: number,
  theme: SceneTheme,
): PathNode[] {
  function projectPoint(worldPoint: Point): Point {
    return scaleVector(subtractVectors(worldPoint, origin), zoom);
  }

  function formatItemPath(item: InkItem): string {
    if (item.kind === 'stroke') {
      return `M${formatPathPoint(projectPoint(item))}${formatStrokePath(item, zoom)}`;
    }
    return getInkPolylines(item)
      .map((polyline) => formatPolyline(polyline.map(projectPoint)))
      .join('');
  }

  return groupIntoBatches(items, zoom).map((batch) => {
    const [firstItem] = batch.items;
    const color = resolveContentColor(batch.color, theme);
    const opacity = isHighlighterStroke(firstItem) ? HIGHLIGHTER_OPACITY : undefined;
    const paint =
      batch.lineWidthPx === undefined
        ? { fill: { color, opacity } }
        : { stroke: { color, opacity, width: batch.lineWidthPx } };
    return {
      kind: 'path',
      id: firstItem.id,
      pathData: batch.items.map(formatItemPath).join(''),
      ...paint,
    };
  });
}
