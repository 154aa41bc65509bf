import { createMemoizer } from '../common/memoize';
import { buildFigureNodes, listFigureLatex } from '../geometry/scene/buildFigureNodes';
import { buildCurveToolNodes } from '../graph/curveTools/curveToolNodes';
import { buildGraphNodes } from '../graph/scene/graphNodes';
import type { GraphSceneOptions } from '../graph/scene/markerNodes';
import { buildTableNodes } from '../graph/table/tableNodes';
import type { Viewport } from '../math/viewport';
import { buildAxesNodes } from '../scene/axes';
import type { FormulaLayouts } from '../scene/formulaLayout';
import type { Scene, SceneNode } from '../scene/sceneNode';
import { getXTickUnit } from './axesSettings';
import type { PlaneEvaluation } from './evaluatePlane';
import type { PlaneContent } from './planeContent';

export interface PlaneSceneOptions extends GraphSceneOptions {
  /** Pass the same object while the view is unchanged, so that the axes are reused. */
  readonly viewport: Viewport;
  readonly formulaLayouts: FormulaLayouts;
}

const memoizeAxesNodes = createMemoizer<Viewport, readonly SceneNode[]>();

/** Lists the formulas whose layouts `buildPlaneScene` reads. */
export function listPlaneLatex(content: PlaneContent): string[] {
  return listFigureLatex(content.objects);
}

export function buildPlaneScene(evaluation: PlaneEvaluation, options: PlaneSceneOptions): Scene {
  const { content, graph, table, figure } = evaluation;
  const { axes, angleUnit } = content.settings;
  const { viewport, theme } = options;
  const axesNodes = memoizeAxesNodes(viewport, [axes, angleUnit, theme], () =>
    buildAxesNodes(viewport, { ...axes, xTickUnit: getXTickUnit(axes, angleUnit) }, theme),
  );
  const { belowCurves, aboveCurves } = buildCurveToolNodes(graph, options);

  return {
    width: viewport.width,
    height: viewport.height,
    backgroundColor: theme.background,
    layers: [
      { id: 'axes', nodes: axesNodes },
      {
        id: 'graph',
        nodes: belowCurves.concat(buildGraphNodes(content, graph.rows, options), aboveCurves),
      },
      { id: 'table', nodes: buildTableNodes(content.table, table, options) },
      { id: 'figure', nodes: buildFigureNodes(figure, options) },
    ],
  };
}
