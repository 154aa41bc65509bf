import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { SceneNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import type { SelectionAnalysis } from './selectionAnalysis';
import { buildDotNodes } from '../scene/dotNodes';

const KEY_POINT_RADIUS_PX = 5;
const FOCUS_RADIUS_PX = 6;
const HALO_RADIUS_PX = 13;
const HALO_OPACITY = 0.16;
const OUTLINE_WIDTH = 1.5;

/** Returns a grey dot for each key point, and a dot with a halo for the focused point. */
export function buildSelectionNodes(
  { color: storedColor, keyPoints, focus }: SelectionAnalysis,
  viewport: Viewport,
  theme: SceneTheme,
): SceneNode[] {
  const color = resolveContentColor(storedColor, theme);
  const stroke = { color: theme.background, width: OUTLINE_WIDTH };
  const keyPointStyle = {
    radiusPx: KEY_POINT_RADIUS_PX,
    fill: { color: theme.secondaryText },
    stroke,
  };
  const haloStyle = { radiusPx: HALO_RADIUS_PX, fill: { color, opacity: HALO_OPACITY } };
  const focusStyle = { radiusPx: FOCUS_RADIUS_PX, fill: { color }, stroke };

  // A solid dot would cover an open circle, and say that the point is on the curve.
  const openPoints = keyPoints
    .filter(({ kinds }) => kinds.includes('hole') || kinds.includes('openEnd'))
    .map(({ point }) => point);
  const isSolid = (point: Point): boolean => !openPoints.includes(point);
  const focusedPoints = focus ? [focus.point] : [];
  const solidKeyPoints = keyPoints.map(({ point }) => point).filter(isSolid);
  return [
    ...buildDotNodes('keyPoints', solidKeyPoints, keyPointStyle, viewport),
    ...buildDotNodes('halo', focusedPoints, haloStyle, viewport),
    ...buildDotNodes('focus', focusedPoints.filter(isSolid), focusStyle, viewport),
  ];
}
