import { least } from 'd3-array';
import { createMemoizer } from '../../common/memoize';
import type { Scope } from '../../expression/scope';
import { formatExactNumber } from '../../math/formatExact';
import type { RealFunction } from '../../math/interval';
import { findRoots } from '../../math/roots';
import {
  getCrossProduct,
  getDistance,
  isFinitePoint,
  normalizeVector,
  type Point,
  type Vector,
} from '../../math/vector';
import type {
  CurveDefinition,
  ExplicitCurve,
  ImplicitCurve,
  ParametricCurve,
} from '../../plot/curveDefinition';
import { compileDerivative } from '../../plot/expressionRoots';
import { compileImplicitForm } from '../../plot/keyPoints/implicitPoints';
import {
  compilePoint,
  getCoordinateTrees,
  getExactPoint,
  type Parametrization,
} from '../../plot/keyPoints/parametrization';
import { toLineEquation } from '../../plot/lineEquation';
import type { EvaluatedRow } from '../evaluateGraph';
import { formatLineEquation } from '../scene/coordinateText';

export interface Tangent {
  /** Not finite where the curve is undefined. */
  readonly point: Point;
  /** A unit vector. Undefined at a corner, a jump or a self-intersection. */
  readonly direction?: Vector;
}

const NEIGHBOR_OFFSET = 1e-11;
const FAR_OFFSET_RATIO = 1e6;
const MAX_NEAR_TO_FAR_RATIO = 0.5;
/** A smaller change across `NEIGHBOR_OFFSET` is rounding error. */
const MIN_DISCONTINUITY = 1e-9;
/** How far from an axis a direction that tends to it may be at `NEIGHBOR_OFFSET`, as for ∛x. */
const AXIS_TOLERANCE = 1e-3;
const ROUNDING_TOLERANCE = 1e-13;
const ROOT_SEARCH_RADIUS = 16;
const ROOT_SEARCH_INTERVAL_COUNT = 256;

const memoizeTangent = createMemoizer<CurveDefinition, Tangent>();

/** Returns the variable that a tangent's slider holds. */
export function getTangentVariableName(curve: CurveDefinition): string {
  return curve.kind === 'implicit' ? 'x' : curve.variableName;
}

function removeSmallComponents({ x, y }: Vector, tolerance: number): Vector {
  return { x: Math.abs(x) < tolerance ? 0 : x, y: Math.abs(y) < tolerance ? 0 : y };
}

/** Returns undefined when `vector` is not finite, or is 0 up to rounding. */
function toUnitVector(vector: Vector): Vector | undefined {
  const exactVector = removeSmallComponents(vector, ROUNDING_TOLERANCE);
  const unitVector = normalizeVector(exactVector);
  return isFinitePoint(unitVector) ? unitVector : undefined;
}

/** Returns the part of `curve` that is immediately around `position`. */
function getNeighborhood(
  curve: ExplicitCurve | ParametricCurve,
  position: number,
): Parametrization {
  const { variableName } = curve;
  const offset = NEIGHBOR_OFFSET * Math.max(1, Math.abs(position));
  const range = { min: position - offset, max: position + offset };
  const { x, y } = curve.kind === 'parametric' ? curve : getCoordinateTrees(curve);
  return { variableName, x, y, range, intervalCount: 1 };
}

/** Whether `getChange` fades toward `position`, which a jump or a corner of any size does not. */
function isVanishing(getChange: RealFunction, position: number, neighbor: number): boolean {
  const farChange = getChange(position + FAR_OFFSET_RATIO * (neighbor - position));
  const nearChange = getChange(neighbor);
  return nearChange < MIN_DISCONTINUITY || nearChange < MAX_NEAR_TO_FAR_RATIO * farChange;
}

/** Compares with both neighbours, because a piecewise derivative is defined even at a corner. */
function findPathTangent(curve: ExplicitCurve | ParametricCurve, position: number): Tangent {
  const path = getNeighborhood(curve, position);
  const point = getExactPoint(path, position);
  const getPoint = compilePoint(path);
  const getSpeedX = compileDerivative(path.x, path.variableName);
  const getSpeedY = compileDerivative(path.y, path.variableName);
  const getDirection = (t: number): Vector | undefined =>
    toUnitVector({ x: getSpeedX(t), y: getSpeedY(t) });

  const neighbors = [path.range.min, path.range.max].filter((t) => isFinitePoint(getPoint(t)));
  const nearbyDirection = getDirection(neighbors[0] ?? NaN);
  if (neighbors.length === 0 || nearbyDirection === undefined) return { point };

  // The derivative is undefined at a vertical tangent, but the direction has a limit there.
  const direction =
    getDirection(position) ?? removeSmallComponents(nearbyDirection, AXIS_TOLERANCE);
  const getDisplacement = (t: number): number => getDistance(getPoint(t), point);
  const getTurn = (t: number): number =>
    Math.abs(getCrossProduct(direction, getDirection(t) ?? direction));
  const isSmooth = neighbors.every(
    (t) => isVanishing(getDisplacement, position, t) && isVanishing(getTurn, position, t),
  );
  return isSmooth ? { point, direction } : { point };
}

function findImplicitTangent(
  { expression }: ImplicitCurve,
  x: number,
  preferredY: number,
): Tangent {
  const { evaluate, getGradient } = compileImplicitForm(expression);
  const radius = ROOT_SEARCH_RADIUS + Math.abs(x) + Math.abs(preferredY);
  const roots = findRoots({
    evaluate: (y) => evaluate(x, y),
    evaluateDerivative: (y) => getGradient({ x, y }).y,
    range: { min: preferredY - radius, max: preferredY + radius },
    intervalCount: ROOT_SEARCH_INTERVAL_COUNT,
  });
  const point = { x, y: least(roots, (y) => Math.abs(y - preferredY)) ?? NaN };
  const gradient = getGradient(point);
  return isFinitePoint(point)
    ? { point, direction: toUnitVector({ x: gradient.y, y: -gradient.x }) }
    : { point };
}

export function findTangent(curve: CurveDefinition, position: number, preferredY: number): Tangent {
  if (curve.kind === 'implicit') return findImplicitTangent(curve, position, preferredY);

  const isOutOfRange =
    curve.kind === 'parametric' && (position < curve.range.min || position > curve.range.max);
  return findPathTangent(curve, isOutOfRange ? NaN : position);
}

export function getRowTangent({ row, result }: EvaluatedRow, scope: Scope): Tangent | undefined {
  if (row.tangent === undefined || result.kind !== 'curve') return undefined;

  const { sliderName, preferredY } = row.tangent;
  const position = scope.values[sliderName] ?? NaN;
  return memoizeTangent(result.curve, [position, preferredY], () =>
    findTangent(result.curve, position, preferredY),
  );
}

export function describeTangent({ point, direction }: Tangent): string[] {
  if (!isFinitePoint(point)) return ['No tangent', 'The curve is undefined here'];
  if (direction === undefined) return ['No tangent', 'The curve is not smooth here'];

  const equation = toLineEquation({ origin: point, direction });
  return [
    direction.x === 0 ? 'Slope undefined' : `Slope = ${formatExactNumber(equation.slope)}`,
    `Tangent: ${formatLineEquation(equation, '')}`,
  ];
}
