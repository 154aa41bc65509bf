import fc from 'fast-check';
import { evaluateExpression } from './compile';
import { formatSource } from './formatSource';
import { arbitraryTree } from './test/arbitraryTree';
import { evaluateSource, parseStatementTree } from './test/parseTree';

test.each([
  'y=3(x-2)^2',
  'y=a*sin(2x)-1',
  'y=1/2*x',
  'y=-(x+1)/(x-1)',
  'y=cos(30°)',
  '0<y≤x{x<4}',
  'y={x<0: -x, 0≤x<1: 2, x^2}',
  'A=(1, v_{10})',
  "y=f''(x)",
])('prints %s as it was typed', (source) => {
  expect(formatSource(parseStatementTree(source, { functionNames: ['f'] }))).toBe(source);
});

test('printed text has the same value as its tree', () => {
  const values = { x: 0.7, a: -1.3, v_10: 2.1 };

  fc.assert(
    fc.property(arbitraryTree, (tree) => {
      const expected = evaluateExpression(tree, { values, angleUnit: 'radians' });

      expect(evaluateSource(formatSource(tree), values)).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});
