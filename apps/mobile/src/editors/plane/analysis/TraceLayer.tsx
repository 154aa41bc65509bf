import { buildSelectionNodes } from '@app/core/graph/analysis/selectionNodes';
import { scaleDownViewport } from '@app/core/math/viewport';
import type { ReactNode } from 'react';
import { MagnificationContext, SceneLayerView } from '../../../canvas/SceneView';
import { useTheme } from '../../../theme/useTheme';
import { useSelectionAnalysis, type TraceViewProps } from './traceSession';

/** The selected curve's key points and its focused point. Exports leave them out. */
export function TraceLayer(props: TraceViewProps): ReactNode {
  const analysis = useSelectionAnalysis(props);
  const { scene } = useTheme();
  if (analysis === undefined) return null;

  const { magnification } = props.traceSession;
  const viewport = scaleDownViewport(props.viewport, magnification);
  const nodes = buildSelectionNodes(analysis, viewport, scene);
  return (
    <MagnificationContext value={magnification}>
      <SceneLayerView nodes={nodes} width={viewport.width} height={viewport.height} />
    </MagnificationContext>
  );
}
