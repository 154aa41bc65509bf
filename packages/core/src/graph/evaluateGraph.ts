import { createMemoizer } from '../common/memoize';
import { evaluateExpression } from '../expression/compile';
import type { ExpressionError } from '../expression/expressionError';
import type { FunctionTable } from '../expression/functionTable';
import { getParameterValues } from '../expression/parameter';
import type { ResolvedRow } from '../expression/rows/resolvedRow';
import { addConstantsToScope, resolveRows } from '../expression/rows/resolveRows';
import type { ParameterValues, Scope } from '../expression/scope';
import { isFinitePoint, type Point } from '../math/vector';
import {
  createEquationCurve,
  createParametricCurve,
  createPolarCurve,
  createRegion,
  type CurveDefinition,
  type RegionDefinition,
} from '../plot/curveDefinition';
import { classifyRow, listBoundNames, type RowForm } from './classifyRow';
import type { ExpressionRow } from './expressionRow';
import type { GraphContent } from './graphContent';
import { evaluateRowRange, listRangeParameterNames } from './rowRange';
import { evaluateTransformation, type Transformation } from './transform/transformation';
import { isTransformable, transformForm, type TransformableForm } from './transform/transformForm';

export type RowResult =
  | { readonly kind: 'empty' }
  | { readonly kind: 'error'; readonly error: ExpressionError }
  /** `value` is not finite when the row, which may also be a point, is undefined. */
  | { readonly kind: 'value'; readonly value: number }
  | { readonly kind: 'point'; readonly point: Point; readonly label?: string }
  | { readonly kind: 'curve'; readonly curve: CurveDefinition }
  | { readonly kind: 'region'; readonly region: RegionDefinition };

interface EvaluatedTransform {
  readonly transformation: Transformation;
  readonly originalResult: RowResult;
  readonly imageForm: TransformableForm;
}

export interface EvaluatedRow {
  readonly row: ExpressionRow;
  readonly form: RowForm;
  /** For a transformed row, this is the image: it is what is drawn, traced and constructed on. */
  readonly result: RowResult;
  readonly transform?: EvaluatedTransform;
}

export interface GraphEvaluation {
  /** The values of the sliders and of constants such as `b=2a`. */
  readonly scope: Scope;
  readonly functions: FunctionTable;
  /** Hidden rows are included. */
  readonly rows: readonly EvaluatedRow[];
}

const memoizeForm = createMemoizer<ResolvedRow, RowForm>();
const memoizeEvaluation = createMemoizer<ResolvedRow, EvaluatedRow>();
const memoizeImage = createMemoizer<EvaluatedRow, EvaluatedRow>();

function evaluateRangedCurve(
  form: Extract<RowForm, { kind: 'parametric' | 'polar' }>,
  row: ExpressionRow,
  scope: Scope,
): RowResult {
  const range = evaluateRowRange(row, scope);
  if (!range.ok) {
    // The fault is not in the row's text, so the span is empty.
    return {
      kind: 'error',
      error: { code: 'invalidRange', span: { start: 0, end: 0 }, message: range.error },
    };
  }
  const curve: CurveDefinition =
    form.kind === 'polar'
      ? createPolarCurve(form.radius, range.value, scope)
      : createParametricCurve(
          { variableName: 't', x: form.x, y: form.y, range: range.value },
          scope,
        );
  return { kind: 'curve', curve };
}

function evaluateForm(form: RowForm, row: ExpressionRow, scope: Scope): RowResult {
  switch (form.kind) {
    case 'empty':
    case 'error':
      return form;
    case 'value':
      return { kind: 'value', value: evaluateExpression(form.expression, scope) };
    case 'point': {
      const point = { x: evaluateExpression(form.x, scope), y: evaluateExpression(form.y, scope) };
      return isFinitePoint(point)
        ? { kind: 'point', point, label: form.label }
        : { kind: 'value', value: NaN };
    }
    case 'parametric':
    case 'polar':
      return evaluateRangedCurve(form, row, scope);
    case 'equation':
      return { kind: 'curve', curve: createEquationCurve(form.equation, form.restriction, scope) };
    case 'inequality':
      return { kind: 'region', region: createRegion(form.comparisons, form.restriction, scope) };
  }
}

function evaluateRow(row: ExpressionRow, resolved: ResolvedRow, scope: Scope): EvaluatedRow {
  const parameterNames = resolved.parameterNames.concat(listRangeParameterNames(row));
  const parameterValues = parameterNames.map((name) => scope.values[name]);
  return memoizeEvaluation(resolved, parameterValues, () => {
    const form = memoizeForm(resolved, [], () => classifyRow(resolved.content, row.source));
    return { row, form, result: evaluateForm(form, row, scope) };
  });
}

function applyRowTransform(original: EvaluatedRow, scope: Scope): EvaluatedRow {
  const { row, form, result: originalResult } = original;
  if (row.transform === undefined || !isTransformable(form)) return original;

  const transformation = evaluateTransformation(row.transform, scope.values);
  const { stretch, shift } = transformation;
  return memoizeImage(original, [stretch.x, stretch.y, shift.x, shift.y], () => {
    const imageForm = transformForm(form, transformation, scope);
    const result = evaluateForm(imageForm, row, scope);
    return { row, form, result, transform: { transformation, originalResult, imageForm } };
  });
}

/**
 * An `EvaluatedRow` keeps its identity while its row, the definitions and the slider values that it
 * uses stay the same, so callers can cache plots and skip renders by identity.
 */
export function evaluateGraph(
  { parameters, expressions, settings: { angleUnit } }: Omit<GraphContent, 'table'>,
  parameterOverrides?: ParameterValues,
): GraphEvaluation {
  const resolvedRows = resolveRows(expressions, listBoundNames, angleUnit);
  const values = getParameterValues(parameters, parameterOverrides);
  const scope = addConstantsToScope({ values, angleUnit }, resolvedRows);
  const rows = resolvedRows.rows.map(({ row, resolved }) =>
    applyRowTransform(evaluateRow(row, resolved, scope), scope),
  );
  return { scope, functions: resolvedRows.functions, rows };
}
