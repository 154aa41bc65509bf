import { formatFixed, formatNumber, formatSuperscript, MINUS_SIGN } from '../../math/formatNumber';
import { roundToSignificantDigits } from '../../math/rounding';
import { clampNumber } from '../../math/scalar';
import type { DataScale } from './dataScale';
import type { FitModel } from './fitSettings';
import type { FittedCurve } from './fittedCurve';
import { evaluatePolynomial } from './polynomialFit';

/** Plain text, because it changes on each frame of a drag. */
export interface FitEquation {
  /** Such as `y = 2x²` and `− 3x`. A line may break between terms. */
  readonly terms: readonly string[];
  /** Raised after the last term. */
  readonly exponent?: string;
  /** False when the terms cancel beyond double precision, so that evaluating them gives noise. */
  readonly canBePlotted: boolean;
}

interface Term {
  readonly coefficient: number;
  readonly factor: string;
}

/** A coefficient has this many decimals, within the limits on its significant digits. */
const DECIMAL_COUNT = 4;
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 6;
const DOUBLE_DIGIT_COUNT = 15;
/** How far the written equation may be from the fitted curve, as a fraction of the extent of y. */
const ROUNDING_TOLERANCE = 1e-4;
const R_SQUARED_DECIMAL_COUNT = 6;

function evaluateModel(model: FitModel, coefficients: readonly number[], x: number): number {
  const [a = 0, b = 0] = coefficients;
  switch (model) {
    case 'linear':
    case 'proportional':
    case 'polynomial':
      return evaluatePolynomial(coefficients, x);
    case 'exponential':
      return a * Math.exp(b * x);
    case 'power':
      return a * x ** b;
    case 'logarithmic':
      return a + b * Math.log(x);
  }
}

function roundCoefficient(coefficient: number, extraDigitCount: number): number {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(coefficient))) + 1;
  const digitCount = clampNumber(
    integerDigitCount + DECIMAL_COUNT,
    MIN_DIGIT_COUNT,
    MAX_DIGIT_COUNT,
  );
  return roundToSignificantDigits(
    coefficient,
    Math.min(digitCount + extraDigitCount, DOUBLE_DIGIT_COUNT),
  );
}

/**
 * Adds digits until the rounded coefficients reproduce `curve` at both ends of the data. Large
 * terms cancel when x is far from 0, as with years, and a short equation would be another curve.
 */
function roundCoefficients(
  model: FitModel,
  { coefficients, evaluate }: FittedCurve,
  { xMin, xMax, yExtent, yMagnitude }: DataScale,
): number[] | undefined {
  const tolerance = ROUNDING_TOLERANCE * (yExtent || yMagnitude);
  for (let extraCount = 0; MIN_DIGIT_COUNT + extraCount <= DOUBLE_DIGIT_COUNT; extraCount++) {
    const rounded = coefficients.map((coefficient) => roundCoefficient(coefficient, extraCount));
    const isAccurate = [xMin, xMax].every(
      (x) => Math.abs(evaluateModel(model, rounded, x) - evaluate(x)) <= tolerance,
    );
    if (isAccurate) return rounded;
  }
  return undefined;
}

function formatTerm({ coefficient, factor }: Term): string {
  const magnitude = Math.abs(coefficient);
  const digits =
    magnitude === 1 && factor !== '' ? '' : formatNumber(magnitude, DOUBLE_DIGIT_COUNT);
  return `${coefficient < 0 ? MINUS_SIGN : ''}${digits}${factor}`;
}

function formatTerms(terms: readonly Term[]): string[] {
  const [firstTerm, ...laterTerms] = terms.filter(({ coefficient }) => coefficient !== 0);
  return [
    `y = ${firstTerm ? formatTerm(firstTerm) : 0}`,
    ...laterTerms.map(({ coefficient, factor }) => {
      const operator = coefficient < 0 ? MINUS_SIGN : '+';
      return `${operator} ${formatTerm({ coefficient: Math.abs(coefficient), factor })}`;
    }),
  ];
}

function createPowerTerm(coefficient: number, power: number): Term {
  return { coefficient, factor: ['', 'x'][power] ?? `x${formatSuperscript(power)}` };
}

function formatModel(
  model: FitModel,
  coefficients: readonly number[],
): Pick<FitEquation, 'terms' | 'exponent'> {
  const [a = 0, b = 0] = coefficients;
  switch (model) {
    case 'linear':
    case 'proportional':
    case 'polynomial':
      return { terms: formatTerms(coefficients.map(createPowerTerm).reverse()) };
    case 'exponential':
      return {
        terms: formatTerms([{ coefficient: a, factor: 'e' }]),
        exponent: formatTerm({ coefficient: b, factor: 'x' }),
      };
    case 'power':
      return {
        terms: formatTerms([{ coefficient: a, factor: 'x' }]),
        exponent: formatTerm({ coefficient: b, factor: '' }),
      };
    case 'logarithmic':
      return {
        terms: formatTerms([
          { coefficient: b, factor: 'ln(x)' },
          { coefficient: a, factor: '' },
        ]),
      };
  }
}

/** Returns undefined when a coefficient of `curve` has overflowed or underflowed. */
export function createFitEquation(
  model: FitModel,
  curve: FittedCurve,
  dataScale: DataScale,
): FitEquation | undefined {
  const rounded = roundCoefficients(model, curve, dataScale);
  if (rounded) return { ...formatModel(model, rounded), canBePlotted: true };

  const hasCancellation = model === 'polynomial' && curve.coefficients.every(Number.isFinite);
  return hasCancellation
    ? { ...formatModel(model, curve.coefficients), canBePlotted: false }
    : undefined;
}

/** Returns one line of text, which is also the source of an expression row. */
export function formatFitEquation({ terms, exponent }: FitEquation): string {
  return terms.join(' ') + (exponent === undefined ? '' : `^(${exponent})`);
}

export function formatRSquared(rSquared: number): string {
  return Number.isNaN(rSquared)
    ? 'R² is undefined'
    : `R² = ${formatFixed(rSquared, R_SQUARED_DECIMAL_COUNT)}`;
}
