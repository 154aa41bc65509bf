import { pairs } from 'd3-array';
import { areBoundsOverlapping, getPointBounds, type Bounds } from '../../math/bounds';
import type { Polyline } from '../../math/clipping';
import {
  getCrossProduct,
  interpolatePoints,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { compileDerivative } from '../expressionRoots';
import { getScreenDistance } from '../screenPolyline';
import { compilePoint, findNearestParameter, type Parametrization } from './parametrization';

interface Segment {
  readonly start: Point;
  readonly end: Point;
  readonly bounds: Bounds;
}

export interface PlottedParametrization extends Parametrization {
  readonly polylines: readonly Polyline[];
}

const MAX_SEGMENT_PAIR_COUNT = 200_000;
const MAX_CROSSING_COUNT = 40;
const NEWTON_STEP_COUNT = 8;
const MAX_RESIDUAL_PX = 1e-6;

function listSegments(polylines: readonly Polyline[]): Segment[] {
  return polylines
    .flatMap((polyline) => pairs(polyline))
    .flatMap(([start, end]) => {
      const bounds = getPointBounds([start, end]);
      return bounds ? { start, end, bounds } : [];
    });
}

function intersectSegments(a: Segment, b: Segment): Point[] {
  const directionA = subtractVectors(a.end, a.start);
  const directionB = subtractVectors(b.end, b.start);
  const offset = subtractVectors(b.start, a.start);
  const determinant = getCrossProduct(directionA, directionB);
  const fractionA = getCrossProduct(offset, directionB) / determinant;
  const fractionB = getCrossProduct(offset, directionA) / determinant;
  const isCrossing = fractionA >= 0 && fractionA <= 1 && fractionB >= 0 && fractionB <= 1;
  return isCrossing ? [interpolatePoints(a.start, a.end, fractionA)] : [];
}

function findScreenCrossings(a: readonly Polyline[], b: readonly Polyline[]): Point[] {
  const segmentsA = listSegments(a);
  const segmentsB = listSegments(b);
  if (segmentsA.length * segmentsB.length > MAX_SEGMENT_PAIR_COUNT) return [];

  return segmentsA.flatMap((segmentA) =>
    segmentsB
      .filter(({ bounds }) => areBoundsOverlapping(bounds, segmentA.bounds))
      .flatMap((segmentB) => intersectSegments(segmentA, segmentB)),
  );
}

function compileTangent({ x, y, variableName }: Parametrization): (t: number) => Vector {
  const getSlopeX = compileDerivative(x, variableName);
  const getSlopeY = compileDerivative(y, variableName);
  return (t) => ({ x: getSlopeX(t), y: getSlopeY(t) });
}

/** Finds where the two plots cross, then solves a(s) = b(t) from there by Newton's method. */
export function intersectParametricCurves(
  a: PlottedParametrization,
  b: PlottedParametrization,
  viewport: Viewport,
): Point[] {
  const crossings = findScreenCrossings(a.polylines, b.polylines);
  if (crossings.length > MAX_CROSSING_COUNT) return [];

  const [getPointA, getPointB] = [compilePoint(a), compilePoint(b)];
  const [getTangentA, getTangentB] = [compileTangent(a), compileTangent(b)];
  return crossings.flatMap((crossing) => {
    let parameterA = findNearestParameter(a, crossing, viewport);
    let parameterB = findNearestParameter(b, crossing, viewport);
    for (let count = 0; count < NEWTON_STEP_COUNT; count++) {
      const offset = subtractVectors(getPointB(parameterB), getPointA(parameterA));
      const tangentA = getTangentA(parameterA);
      const tangentB = getTangentB(parameterB);
      const determinant = getCrossProduct(tangentA, tangentB);
      parameterA += getCrossProduct(offset, tangentB) / determinant;
      parameterB += getCrossProduct(offset, tangentA) / determinant;
    }
    const point = getPointA(parameterA);
    return getScreenDistance(viewport, point, getPointB(parameterB)) < MAX_RESIDUAL_PX
      ? [point]
      : [];
  });
}
