import * as z from 'zod';
import { idSchema } from '../common/id';
import { sourceSchema } from '../expression/rows/sourceRow';
import { LINE_WIDTHS, lineStyleSchema } from '../scene/lineStyle';
import { getLeastUsedCurveColor } from '../scene/curveColor';
import { areaSettingsSchema, tangentSettingsSchema } from './calculus/calculusSettings';
import { rangeSourcesSchema } from './rowRange';
import { transformSettingsSchema } from './transform/transformation';

export const expressionRowSchema = z.strictObject({
  id: idSchema,
  source: sourceSchema,
  isHidden: z.boolean(),
  style: lineStyleSchema,
  /** Formulas for the ends of t or θ. Without them, a curve covers one full turn. */
  range: rangeSourcesSchema.optional(),
  transform: transformSettingsSchema.optional(),
  tangent: tangentSettingsSchema.optional(),
  area: areaSettingsSchema.optional(),
  isShowingSymmetry: z.boolean().optional(),
});

export type ExpressionRow = Readonly<z.infer<typeof expressionRowSchema>>;

/** The new row takes the colour that `existingRows` use least. */
export function createExpressionRow(
  id: string,
  source: string,
  existingRows: readonly ExpressionRow[] = [],
): ExpressionRow {
  const color = getLeastUsedCurveColor(existingRows.map(({ style }) => style.color));
  return {
    id,
    source,
    isHidden: false,
    style: { color, width: LINE_WIDTHS.medium, dash: 'solid' },
  };
}
