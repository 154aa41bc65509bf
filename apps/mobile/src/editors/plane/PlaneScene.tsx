import { scaleDownViewport, type Viewport } from '@app/core/math/viewport';
import { buildPlaneScene, listPlaneLatex } from '@app/core/plane/buildPlaneScene';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { MagnificationContext, SceneView } from '../../canvas/SceneView';
import { useFormulaLayouts } from '../../formula/useFormulaLayouts';
import {
  PRESENTATION_MAGNIFICATION,
  useIsPresenting,
} from '../../presentation/presentationContext';
import { useTheme } from '../../theme/useTheme';
import { usePlaneSession, usePlotQuality } from './planeSession';

/** Draws the axes, the graph and the figure. */
export function PlaneScene({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const evaluation = useStore(usePlaneSession().evaluationStore);
  const magnification = useIsPresenting() ? PRESENTATION_MAGNIFICATION : 1;
  const sceneViewport = useMemo(
    () => scaleDownViewport(viewport, magnification),
    [viewport, magnification],
  );
  const scene = buildPlaneScene(evaluation, {
    viewport: sceneViewport,
    theme: useTheme().scene,
    formulaLayouts: useFormulaLayouts(listPlaneLatex(evaluation.content)),
    quality: usePlotQuality(),
  });

  return (
    <MagnificationContext value={magnification}>
      <SceneView scene={scene} />
    </MagnificationContext>
  );
}
