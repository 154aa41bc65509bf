import { COORDINATE_NAMES, isCoordinateName } from '../../expression/coordinates';
import { getFullSpan, type ExpressionError } from '../../expression/expressionError';
import { substituteArguments, type FunctionDefinition } from '../../expression/functionTable';
import type { RowContent } from '../../expression/rows/resolvedRow';
import {
  applyRestriction,
  createBinary,
  createVariable,
  isVariable,
  type Comparison,
  type Condition,
  type ExpressionNode,
  type Statement,
  type Tuple,
} from '../../expression/syntaxTree';
import { hasVariable, listVariableNames, substituteInCondition } from '../../expression/traverse';
import type { AxisName } from '../space/vector3';
import type { StyleKind } from '../surfaceStyle';
import { isLinear } from './linearEquation';
import { TUPLE_VARIABLES, type TupleVariable } from './plot3dRow';

/** What a row draws or shows, before the sliders' values are known. */
export type RowForm3d =
  | { readonly kind: 'empty' }
  | { readonly kind: 'error'; readonly error: ExpressionError }
  | { readonly kind: 'value'; readonly expression: ExpressionNode }
  | { readonly kind: 'explicit'; readonly height: ExpressionNode }
  | { readonly kind: 'plane'; readonly field: ExpressionNode }
  | { readonly kind: 'implicit'; readonly field: ExpressionNode; readonly restriction: Condition }
  | { readonly kind: 'inequality'; readonly condition: Condition }
  | TupleForm;

/** A point, a curve or a surface, with no, one or two `variables`. */
export interface TupleForm {
  readonly kind: 'tuple';
  readonly coordinates: Readonly<Record<AxisName, ExpressionNode>>;
  readonly variables: readonly TupleVariable[];
  readonly label: string | undefined;
}

type Classification = RowForm3d | { readonly kind: 'unsupported'; readonly message: string };

export function listBoundNames3d(statement: Statement): readonly string[] {
  return statement.kind === 'tuple' ? [...COORDINATE_NAMES, ...TUPLE_VARIABLES] : COORDINATE_NAMES;
}

function hasAnyCoordinate(nodes: readonly ExpressionNode[]): boolean {
  return listVariableNames(nodes).some(isCoordinateName);
}

function classifyEquation(
  { left, right }: Omit<Comparison, 'operator'>,
  restriction: Condition,
): RowForm3d {
  const field = createBinary('-', left, right);
  if (restriction.length === 0 && isLinear(field)) return { kind: 'plane', field };

  const [subject, z] = isVariable(right, 'z') ? [right, left] : [left, right];
  if (!isVariable(subject, 'z') || hasVariable(z, 'z')) {
    return { kind: 'implicit', field, restriction };
  }
  return {
    kind: 'explicit',
    height: applyRestriction(z, substituteInCondition(restriction, { z })),
  };
}

function classifyExpression(expression: ExpressionNode, restriction: Condition): Classification {
  if (hasVariable(expression, 'z')) {
    return {
      kind: 'unsupported',
      message: 'Add “=” and a value to draw this, as in x^2+y^2+z^2=4.',
    };
  }
  const restrictedExpression = applyRestriction(expression, restriction);
  return hasAnyCoordinate([restrictedExpression])
    ? classifyEquation({ left: createVariable('z'), right: expression }, restriction)
    : { kind: 'value', expression: restrictedExpression };
}

function classifyRelation(comparisons: Condition, restriction: Condition): Classification {
  if (comparisons.some(({ operator }) => operator === '≠')) {
    return { kind: 'unsupported', message: 'Use “=” for a surface, or “≤” for a solid.' };
  }
  if (!hasAnyCoordinate(comparisons.flatMap(({ left, right }) => [left, right]))) {
    return { kind: 'unsupported', message: 'Use x, y or z to draw this.' };
  }
  const equation = comparisons.find(({ operator }) => operator === '=');
  return equation
    ? classifyEquation(equation, restriction)
    : { kind: 'inequality', condition: [...comparisons, ...restriction] };
}

function classifyTuple({ items, label }: Tuple, restriction: Condition): Classification {
  const [x, y, z] = items;
  if (!x || !y || !z) {
    return { kind: 'unsupported', message: 'A point has three coordinates, as in (1, 2, 3).' };
  }
  if (hasAnyCoordinate(items)) {
    return {
      kind: 'unsupported',
      message: 'Use t for a curve, or u and v for a surface, instead of x, y or z.',
    };
  }
  const restrictedZ = applyRestriction(z, substituteInCondition(restriction, { x, y, z }));
  const usedNames = listVariableNames([x, y, restrictedZ]);
  const variables = TUPLE_VARIABLES.filter((name) => usedNames.includes(name));
  if (variables.length > 2) {
    return {
      kind: 'unsupported',
      message: 'A surface uses u and v. Choose a letter other than t for a slider.',
    };
  }
  return { kind: 'tuple', coordinates: { x, y, z: restrictedZ }, variables, label };
}

/** Only a function of two variables is drawn; other rows and solids can call any function. */
function classifyFunction({ parameterNames, body }: FunctionDefinition): RowForm3d {
  if (parameterNames.length !== 2) return { kind: 'empty' };
  const right = substituteArguments(body, [createVariable('x'), createVariable('y')]);
  return classifyEquation({ left: createVariable('z'), right }, []);
}

function classifyStatement(statement: Statement): Classification {
  switch (statement.kind) {
    case 'expression':
      return classifyExpression(statement.expression, statement.restriction);
    case 'relation':
      return classifyRelation(statement.comparisons, statement.restriction);
    case 'tuple':
      return classifyTuple(statement, statement.restriction);
  }
}

export function classifyRow3d(content: RowContent, source: string): RowForm3d {
  if (content.kind === 'constant') return { kind: 'value', expression: content.expression };
  if (content.kind === 'function') return classifyFunction(content.definition);
  if (content.kind !== 'statement') return content;

  const form = classifyStatement(content.statement);
  if (form.kind !== 'unsupported') return form;
  const { message } = form;
  return {
    kind: 'error',
    error: { code: 'unsupportedStatement', span: getFullSpan(source), message },
  };
}

export function getRowStyleKind(form: RowForm3d): StyleKind {
  switch (form.kind) {
    case 'plane':
      return 'plane';
    case 'inequality':
      return 'solid';
    case 'tuple':
      return form.variables.length === 2 ? 'surface' : 'line';
    default:
      return 'surface';
  }
}
