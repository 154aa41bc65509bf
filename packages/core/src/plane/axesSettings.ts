import * as z from 'zod';
import type { AngleUnit } from '../expression/angleUnit';
import type { TickUnit } from '../scene/ticks';

export const MAX_AXIS_NAME_LENGTH = 40;

const axisNameSchema = z.string().max(MAX_AXIS_NAME_LENGTH);

export const axesSettingsSchema = z.strictObject({
  hasAxes: z.boolean(),
  hasGrid: z.boolean(),
  /** Marks the x axis in multiples of π, or in degrees when the document's angle unit is degrees. */
  hasAngleTicks: z.boolean(),
  xName: axisNameSchema,
  yName: axisNameSchema,
});

export type AxesSettings = Readonly<z.infer<typeof axesSettingsSchema>>;

export function getXTickUnit(axes: AxesSettings, angleUnit: AngleUnit): TickUnit {
  return axes.hasAngleTicks ? angleUnit : 'number';
}
