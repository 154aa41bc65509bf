import { getModulo } from '../math/scalar';
import { getFactorial } from './factorial';
import type { BinaryFunctionName, UnaryFunctionName } from './syntaxTree';

/** Angles are in radians. */
export const UNARY_FUNCTIONS: Readonly<Record<UnaryFunctionName, (x: number) => number>> = {
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  sec: (x) => 1 / Math.cos(x),
  csc: (x) => 1 / Math.sin(x),
  cot: (x) => 1 / Math.tan(x),
  asin: Math.asin,
  acos: Math.acos,
  atan: Math.atan,
  asec: (x) => Math.acos(1 / x),
  acsc: (x) => Math.asin(1 / x),
  acot: (x) => Math.atan2(1, x),
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  sech: (x) => 1 / Math.cosh(x),
  csch: (x) => 1 / Math.sinh(x),
  coth: (x) => 1 / Math.tanh(x),
  asinh: Math.asinh,
  acosh: Math.acosh,
  atanh: Math.atanh,
  ln: Math.log,
  log: Math.log10,
  exp: Math.exp,
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  abs: Math.abs,
  floor: Math.floor,
  ceil: Math.ceil,
  // Halves round away from zero, as taught in school. Math.round(-2.5) is -2.
  round: (x) => Math.sign(x) * Math.round(Math.abs(x)),
  sign: Math.sign,
  factorial: getFactorial,
};

export const BINARY_FUNCTIONS: Readonly<
  Record<BinaryFunctionName, (a: number, b: number) => number>
> = {
  logBase: (base, x) => (base > 0 && base !== 1 ? Math.log2(x) / Math.log2(base) : NaN),
  mod: getModulo,
  min: Math.min,
  max: Math.max,
};

const TRIGONOMETRIC_FUNCTIONS: ReadonlySet<string> = new Set([
  'sin',
  'cos',
  'tan',
  'sec',
  'csc',
  'cot',
]);

export function isUnaryFunctionName(name: string): name is UnaryFunctionName {
  return Object.prototype.hasOwnProperty.call(UNARY_FUNCTIONS, name);
}

/** Whether the function's argument is an angle. */
export function isTrigonometric(name: UnaryFunctionName): boolean {
  return TRIGONOMETRIC_FUNCTIONS.has(name);
}

/** Whether the function's value is an angle. */
export function isInverseTrigonometric(name: UnaryFunctionName): boolean {
  return name.startsWith('a') && TRIGONOMETRIC_FUNCTIONS.has(name.slice(1));
}
