import type { Scope } from '../expression/compile';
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
import { hasVariable, substituteVariables } from '../expression/traverse';
import type { Interval } from '../math/interval';
import { getLinearCoefficient } from './linearForm';

/** `y = expression` when `variableName` is x, and `x = expression` when it is y. */
export interface ExplicitCurve {
  readonly kind: 'explicit';
  readonly variableName: 'x' | 'y';
  readonly expression: ExpressionNode;
  readonly scope: Scope;
}

export interface ParametricCurve {
  readonly kind: 'parametric';
  readonly variableName: string;
  readonly x: ExpressionNode;
  readonly y: ExpressionNode;
  readonly range: Interval;
  readonly scope: Scope;
}

/** The points at which `expression` is 0 and `restriction` holds. */
export interface ImplicitCurve {
  readonly kind: 'implicit';
  readonly expression: ExpressionNode;
  readonly restriction: Condition;
  readonly scope: Scope;
}

/** What the plotters take. The trees hold no calls of the document's functions. */
export type CurveDefinition = ExplicitCurve | ParametricCurve | ImplicitCurve;

/** The points at which both conditions hold. Only `comparisons` have drawn boundaries. */
export interface RegionDefinition {
  readonly kind: 'region';
  readonly comparisons: Condition;
  readonly restriction: Condition;
  readonly scope: Scope;
}

export type Equation = Pick<Comparison, 'left' | 'right'>;

export function createPolarCurve(
  radius: ExpressionNode,
  range: Interval,
  scope: Scope,
): ParametricCurve {
  const angle = createVariable('θ');
  return {
    kind: 'parametric',
    variableName: angle.name,
    x: createBinary('*', radius, createCall('cos', angle)),
    y: createBinary('*', radius, createCall('sin', angle)),
    range,
    scope,
  };
}

/** Returns undefined unless the equation is linear in `unknownName`, with a constant coefficient. */
function solveEquation(
  { left, right }: Equation,
  unknownName: string,
  scope: Scope,
): ExpressionNode | undefined {
  if (isVariable(left, unknownName) && !hasVariable(right, unknownName)) return right;

  const difference = createBinary('-', left, right);
  const coefficient = getLinearCoefficient(difference, unknownName, scope);
  if (coefficient === 0 || !Number.isFinite(coefficient)) return undefined;

  const remainder = substituteVariables(difference, { [unknownName]: createNumber(0) });
  return createBinary('/', remainder, createNumber(-coefficient));
}

/** Returns an explicit curve where possible, as for 2x + y = 10: it plots faster and better. */
export function createEquationCurve(
  equation: Equation,
  restriction: Condition,
  scope: Scope,
): ExplicitCurve | ImplicitCurve {
  for (const variableName of ['x', 'y'] as const) {
    const unknownName = variableName === 'x' ? 'y' : 'x';
    const solution = solveEquation(equation, unknownName, scope);
    if (solution === undefined) continue;

    const restricted = applyRestriction(solution, restriction);
    const expression = substituteVariables(restricted, { [unknownName]: solution });
    return { kind: 'explicit', variableName, expression, scope };
  }
  const expression = createBinary('-', equation.left, equation.right);
  return { kind: 'implicit', expression, restriction, scope };
}
