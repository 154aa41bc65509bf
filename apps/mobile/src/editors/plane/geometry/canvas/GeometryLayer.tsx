import type { FigureSceneOptions } from '@app/core/geometry/scene/buildFigureNodes';
import {
  buildDotsNode,
  buildHighlightNode,
  buildOpenPolygonNode,
  listGridPoints,
} from '@app/core/geometry/scene/overlayNodes';
import { isPlacingPoint } from '@app/core/geometry/tools/toolState';
import type { Viewport } from '@app/core/math/viewport';
import { resolveContentColor } from '@app/core/scene/sceneTheme';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../../canvas/SceneView';
import { useTheme } from '../../../../theme/useTheme';
import { usePlaneSession } from '../../planeSession';
import {
  getGridStep,
  useCommittedFigure,
  useGeometrySession,
  useLiveFigure,
  useToolProgress,
  useToolState,
} from '../geometrySession';

const GRID_DOT_SIZE_PX = 2.5;
const TRACE_DOT_SIZE_PX = 4;
const DOT_OPACITY = 0.45;

interface LayerProps {
  readonly viewport: Viewport;
}

/** Shows where a point will snap when the document has no grid lines. */
const SnapGrid = memo(function SnapGrid({ viewport }: LayerProps) {
  const { scene } = useTheme();
  const settings = useStore(usePlaneSession().store, ({ content }) => content.settings);
  if (settings.axes.hasGrid || !settings.geometry.isSnappingEnabled) return null;

  const points = listGridPoints(viewport, getGridStep(viewport, settings));
  const stroke = { color: scene.secondaryText, width: GRID_DOT_SIZE_PX, opacity: DOT_OPACITY };
  const nodes = [buildDotsNode('grid', points, stroke, viewport)];
  return <SceneLayerView nodes={nodes} width={viewport.width} height={viewport.height} />;
});

const Traces = memo(function Traces({ viewport }: LayerProps) {
  const { scene } = useTheme();
  const traces = useStore(useGeometrySession().displayStore, (state) => state.traces);
  const nodes = traces.map(({ objectId, color, points }) => {
    const stroke = {
      color: resolveContentColor(color, scene),
      width: TRACE_DOT_SIZE_PX,
      opacity: DOT_OPACITY,
    };
    return buildDotsNode(objectId, points, stroke, viewport);
  });
  return <SceneLayerView nodes={nodes} width={viewport.width} height={viewport.height} />;
});

function Highlight({ viewport }: LayerProps): ReactElement {
  const figure = useLiveFigure();
  const { toolId, picks } = useToolProgress(figure);
  const options: FigureSceneOptions = {
    viewport,
    theme: useTheme().scene,
    formulaLayouts: useStore(useGeometrySession().displayStore, (state) => state.formulaLayouts),
    quality: 'interactive',
  };
  const nodes = [buildHighlightNode(figure, picks, options)];
  if (toolId === 'polygon') nodes.push(buildOpenPolygonNode(figure, picks, options));
  return <SceneLayerView nodes={nodes} width={viewport.width} height={viewport.height} />;
}

/** What the editor draws over the figure, and leaves out of exports. */
export function GeometryLayer({ viewport }: LayerProps): ReactElement {
  const figure = useCommittedFigure();
  const progress = useToolProgress(figure);
  const hasCursor = useToolState(({ cursor }) => cursor !== undefined);
  return (
    <>
      {(hasCursor || isPlacingPoint(figure, progress)) && <SnapGrid viewport={viewport} />}
      <Traces viewport={viewport} />
      {progress.picks.length > 0 && <Highlight viewport={viewport} />}
    </>
  );
}
