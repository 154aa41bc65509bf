import { pairs, sort } from 'd3-array';
import { compileExpression } from '../../../expression/compile';
import type { ExpressionNode } from '../../../expression/syntaxTree';
import type { RealFunction } from '../../../math/interval';
import { deduplicatePositions, isNearZero } from '../../../math/roots';
import { isFinitePoint, type Point, type Vector } from '../../../math/vector';
import { findBreakpoints } from '../../../plot/breakpoints';
import type { ExplicitCurve } from '../../../plot/curveDefinition';
import {
  createDerivative,
  findExpressionRoots,
  type ScanDomain,
} from '../../../plot/expressionRoots';
import { evaluateExactly } from '../../../plot/markers/exactValue';
import { swapCoordinates } from '../transformation';
import {
  MIN_SAMPLE_COUNT,
  RELATIVE_TOLERANCE,
  type MapPoint,
  type SymmetrySearch,
} from './symmetrySearch';

interface Features {
  readonly breakpoints: readonly number[];
  /** Every position about which the function may be even or odd, nearest to 0 first. */
  readonly candidates: readonly number[];
}

/** The radii grow slowly, so that a periodic curve stops the search before a scan aliases it. */
const SCAN_RADII = [0.8, 3, 12, 50, 200, 800];
const UNIT_RANGE = { min: 0, max: 1 };
const SCAN_INTERVAL_COUNT = 128;
const MAX_BREAKPOINT_COUNT = 8;
const MAX_CANDIDATE_COUNT = 15;
/** With more features than this near the origin, a function is periodic or has no symmetry. */
const MAX_ISOLATED_FEATURE_COUNT = 6;
const POSITION_RESOLUTION = 1e-12;
/** From 0.01 to about 100,000, avoiding round numbers, at which step functions jump. */
const TEST_OFFSETS = Array.from({ length: 24 }, (_, index) => 0.0137 * 1.987 ** index);
/** A test position this near to each feature finds a narrow peak that has no counterpart. */
const FEATURE_OFFSET = 1.3e-4;
/** Test positions between adjacent breakpoints, which find a narrow piece or gap. */
const PIECE_FRACTIONS = [0.0013, 0.17, 0.37, 0.59, 0.83, 0.9987];
const AXIS_DIRECTIONS: readonly Vector[] = [
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];

function listNearestToZero(positions: readonly number[], count: number): number[] {
  const distinctPositions = deduplicatePositions(positions, UNIT_RANGE).reverse();
  return sort(distinctPositions, (position) => Math.fround(Math.abs(position))).slice(0, count);
}

/** An axis is at a stationary point and a centre at an inflection, unless the curve breaks there. */
export function findFeatures(expression: ExpressionNode, variableName: string): Features {
  const slope = createDerivative(expression, variableName);
  const derivatives = [slope, createDerivative(slope, variableName)];

  function scanRanges(findPositions: (domain: ScanDomain) => readonly number[]): number[] {
    let positions: number[] = [];
    for (const radius of SCAN_RADII) {
      const range = { min: -radius, max: radius };
      const domain = { variableName, range, intervalCount: SCAN_INTERVAL_COUNT };
      positions = deduplicatePositions(positions.concat(findPositions(domain)), range);
      if (positions.length > MAX_ISOLATED_FEATURE_COUNT) break;
    }
    return positions;
  }

  const allBreakpoints = scanRanges((domain) => findBreakpoints(expression, domain));
  const breakpoints = sort(listNearestToZero(allBreakpoints, MAX_BREAKPOINT_COUNT));
  const midpoints = pairs(breakpoints, (a, b) => (a + b) / 2);
  // Many breakpoints determine the candidates alone, and a scan among their poles is slow.
  const derivativeRoots =
    breakpoints.length > MAX_ISOLATED_FEATURE_COUNT
      ? []
      : scanRanges((domain) => findExpressionRoots(derivatives, domain));
  const positions = [0].concat(breakpoints, midpoints, derivativeRoots);
  return { breakpoints, candidates: listNearestToZero(positions, MAX_CANDIDATE_COUNT) };
}

/** Caches by position, because the candidates of a periodic curve share their breakpoints. */
function createExactEvaluator({ expression, variableName }: ExplicitCurve): RealFunction {
  const values = new Map<number, number>();
  return (x) => {
    const key = Math.round(x / RELATIVE_TOLERANCE);
    const value = values.get(key) ?? evaluateExactly(expression, variableName, x);
    values.set(key, value);
    return value;
  };
}

/** Treats the curve as y = f(x), whatever its variable. */
function createFunctionSearch(curve: ExplicitCurve): SymmetrySearch {
  const { expression, variableName } = curve;
  const getExactValue = createExactEvaluator(curve);
  const evaluate = compileExpression(expression, [variableName]);
  const { breakpoints, candidates } = findFeatures(expression, variableName);
  const samples = TEST_OFFSETS.flatMap((offset) => [offset, -offset])
    .concat(pairs(breakpoints, (a, b) => PIECE_FRACTIONS.map((part) => a + part * (b - a))).flat())
    .concat(breakpoints.concat(candidates).map((x) => x + FEATURE_OFFSET))
    .map((x) => ({ x, y: evaluate(x) }))
    .filter(isFinitePoint);

  /** The rounding error of `image` grows with the coordinates of `sample`. */
  function containsImage(sample: Point, image: Point): boolean {
    const getError = (x: number): number => evaluate(x) - image.y;
    const tolerance = RELATIVE_TOLERANCE * (Math.abs(sample.y) + Math.abs(image.y));
    const radius = POSITION_RESOLUTION * (1 + Math.abs(sample.x) + Math.abs(image.x));
    return Math.abs(getError(image.x)) <= tolerance || isNearZero(getError, image.x, radius);
  }

  function isBreakpoint(x: number): boolean {
    return breakpoints.some(
      (other) => Math.abs(other - x) <= RELATIVE_TOLERANCE * (1 + Math.abs(x)),
    );
  }

  /** Sampling cannot find a hole, or an open or closed end, that has no counterpart. */
  function hasCounterpart(breakpoint: number, mapPoint: MapPoint): boolean {
    const imageX = mapPoint({ x: breakpoint, y: 0 }).x;
    const isOblique = imageX !== mapPoint({ x: breakpoint, y: 1 }).x;
    if (isOblique) return isBreakpoint(mapPoint(createCandidatePoint(breakpoint)).x);

    const y = getExactValue(breakpoint);
    const imageY = getExactValue(imageX);
    if (Number.isNaN(y)) return Number.isNaN(imageY);

    const error = imageY - mapPoint({ x: breakpoint, y }).y;
    return Math.abs(error) <= RELATIVE_TOLERANCE * (1 + Math.abs(y));
  }

  /** Averages a pair of opposite points, because a centre need not be on the curve. */
  function createCandidatePoint(x: number): Point {
    const y = getExactValue(x);
    const [sample] = samples;
    if (Number.isFinite(y) || sample === undefined) return { x, y };
    return { x, y: (sample.y + evaluate(2 * x - sample.x)) / 2 };
  }

  return {
    candidatePoints: candidates.map(createCandidatePoint),
    axisDirections: AXIS_DIRECTIONS,
    isInvariant: (mapPoint) =>
      samples.length >= MIN_SAMPLE_COUNT &&
      samples.every((sample) => containsImage(sample, mapPoint(sample))) &&
      breakpoints.every((breakpoint) => hasCounterpart(breakpoint, mapPoint)),
  };
}

export function createExplicitSearch(curve: ExplicitCurve): SymmetrySearch {
  const search = createFunctionSearch(curve);
  if (curve.variableName === 'x') return search;
  return {
    candidatePoints: search.candidatePoints.map(swapCoordinates),
    axisDirections: search.axisDirections.map(swapCoordinates),
    isInvariant: (mapPoint) =>
      search.isInvariant((point) => swapCoordinates(mapPoint(swapCoordinates(point)))),
  };
}
