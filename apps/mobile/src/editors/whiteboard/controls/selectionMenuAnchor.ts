import { getBoundsCenter, type Bounds } from '@app/core/math/bounds';

const MENU_HEIGHT_PX = 48;
/** Leaves the resize handles free. */
const GAP_PX = 32;
/** The zoom bar and the Pen only switch are at the top right, above this line. */
const VIEW_CONTROLS_BOTTOM_PX = 64;

export interface MenuAnchor {
  readonly top: number;
  /** The position across the canvas, from 0 at the left edge to 1 at the right. */
  readonly xFraction: number;
}

/**
 * Puts the menu above `selection`, else below it, else at the top of `area`, and never over the
 * view controls. Both bounds are in screen pixels.
 */
export function getSelectionMenuAnchor(
  selection: Bounds,
  area: Bounds,
  { hasSlidersBelow }: { readonly hasSlidersBelow: boolean },
): MenuAnchor {
  const xFraction = (getBoundsCenter(selection).x - area.xMin) / (area.xMax - area.xMin);
  const minTop = Math.max(area.yMin, VIEW_CONTROLS_BOTTOM_PX);
  const maxTop = area.yMax - MENU_HEIGHT_PX;
  const topAbove = selection.yMin - GAP_PX - MENU_HEIGHT_PX;
  if (topAbove >= minTop) return { top: Math.min(topAbove, maxTop), xFraction };

  const topBelow = Math.max(selection.yMax + GAP_PX, minTop);
  if (topBelow <= maxTop && !hasSlidersBelow) return { top: topBelow, xFraction };

  const isBesideViewControls = area.yMin < VIEW_CONTROLS_BOTTOM_PX;
  return { top: area.yMin, xFraction: isBesideViewControls ? 0 : xFraction };
}
