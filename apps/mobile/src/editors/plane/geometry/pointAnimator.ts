import type { ReadonlyStore } from '@app/core/editor/editorStore';
import type { Parameter } from '@app/core/expression/parameter';
import { getAnimatedValue } from '@app/core/expression/parameterAnimation';
import { updateObject } from '@app/core/geometry/edits/updateObjects';
import { findObject, findTypedValue } from '@app/core/geometry/evaluation/figure';
import { PATH_TYPES } from '@app/core/geometry/values/geometryValue';
import { createPathSlider } from '@app/core/geometry/values/pathAnimation';
import { createStore } from 'zustand';
import { getViewport, type PlaneSession } from '../planeSession';

interface PointAnimation {
  readonly pointId: string;
  readonly slider: Parameter;
  readonly startTimeMs: number;
}

/** Moves points along their paths through overrides, and commits their positions on pause. */
export interface PointAnimator {
  readonly animationStore: ReadonlyStore<readonly PointAnimation[]>;
  readonly playPoint: (pointId: string) => void;
  /** Pauses every point, as one undo entry. */
  readonly pausePoints: () => void;
  readonly advanceTime: (durationMs: number) => void;
}

export function createPointAnimator(plane: PlaneSession): PointAnimator {
  const { store, overrideStore, evaluationStore } = plane;
  const animationStore = createStore<readonly PointAnimation[]>(() => []);
  let timeMs = 0;

  function playPoint(pointId: string): void {
    const { figure } = evaluationStore.getState();
    const point = findObject(figure, pointId);
    const path = findTypedValue(figure, point?.parentIds[0], PATH_TYPES);
    if (point?.kind !== 'pointOnPath' || path === undefined) return;

    const slider = createPathSlider(path, point.pathParameter, getViewport(plane));
    animationStore.setState(
      [...animationStore.getState(), { pointId, slider, startTimeMs: timeMs }],
      true,
    );
  }

  function pausePoints(): void {
    const pointIds = animationStore.getState().map(({ pointId }) => pointId);
    if (pointIds.length === 0) return;

    const overrides = overrideStore.getState();
    const otherEntries = Object.entries(overrides).filter(([key]) => !pointIds.includes(key));
    animationStore.setState([], true);
    store.commitEdit((content) =>
      pointIds.reduce((editedContent, id) => {
        const pathParameter = overrides[id];
        if (pathParameter === undefined) return editedContent;
        return updateObject(editedContent, id, (point) => ({ ...point, pathParameter }));
      }, content),
    );
    overrideStore.setState(Object.fromEntries(otherEntries), true);
  }

  function advanceTime(durationMs: number): void {
    timeMs += durationMs;
    const { objects } = store.getState().history.present;
    const entries = animationStore
      .getState()
      .filter(({ pointId }) => objects.some(({ id }) => id === pointId))
      .map(
        ({ pointId, slider, startTimeMs }) =>
          [pointId, getAnimatedValue(slider, timeMs - startTimeMs)] as const,
      );
    if (entries.length === 0) pausePoints();
    else overrideStore.setState(Object.fromEntries(entries));
  }

  return { animationStore, playPoint, pausePoints, advanceTime };
}
