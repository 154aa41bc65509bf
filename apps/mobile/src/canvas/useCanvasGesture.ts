import { TAP_TOLERANCE_PX, type PointerType } from '@app/core/editor/pointerEvent';
import type { Point } from '@app/core/math/vector';
import type { ScaleLimits, Size } from '@app/core/math/viewport';
import { useMemo } from 'react';
import {
  Gesture,
  PointerType as NativePointerType,
  type ComposedGesture,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { advancePanZoom, type PanZoom } from './panZoom';

const STYLUS_POINTER_TYPE = NativePointerType.STYLUS;

export interface PointerMessage {
  readonly type: 'down' | 'move' | 'up' | 'cancel';
  /** Counts touch sequences, each from the first finger down to the last finger up. */
  readonly sequenceId: number;
  readonly screenPoint: Point;
  readonly pointerType: PointerType;
  readonly pressure: number | undefined;
}

/** Sent from the UI thread to the JavaScript thread. */
export type GestureMessage =
  PointerMessage | { readonly type: 'navigate' | 'endNavigation'; readonly panZoom: PanZoom };

interface TouchSequence {
  readonly id: number;
  readonly mode: 'idle' | 'pointer' | 'navigation';
  readonly pointerType: PointerType;
  readonly downPoint: Point;
  /** In the order in which they went down. */
  readonly touches: readonly TouchData[];
}

const INITIAL_SEQUENCE: TouchSequence = {
  id: 0,
  mode: 'idle',
  pointerType: 'touch',
  downPoint: { x: 0, y: 0 },
  touches: [],
};

interface CanvasGestureOptions {
  readonly panZoom: SharedValue<PanZoom>;
  readonly constraints: SharedValue<ScaleLimits & Size>;
  /** The id of the latest sequence that no tool captured, and in which one finger may pan. */
  readonly uncapturedSequenceId: SharedValue<number>;
  /** Must keep its identity. */
  readonly onMessage: (message: GestureMessage) => void;
}

/** Splits touches into one tool pointer and pan-and-zoom navigation, on the UI thread. */
export function useCanvasGesture(options: CanvasGestureOptions): ComposedGesture {
  const { panZoom, constraints, uncapturedSequenceId, onMessage } = options;
  const sequence = useSharedValue(INITIAL_SEQUENCE);
  const pressure = useSharedValue<number | undefined>(undefined);

  // The Babel plugin does not hoist worklets, so each is declared before those that call it.
  return useMemo(() => {
    function sendPointer(type: PointerMessage['type'], { x, y }: Point): void {
      'worklet';
      const { id: sequenceId, pointerType } = sequence.get();
      const screenPoint = { x, y };
      scheduleOnRN(onMessage, {
        type,
        sequenceId,
        screenPoint,
        pointerType,
        pressure: pressure.get(),
      });
    }

    function moveView(previousTouches: readonly Point[], touches: readonly Point[]): void {
      'worklet';
      const { width, height } = constraints.get();
      const centerPoint = ({ x, y }: Point): Point => ({ x: x - width / 2, y: y - height / 2 });
      const previous = previousTouches.map(centerPoint);
      const next = advancePanZoom(
        panZoom.get(),
        previous,
        touches.map(centerPoint),
        constraints.get(),
      );
      panZoom.set(next);
      scheduleOnRN(onMessage, { type: 'navigate', panZoom: next });
    }

    function endSequence(type: 'up' | 'cancel', screenPoint: Point): void {
      'worklet';
      const current = sequence.get();
      if (current.mode === 'pointer') sendPointer(type, screenPoint);
      if (current.mode === 'navigation') {
        scheduleOnRN(onMessage, { type: 'endNavigation', panZoom: panZoom.get() });
      }
      sequence.set({ ...current, mode: 'idle', touches: [] });
    }

    function addTouch(touch: TouchData, pointerType: PointerType): void {
      'worklet';
      const current = sequence.get();
      // A touch beside a stylus is the palm, whichever of the two came first.
      if (current.mode !== 'idle' && current.pointerType === 'stylus') return;
      if (current.mode === 'idle' || pointerType === 'stylus') {
        endSequence('cancel', current.downPoint);
        const id = current.id + 1;
        sequence.set({ id, mode: 'pointer', pointerType, downPoint: touch, touches: [touch] });
        pressure.set(undefined);
        sendPointer('down', touch);
        return;
      }

      if (current.mode === 'pointer') sendPointer('cancel', touch);
      sequence.set({ ...current, mode: 'navigation', touches: [...current.touches, touch] });
    }

    function moveTouches({ changedTouches }: GestureTouchEvent): void {
      'worklet';
      const current = sequence.get();
      const touches = current.touches.map(
        (touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch,
      );
      const pointer = touches[0];
      if (!pointer) return;
      sequence.set({ ...current, touches });

      const { mode, downPoint } = current;
      if (mode === 'navigation') {
        moveView(current.touches, touches);
      } else if (uncapturedSequenceId.get() !== current.id) {
        sendPointer('move', pointer);
      } else if (Math.hypot(pointer.x - downPoint.x, pointer.y - downPoint.y) > TAP_TOLERANCE_PX) {
        sendPointer('cancel', pointer);
        sequence.set({ ...current, touches, mode: 'navigation' });
        moveView([downPoint], touches);
      }
    }

    function removeTouch(touch: TouchData): void {
      'worklet';
      const touches = sequence.get().touches.filter(({ id }) => id !== touch.id);
      if (touches.length === 0) endSequence('up', touch);
      else sequence.set({ ...sequence.get(), touches });
    }

    const touchGesture = Gesture.Manual()
      .withTestId('canvas')
      .onTouchesDown((event) => {
        'worklet';
        const pointerType = event.pointerType === STYLUS_POINTER_TYPE ? 'stylus' : 'touch';
        event.changedTouches.forEach((touch) => addTouch(touch, pointerType));
      })
      .onTouchesMove(moveTouches)
      .onTouchesUp((event, stateManager) => {
        'worklet';
        event.changedTouches.forEach((touch) => removeTouch(touch));
        // A manual gesture never finishes by itself.
        if (event.numberOfTouches === 0) stateManager.fail();
      })
      .onTouchesCancelled(() => {
        'worklet';
        endSequence('cancel', sequence.get().downPoint);
      });

    // Only a pan gesture's events carry stylus pressure.
    const pressureGesture = Gesture.Pan()
      .minDistance(0)
      .onUpdate(({ stylusData }) => {
        'worklet';
        const isStylus = sequence.get().pointerType === 'stylus';
        const value = isStylus ? stylusData?.pressure : undefined;
        pressure.set(Number.isFinite(value) ? value : undefined);
      });

    return Gesture.Simultaneous(touchGesture, pressureGesture);
  }, [constraints, onMessage, panZoom, pressure, sequence, uncapturedSequenceId]);
}
