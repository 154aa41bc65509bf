import * as z from 'zod';
import { angleUnitSchema } from '../expression/angleUnit';
import type { Interval } from '../math/interval';

export const MIN_RESOLUTION = 20;
export const MAX_RESOLUTION = 100;
export const MAX_COORDINATE = 1e9;
const MIN_RANGE_LENGTH = 1e-6;
/** Vertices have about 7 significant digits, so a range far from 0 cannot be narrow. */
const MIN_RELATIVE_RANGE_LENGTH = 1e-4;

/** Returns a message for the user, or undefined when an axis can have this range. */
export function validateAxisRange({ min, max }: Interval): string | undefined {
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (!(min < max)) return 'The range must start before it ends.';
  if (magnitude > MAX_COORDINATE) return 'Use numbers between −10⁹ and 10⁹.';
  if (max - min < Math.max(MIN_RANGE_LENGTH, MIN_RELATIVE_RANGE_LENGTH * magnitude)) {
    return 'Use a wider range.';
  }
  return undefined;
}

/** Null for an automatic range. */
const axisRangeSchema = z
  .strictObject({ min: z.number(), max: z.number() })
  .refine(
    (range) => validateAxisRange(range) === undefined,
    'expected a range that passes validateAxisRange',
  )
  .readonly()
  .nullable();

export const plot3dSettingsSchema = z.strictObject({
  xRange: axisRangeSchema,
  yRange: axisRangeSchema,
  zRange: axisRangeSchema,
  /** The number of vertices along each side of a surface. */
  resolution: z.int().min(MIN_RESOLUTION).max(MAX_RESOLUTION),
  hasAxes: z.boolean(),
  angleUnit: angleUnitSchema,
});

export type Plot3dSettings = Readonly<z.infer<typeof plot3dSettingsSchema>>;

export const DEFAULT_PLOT3D_SETTINGS: Plot3dSettings = {
  xRange: null,
  yRange: null,
  zRange: null,
  resolution: 60,
  hasAxes: true,
  angleUnit: 'radians',
};
