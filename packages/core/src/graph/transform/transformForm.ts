import { evaluateExpression } from '../../expression/compile';
import type { Scope } from '../../expression/scope';
import {
  createBinary,
  createCall,
  createNumber,
  createVariable,
  isVariable,
  type Comparison,
  type ComparisonOperator,
  type Condition,
  type ExpressionNode,
} from '../../expression/syntaxTree';
import { hasVariable, mapChildren, substituteVariables } from '../../expression/traverse';
import { COORDINATE_NAMES, type CoordinateName } from '../../plot/curveDefinition';
import type { RowForm } from '../classifyRow';
import { scaleAndShiftExpression, simplifyExpression } from './simplifyExpression';
import { solveForY } from './solveForY';
import { getSignedStretch, type Transformation } from './transformation';

const TRANSFORMABLE_KINDS = ['equation', 'inequality', 'parametric', 'polar'] as const;

export type TransformableForm = Extract<RowForm, { kind: (typeof TRANSFORMABLE_KINDS)[number] }>;

const X = createVariable('x');
const Y = createVariable('y');
const T = createVariable('t');
const THETA = createVariable('θ');

const REVERSED_OPERATORS: Readonly<Record<ComparisonOperator, ComparisonOperator>> = {
  '=': '=',
  '≠': '≠',
  '<': '>',
  '≤': '≥',
  '>': '<',
  '≥': '≤',
};

export function isTransformable(form: RowForm): form is TransformableForm {
  return TRANSFORMABLE_KINDS.some((kind) => kind === form.kind);
}

/** Substitutes `variables`, and turns sliders, π and ° into numbers so that they can be combined. */
function substituteValues(
  node: ExpressionNode,
  variables: Readonly<Record<string, ExpressionNode>>,
  scope: Scope,
): ExpressionNode {
  if (node.kind === 'variable' || (node.kind === 'constant' && node.name !== 'e')) {
    return variables[node.name] ?? createNumber(evaluateExpression(node, scope));
  }
  return mapChildren(node, (child) => substituteValues(child, variables, scope));
}

/** Returns the coordinate that is alone on `side` and absent from `otherSide`. */
function findSubject(side: ExpressionNode, otherSide: ExpressionNode): CoordinateName | undefined {
  return COORDINATE_NAMES.find((name) => isVariable(side, name) && !hasVariable(otherSide, name));
}

/** A subject stays alone on its side: the result is y = 3x², not y/3 = x². */
function scaleAndShiftComparison(
  { operator, left, right }: Comparison,
  transformation: Transformation,
): Comparison {
  const { shift } = transformation;
  const stretch = getSignedStretch(transformation);
  const createPreimage = (name: CoordinateName): ExpressionNode => {
    const difference = createBinary('-', createVariable(name), createNumber(shift[name]));
    return createBinary('/', difference, createNumber(stretch[name]));
  };
  const preimage = { x: createPreimage('x'), y: createPreimage('y') };
  const subject = findSubject(left, right) ?? findSubject(right, left);

  function transformSide(side: ExpressionNode): ExpressionNode {
    const substituted = substituteVariables(side, preimage);
    if (subject === undefined) return simplifyExpression(substituted);
    if (isVariable(side, subject)) return side;
    return scaleAndShiftExpression(substituted, stretch[subject], shift[subject]);
  }

  return {
    operator: subject && stretch[subject] < 0 ? REVERSED_OPERATORS[operator] : operator,
    left: transformSide(left),
    right: transformSide(right),
  };
}

/** Rewrites x = eʸ as y = ln(x). Any comparison that cannot be solved stays as it is. */
function invertEquation(comparison: Comparison): Comparison {
  const { operator, left, right } = comparison;
  const isFunctionOfY = operator === '=' && findSubject(left, right) === 'x';
  const solution = isFunctionOfY ? solveForY(simplifyExpression(right), X) : undefined;
  return solution ? { operator, left: Y, right: solution } : comparison;
}

function transformComparison(
  { operator, left, right }: Comparison,
  transformation: Transformation,
  scope: Scope,
): Comparison {
  const isSwapped = transformation.reflection === 'diagonal';
  const variables = isSwapped ? { x: Y, y: X } : { x: X, y: Y };
  const closed = {
    operator,
    left: substituteValues(left, variables, scope),
    right: substituteValues(right, variables, scope),
  };
  return scaleAndShiftComparison(isSwapped ? invertEquation(closed) : closed, transformation);
}

function transformPath(
  x: ExpressionNode,
  y: ExpressionNode,
  transformation: Transformation,
): TransformableForm {
  const { reflection, shift } = transformation;
  const stretch = getSignedStretch(transformation);
  return {
    kind: 'parametric',
    x: scaleAndShiftExpression(reflection === 'diagonal' ? y : x, stretch.x, shift.x),
    y: scaleAndShiftExpression(reflection === 'diagonal' ? x : y, stretch.y, shift.y),
  };
}

/** Only an enlargement about the origin keeps the polar form. */
function transformPolarCurve(
  radius: ExpressionNode,
  transformation: Transformation,
  scope: Scope,
): TransformableForm {
  const { reflection, shift } = transformation;
  const stretch = getSignedStretch(transformation);
  if (reflection !== 'diagonal' && stretch.x === stretch.y && shift.x === 0 && shift.y === 0) {
    const closedRadius = substituteValues(radius, { θ: THETA }, scope);
    return { kind: 'polar', radius: scaleAndShiftExpression(closedRadius, stretch.x, 0) };
  }
  const radiusAtT = substituteValues(radius, { θ: T }, scope);
  const x = createBinary('*', radiusAtT, createCall('cos', T));
  const y = createBinary('*', radiusAtT, createCall('sin', T));
  return transformPath(x, y, transformation);
}

/** Returns the simplified image of `form`, with the sliders' values in place of their names. */
export function transformForm(
  form: TransformableForm,
  transformation: Transformation,
  scope: Scope,
): TransformableForm {
  const transformCondition = (condition: Condition): Condition =>
    condition.map((comparison) => transformComparison(comparison, transformation, scope));

  switch (form.kind) {
    case 'equation':
      return {
        kind: 'equation',
        equation: transformComparison({ ...form.equation, operator: '=' }, transformation, scope),
        restriction: transformCondition(form.restriction),
      };
    case 'inequality':
      return {
        kind: 'inequality',
        comparisons: transformCondition(form.comparisons),
        restriction: transformCondition(form.restriction),
      };
    case 'parametric':
      return transformPath(
        substituteValues(form.x, { t: T }, scope),
        substituteValues(form.y, { t: T }, scope),
        transformation,
      );
    case 'polar':
      return transformPolarCurve(form.radius, transformation, scope);
  }
}
