import { ANIMATION_FRAME_MS } from '@app/core/expression/parameterAnimation';
import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Display frames are not exactly regular: two at 60 Hz can add up to slightly under 1/30 s. */
const FRAME_TOLERANCE_MS = 4;

/** A longer gap, as when the app was in the background, does not make the animation jump. */
const MAX_FRAME_DURATION_MS = 250;

/**
 * Calls `onFrame`, which must be stable, 30 times a second while `isRunning`. The clock runs on the
 * UI thread, and skips a frame while JavaScript is still busy with the previous one.
 */
export function useAnimationClock(isRunning: boolean, onFrame: (durationMs: number) => void): void {
  const elapsedMs = useSharedValue(0);
  const isFramePending = useSharedValue(false);

  const deliverFrame = useCallback(
    (durationMs: number) => {
      onFrame(durationMs);
      isFramePending.set(false);
    },
    [isFramePending, onFrame],
  );

  const handleDisplayFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
      if (isFramePending.get() || elapsedMs.get() < ANIMATION_FRAME_MS - FRAME_TOLERANCE_MS) return;

      isFramePending.set(true);
      scheduleOnRN(deliverFrame, Math.min(elapsedMs.get(), MAX_FRAME_DURATION_MS));
      elapsedMs.set(0);
    },
    [deliverFrame, elapsedMs, isFramePending],
  );

  const frameCallback = useFrameCallback(handleDisplayFrame, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
}
