import { createMemoizer } from '../../common/memoize';
import type { Plot } from '../../plot/plotRegion';
import { createStroke, LINE_WIDTHS } from '../../scene/lineStyle';
import { formatPolyline } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';
import { resolveContentColor } from '../../scene/sceneTheme';
import type { EvaluatedRow } from '../evaluateGraph';
import { buildDotNodes } from '../scene/dotNodes';
import { formatLinePath } from '../scene/screenLine';
import type { GraphSceneOptions } from '../scene/markerNodes';
import { getRowPlot } from '../scene/rowPlot';
import { getRowSymmetry } from './symmetry/rowSymmetry';

const ORIGINAL_OPACITY = 0.65;
/** The dash-dot line of technical drawing, so that an axis is not taken for an asymptote. */
const AXIS_DASH_PATTERN = [12, 5, 0.1, 5];
const CENTER_RING_RADIUS_PX = 7;
const CENTER_DOT_RADIUS_PX = 2.5;

const memoizePathData = createMemoizer<Plot, string>();

/** Returns the dashed curve from which a transformed row started. */
export function buildOriginalNodes(
  { row, transform }: EvaluatedRow,
  { viewport, quality, theme }: GraphSceneOptions,
): PathNode[] {
  if (transform === undefined) return [];

  const plot = getRowPlot(transform.originalResult, viewport, quality);
  const pathData = memoizePathData(plot, [], () =>
    plot.curves.flatMap(({ polylines }) => polylines.map(formatPolyline)).join(''),
  );
  const stroke = {
    ...createStroke({ ...row.style, width: LINE_WIDTHS.thin, dash: 'dashed' }, theme),
    opacity: ORIGINAL_OPACITY,
  };
  return [{ kind: 'path', id: `${row.id}:original`, pathData, stroke }];
}

export function buildSymmetryNodes(
  evaluatedRow: EvaluatedRow,
  { viewport, theme }: GraphSceneOptions,
): PathNode[] {
  const symmetry = getRowSymmetry(evaluatedRow);
  if (symmetry === undefined) return [];

  const { id, style } = evaluatedRow.row;
  const color = resolveContentColor(style.color, theme);
  const stroke = { color, width: LINE_WIDTHS.thin };
  const ringStyle = { radiusPx: CENTER_RING_RADIUS_PX, stroke };
  const dotStyle = { radiusPx: CENTER_DOT_RADIUS_PX, fill: { color } };
  return [
    {
      kind: 'path',
      id: `${id}:symmetryAxes`,
      pathData: symmetry.axes.map((axis) => formatLinePath(axis, viewport)).join(''),
      stroke: { ...stroke, dashPattern: AXIS_DASH_PATTERN },
    },
    ...buildDotNodes(`${id}:centerRings`, symmetry.centers, ringStyle, viewport),
    ...buildDotNodes(`${id}:centerDots`, symmetry.centers, dotStyle, viewport),
  ];
}
