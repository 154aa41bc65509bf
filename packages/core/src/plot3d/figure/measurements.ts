import * as z from 'zod';

const objectMeasurementSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('solid'),
    volume: z.number(),
    surfaceArea: z.number(),
    isClipped: z.boolean(),
  }),
  /** The object is valid, but no part of it is within the axis ranges. */
  z.strictObject({ kind: z.literal('outOfRange') }),
  /** `message` is shown to the user. */
  z.strictObject({ kind: z.literal('error'), message: z.string() }),
]);

const sectionMeasurementSchema = z.strictObject({
  planeId: z.string(),
  solidId: z.string(),
  shapeName: z.string(),
  area: z.number(),
  perimeter: z.number(),
});

const intervalSchema = z.strictObject({ min: z.number(), max: z.number() });

/** What the panels show about a figure. */
export const measurementsSchema = z.strictObject({
  ranges: z.strictObject({ x: intervalSchema, y: intervalSchema, z: intervalSchema }),
  /** By the id of a row or a solid. An object with nothing to report is absent. */
  objects: z.record(z.string(), objectMeasurementSchema),
  sections: z.array(sectionMeasurementSchema),
});

export type ObjectMeasurement = Readonly<z.infer<typeof objectMeasurementSchema>>;
export type SectionMeasurement = Readonly<z.infer<typeof sectionMeasurementSchema>>;
export type Measurements = Readonly<z.infer<typeof measurementsSchema>>;
