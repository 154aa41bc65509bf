import type { AngleUnit } from '../../expression/angleUnit';
import { isTrigonometric } from '../../expression/builtInFunctions';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { containsNode, hasVariable } from '../../expression/traverse';
import { formatExactNumber } from '../../math/formatExact';
import { formatComputedNumber, MINUS_SIGN } from '../../math/formatNumber';
import {
  getOtherCoordinateName,
  type CoordinateName,
  type CurveDefinition,
} from '../../plot/curveDefinition';
import type { LineEquation } from '../../plot/lineEquation';

export type UnitSymbol = '' | '°';

const DEGREE_DIGIT_COUNT = 6;

function isUsedAsAngle(tree: ExpressionNode, name: CoordinateName): boolean {
  return containsNode(
    tree,
    (node) => node.kind === 'call' && isTrigonometric(node.name) && hasVariable(node.operand, name),
  );
}

/** In degree mode, the x of y = sin x is in degrees, and the x of y = x² is a plain number. */
export function getUnitSymbol(
  curve: CurveDefinition,
  name: CoordinateName,
  angleUnit: AngleUnit,
): UnitSymbol {
  if (angleUnit === 'radians' || curve.kind === 'parametric') return '';
  return isUsedAsAngle(curve.expression, name) ? '°' : '';
}

export function formatCoordinate(value: number, unitSymbol: UnitSymbol): string {
  return unitSymbol === ''
    ? formatExactNumber(value)
    : formatComputedNumber(value, DEGREE_DIGIT_COUNT) + unitSymbol;
}

/** Brackets a number that would read wrongly beside a variable or after a minus sign. */
function formatOperand(magnitude: number, ambiguousPattern: RegExp): string {
  const text = formatExactNumber(magnitude);
  return ambiguousPattern.test(text) ? `(${text})` : text;
}

/** Returns "x = π/2", "y = 1" or "y = 2x − 3". `unitSymbol` is that of the subject. */
export function formatLineEquation(
  { subject, slope, intercept }: LineEquation,
  unitSymbol: UnitSymbol,
): string {
  if (slope === 0) return `${subject} = ${formatCoordinate(intercept, unitSymbol)}`;

  const coefficient = formatOperand(Math.abs(slope), /[ /√×]/).replace(/^1$/, '');
  const term = `${slope < 0 ? MINUS_SIGN : ''}${coefficient}${getOtherCoordinateName(subject)}`;
  if (intercept === 0) return `${subject} = ${term}`;

  const operator = intercept < 0 ? MINUS_SIGN : '+';
  return `${subject} = ${term} ${operator} ${formatOperand(Math.abs(intercept), /^[^(]* [+−] /)}`;
}
