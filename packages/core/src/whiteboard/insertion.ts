import { least, range, sort, sum } from 'd3-array';
import { areBoundsOverlapping, type Bounds } from '../math/bounds';
import { getDistance, type Point } from '../math/vector';
import { getWorldBounds, type Size, type Viewport } from '../math/viewport';
import type { MediaItem, WhiteboardItem } from './item';
import { findItemsInBounds, getFrameBounds, getItemBounds } from './itemBounds';
import { createPlacement, IDENTITY_PLACEMENT, type Placement } from './placement';

/** Candidate positions on each axis, as offsets from the centre in fractions of the free space. */
const OFFSET_FRACTIONS = range(-0.5, 0.51, 0.125);

const PHOTO_LONGER_SIDE = 440;
const MEDIA_GAP_PX = 24;

function getOverlapArea(a: Bounds, b: Bounds): number {
  const width = Math.min(a.xMax, b.xMax) - Math.max(a.xMin, b.xMin);
  const height = Math.min(a.yMax, b.yMax) - Math.max(a.yMin, b.yMin);
  return width > 0 && height > 0 ? width * height : 0;
}

/**
 * Positions a new item inside `viewport`, where it covers least of `items` and is nearest to the
 * centre. It appears at `size` pixels whatever the zoom, or smaller when that does not fit.
 */
export function findInsertionPlacement(
  items: readonly WhiteboardItem[],
  size: Size,
  viewport: Viewport,
): Placement {
  const zoom = viewport.scaleX;
  const scale = Math.min(1, viewport.width / size.width, viewport.height / size.height) / zoom;
  const width = size.width * scale;
  const height = size.height * scale;
  const centered = { x: viewport.centerX - width / 2, y: viewport.centerY - height / 2 };
  const candidates = OFFSET_FRACTIONS.flatMap((xFraction) =>
    OFFSET_FRACTIONS.map((yFraction) => ({
      x: centered.x - xFraction * (viewport.width / zoom - width),
      y: centered.y - yFraction * (viewport.height / zoom - height),
    })),
  );
  const occupiedBounds = findItemsInBounds(items, getWorldBounds(viewport)).map(getItemBounds);

  function getCost(origin: Point): number {
    const bounds = getFrameBounds({ ...origin, scale }, size);
    const overlapArea = sum(occupiedBounds, (occupied) => getOverlapArea(occupied, bounds));
    return overlapArea * zoom * zoom + getDistance(origin, centered) * zoom;
  }

  return createPlacement(least(candidates, getCost) ?? centered, scale);
}

/**
 * A photo or figure is opaque, so it goes further down the board when `viewport` has no free space.
 * `panDistance`, in world units, then brings it to the centre of `viewport`.
 */
export function findMediaPlacement(
  items: readonly WhiteboardItem[],
  size: Size,
  viewport: Viewport,
): { readonly placement: Placement; readonly panDistance: number } {
  const visiblePlacement = findInsertionPlacement(items, size, viewport);
  const { scale } = visiblePlacement;
  let placement = visiblePlacement;
  for (const occupiedBounds of sort(items.map(getItemBounds), ({ yMin }) => yMin)) {
    if (areBoundsOverlapping(occupiedBounds, getFrameBounds(placement, size))) {
      const y = occupiedBounds.yMax + MEDIA_GAP_PX / viewport.scaleX;
      placement = createPlacement({ x: placement.x, y }, scale);
    }
  }

  const centerY = placement.y + (size.height * scale) / 2;
  return {
    placement,
    panDistance: placement === visiblePlacement ? 0 : centerY - viewport.centerY,
  };
}

export function createPhotoItem(id: string, assetHash: string, imageSize: Size): MediaItem {
  const scale = PHOTO_LONGER_SIDE / Math.max(imageSize.width, imageSize.height);
  const size = { width: imageSize.width * scale, height: imageSize.height * scale };
  return { kind: 'photo', id, assetHash, size, ...IDENTITY_PLACEMENT };
}
