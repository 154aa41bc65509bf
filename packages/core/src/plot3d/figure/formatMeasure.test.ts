import { formatMeasure } from './formatMeasure';

test.each([
  [0, '0'],
  [23.999999999999996, '24'],
  [5.32181234, '5.3218'],
  [0.0012345678, '0.001235'],
  [(32 * Math.PI) / 3, '32π/3 ≈ 33.5103'],
  [3 * Math.sqrt(3), '3√3 ≈ 5.1962'],
  [4.23 * Math.sqrt(3), '7.3266'],
])('formats %d as %s', (value, text) => {
  expect(formatMeasure(value)).toBe(text);
});
