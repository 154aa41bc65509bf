import { plotCurve } from './plotCurve';
import {
  createViewport,
  getDistanceToPlotPx,
  parseParametricCurve,
  plotEquation,
} from './test/plotFixtures';

const VIEWPORT = createViewport();

function getDistancePx(source: string, [x, y]: number[], viewport = VIEWPORT) {
  return getDistanceToPlotPx({ x, y }, plotEquation(source, viewport), viewport);
}

describe('an explicit curve', () => {
  test.each([
    ['y=abs(x-1)/(x-1)', 2],
    ['y=1/(x^2-4)', 3],
    ['y=floor(x/4)', 6],
    ['y={x<1: x, x+0.2}', 2],
    ['y=5000x', 1],
    ['y=(x^2-9)/(x-3)', 1],
    ['y=x^(1/11)', 1],
  ])('%s has %i branches', (source, expected) => {
    expect(plotEquation(source)).toHaveLength(expected);
  });

  test.each([
    ['a domain end', 'y=sqrt(x-1.234)', [1.234, 0]],
    ['a cusp', 'y=5abs(x-0.77)^0.2', [0.77, 0]],
    ['a narrow peak', 'y=7e^(-1000000(x-2.013)^2)', [2.013, 7]],
    ['a narrow domain', 'y=2000sqrt(0.000004-(x-3.31)^2)', [3.31, 4]],
    ['a narrow dip from off screen', 'y=1000000(x-1.013)^2-3', [1.013, -3]],
    ['a weak pole', 'y=x+0.0001/(x-2.31)', [2.31, -9]],
    ['a function of y', 'x=y^2-4', [5, -3]],
  ])('reaches %s', (_name, source, point) => {
    expect(getDistancePx(source, point)).toBeLessThan(1);
  });

  test('follows a logarithm beyond the range of double precision', () => {
    const tallViewport = createViewport({ yMin: -500 });

    expect(getDistancePx('y=ln(x-3)', [3, -499], tallViewport)).toBeLessThan(1);
  });

  test('has no spike where cancellation spoils its values', () => {
    expect(getDistancePx('y=10(1-cos(x))/x^2', [0, 2])).toBeGreaterThan(20);
  });

  test('obeys a restriction on its value', () => {
    expect(getDistancePx('y=x{y>0}', [-1, -1])).toBeGreaterThan(20);
  });
});

describe('an implicit curve', () => {
  test('a circle is one closed polyline', () => {
    const [polyline, ...others] = plotEquation('x^2+y^2=36');

    expect([polyline.at(-1), others]).toEqual([polyline[0], []]);
  });

  test.each([
    ['a loop inside one coarse cell', '(x-2.19)^2+(y-1.41)^2=0.01', [2.29, 1.41]],
    ['an isolated point', 'y^2=(x-1.1)^2(x-4)', [1.1, 0]],
    ['a squared factor', '(x^2+y^2-25)^2=0', [3, 4]],
    ['a curve with no sign change', 'cos(x+y)=1', [3.3, -3.3]],
    ['the edge of its domain', 'sqrt(x-0.01)+sqrt(y-0.01)=3', [9, 0.01]],
    ['a branch beside a pole', 'y^2=1/(x-0.33)', [0.34, -10]],
    ['the tip of a thin cusp', '(y-x/3)^2=x^5/4000', [0.2, 0.067]],
  ])('reaches %s', (_name, source, point) => {
    expect(getDistancePx(source, point)).toBeLessThan(1.5);
  });

  test.each([
    ['a pole', 'y^3=1/(x-2)', [2, 0]],
    ['a jump', 'floor(x)=y^3', [1, 0.5]],
    ['a factor outside the domain', 'sqrt(x)(y^3-8)=0', [-3, 2]],
    ['a restricted part', 'x^2+y^2=25{y>0}', [0, -5]],
    ['a minimum above 0', 'x^2+y^2=-0.001', [0, 0]],
  ])('does not draw %s', (_name, source, point) => {
    expect(getDistancePx(source, point)).toBeGreaterThan(5);
  });
});

test('a parametric curve is not joined across a pole', () => {
  const hyperbola = parseParametricCurve('sec(t)', 'tan(t)');

  const polylines = plotCurve(hyperbola, VIEWPORT, 'rest');

  expect(getDistanceToPlotPx({ x: 0, y: 0 }, polylines, VIEWPORT)).toBeCloseTo(20, 0);
});

test.each([
  ['the top of a narrow resonance peak', 'y=2/(1+3E8(x-0.736)^2)', { x: 0.736, y: 2 }],
  ['the top of a narrow pulse', 'y=8/cosh(9000(x+1.771))', { x: -1.771, y: 8 }],
  ['the top of a high power of a wave', 'y=8sin(x)^2000000', { x: Math.PI / 2, y: 8 }],
  ['an ellipse that is thinner than a pixel', 'x^2/25+(y-0.325)^2/0.0001=1', { x: 4, y: 0.325 }],
])('%s is drawn', (_name, source, point) => {
  expect(getDistanceToPlotPx(point, plotEquation(source), createViewport())).toBeLessThan(1);
});
