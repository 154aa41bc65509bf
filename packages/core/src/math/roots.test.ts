import { findRoots } from './roots';

const SEARCH = { range: { min: -4, max: 4 }, intervalCount: 100 };

test.each([
  ['sign changes', Math.sin, [-Math.PI, 0, Math.PI]],
  ['a tangential root', (x) => x * x - 2.2 * x + 1.21, [1.1]],
  ['a triple root', (x) => x ** 3 - 3 * x ** 2 + 3 * x - 1, [1]],
  ['two roots within one interval', (x) => (x - 1) * (x - 1.01), [1, 1.01]],
  ['roots at the ends of the domain', (x) => Math.sqrt(2 - x * x), [-Math.SQRT2, Math.SQRT2]],
  ['roots at the ends of the range', (x) => x * x - 16, [-4, 4]],
])('finds %s', (_name, evaluate, expected) => {
  const roots = findRoots({ ...SEARCH, evaluate });

  expect(roots).toEqual(expected.map((root) => expect.closeTo(root, 12)));
});

test.each([
  ['a pole', (x) => 1 / (x - 0.3)],
  ['a jump', (x) => Math.floor(x) + 0.5],
  ['a minimum just above 0', (x) => x * x + 1e-10],
  ['an interval of zeros', (x) => Math.max(x, 0)],
  ['rounding noise', (x) => Math.sin(x) ** 2 + Math.cos(x) ** 2 - 1],
  ['a wave that is too fast to sample', (x) => Math.sin(1000 * x)],
])('finds no root at %s', (_name, evaluate) => {
  expect(findRoots({ ...SEARCH, evaluate })).toEqual([]);
});

test('a derivative locates a tangential root to machine precision', () => {
  const search = { ...SEARCH, evaluate: (x) => Math.sin(x) - 1, evaluateDerivative: Math.cos };

  expect(findRoots(search)).toEqual([expect.closeTo(Math.PI / 2, 14)]);
});
