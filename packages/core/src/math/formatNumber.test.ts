import { formatComputedNumber, formatFixed, formatNumber } from './formatNumber';

test.each([
  [0.1 + 0.2, '0.3'],
  [-2.5, '−2.5'],
  [-0, '0'],
  [6.626e-34, '6.626×10⁻³⁴'],
  [3e12, '3×10¹²'],
  [NaN, 'undefined'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [2, '2.00'],
  [-1.239, '−1.24'],
  [-0.001, '0.00'],
  [Infinity, 'undefined'],
])('formatFixed(%d, 2) is %s', (value, expected) => {
  expect(formatFixed(value, 2)).toBe(expected);
});

test('formatComputedNumber shows rounding error around zero as 0', () => {
  expect(formatComputedNumber(Math.sin(Math.PI))).toBe('0');
});
