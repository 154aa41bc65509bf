import { useCallback, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const THUMB_SIZE = 24;
const DRAG_THRESHOLD_PX = 4;
const SCROLL_THRESHOLD_PX = 12;

interface SliderGestureOptions {
  readonly width: number;
  /** The thumb's position, from 0 to 1. The gesture writes it on the UI thread. */
  readonly thumbFraction: SharedValue<number>;
  readonly isDragging: SharedValue<boolean>;
  readonly onDrag: (fraction: number) => void;
  readonly onRelease: (fraction: number) => void;
}

/** A tap or a horizontal drag moves the thumb. A vertical drag is left to the enclosing list. */
export function useSliderGesture({
  width,
  thumbFraction,
  isDragging,
  onDrag,
  onRelease,
}: SliderGestureOptions): ComposedGesture {
  const isDragPending = useSharedValue(false);

  // At most one call is queued, and it reads the latest position, so JavaScript never lags behind.
  const deliverDrag = useCallback(() => {
    isDragPending.set(false);
    onDrag(thumbFraction.get());
  }, [isDragPending, onDrag, thumbFraction]);

  return useMemo(() => {
    const moveThumb = (x: number): void => {
      'worklet';
      const fraction = (x - THUMB_SIZE / 2) / Math.max(width - THUMB_SIZE, 1);
      thumbFraction.set(Math.min(Math.max(fraction, 0), 1));
    };

    const pan = Gesture.Pan()
      .withTestId('slider')
      .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
      .failOffsetY([-SCROLL_THRESHOLD_PX, SCROLL_THRESHOLD_PX])
      .onUpdate(({ x }) => {
        'worklet';
        isDragging.set(true);
        moveThumb(x);
        if (isDragPending.get()) return;
        isDragPending.set(true);
        scheduleOnRN(deliverDrag);
      })
      .onEnd(({ x }) => {
        'worklet';
        isDragging.set(false);
        moveThumb(x);
        scheduleOnRN(onRelease, thumbFraction.get());
      });

    const tap = Gesture.Tap()
      .maxDistance(DRAG_THRESHOLD_PX)
      .onStart(({ x }) => {
        'worklet';
        moveThumb(x);
        scheduleOnRN(onRelease, thumbFraction.get());
      });
    return Gesture.Race(pan, tap);
  }, [deliverDrag, isDragging, isDragPending, onRelease, thumbFraction, width]);
}
