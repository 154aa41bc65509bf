import { createMemoizer } from '../../common/memoize';
import {
  getScreenBounds,
  scaleDownViewport,
  type Size,
  type View2d,
  type Viewport,
} from '../../math/viewport';
import { buildPlaneScene } from '../../plane/buildPlaneScene';
import type { PlaneEvaluation } from '../../plane/evaluatePlane';
import type { PlotQuality } from '../../plot/plotQuality';
import { formatPolygon } from '../../scene/pathData';
import type { SceneNode } from '../../scene/sceneNode';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, type SceneTheme } from '../../scene/sceneTheme';
import type { PlaneFigureItem } from '../item';
import { getBoundsCorners } from '../selectionFrame';
import type { SceneResources } from './sceneResources';

const memoizeViewport = createMemoizer<View2d, Viewport>();

/** Returns the same object for the same view, which lets the plane's scene builder reuse nodes. */
function getFigureViewport({ view, size }: PlaneFigureItem, magnification: number): Viewport {
  return memoizeViewport(view, [size, magnification], () =>
    scaleDownViewport({ ...view, ...size }, magnification),
  );
}

/** A card is plain white or black, since the grid colours of a figure do not suit a tinted page. */
function getCardTheme(pageTheme: SceneTheme): SceneTheme {
  return pageTheme.isDark ? DARK_SCENE_THEME : LIGHT_SCENE_THEME;
}

export function formatFrame(size: Size): string {
  return formatPolygon(getBoundsCorners(getScreenBounds(size)));
}

export function buildCardNodes(
  size: Size,
  pageTheme: SceneTheme,
  ...content: SceneNode[]
): SceneNode[] {
  const { background, majorGrid } = getCardTheme(pageTheme);
  const pathData = formatFrame(size);
  return [
    { kind: 'path', id: 'background', pathData, fill: { color: background } },
    ...content,
    { kind: 'path', id: 'border', pathData, stroke: { color: majorGrid, width: 1.5 } },
  ];
}

/** Draws `evaluation` with the plane editor's scene builder, in the local units of `figure`. */
export function buildPlaneFigureNodes(
  figure: PlaneFigureItem,
  evaluation: PlaneEvaluation,
  { theme, formulaLayouts, figureMagnification = 1 }: SceneResources,
  quality: PlotQuality,
): SceneNode[] {
  const viewport = getFigureViewport(figure, figureMagnification);
  const options = { viewport, theme: getCardTheme(theme), formulaLayouts, quality };
  return buildCardNodes(figure.size, theme, {
    kind: 'group',
    id: 'plane',
    transform: { translateX: 0, translateY: 0, scale: figureMagnification },
    clipBounds: getScreenBounds(viewport),
    children: buildPlaneScene(evaluation, options).layers.map(({ id, nodes }) => ({
      kind: 'group',
      id,
      children: nodes,
    })),
  });
}
