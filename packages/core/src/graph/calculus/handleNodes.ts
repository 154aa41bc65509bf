import { LINE_WIDTHS } from '../../scene/lineStyle';
import type { PathNode } from '../../scene/sceneNode';
import { resolveContentColor } from '../../scene/sceneTheme';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import { buildDotNodes } from '../scene/dotNodes';
import { formatLinePath } from '../scene/screenLine';
import type { GraphSceneOptions } from '../scene/markerNodes';
import { listHandles } from './handles';
import { getRowTangent } from './tangent';

const HANDLE_RADIUS_PX = 6;
const HALO_RADIUS_PX = 14;
const HALO_OPACITY = 0.18;

/** Returns a dot with a halo on each point that can be dragged. */
export function buildHandleNodes(
  evaluatedRow: EvaluatedRow,
  graph: GraphEvaluation,
  { viewport, theme }: GraphSceneOptions,
): PathNode[] {
  const { id, style } = evaluatedRow.row;
  const color = resolveContentColor(style.color, theme);
  const points = listHandles(evaluatedRow, graph).map(({ point }) => point);
  const haloStyle = { radiusPx: HALO_RADIUS_PX, fill: { color, opacity: HALO_OPACITY } };
  const dotStyle = {
    radiusPx: HANDLE_RADIUS_PX,
    fill: { color },
    stroke: { color: theme.background, width: LINE_WIDTHS.thin },
  };
  return [
    ...buildDotNodes(`${id}:handleHalos`, points, haloStyle, viewport),
    ...buildDotNodes(`${id}:handles`, points, dotStyle, viewport),
  ];
}

export function buildTangentNodes(
  evaluatedRow: EvaluatedRow,
  { scope }: GraphEvaluation,
  { viewport, theme }: GraphSceneOptions,
): PathNode[] {
  const tangent = getRowTangent(evaluatedRow, scope);
  if (tangent?.direction === undefined) return [];

  const pathData = formatLinePath(
    { origin: tangent.point, direction: tangent.direction },
    viewport,
  );
  const stroke = { color: theme.text, width: LINE_WIDTHS.thin };
  return [{ kind: 'path', id: `${evaluatedRow.row.id}:tangent`, pathData, stroke }];
}
