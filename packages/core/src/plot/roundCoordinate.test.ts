import { roundCoordinate } from './roundCoordinate';

test.each([
  [0.2987, 36, 0.3],
  [0.06149, 2900, 0.061],
  [312_345, 2e-5, 300_000],
])('%d at %d pixels per unit rounds to exactly %d', (value, scale, expected) => {
  expect(roundCoordinate(value, scale)).toBe(expected);
});
