import { formatPolyline } from './pathData';

test('formats coordinates as integer tenths of a pixel', () => {
  expect(
    formatPolyline([
      { x: 1.26, y: -3 },
      { x: 0, y: 40 },
    ]),
  ).toBe('M13 -30L0 400');
});

test.each([NaN, Infinity, -Infinity, 1e300])('formats the coordinate %d as an integer', (x) => {
  expect(formatPolyline([{ x, y: 0 }])).toMatch(/^M-?\d+ 0L-?\d+ 0$/);
});
