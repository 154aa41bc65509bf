import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { GroupNode, SceneNode } from '../../scene/sceneNode';
import type { Placement } from '../placement';

/** Draws `children`, which are in the local units of `placement`, at their position on screen. */
export function buildItemGroup(
  placement: Placement & { readonly id: string },
  viewport: Viewport,
  children: readonly SceneNode[],
): GroupNode {
  const { x, y } = toScreenPoint(viewport, placement);
  const transform = { translateX: x, translateY: y, scale: placement.scale * viewport.scaleX };
  return { kind: 'group', id: placement.id, transform, children };
}
