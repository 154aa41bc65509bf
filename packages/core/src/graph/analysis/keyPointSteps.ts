import { sort } from 'd3-array';
import type { KeyPoint } from '../../plot/keyPoints/keyPoints';
import type { EvaluatedRow } from '../evaluateGraph';
import { getKeyPoints, listVisibleRows, type AnalysisContext } from './rowAnalysis';
import { createKeyPointSelection, findNearestItem, type CurveSelection } from './traceTool';

/** 1 goes from left to right and down the rows, and −1 goes back. */
export type StepDirection = 1 | -1;

function listOrderedKeyPoints(
  row: EvaluatedRow,
  direction: StepDirection,
  context: AnalysisContext,
): KeyPoint[] {
  const keyPoints = sort(getKeyPoints(row, context), ({ point }) => point.x);
  return direction === 1 ? keyPoints : keyPoints.reverse();
}

/**
 * Selects the visible key point after `selection`, continuing on the following rows, for a user
 * who cannot aim at one. Returns `selection` itself after the last key point.
 */
export function selectAdjacentKeyPoint(
  selection: CurveSelection | undefined,
  direction: StepDirection,
  context: AnalysisContext,
): CurveSelection | undefined {
  const rows = listVisibleRows(context.graph);
  if (direction === -1) rows.reverse();

  const selectedRowIndex = rows.findIndex(({ row }) => row.id === selection?.rowId);
  for (const row of rows.slice(Math.max(selectedRowIndex, 0))) {
    const keyPoints = listOrderedKeyPoints(row, direction, context);
    const current =
      selection?.rowId === row.row.id &&
      selection.keyPointKind !== undefined &&
      findNearestItem(keyPoints, selection.target, Infinity, context);
    const adjacent = keyPoints[current ? keyPoints.indexOf(current) + 1 : 0];
    if (adjacent) return createKeyPointSelection(row, adjacent);
  }
  return selection;
}
