import { sort } from 'd3-array';
import { createMemoizer } from '../../common/memoize';
import { containsPoint } from '../../math/bounds';
import type { Polyline } from '../../math/clipping';
import type { Point } from '../../math/vector';
import { listViewportValues, toScreenPoint } from '../../math/viewport';
import type { Plot } from '../../plot/plotRegion';
import { getPlotBounds } from '../../plot/screenPolyline';
import { createStroke } from '../../scene/lineStyle';
import { formatCircle, formatPolygon, formatPolyline } from '../../scene/pathData';
import type { PathNode, SceneNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import type { EvaluatedRow } from '../evaluateGraph';
import type { ExpressionRow } from '../expressionRow';
import type { GraphContent } from '../graphContent';
import { buildDotNodes } from './dotNodes';
import {
  buildMarkerNodes,
  removeOverlappingEquations,
  type GraphSceneOptions,
  type RowNodes,
} from './markerNodes';
import { getRowPlot } from './rowPlot';

const REGION_OPACITY = 0.16;
const SINGLE_POINT_RADIUS_PX = 1.25;
/** Added to the row's line width. */
const POINT_BASE_RADIUS_PX = 3;
const POINT_OUTLINE_WIDTH = 1.5;
const POINT_LABEL_OFFSET_PX = 8;
const POINT_LABEL_FONT_SIZE = 17;

const memoizeNodes = createMemoizer<EvaluatedRow, RowNodes>();

function hasPathData({ pathData }: PathNode): boolean {
  return pathData !== '';
}

/** A curve that is one point, such as x² + y² = 0, would be lost under the axes as a plain dot. */
function formatCurve(polylines: readonly Polyline[]): string {
  const point = polylines[0]?.[0];
  const isSinglePoint = point && polylines.length === 1 && polylines[0]?.length === 1;
  return isSinglePoint
    ? formatCircle(point, SINGLE_POINT_RADIUS_PX)
    : polylines.map(formatPolyline).join('');
}

function buildPlotNodes({ id, style }: ExpressionRow, plot: Plot, theme: SceneTheme): SceneNode[] {
  const regionNode: PathNode = {
    kind: 'path',
    id: `${id}:region`,
    pathData: plot.polygons.map(formatPolygon).join(''),
    fill: {
      color: resolveContentColor(style.color, theme),
      opacity: REGION_OPACITY,
      rule: 'evenodd',
    },
  };
  const curveNodes = plot.curves.map(({ polylines, isExcluded }, index): PathNode => ({
    kind: 'path',
    id: `${id}:curve${index}`,
    pathData: formatCurve(polylines),
    stroke: createStroke(isExcluded ? { ...style, dash: 'dashed' } : style, theme),
  }));
  return [regionNode].concat(curveNodes).filter(hasPathData);
}

function buildPointNodes(
  { id, style }: ExpressionRow,
  { point, label }: { readonly point: Point; readonly label?: string },
  { viewport, theme }: GraphSceneOptions,
): SceneNode[] {
  const center = toScreenPoint(viewport, point);
  if (!containsPoint(getPlotBounds(viewport), center)) return [];

  const color = resolveContentColor(style.color, theme);
  const dotStyle = {
    radiusPx: POINT_BASE_RADIUS_PX + style.width,
    fill: { color },
    stroke: { color: theme.background, width: POINT_OUTLINE_WIDTH },
  };
  const nodes: SceneNode[] = buildDotNodes(`${id}:point`, [point], dotStyle, viewport);
  if (label === undefined) return nodes;

  return nodes.concat({
    kind: 'text',
    id: `${id}:label`,
    text: label,
    x: center.x + POINT_LABEL_OFFSET_PX,
    y: center.y - POINT_LABEL_OFFSET_PX,
    font: 'serifItalic',
    fontSize: POINT_LABEL_FONT_SIZE,
    color,
    anchor: 'start',
    haloColor: theme.background,
  });
}

function buildRowNodes(
  evaluatedRow: EvaluatedRow,
  { angleUnit, isShowingMarkers }: GraphContent['settings'],
  options: GraphSceneOptions,
): RowNodes {
  const { row, result } = evaluatedRow;
  const { viewport, quality, theme } = options;
  const plot = getRowPlot(result, viewport, quality);
  const dependencies = [plot, theme, isShowingMarkers, ...listViewportValues(viewport)];
  return memoizeNodes(evaluatedRow, dependencies, () => {
    const nodes =
      result.kind === 'point'
        ? buildPointNodes(row, result, options)
        : buildPlotNodes(row, plot, theme);
    if (!isShowingMarkers || result.kind !== 'curve') return { nodes, equationNodes: [] };

    const color = resolveContentColor(row.style.color, theme);
    const markers = buildMarkerNodes(
      { id: row.id, curve: result.curve, color },
      angleUnit,
      options,
    );
    return { nodes: nodes.concat(markers.nodes), equationNodes: markers.equationNodes };
  });
}

/** Returns the nodes of the visible rows. Those of an unchanged row are reused. */
export function buildGraphNodes(
  { settings }: Pick<GraphContent, 'settings'>,
  rows: readonly EvaluatedRow[],
  options: GraphSceneOptions,
): SceneNode[] {
  const visibleRows = rows.filter(({ row }) => !row.isHidden);
  // Points go last, so that no curve or marker covers them.
  const rowNodes = sort(visibleRows, ({ result }) => result.kind === 'point').map((row) =>
    buildRowNodes(row, settings, options),
  );
  return rowNodes
    .flatMap(({ nodes }) => nodes)
    .concat(removeOverlappingEquations(rowNodes.flatMap(({ equationNodes }) => equationNodes)));
}
