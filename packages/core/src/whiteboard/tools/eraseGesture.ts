import type { PointerSample } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import { eraseInk } from '../erase';
import type { WhiteboardItem } from '../item';
import type { ToolContext, ToolResult } from './toolContext';

export interface EraseGesture {
  readonly kind: 'erase';
  readonly worldPoint: Point;
  /** In world units. */
  readonly radius: number;
  readonly initialItems: readonly WhiteboardItem[];
  readonly remainingItems: WhiteboardItem[];
}

export function moveEraser(
  gesture: EraseGesture,
  pointers: readonly PointerSample[],
  { settings, createId }: ToolContext,
): EraseGesture {
  let { worldPoint, remainingItems } = gesture;
  for (const pointer of pointers) {
    // The whole segment erases, or a fast swipe would jump over a dot.
    const eraser = { start: worldPoint, end: pointer.worldPoint, radius: gesture.radius };
    remainingItems = eraseInk(remainingItems, eraser, settings.eraserMode, createId);
    worldPoint = pointer.worldPoint;
  }
  return { ...gesture, worldPoint, remainingItems };
}

export function beginErase(pointer: PointerSample, context: ToolContext): EraseGesture {
  const gesture: EraseGesture = {
    kind: 'erase',
    worldPoint: pointer.worldPoint,
    radius: context.settings.eraserDiameterPx / 2 / context.zoom,
    initialItems: context.items,
    remainingItems: context.items,
  };
  return moveEraser(gesture, [pointer], context);
}

export function finishErase(gesture: EraseGesture, { items }: ToolContext): ToolResult {
  // Committing over an edit that arrived during the gesture, from a sync for one, would revert it.
  return items === gesture.initialItems ? { items: gesture.remainingItems } : {};
}
