import { createMemoizer } from '../../common/memoize';
import type { Viewport } from '../../math/viewport';
import type { GroupNode, PathNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import type { InkItem } from '../item';
import { buildInkPaths } from './inkPaths';
import { buildItemGroup } from './itemGroup';

const AVERAGE_TILE_ITEM_COUNT = 50;
const MAX_TILE_ITEM_COUNT = 100;
const HASHED_ID_LENGTH = 4;

/** A run of consecutive items. Unlike a grid of squares, runs keep the stacking order. */
type Tile = [InkItem, ...InkItem[]];

const memoizeTilePaths = createMemoizer<InkItem, PathNode[]>();

/** Depends on the id alone, so that adding or removing an item changes no tile but its own. */
function isTileStart({ id }: InkItem): boolean {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_ID_LENGTH); index < id.length; index++) {
    hash = hash * 31 + id.charCodeAt(index);
  }
  return hash % AVERAGE_TILE_ITEM_COUNT === 0;
}

function splitIntoTiles(items: readonly InkItem[]): Tile[] {
  const tiles: Tile[] = [];
  for (const item of items) {
    const tile = tiles[tiles.length - 1];
    if (tile === undefined || tile.length === MAX_TILE_ITEM_COUNT || isTileStart(item)) {
      tiles.push([item]);
    } else {
      tile.push(item);
    }
  }
  return tiles;
}

/**
 * Paths are built for the next power of two above the zoom and positioned by a transform, so they
 * are reused after a pan, a small zoom or an edit elsewhere.
 */
export function buildInkTiles(
  items: readonly InkItem[],
  viewport: Viewport,
  theme: SceneTheme,
): GroupNode[] {
  const detailZoom = 2 ** Math.ceil(Math.log2(viewport.scaleX));
  return splitIntoTiles(items).map((tile) => {
    const [firstItem] = tile;
    const paths = memoizeTilePaths(firstItem, [detailZoom, theme, ...tile], () =>
      buildInkPaths(tile, firstItem, detailZoom, theme),
    );
    return buildItemGroup(firstItem, viewport, paths, 1 / detailZoom);
  });
}
