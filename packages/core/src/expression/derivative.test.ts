import { UNARY_FUNCTIONS } from './builtInFunctions';
import { compileExpression } from './compile';
import { differentiateExpression } from './derivative';
import { parseTree } from './test/parseTree';

const STEP = 1e-6;
const SOURCES = [
  ...Object.keys(UNARY_FUNCTIONS).map((name) => `${name}(2x)`),
  'x^3-4x+1',
  'x^x',
  '3^-x',
  'x/(1+x^2)',
  'log_x 5',
  'mod(x^2, 0.07x)',
  'max(x, 1-x)min(x, 0.5)',
  '{x<0.5: x^2, 3x}',
];

function compileDerivative(source, angleUnit = 'radians') {
  const derivative = differentiateExpression(parseTree(source), 'x', angleUnit);
  return compileExpression(derivative, ['x'], { values: {}, angleUnit });
}

describe.each(['radians', 'degrees'])('in %s', (angleUnit) => {
  test.each(SOURCES)('the derivative of %s matches a central difference', (source) => {
    const getValue = compileExpression(parseTree(source), ['x'], { values: {}, angleUnit });
    const x = [0.3, 0.8].find((candidate) => Number.isFinite(getValue(candidate)));

    const slope = compileDerivative(source, angleUnit)(x);

    expect(slope).toBeCloseTo((getValue(x + STEP) - getValue(x - STEP)) / (2 * STEP), 5);
  });
});

test.each([
  ['ln x', -1],
  ['|x|', 0],
  ['floor(x)', 2],
  ['x|floor(x)|', 0],
  ['(x+1)|x|', 0],
  ['cbrt(x)cbrt(x)', 0],
  ['x^2 {x>0}', -1],
])('%s has no derivative at %d', (source, x) => {
  expect(compileDerivative(source)(x)).toBeNaN();
});

test('the derivative of an odd root is real for negative x', () => {
  expect(compileDerivative('x^(1/3)')(-8)).toBeCloseTo(1 / 12, 12);
});

test.each([
  ['x|x|', 0, 0],
  ['|x-2|(x-2)+3x', 3, 2],
  ['x/(1+|x|)', 1, 0],
  ['x*e^(-|x|)', 1, 0],
  ['x*cbrt(x)', 0, 0],
  ['|x|^1.5', 0, 0],
  ['cos(|x|)', 0, 0],
  ['x^2*sign(x)', 0, 0],
  ['floor(x)*(x-1)^2', 0, 1],
])('%s has the slope %d at %d, where one of its parts has none', (source, expected, x) => {
  expect(compileDerivative(source)(x)).toBeCloseTo(expected, 12);
});

test.each([
  ['x|x|', NaN],
  ['x^2|x|', 0],
  ['|x|^3', 0],
  ['|x|^2', 2],
  ['x*sqrt(4-x)', -0.5],
])('the second derivative of %s at 0 is %d', (source, expected) => {
  const firstDerivative = differentiateExpression(parseTree(source), 'x');

  const secondDerivative = differentiateExpression(firstDerivative, 'x');

  expect(compileExpression(secondDerivative, ['x'])(0)).toBe(expected);
});
