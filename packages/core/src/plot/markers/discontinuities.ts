import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { getChildren } from '../../expression/traverse';
import { estimateLimit } from '../../math/limit';
import { getPositionScale } from '../../math/roots';
import { clampNumber } from '../../math/scalar';
import { findBreakpoints } from '../breakpoints';
import type { ScanDomain } from '../expressionRoots';
import { evaluateExactly } from './exactValue';

/** A breakpoint at which a function is not continuous, or at which one of its pieces ends. */
export interface Discontinuity {
  readonly position: number;
  /** Whether the function tends to infinity on at least one side. */
  readonly isPole: boolean;
  /** The finite limits that the function does not attain there. */
  readonly openValues: readonly number[];
  /** NaN when the function has no value there. */
  readonly closedValue: number;
}

/** More markers than this would hide the curve. */
const MAX_BREAKPOINT_COUNT = 40;
/** As a fraction of the position's scale. Irrational, so that no sample is on a round number. */
const INITIAL_OFFSET_RATIO = Math.SQRT2 / 10;
const VALUE_TOLERANCE = 1e-7;

export function hasPieces(node: ExpressionNode): boolean {
  return node.kind === 'piecewise' || getChildren(node).some(hasPieces);
}

function areEqualValues(a: number, b: number): boolean {
  return Math.abs(a - b) <= VALUE_TOLERANCE * Math.min(Math.abs(a), Math.abs(b));
}

/** Classifies each breakpoint of the closed `tree` by its value and its one-sided limits. */
export function findDiscontinuities(tree: ExpressionNode, domain: ScanDomain): Discontinuity[] {
  const { variableName, range } = domain;
  const breakpoints = findBreakpoints([tree], domain);
  if (breakpoints.length === 0 || breakpoints.length > MAX_BREAKPOINT_COUNT) return [];

  const evaluate = compileExpression(tree, [variableName]);
  const isPiecewise = hasPieces(tree);
  return breakpoints.flatMap((position, index) => {
    const maxOffset = INITIAL_OFFSET_RATIO * getPositionScale(position, range);
    const neighbors = [breakpoints[index - 1] ?? range.min, breakpoints[index + 1] ?? range.max];
    const limits = neighbors
      .map((neighbor) => clampNumber((neighbor - position) / 2, -maxOffset, maxOffset))
      .map((initialOffset) => estimateLimit((offset) => evaluate(position + offset), initialOffset))
      .filter((limit) => !Number.isNaN(limit));

    const closedValue = evaluateExactly(tree, variableName, position);
    const isPole = !limits.every(Number.isFinite);
    const [firstLimit = NaN, secondLimit = NaN] = limits;
    const openValues = (areEqualValues(firstLimit, secondLimit) ? [firstLimit] : limits).filter(
      (limit) => Number.isFinite(limit) && !areEqualValues(limit, closedValue),
    );
    // A closed end is marked where a restriction puts it, but not on a curve such as √x.
    const isClosedEnd = isPiecewise && limits.length === 1 && Number.isFinite(closedValue);
    const isMarked = isPole || openValues.length > 0 || isClosedEnd;
    return isMarked ? [{ position, isPole, openValues, closedValue }] : [];
  });
}
