import { createMemoizer } from '../../common/memoize';
import type { Result } from '../../common/result';
import { ZERO } from '../../expression/arithmetic';
import { evaluateExpression } from '../../expression/compile';
import type { ExplicitCurve } from '../../plot/curveDefinition';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import { parseRange } from '../rowRange';
import { createArea, type Area } from './area';
import { computeRiemannSum, type RiemannSum } from './riemannSum';

export interface RowArea {
  readonly area: Area;
  readonly sum?: RiemannSum;
}

const memoizeArea = createMemoizer<ExplicitCurve, Area>();
const memoizeSum = createMemoizer<Area, RiemannSum>();

export function findExplicitCurve({ result }: EvaluatedRow): ExplicitCurve | undefined {
  return result.kind === 'curve' && result.curve.kind === 'explicit' ? result.curve : undefined;
}

/** Lists the rows that can bound the area of `evaluatedRow`: other functions of its variable. */
export function listBaseRows(
  evaluatedRow: EvaluatedRow,
  { rows }: GraphEvaluation,
): EvaluatedRow[] {
  const curve = findExplicitCurve(evaluatedRow);
  if (curve === undefined) return [];
  return rows.filter(
    (other) =>
      other !== evaluatedRow && findExplicitCurve(other)?.variableName === curve.variableName,
  );
}

/** Returns undefined when the row has no area. The error is for the user. */
export function getRowArea(
  evaluatedRow: EvaluatedRow,
  graph: GraphEvaluation,
): Result<RowArea> | undefined {
  if (evaluatedRow.row.area === undefined) return undefined;

  const { bounds, baseRowId, sum } = evaluatedRow.row.area;
  const curve = findExplicitCurve(evaluatedRow);
  if (curve === undefined) return { ok: false, error: 'Write the curve as y = … or x = …' };

  const baseRow = listBaseRows(evaluatedRow, graph).find(({ row }) => row.id === baseRowId);
  const base = baseRowId === undefined ? ZERO : baseRow && findExplicitCurve(baseRow)?.expression;
  if (base === undefined) return { ok: false, error: 'Choose the second curve again' };

  const start = evaluateExpression(parseRange(bounds).min, graph.scope);
  const end = evaluateExpression(parseRange(bounds).max, graph.scope);
  if (!Number.isFinite(end - start)) return { ok: false, error: 'Both bounds must be numbers' };

  const area = memoizeArea(curve, [base, start, end], () => createArea(curve, base, start, end));
  if (sum === undefined) return { ok: true, value: { area } };

  const stripCount = graph.scope.values[sum.sliderName] || 1;
  const riemannSum = memoizeSum(area, [sum.method, stripCount], () =>
    computeRiemannSum(area, sum.method, stripCount),
  );
  return { ok: true, value: { area, sum: riemannSum } };
}
