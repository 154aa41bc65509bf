import * as z from 'zod';
import { idSchema } from '../../common/id';
import { parameterNameSchema } from '../../expression/parameter';
import { rangeSourcesSchema } from '../rowRange';

export const SUM_METHODS = ['left', 'right', 'midpoint', 'trapezoid'] as const;

export const tangentSettingsSchema = z.strictObject({
  /** The slider that holds the curve's variable at the point of contact. */
  sliderName: parameterNameSchema,
  /** Chooses among the points that an implicit curve has at the slider's x. */
  preferredY: z.number(),
});

const sumSettingsSchema = z.strictObject({
  method: z.enum(SUM_METHODS),
  /** The slider that holds the number of strips. */
  sliderName: parameterNameSchema,
});

export const areaSettingsSchema = z.strictObject({
  /** Formulas for the limits of integration. `min` may exceed `max`, which negates the integral. */
  bounds: rangeSourcesSchema,
  /** The row of the second curve. Without it, the area extends to the axis. */
  baseRowId: idSchema.optional(),
  sum: sumSettingsSchema.optional(),
});

export type AreaSettings = Readonly<z.infer<typeof areaSettingsSchema>>;
export type SumMethod = (typeof SUM_METHODS)[number];
