import type { EditorStore } from '../../editor/editorStore';
import {
  HIT_RADIUS_PX,
  TAP_TOLERANCE_PX,
  type CanvasPointerHandler,
  type PointerSample,
} from '../../editor/pointerEvent';
import type { AnalysisContext } from '../../graph/analysis/rowAnalysis';
import { findNearestItem } from '../../graph/analysis/traceTool';
import { listHandles, type Handle } from '../../graph/calculus/handles';
import { listRowsWithTools } from '../../graph/curveTools/describeCurveTools';
import { addVectors, getDistance, subtractVectors } from '../../math/vector';
import type { View2d } from '../../math/viewport';
import type { PlaneContent } from '../planeContent';
import { getHandleSliderName, moveHandle } from './moveHandle';

interface HandleDragOptions {
  readonly store: EditorStore<PlaneContent, View2d>;
  readonly getContext: () => AnalysisContext;
  /** Called before a drag sets a slider, which may be playing. */
  readonly pauseSlider: (name: string) => void;
}

interface Drag {
  readonly handle: Handle;
  readonly downSample: PointerSample;
  /** Kept from the start, so that the plot and key points are computed once for the whole drag. */
  readonly context: AnalysisContext;
  readonly hasMoved: boolean;
}

function startDrag(downSample: PointerSample, context: AnalysisContext): Drag | undefined {
  const { graph } = context;
  const handles = listRowsWithTools(graph).flatMap((row) => listHandles(row, graph));
  const handle = findNearestItem(handles, downSample.worldPoint, HIT_RADIUS_PX, context);
  return handle && { handle, downSample, context, hasMoved: false };
}

/** Drags tangents and the bounds of areas. Each drag is one undo entry, and a tap is none. */
export function createHandleDragHandler({
  store,
  getContext,
  pauseSlider,
}: HandleDragOptions): CanvasPointerHandler {
  let drag: Drag | undefined;

  function advanceDrag(current: Drag, { screenPoint, worldPoint }: PointerSample): Drag {
    const { handle, downSample, context, hasMoved } = current;
    if (!hasMoved) {
      if (getDistance(screenPoint, downSample.screenPoint) <= TAP_TOLERANCE_PX) return current;
      const sliderName = getHandleSliderName(handle);
      if (sliderName !== undefined) pauseSlider(sliderName);
    }
    const target = addVectors(handle.point, subtractVectors(worldPoint, downSample.worldPoint));
    store.previewEdit((content) => moveHandle(content, handle, target, context));
    return { ...current, hasMoved: true };
  }

  return (event) => {
    if (event.type === 'down') {
      drag = startDrag(event, getContext());
      return drag && 'capture';
    }
    if (drag === undefined) return undefined;

    if (event.type === 'cancel') store.cancelPreview();
    else drag = advanceDrag(drag, event);
    if (event.type === 'up') store.commitPreview();
    if (event.type !== 'move') drag = undefined;
    return undefined;
  };
}
