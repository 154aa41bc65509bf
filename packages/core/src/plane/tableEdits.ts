import { addRow } from '../expression/rows/rowEdits';
import { createExpressionRow } from '../graph/expressionRow';
import { formatFitEquation, type FitEquation } from '../graph/regression/fitEquation';
import { DEFAULT_FIT_SETTINGS, type FitSettings } from '../graph/regression/fitSettings';
import type { ImportedTable } from '../graph/table/csv/parseTableText';
import { updateTable, type DataTable } from '../graph/table/dataTable';
import { MAX_AXIS_NAME_LENGTH } from './axesSettings';
import { updateAxesSettings, type PlaneContent } from './planeContent';
import { PLANE_LIST_RULES } from './planeListRules';

export function changeTable(content: PlaneContent, changes: Partial<DataTable>): PlaneContent {
  return updateTable(content, { ...content.table, ...changes });
}

/** Replaces and plots the rows. The column names, if there are any, name the axes. */
export function importTable(
  content: PlaneContent,
  { rows, columnNames }: ImportedTable,
): PlaneContent {
  const plottedContent = changeTable(content, { rows, isPlotted: true });
  if (columnNames === undefined) return plottedContent;

  return updateAxesSettings(plottedContent, {
    xName: columnNames.xName.slice(0, MAX_AXIS_NAME_LENGTH),
    yName: columnNames.yName.slice(0, MAX_AXIS_NAME_LENGTH),
  });
}

export function swapTableColumns(content: PlaneContent): PlaneContent {
  const { xName, yName } = content.settings.axes;
  const rows = content.table.rows.map(({ x, y }) => ({ x: y, y: x }));
  return updateAxesSettings(changeTable(content, { rows }), { xName: yName, yName: xName });
}

/** Also plots the table, because a fit is drawn only with its points. */
export function changeTableFit(content: PlaneContent, changes: Partial<FitSettings>): PlaneContent {
  const fit = { ...DEFAULT_FIT_SETTINGS, ...content.table.fit, ...changes };
  return changeTable(content, { fit, isPlotted: true });
}

/** Adds an ordinary row, which can be traced and does not follow later changes to the table. */
export function addFitExpression(
  content: PlaneContent,
  equation: FitEquation,
  rowId: string,
): PlaneContent {
  const row = createExpressionRow(rowId, formatFitEquation(equation), content.expressions);
  return addRow(content, row, PLANE_LIST_RULES);
}
