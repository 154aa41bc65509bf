import { containsPoint } from '../../math/bounds';
import type { Point } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { getPlotBounds } from '../../plot/screenPolyline';
import { formatCircle } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';

interface DotStyle extends Pick<PathNode, 'fill' | 'stroke'> {
  readonly radiusPx: number;
}

/** Returns one path with a circle at each visible world point, or no node if none is visible. */
export function buildDotNodes(
  id: string,
  worldPoints: readonly Point[],
  { radiusPx, fill, stroke }: DotStyle,
  viewport: Viewport,
): PathNode[] {
  const bounds = getPlotBounds(viewport);
  let pathData = '';
  for (const worldPoint of worldPoints) {
    const center = toScreenPoint(viewport, worldPoint);
    if (containsPoint(bounds, center)) pathData += formatCircle(center, radiusPx);
  }
  return pathData === '' ? [] : [{ kind: 'path', id, pathData, fill, stroke }];
}
