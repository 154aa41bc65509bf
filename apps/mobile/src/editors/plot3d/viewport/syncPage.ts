import type { ReadonlyStore } from '@app/core/editor/editorStore';
import type { Camera } from '@app/core/plot3d/camera/camera';
import type { AppMessage } from '../../../../webview/plot3d/protocol';
import type { Plot3dSession } from '../plot3dSession';

/** Calls `onValue` now and whenever the selected value changes. Returns a function that stops it. */
function watchStore<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
  onValue: (value: Value) => void,
): () => void {
  onValue(selectValue(store.getState()));
  return store.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) onValue(selectValue(state));
  });
}

/**
 * Sends the session's state to the page, and then each change, without a React render.
 * Returns a function that stops it.
 */
export function syncPage(
  { store, overrideStore, viewportStore }: Plot3dSession,
  sendMessage: (message: AppMessage) => void,
  isCameraFromPage: (camera: Camera) => boolean,
): () => void {
  const subscriptions = [
    watchStore(
      store,
      (state) => state.content,
      (content) => sendMessage({ type: 'setContent', content }),
    ),
    watchStore(
      overrideStore,
      (state) => state,
      (overrides) => sendMessage({ type: 'setParameterOverrides', overrides }),
    ),
    watchStore(
      store,
      (state) => state.view,
      (camera) => {
        // An echo would arrive late, and undo the start of the next gesture.
        if (!isCameraFromPage(camera)) sendMessage({ type: 'setCamera', camera });
      },
    ),
    watchStore(
      viewportStore,
      (state) => state.isAutoRotating,
      (isEnabled) => sendMessage({ type: 'setAutoRotation', isEnabled }),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
