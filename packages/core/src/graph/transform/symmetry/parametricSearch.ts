import { maxIndex, minIndex } from 'd3-array';
import { findMinimum } from '../../../math/minimization';
import { getModulo } from '../../../math/scalar';
import { addVectors, getDistance, scaleVector, type Point } from '../../../math/vector';
import type { ParametricCurve } from '../../../plot/curveDefinition';
import { compilePoint } from '../../../plot/keyPoints/parametrization';
import {
  AXIS_DIRECTIONS,
  RELATIVE_TOLERANCE,
  type MapPoint,
  type SymmetrySearch,
} from './symmetrySearch';

/** A prime, so that the samples do not share a symmetry that the curve lacks. */
const SAMPLE_COUNT = 97;
const END_FRACTION = 1e-5;

/**
 * Finds the symmetries that shift or reverse the parameter, such as t → π − t. They keep the mean
 * of the curve's points, which is therefore the only candidate.
 */
export function createParametricSearch(curve: ParametricCurve): SymmetrySearch {
  const { range } = curve;
  const length = range.max - range.min;
  const step = length / SAMPLE_COUNT;
  const getPoint = compilePoint({ ...curve, intervalCount: SAMPLE_COUNT });
  const getParameter = (index: number): number => range.min + (index + 0.5) * step;
  const parameters = Array.from({ length: SAMPLE_COUNT }, (_, index) => getParameter(index));
  const points = parameters.map(getPoint);
  const meanPoint = scaleVector(points.reduce(addVectors), 1 / SAMPLE_COUNT);
  // The outermost point, because another branch of the curve is unlikely to pass near it.
  const reference = getParameter(maxIndex(points, (point) => getDistance(point, meanPoint)));
  const radius = getDistance(getPoint(reference), meanPoint);
  const testParameters = parameters
    .filter((_, index) => index % 2 === 0)
    .concat(range.min + END_FRACTION * length, range.max - END_FRACTION * length);

  function findParameter(target: Point): number {
    const distances = points.map((point) => getDistance(point, target));
    const start = getParameter(minIndex(distances));
    const interval = { min: start - step, max: start + step };
    return findMinimum((t) => getDistance(getPoint(t), target), interval, start);
  }

  function isInvariant(mapPoint: MapPoint): boolean {
    const referenceImage = findParameter(mapPoint(getPoint(reference)));
    return [1, -1].some((direction) =>
      testParameters.every((t) => {
        const offset = referenceImage + direction * (t - reference) - range.min;
        const image = getPoint(range.min + getModulo(offset, length));
        return getDistance(image, mapPoint(getPoint(t))) < RELATIVE_TOLERANCE * radius;
      }),
    );
  }

  return { candidatePoints: [meanPoint], axisDirections: AXIS_DIRECTIONS, isInvariant };
}
