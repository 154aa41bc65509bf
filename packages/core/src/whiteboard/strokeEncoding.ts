import * as z from 'zod';
import { getPointBounds, type Bounds } from '../math/bounds';
import { clampNumber, getModulo } from '../math/scalar';
import type { Point } from '../math/vector';

export const MAX_STROKE_SAMPLE_COUNT = 5000;

/** One step is a third of a pixel at 800% zoom. */
const STEPS_PER_UNIT = 25;

/**
 * A coordinate is stored as its difference from the previous one, in steps: digits in base 32, least
 * significant first. The last digit is signed and is in `0`–`O`, and the others are in `_`–`~`, two
 * ranges that JSON does not escape. A pressure is one character in `0`–`O`.
 */
const RADIX = 32;
const UNSIGNED_ZERO_CODE = 95;
const SIGNED_ZERO_CODE = 64;
const PRESSURE_ZERO_CODE = 48;
const MAX_PRESSURE_LEVEL = 31;
const MAX_CHARACTERS_PER_SAMPLE = 14;

const encodedPointsSchema = z
  .string()
  .max(MAX_STROKE_SAMPLE_COUNT * MAX_CHARACTERS_PER_SAMPLE)
  .regex(/^[0-O_-~]+$/);

export const encodedSamplesSchema = z.strictObject({
  points: encodedPointsSchema,
  /** The minimum and maximum corners of `points`, so that an off-screen stroke is never decoded. */
  bounds: encodedPointsSchema,
  pressures: z
    .string()
    .max(MAX_STROKE_SAMPLE_COUNT)
    .regex(/^[0-O]+$/)
    .optional(),
});

export type EncodedSamples = Readonly<z.infer<typeof encodedSamplesSchema>>;

export interface StrokeSample extends Point {
  /** From 0 to 1. Undefined in a stroke of constant width. */
  readonly pressure?: number;
}

function encodeInteger(value: number): string {
  const hasMoreDigits = value < -RADIX / 2 || value >= RADIX / 2;
  if (!hasMoreDigits) return String.fromCharCode(SIGNED_ZERO_CODE + value);

  const digit = String.fromCharCode(UNSIGNED_ZERO_CODE + getModulo(value, RADIX));
  return digit + encodeInteger(Math.floor(value / RADIX));
}

/** A stylus reports no pressure for its first samples, so each gap takes a neighbour's value. */
function encodePressures(samples: readonly StrokeSample[], firstPressure: number): string {
  let pressure = firstPressure;
  const characters = samples.map((sample) => {
    pressure = sample.pressure ?? pressure;
    return String.fromCharCode(
      PRESSURE_ZERO_CODE + Math.round(clampNumber(pressure, 0, 1) * MAX_PRESSURE_LEVEL),
    );
  });
  return characters.join('');
}

function encodePoints(points: readonly Point[]): string {
  const deltaCodes: string[] = [];
  let previousX = 0;
  let previousY = 0;
  for (const point of points) {
    const x = Math.round(point.x * STEPS_PER_UNIT);
    const y = Math.round(point.y * STEPS_PER_UNIT);
    deltaCodes.push(encodeInteger(x - previousX), encodeInteger(y - previousY));
    previousX = x;
    previousY = y;
  }
  return deltaCodes.join('');
}

function encodeBounds(points: readonly Point[]): string {
  const { xMin = 0, xMax = 0, yMin = 0, yMax = 0 } = getPointBounds(points) ?? {};
  return encodePoints([
    { x: xMin, y: yMin },
    { x: xMax, y: yMax },
  ]);
}

export function encodeSamples(samples: readonly StrokeSample[]): EncodedSamples {
  const points = encodePoints(samples);
  const bounds = encodeBounds(samples);
  const firstPressure = samples.find((sample) => sample.pressure !== undefined)?.pressure;
  return firstPressure === undefined
    ? { points, bounds }
    : { points, bounds, pressures: encodePressures(samples, firstPressure) };
}

/** Returns x0, y0, x1, y1, … in local units. Drawing a board is faster without point objects. */
export function decodeCoordinates(points: string): number[] {
  const coordinates: number[] = [];
  let count = 0;
  // The latest value on the axis that is being read, and on the other axis.
  let current = 0;
  let other = 0;
  let digitWeight = 1;
  for (let index = 0, { length } = points; index < length; index++) {
    const code = points.charCodeAt(index);
    if (code >= UNSIGNED_ZERO_CODE) {
      current += (code - UNSIGNED_ZERO_CODE) * digitWeight;
      digitWeight *= RADIX;
      continue;
    }

    const stepCount = current + (code - SIGNED_ZERO_CODE) * digitWeight;
    coordinates[count++] = stepCount / STEPS_PER_UNIT;
    current = other;
    other = stepCount;
    digitWeight = 1;
  }
  return coordinates;
}

/** In local units. */
export function decodeBounds({ bounds }: EncodedSamples): Bounds {
  const coordinates = decodeCoordinates(bounds);
  return {
    xMin: coordinates[0] ?? 0,
    xMax: coordinates[2] ?? 0,
    yMin: coordinates[1] ?? 0,
    yMax: coordinates[3] ?? 0,
  };
}

/** Maps each stored point p to `origin + scale * p`. */
export function decodeSamples(
  encoded: EncodedSamples,
  origin: Point,
  scale: number,
): StrokeSample[] {
  const { pressures = '' } = encoded;
  const coordinates = decodeCoordinates(encoded.points);
  const samples: StrokeSample[] = [];
  for (let index = 0; 2 * index < coordinates.length; index++) {
    samples.push({
      x: origin.x + scale * (coordinates[2 * index] ?? 0),
      y: origin.y + scale * (coordinates[2 * index + 1] ?? 0),
      pressure:
        index < pressures.length
          ? (pressures.charCodeAt(index) - PRESSURE_ZERO_CODE) / MAX_PRESSURE_LEVEL
          : undefined,
    });
  }
  return samples;
}
