import type { EditorStore } from '@app/core/editor/editorStore';
import type { ParameterValues } from '@app/core/expression/scope';
import { applyCameraPreset, type Camera, type CameraPreset } from '@app/core/plot3d/camera/camera';
import { fitRangesToObjects } from '@app/core/plot3d/figure/fitRanges';
import type { Measurements } from '@app/core/plot3d/figure/measurements';
import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import { createStore, type StoreApi } from 'zustand';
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

export function showCameraPreset(
  { store, viewportStore }: Plot3dSession,
  preset: CameraPreset,
): void {
  viewportStore.setState({ isAutoRotating: false });
  store.setView(applyCameraPreset(store.getState().view, preset));
}

export function fitViewToObjects({ store }: Plot3dSession): void {
  store.commitEdit(fitRangesToObjects);
  store.setView({ ...store.getState().view, zoom: 1 });
}
