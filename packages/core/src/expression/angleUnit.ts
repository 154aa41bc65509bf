import * as z from 'zod';

export const angleUnitSchema = z.enum(['radians', 'degrees']);

export type AngleUnit = z.infer<typeof angleUnitSchema>;

export const RADIANS_PER_UNIT: Readonly<Record<AngleUnit, number>> = {
  radians: 1,
  degrees: Math.PI / 180,
};
