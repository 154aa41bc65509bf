import { sum } from 'd3-array';
import memoizeOne from 'memoize-one';
import { Matrix, QrDecomposition } from 'ml-matrix';
import type { Point } from '../../math/vector';
import { getDataScale } from './dataScale';
import { isRoundingError, type FittedCurve } from './fittedCurve';

/** `coefficients` are in ascending powers. */
export function evaluatePolynomial(coefficients: readonly number[], x: number): number {
  let value = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) {
    value = value * x + (coefficients[power] ?? 0);
  }
  return value;
}

/** Converts a polynomial in t = (x − `center`) / `radius` to one in x, by Horner's rule. */
function expandPolynomial(
  tCoefficients: readonly number[],
  center: number,
  radius: number,
): number[] {
  return tCoefficients.reduceRight<number[]>((expanded, tCoefficient) => {
    const [constant = 0, ...higherTerms] = [0, ...expanded].map(
      (lowerCoefficient, power) => (lowerCoefficient - center * (expanded[power] ?? 0)) / radius,
    );
    return [constant + tCoefficient, ...higherTerms];
  }, []);
}

function createVandermondeMatrix(values: readonly number[], degree: number): Matrix {
  const matrix = new Matrix(values.length, degree + 1);
  values.forEach((value, rowIndex) => {
    for (let power = 0, entry = 1; power <= degree; power++, entry *= value) {
      matrix.set(rowIndex, power, entry);
    }
  });
  return matrix;
}

/** The decomposition is most of a fit's cost, and an edit or a drag of y alone leaves it the same. */
const decomposeVandermondeMatrix = memoizeOne(
  (degree: number, ...values: number[]) =>
    new QrDecomposition(createVandermondeMatrix(values, degree)),
);

/**
 * Solves by QR decomposition with x mapped to [−1, 1]. The normal equations, or unscaled x such as
 * years, would lose every digit at a high `degree`. Returns undefined for a singular system.
 */
export function fitPolynomial(points: readonly Point[], degree: number): FittedCurve | undefined {
  const { xMin, xMax, xMagnitude, yMagnitude } = getDataScale(points);
  const center = (xMin + xMax) / 2;
  const radius = (xMax - xMin) / 2;
  const tValues = points.map(({ x }) => (x - center) / radius);
  const decomposition = decomposeVandermondeMatrix(degree, ...tValues);
  if (!decomposition.isFullRank()) return undefined;

  const tCoefficients = decomposition
    .solve(Matrix.columnVector(points.map(({ y }) => y)))
    .to1DArray()
    .map((value) => (isRoundingError(value, yMagnitude) ? 0 : value));
  return {
    coefficients: expandPolynomial(tCoefficients, center, radius).map((value, power) =>
      isRoundingError(value * xMagnitude ** power, yMagnitude) ? 0 : value,
    ),
    evaluate: (x) => evaluatePolynomial(tCoefficients, (x - center) / radius),
  };
}

export function fitProportional(points: readonly Point[]): FittedCurve {
  const slope = sum(points, ({ x, y }) => x * y) / sum(points, ({ x }) => x * x);
  return { coefficients: [0, slope], evaluate: (x) => slope * x };
}
