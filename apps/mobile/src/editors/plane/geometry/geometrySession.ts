import type { CreateId } from '@app/core/common/id';
import type { ParameterValues } from '@app/core/expression/scope';
import type { EvaluateContent } from '@app/core/geometry/edits/formulaInputs';
import type { Figure } from '@app/core/geometry/evaluation/figure';
import type { Trace } from '@app/core/geometry/scene/traces';
import type { ToolGroup } from '@app/core/geometry/tools/catalog/toolCatalog';
import {
  createGeometryController,
  type GeometryController,
} from '@app/core/geometry/tools/geometryController';
import {
  listValidPicks,
  type ToolProgress,
  type ToolState,
} from '@app/core/geometry/tools/toolState';
import type { Vector } from '@app/core/math/vector';
import type { Viewport } from '@app/core/math/viewport';
import { getXTickUnit } from '@app/core/plane/axesSettings';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import type { PlaneContent, PlaneSettings } from '@app/core/plane/planeContent';
import { getPlaneTicks } from '@app/core/scene/axes';
import type { FormulaLayouts } from '@app/core/scene/formulaLayout';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import { getViewport, usePlaneSession, type PlaneSession } from '../planeSession';
import { createPointAnimator, type PointAnimator } from './pointAnimator';

export type ToolsPage = ToolGroup | 'Measurements' | 'Steps';

interface DisplayState {
  /** Kept here because the Tools tab is unmounted while a form or an object is shown. */
  readonly toolsPage: ToolsPage;
  /** Traces last until the document is closed. */
  readonly traces: readonly Trace[];
  readonly formulaLayouts: FormulaLayouts;
}

interface GeometrySession {
  readonly controller: GeometryController;
  /** Ignores animated values. */
  readonly evaluateContent: EvaluateContent<PlaneContent>;
  readonly animator: PointAnimator;
  readonly displayStore: StoreApi<DisplayState>;
}

export const [GeometrySessionContext, useGeometrySession] =
  createRequiredContext<GeometrySession>('GeometrySessionContext');

/** A grid that is labelled 0, 2, 4 also snaps to the odd numbers. */
function getSnapStep(majorStep: number): number {
  return majorStep.toExponential(2).startsWith('2.00') ? majorStep / 2 : majorStep;
}

export function getGridStep(viewport: Viewport, { axes, angleUnit }: PlaneSettings): Vector {
  const ticks = getPlaneTicks(viewport, getXTickUnit(axes, angleUnit));
  return { x: getSnapStep(ticks.x.majorStep), y: getSnapStep(ticks.y.majorStep) };
}

export function createGeometrySession(plane: PlaneSession, createId: CreateId): GeometrySession {
  const { store, overrideStore, evaluationStore } = plane;
  const displayStore = createStore<DisplayState>(() => ({
    toolsPage: 'Draw',
    traces: [],
    formulaLayouts: new Map(),
  }));
  const evaluateContent = memoizeOne(
    (content: PlaneContent) => evaluatePlane(content, {}, evaluationStore.getState()).figure,
  );
  const evaluateWithOverrides = memoizeOne(
    (content: PlaneContent, overrides: ParameterValues) =>
      evaluatePlane(content, overrides, evaluationStore.getState()).figure,
  );
  const controller = createGeometryController({
    store,
    // A finger finds an animated object where it is drawn.
    evaluateContent: (content) => evaluateWithOverrides(content, overrideStore.getState()),
    createId,
    getCanvas: () => {
      const viewport = getViewport(plane);
      const { settings } = store.getState().content;
      return {
        viewport,
        gridStep: getGridStep(viewport, settings),
        hasAxes: settings.axes.hasAxes,
        formulaLayouts: displayStore.getState().formulaLayouts,
      };
    },
  });

  const animator = createPointAnimator(plane);
  controller.toolStore.subscribe(({ toolId, cursor }) => {
    const isDraggingAnimatedPoint = animator.animationStore
      .getState()
      .some(({ pointId }) => pointId === cursor?.draggedId);
    if (toolId !== 'drag' || isDraggingAnimatedPoint) animator.pausePoints();
  });
  return { controller, evaluateContent, displayStore, animator };
}

/** The figure as drawn. The component renders on every frame of a drag. */
export function useLiveFigure(): Figure {
  return useStore(usePlaneSession().evaluationStore, ({ figure }) => figure);
}

/** The figure as saved, without the drag, form or replay in progress. */
export function useCommittedFigure(): Figure {
  const { evaluateContent } = useGeometrySession();
  const content = useStore(usePlaneSession().store, ({ history }) => history.present);
  return useMemo(() => evaluateContent(content), [evaluateContent, content]);
}

export function useToolState<Slice>(selectSlice: (state: ToolState) => Slice): Slice {
  return useStore(useGeometrySession().controller.toolStore, selectSlice);
}

/** The current tool, and those of its picks that exist in `figure`. */
export function useToolProgress(figure: Figure): ToolProgress {
  const toolId = useToolState((state) => state.toolId);
  const picks = useToolState((state) => state.picks);
  return { toolId, picks: listValidPicks(figure, picks) };
}
