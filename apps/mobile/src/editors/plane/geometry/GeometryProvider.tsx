import { listFigureLatex } from '@app/core/geometry/scene/buildFigureNodes';
import { extendTraces } from '@app/core/geometry/scene/traces';
import { getSnapKey } from '@app/core/geometry/tools/snapping';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAnimationClock } from '../../../expression/sliders/useAnimationClock';
import { useFormulaLayouts } from '../../../formula/useFormulaLayouts';
import { useIsPresenting } from '../../../presentation/presentationContext';
import { useServices } from '../../../services/appServices';
import { useBackButton } from '../../../ui/useBackButton';
import { usePlaneSession } from '../planeSession';
import { createGeometrySession, GeometrySessionContext } from './geometrySession';

/** Holds the geometry tools of one plane, and runs what outlives their tabs. */
export function GeometryProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const plane = usePlaneSession();
  const { createId, playSelectionHaptic } = useServices();
  const session = useMemo(() => createGeometrySession(plane, createId), [plane, createId]);
  const { controller, animator, displayStore } = session;

  const isAnimating = useStore(animator.animationStore, (animations) => animations.length > 0);
  useAnimationClock(isAnimating, animator.advanceTime);
  useEffect(() => () => animator.pausePoints(), [animator]);

  const isIdle = useStore(
    controller.toolStore,
    ({ toolId, picks }) => toolId === 'drag' && picks.length === 0,
  );
  useBackButton(!isIdle, () => controller.selectTool('drag'));

  const isPresenting = useIsPresenting();
  useEffect(() => {
    if (isPresenting) controller.selectTool('drag');
  }, [controller, isPresenting]);

  const objects = useStore(plane.store, ({ history }) => history.present.objects);
  const formulaLayouts = useFormulaLayouts(listFigureLatex(objects));
  useEffect(() => displayStore.setState({ formulaLayouts }), [displayStore, formulaLayouts]);

  useEffect(
    () =>
      controller.toolStore.subscribe(({ cursor }, previous) => {
        const snapKey = getSnapKey(cursor?.snap);
        const isNewSnap = snapKey !== undefined && snapKey !== getSnapKey(previous.cursor?.snap);
        if (isNewSnap) playSelectionHaptic();
      }),
    [controller, playSelectionHaptic],
  );

  useEffect(
    () =>
      plane.evaluationStore.subscribe(({ figure }) =>
        displayStore.setState(({ traces }) => ({ traces: extendTraces(traces, figure) })),
      ),
    [plane, displayStore],
  );

  return <GeometrySessionContext value={session}>{children}</GeometrySessionContext>;
}
