import { clampNumber } from '../../math/scalar';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';

/**
 * The screen position of a path at parameter `t`, or NaN where the path is undefined.
 * Samples form a linked list in order of `t`, so that subdividing is an insertion.
 */
export interface Sample extends Point {
  readonly t: number;
  next: Sample | undefined;
}

export type TakeSample = (t: number) => Sample;

/** Keeps differences of coordinates exact to a small fraction of a pixel. */
export const MAX_COORDINATE_PX = 1e8;

/** Returns a sample that breaks the path at `t`. */
export function createUndefinedSample(t: number): Sample {
  return { t, x: NaN, y: NaN, next: undefined };
}

export function isDefined(sample: Sample): boolean {
  return sample.x >= -MAX_COORDINATE_PX;
}

export function createClampedSample(t: number, x: number, y: number): Sample {
  if (!Number.isFinite(x) || !Number.isFinite(y)) return createUndefinedSample(t);
  return {
    t,
    x: clampNumber(x, -MAX_COORDINATE_PX, MAX_COORDINATE_PX),
    y: clampNumber(y, -MAX_COORDINATE_PX, MAX_COORDINATE_PX),
    next: undefined,
  };
}

export function createSampleSource(
  getPoint: (t: number) => Point | undefined,
  viewport: Viewport,
): TakeSample {
  const { centerX, centerY, scaleX, scaleY } = viewport;
  const halfWidth = viewport.width / 2;
  const halfHeight = viewport.height / 2;
  return (t) => {
    const worldPoint = getPoint(t);
    if (worldPoint === undefined) return createUndefinedSample(t);

    // `toScreenPoint` is inlined to save a call and an allocation for each sample.
    const x = halfWidth + (worldPoint.x - centerX) * scaleX;
    const y = halfHeight - (worldPoint.y - centerY) * scaleY;
    return x * x + y * y < MAX_COORDINATE_PX * MAX_COORDINATE_PX
      ? { t, x, y, next: undefined }
      : createClampedSample(t, x, y);
  };
}
