import { findBoundary } from '../../../math/bisection';
import type { Interval } from '../../../math/interval';
import { getDistanceOutsideBox, type Box } from '../../space/box';
import { AXIS_NAMES, isFinitePoint3, type Point3 } from '../../space/vector3';

/** Maps a fraction in [0, 1] to a point of a curve, or of one grid edge of a surface. */
export type Arc = (fraction: number) => Point3;

const BISECTION_COUNT = 22;
/** Smaller than the last bisected interval, so that a slope is never taken across the break. */
const SLOPE_STEP = 2 ** -26;
/** A function is continuous once bisection has reduced its variation to this fraction. */
const CONTINUITY_RATIO = 1 / 32;
const ROUNDING_TOLERANCE = 1e-6;

interface Sample {
  readonly fraction: number;
  readonly value: number;
  readonly slope: number;
}

/** Shrinks with the interval where the function is continuous, but not at a jump or a pole. */
function getVariation(start: Sample, end: Sample): number {
  const minSlope = Math.min(Math.abs(start.slope), Math.abs(end.slope));
  return Math.max(Math.abs(end.value - start.value), (end.fraction - start.fraction) * minSlope);
}

function isBreakInFirstHalf(start: Sample, middle: Sample, end: Sample): boolean {
  // The slope changes sign across an even pole such as 1/x², where the values may be equal.
  if (start.slope * end.slope < 0) return start.slope * middle.slope < 0;
  return Math.abs(middle.value - start.value) > Math.abs(end.value - middle.value);
}

/** Brackets a jump, a pole or an undefined point in [0, 1]. Returns undefined when there is none. */
function findDiscontinuity(getValue: (fraction: number) => number): Interval | undefined {
  function takeSample(fraction: number): Sample {
    const step = fraction === 1 ? -SLOPE_STEP : SLOPE_STEP;
    const value = getValue(fraction);
    return { fraction, value, slope: (getValue(fraction + step) - value) / step };
  }

  let start = takeSample(0);
  let end = takeSample(1);
  const continuousVariation = Math.max(
    CONTINUITY_RATIO * getVariation(start, end),
    ROUNDING_TOLERANCE * Math.abs(start.value),
  );
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = takeSample((start.fraction + end.fraction) / 2);
    if (!Number.isFinite(middle.value)) return { min: middle.fraction, max: middle.fraction };

    if (isBreakInFirstHalf(start, middle, end)) end = middle;
    else start = middle;
    if (getVariation(start, end) <= continuousVariation) return undefined;
  }
  return { min: start.fraction, max: end.fraction };
}

function findBreakBracket(arc: Arc, roughAxisMask: number): Interval | undefined {
  if (!isFinitePoint3(arc(0))) return { min: 0, max: 0 };
  if (!isFinitePoint3(arc(1))) return { min: 1, max: 1 };

  for (const [axisIndex, axis] of AXIS_NAMES.entries()) {
    const isRough = (roughAxisMask & (1 << axisIndex)) !== 0;
    const bracket = isRough ? findDiscontinuity((fraction) => arc(fraction)[axis]) : undefined;
    if (bracket) return bracket;
  }
  return undefined;
}

/** Follows `arc` toward `breakFraction` until it breaks or moves away from `box`. */
function findBorder(
  arc: Arc,
  endFraction: number,
  breakFraction: number,
  roughAxisMask: number,
  box: Box,
): number | undefined {
  const endDistance = getDistanceOutsideBox(box, arc(endFraction));
  if (!Number.isFinite(endDistance)) return undefined;

  // An edge near a corner of floor(x) + floor(y) crosses two jumps.
  const toArcFraction = (fraction: number): number =>
    endFraction + (breakFraction - endFraction) * fraction;
  const nearerBreak = findBreakBracket((fraction) => arc(toArcFraction(fraction)), roughAxisMask);
  const isValid = (fraction: number): boolean =>
    getDistanceOutsideBox(box, arc(fraction)) <= endDistance;
  return findBoundary(isValid, endFraction, toArcFraction(nearerBreak?.min ?? 1), BISECTION_COUNT);
}

/** The fractions at which the pieces of a broken arc stop. An undefined end has no piece. */
interface ArcBreak {
  readonly startBorder: number | undefined;
  readonly endBorder: number | undefined;
}

/** Returns undefined when `arc` is continuous. `roughAxisMask` comes from `findRoughVertices`. */
export function findArcBreak(arc: Arc, roughAxisMask: number, box: Box): ArcBreak | undefined {
  const bracket = findBreakBracket(arc, roughAxisMask);
  return (
    bracket && {
      startBorder: findBorder(arc, 0, bracket.min, roughAxisMask, box),
      endBorder: findBorder(arc, 1, bracket.max, roughAxisMask, box),
    }
  );
}
