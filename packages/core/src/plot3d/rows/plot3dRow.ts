import * as z from 'zod';
import { idSchema } from '../../common/id';
import { sourceSchema } from '../../expression/rows/sourceRow';
import { listRangeParameterNames, rangeSourcesSchema } from '../../graph/rowRange';
import { surfaceStyleSchema } from '../surfaceStyle';

/** A tuple with one of these variables is a curve, and with two it is a surface. */
export const TUPLE_VARIABLES = ['t', 'u', 'v'] as const;
export type TupleVariable = (typeof TUPLE_VARIABLES)[number];

export const plot3dRowSchema = z.strictObject({
  id: idSchema,
  source: sourceSchema,
  isHidden: z.boolean(),
  style: surfaceStyleSchema,
  /** A variable without a range covers one full turn. */
  ranges: z.partialRecord(z.enum(TUPLE_VARIABLES), rangeSourcesSchema),
});

export type Plot3dRow = Readonly<z.infer<typeof plot3dRowSchema>>;

export function listRowRangeNames({ ranges }: Plot3dRow): string[] {
  return Object.values(ranges).flatMap((range) => listRangeParameterNames({ range }));
}
