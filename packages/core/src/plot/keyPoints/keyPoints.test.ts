import fc from 'fast-check';
import { plotCurve } from '../plotCurve';
import { createViewport, matchPoint, parseCurve, parseParametricCurve } from '../test/plotFixtures';
import {
  arbitraryRationalFunction,
  arbitraryRoot,
  formatPolynomial,
  matchNumbers,
} from '../test/polynomials';
import { findKeyPoints } from './keyPoints';

const VIEWPORT = createViewport({ xMin: -4.5, xMax: 4.5 });

/** Returns the first curve's key points of one kind, from left to right. */
function findPoints(kind: string, ...curves) {
  const [selected, ...others] = curves.map((curve) => ({
    curve,
    polylines: plotCurve(curve, VIEWPORT, 'rest'),
  }));
  return findKeyPoints([selected], others, VIEWPORT, 'rest')
    .filter(({ kinds }) => kinds.includes(kind))
    .map(({ point }) => point)
    .sort((a, b) => a.x - b.x);
}

function findRootPositions(source: string) {
  return findPoints('root', parseCurve(source)).map(({ x }) => x);
}

test.each([
  ['y=x*e^(-x)', 'maximum', 1, 1 / Math.E],
  ['y=abs(x-1)-2', 'minimum', 1, -2],
  ['y=x^4-4x^3+6x^2-4x', 'minimum', 1, -1],
  ['y=sin(x)-1', 'root', Math.PI / 2, 0],
  ['y=e^(10x)-10^11', 'root', 1.1 * Math.LN10, 0],
  ['y=sqrt(x+2)', 'root', -2, 0],
  ['y=2^x+1', 'yIntercept', 0, 2],
  ['y=27x^3-27x^2+9x-1', 'root', 1 / 3, 0],
  ['(y-1)^2=4x', 'turningPoint', 0, 1],
  ['x=y^2-3', 'xIntercept', -3, 0],
  ['(x-1)^2+y^2/4=1', 'maximum', 1, 2],
])('%s has one %s, at (%d, %d)', (source, kind, x, y) => {
  expect(findPoints(kind, parseCurve(source))).toEqual([matchPoint(x, y)]);
});

test.each([
  ['y=x^3', 'minimum', 'an inflection'],
  ['y=sin(x)/x', 'maximum', 'a hole'],
  ['y={x<1: x, 5-x}', 'minimum', 'a jump'],
  ['y=x{x>0}', 'root', 'an excluded end'],
  ['y=1/(x-1)', 'root', 'a pole'],
  ['y={x<0: x^2, x+1}', 'root', 'the open side of a jump'],
  ['y=1/x-1/sin(x)', 'root', 'a hole on the axis'],
  ['y={x=0: 2, x}', 'root', 'a displaced point'],
  ['y=log_x(2)', 'root', 'a slow limit'],
  ['y=x*e^(1/x)', 'root', 'a value that underflows'],
])('%s has no %s at %s', (source, kind) => {
  expect(findPoints(kind, parseCurve(source))).toEqual([]);
});

test.each([
  ['y=ln(x)', 'y=x-1', 1, 0],
  ['y=cos(2x)', 'y=1-2x^2+2x^4/3', 0, 1],
  ['y=x^2', 'x=1.5', 1.5, 2.25],
  ['x^2+y^2=2', 'x+y=2', 1, 1],
  ['x^2+y^2=2', '(x-2)^2+(y-2)^2=2', 1, 1],
  ['x^2+y^2=25', 'x*y=12{0<x<y}', 3, 4],
])('%s meets %s only at (%d, %d)', (selected, other, x, y) => {
  const points = findPoints('intersection', parseCurve(selected), parseCurve(other));

  expect(points).toEqual([matchPoint(x, y)]);
});

test('a line through the open side of a jump does not meet the curve', () => {
  const curves = ['y=1', 'y={x<0: 1-x^2, x+2}'].map(parseCurve);

  expect(findPoints('intersection', ...curves)).toEqual([]);
});

test('two parametric curves meet where they cross', () => {
  const circle = parseParametricCurve('5cos(t)', '5sin(t)');
  const ray = parseParametricCurve('3t', '4t');

  expect(findPoints('intersection', circle, ray)).toEqual([matchPoint(3, 4)]);
});

test.each([
  ['y=sin(2x)', 'y=2sin(x)cos(x)'],
  ['x^2+y^2=1', '3x^2+3y^2=3'],
])('the coincident curves %s and %s have no intersection points', (selected, other) => {
  expect(findPoints('intersection', parseCurve(selected), parseCurve(other))).toEqual([]);
});

test('a random polynomial has each of its simple and double roots once, and no others', () => {
  const arbitraryRoots = fc.uniqueArray(arbitraryRoot, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(arbitraryRoots, fc.nat(2), (roots, doubleRootCount) => {
      const polynomial = formatPolynomial([...roots, ...roots.slice(0, doubleRootCount)]);

      expect(findRootPositions(`y=${polynomial}`)).toEqual(matchNumbers(roots));
    }),
  );
});

test('a random rational function has each of its roots once, and none at a hole or a pole', () => {
  fc.assert(
    fc.property(arbitraryRationalFunction, ({ source, roots }) => {
      expect(findRootPositions(source)).toEqual(matchNumbers(roots));
    }),
  );
});

test('a jump of half a pixel is not taken for a minimum', () => {
  const plot = { curve: parseCurve('y={x<1: 1-x, x-0.975}'), polylines: [] };

  const keyPoints = findKeyPoints([plot], [], createViewport(), 'rest');

  expect(keyPoints.flatMap(({ kinds }) => kinds)).not.toContain('minimum');
});
