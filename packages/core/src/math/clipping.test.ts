import { clipLineRange, clipPolygon, clipPolyline } from './clipping';

const BOUNDS = { xMin: 0, xMax: 10, yMin: 0, yMax: 10 };

function parsePoints(text: string) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

test.each([
  ['keeps a polyline that is inside', '1,1 5,5 9,1', ['1,1 5,5 9,1']],
  ['keeps a single point', '3,3', ['3,3']],
  ['cuts a segment with both ends outside', '-5,5 15,5', ['0,5 10,5']],
  ['splits a polyline that leaves and returns', '2,5 4,15 6,5', ['2,5 3,10', '5,10 6,5']],
  ['drops a segment that passes a corner', '-5,1 1,-5', []],
])('clipPolyline %s', (_name, polyline, expected) => {
  expect(clipPolyline(parsePoints(polyline), BOUNDS)).toEqual(expected.map(parsePoints));
});

test('clipLineRange ends a ray at the bounds', () => {
  const ray = { min: 0, max: Infinity };

  expect(clipLineRange({ x: 4, y: 4 }, { x: 2, y: 0 }, ray, BOUNDS)).toEqual({ min: 0, max: 3 });
});

test('clipPolygon adds the corner that a polygon covers', () => {
  const vertices = clipPolygon(parsePoints('-4,-4 12,-4 -4,12'), BOUNDS);

  expect(new Set(vertices)).toEqual(new Set(parsePoints('0,0 8,0 0,8')));
});
