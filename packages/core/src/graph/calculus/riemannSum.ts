import { clampNumber } from '../../math/scalar';
import type { Area } from './area';
import type { SumMethod } from './calculusSettings';

/** One of the two parallel sides of a strip. */
export interface StripSide {
  readonly position: number;
  readonly curveValue: number;
  readonly baseValue: number;
}

export interface Strip {
  readonly left: StripSide;
  readonly right: StripSide;
}

export interface RiemannSum {
  readonly method: SumMethod;
  readonly strips: readonly Strip[];
  /** Not finite when a curve is undefined at a sampled position. */
  readonly value: number;
}

const MAX_STRIP_COUNT = 1000;
const POSITION_TOLERANCE = 1e-12;

/** Where each side of a strip takes its values from, as a fraction of the strip's width. */
const SAMPLE_FRACTIONS: Readonly<Record<SumMethod, Record<keyof Strip, number>>> = {
  left: { left: 0, right: 0 },
  right: { left: 1, right: 1 },
  midpoint: { left: 0.5, right: 0.5 },
  trapezoid: { left: 0, right: 1 },
};

/** `requestedCount` is rounded, and limited to between 1 and `MAX_STRIP_COUNT`. */
export function computeRiemannSum(
  { evaluateCurve, evaluateBase, start, end, undefinedPositions }: Area,
  method: SumMethod,
  requestedCount: number,
): RiemannSum {
  const stripCount = clampNumber(Math.round(requestedCount), 1, MAX_STRIP_COUNT);
  const min = Math.min(start, end);
  const max = Math.max(start, end);
  const fractions = SAMPLE_FRACTIONS[method];

  /** Rounding must not push the last position past the end of a curve's domain. */
  function getPosition(index: number): number {
    return index === stripCount ? max : min + ((max - min) * index) / stripCount;
  }

  function createSide(sideIndex: number, sampleIndex: number): StripSide {
    const samplePosition = getPosition(sampleIndex);
    const isUndefined = undefinedPositions.some(
      (position) => Math.abs(position - samplePosition) <= POSITION_TOLERANCE * (max - min),
    );
    return {
      position: getPosition(sideIndex),
      curveValue: isUndefined ? NaN : evaluateCurve(samplePosition),
      baseValue: evaluateBase(samplePosition),
    };
  }

  const strips: Strip[] = [];
  let heightSum = 0;
  for (let index = 0; index < stripCount; index++) {
    const left = createSide(index, index + fractions.left);
    const right = createSide(index + 1, index + fractions.right);
    strips.push({ left, right });
    heightSum += (left.curveValue - left.baseValue + right.curveValue - right.baseValue) / 2;
  }
  return { method, strips, value: (heightSum * (end - start)) / stripCount };
}
