import { UNARY_FUNCTIONS } from '../builtInFunctions';
import type { TokenValue } from './token';

/** Names that are also likely products, such as `xi` and `eta`, are left out. */
const GREEK_LETTERS = {
  alpha: 'α',
  beta: 'β',
  gamma: 'γ',
  delta: 'δ',
  epsilon: 'ε',
  theta: 'θ',
  lambda: 'λ',
  mu: 'μ',
  rho: 'ρ',
  sigma: 'σ',
  tau: 'τ',
  phi: 'φ',
  psi: 'ψ',
  omega: 'ω',
};

const FUNCTION_NAMES = [...Object.keys(UNARY_FUNCTIONS), 'min', 'max', 'mod', 'pow', 'nthroot'];

const FUNCTION_ALIASES = {
  arcsin: 'asin',
  arccos: 'acos',
  arctan: 'atan',
  arcsec: 'asec',
  arccsc: 'acsc',
  arccot: 'acot',
  arcsinh: 'asinh',
  arccosh: 'acosh',
  arctanh: 'atanh',
  arsinh: 'asinh',
  arcosh: 'acosh',
  artanh: 'atanh',
  cosec: 'csc',
  cosech: 'csch',
  lg: 'log',
  sgn: 'sign',
  ceiling: 'ceil',
  // Spellings in continental European and Latin American textbooks.
  sen: 'sin',
  tg: 'tan',
  ctg: 'cot',
  cotg: 'cot',
  arcsen: 'asin',
  arctg: 'atan',
  arcctg: 'acot',
};

type NameEntry = readonly [spelling: string, value: TokenValue];

/** Keyed by lower-case spelling. */
export const BUILT_IN_NAMES: ReadonlyMap<string, TokenValue> = new Map([
  ['pi', { kind: 'constant', name: 'pi' }],
  ['π', { kind: 'constant', name: 'pi' }],
  ['e', { kind: 'constant', name: 'e' }],
  ...['x', 'y', 'z'].map((name): NameEntry => [name, { kind: 'variable', name }]),
  ...Object.entries(GREEK_LETTERS).map(([spelling, name]): NameEntry => [
    spelling,
    { kind: 'variable', name },
  ]),
  ...FUNCTION_NAMES.map((name): NameEntry => [name, { kind: 'builtInFunction', name }]),
  ...Object.entries(FUNCTION_ALIASES).map(([spelling, name]): NameEntry => [
    spelling,
    { kind: 'builtInFunction', name },
  ]),
]);
