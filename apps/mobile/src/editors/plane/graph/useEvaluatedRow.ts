import type { EvaluatedRow } from '@app/core/graph/evaluateGraph';
import { useStore } from 'zustand';
import { usePlaneSession } from '../planeSession';

/** Re-renders only when the selected part changes, not whenever a slider moves the row's curve. */
export function useEvaluatedRow<Selection>(
  rowNumber: number,
  selectPart: (evaluatedRow: EvaluatedRow) => Selection,
): Selection | undefined {
  return useStore(usePlaneSession().evaluationStore, ({ graph }) => {
    const evaluatedRow = graph.rows[rowNumber - 1];
    return evaluatedRow && selectPart(evaluatedRow);
  });
}
