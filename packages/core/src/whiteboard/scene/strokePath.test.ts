import { range } from 'd3-array';
import { getPointBounds } from '../../math/bounds';
import { createTestStroke, tracePath } from '../test/testItems';
import { formatStrokePath } from './strokePath';

test('curves through the midpoints between samples, from the first sample to the last', () => {
  const pathData = formatStrokePath(createTestStroke('stroke', '0,0 20,0 20,40'), 1);

  expect(tracePath(pathData).map(({ x, y }) => `${Math.round(x)},${y}`)).toEqual([
    '0,0',
    '10,0',
    '20,20',
    '20,40',
  ]);
});

test('passes through a repeated sample, which marks a corner', () => {
  const pathData = formatStrokePath(createTestStroke('stroke', '0,0 20,0 20,0 20,40'), 1);

  expect(tracePath(pathData)).toContainEqual({ x: 20, y: 0 });
});

test.each([
  [0, 4],
  [0.5, 10],
  [1, 16],
])('draws a 10-unit pen at pressure %d as %d units wide', (pressure, expectedWidth) => {
  const path = range(0, 200, 10)
    .map((x) => `${x},0,${pressure}`)
    .join(' ');

  const outline = tracePath(formatStrokePath(createTestStroke('stroke', path, { width: 10 }), 1));

  const { yMin, yMax } = getPointBounds(outline);
  expect(yMax - yMin).toBeCloseTo(expectedWidth, 0);
});
