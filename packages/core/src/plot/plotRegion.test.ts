import { plotRegion } from './plotRegion';
import { createViewport, getDistanceToPlotPx, isShaded, parseRegion } from './test/plotFixtures';

const VIEWPORT = createViewport();

describe.each(['rest', 'interactive'])('at %s quality', (quality) => {
  test.each([
    ['y<x^2', { x: 3, y: 1 }, { x: 0, y: 1 }],
    ['3-2y>=x', { x: 0, y: 1 }, { x: 0, y: 2 }],
    ['x>y^2', { x: 5, y: 1 }, { x: 5, y: 3 }],
    ['y<50', { x: 9, y: 9 }, { x: 0, y: 60 }],
    ['y<ln(x)', { x: 1, y: -5 }, { x: -1, y: -5 }],
    ['y<2{0<x<3}', { x: 1, y: -5 }, { x: 4, y: -5 }],
    ['y<x{y>0}', { x: 5, y: 1 }, { x: 5, y: -1 }],
    ['4<x^2+y^2<25', { x: 3, y: 0 }, { x: 1, y: 0 }],
    ['x^2+y^2>4', { x: -9.9, y: 9.9 }, { x: 0, y: 0 }],
    ['0^x<1', { x: 1, y: 0 }, { x: -1, y: 0 }],
    ['1/x+1/y<1', { x: -0.2, y: 5 }, { x: 0.2, y: 5 }],
  ])('%s shades %j and not %j', (source, insidePoint, outsidePoint) => {
    const { polygons } = plotRegion(parseRegion(source), VIEWPORT, quality);

    expect(isShaded(insidePoint, polygons, VIEWPORT)).toBe(true);
    expect(isShaded(outsidePoint, polygons, VIEWPORT)).toBe(false);
  });
});

test('a boundary of a chain stops where the other comparison fails', () => {
  const [lowerBoundary] = plotRegion(parseRegion('0<y<4-x^2'), VIEWPORT, 'rest').curves;

  const distancePx = getDistanceToPlotPx({ x: 3, y: 0 }, lowerBoundary.polylines, VIEWPORT);

  expect(distancePx).toBeCloseTo(20, 0);
});
