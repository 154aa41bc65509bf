import { createTraceDriver } from '@app/core/graph/analysis/test/traceDriver';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { toWorldPoint } from '@app/core/math/viewport';
import { plotRegion } from '@app/core/plot/plotRegion';
import {
  createViewport,
  getDistanceToPlotPx,
  isShaded,
  matchPoint,
  parseRegion,
  plotEquation,
} from '@app/core/plot/test/plotFixtures';

const VIEWPORT = createViewport();

test.each([5, 12, 37, 90, 200])(
  'the branches of y=sqrt((x-1)(x-2)) end on the axis at 1 and 2, in a view %d wide',
  (width) => {
    const viewport = createViewport({ xMin: -width / 2, xMax: width / 2 });

    const [leftBranch, rightBranch] = plotEquation('y=sqrt((x-1)(x-2))', viewport);

    const ends = [leftBranch.at(-1), rightBranch[0]].map((end) => toWorldPoint(viewport, end));
    expect(ends).toEqual([1, 2].map((x) => ({ x: expect.closeTo(x), y: expect.closeTo(0) })));
  },
);

test.each([2, -2])('x-sqrt(4-y^2)=0 reaches (0, %d)', (y) => {
  const polylines = plotEquation('x-sqrt(4-y^2)=0');

  expect(getDistanceToPlotPx({ x: 0, y }, polylines, VIEWPORT)).toBeLessThan(0.5);
});

test.each([
  [3, 2, true],
  [1, 0, true],
  [3, 0, false],
  [1, -2, false],
])('y>1/(x-2) shades (%d, %d): %s', (x, y, expected) => {
  const { polygons } = plotRegion(parseRegion('y>1/(x-2)'), VIEWPORT, 'rest');

  expect(isShaded({ x, y }, polygons, VIEWPORT)).toBe(expected);
});

test('y=e^x meets y=x+1 once, at (0, 1)', () => {
  const driver = createTraceDriver(createGraphContent(['y=e^x', 'y=x+1']));

  driver.tapPoint(2, Math.exp(2));

  expect(driver.listPoints('intersection')).toEqual([matchPoint(0, 1)]);
});

test('y=x^3-x has three roots, none counted twice', () => {
  const driver = createTraceDriver(createGraphContent(['y=x^3-x']));

  driver.tapPoint(2, 6);

  expect(driver.listPoints('root')).toEqual([-1, 0, 1].map((x) => matchPoint(x, 0)));
});
