import { combinePointerHandlers } from '@app/core/editor/combinePointerHandlers';
import type { Size } from '@app/core/math/viewport';
import { describePlane } from '@app/core/plane/describePlane';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import { getPlaneScaleLimits } from '@app/core/plane/planeView';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Canvas } from '../../canvas/Canvas';
import { CanvasControls } from '../../canvas/CanvasControls';
import { KeyPointStepper } from './analysis/KeyPointStepper';
import { TraceCallout } from './analysis/TraceCallout';
import { TraceLayer } from './analysis/TraceLayer';
import { useTraceSession } from './analysis/traceSession';
import { useHandleDrag } from './calculus/useHandleDrag';
import { GeometryControls } from './geometry/canvas/GeometryControls';
import { GeometryLayer } from './geometry/canvas/GeometryLayer';
import { GeometryOverlay } from './geometry/canvas/GeometryOverlay';
import { useGeometrySession } from './geometry/geometrySession';
import { PlaneScene } from './PlaneScene';
import { usePlaneSession } from './planeSession';
import { TouchedPointLayer } from './table/TouchedPointLayer';
import { usePointDrag } from './table/usePointDrag';
import { ViewControls } from './view/ViewControls';

/** On a shorter canvas the floating buttons wrap into the space of a tool's hint. */
const MIN_HEIGHT_FOR_HINT_AND_BUTTONS = 212;

export function PlaneCanvas({ size }: { readonly size: Size }): ReactElement {
  const { store, canvasStore } = usePlaneSession();
  const { controller } = useGeometrySession();
  const traceSession = useTraceSession();
  const dragHandle = useHandleDrag();
  const pointDrag = usePointDrag();
  const isDragTool = useStore(controller.toolStore, ({ toolId }) => toolId === 'drag');
  const handlePointerEvent = useMemo(
    () =>
      isDragTool
        ? combinePointerHandlers([
            controller.handlePointerEvent,
            dragHandle,
            pointDrag.handlePointerEvent,
            traceSession.handlePointerEvent,
          ])
        : controller.handlePointerEvent,
    [controller, dragHandle, isDragTool, pointDrag, traceSession],
  );

  const view = useStore(store, (state) => state.view);
  const viewport = useMemo(() => ({ ...view, ...size }), [view, size]);
  // The committed content, so that the description is not rebuilt on each frame of a drag.
  const content = useStore(store, ({ history }) => history.present);
  const description = useMemo(() => describePlane(evaluatePlane(content)), [content]);
  useLayoutEffect(() => canvasStore.setState({ size }), [canvasStore, size]);

  return (
    <>
      <Canvas
        viewport={viewport}
        scaleLimits={getPlaneScaleLimits(view)}
        redrawMode="continuous"
        description={description}
        onPointerEvent={handlePointerEvent}
        onViewChange={store.setView}
        onNavigatingChange={(isNavigating) => canvasStore.setState({ isNavigating })}
      >
        <PlaneScene viewport={viewport} />
        <GeometryLayer viewport={viewport} />
        <TraceLayer traceSession={traceSession} viewport={viewport} />
        <TouchedPointLayer pointDrag={pointDrag} viewport={viewport} />
      </Canvas>
      <KeyPointStepper traceSession={traceSession} viewport={viewport} />
      <GeometryOverlay viewport={viewport} />
      {(isDragTool || size.height >= MIN_HEIGHT_FOR_HINT_AND_BUTTONS) && (
        <CanvasControls>
          <GeometryControls />
          <ViewControls />
        </CanvasControls>
      )}
      <TraceCallout traceSession={traceSession} viewport={viewport} />
    </>
  );
}
