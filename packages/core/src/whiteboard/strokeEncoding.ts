import { z } from 'zod';
import { clampNumber } from '../math/scalar';
import type { Point } from '../math/vector';

export const MAX_STROKE_SAMPLE_COUNT = 5000;

/** One step is a third of a pixel at 800% zoom. */
const STEPS_PER_UNIT = 25;

/**
 * A coordinate is stored as its difference from the previous one, in steps: a zigzag varint with
 * 5 bits per character. The last character of a number is in `0`–`O` and the others are in `_`–`~`,
 * two ranges that JSON does not escape. A pressure is one character in `0`–`O`.
 */
const DIGIT_BIT_COUNT = 5;
const MAX_DIGIT = 31;
const LAST_DIGIT_CODE = 48;
const CONTINUED_DIGIT_CODE = 95;
const MAX_CHARACTERS_PER_SAMPLE = 14;

export const encodedSamplesSchema = z.strictObject({
  points: z
    .string()
    .max(MAX_STROKE_SAMPLE_COUNT * MAX_CHARACTERS_PER_SAMPLE)
    .regex(/^[0-O_-~]+$/),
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

const coordinatesByStroke = new WeakMap<EncodedSamples, readonly number[]>();

function encodeInteger(value: number): string {
  let remainder = ((value << 1) ^ (value >> 31)) >>> 0;
  let text = '';
  while (remainder > MAX_DIGIT) {
    text += String.fromCharCode(CONTINUED_DIGIT_CODE + (remainder & MAX_DIGIT));
    remainder >>>= DIGIT_BIT_COUNT;
  }
  return text + String.fromCharCode(LAST_DIGIT_CODE + remainder);
}

/** A stylus reports no pressure for its first samples, so each gap takes a neighbour's value. */
function encodePressures(samples: readonly StrokeSample[], firstPressure: number): string {
  let pressure = firstPressure;
  const characters = samples.map((sample) => {
    pressure = sample.pressure ?? pressure;
    return String.fromCharCode(
      LAST_DIGIT_CODE + Math.round(clampNumber(pressure, 0, 1) * MAX_DIGIT),
    );
  });
  return characters.join('');
}

export function encodeSamples(samples: readonly StrokeSample[]): EncodedSamples {
  const deltaCodes: string[] = [];
  let previousX = 0;
  let previousY = 0;
  for (const sample of samples) {
    const x = Math.round(sample.x * STEPS_PER_UNIT);
    const y = Math.round(sample.y * STEPS_PER_UNIT);
    deltaCodes.push(encodeInteger(x - previousX), encodeInteger(y - previousY));
    previousX = x;
    previousY = y;
  }

  const points = deltaCodes.join('');
  const firstPressure = samples.find((sample) => sample.pressure !== undefined)?.pressure;
  return firstPressure === undefined
    ? { points }
    : { points, pressures: encodePressures(samples, firstPressure) };
}

function decodeCoordinates(points: string): number[] {
  const coordinates: number[] = [];
  let count = 0;
  // The latest value on the axis that is being read, and on the other axis.
  let current = 0;
  let other = 0;
  let zigzag = 0;
  let shift = 0;
  for (let index = 0, { length } = points; index < length; index++) {
    const code = points.charCodeAt(index);
    if (code >= CONTINUED_DIGIT_CODE) {
      zigzag |= (code - CONTINUED_DIGIT_CODE) << shift;
      shift += DIGIT_BIT_COUNT;
      continue;
    }

    zigzag |= (code - LAST_DIGIT_CODE) << shift;
    const stepCount = current + ((zigzag >>> 1) ^ -(zigzag & 1));
    coordinates[count++] = stepCount / STEPS_PER_UNIT;
    current = other;
    other = stepCount;
    zigzag = 0;
    shift = 0;
  }
  return coordinates;
}

/** Returns x0, y0, x1, y1, … in local units. Opening a board is faster without point objects. */
export function getCoordinates(encoded: EncodedSamples): readonly number[] {
  let coordinates = coordinatesByStroke.get(encoded);
  if (coordinates === undefined) {
    coordinates = decodeCoordinates(encoded.points);
    coordinatesByStroke.set(encoded, coordinates);
  }
  return coordinates;
}

/** Maps each stored point p to `origin + scale * p`. */
export function decodeSamples(
  encoded: EncodedSamples,
  origin: Point,
  scale: number,
): StrokeSample[] {
  const { pressures = '' } = encoded;
  const coordinates = getCoordinates(encoded);
  const samples: StrokeSample[] = [];
  for (let index = 0; 2 * index < coordinates.length; index++) {
    samples.push({
      x: origin.x + scale * (coordinates[2 * index] ?? 0),
      y: origin.y + scale * (coordinates[2 * index + 1] ?? 0),
      pressure:
        index < pressures.length
          ? (pressures.charCodeAt(index) - LAST_DIGIT_CODE) / MAX_DIGIT
          : undefined,
    });
  }
  return samples;
}
