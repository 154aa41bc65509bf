import * as z from 'zod';
import { parameterNameSchema } from '../../expression/parameter';
import type { ParameterValues } from '../../expression/scope';
import type { Point, Vector } from '../../math/vector';

/** Each amount is the name of one of the document's sliders. */
export const transformSettingsSchema = z.strictObject({
  reflection: z.enum(['none', 'xAxis', 'yAxis', 'origin', 'diagonal']),
  sliderNames: z.strictObject({
    stretchX: parameterNameSchema,
    stretchY: parameterNameSchema,
    shiftX: parameterNameSchema,
    shiftY: parameterNameSchema,
  }),
});

export type TransformSettings = Readonly<z.infer<typeof transformSettingsSchema>>;

/** `diagonal` is the line y = x. */
export type Reflection = TransformSettings['reflection'];

/** Reflects, then stretches away from the axes, then shifts. */
export interface Transformation {
  readonly reflection: Reflection;
  readonly stretch: Vector;
  readonly shift: Vector;
}

/** An amount whose slider is missing leaves the curve as it is. */
export function evaluateTransformation(
  { reflection, sliderNames }: TransformSettings,
  values: ParameterValues,
): Transformation {
  return {
    reflection,
    stretch: { x: values[sliderNames.stretchX] ?? 1, y: values[sliderNames.stretchY] ?? 1 },
    shift: { x: values[sliderNames.shiftX] ?? 0, y: values[sliderNames.shiftY] ?? 0 },
  };
}

/** Returns the stretch, with a reflection in an axis or the origin as its signs. */
export function getSignedStretch({ reflection, stretch }: Transformation): Vector {
  return {
    x: reflection === 'yAxis' || reflection === 'origin' ? -stretch.x : stretch.x,
    y: reflection === 'xAxis' || reflection === 'origin' ? -stretch.y : stretch.y,
  };
}

export function swapCoordinates({ x, y }: Point): Point {
  return { x: y, y: x };
}

export function transformVector(vector: Vector, transformation: Transformation): Vector {
  const { x, y } = transformation.reflection === 'diagonal' ? swapCoordinates(vector) : vector;
  const stretch = getSignedStretch(transformation);
  return { x: x * stretch.x, y: y * stretch.y };
}
