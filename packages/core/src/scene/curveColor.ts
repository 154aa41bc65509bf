import { least } from 'd3-array';
import { CONTENT_COLORS, CURVE_COLORS } from './sceneTheme';

/** Returns the first of the curve colours that occur least often in `usedColors`. */
export function getLeastUsedCurveColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((used) => used === color).length;
  return least(CURVE_COLORS, countUses) ?? CONTENT_COLORS.blue.color;
}
