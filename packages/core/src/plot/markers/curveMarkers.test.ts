import fc from 'fast-check';
import { createViewport, matchPoint, parseCurve } from '../test/plotFixtures';
import { arbitraryRationalFunction, formatPolynomial, matchNumbers } from '../test/polynomials';
import { findCurveMarkers } from './curveMarkers';

const VIEWPORT = createViewport({ xMin: -4.5, xMax: 4.5 });

function findMarkers(source: string, viewport = VIEWPORT) {
  return findCurveMarkers(parseCurve(source), viewport, 'rest');
}

function listPoles({ asymptotes }) {
  return asymptotes.filter(({ subject }) => subject === 'x').map(({ intercept }) => intercept);
}

test.each([
  ['y=sin(x)/x', 0, 1],
  ['y=(x^2-2)/(x-sqrt(2))', Math.SQRT2, 2 * Math.SQRT2],
  ['y=(x-pi)/sin(x)', Math.PI, -1],
  ['y={x=1: 3, x}', 1, 1],
  ['x=(y^2-4)/(y-2)', 4, 2],
])('%s has a hole at (%d, %d)', (source, x, y) => {
  expect(findMarkers(source).holes).toEqual([matchPoint(x, y)]);
});

test('a hole keeps its value in a view so narrow that cancellation spoils the function', () => {
  const narrowViewport = createViewport({ xMin: -1e-4, xMax: 1e-4 });

  expect(findMarkers('y=(1-cos(x))/x^2', narrowViewport).holes).toEqual([matchPoint(0, 0.5)]);
});

test.each([
  ['y={x<1: x, x+1}', matchPoint(1, 1), matchPoint(1, 2)],
  ['y={x^3<=2: 0, 1}', matchPoint(Math.cbrt(2), 1), matchPoint(Math.cbrt(2), 0)],
  ['y=ceil(x/7)', matchPoint(0, 1), matchPoint(0, 0)],
  ['y=mod(x-0.1, 7)', matchPoint(0.1, 7), matchPoint(0.1, 0)],
  ['y=x^2{-1<x<=2}', matchPoint(-1, 1), matchPoint(2, 4)],
])('%s has one open and one closed circle', (source, openEnd, closedPoint) => {
  expect(findMarkers(source)).toMatchObject({ openEnds: [openEnd], closedPoints: [closedPoint] });
});

test.each([
  ['y=tan(x/2)', [-Math.PI, Math.PI]],
  ['y=ln(x-1)', [1]],
  ['y=1/(x^2-2x+1)', [1]],
  ['y=1/(27x^3-27x^2+9x-1)', [1 / 3]],
  ['y=e^(1/x)', [0]],
])('%s has vertical asymptotes at %j', (source, expected) => {
  expect(listPoles(findMarkers(source))).toEqual(matchNumbers(expected));
});

test.each([
  ['y=3+2^x', [[0, 3]]],
  [
    'y=e^x/(1+e^x)',
    [
      [0, 0],
      [0, 1],
    ],
  ],
  [
    'y=ln(1+e^x)',
    [
      [0, 0],
      [1, 0],
    ],
  ],
  ['y=5(1-e^(-x/1000))', [[0, 5]]],
  ['y=x^3/(2x^2+x+1)', [[0.5, -0.25]]],
  [
    'y=sqrt(x^2+1)/3',
    [
      [-1 / 3, 0],
      [1 / 3, 0],
    ],
  ],
])('%s has asymptotes with the slopes and intercepts %j', (source, expected) => {
  const { asymptotes } = findMarkers(source);

  expect(asymptotes.map(({ slope, intercept }) => [slope, intercept])).toEqual(expected);
});

test.each([
  'y=2x+1',
  'y=abs(x)',
  'y=sqrt(x)',
  'y=cbrt(x-1)+2',
  'y=x+sin(x)',
  'y=x+sqrt(x)',
  'y=ln(x^2+1)',
  'y=abs(sin(x))',
  'y={x<0: -x, x^2}',
  'x^2+xy+y^2=3',
  '(x-0.1)^2=3(y-0.7)^2',
  '(x/3+y/7)^2=x',
  'y=x^2+5e^(-1000000(x-2)^2)',
])('%s has no markers', (source) => {
  expect(Object.values(findMarkers(source)).flat()).toEqual([]);
});

test('the flat foot of a narrow peak is not taken for a hole', () => {
  expect(findMarkers('y=5e^(-1000000(x-2)^2)').holes).toEqual([]);
});

test.each([
  ['xy=1', { subject: 'y', slope: 0, intercept: 0 }],
  ['(x-1)(y-2)=3', { subject: 'x', slope: 0, intercept: 1 }],
  ['x^2/9-y^2/4=1', { subject: 'y', slope: -2 / 3, intercept: 0 }],
  ['(y-1)^2-4(x+2)^2=4', { subject: 'y', slope: 2, intercept: 5 }],
])('the hyperbola %s has the asymptote %j', (source, { subject, slope, intercept }) => {
  expect(findMarkers(source).asymptotes).toContainEqual({
    subject,
    slope: expect.closeTo(slope, 12),
    intercept: expect.closeTo(intercept, 12),
  });
});

test('a double pole at which the expanded denominator rounds to a non-zero value is found', () => {
  const source = `y=${formatPolynomial([11 / 3, -11 / 3])}/${formatPolynomial([10 / 3, 10 / 3, -11 / 3])}`;

  expect(listPoles(findMarkers(source))).toEqual(matchNumbers([10 / 3]));
});

test('a double pole of an expanded denominator has no closed circle', () => {
  const source = `y=${formatPolynomial([19 / 6, 4])}/${formatPolynomial([-7 / 3, -2, -7 / 3, 19 / 6, 4])}`;

  expect(findMarkers(source).closedPoints).toEqual([]);
});

test.each([
  [-5 / 2, -8 / 3],
  [23 / 6, 4],
  [11 / 3, 7 / 2],
])('an expanded triple pole at %d beside a hole at %d gives only those markers', (pole, hole) => {
  const source = `y=${formatPolynomial([hole])}/${formatPolynomial([pole, pole, pole, hole])}`;

  expect(findMarkers(source)).toMatchObject({
    holes: [{ x: expect.closeTo(hole, 6), y: expect.closeTo((hole - pole) ** -3, 3) }],
    openEnds: [],
    asymptotes: [{ subject: 'x', intercept: expect.closeTo(pole, 6) }, { subject: 'y' }],
  });
});

test('a triple pole is found when the round number beside it does not evaluate as a root', () => {
  const source = `y=1/${formatPolynomial([2, 4 / 3, 2, 2, -13 / 6])}`;

  expect(listPoles(findMarkers(source))).toEqual(matchNumbers([-13 / 6, 4 / 3, 2]));
});

test.each([50, 500])('a restricted step function keeps its circles in a view of ±%d', (radius) => {
  const wideViewport = createViewport({ xMin: -radius, xMax: radius });

  const { openEnds } = findMarkers('y=floor(x){0<=x<3}', wideViewport);

  expect(openEnds).toEqual([matchPoint(1, 0), matchPoint(2, 1), matchPoint(3, 2)]);
});

test('a jump of half a pixel is not taken for a hole', () => {
  expect(findMarkers('y=abs(x)/(80x)').holes).toEqual([]);
});

test('a moving curve keeps its vertical asymptotes', () => {
  const markers = findCurveMarkers(parseCurve('y=tan(x/2)+ln(x+4)'), VIEWPORT, 'interactive');

  expect(listPoles(markers)).toEqual(matchNumbers([-4, -Math.PI, Math.PI]));
});

describe('a random rational function', () => {
  test('has each of its holes once, and no others', () => {
    fc.assert(
      fc.property(arbitraryRationalFunction, ({ source, holes }) => {
        expect(findMarkers(source).holes.map(({ x }) => x)).toEqual(matchNumbers(holes));
      }),
    );
  });

  test('has each of its poles once, and no others', () => {
    fc.assert(
      fc.property(arbitraryRationalFunction, ({ source, poles }) => {
        expect(listPoles(findMarkers(source))).toEqual(matchNumbers(poles));
      }),
    );
  });

  test('has no jumps', () => {
    fc.assert(
      fc.property(arbitraryRationalFunction, ({ source }) => {
        expect(findMarkers(source)).toMatchObject({ openEnds: [], closedPoints: [] });
      }),
    );
  });

  test('has one end asymptote if it has a pole and grows no faster than x', () => {
    fc.assert(
      fc.property(arbitraryRationalFunction, ({ source, roots, poles }) => {
        const lines = findMarkers(source).asymptotes.filter(({ subject }) => subject === 'y');

        expect(lines).toHaveLength(Number(poles.length > 0 && roots.length <= poles.length + 1));
      }),
    );
  });
});
