import { tickStep } from 'd3-array';
import { formatNumber, MINUS_SIGN } from '../math/formatNumber';

export const TICK_FONT_SIZE = 12;

const TARGET_SPACING_PX = 72;
const CHARACTER_WIDTH_PX = 0.6 * TICK_FONT_SIZE;
const MIN_LABEL_GAP_PX = 12;
/** Fewer digits than a double holds, so that 3 × 0.1 reads 0.3. */
const LABEL_DIGIT_COUNT = 14;
/** An angle tick is a half turn divided by one of these, or a multiple of a half turn. */
const HALF_TURN_DIVISORS = [12, 6, 4, 2, 1];
const MIN_ANGLE_SPACING_PX = 44;

export type TickUnit = 'number' | 'radians' | 'degrees';

export interface AxisScale {
  readonly min: number;
  readonly max: number;
  readonly pixelsPerUnit: number;
  readonly unit: TickUnit;
}

export interface Tick {
  readonly value: number;
  readonly label: string;
}

export interface AxisTicks {
  readonly majorStep: number;
  readonly majorTicks: readonly Tick[];
  readonly minorValues: readonly number[];
}

interface TickInterval {
  readonly step: number;
  readonly subdivisionCount: number;
  /** Formats the tick at `index * step`. */
  readonly formatLabel: (index: number) => string;
}

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH_PX;
}

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

function formatPiFraction(numerator: number, denominator: number): string {
  if (numerator === 0) return '0';
  const divisor = getGreatestCommonDivisor(Math.abs(numerator), denominator);
  const coefficient = Math.abs(numerator) / divisor;
  const multiple = `${numerator < 0 ? MINUS_SIGN : ''}${coefficient === 1 ? '' : coefficient}π`;
  return denominator === divisor ? multiple : `${multiple}/${denominator / divisor}`;
}

/** Steps of 1, 2 or 5 times a power of ten, in multiples of `unitSize`. */
function getDecimalInterval(pixelsPerUnit: number, unitSize = 1, suffix = ''): TickInterval {
  const multiplier = tickStep(0, TARGET_SPACING_PX / pixelsPerUnit / unitSize, 1);
  return {
    step: multiplier * unitSize,
    subdivisionCount: multiplier.toExponential(0).startsWith('2') ? 4 : 5,
    formatLabel: (index) => formatNumber(index * multiplier, LABEL_DIGIT_COUNT) + suffix,
  };
}

function getTickInterval({ pixelsPerUnit, unit }: AxisScale): TickInterval {
  if (unit === 'number') return getDecimalInterval(pixelsPerUnit);

  const isRadians = unit === 'radians';
  const halfTurn = isRadians ? Math.PI : 180;
  const divisor = HALF_TURN_DIVISORS.find((candidate) => {
    const spacingPx = (halfTurn / candidate) * pixelsPerUnit;
    return spacingPx >= MIN_ANGLE_SPACING_PX && spacingPx <= 2 * TARGET_SPACING_PX;
  });
  if (divisor === undefined) {
    return getDecimalInterval(pixelsPerUnit, isRadians ? Math.PI : 1, isRadians ? 'π' : '°');
  }
  return {
    step: halfTurn / divisor,
    subdivisionCount: 3,
    formatLabel: (index) =>
      isRadians ? formatPiFraction(index, divisor) : `${formatNumber((index * 180) / divisor)}°`,
  };
}

/** Returns each integer `index` for which `index * step` lies on the axis. */
function listTickIndices({ min, max }: AxisScale, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const lastIndex = Math.floor(max / step);
  if (!Number.isSafeInteger(firstIndex) || !Number.isSafeInteger(lastIndex)) return [];

  const indexes: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) indexes.push(index);
  return indexes;
}

export function getAxisTicks(scale: AxisScale): AxisTicks {
  const { step, subdivisionCount, formatLabel } = getTickInterval(scale);
  const minorStep = step / subdivisionCount;
  return {
    majorStep: step,
    majorTicks: listTickIndices(scale, step).map((index) => ({
      value: index * step,
      label: formatLabel(index),
    })),
    minorValues: listTickIndices(scale, minorStep)
      .filter((index) => index % subdivisionCount !== 0)
      .map((index) => index * minorStep),
  };
}

/** Keeps every nth major tick, so that labels on a horizontal axis do not overlap. */
export function selectLabeledTicks(ticks: AxisTicks, pixelsPerUnit: number): readonly Tick[] {
  const { majorTicks, majorStep } = ticks;
  const labelWidth = Math.max(0, ...majorTicks.map(({ label }) => estimateLabelWidth(label)));
  const stride = Math.ceil((labelWidth + MIN_LABEL_GAP_PX) / (majorStep * pixelsPerUnit));
  return majorTicks.filter(({ value }) => Math.round(value / majorStep) % stride === 0);
}
