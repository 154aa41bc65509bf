import { createMemoizer } from '../../common/memoize';
import { describeArea } from '../calculus/describeArea';
import { getRowArea } from '../calculus/rowArea';
import { describeTangent, getRowTangent } from '../calculus/tangent';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import { describeTransformation } from '../transform/describeTransformation';
import { formatEquation } from '../transform/formatEquation';
import { describeSymmetry } from '../transform/symmetry/rowSymmetry';
import type { CurveToolKind } from './toolSliders';

/** Lines of text for each tool, with the main result first. A tool that is off has none. */
export type ToolDescriptions = Readonly<Record<CurveToolKind | 'symmetry', readonly string[]>>;

const memoizeDescriptions = createMemoizer<EvaluatedRow, ToolDescriptions>();

export function describeCurveTools(
  evaluatedRow: EvaluatedRow,
  graph: GraphEvaluation,
): ToolDescriptions {
  return memoizeDescriptions(evaluatedRow, [graph], () => {
    const { transform } = evaluatedRow;
    const tangent = getRowTangent(evaluatedRow, graph.scope);
    const rowArea = getRowArea(evaluatedRow, graph);
    return {
      transform: transform
        ? [formatEquation(transform.imageForm), describeTransformation(transform.transformation)]
        : [],
      symmetry: describeSymmetry(evaluatedRow, graph.scope.angleUnit),
      tangent: tangent ? describeTangent(tangent) : [],
      area: rowArea ? describeArea(rowArea) : [],
    };
  });
}

export function listDescriptionLines(evaluatedRow: EvaluatedRow, graph: GraphEvaluation): string[] {
  return Object.values(describeCurveTools(evaluatedRow, graph)).flat();
}

/** Lists the visible rows that have a tool, or that show their symmetry. */
export function listRowsWithTools({ rows }: GraphEvaluation): EvaluatedRow[] {
  return rows.filter(
    ({ row }) =>
      !row.isHidden && (row.transform ?? row.tangent ?? row.area ?? row.isShowingSymmetry),
  );
}
