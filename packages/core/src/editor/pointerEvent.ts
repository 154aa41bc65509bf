import type { Point } from '../math/vector';

export const HIT_RADIUS_PX = 24;

/** A pointer that stays within this distance of its down position is a tap. */
export const TAP_TOLERANCE_PX = 8;

export type PointerType = 'touch' | 'stylus';

export interface PointerSample {
  readonly screenPoint: Point;
  readonly worldPoint: Point;
  readonly pointerType: PointerType;
  /** From 0 to 1. Undefined when the pointer does not report pressure. */
  readonly pressure?: number;
}

/**
 * The input of every tool: `down`, any number of `move`s, then `up` or `cancel`.
 * A second finger cancels. A `move` arrives at most once per frame, with the latest position;
 * `coalescedSamples` lists every position since the previous event, the latest included.
 */
export type CanvasPointerEvent =
  | (PointerSample & { readonly type: 'down' })
  | (PointerSample & { readonly type: 'move'; readonly coalescedSamples: readonly PointerSample[] })
  | (PointerSample & { readonly type: 'up' })
  | { readonly type: 'cancel' };

/**
 * The result is read for `down` only. `'capture'` delivers the pointer's moves to the tool.
 * Otherwise a tap ends in `up`, and a drag sends `cancel` and pans the view.
 */
export type CanvasPointerHandler = (event: CanvasPointerEvent) => 'capture' | undefined;
