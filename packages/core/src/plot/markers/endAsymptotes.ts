import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { containsNode } from '../../expression/traverse';
import type { RealFunction } from '../../math/interval';
import { estimateLimit, snapToFraction } from '../../math/limit';
import { findBreakpoints } from '../breakpoints';
import type { ExplicitCurve } from '../curveDefinition';
import { getLinearCoefficient } from '../linearForm';
import { hasPieces } from './pieces';

/** The line that a function approaches as its variable tends to +∞ or −∞. */
export interface EndAsymptote {
  readonly slope: number;
  readonly intercept: number;
}

/** Irrational, so that no sample is in step with a periodic function. */
const START_DISTANCE = Math.E;
const NEAR_DISTANCE = 1e3 * START_DISTANCE;
const FAR_DISTANCE = 1e8 * START_DISTANCE;
const INTERCEPT_SHIFT_RATIO = 4 * Math.E;
const MIN_INTERCEPT_RATIO = 1e-5;
/** Wider than the period of tan x. */
const REPETITION_SEARCH_RADIUS = 2;
const REPETITION_INTERVAL_COUNT = 24;
const MAX_BEND_RATIO = 0.1;
const ROUNDING_TOLERANCE = 1e-12;
const EQUALITY_TOLERANCE = 1e-9;
/** The gap to a true asymptote fades to below this fraction of its peak before it rounds to 0. */
const MAX_FADED_GAP_RATIO = 1e-3;
const MIN_GAP_DISTANCE = 1e-3;

/** Returns how far the function is from straight around `x`, or 0 if that is rounding error. */
function measureBend(evaluate: RealFunction, x: number): number {
  const middle = evaluate(2 * x);
  const bend = Math.abs(evaluate(x) - 2 * middle + evaluate(3 * x));
  return bend <= ROUNDING_TOLERANCE * Math.abs(middle) ? 0 : bend;
}

/** Returns the vertical distance to the line, or 0 if that is rounding error. */
function measureGap(evaluate: RealFunction, { slope, intercept }: EndAsymptote, x: number): number {
  const gap = Math.abs(evaluate(x) - slope * x - intercept);
  return gap <= EQUALITY_TOLERANCE * (Math.abs(slope * x) + Math.abs(intercept)) ? 0 : gap;
}

/** Whether the gap fades gradually. It is false for |x| and sign x, which lie on their lines. */
function isApproaching(evaluate: RealFunction, line: EndAsymptote, direction: number): boolean {
  let maxGap = 0;
  let lastGap = 0;
  for (let distance = MIN_GAP_DISTANCE; distance < FAR_DISTANCE; distance *= Math.SQRT2) {
    const gap = measureGap(evaluate, line, direction * distance);
    if (gap === Infinity) break;
    if (gap > 0) lastGap = gap;
    if (gap > maxGap) maxGap = gap;
  }
  return lastGap < MAX_FADED_GAP_RATIO * maxGap;
}

function findEndAsymptote(evaluate: RealFunction, direction: number): EndAsymptote | undefined {
  // Six evaluations rule out most functions, such as polynomials and waves.
  const farBend = measureBend(evaluate, direction * FAR_DISTANCE);
  if (farBend > MAX_BEND_RATIO * measureBend(evaluate, direction * NEAR_DISTANCE)) return undefined;

  const initialReciprocal = direction / START_DISTANCE;
  const slope = estimateLimit(
    (reciprocal) => evaluate(1 / reciprocal) * reciprocal,
    initialReciprocal,
    EQUALITY_TOLERANCE,
  );
  if (!Number.isFinite(slope)) return undefined;

  // The subtraction's rounding error grows with the slope. The shift makes the tolerance grow too.
  const shift = INTERCEPT_SHIFT_RATIO * slope;
  const shiftedIntercept = estimateLimit(
    (reciprocal) => evaluate(1 / reciprocal) - slope / reciprocal + shift,
    initialReciprocal,
    EQUALITY_TOLERANCE,
  );
  const estimate = shiftedIntercept - shift;
  const isZero = Math.abs(estimate) < MIN_INTERCEPT_RATIO * Math.abs(slope);
  const intercept = isZero ? 0 : snapToFraction(estimate, EQUALITY_TOLERANCE * Math.abs(shift));
  const line = { slope, intercept };
  return Number.isFinite(intercept) && isApproaching(evaluate, line, direction) ? line : undefined;
}

function areSameLine(a: EndAsymptote, b: EndAsymptote): boolean {
  return [0, 1].every(
    (x) => measureGap((position) => a.slope * position + a.intercept, b, x) === 0,
  );
}

/** The poles of x! go on for ever, although its values between them underflow to 0. */
function hasRepeatingBreakpoints(
  { expression, variableName }: ExplicitCurve,
  direction: number,
): boolean {
  const center = direction * NEAR_DISTANCE;
  const range = { min: center - REPETITION_SEARCH_RADIUS, max: center + REPETITION_SEARCH_RADIUS };
  const domain = { variableName, range, intervalCount: REPETITION_INTERVAL_COUNT };
  return findBreakpoints(expression, domain).length > 0;
}

function isLogarithm(node: ExpressionNode): boolean {
  if (node.kind === 'binaryCall') return node.name === 'logBase';
  return node.kind === 'call' && (node.name === 'ln' || node.name === 'log');
}

/**
 * Whether the true value may be finite. Overflow gives NaN for eˣ/(1 + eˣ), and Infinity for
 * ln(1 + eˣ). In a piecewise function, NaN means a restricted domain.
 */
function canBeFinite(expression: ExpressionNode, computedValue: number): boolean {
  if (Number.isNaN(computedValue)) return !hasPieces(expression);
  return Number.isFinite(computedValue) || containsNode(expression, isLogarithm);
}

/** Returns the horizontal and oblique asymptotes of `curve`, each once. */
export function findEndAsymptotes(curve: ExplicitCurve): EndAsymptote[] {
  const { expression, variableName } = curve;
  if (Number.isFinite(getLinearCoefficient(expression, variableName))) return [];

  const evaluate = compileExpression(expression, [variableName]);
  const [left, right] = [-1, 1].map((direction) => {
    if (!canBeFinite(expression, evaluate(direction * FAR_DISTANCE))) return undefined;

    const line = findEndAsymptote(evaluate, direction);
    return line && !hasRepeatingBreakpoints(curve, direction) ? line : undefined;
  });
  if (left && right && areSameLine(left, right)) return [right];
  return [left, right].filter((line) => line !== undefined);
}
