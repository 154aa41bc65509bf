import {
  TAP_TOLERANCE_PX,
  type CanvasPointerHandler,
  type PointerSample,
} from '@app/core/editor/pointerEvent';
import { getDistance, ORIGIN } from '@app/core/math/vector';
import { toWorldPoint, type View2d, type Viewport } from '@app/core/math/viewport';
import { applyPanZoom, IDENTITY_PAN_ZOOM, type PanZoom } from './panZoom';
import type { GestureMessage, PointerMessage } from './useCanvasGesture';

export interface GestureTarget {
  readonly viewport: Viewport;
  /** `afterGesture` reports the view only when the fingers lift, for content that is slow to draw. */
  readonly redrawMode: 'continuous' | 'afterGesture';
  readonly onPointerEvent?: CanvasPointerHandler;
  readonly onPointerUncaptured: (sequenceId: number) => void;
  readonly onViewChange: (view: View2d, panZoom: PanZoom) => void;
  readonly onNavigatingChange: (isNavigating: boolean) => void;
}

export interface GestureDispatcher {
  readonly setTarget: (target: GestureTarget) => void;
  readonly dispatchMessage: (message: GestureMessage) => void;
}

/** Turns messages from the UI thread into pointer events and views, at most one move per frame. */
export function createGestureDispatcher(initialTarget: GestureTarget): GestureDispatcher {
  let target = initialTarget;
  let isCaptured = false;
  let isNavigating = false;
  let downPoint = ORIGIN;
  let pendingSamples: PointerSample[] = [];
  let reportedPanZoom = IDENTITY_PAN_ZOOM;
  let latestPanZoom = IDENTITY_PAN_ZOOM;
  let frameRequestId: number | undefined;

  function flushFrame(): void {
    if (frameRequestId !== undefined) cancelAnimationFrame(frameRequestId);
    frameRequestId = undefined;

    const coalescedSamples = pendingSamples;
    const latestSample = coalescedSamples[coalescedSamples.length - 1];
    pendingSamples = [];
    if (latestSample) target.onPointerEvent?.({ type: 'move', ...latestSample, coalescedSamples });

    if (latestPanZoom === reportedPanZoom) return;
    const view = applyPanZoom(target.viewport, reportedPanZoom, latestPanZoom);
    reportedPanZoom = latestPanZoom;
    // The next message can arrive before React renders the new view.
    target = { ...target, viewport: { ...target.viewport, ...view } };
    target.onViewChange(view, latestPanZoom);
  }

  function requestFrame(): void {
    frameRequestId ??= requestAnimationFrame(flushFrame);
  }

  function createSample({ screenPoint, pointerType, pressure }: PointerMessage): PointerSample {
    const worldPoint = toWorldPoint(target.viewport, screenPoint);
    return { screenPoint, worldPoint, pointerType, pressure };
  }

  function setNavigating(value: boolean): void {
    if (value !== isNavigating) target.onNavigatingChange(value);
    isNavigating = value;
  }

  function dispatchMessage(message: GestureMessage): void {
    switch (message.type) {
      case 'down':
        downPoint = message.screenPoint;
        isCaptured =
          target.onPointerEvent?.({ type: 'down', ...createSample(message) }) === 'capture';
        if (!isCaptured) target.onPointerUncaptured(message.sequenceId);
        return;
      case 'move':
        if (isCaptured) pendingSamples.push(createSample(message));
        requestFrame();
        return;
      case 'up': {
        flushFrame();
        // A quick swipe can end before the UI thread learns that it is a pan. It is not a tap.
        const isSwipe =
          !isCaptured && getDistance(downPoint, message.screenPoint) > TAP_TOLERANCE_PX;
        target.onPointerEvent?.(
          isSwipe ? { type: 'cancel' } : { type: 'up', ...createSample(message) },
        );
        return;
      }
      case 'cancel':
        pendingSamples = [];
        target.onPointerEvent?.({ type: 'cancel' });
        return;
      case 'navigate':
        setNavigating(true);
        if (target.redrawMode === 'afterGesture') return;
        latestPanZoom = message.panZoom;
        requestFrame();
        return;
      case 'endNavigation':
        latestPanZoom = message.panZoom;
        flushFrame();
        setNavigating(false);
        return;
    }
  }

  return {
    dispatchMessage,
    setTarget: (newTarget) => {
      target = newTarget;
    },
  };
}
