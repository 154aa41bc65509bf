import { evaluateExpression } from './compile';
import { defineFunction, expandFunctionCalls } from './functionTable';
import { createNumber } from './syntaxTree';
import { parseTree } from './test/parseTree';

function evaluateDerivative(source: string, x: number, derivativeOrder = 1) {
  const functions = new Map([['f', defineFunction(['x'], parseTree(source))]]);
  const call = { kind: 'userCall', name: 'f', derivativeOrder, operands: [createNumber(x)] };
  return evaluateExpression(expandFunctionCalls(call, functions, 'radians').value);
}

test.each([
  ['x|x|', 0, 0],
  ['(x-2)|x-2|+3x', 2, 3],
  ['x/(1+|x|)', 0, 1],
  ['5000|x|^2', 0, 0],
  ['|x|^1.5', 0, 0],
  ['x^2sign(x)', 0, 0],
  ['x*cbrt(x)', 0, 0],
])('at %s with x = %d, the slope is %d although one part has none', (source, x, expected) => {
  expect(evaluateDerivative(source, x)).toBeCloseTo(expected, 12);
});

test.each([
  ['|x|', 0],
  ['0.00001|x|', 0],
  ['x*sign(x)', 0],
  ['cbrt(x)cbrt(x)', 0],
  ['{x=1: 3, x}', 1],
])('%s has no slope at %d', (source, x) => {
  expect(evaluateDerivative(source, x)).toBeNaN();
});

test('x|x| has no second derivative at 0', () => {
  expect(evaluateDerivative('x|x|', 0, 2)).toBeNaN();
});
