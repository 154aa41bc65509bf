import type { PointerSample } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import { findItemAtPoint } from '../hitTest';
import { isTypedItem } from '../item';
import { getItemBounds } from '../itemBounds';
import { beginErase, finishErase, moveEraser, type EraseGesture } from './eraseGesture';
import { extendLasso, finishLasso, type LassoGesture } from './lassoGesture';
import { beginShape, finishShape, resizeShape, type ShapeGesture } from './shapeGesture';
import { beginStroke, extendStroke, finishStroke, type StrokeGesture } from './strokeGesture';
import type { ToolContext, ToolResult } from './toolContext';
import { isPanningPointer } from './toolSettings';
import {
  beginSelectionTransform,
  finishTransform,
  updateTransform,
  type TransformGesture,
} from './transformGesture';

/**
 * The state of a tool between `down` and `up`. It stays outside the document until it finishes, so
 * `cancel` only has to drop it, and a save during a gesture neither sees nor disturbs it.
 */
export type Gesture = StrokeGesture | ShapeGesture | EraseGesture | LassoGesture | TransformGesture;

/** A drag that starts on ink or media is a lasso, or nothing written over a photo could be circled. */
function beginSelect(start: Point, { items }: ToolContext): Gesture {
  const item = findItemAtPoint(items, start, 0);
  return item !== undefined && isTypedItem(item)
    ? { kind: 'transform', items: [item], worldBounds: getItemBounds(item), start }
    : { kind: 'lasso', worldPoints: [start] };
}

/** Returns undefined when a drag of `pointer` should pan the view. */
export function beginGesture(pointer: PointerSample, context: ToolContext): Gesture | undefined {
  const { tool } = context.settings;
  const selectionTransform = beginSelectionTransform(pointer.worldPoint, context);
  if (selectionTransform !== undefined) return selectionTransform;
  if (isPanningPointer(pointer, context.settings)) return undefined;

  switch (tool) {
    case 'select':
      return beginSelect(pointer.worldPoint, context);
    case 'pen':
    case 'highlighter':
      return beginStroke(pointer, tool, context);
    case 'eraser':
      return beginErase(pointer, context);
    case 'shape':
      return beginShape(pointer.worldPoint, context);
    case 'text':
      return undefined;
  }
}

/** `coalescedPointers` lists each position since the previous call, and ends at `pointer`. */
export function advanceGesture(
  gesture: Gesture,
  pointer: PointerSample,
  coalescedPointers: readonly PointerSample[],
  context: ToolContext,
): Gesture {
  switch (gesture.kind) {
    case 'stroke':
      return extendStroke(gesture, coalescedPointers, context);
    case 'erase':
      return moveEraser(gesture, coalescedPointers, context);
    case 'shape':
      return resizeShape(gesture, pointer.worldPoint);
    case 'lasso':
      return extendLasso(gesture, pointer.worldPoint, context);
    case 'transform':
      return updateTransform(gesture, pointer.worldPoint, context);
  }
}

export function finishGesture(gesture: Gesture, context: ToolContext): ToolResult {
  switch (gesture.kind) {
    case 'stroke':
      return finishStroke(gesture, context);
    case 'erase':
      return finishErase(gesture, context);
    case 'shape':
      return finishShape(gesture, context);
    case 'lasso':
      return finishLasso(gesture, context);
    case 'transform':
      return finishTransform(gesture, context);
  }
}
