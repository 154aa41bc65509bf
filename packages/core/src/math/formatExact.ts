import { formatComputedNumber, MINUS_SIGN } from './formatNumber';
import { findFraction, type Fraction } from './fraction';
import { roundToSignificantDigits } from './rounding';
import { clampNumber } from './scalar';

const RELATIVE_TOLERANCE = 1e-12;
const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 10;
// These limits keep the forms few enough that an arbitrary value does not match one by chance.
const MAX_LOGARITHM_ARGUMENT = 100;
const MAX_SURD_OFFSET = 20;
const MAX_SURD_DENOMINATOR = 6;
const MAX_RADICAND = 1000;

const POWERS_OF_E: readonly (readonly [exponent: number, text: string])[] = [
  [1, 'e'],
  [2, 'e²'],
  [0.5, '√e'],
  [-1, '1/e'],
  [-2, '1/e²'],
];

function areClose(a: number, b: number): boolean {
  return Math.abs(a - b) <= RELATIVE_TOLERANCE * Math.abs(a);
}

function matchFraction(value: number): Fraction | undefined {
  return findFraction(value, RELATIVE_TOLERANCE * value);
}

function formatMultiple({ numerator, denominator }: Fraction, symbol: string): string {
  const product = numerator === 1 && symbol !== '' ? symbol : `${numerator}${symbol}`;
  return denominator === 1 ? product : `${product}/${denominator}`;
}

function matchMultiple(value: number, unit: number, symbol: string): string | undefined {
  const fraction = matchFraction(value / unit);
  return fraction && formatMultiple(fraction, symbol);
}

/** Matches a√b/c. */
function matchSquareRoot(value: number): string | undefined {
  const square = matchFraction(value * value);
  if (square === undefined) return undefined;

  let radicand = square.numerator * square.denominator;
  for (let factor = 2; factor * factor <= radicand; factor++) {
    while (radicand % (factor * factor) === 0) radicand /= factor * factor;
  }
  const isSurd = radicand > 1 && radicand <= MAX_RADICAND;
  return isSurd ? matchMultiple(value, Math.sqrt(radicand), `√${radicand}`) : undefined;
}

/** Matches (a ± b√c)/d, the form of the quadratic formula. */
function matchQuadraticSurd(value: number): string | undefined {
  for (let denominator = 1; denominator <= MAX_SURD_DENOMINATOR; denominator++) {
    for (let offset = -MAX_SURD_OFFSET; offset <= MAX_SURD_OFFSET; offset++) {
      const surd = value * denominator - offset;
      const isRootOfInteger = areClose(surd * surd, Math.round(surd * surd));
      const surdText = isRootOfInteger ? matchSquareRoot(Math.abs(surd)) : undefined;
      if (surdText === undefined) continue;

      const sum = `${formatComputedNumber(offset)} ${surd < 0 ? MINUS_SIGN : '+'} ${surdText}`;
      return denominator === 1 ? sum : `(${sum})/${denominator}`;
    }
  }
  return undefined;
}

function matchLogarithm(value: number): string | undefined {
  const argument = Math.round(Math.exp(value));
  return argument <= MAX_LOGARITHM_ARGUMENT && areClose(value, Math.log(argument))
    ? `ln ${argument}`
    : undefined;
}

function matchPositiveForm(value: number): string | undefined {
  return (
    matchMultiple(value, 1, '') ??
    matchMultiple(value, Math.PI, 'π') ??
    matchSquareRoot(value) ??
    POWERS_OF_E.find(([exponent]) => areClose(value, Math.exp(exponent)))?.[1] ??
    matchLogarithm(value)
  );
}

/**
 * Formats `value` as "8/3", "π/2", "√2", "(1 + √5)/2", "1/e" or "ln 2" when it matches to near
 * machine precision. A short decimal, or a value with no such form, is formatted as a decimal.
 */
export function formatExactNumber(value: number): string {
  const magnitude = Math.abs(value);
  // A large value keeps two decimals, so that 1000000.25 does not read as a round number.
  const digitCount = clampNumber(
    Math.ceil(Math.log10(magnitude)) + 2,
    MIN_DIGIT_COUNT,
    MAX_DIGIT_COUNT,
  );
  const decimalText = formatComputedNumber(value, digitCount);
  if (!Number.isFinite(value) || areClose(value, roundToSignificantDigits(value, digitCount))) {
    return decimalText;
  }
  const positiveForm = matchPositiveForm(magnitude);
  if (positiveForm === undefined) return matchQuadraticSurd(value) ?? decimalText;
  return value < 0 ? MINUS_SIGN + positiveForm : positiveForm;
}
