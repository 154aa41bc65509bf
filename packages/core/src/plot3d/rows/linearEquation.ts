import { bindExpression } from '../../expression/bind';
import { compileExpression } from '../../expression/compile';
import { isCoordinateName } from '../../expression/coordinates';
import type { Scope } from '../../expression/scope';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { listVariableNames } from '../../expression/traverse';
import { getLinearCoefficient } from '../../plot/linearForm';
import { createPlane, type Plane } from '../space/plane';
import { AXIS_NAMES, isFinitePoint3, mapAxes, type Vector3 } from '../space/vector3';

/** In the domain of most functions, and unlikely to make a coefficient 0. */
const GENERIC_PARAMETER_VALUE = Math.SQRT1_2;

function getCoefficients(field: ExpressionNode, scope: Scope): Vector3 {
  const closedField = bindExpression(field, AXIS_NAMES, scope);
  return mapAxes((axis) => getLinearCoefficient(closedField, axis));
}

/** Whether `field` is linear in x, y and z whatever the sliders' values are. */
export function isLinear(field: ExpressionNode): boolean {
  const names = listVariableNames([field]).filter((name) => !isCoordinateName(name));
  const values = Object.fromEntries(names.map((name) => [name, GENERIC_PARAMETER_VALUE]));
  const scope: Scope = { values, angleUnit: 'radians' };
  return isFinitePoint3(getCoefficients(field, scope));
}

/** The plane `field` = 0. Returns undefined when every coefficient is 0 or one is undefined. */
export function evaluateLinearEquation(field: ExpressionNode, scope: Scope): Plane | undefined {
  const coefficients = getCoefficients(field, scope);
  return createPlane(coefficients, -compileExpression(field, AXIS_NAMES, scope)(0, 0, 0));
}
