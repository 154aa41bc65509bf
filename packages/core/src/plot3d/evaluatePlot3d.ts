import { createMemoizer } from '../common/memoize';
import type { FunctionTable } from '../expression/functionTable';
import { getParameterValues } from '../expression/parameter';
import type { ResolvedRow } from '../expression/rows/resolvedRow';
import { addConstantsToScope } from '../expression/rows/resolveRows';
import { resolveListRows } from '../expression/rows/rowEdits';
import type { ParameterValues, Scope } from '../expression/scope';
import { PLOT3D_LIST_RULES, type Plot3dContent } from './plot3dContent';
import type { Plot3dSettings } from './plot3dSettings';
import { classifyRow3d, type RowForm3d } from './rows/classifyRow3d';
import { listRowRangeNames, type Plot3dRow } from './rows/plot3dRow';
import type { Solid } from './solids/solid';
import { listSolidVariableNames } from './solids/solidFormulas';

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
  readonly settings: Plot3dSettings;
}

const EMPTY_FORM: RowForm3d = { kind: 'empty' };
const memoizeForm = createMemoizer<ResolvedRow, RowForm3d>();

function getRowForm(row: Plot3dRow, resolved: ResolvedRow): RowForm3d {
  return memoizeForm(resolved, [], () => classifyRow3d(resolved.content, row.source));
}

/** The result keeps its identity until the row, or a definition that it uses, changes. */
export function findRowForm(content: Plot3dContent, rowId: string): RowForm3d {
  const entry = resolveListRows(content, PLOT3D_LIST_RULES).rows.find(
    ({ row }) => row.id === rowId,
  );
  return entry ? getRowForm(entry.row, entry.resolved) : EMPTY_FORM;
}

export function evaluatePlot3d(
  content: Plot3dContent,
  overrides?: ParameterValues,
): Plot3dEvaluation {
  const { parameters, solids, settings } = content;
  const resolvedRows = resolveListRows(content, PLOT3D_LIST_RULES);
  const values = getParameterValues(parameters, overrides);
  return {
    rows: resolvedRows.rows
      .filter(({ row }) => !row.isHidden)
      .map(({ row, resolved }) => ({
        row,
        form: getRowForm(row, resolved),
        variableNames: [...resolved.parameterNames, ...listRowRangeNames(row)],
      })),
    solids: solids.filter(({ isHidden }) => !isHidden),
    functions: resolvedRows.functions,
    scope: addConstantsToScope({ values, angleUnit: settings.angleUnit }, resolvedRows),
    settings,
  };
}

/** A cache key that changes when the row's shape does, and not with its style or other sliders. */
export function serializeRowInputs(
  { row, form, variableNames }: ClassifiedRow,
  { values, angleUnit }: Scope,
): string {
  return JSON.stringify([form, row.ranges, variableNames.map((name) => values[name]), angleUnit]);
}

/** A cache key that changes when the solid's shape does, and not with its style or other sliders. */
export function serializeSolidInputs(solid: Solid, { functions, scope }: Plot3dEvaluation): string {
  const { values, angleUnit } = scope;
  return JSON.stringify([
    { ...solid, style: undefined },
    [...functions],
    listSolidVariableNames(solid, functions, angleUnit).map((name) => values[name]),
    angleUnit,
  ]);
}
