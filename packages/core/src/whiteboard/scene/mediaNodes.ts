import { createMemoizer } from '../../common/memoize';
import { getWorldBounds, type Size, type Viewport } from '../../math/viewport';
import { evaluatePlane } from '../../plane/evaluatePlane';
import type { SceneNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { isMediaItem, type MediaItem, type WhiteboardItem } from '../item';
import { findItemsInBounds } from '../itemBounds';
import { buildCardNodes, buildPlaneFigureNodes } from './figureNodes';
import { buildItemGroup } from './itemGroup';
import type { SceneResources } from './sceneResources';

const memoizeLocalNodes = createMemoizer<MediaItem, SceneNode[]>();

function buildImageNode(uri: string | undefined, size: Size, theme: SceneTheme): SceneNode {
  if (uri !== undefined) return { kind: 'image', id: 'image', uri, x: 0, y: 0, ...size };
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

function buildLocalNodes(item: MediaItem, resources: SceneResources): SceneNode[] {
  if (item.kind === 'planeFigure') {
    return buildPlaneFigureNodes(item, evaluatePlane(item.content), resources, 'rest');
  }
  const { theme, assetUris } = resources;
  return buildCardNodes(
    item.size,
    theme,
    buildImageNode(assetUris.get(item.assetHash), item.size, theme),
  );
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
