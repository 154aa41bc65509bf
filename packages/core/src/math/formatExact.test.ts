import { formatExactNumber } from './formatExact';

test.each([
  [8 / 3, '8/3'],
  [Math.PI, 'π'],
  [(-11 * Math.PI) / 6, '−11π/6'],
  [Math.SQRT2, '√2'],
  [Math.sqrt(12), '2√3'],
  [Math.sin(Math.PI / 3), '√3/2'],
  [(1 - Math.sqrt(5)) / 2, '(1 − √5)/2'],
  [2 + Math.sqrt(3), '2 + √3'],
  [-1 / Math.E, '−1/e'],
  [Math.LN2, 'ln 2'],
])('%d has the exact form %s', (value, expected) => {
  expect(formatExactNumber(value)).toBe(expected);
});

test.each([
  [-0, '0'],
  [Math.sin(Math.PI), '0'],
  [2.625, '2.625'],
  [0.1 + 0.2, '0.3'],
  [3.1415926535, '3.14159'],
  [0.33333333, '0.333333'],
  [Math.sin(1), '0.841471'],
  [1000000.25, '1000000.25'],
  [NaN, 'undefined'],
])('%d reads as the decimal %s', (value, expected) => {
  expect(formatExactNumber(value)).toBe(expected);
});
