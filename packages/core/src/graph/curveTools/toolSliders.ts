import type { ExpressionRow } from '../expressionRow';
import { parseRange } from '../rowRange';

/** The optional fields of a row that each have a panel of their own. */
export const CURVE_TOOL_KINDS = ['transform', 'tangent', 'area'] as const;

export type CurveToolKind = (typeof CURVE_TOOL_KINDS)[number];

/** Lists the sliders that are created and deleted with the tools of `row`. */
export function listToolSliderNames({ transform, tangent, area }: ExpressionRow): string[] {
  const transformNames = transform ? Object.values(transform.sliderNames) : [];
  return transformNames.concat(tangent?.sliderName ?? [], area?.sum?.sliderName ?? []);
}

/** Also lists the sliders that the user named in the bounds of an area. */
export function listToolParameterNames(row: ExpressionRow): string[] {
  return listToolSliderNames(row).concat(
    row.area ? parseRange(row.area.bounds).parameterNames : [],
  );
}
