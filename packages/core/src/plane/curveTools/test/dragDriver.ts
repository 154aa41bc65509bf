import { evaluateGraph } from '../../../graph/evaluateGraph';
import { createTestEditor } from '../../../geometry/test/testEditor';
import type { Point } from '../../../math/vector';
import { toScreenPoint } from '../../../math/viewport';
import type { PlaneContent } from '../../planeContent';
import { createHandleDragHandler } from '../handleDrag';
import { PHONE_VIEWPORT } from './toolContent';

/** Sends the pointer events that the canvas sends, at world points. */
export function createDragDriver(initialContent: PlaneContent) {
  const { store, getContent } = createTestEditor(initialContent, PHONE_VIEWPORT);
  const pauseSlider = jest.fn();
  const handlePointerEvent = createHandleDragHandler({
    store,
    pauseSlider,
    getContext: () => ({
      graph: evaluateGraph(getContent()),
      viewport: PHONE_VIEWPORT,
      quality: 'rest',
    }),
  });

  function sendEvent(type: 'down' | 'move' | 'up', worldPoint: Point) {
    const screenPoint = toScreenPoint(PHONE_VIEWPORT, worldPoint);
    return handlePointerEvent({
      type,
      worldPoint,
      screenPoint,
      pointerType: 'touch',
      coalescedSamples: [],
    });
  }

  function dragHandle(start: Point, end: Point) {
    sendEvent('down', start);
    sendEvent('move', end);
    sendEvent('up', end);
  }

  return { store, getContent, pauseSlider, handlePointerEvent, sendEvent, dragHandle };
}
