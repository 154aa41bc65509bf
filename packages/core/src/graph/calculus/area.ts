import { pairs } from 'd3-array';
import type { Result } from '../../common/result';
import { subtractNodes } from '../../expression/arithmetic';
import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import { integrateFunction, type IntegrationFailure } from '../../math/integration';
import type { Interval, RealFunction } from '../../math/interval';
import { deduplicatePositions } from '../../math/roots';
import type { Point } from '../../math/vector';
import { findBreakpoints } from '../../plot/breakpoints';
import type { CoordinateName, ExplicitCurve } from '../../plot/curveDefinition';
import { findExpressionRoots } from '../../plot/expressionRoots';
import { evaluateExactly } from '../../plot/markers/exactValue';

interface AreaMeasures {
  /** The integral: a part where the curve is below its base counts as negative. */
  readonly signed: number;
  /** Every part counts as positive. */
  readonly total: number;
}

/** The region between a curve and its base, which is an axis or a second curve. */
export interface Area {
  readonly variableName: CoordinateName;
  readonly evaluateCurve: RealFunction;
  readonly evaluateBase: RealFunction;
  readonly start: number;
  readonly end: number;
  /** Ascending. Within each, both curves are smooth and they do not cross. */
  readonly pieces: readonly Interval[];
  /** The poles and holes. Rounding may give a curve a value there, as it does tan(π/2). */
  readonly undefinedPositions: readonly number[];
  readonly measures: Result<AreaMeasures, IntegrationFailure>;
}

const SCAN_INTERVAL_COUNT = 200;
const ROUNDING_TOLERANCE = 1e-12;

export function toAreaPoint({ variableName }: Area, position: number, value: number): Point {
  return variableName === 'x' ? { x: position, y: value } : { x: value, y: position };
}

function measurePieces(getHeight: RealFunction, pieces: readonly Interval[]): Area['measures'] {
  const getMagnitude = (position: number): number => Math.abs(getHeight(position));
  let signed = 0;
  let total = 0;
  for (const piece of pieces) {
    const integral = integrateFunction(getHeight, piece);
    if (!integral.ok) return integral;
    // Not the magnitude of `integral`: the scan misses crossings that are very close together.
    const magnitude = integrateFunction(getMagnitude, piece);
    if (!magnitude.ok) return magnitude;

    signed += integral.value;
    total += magnitude.value;
  }
  const isRoundingError = Math.abs(signed) < ROUNDING_TOLERANCE * total;
  return { ok: true, value: { signed: isRoundingError ? 0 : signed, total } };
}

/** `base` is a closed tree in the variable of `curve`. `start` and `end` are finite. */
export function createArea(
  { variableName, expression }: ExplicitCurve,
  base: ExpressionNode,
  start: number,
  end: number,
): Area {
  const range = { min: Math.min(start, end), max: Math.max(start, end) };
  const domain = { variableName, range, intervalCount: SCAN_INTERVAL_COUNT };
  const height = start <= end ? subtractNodes(expression, base) : subtractNodes(base, expression);
  const margin = ROUNDING_TOLERANCE * (range.max - range.min);
  const breakpoints = findBreakpoints(height, domain);
  const innerPositions = breakpoints
    .concat(findExpressionRoots([height], domain))
    .filter((position) => position > range.min + margin && position < range.max - margin);
  const positions = [range.min, ...deduplicatePositions(innerPositions, range), range.max];
  const pieces = start === end ? [] : pairs(positions, (min, max) => ({ min, max }));
  return {
    variableName,
    evaluateCurve: compileExpression(expression, [variableName]),
    evaluateBase: compileExpression(base, [variableName]),
    start,
    end,
    pieces,
    undefinedPositions: breakpoints.filter((position) =>
      Number.isNaN(evaluateExactly(height, variableName, position)),
    ),
    measures: measurePieces(compileExpression(height, [variableName]), pieces),
  };
}
