import type { CanvasPointerHandler } from '@app/core/editor/pointerEvent';
import { selectAdjacentKeyPoint, type StepDirection } from '@app/core/graph/analysis/keyPointSteps';
import type { AnalysisContext } from '@app/core/graph/analysis/rowAnalysis';
import {
  analyzeSelection,
  type SelectionAnalysis,
} from '@app/core/graph/analysis/selectionAnalysis';
import { handleTraceEvent, type TraceState } from '@app/core/graph/analysis/traceTool';
import { scaleDownViewport, type Viewport } from '@app/core/math/viewport';
import { useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import {
  PRESENTATION_MAGNIFICATION,
  useIsPresenting,
} from '../../../presentation/presentationContext';
import { useServices } from '../../../services/appServices';
import { getPlotQuality, getViewport, usePlaneSession, usePlotQuality } from '../planeSession';

/** The selected curve of an open plane. It is not part of the document, and has no undo. */
export interface TraceSession {
  readonly traceStore: StoreApi<TraceState>;
  /** Analysis uses the scene's magnification, so that it shares the scene's cached plots. */
  readonly magnification: number;
  readonly handlePointerEvent: CanvasPointerHandler;
  readonly selectAdjacentPoint: (direction: StepDirection) => void;
}

export interface TraceViewProps {
  readonly traceSession: TraceSession;
  readonly viewport: Viewport;
}

export function useTraceSession(): TraceSession {
  const session = usePlaneSession();
  const { playSelectionHaptic } = useServices();
  const magnification = useIsPresenting() ? PRESENTATION_MAGNIFICATION : 1;
  const [traceStore] = useState(() => createStore<TraceState>(() => ({})));

  return useMemo(() => {
    const getContext = (): AnalysisContext => ({
      graph: session.evaluationStore.getState().graph,
      viewport: scaleDownViewport(getViewport(session), magnification),
      quality: getPlotQuality(session),
    });
    const selectAdjacentPoint = (direction: StepDirection): void =>
      traceStore.setState(({ selection }) => ({
        selection: selectAdjacentKeyPoint(selection, direction, getContext()),
      }));
    const handlePointerEvent: CanvasPointerHandler = (event) => {
      const previousState = traceStore.getState();
      const state = handleTraceEvent(previousState, event, getContext());
      traceStore.setState(state, true);

      const isNewTarget = state.selection?.target !== previousState.selection?.target;
      if (isNewTarget && state.selection?.keyPointKind !== undefined) playSelectionHaptic();
      return state.gesture && 'capture';
    };
    return { traceStore, magnification, handlePointerEvent, selectAdjacentPoint };
  }, [session, traceStore, magnification, playSelectionHaptic]);
}

/** While nothing is selected, an animation does not re-render the caller. */
export function useSelectionAnalysis({
  traceSession: { traceStore, magnification },
  viewport,
}: TraceViewProps): SelectionAnalysis | undefined {
  const selection = useStore(traceStore, (state) => state.selection);
  const graph = useStore(usePlaneSession().evaluationStore, (state) => selection && state.graph);
  const quality = usePlotQuality();
  const sceneViewport = scaleDownViewport(viewport, magnification);
  return graph && analyzeSelection(selection, { graph, viewport: sceneViewport, quality });
}
