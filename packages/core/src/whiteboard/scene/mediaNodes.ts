import { getScreenBounds, getWorldBounds, type Size, type Viewport } from '../../math/viewport';
import { formatPolygon } from '../../scene/pathData';
import type { SceneNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { isMediaItem, type WhiteboardItem } from '../item';
import { findItemsInBounds } from '../itemBounds';
import { getBoundsCorners } from '../selectionFrame';
import { buildItemGroup } from './itemGroup';
import { memoizePerKey } from './memoizePerKey';
import type { SceneResources } from './sceneResources';

function buildMissingImageNodes(size: Size, theme: SceneTheme): SceneNode[] {
  const pathData = formatPolygon(getBoundsCorners(getScreenBounds(size)));
  return [
    { kind: 'path', id: 'background', pathData, fill: { color: theme.text, opacity: 0.06 } },
    {
      kind: 'text',
      id: 'message',
      text: 'Waiting for picture',
      x: size.width / 2,
      y: size.height / 2,
      font: 'sans',
      fontSize: 14,
      color: theme.secondaryText,
      anchor: 'middle',
    },
  ];
}

const getImageNodes = memoizePerKey(
  (size: Size, uri: string | undefined, theme: SceneTheme): SceneNode[] =>
    uri === undefined
      ? buildMissingImageNodes(size, theme)
      : [{ kind: 'image', id: 'image', uri, x: 0, y: 0, ...size }],
);

/** Draws the visible photos and figures. */
export function buildMediaNodes(
  items: readonly WhiteboardItem[],
  viewport: Viewport,
  { theme, assetUris }: SceneResources,
): SceneNode[] {
  return findItemsInBounds(items.filter(isMediaItem), getWorldBounds(viewport)).map((item) =>
    buildItemGroup(item, viewport, getImageNodes(item.size, assetUris.get(item.assetHash), theme)),
  );
}
