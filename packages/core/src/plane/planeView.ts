import type { Bounds } from '../math/bounds';
import type { Interval } from '../math/interval';
import { clampNumber } from '../math/scalar';
import { createViewFromBounds, type ScaleLimits, type Size, type View2d } from '../math/viewport';

const DEFAULT_SCALE = 36;
const MAX_COORDINATE = 1e40;
/** A narrower range, relative to its ends, has too few doubles for smooth curves and ticks. */
const MIN_RELATIVE_RANGE = 1e-10;
const MAX_ORIGIN_DISTANCE_PX = 1e13;
/** The space on each side of fitted data, as a fraction of its extent. */
const FIT_MARGIN = 0.3;

export const DEFAULT_PLANE_VIEW: View2d = {
  centerX: 0,
  centerY: 0,
  scaleX: DEFAULT_SCALE,
  scaleY: DEFAULT_SCALE,
};

export function getPlaneScaleLimits({ centerX, centerY, scaleX, scaleY }: View2d): ScaleLimits {
  const originDistancePx = Math.hypot(centerX * scaleX, centerY * scaleY);
  const maxPreciseScale = (Math.max(scaleX, scaleY) * MAX_ORIGIN_DISTANCE_PX) / originDistancePx;
  return { minScale: 1 / MAX_COORDINATE, maxScale: Math.min(MAX_COORDINATE, maxPreciseScale) };
}

function getMagnitude({ min, max }: Interval): number {
  return Math.max(Math.abs(min), Math.abs(max));
}

function isRangeTooNarrow(range: Interval): boolean {
  const minExtent = Math.max(getMagnitude(range) * MIN_RELATIVE_RANGE, 1 / MAX_COORDINATE);
  return range.max - range.min < minExtent;
}

/** Returns a message for the user, or undefined when an axis can show `range`. */
export function findAxisRangeError(range: Interval): string | undefined {
  if (range.min >= range.max) return 'Max must be greater than min.';
  if (getMagnitude(range) > MAX_COORDINATE) return 'Use numbers between −10⁴⁰ and 10⁴⁰.';
  return isRangeTooNarrow(range) ? 'Min and max are too close together to draw.' : undefined;
}

/** A range without extent, such as a single point's, gets `defaultExtent` around it. */
function expandRange(dataMin: number, dataMax: number, defaultExtent: number): Interval {
  const min = clampNumber(dataMin, -MAX_COORDINATE, MAX_COORDINATE);
  const max = clampNumber(dataMax, -MAX_COORDINATE, MAX_COORDINATE);
  const margin = isRangeTooNarrow({ min, max })
    ? Math.max(defaultExtent / 2, Math.abs(min) * FIT_MARGIN)
    : (max - min) * FIT_MARGIN;
  return { min: min - margin, max: max + margin };
}

/** Scales each axis separately, as measurements in different units need. */
export function fitViewToData(dataBounds: Bounds, size: Size): View2d {
  const x = expandRange(dataBounds.xMin, dataBounds.xMax, size.width / DEFAULT_SCALE);
  const y = expandRange(dataBounds.yMin, dataBounds.yMax, size.height / DEFAULT_SCALE);
  return createViewFromBounds({ xMin: x.min, xMax: x.max, yMin: y.min, yMax: y.max }, size);
}

/** Keeps the scales equal, so that circles stay round. */
export function fitViewToFigure(figureBounds: Bounds, size: Size): View2d {
  const view = fitViewToData(figureBounds, size);
  const scale = Math.min(view.scaleX, view.scaleY);
  return { ...view, scaleX: scale, scaleY: scale };
}
