import type { EditorStore } from '@app/core/editor/editorStore';
import { createSliderController, type SliderController } from '@app/core/editor/sliderController';
import type { ParameterContent } from '@app/core/expression/parameterEdits';
import type { ParameterValues } from '@app/core/expression/scope';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { useAnimationClock } from './useAnimationClock';

const [SliderContext, useSliderController] =
  createRequiredContext<SliderController>('SliderContext');

export { useSliderController };

interface SliderControllerProviderProps {
  readonly controller: SliderController;
  readonly children: ReactNode;
}

/** Provides `controller` and runs its animations. Unmounting commits their current values. */
export function SliderControllerProvider({
  controller,
  children,
}: SliderControllerProviderProps): ReactElement {
  const isPlaying = useStore(controller.playingNamesStore, (names) => names.length > 0);
  useAnimationClock(isPlaying, controller.advanceAnimations);
  useEffect(() => () => controller.pauseAllSliders(), [controller]);

  return <SliderContext value={controller}>{children}</SliderContext>;
}

interface SliderProviderProps<Content, View> {
  readonly store: EditorStore<Content, View>;
  /** Receives the values of the sliders that are playing or being dragged. */
  readonly overrideStore: StoreApi<ParameterValues>;
  readonly children: ReactNode;
}

/** Wrap the whole editor in it, so that sliders keep playing while their tab is not shown. */
export function SliderProvider<Content extends ParameterContent, View>({
  store,
  overrideStore,
  children,
}: SliderProviderProps<Content, View>): ReactElement {
  const controller = useMemo(
    () => createSliderController(store, overrideStore),
    [store, overrideStore],
  );
  return <SliderControllerProvider controller={controller}>{children}</SliderControllerProvider>;
}
