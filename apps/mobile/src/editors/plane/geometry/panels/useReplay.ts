import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../../services/appServices';
import { usePlaneSession } from '../../planeSession';

const STEP_DURATION_MS = 900;

interface Replay {
  /** The number of steps whose objects are on the canvas. */
  readonly shownCount: number;
  readonly isPlaying: boolean;
  /** Stops playing. */
  readonly showSteps: (count: number) => void;
  readonly togglePlaying: () => void;
}

/** Replays the construction as a preview of its first objects, so nothing is saved or undoable. */
export function useReplay(): Replay {
  const { store } = usePlaneSession();
  const { clock } = useServices();
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const stepCount = useStore(store, ({ history }) => history.present.objects.length);
  const shownCount = useStore(store, ({ content }) => Math.min(content.objects.length, stepCount));
  const isPlaying = isPlayRequested && shownCount < stepCount;

  const previewSteps = useCallback(
    (count: number) =>
      store.previewEdit((content) =>
        count < content.objects.length
          ? { ...content, objects: content.objects.slice(0, count) }
          : content,
      ),
    [store],
  );

  useEffect(() => store.cancelPreview, [store]);
  useEffect(
    () =>
      isPlaying
        ? clock.startTimer(() => previewSteps(shownCount + 1), STEP_DURATION_MS)
        : undefined,
    [clock, isPlaying, previewSteps, shownCount],
  );

  return {
    shownCount,
    isPlaying,
    showSteps: (count) => {
      setIsPlayRequested(false);
      previewSteps(count);
    },
    togglePlaying: () => {
      setIsPlayRequested(!isPlaying);
      if (shownCount === stepCount) previewSteps(1);
    },
  };
}
