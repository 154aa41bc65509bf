import { findRow } from '@app/core/expression/rows/rowEdits';
import type { Edit } from '@app/core/editor/editorStore';
import { MAX_PARAMETER_COUNT } from '@app/core/expression/parameter';
import { describeCurveTools } from '@app/core/graph/curveTools/describeCurveTools';
import type { CurveToolKind } from '@app/core/graph/curveTools/toolSliders';
import type { EvaluatedRow, GraphEvaluation } from '@app/core/graph/evaluateGraph';
import type { ExpressionRow } from '@app/core/graph/expressionRow';
import type { PlaneContent } from '@app/core/plane/planeContent';
import ChartArea from 'lucide-react-native/icons/chart-area';
import Move from 'lucide-react-native/icons/move';
import Tangent from 'lucide-react-native/icons/tangent';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import type { IconComponent } from '../../../ui/Icon';
import { useToast } from '../../../ui/Toast';
import { usePlaneSession } from '../planeSession';

export interface CurveToolKey {
  readonly rowId: string;
  readonly kind: CurveToolKind;
}

export const CURVE_TOOLS: Readonly<
  Record<CurveToolKind, { readonly label: string; readonly icon: IconComponent }>
> = {
  transform: { label: 'Transform', icon: Move },
  tangent: { label: 'Tangent', icon: Tangent },
  area: { label: 'Area', icon: ChartArea },
};

/** Holds the tool whose panel is open. */
export const [OpenToolStoreContext, useOpenToolStore] =
  createRequiredContext<StoreApi<CurveToolKey | undefined>>('OpenToolStoreContext');

/** The committed row, so that a drag on the canvas does not re-render the caller. */
export function useCommittedRow(rowId: string | undefined): ExpressionRow | undefined {
  return useStore(usePlaneSession().store, ({ history }) => findRow(history.present, rowId ?? ''));
}

/** Re-renders only when the selected value, or an item of a selected array, changes. */
export function useRowSelection<Selection>(
  rowId: string,
  selectPart: (evaluatedRow: EvaluatedRow, graph: GraphEvaluation) => Selection,
): Selection | undefined {
  return useStore(
    usePlaneSession().evaluationStore,
    useShallow(({ graph }) => {
      const evaluatedRow = graph.rows.find(({ row }) => row.id === rowId);
      return evaluatedRow && selectPart(evaluatedRow, graph);
    }),
  );
}

export function useToolDescription({ rowId, kind }: CurveToolKey): readonly string[] {
  return useRowSelection(rowId, (row, graph) => describeCurveTools(row, graph)[kind]) ?? [];
}

/** Commits an edit that adds sliders. It changes nothing only when the document has too many. */
export function useSliderEdit(): (edit: Edit<PlaneContent>) => void {
  const { store } = usePlaneSession();
  const showToast = useToast();
  return (edit) => {
    const previousContent = store.getState().history.present;
    store.commitEdit(edit);
    if (store.getState().history.present === previousContent) {
      showToast(`A document holds up to ${MAX_PARAMETER_COUNT} sliders. Delete some first.`);
    }
  };
}
