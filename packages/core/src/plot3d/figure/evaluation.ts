import type { FunctionTable } from '../../expression/functionTable';
import { getParameterValues } from '../../expression/parameter';
import { addConstantsToScope } from '../../expression/rows/resolveRows';
import { resolveListRows } from '../../expression/rows/rowEdits';
import type { ParameterValues, Scope } from '../../expression/scope';
import { getRowForm, PLOT3D_LIST_RULES, type Plot3dContent } from '../plot3dContent';
import type { RowForm3d } from '../rows/classifyRow3d';
import { listRowRangeNames, type Plot3dRow } from '../rows/plot3dRow';
import type { Solid } from '../solids/solid';

export interface ClassifiedRow {
  readonly row: Plot3dRow;
  readonly form: RowForm3d;
  /** The sliders and constants that the row and its ranges use. */
  readonly variableNames: readonly string[];
}

/** The visible part of a content, and what is needed to evaluate its formulas. */
export interface Plot3dEvaluation {
  readonly rows: readonly ClassifiedRow[];
  readonly solids: readonly Solid[];
  readonly functions: FunctionTable;
  readonly scope: Scope;
}

export function evaluatePlot3d(
  content: Plot3dContent,
  overrides?: ParameterValues,
): Plot3dEvaluation {
  const resolvedRows = resolveListRows(content, PLOT3D_LIST_RULES);
  const values = getParameterValues(content.parameters, overrides);
  return {
    rows: resolvedRows.rows
      .filter(({ row }) => !row.isHidden)
      .map(({ row, resolved }) => ({
        row,
        form: getRowForm(row, resolved),
        variableNames: [...resolved.parameterNames, ...listRowRangeNames(row)],
      })),
    solids: content.solids.filter(({ isHidden }) => !isHidden),
    functions: resolvedRows.functions,
    scope: addConstantsToScope({ values, angleUnit: 'radians' }, resolvedRows),
  };
}
