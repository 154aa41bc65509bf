import * as z from 'zod';
import { idSchema } from '../../common/id';
import { sourceSchema } from '../../expression/rows/sourceRow';
import { surfaceStyleSchema } from '../surfaceStyle';

export const MAX_SOLID_COUNT = 50;

export const SOLID_KINDS = [
  'cuboid',
  'prism',
  'pyramid',
  'cylinder',
  'cone',
  'sphere',
  'revolution',
] as const;
export type SolidKind = (typeof SOLID_KINDS)[number];

const fieldNameSchema = z.enum([
  'x',
  'y',
  'z',
  'length',
  'width',
  'height',
  'radius',
  'sideCount',
  'sideLength',
  'curve',
  'rangeStart',
  'rangeEnd',
  'sweepDegrees',
]);
export type SolidFieldName = z.infer<typeof fieldNameSchema>;

const commonShape = {
  id: idSchema,
  isHidden: z.boolean(),
  style: surfaceStyleSchema,
  /** The text of each field that `SOLID_DEFINITIONS` lists for the solid's kind. */
  formulas: z.partialRecord(fieldNameSchema, sourceSchema),
};

export const solidSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...commonShape, kind: z.enum(SOLID_KINDS).exclude(['revolution']) }),
  z.strictObject({ ...commonShape, kind: z.literal('revolution'), axis: z.enum(['x', 'y']) }),
]);

export type Solid = Readonly<z.infer<typeof solidSchema>>;
