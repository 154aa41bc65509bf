import { createParameter, type Parameter } from '../../expression/parameter';
import { clipLineRange } from '../../math/clipping';
import type { Interval } from '../../math/interval';
import { clampNumber, getModulo } from '../../math/scalar';
import { getWorldBounds, type Viewport } from '../../math/viewport';
import { hasValueType, LINEAR_TYPES, type PathValue } from './geometryValue';
import { getParameterAtFraction, getParameterRange } from './paths';
import { getVisibleGraphRange } from './projection';

/** Eight seconds at 30 frames a second. */
const STEP_COUNT = 240;
/** The part of an infinite range that is left out at each end when the view does not bound it. */
const OMITTED_FRACTION = 0.2;

function getAnimatedRange(path: PathValue, viewport: Viewport): Interval {
  const range = getParameterRange(path);
  if (Number.isFinite(range.max)) return range;

  const visibleRange = hasValueType(path, LINEAR_TYPES)
    ? clipLineRange(path.origin, path.direction, range, getWorldBounds(viewport))
    : getVisibleGraphRange(path, viewport);
  if (visibleRange && visibleRange.min < visibleRange.max) return visibleRange;
  return {
    min: getParameterAtFraction(range, OMITTED_FRACTION),
    max: getParameterAtFraction(range, 1 - OMITTED_FRACTION),
  };
}

/** The slider that moves a point from `start` round a closed path, or to and fro along an open one. */
export function createPathSlider(path: PathValue, start: number, viewport: Viewport): Parameter {
  const { isClosed } = getParameterRange(path);
  const { min, max } = getAnimatedRange(path, viewport);
  return createParameter('t', {
    min,
    max,
    step: (max - min) / STEP_COUNT,
    value: isClosed ? min + getModulo(start - min, max - min) : clampNumber(start, min, max),
    playback: isClosed ? 'loop' : 'alternate',
  });
}
