import type { Bounds } from '@app/core/math/bounds';

const MENU_HEIGHT_PX = 48;
/** Leaves the resize handles free. */
const GAP_PX = 32;

/**
 * Puts the menu above `selection`, else below it, else over it at the top of `area`. Both are in
 * screen pixels.
 */
export function getSelectionMenuTop(
  selection: Bounds,
  area: Bounds,
  { hasSlidersBelow }: { readonly hasSlidersBelow: boolean },
): number {
  const maxTop = area.yMax - MENU_HEIGHT_PX;
  const topAbove = selection.yMin - GAP_PX - MENU_HEIGHT_PX;
  if (topAbove >= area.yMin) return Math.min(topAbove, maxTop);

  const topBelow = Math.max(selection.yMax + GAP_PX, area.yMin);
  return topBelow <= maxTop && !hasSlidersBelow ? topBelow : area.yMin;
}
