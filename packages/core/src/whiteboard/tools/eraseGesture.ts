import type { PointerSample } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import { applyErasure, EMPTY_ERASURE, extendErasure, type Erasure } from '../erase';
import type { ToolContext, ToolResult } from './toolContext';

export interface EraseGesture {
  readonly kind: 'erase';
  readonly worldPoint: Point;
  /** In world units. */
  readonly radius: number;
  readonly erasure: Erasure;
}

export function moveEraser(
  gesture: EraseGesture,
  pointers: readonly PointerSample[],
  { items, settings, createId }: ToolContext,
): EraseGesture {
  let { worldPoint, erasure } = gesture;
  for (const { worldPoint: end } of pointers) {
    // The whole segment erases, or a fast swipe would jump over a dot.
    const eraser = { start: worldPoint, end, radius: gesture.radius, mode: settings.eraserMode };
    erasure = extendErasure(erasure, items, eraser, createId);
    worldPoint = end;
  }
  return { ...gesture, worldPoint, erasure };
}

export function beginErase(pointer: PointerSample, context: ToolContext): EraseGesture {
  const gesture: EraseGesture = {
    kind: 'erase',
    worldPoint: pointer.worldPoint,
    radius: context.settings.eraserDiameterPx / 2 / context.zoom,
    erasure: EMPTY_ERASURE,
  };
  return moveEraser(gesture, [pointer], context);
}

export function finishErase({ erasure }: EraseGesture, { items }: ToolContext): ToolResult {
  return { items: applyErasure(items, erasure) };
}
