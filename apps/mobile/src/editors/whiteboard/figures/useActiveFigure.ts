import type { CreateId } from '@app/core/common/id';
import { combinePointerHandlers } from '@app/core/editor/combinePointerHandlers';
import type { CanvasPointerHandler } from '@app/core/editor/pointerEvent';
import { createSliderController, type SliderController } from '@app/core/editor/sliderController';
import type { FormulaLayouts } from '@app/core/scene/formulaLayout';
import { createFigurePointerHandler } from '@app/core/whiteboard/figures/figurePointer';
import { createLiveFigureStore, type FigureStore } from '@app/core/whiteboard/figures/figureStores';
import type { PlaneFigureItem } from '@app/core/whiteboard/item';
import type { WhiteboardContent } from '@app/core/whiteboard/whiteboardContent';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/appServices';
import { createHandleDrag } from '../../plane/calculus/useHandleDrag';
import { createGeometrySession } from '../../plane/geometry/geometrySession';
import { createPlaneSession, type PlaneSession } from '../../plane/planeSession';
import { useWhiteboard } from '../whiteboardContext';

/** The one figure whose points can be dragged and whose sliders are shown. */
export interface ActiveFigure {
  readonly item: PlaneFigureItem;
  readonly session: PlaneSession;
  readonly sliders: SliderController;
  /** Replaces the board's handler, and passes on to it what the figure does not use. */
  readonly handlePointerEvent: CanvasPointerHandler;
}

interface FigureSessions {
  readonly plane: PlaneSession;
  readonly geometry: ReturnType<typeof createGeometrySession>;
  readonly sliders: SliderController;
  readonly dragHandler: CanvasPointerHandler;
}

function createFigureSessions(
  store: FigureStore<PlaneFigureItem>,
  createId: CreateId,
): FigureSessions {
  const plane = createPlaneSession(store);
  const geometry = createGeometrySession(plane, createId);
  const sliders = createSliderController(store, plane.overrideStore);
  const dragHandler = combinePointerHandlers([
    geometry.controller.handlePointerEvent,
    createHandleDrag(plane, sliders.pauseSlider),
  ]);
  return { plane, geometry, sliders, dragHandler };
}

function findPlaneFigure(
  { items }: WhiteboardContent,
  itemId: string | undefined,
): PlaneFigureItem | undefined {
  const item = itemId === undefined ? undefined : items.find(({ id }) => id === itemId);
  return item?.kind === 'planeFigure' ? item : undefined;
}

export function useActiveFigure(formulaLayouts: FormulaLayouts): ActiveFigure | undefined {
  const { clock, createId } = useServices();
  const { store, controller } = useWhiteboard();
  const activeItemId = useStore(controller, (session) => session.activeItemId);
  const item = useStore(store, ({ content }) => findPlaneFigure(content, activeItemId));
  const figureId = item?.id;

  // Depends on the id and not on the item, so that a slider keeps playing when the figure changes.
  const sessions = useMemo(() => {
    const figure = findPlaneFigure(store.getState().content, figureId);
    return figure && createFigureSessions(createLiveFigureStore(store, figure, clock), createId);
  }, [store, figureId, clock, createId]);

  useLayoutEffect(() => {
    if (!sessions || !item) return;
    const { plane, geometry } = sessions;
    const { history, view } = plane.store.getState();
    // They differ after an undo on the board.
    if (history.present !== item.content) plane.store.resetContent(item.content);
    if (view !== item.view) plane.store.setView(item.view);
    plane.canvasStore.setState({ size: item.size });
    geometry.displayStore.setState({ formulaLayouts });
  }, [sessions, item, formulaLayouts]);

  // A subscription runs before the next render, so the figure never shows its earlier values.
  useEffect(() => {
    if (!sessions) return undefined;
    return controller.subscribe((session, previousSession) => {
      const isDeactivated = session.activeItemId !== previousSession.activeItemId;
      if (isDeactivated) sessions.sliders.pauseAllSliders();
    });
  }, [controller, sessions]);

  return useMemo(() => {
    if (!sessions || !item) return undefined;
    const { plane, sliders, dragHandler } = sessions;
    const handlePointerEvent = createFigurePointerHandler(controller, item, dragHandler);
    return { item, session: plane, sliders, handlePointerEvent };
  }, [controller, item, sessions]);
}
