import { createMemoizer } from '../../common/memoize';
import { compileExpression } from '../../expression/compile';
import type { EvaluatedRow, GraphEvaluation, RowResult } from '../../graph/evaluateGraph';
import { getDistance, type Point } from '../../math/vector';
import type { ExplicitCurve, ImplicitCurve, ParametricCurve } from '../../plot/curveDefinition';
import { getLinearCoefficient } from '../../plot/linearForm';
import { findAxis } from '../values/axes';
import { fitConic } from '../values/fitConic';
import { toPointValue, type GeometryValue, type PathValue } from '../values/geometryValue';
import { UNBOUNDED_RANGE } from '../values/paths';

const CLOSED_CURVE_TOLERANCE = 1e-9;

const memoizeRowValue = createMemoizer<EvaluatedRow, GeometryValue | undefined>();

/** A straight graph such as y = x becomes a line, so that it can be a mirror or have a parallel. */
function convertExplicitCurve({ variableName, expression }: ExplicitCurve): PathValue {
  const evaluateFunction = compileExpression(expression, [variableName]);
  const createPoint = (input: number, output: number): Point =>
    variableName === 'x' ? { x: input, y: output } : { x: output, y: input };
  const getPoint = (input: number): Point => createPoint(input, evaluateFunction(input));

  const slope = getLinearCoefficient(expression, variableName);
  if (Number.isFinite(slope) && Number.isFinite(evaluateFunction(0))) {
    return { type: 'line', origin: getPoint(0), direction: createPoint(1, slope) };
  }
  return {
    type: 'graph',
    range: UNBOUNDED_RANGE,
    parameterAxis: variableName,
    getPoint,
    implicitFunction: ({ x, y }) =>
      variableName === 'x' ? y - evaluateFunction(x) : x - evaluateFunction(y),
  };
}

function convertParametricCurve({ variableName, x, y, range }: ParametricCurve): PathValue {
  const evaluateX = compileExpression(x, [variableName]);
  const evaluateY = compileExpression(y, [variableName]);
  const getPoint = (t: number): Point => ({ x: evaluateX(t), y: evaluateY(t) });
  const isClosed = getDistance(getPoint(range.min), getPoint(range.max)) < CLOSED_CURVE_TOLERANCE;
  return { type: 'graph', range: { ...range, isClosed }, getPoint };
}

/** Of the implicit curves, only conics are paths. */
function convertImplicitCurve({ expression }: ImplicitCurve): PathValue | undefined {
  const evaluateAt = compileExpression(expression, ['x', 'y']);
  return fitConic(({ x, y }) => evaluateAt(x, y));
}

function convertRowResult(result: RowResult): GeometryValue | undefined {
  if (result.kind === 'point') return toPointValue(result.point);
  if (result.kind !== 'curve') return undefined;

  switch (result.curve.kind) {
    case 'explicit':
      return convertExplicitCurve(result.curve);
    case 'parametric':
      return convertParametricCurve(result.curve);
    case 'implicit':
      return convertImplicitCurve(result.curve);
  }
}

export function findEvaluatedRow(graph: GraphEvaluation, rowId: string): EvaluatedRow | undefined {
  return graph.rows.find(({ row }) => row.id === rowId);
}

/** An axis counts as a row. A value keeps its identity for as long as its evaluated row does. */
export function findRowValue(graph: GraphEvaluation, rowId: string): GeometryValue | undefined {
  const row = findEvaluatedRow(graph, rowId);
  if (row === undefined) return findAxis(rowId)?.value;
  return memoizeRowValue(row, [], () => convertRowResult(row.result));
}

export interface LabeledId {
  readonly id: string;
  readonly label: string;
}

/** The typed points that have a name, such as `P=(1,2)`. */
export function listLabeledRows({ rows }: GraphEvaluation): LabeledId[] {
  return rows.flatMap(({ row, result }) =>
    result.kind === 'point' && result.label !== undefined
      ? [{ id: row.id, label: result.label.replace('_', '') }]
      : [],
  );
}
