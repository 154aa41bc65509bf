import { cross } from 'd3-array';
import { createNumber, type ExpressionNode } from '../../../expression/syntaxTree';
import { substituteVariables } from '../../../expression/traverse';
import { rotateVector, type Point } from '../../../math/vector';
import {
  getOtherCoordinateName,
  type CoordinateName,
  type ImplicitCurve,
} from '../../../plot/curveDefinition';
import { compileImplicitForm } from '../../../plot/keyPoints/implicitPoints';
import { findConicCenter } from '../../../plot/markers/conic';
import { findFeatures } from './explicitSearch';
import {
  AXIS_DIRECTIONS,
  MIN_SAMPLE_COUNT,
  RELATIVE_TOLERANCE,
  type SymmetrySearch,
} from './symmetrySearch';

/** Arbitrary, so that no term of the equation vanishes on the slice. */
const SLICE_POSITION = createNumber(0.618);
const MAX_SLICE_CANDIDATE_COUNT = 5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** A spiral from radius 0.1 to about 1,000. */
const TEST_POINTS = Array.from({ length: 96 }, (_, index) =>
  rotateVector({ x: 0.1 * 1.1 ** index, y: 0 }, (index + 1) * GOLDEN_ANGLE),
);

/** If x = c is an axis, then the expression is symmetric about c along every horizontal line. */
function listSliceCandidates(expression: ExpressionNode, name: CoordinateName): number[] {
  const slice = substituteVariables(expression, { [getOtherCoordinateName(name)]: SLICE_POSITION });
  return findFeatures(slice, name).candidates.slice(0, MAX_SLICE_CANDIDATE_COUNT);
}

/** A map that keeps the magnitude of the expression everywhere also keeps its zeros. */
export function createImplicitSearch({ expression }: ImplicitCurve): SymmetrySearch {
  const form = compileImplicitForm(expression);
  const getMagnitude = ({ x, y }: Point): number => Math.abs(form.evaluate(x, y));
  const samples = TEST_POINTS.map((point) => ({ point, magnitude: getMagnitude(point) })).filter(
    ({ magnitude }) => Number.isFinite(magnitude),
  );
  const slicePoints = cross(
    listSliceCandidates(expression, 'x'),
    listSliceCandidates(expression, 'y'),
    (x, y) => ({ x, y }),
  );
  return {
    candidatePoints: slicePoints.concat(findConicCenter(form)),
    axisDirections: AXIS_DIRECTIONS,
    isInvariant: (mapPoint) =>
      samples.length >= MIN_SAMPLE_COUNT &&
      samples.every(
        ({ point, magnitude }) =>
          Math.abs(getMagnitude(mapPoint(point)) - magnitude) <= RELATIVE_TOLERANCE * magnitude,
      ),
  };
}
