import { COORDINATE_NAMES, isCoordinateName } from '../expression/coordinates';
import { getFullSpan, type ExpressionError } from '../expression/expressionError';
import { substituteArguments, type FunctionDefinition } from '../expression/functionTable';
import { matchAssignment, type Assignment } from '../expression/rows/parseRows';
import type { RowContent } from '../expression/rows/resolvedRow';
import {
  applyRestriction,
  createBinary,
  createCall,
  createVariable,
  type Condition,
  type ExpressionNode,
  type Statement,
  type Tuple,
} from '../expression/syntaxTree';
import {
  getStatementNodes,
  hasVariable,
  listVariableNames,
  substituteInCondition,
} from '../expression/traverse';
import type { Equation } from '../plot/curveDefinition';

/** What a row draws or shows, before the sliders' values are known. */
export type RowForm =
  | { readonly kind: 'empty' }
  | { readonly kind: 'error'; readonly error: ExpressionError }
  | { readonly kind: 'value'; readonly expression: ExpressionNode }
  | {
      readonly kind: 'point';
      readonly x: ExpressionNode;
      readonly y: ExpressionNode;
      readonly label?: string;
    }
  | { readonly kind: 'parametric'; readonly x: ExpressionNode; readonly y: ExpressionNode }
  | { readonly kind: 'polar'; readonly radius: ExpressionNode }
  | { readonly kind: 'equation'; readonly equation: Equation; readonly restriction: Condition }
  | {
      readonly kind: 'inequality';
      readonly comparisons: Condition;
      readonly restriction: Condition;
    };

type Classification = RowForm | { readonly kind: 'unsupported'; readonly message: string };

function hasCoordinate(nodes: readonly ExpressionNode[]): boolean {
  return nodes.some((node) => hasVariable(node, 'x') || hasVariable(node, 'y'));
}

/** Some countries write the radius as ρ, which without θ is more probably a density. */
function isPolarCurve({ name, expression }: Assignment): boolean {
  const isRadius = name === 'r' || (name === 'ρ' && hasVariable(expression, 'θ'));
  return isRadius && !hasCoordinate([expression]);
}

/** In `y_1=2x` and `A=x^2`, the name on the left stands for y. */
function isNamedGraph({ name, expression }: Assignment): boolean {
  if (isCoordinateName(name) || !hasVariable(expression, 'x')) return false;
  return !hasVariable(expression, 'y') && !hasVariable(expression, name);
}

export function listBoundNames(statement: Statement): readonly string[] {
  if (statement.kind === 'tuple') return [...COORDINATE_NAMES, 't'];

  const assignment = matchAssignment(statement);
  if (assignment && isPolarCurve(assignment)) return [...COORDINATE_NAMES, assignment.name, 'θ'];
  if (assignment && isNamedGraph(assignment)) return [...COORDINATE_NAMES, assignment.name];
  return COORDINATE_NAMES;
}

function createFunctionGraph(expression: ExpressionNode, restriction: Condition = []): RowForm {
  const left = createVariable(hasVariable(expression, 'y') ? 'x' : 'y');
  return { kind: 'equation', equation: { left, right: expression }, restriction };
}

function classifyExpression(expression: ExpressionNode, restriction: Condition): Classification {
  if (hasVariable(expression, 'x') && hasVariable(expression, 'y')) {
    return { kind: 'unsupported', message: 'Add “=” and a value to draw this, as in x^2+y^2=4.' };
  }
  const restrictedExpression = applyRestriction(expression, restriction);
  return hasCoordinate([restrictedExpression])
    ? createFunctionGraph(expression, restriction)
    : { kind: 'value', expression: restrictedExpression };
}

/** A restriction may name what the row computes, as y in `(cos t, sin t) {y>0}`. */
function classifyTuple({ items, label }: Tuple, restriction: Condition): Classification {
  const [x, y, z] = items;
  if (x === undefined || y === undefined || z !== undefined) {
    return { kind: 'unsupported', message: 'A point has two coordinates, as in (1.5, 2).' };
  }
  if (hasCoordinate(items)) {
    return { kind: 'unsupported', message: 'Use t instead of x or y, as in (cos t, sin t).' };
  }
  const restrictedX = applyRestriction(x, substituteInCondition(restriction, { x, y }));
  return hasVariable(restrictedX, 't') || hasVariable(y, 't')
    ? { kind: 'parametric', x: restrictedX, y }
    : { kind: 'point', x: restrictedX, y, label };
}

function classifyPolarCurve(
  { name, expression: radius }: Assignment,
  restriction: Condition,
): Classification {
  if (hasVariable(radius, name)) {
    return { kind: 'unsupported', message: `Keep ${name} on the left only, as in r=2cos(θ).` };
  }
  const x = createBinary('*', radius, createCall('cos', createVariable('θ')));
  const y = createBinary('*', radius, createCall('sin', createVariable('θ')));
  return {
    kind: 'polar',
    radius: applyRestriction(radius, substituteInCondition(restriction, { [name]: radius, x, y })),
  };
}

function classifyRelation(comparisons: Condition, restriction: Condition): Classification {
  if (comparisons.some(({ operator }) => operator === '≠')) {
    return { kind: 'unsupported', message: 'Put “≠” in braces, as in y=x {x≠1}.' };
  }
  const sides = comparisons.flatMap(({ left, right }) => [left, right]);
  if (!hasCoordinate(sides)) {
    const message = listVariableNames(sides).includes('θ')
      ? 'Start a polar curve with r=, as in r=2cos(θ).'
      : 'Use x or y to draw this.';
    return { kind: 'unsupported', message };
  }
  const equation = comparisons.find(({ operator }) => operator === '=');
  return equation === undefined
    ? { kind: 'inequality', comparisons, restriction }
    : { kind: 'equation', equation, restriction };
}

function classifyStatement(statement: Statement): Classification {
  if (listVariableNames(getStatementNodes(statement)).includes('z')) {
    return { kind: 'unsupported', message: 'z works in a 3D document. Use another letter here.' };
  }
  const { restriction } = statement;
  switch (statement.kind) {
    case 'expression':
      return classifyExpression(statement.expression, restriction);
    case 'tuple':
      return classifyTuple(statement, restriction);
    case 'relation': {
      const assignment = matchAssignment(statement);
      if (assignment && isPolarCurve(assignment)) {
        return classifyPolarCurve(assignment, restriction);
      }
      return assignment && isNamedGraph(assignment)
        ? createFunctionGraph(assignment.expression, restriction)
        : classifyRelation(statement.comparisons, restriction);
    }
  }
}

/** A function of several variables is not drawn; other rows can still call it. */
function classifyFunction({ parameterNames, body }: FunctionDefinition): RowForm {
  if (parameterNames.length > 1) return { kind: 'empty' };
  const variable = createVariable(parameterNames[0] === 'y' ? 'y' : 'x');
  return createFunctionGraph(substituteArguments(body, [variable]));
}

export function classifyRow(content: RowContent, source: string): RowForm {
  switch (content.kind) {
    case 'empty':
    case 'error':
      return content;
    case 'constant':
      return { kind: 'value', expression: content.expression };
    case 'function':
      return classifyFunction(content.definition);
    case 'statement': {
      const form = classifyStatement(content.statement);
      if (form.kind !== 'unsupported') return form;
      const span = getFullSpan(source);
      return {
        kind: 'error',
        error: { code: 'unsupportedStatement', span, message: form.message },
      };
    }
  }
}
