import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import type { Interval, RealFunction } from '../../math/interval';
import { estimateLimit, getInitialOffset, INITIAL_OFFSET_RATIO } from '../../math/limit';
import { findBreakpoints } from '../breakpoints';
import type { ScanDomain } from '../expressionRoots';
import { evaluateExactly } from './exactValue';
import { findPieceBreakpoints, hasPieces } from './pieces';
import { hasIllConditionedPolynomial, shiftOrigin } from './shiftOrigin';

/** A breakpoint at which a function is not continuous, or at which one of its pieces ends. */
export interface Discontinuity {
  readonly position: number;
  /** Whether the function tends to infinity on at least one side. */
  readonly isPole: boolean;
  /** Whether both sides have the same finite limit. */
  readonly isRemovable: boolean;
  /** The finite limits that the function does not attain there. */
  readonly openValues: readonly number[];
  /** NaN when the function has no value there. */
  readonly closedValue: number;
}

interface Resolution {
  readonly valuePerPixel: number;
  /** See `estimateLimit`. */
  readonly poleOffset: number;
}

/** More markers than this would hide the curve. */
const MAX_BREAKPOINT_COUNT = 40;
const MIN_RANGE_TO_MARGIN_RATIO = 3;
const CONTINUITY_OFFSET_RATIO = 1e-9;
const LIMIT_TOLERANCE = 1e-7;
const VALUE_TOLERANCE = 1e-5;
/** Well below a pixel, so that a jump does not become a hole when the view zooms out. */
const MIN_JUMP_PX = 0.02;

function areEqualValues(a: number, b: number): boolean {
  return Number.isFinite(a - b) && Math.abs(a - b) <= VALUE_TOLERANCE * Math.abs(a);
}

/** Checks continuity first, because the flat foot of a narrow peak looks like a limit. */
function estimateSideLimit(
  evaluateAtOffset: RealFunction,
  initialOffset: number,
  value: number,
  poleOffset: number,
): number {
  const isContinuous =
    Number.isFinite(value) &&
    areEqualValues(evaluateAtOffset(CONTINUITY_OFFSET_RATIO * initialOffset), value);
  return isContinuous
    ? value
    : estimateLimit(evaluateAtOffset, initialOffset, LIMIT_TOLERANCE, poleOffset);
}

/**
 * Widens the range of a zoomed-in view as far as the next breakpoints. A limit that starts too
 * near sees only cancellation error: (1 − cos x)/x² evaluates to 0 for |x| < 1e-8.
 */
function extendRange(tree: ExpressionNode, domain: ScanDomain): Interval {
  const { min, max } = domain.range;
  const margin = 2 * INITIAL_OFFSET_RATIO * Math.max(1, Math.abs(min), Math.abs(max));
  if (max - min > MIN_RANGE_TO_MARGIN_RATIO * margin) return domain.range;

  const range = { min: min - margin, max: max + margin };
  const breakpoints = findBreakpoints(tree, { ...domain, range });
  return {
    min: Math.max(range.min, ...breakpoints.filter((position) => position < min)),
    max: Math.min(range.max, ...breakpoints.filter((position) => position > max)),
  };
}

/** Classifies each breakpoint of the closed `tree` by its value and its one-sided limits. */
export function findDiscontinuities(
  tree: ExpressionNode,
  domain: ScanDomain,
  { valuePerPixel, poleOffset }: Resolution,
): Discontinuity[] {
  const { variableName } = domain;
  const isPiecewise = hasPieces(tree);
  const breakpoints = isPiecewise
    ? findPieceBreakpoints(tree, domain, MAX_BREAKPOINT_COUNT)
    : findBreakpoints(tree, domain);
  if (breakpoints.length === 0 || breakpoints.length > MAX_BREAKPOINT_COUNT) return [];

  const evaluate = compileExpression(tree, [variableName]);
  const isIllConditioned = hasIllConditionedPolynomial(tree);
  const smoothRange = extendRange(tree, domain);
  const areJoined = (a: number, b: number): boolean =>
    Math.abs(a - b) < MIN_JUMP_PX * valuePerPixel || areEqualValues(a, b);
  return breakpoints.flatMap((position, index) => {
    const closedValue = evaluateExactly(tree, variableName, position);
    const evaluateAtOffset: RealFunction =
      isIllConditioned && Number.isNaN(closedValue)
        ? compileExpression(shiftOrigin(tree, variableName, position), [variableName])
        : (offset) => evaluate(position + offset);
    const neighbors = [
      breakpoints[index - 1] ?? smoothRange.min,
      breakpoints[index + 1] ?? smoothRange.max,
    ];
    const limits = neighbors
      .map((neighbor) => getInitialOffset(position, neighbor))
      .map((initialOffset) =>
        estimateSideLimit(evaluateAtOffset, initialOffset, closedValue, poleOffset),
      )
      .filter((limit) => !Number.isNaN(limit));

    const isPole = !limits.every(Number.isFinite);
    const [firstLimit = NaN, secondLimit = NaN] = limits;
    const isRemovable = areJoined(firstLimit, secondLimit);
    const openValues = (isRemovable ? [firstLimit] : limits).filter(
      (limit) => Number.isFinite(limit) && !areJoined(limit, closedValue),
    );
    // A closed end is marked where a restriction puts it, but not on a curve such as √x.
    const isClosedEnd = isPiecewise && limits.length === 1 && Number.isFinite(closedValue);
    const isMarked = isPole || openValues.length > 0 || isClosedEnd;
    return isMarked ? [{ position, isPole, isRemovable, openValues, closedValue }] : [];
  });
}
