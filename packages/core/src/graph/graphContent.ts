import * as z from 'zod';
import type { AngleUnit } from '../expression/angleUnit';
import type { Parameter } from '../expression/parameter';
import type { ListRules } from '../expression/rows/rowEdits';
import { MAX_ROW_COUNT } from '../expression/rows/sourceRow';
import { listBoundNames } from './classifyRow';
import { listToolParameterNames, listToolSliderNames } from './curveTools/toolSliders';
import type { DataTable } from './table/dataTable';
import { expressionRowSchema, type ExpressionRow } from './expressionRow';
import { listRangeParameterNames } from './rowRange';

export const expressionRowsSchema = z.array(expressionRowSchema).max(MAX_ROW_COUNT).readonly();

/** The part of a plane document that does not depend on geometry. */
export interface GraphContent {
  readonly parameters: readonly Parameter[];
  readonly expressions: readonly ExpressionRow[];
  readonly table: DataTable;
  readonly settings: { readonly angleUnit: AngleUnit; readonly isShowingMarkers: boolean };
}

export const GRAPH_LIST_RULES: ListRules<GraphContent> = {
  listBoundNames,
  getAngleUnit: ({ settings }) => settings.angleUnit,
  listOtherParameterNames: ({ expressions }) =>
    expressions.flatMap((row) => listToolParameterNames(row).concat(listRangeParameterNames(row))),
  listPanelSliderNames: ({ expressions }) => expressions.flatMap(listToolSliderNames),
};
