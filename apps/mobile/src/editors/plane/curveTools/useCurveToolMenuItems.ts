import { CURVE_TOOL_KINDS, type CurveToolKind } from '@app/core/graph/curveTools/toolSliders';
import type { ExpressionRow } from '@app/core/graph/expressionRow';
import { addCurveTool, canAddCurveTool } from '@app/core/plane/curveTools/addCurveTool';
import { updateRowTools } from '@app/core/plane/curveTools/curveToolEdits';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import { useShallow } from 'zustand/react/shallow';
import type { MenuItem } from '../../../ui/Menu';
import { useEvaluatedRow } from '../graph/useEvaluatedRow';
import { getViewport, usePlaneSession } from '../planeSession';
import { CURVE_TOOLS, useOpenToolStore, useSliderEdit } from './curveToolSession';

/** Returns the items of a row's menu that suit what the row draws. */
export function useCurveToolMenuItems(row: ExpressionRow, rowNumber: number): MenuItem[] {
  const session = usePlaneSession();
  const openToolStore = useOpenToolStore();
  const commitSliderEdit = useSliderEdit();
  const isCurve = useEvaluatedRow(rowNumber, ({ result }) => result.kind === 'curve');
  const kinds = useEvaluatedRow(
    rowNumber,
    useShallow((evaluatedRow) =>
      CURVE_TOOL_KINDS.filter((kind) => canAddCurveTool(evaluatedRow, kind)),
    ),
  );

  function openTool(kind: CurveToolKind): void {
    if (row[kind] === undefined) {
      commitSliderEdit((content) => addCurveTool(content, row.id, kind, getViewport(session)));
    }
    openToolStore.setState({ rowId: row.id, kind }, true);
  }

  function toggleSymmetry(): void {
    const isShowingSymmetry = !row.isShowingSymmetry;
    session.store.commitEdit((content) => updateRowTools(content, row.id, { isShowingSymmetry }));
  }

  const items = (kinds ?? []).map((kind) => ({
    ...CURVE_TOOLS[kind],
    onPress: () => openTool(kind),
  }));
  if (!isCurve) return items;

  const label = row.isShowingSymmetry ? 'Hide symmetry' : 'Show symmetry';
  return items.concat({ label, icon: FlipHorizontal, onPress: toggleSymmetry });
}
