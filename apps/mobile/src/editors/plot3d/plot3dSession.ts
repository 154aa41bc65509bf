import type { EditorStore } from '@app/core/editor/editorStore';
import type { AngleUnit } from '@app/core/expression/angleUnit';
import type { ParameterValues } from '@app/core/expression/scope';
import type { Camera } from '@app/core/plot3d/camera/camera';
import { fitRangesToObjects } from '@app/core/plot3d/figure/fitRanges';
import type { Measurements } from '@app/core/plot3d/figure/measurements';
import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../ui/createRequiredContext';

export type Plot3dStore = EditorStore<Plot3dContent, Camera>;

interface ViewportState {
  readonly isAutoRotating: boolean;
  /** Undefined until the page has built the figure. */
  readonly measurements: Measurements | undefined;
}

/** The stores of one open 3D document. Only `store` is saved. */
export interface Plot3dSession {
  readonly store: Plot3dStore;
  /** The values of the sliders that are playing or being dragged. */
  readonly overrideStore: StoreApi<ParameterValues>;
  readonly viewportStore: StoreApi<ViewportState>;
}

export const [Plot3dSessionContext, usePlot3dSession] =
  createRequiredContext<Plot3dSession>('Plot3dSessionContext');

export function createPlot3dSession(store: Plot3dStore): Plot3dSession {
  return {
    store,
    overrideStore: createStore<ParameterValues>(() => ({})),
    viewportStore: createStore<ViewportState>(() => ({
      isAutoRotating: false,
      measurements: undefined,
    })),
  };
}

export function useAngleUnit(): AngleUnit {
  return useStore(usePlot3dSession().store, ({ content }) => content.settings.angleUnit);
}

/** Ends auto-rotation. The page must get the camera first, or it would report its own in between. */
export function changeCamera(
  { store, viewportStore }: Plot3dSession,
  changes: Partial<Camera>,
): void {
  store.setView({ ...store.getState().view, ...changes });
  viewportStore.setState({ isAutoRotating: false });
}

export function fitViewToObjects(session: Plot3dSession): void {
  session.store.commitEdit(fitRangesToObjects);
  changeCamera(session, { zoom: 1 });
}
