import { createMemoizer } from '../../common/memoize';
import { getWorldBounds, type Size, type Viewport } from '../../math/viewport';
import { evaluatePlane } from '../../plane/evaluatePlane';
import type { Fill, SceneNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { isMediaItem, type MediaItem, type WhiteboardItem } from '../item';
import { findItemsInBounds } from '../itemBounds';
import { buildCardNodes, buildPlaneFigureNodes, formatFrame } from './figureNodes';
import { buildItemGroup } from './itemGroup';
import type { SceneResources } from './sceneResources';

/** Ink is light on a dark page, and would be invisible over an undimmed picture of white paper. */
const DARK_PAGE_SCRIM: Fill = { color: '#000000', opacity: 0.45 };

const memoizeLocalNodes = createMemoizer<MediaItem, SceneNode[]>();

function buildMissingImageNode(size: Size, theme: SceneTheme): SceneNode {
  return {
    kind: 'text',
    id: 'message',
    text: 'Waiting for picture',
    x: size.width / 2,
    y: size.height / 2,
    font: 'sans',
    fontSize: 14,
    color: theme.secondaryText,
    anchor: 'middle',
  };
}

function buildImageNodes(uri: string, size: Size, theme: SceneTheme): SceneNode[] {
  const imageNode: SceneNode = { kind: 'image', id: 'image', uri, x: 0, y: 0, ...size };
  if (!theme.isDark) return [imageNode];
  return [
    imageNode,
    { kind: 'path', id: 'scrim', pathData: formatFrame(size), fill: DARK_PAGE_SCRIM },
  ];
}

function buildLocalNodes(item: MediaItem, resources: SceneResources): SceneNode[] {
  if (item.kind === 'planeFigure') {
    return buildPlaneFigureNodes(item, evaluatePlane(item.content), resources, 'rest');
  }
  const { size } = item;
  const { theme, assetUris } = resources;
  const uri = assetUris.get(item.assetHash);
  const nodes =
    uri === undefined ? [buildMissingImageNode(size, theme)] : buildImageNodes(uri, size, theme);
  return buildCardNodes(size, theme, ...nodes);
}

/** Draws the visible photos and figures. */
export function buildMediaNodes(
  items: readonly WhiteboardItem[],
  viewport: Viewport,
  resources: SceneResources,
): SceneNode[] {
  return findItemsInBounds(items.filter(isMediaItem), getWorldBounds(viewport)).map((item) => {
    const nodes = memoizeLocalNodes(item, [resources], () => buildLocalNodes(item, resources));
    return buildItemGroup(item, viewport, nodes);
  });
}
