import type {
  CanvasPointerEvent,
  CanvasPointerHandler,
  PointerSample,
} from '../../editor/pointerEvent';
import { containsPoint } from '../../math/bounds';
import { toWorldPoint } from '../../math/viewport';
import type { PlaneFigureItem } from '../item';
import { getItemBounds } from '../itemBounds';
import { toLocalPoint } from '../placement';
import { isPanningPointer } from '../tools/toolSettings';
import type { WhiteboardController, WhiteboardSession } from '../tools/whiteboardController';

/** The figure's local units are the pixels of its own canvas. */
function toFigureEvent(event: CanvasPointerEvent, figure: PlaneFigureItem): CanvasPointerEvent {
  if (event.type === 'cancel') return event;

  const screenPoint = toLocalPoint(figure, event.worldPoint);
  const worldPoint = toWorldPoint({ ...figure.view, ...figure.size }, screenPoint);
  const sample = { screenPoint, worldPoint, pointerType: event.pointerType };
  return event.type === 'move'
    ? { type: 'move', ...sample, coalescedSamples: [sample] }
    : { type: event.type, ...sample };
}

function canDragInFigure(
  pointer: PointerSample,
  figure: PlaneFigureItem,
  { settings, selectedIds }: WhiteboardSession,
): boolean {
  const isWriting =
    settings.tool !== 'select' &&
    !selectedIds.has(figure.id) &&
    !isPanningPointer(pointer, settings);
  return !isWriting && containsPoint(getItemBounds(figure), pointer.worldPoint);
}

/** Offers a pointer that is not writing to `handleFigureEvent` first, and otherwise to `board`. */
export function createFigurePointerHandler(
  board: WhiteboardController,
  figure: PlaneFigureItem,
  handleFigureEvent: CanvasPointerHandler,
): CanvasPointerHandler {
  let isDraggingInFigure = false;

  return (event) => {
    if (event.type === 'down') {
      isDraggingInFigure =
        canDragInFigure(event, figure, board.getState()) &&
        handleFigureEvent(toFigureEvent(event, figure)) === 'capture';
      if (isDraggingInFigure) return 'capture';
    }
    return isDraggingInFigure
      ? handleFigureEvent(toFigureEvent(event, figure))
      : board.handlePointerEvent(event);
  };
}
