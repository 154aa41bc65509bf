import type { Point } from '../../../math/vector';
import { toScreenPoint } from '../../../math/viewport';
import { createViewport } from '../../../plot/test/plotFixtures';
import { evaluateGraph } from '../../evaluateGraph';
import type { GraphContent } from '../../graphContent';
import { selectAdjacentKeyPoint, type StepDirection } from '../keyPointSteps';
import type { AnalysisContext } from '../rowAnalysis';
import { analyzeSelection, formatFocus } from '../selectionAnalysis';
import { handleTraceEvent, type TraceState } from '../traceTool';

/** Sends the trace tool the events that the canvas would. Points are in world coordinates. */
export function createTraceDriver(content: GraphContent, viewport = createViewport()) {
  let context: AnalysisContext = { graph: evaluateGraph(content), viewport, quality: 'rest' };
  let state: TraceState = {};

  function sendEvent(type, worldPoint?: Point) {
    const screenPoint = worldPoint && toScreenPoint(context.viewport, worldPoint);
    const event = { type, worldPoint, screenPoint, pointerType: 'touch', coalescedSamples: [] };
    state = handleTraceEvent(state, event, context);
  }

  function getFocus() {
    return analyzeSelection(state.selection, context)?.focus;
  }

  function getKeyPoints() {
    return analyzeSelection(state.selection, context)?.keyPoints;
  }

  return {
    sendEvent,
    tapPoint: (x: number, y: number) => {
      sendEvent('down', { x, y });
      sendEvent('up', { x, y });
    },
    selectAdjacentPoint: (direction: StepDirection) => {
      state = { selection: selectAdjacentKeyPoint(state.selection, direction, context) };
    },
    updateContext: (changes: Partial<AnalysisContext>) => {
      context = { ...context, ...changes };
    },
    getState: () => state,
    getFocus,
    getKeyPoints,
    listPoints: (kind) =>
      getKeyPoints()
        .filter(({ kinds }) => kinds.includes(kind))
        .map(({ point }) => point),
    getCalloutText: () => {
      const focus = getFocus();
      return focus && formatFocus(focus);
    },
  };
}
