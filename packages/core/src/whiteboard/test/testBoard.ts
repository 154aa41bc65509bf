import { createFakeClock } from '../../../../../dev/fakes/fakeClock';
import { createEditorStore } from '../../editor/editorStore';
import type { CanvasPointerHandler } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import { createWhiteboardController } from '../tools/whiteboardController';
import { DEFAULT_WHITEBOARD_CONTENT } from '../whiteboardContent';
import { DEFAULT_WHITEBOARD_VIEW, setViewZoom } from '../whiteboardView';
import { parsePoints } from './testItems';

export function createPointerDriver(handlePointerEvent: CanvasPointerHandler) {
  function sendPointer(type: 'down' | 'move' | 'up', worldPoint: Point, pointer = {}) {
    const sample = { worldPoint, screenPoint: worldPoint, pointerType: 'touch', ...pointer };
    return handlePointerEvent({ type, ...sample, coalescedSamples: [sample] });
  }

  /** A single point is a tap. */
  function dragPointer(path: string, pointer = {}) {
    const [start, ...waypoints] = parsePoints(path);
    sendPointer('down', start, pointer);
    waypoints.forEach((waypoint) => sendPointer('move', waypoint, pointer));
    sendPointer('up', waypoints.at(-1) ?? start, pointer);
  }

  return { sendPointer, dragPointer };
}

/** A headless whiteboard editor that takes the events that the canvas sends. */
export function createTestBoard({ items = [], zoom = 1, ...settings } = {}) {
  const clock = createFakeClock();
  const saveContent = jest.fn().mockResolvedValue(undefined);
  const onBoardFull = jest.fn();
  const store = createEditorStore({
    initialContent: { ...DEFAULT_WHITEBOARD_CONTENT, items },
    initialView: setViewZoom(DEFAULT_WHITEBOARD_VIEW, zoom),
    saveContent,
    clock,
  });
  let idCount = 0;
  const createId = () => `new-${++idCount}`;
  const controller = createWhiteboardController({ store, createId, onBoardFull });
  controller.updateSettings(settings);

  return {
    store,
    controller,
    clock,
    saveContent,
    onBoardFull,
    ...createPointerDriver(controller.handlePointerEvent),
    getItems: () => store.getState().content.items,
    getSelectedIds: () => [...controller.getState().selectedIds],
    getUndoCount: () => store.getState().history.past.length,
  };
}
