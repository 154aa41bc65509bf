import { createMemoizer } from '../../common/memoize';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { GroupNode, SceneNode } from '../../scene/sceneNode';
import type { WhiteboardItem } from '../item';

const memoizeGroup = createMemoizer<readonly SceneNode[], GroupNode>();

/** Draws `children` from the local origin of `item`, at `scale` world units to one of theirs. */
export function buildItemGroup(
  item: WhiteboardItem,
  viewport: Viewport,
  children: readonly SceneNode[],
  scale = item.scale,
): GroupNode {
  return memoizeGroup(children, [item, viewport, scale], () => {
    const { x, y } = toScreenPoint(viewport, item);
    const transform = { translateX: x, translateY: y, scale: scale * viewport.scaleX };
    return { kind: 'group', id: item.id, transform, children };
  });
}
