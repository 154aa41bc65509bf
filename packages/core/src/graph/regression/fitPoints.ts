import { sum } from 'd3-array';
import type { Result } from '../../common/result';
import type { Point } from '../../math/vector';
import { getDataScale, type DataScale } from './dataScale';
import { fitExponential } from './exponentialFit';
import { createFitEquation, type FitEquation } from './fitEquation';
import type { FitModel, FitSettings } from './fitSettings';
import { isRoundingError, type FittedCurve } from './fittedCurve';
import { fitPolynomial, fitProportional } from './polynomialFit';

type ModelSettings = Pick<FitSettings, 'model' | 'degree'>;

export interface Fit extends FittedCurve {
  readonly equation: FitEquation;
  /** NaN when y does not vary. */
  readonly rSquared: number;
  readonly dataScale: DataScale;
}

/** Returns a message for the user, or undefined when `points` determine the model. */
function findDataError(
  points: readonly Point[],
  { model, degree }: ModelSettings,
): string | undefined {
  if (model === 'logarithmic' && points.some(({ x }) => x <= 0)) {
    return 'A logarithmic fit needs every x to be greater than 0.';
  }
  if (model === 'power' && points.some(({ x }) => x < 0)) {
    return 'A power fit needs every x to be 0 or more.';
  }

  const xValues = new Set(points.map(({ x }) => x));
  if (model === 'proportional' || model === 'power') xValues.delete(0);
  if (model === 'proportional') {
    return xValues.size === 0 ? 'This fit needs a point whose x isn’t 0.' : undefined;
  }
  const minCount = model === 'polynomial' ? degree + 1 : 2;
  if (xValues.size >= minCount) return undefined;
  return `This fit needs at least ${minCount} points with different x values${model === 'power' ? ' above 0' : ''}.`;
}

/** Fits y against ln(x). A point at x = 0 is skipped: no coefficient changes a power's value there. */
function fitAgainstLogarithm(
  points: readonly Point[],
  fitCurve: (points: readonly Point[]) => FittedCurve | undefined,
): FittedCurve | undefined {
  const curve = fitCurve(
    points.filter(({ x }) => x > 0).map(({ x, y }) => ({ x: Math.log(x), y })),
  );
  return curve && { ...curve, evaluate: (x) => curve.evaluate(Math.log(x)) };
}

function fitModel(
  points: readonly Point[],
  { model, degree }: ModelSettings,
): FittedCurve | undefined {
  switch (model) {
    case 'linear':
      return fitPolynomial(points, 1);
    case 'proportional':
      return fitProportional(points);
    case 'polynomial':
      return fitPolynomial(points, degree);
    case 'exponential':
      return fitExponential(points);
    case 'power':
      return fitAgainstLogarithm(points, fitExponential);
    case 'logarithmic':
      return fitAgainstLogarithm(points, (logarithmPoints) => fitPolynomial(logarithmPoints, 1));
  }
}

/** Measured from the mean of y, or from 0 for a line through the origin, which has no constant. */
function getTotalSquareSum(points: readonly Point[], model: FitModel): number {
  const baseline = model === 'proportional' ? 0 : sum(points, ({ y }) => y) / points.length;
  return sum(points, ({ y }) => (y - baseline) ** 2);
}

/** Minimizes the sum of squared residuals in y. The error is for the user. */
export function fitPoints(points: readonly Point[], settings: ModelSettings): Result<Fit> {
  const dataError = findDataError(points, settings);
  if (dataError !== undefined) return { ok: false, error: dataError };

  const curve = fitModel(points, settings);
  // Unlike d3's sum, reduce propagates NaN.
  const residualSquareSum = curve
    ? points.reduce((total, { x, y }) => total + (y - curve.evaluate(x)) ** 2, 0)
    : NaN;
  if (curve === undefined || !Number.isFinite(residualSquareSum)) {
    return { ok: false, error: 'No curve of this kind fits these points. Try another fit.' };
  }

  const dataScale = getDataScale(points);
  const equation = createFitEquation(settings.model, curve, dataScale);
  if (equation === undefined) {
    return {
      ok: false,
      error: 'The equation’s numbers are too large or too small. Use x values nearer to 0.',
    };
  }

  const totalSquareSum = getTotalSquareSum(points, settings.model);
  const isConstant = isRoundingError(Math.sqrt(totalSquareSum), dataScale.yMagnitude);
  const rSquared = isConstant ? NaN : 1 - residualSquareSum / totalSquareSum;
  return { ok: true, value: { ...curve, equation, rSquared, dataScale } };
}

/** Returns the measured y minus the fitted y, and exactly 0 for a point on the curve. */
export function getResidual(fit: Fit, { x, y }: Point): number {
  const residual = y - fit.evaluate(x);
  return isRoundingError(residual, fit.dataScale.yMagnitude) ? 0 : residual;
}
