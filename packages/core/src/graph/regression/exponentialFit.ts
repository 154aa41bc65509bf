import { greatest, pairs, range } from 'd3-array';
import { findSignChange } from '../../math/bisection';
import type { Point } from '../../math/vector';
import { getDataScale, type DataScale } from './dataScale';
import type { FittedCurve } from './fittedCurve';

/** Values of `rate` × the extent of x: dense near 0, which they exclude, and reaching ±10⁴. */
const SCANNED_EXPONENTS = range(-9.75, 10, 0.5).map(Math.sinh);

/** The best curve `amplitude` · e^(`rate` · (x − `originX`)) for one value of `rate`. */
interface RateFit {
  readonly rate: number;
  readonly originX: number;
  readonly amplitude: number;
  /** Σy² minus the sum of squared residuals. */
  readonly explainedSquareSum: number;
  /** Has the sign of the derivative of `explainedSquareSum` with respect to `rate`. */
  readonly gradient: number;
}

function fitAmplitude(points: readonly Point[], { xMin, xMax }: DataScale, rate: number): RateFit {
  // Measuring x from the end where the curve is largest keeps `basis` at most 1, without overflow.
  const originX = rate > 0 ? xMax : xMin;
  let productSum = 0;
  let productMoment = 0;
  let squareSum = 0;
  let squareMoment = 0;
  for (const { x, y } of points) {
    const offset = x - originX;
    const basis = Math.exp(rate * offset);
    productSum += basis * y;
    productMoment += basis * y * offset;
    squareSum += basis * basis;
    squareMoment += basis * basis * offset;
  }
  const amplitude = productSum / squareSum;
  return {
    rate,
    originX,
    amplitude,
    explainedSquareSum: amplitude * productSum,
    gradient: amplitude * (productMoment - amplitude * squareMoment),
  };
}

/**
 * Fits a·e^(bx) by least squares in y, which a line through ln(y) does not give. The best `a` for
 * a given `b` has a closed form, so this is a search over `b` alone and needs no starting guess.
 * Returns undefined when no finite `b` is a minimum, as for y = 0, 0, 1.
 */
export function fitExponential(points: readonly Point[]): FittedCurve | undefined {
  const scale = getDataScale(points);
  const fitRate = (rate: number): RateFit => fitAmplitude(points, scale, rate);
  const getGradient = (rate: number): number => fitRate(rate).gradient;

  const xExtent = scale.xMax - scale.xMin;
  const localOptima = pairs(SCANNED_EXPONENTS.map((exponent) => fitRate(exponent / xExtent)))
    .filter(([lower, upper]) => lower.gradient > 0 && upper.gradient < 0)
    .map(([lower, upper]) => fitRate(findSignChange(getGradient, lower.rate, upper.rate)));
  const optimum = greatest(localOptima, ({ explainedSquareSum }) => explainedSquareSum);
  if (optimum === undefined) return undefined;

  const { amplitude, rate, originX } = optimum;
  const evaluateCurve = (x: number): number => amplitude * Math.exp(rate * (x - originX));
  return { coefficients: [evaluateCurve(0), rate], evaluate: evaluateCurve };
}
