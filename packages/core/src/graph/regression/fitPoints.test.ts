import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { evaluateExpression } from '../../expression/compile';
import { parseExpression } from '../../expression/parse';
import { createRows } from '../table/test/createTable';
import { formatFitEquation, formatRSquared } from './fitEquation';
import { fitPoints, getResidual } from './fitPoints';
import { FIT_MODELS } from './fitSettings';

function sampleFunction(evaluate, xValues = range(1, 13)) {
  return xValues.map((x) => ({ x, y: evaluate(x) }));
}

function fitModel(model, points, degree = 2) {
  return fitPoints(points, { model, degree }).value;
}

function evaluateEquation(equation, x) {
  const { tree } = parseExpression(formatFitEquation(equation).replace('y = ', '')).value;
  return evaluateExpression(tree, { values: { x }, angleUnit: 'radians' });
}

test.each([
  ['linear', 'y = −x + 0.5', (x) => 0.5 - x],
  ['linear', 'y = 0.1x', (x) => 0.1 * x],
  ['linear', 'y = 0', () => 0],
  ['proportional', 'y = 6.63×10⁻³⁴x', (x) => 6.63e-34 * x],
  ['polynomial', 'y = −4.9x² + 20', (x) => 20 - 4.9 * x * x],
  ['exponential', 'y = 80e^(−0.25x)', (x) => 80 * Math.exp(-0.25 * x)],
  ['exponential', 'y = −e^(3x)', (x) => -Math.exp(3 * x)],
  ['power', 'y = 5x^(−2)', (x) => 5 / x ** 2],
  ['logarithmic', 'y = 2ln(x) − 3', (x) => 2 * Math.log(x) - 3],
])('a %s fit recovers %s', (model, expected, evaluate) => {
  expect(formatFitEquation(fitModel(model, sampleFunction(evaluate)).equation)).toBe(expected);
});

test('the unused terms of a degree 10 polynomial are left out', () => {
  const { equation } = fitModel(
    'polynomial',
    sampleFunction((x) => 0.3 * x ** 3 + 1),
    10,
  );

  expect(formatFitEquation(equation)).toBe('y = 0.3x³ + 1');
});

test('a degree 10 fit of years is kept, but its equation cannot be plotted', () => {
  const fit = fitModel('polynomial', sampleFunction(Math.sin, range(2000, 2011)), 10);

  expect(fit).toMatchObject({ rSquared: expect.closeTo(1, 9), equation: { canBePlotted: false } });
});

test('a power fit accepts a point at the origin', () => {
  const points = sampleFunction((x) => 4.9 * x * x, [0, 1, 2, 3]);

  expect(formatFitEquation(fitModel('power', points).equation)).toBe('y = 4.9x^(2)');
});

describe('for (1, 1), (2, 3) and (3, 2)', () => {
  const points = createRows([1, 1], [2, 3], [3, 2]);

  test('the residuals are measured from the line y = x/2 + 1', () => {
    const fit = fitModel('linear', points);

    expect(points.map((point) => getResidual(fit, point))).toEqual([
      expect.closeTo(-0.5, 12),
      expect.closeTo(1, 12),
      expect.closeTo(-0.5, 12),
    ]);
  });

  test('R² of the line compares with the mean', () => {
    expect(fitModel('linear', points).rSquared).toBeCloseTo(1 - 1.5 / 2, 12);
  });

  test('R² of the proportional fit compares with 0', () => {
    expect(fitModel('proportional', points).rSquared).toBeCloseTo((13 / 14) ** 2, 12);
  });
});

test('a point on the curve has a residual of exactly 0', () => {
  const points = sampleFunction((x) => 0.1 * x + 0.2, [1, 2, 7]);
  const fit = fitModel('linear', points);

  expect(points.map((point) => getResidual(fit, point))).toEqual([0, 0, 0]);
});

test('R² is undefined when y is constant', () => {
  const { rSquared } = fitModel(
    'linear',
    sampleFunction(() => 0.1),
  );

  expect(formatRSquared(rSquared)).toBe('R² is undefined');
});

test.each(FIT_MODELS)(
  'the written %s equation gives the fitted curve when x is a year',
  (model) => {
    const points = sampleFunction((x) => 50 * 1.02 ** (x - 2000) + Math.sin(x), range(2000, 2020));

    const fit = fitModel(model, points, 3);

    expect(evaluateEquation(fit.equation, 2010)).toBeCloseTo(fit.evaluate(2010), 2);
  },
);

test.each([
  ['exponential', (a, b, x) => a * Math.exp(b * x)],
  ['power', (a, b, x) => a * x ** b],
  ['logarithmic', (a, b, x) => a + b * Math.log(x)],
  ['linear', (a, b, x) => a + b * x],
])('no nearby %s curve has smaller squared residuals in y', (model, evaluate) => {
  const yValues = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 3, maxLength: 12 });
  const factor = fc.integer({ min: 990, max: 1010 }).map((permille) => permille / 1000);
  fc.assert(
    fc.property(yValues, factor, factor, (values, aFactor, bFactor) => {
      const points = values.map((y, index) => ({ x: index + 1, y }));
      const sumSquares = (a, b) => sum(points, ({ x, y }) => (y - evaluate(a, b, x)) ** 2);

      const [a, b] = fitModel(model, points).coefficients;

      expect(sumSquares(a, b)).toBeLessThanOrEqual(sumSquares(a * aFactor, b * bFactor) + 1e-6);
    }),
  );
});

test.each([
  ['linear', [], 'at least 2 points'],
  ['linear', createRows([1, 1], [1, 2]), 'with different x values'],
  ['polynomial', createRows([1, 1], [2, 2]), 'at least 3 points'],
  ['proportional', createRows([0, 1]), 'whose x isn’t 0'],
  ['logarithmic', createRows([0, 1], [1, 2], [2, 3]), 'greater than 0'],
  ['power', createRows([-1, 1], [1, 2], [2, 3]), '0 or more'],
  ['power', createRows([0, 9], [1, 4], [2, 1]), 'No curve of this kind'],
  ['exponential', createRows([1, 0], [2, 0], [3, 1]), 'No curve of this kind'],
  ['exponential', createRows([1e6, 1], [1e6 + 1, 2]), 'too large or too small'],
])('a %s fit of %j says "%s"', (model, points, message) => {
  expect(fitPoints(points, { model, degree: 2 }).error).toContain(message);
});

test.each(FIT_MODELS)('a %s fit of any values gives a message or finite coefficients', (model) => {
  const value = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(fc.array(fc.record({ x: value, y: value })), (points) => {
      const coefficients = fitModel(model, points)?.coefficients ?? [];

      expect(coefficients.every(Number.isFinite)).toBe(true);
    }),
  );
});
