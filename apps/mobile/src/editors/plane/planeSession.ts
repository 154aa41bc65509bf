import type { EditorStore, ReadonlyStore } from '@app/core/editor/editorStore';
import type { ParameterValues } from '@app/core/expression/scope';
import type { Size, View2d, Viewport } from '@app/core/math/viewport';
import { evaluatePlane, type PlaneEvaluation } from '@app/core/plane/evaluatePlane';
import { getFittedView } from '@app/core/plane/fitPlaneView';
import type { PlaneContent } from '@app/core/plane/planeContent';
import type { PlotQuality } from '@app/core/plot/plotQuality';
import memoizeOne from 'memoize-one';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../ui/createRequiredContext';

export type PlaneStore = EditorStore<PlaneContent, View2d>;

interface CanvasState {
  readonly size: Size;
  readonly isNavigating: boolean;
}

/** The stores of one open plane. Components subscribe to them, so a frame renders only what moved. */
export interface PlaneSession {
  readonly store: PlaneStore;
  /** The values being animated. They are committed to the content on pause. */
  readonly overrideStore: StoreApi<ParameterValues>;
  readonly evaluationStore: ReadonlyStore<PlaneEvaluation>;
  readonly canvasStore: StoreApi<CanvasState>;
}

export const [PlaneSessionContext, usePlaneSession] =
  createRequiredContext<PlaneSession>('PlaneSessionContext');

function subscribeToStores(
  stores: readonly ReadonlyStore<unknown>[],
  listener: () => void,
): () => void {
  const subscriptions = stores.map((store) => store.subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Evaluates on the first read after the content or the overrides change. */
function createEvaluationStore(
  store: PlaneStore,
  overrideStore: ReadonlyStore<ParameterValues>,
): ReadonlyStore<PlaneEvaluation> {
  let evaluation: PlaneEvaluation | undefined;
  const getEvaluation = memoizeOne((content: PlaneContent, overrides: ParameterValues) => {
    evaluation = evaluatePlane(content, overrides, evaluation);
    return evaluation;
  });

  function getState(): PlaneEvaluation {
    return getEvaluation(store.getState().content, overrideStore.getState());
  }

  return {
    getState,
    getInitialState: getState,
    subscribe: (listener) => {
      let notifiedState = getState();
      function notifyListener(): void {
        const previousState = notifiedState;
        notifiedState = getState();
        if (notifiedState !== previousState) listener(notifiedState, previousState);
      }

      return subscribeToStores([store, overrideStore], notifyListener);
    },
  };
}

export function createPlaneSession(store: PlaneStore): PlaneSession {
  const overrideStore = createStore<ParameterValues>(() => ({}));
  return {
    store,
    overrideStore,
    evaluationStore: createEvaluationStore(store, overrideStore),
    canvasStore: createStore<CanvasState>(() => ({
      size: { width: 1, height: 1 },
      isNavigating: false,
    })),
  };
}

export function getViewport({ store, canvasStore }: PlaneSession): Viewport {
  return { ...store.getState().view, ...canvasStore.getState().size };
}

/** `interactive` during a pan, a drag or an animation. */
export function getPlotQuality({ store, overrideStore, canvasStore }: PlaneSession): PlotQuality {
  const { content, history } = store.getState();
  const isDragging = content !== history.present;
  const isAnimating = Object.keys(overrideStore.getState()).length > 0;
  return canvasStore.getState().isNavigating || isDragging || isAnimating ? 'interactive' : 'rest';
}

export function usePlotQuality(): PlotQuality {
  const session = usePlaneSession();
  const subscribeToSession = useCallback(
    (listener: () => void) =>
      subscribeToStores([session.store, session.overrideStore, session.canvasStore], listener),
    [session],
  );
  return useSyncExternalStore(subscribeToSession, () => getPlotQuality(session));
}

export function fitPlaneView({ store, evaluationStore, canvasStore }: PlaneSession): void {
  const view = getFittedView(evaluationStore.getState(), canvasStore.getState().size);
  if (view) store.setView(view);
}
