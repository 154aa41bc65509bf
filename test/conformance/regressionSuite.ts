import { fitPoints } from '@app/core/graph/regression/fitPoints';
import type { FitModel } from '@app/core/graph/regression/fitSettings';

const RELATIVE_TOLERANCE = 1e-5;

interface RegressionCase {
  readonly model: FitModel;
  readonly degree?: number;
  readonly rows: readonly (readonly [x: number, y: number])[];
  readonly expected: { readonly coefficients: readonly number[]; readonly rSquared: number };
}

function isClose(actual: number, expected = NaN): boolean {
  return Math.abs(actual - expected) <= RELATIVE_TOLERANCE * Math.abs(expected);
}

export function checkRegressionCase({
  model,
  degree = 1,
  rows,
  expected,
}: RegressionCase): string | undefined {
  const points = rows.map(([x, y]) => ({ x, y }));
  const fit = fitPoints(points, { model, degree });
  if (!fit.ok) return `rejected: ${fit.error}`;

  const { coefficients, rSquared } = fit.value;
  const hasExpectedCoefficients =
    coefficients.length === expected.coefficients.length &&
    coefficients.every((coefficient, index) => isClose(coefficient, expected.coefficients[index]));
  if (!hasExpectedCoefficients) {
    return `expected coefficients ${expected.coefficients.join(', ')}, got ${coefficients.join(', ')}`;
  }
  return isClose(rSquared, expected.rSquared)
    ? undefined
    : `expected rSquared ${expected.rSquared}, got ${rSquared}`;
}
