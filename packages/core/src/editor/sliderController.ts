import { createStore, type StoreApi } from 'zustand/vanilla';
import { getAnimatedValue } from '../expression/parameterAnimation';
import {
  deleteParameter,
  findParameter,
  setParameterValue,
  updateParameter,
  type ParameterChanges,
  type ParameterContent,
} from '../expression/parameterEdits';
import type { ParameterValues } from '../expression/scope';
import type { EditorStore, ReadonlyStore } from './editorStore';

/**
 * Moves a document's sliders. While one plays or is dragged, its value is an override outside the
 * content, so other edits work meanwhile. Pausing or releasing it makes one undo entry.
 */
export interface SliderController {
  readonly overrideStore: ReadonlyStore<ParameterValues>;
  readonly playingNamesStore: ReadonlyStore<readonly string[]>;
  readonly playSlider: (name: string) => void;
  readonly pauseSlider: (name: string) => void;
  /** Pauses every playing slider, as one undo entry. */
  readonly pauseAllSliders: () => void;
  readonly advanceAnimations: (durationMs: number) => void;
  readonly dragSlider: (name: string, value: number) => void;
  readonly commitValue: (name: string, value: number) => void;
  readonly updateSlider: (name: string, changes: ParameterChanges) => void;
  readonly deleteSlider: (name: string) => void;
}

/** `overrideStore` may hold keys of other owners; they are left alone. */
export function createSliderController<Content extends ParameterContent, View>(
  store: EditorStore<Content, View>,
  overrideStore: StoreApi<ParameterValues>,
): SliderController {
  const elapsedMsByName = new Map<string, number>();
  const playingNamesStore = createStore<readonly string[]>(() => []);

  function publishPlayingNames(): void {
    playingNamesStore.setState(Array.from(elapsedMsByName.keys()), true);
  }

  function playSlider(name: string): void {
    elapsedMsByName.set(name, 0);
    publishPlayingNames();
  }

  function stopAnimation(name: string): void {
    if (elapsedMsByName.delete(name)) publishPlayingNames();
  }

  function releaseSlider(name: string): void {
    stopAnimation(name);
    const { [name]: override, ...otherOverrides } = overrideStore.getState();
    if (override !== undefined) overrideStore.setState(otherOverrides, true);
  }

  function commitValue(name: string, value: number): void {
    store.commitEdit((content) => setParameterValue(content, name, value));
    releaseSlider(name);
  }

  function pauseSliders(names: readonly string[]): void {
    const entries = Object.entries(overrideStore.getState()).filter(([key]) => names.includes(key));
    // An empty commit would drop the preview of a drag in progress.
    if (entries.length > 0) {
      store.commitEdit((content) =>
        entries.reduce(
          (editedContent, [name, value]) => setParameterValue(editedContent, name, value),
          content,
        ),
      );
    }
    names.forEach(releaseSlider);
  }

  function setOverrides(values: ParameterValues): void {
    const overrides = overrideStore.getState();
    if (Object.keys(values).some((name) => values[name] !== overrides[name])) {
      overrideStore.setState(values);
    }
  }

  function advanceAnimations(durationMs: number): void {
    const values: Record<string, number> = {};
    elapsedMsByName.forEach((elapsedMs, name) => {
      const parameter = findParameter(store.getState().content, name);
      if (parameter === undefined) {
        releaseSlider(name);
        return;
      }
      elapsedMsByName.set(name, elapsedMs + durationMs);
      values[name] = getAnimatedValue(parameter, elapsedMs + durationMs);
    });
    setOverrides(values);
  }

  return {
    overrideStore,
    playingNamesStore,
    playSlider,
    pauseSlider: (name) => pauseSliders([name]),
    pauseAllSliders: () => pauseSliders(playingNamesStore.getState()),
    advanceAnimations,
    commitValue,
    dragSlider: (name, value) => {
      stopAnimation(name);
      setOverrides({ [name]: value });
    },
    updateSlider: (name, changes) =>
      store.commitEdit((content) => updateParameter(content, name, changes)),
    deleteSlider: (name) => store.commitEdit((content) => deleteParameter(content, name)),
  };
}
