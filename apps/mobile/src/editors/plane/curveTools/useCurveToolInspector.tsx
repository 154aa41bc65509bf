import type { CurveToolKind } from '@app/core/graph/curveTools/toolSliders';
import type { ExpressionRow } from '@app/core/graph/expressionRow';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AreaControls } from '../calculus/AreaControls';
import { TangentControls } from '../calculus/TangentControls';
import { TransformControls } from '../transform/TransformControls';
import { CurveToolPanel } from './CurveToolPanel';
import { useCommittedRow, useOpenToolStore } from './curveToolSession';

function renderControls(
  { id, transform, tangent, area }: ExpressionRow,
  kind: CurveToolKind,
): ReactElement | undefined {
  switch (kind) {
    case 'transform':
      return transform && <TransformControls rowId={id} settings={transform} />;
    case 'tangent':
      return tangent && <TangentControls rowId={id} sliderName={tangent.sliderName} />;
    case 'area':
      return area && <AreaControls rowId={id} settings={area} />;
  }
}

/** Returns the panel of the open tool, unless an undo has removed that tool. */
export function useCurveToolInspector(): ReactElement | undefined {
  const openTool = useStore(useOpenToolStore());
  const row = useCommittedRow(openTool?.rowId);
  if (openTool === undefined || row === undefined) return undefined;

  const controls = renderControls(row, openTool.kind);
  return controls && <CurveToolPanel {...openTool}>{controls}</CurveToolPanel>;
}
