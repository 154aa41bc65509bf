import type { CanvasPointerHandler } from '@app/core/editor/pointerEvent';
import { createHandleDragHandler } from '@app/core/plane/curveTools/handleDrag';
import { useMemo } from 'react';
import { useSliderController } from '../../../expression/sliders/SliderProvider';
import { getPlotQuality, getViewport, usePlaneSession, type PlaneSession } from '../planeSession';

export function createHandleDrag(
  session: PlaneSession,
  pauseSlider: (name: string) => void,
): CanvasPointerHandler {
  return createHandleDragHandler({
    store: session.store,
    pauseSlider,
    getContext: () => ({
      graph: session.evaluationStore.getState().graph,
      viewport: getViewport(session),
      quality: getPlotQuality(session),
    }),
  });
}

/** Returns the stable handler that drags tangents and the bounds of areas. */
export function useHandleDrag(): CanvasPointerHandler {
  const session = usePlaneSession();
  const { pauseSlider } = useSliderController();
  return useMemo(() => createHandleDrag(session, pauseSlider), [session, pauseSlider]);
}
