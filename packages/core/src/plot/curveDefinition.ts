import { subtractNodes, ZERO } from '../expression/arithmetic';
import { bindExpression } from '../expression/bind';
import { EMPTY_SCOPE, type Scope } from '../expression/scope';
import {
  applyRestriction,
  createBinary,
  createCall,
  createNumber,
  createVariable,
  isVariable,
  type Comparison,
  type Condition,
  type ExpressionNode,
} from '../expression/syntaxTree';
import { hasVariable, mapCondition, substituteVariables } from '../expression/traverse';
import type { Interval } from '../math/interval';
import { getLinearCoefficient } from './linearForm';

export const COORDINATE_NAMES = ['x', 'y'] as const;

export type CoordinateName = (typeof COORDINATE_NAMES)[number];

/** `y = expression` when `variableName` is x, and `x = expression` when it is y. */
export interface ExplicitCurve {
  readonly kind: 'explicit';
  readonly variableName: CoordinateName;
  readonly expression: ExpressionNode;
}

export interface ParametricCurve {
  readonly kind: 'parametric';
  readonly variableName: string;
  readonly x: ExpressionNode;
  readonly y: ExpressionNode;
  readonly range: Interval;
}

/** The points at which `expression` is 0. */
export interface ImplicitCurve {
  readonly kind: 'implicit';
  readonly expression: ExpressionNode;
}

/** What the plotters take. Every tree is closed: see `bindExpression`. */
export type CurveDefinition = ExplicitCurve | ParametricCurve | ImplicitCurve;

/** The points at which both conditions hold. Only `comparisons` have drawn boundaries. */
export interface RegionDefinition {
  readonly kind: 'region';
  readonly comparisons: Condition;
  readonly restriction: Condition;
}

export type Equation = Pick<Comparison, 'left' | 'right'>;

export function getOtherCoordinateName(name: CoordinateName): CoordinateName {
  return name === 'x' ? 'y' : 'x';
}

function bindCondition(condition: Condition, scope: Scope): Condition {
  return mapCondition(condition, (node) => bindExpression(node, COORDINATE_NAMES, scope));
}

/** Returns undefined unless the equation is linear in `unknownName`, with a constant coefficient. */
function solveEquation({ left, right }: Equation, unknownName: string): ExpressionNode | undefined {
  if (isVariable(left, unknownName) && !hasVariable(right, unknownName)) return right;

  const difference = subtractNodes(left, right);
  const coefficient = getLinearCoefficient(difference, unknownName);
  if (coefficient === 0 || !Number.isFinite(coefficient)) return undefined;

  const remainder = substituteVariables(difference, { [unknownName]: ZERO });
  return createBinary('/', remainder, createNumber(-coefficient));
}

/** Returns an explicit curve where possible, as for 2x + y = 10: it plots faster and better. */
export function createEquationCurve(
  equation: Equation,
  restriction: Condition,
  scope: Scope = EMPTY_SCOPE,
): ExplicitCurve | ImplicitCurve {
  const left = bindExpression(equation.left, COORDINATE_NAMES, scope);
  const right = bindExpression(equation.right, COORDINATE_NAMES, scope);
  const condition = bindCondition(restriction, scope);
  for (const variableName of COORDINATE_NAMES) {
    const unknownName = getOtherCoordinateName(variableName);
    const solution = solveEquation({ left, right }, unknownName);
    if (solution === undefined) continue;

    const domain = mapCondition(condition, (node) =>
      substituteVariables(node, { [unknownName]: solution }),
    );
    return { kind: 'explicit', variableName, expression: applyRestriction(solution, domain) };
  }
  return { kind: 'implicit', expression: applyRestriction(subtractNodes(left, right), condition) };
}

export function createParametricCurve(
  { variableName, x, y, range }: Omit<ParametricCurve, 'kind'>,
  scope: Scope,
): ParametricCurve {
  return {
    kind: 'parametric',
    variableName,
    x: bindExpression(x, [variableName], scope),
    y: bindExpression(y, [variableName], scope),
    range,
  };
}

export function createPolarCurve(
  radius: ExpressionNode,
  range: Interval,
  scope: Scope,
): ParametricCurve {
  const angle = createVariable('θ');
  const x = createBinary('*', radius, createCall('cos', angle));
  const y = createBinary('*', radius, createCall('sin', angle));
  return createParametricCurve({ variableName: angle.name, x, y, range }, scope);
}

export function createRegion(
  comparisons: Condition,
  restriction: Condition,
  scope: Scope,
): RegionDefinition {
  return {
    kind: 'region',
    comparisons: bindCondition(comparisons, scope),
    restriction: bindCondition(restriction, scope),
  };
}
