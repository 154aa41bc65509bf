import { getPointBounds } from '../../math/bounds';
import type { Point } from '../../math/vector';

export interface DataScale {
  readonly xMin: number;
  readonly xMax: number;
  /** The largest |x|. */
  readonly xMagnitude: number;
  /** The largest |y|. */
  readonly yMagnitude: number;
  readonly yExtent: number;
}

export function getDataScale(points: readonly Point[]): DataScale {
  const { xMin = 0, xMax = 0, yMin = 0, yMax = 0 } = getPointBounds(points) ?? {};
  return {
    xMin,
    xMax,
    xMagnitude: Math.max(-xMin, xMax),
    yMagnitude: Math.max(-yMin, yMax),
    yExtent: yMax - yMin,
  };
}
