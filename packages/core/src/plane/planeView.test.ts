import { getWorldBounds, view2dSchema } from '../math/viewport';
import { findAxisRangeError, fitViewToData, fitViewToFigure } from './planeView';

const SIZE = { width: 400, height: 200 };

test('fits data with 30% of its extent on each side', () => {
  const view = fitViewToData({ xMin: 0, xMax: 10, yMin: 100, yMax: 600 }, SIZE);

  expect(getWorldBounds({ ...view, ...SIZE })).toEqual({
    xMin: expect.closeTo(-3),
    xMax: expect.closeTo(13),
    yMin: expect.closeTo(-50),
    yMax: expect.closeTo(750),
  });
});

test.each([0, 3, 1e-300, 1e300])('fitting the single point (%d, 0) gives a valid view', (x) => {
  const view = fitViewToData({ xMin: x, xMax: x, yMin: 0, yMax: 0 }, SIZE);

  expect(view2dSchema.safeParse(view).success).toBe(true);
});

test('fits a figure with equal scales', () => {
  const view = fitViewToFigure({ xMin: 0, xMax: 1, yMin: 0, yMax: 10 }, SIZE);

  expect([view.scaleX, view.scaleY]).toEqual([200 / 16, 200 / 16]);
});

test.each([
  { min: -5, max: 5, expected: undefined },
  { min: 0, max: 1e-33, expected: undefined },
  { min: 2, max: 2, expected: 'Max must be greater than min.' },
  { min: 1, max: 1 + 1e-13, expected: 'Min and max are too close together to draw.' },
  { min: 0, max: 1e50, expected: 'Use numbers between −10⁴⁰ and 10⁴⁰.' },
])('the error for the range $min to $max is $expected', ({ min, max, expected }) => {
  expect(findAxisRangeError({ min, max })).toBe(expected);
});
