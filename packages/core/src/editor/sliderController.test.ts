import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createParameter } from '../expression/parameter';
import { createEditorStore } from './editorStore';
import { createSliderController } from './sliderController';

function createTestSliders() {
  const store = createEditorStore({
    initialContent: { parameters: [createParameter('a'), createParameter('b')] },
    initialView: undefined,
    saveContent: async () => undefined,
    clock: createFakeClock(),
  });
  const overrideStore = createStore(() => ({}));
  return { store, overrideStore, sliders: createSliderController(store, overrideStore) };
}

function createPlayingSliders() {
  const fixture = createTestSliders();
  fixture.sliders.playSlider('a');
  fixture.sliders.advanceAnimations(500);
  return fixture;
}

test('a playing slider does not edit the document', () => {
  const { store } = createPlayingSliders();

  expect(store.getState().saveStatus).toBe('saved');
});

test('pausing commits the animated value', () => {
  const { store, sliders } = createPlayingSliders();

  sliders.pauseSlider('a');

  expect(store.getState().content.parameters[0].value).toBe(2.5);
});

test('pausing removes only that slider from the overrides', () => {
  const { overrideStore, sliders } = createPlayingSliders();
  overrideStore.setState({ pointId: 0.5 });

  sliders.pauseSlider('a');

  expect(overrideStore.getState()).toEqual({ pointId: 0.5 });
});

test('a slider keeps playing while another is edited', () => {
  const { overrideStore, sliders } = createPlayingSliders();
  sliders.commitValue('b', 3);

  sliders.advanceAnimations(500);

  expect(overrideStore.getState()).toEqual({ a: 4 });
});

test('dragging a playing slider stops it', () => {
  const { overrideStore, sliders } = createPlayingSliders();
  sliders.dragSlider('a', -2);

  sliders.advanceAnimations(500);

  expect(overrideStore.getState()).toEqual({ a: -2 });
});

test('a deleted slider stops playing', () => {
  const { sliders } = createPlayingSliders();
  sliders.deleteSlider('a');

  sliders.advanceAnimations(500);

  expect(sliders.playingNamesStore.getState()).toEqual([]);
});

test('a drag makes one undo entry', () => {
  const { store, sliders } = createTestSliders();
  sliders.dragSlider('a', 2);
  sliders.dragSlider('a', 3);

  sliders.commitValue('a', 3);

  expect(store.getState().history.past).toHaveLength(1);
});

test('pausing all sliders commits their values as one undo entry', () => {
  const { store, sliders } = createTestSliders();
  sliders.playSlider('a');
  sliders.playSlider('b');
  sliders.advanceAnimations(500);

  sliders.pauseAllSliders();

  expect(store.getState().history).toMatchObject({
    past: [{ parameters: [{ value: 1 }, { value: 1 }] }],
    present: { parameters: [{ value: 2.5 }, { value: 2.5 }] },
  });
});
