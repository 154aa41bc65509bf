import type { SceneNode } from '../../scene/sceneNode';
import { resolveContentColor } from '../../scene/sceneTheme';
import { buildAreaNodes } from '../calculus/areaNodes';
import { buildHandleNodes, buildTangentNodes } from '../calculus/handleNodes';
import { getRowArea } from '../calculus/rowArea';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import type { GraphSceneOptions } from '../scene/markerNodes';
import { buildOriginalNodes, buildSymmetryNodes } from '../transform/transformNodes';
import { listRowsWithTools } from './describeCurveTools';
import { buildLegendNodes } from './legendNodes';

interface CurveToolNodes {
  readonly belowCurves: readonly SceneNode[];
  readonly aboveCurves: readonly SceneNode[];
}

function isDrawn(node: SceneNode): boolean {
  return node.kind !== 'path' || node.pathData !== '';
}

function buildBackgroundNodes(
  evaluatedRow: EvaluatedRow,
  graph: GraphEvaluation,
  options: GraphSceneOptions,
): SceneNode[] {
  const { id, style } = evaluatedRow.row;
  const color = resolveContentColor(style.color, options.theme);
  const rowArea = getRowArea(evaluatedRow, graph);
  const areaNodes = rowArea?.ok ? buildAreaNodes(id, rowArea.value, color, options) : [];
  return areaNodes.concat(
    buildOriginalNodes(evaluatedRow, options),
    buildSymmetryNodes(evaluatedRow, options),
    buildTangentNodes(evaluatedRow, graph, options),
  );
}

export function buildCurveToolNodes(
  graph: GraphEvaluation,
  options: GraphSceneOptions,
): CurveToolNodes {
  const rows = listRowsWithTools(graph);
  if (rows.length === 0) return { belowCurves: [], aboveCurves: [] };

  const handleNodes = rows.flatMap((row) => buildHandleNodes(row, graph, options));
  return {
    belowCurves: rows.flatMap((row) => buildBackgroundNodes(row, graph, options)).filter(isDrawn),
    aboveCurves: buildLegendNodes(graph, options).concat(handleNodes).filter(isDrawn),
  };
}
