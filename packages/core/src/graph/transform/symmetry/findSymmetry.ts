import { reflectInLine, reflectInPoint, type Line } from '../../../math/line';
import {
  addVectors,
  getCrossProduct,
  getDistance,
  isFinitePoint,
  subtractVectors,
  type Point,
} from '../../../math/vector';
import type { CurveDefinition } from '../../../plot/curveDefinition';
import { transformVector, type Transformation } from '../transformation';
import { createExplicitSearch } from './explicitSearch';
import { createImplicitSearch } from './implicitSearch';
import { createParametricSearch } from './parametricSearch';
import { AXIS_DIRECTIONS, type SymmetrySearch } from './symmetrySearch';

/** Every entry is verified, but the lists may be incomplete. */
export interface Symmetry {
  readonly axes: readonly Line[];
  readonly centers: readonly Point[];
}

const COINCIDENCE_TOLERANCE = 1e-7;

function createSearch(curve: CurveDefinition): SymmetrySearch {
  switch (curve.kind) {
    case 'explicit':
      return createExplicitSearch(curve);
    case 'implicit':
      return createImplicitSearch(curve);
    case 'parametric':
      return createParametricSearch(curve);
  }
}

function areSameAxis(a: Line, b: Line): boolean {
  const offset = getCrossProduct(a.direction, subtractVectors(b.origin, a.origin));
  return a.direction === b.direction && Math.abs(offset) < COINCIDENCE_TOLERANCE;
}

export function findSymmetry(curve: CurveDefinition): Symmetry {
  const { candidatePoints, axisDirections, isInvariant } = createSearch(curve);
  const axes: Line[] = [];
  const centers: Point[] = [];
  for (const origin of candidatePoints.filter(isFinitePoint)) {
    const isNew = centers.every((center) => getDistance(center, origin) > COINCIDENCE_TOLERANCE);
    if (isNew && isInvariant((point) => reflectInPoint(point, origin))) centers.push(origin);

    for (const direction of axisDirections) {
      const axis = { origin, direction };
      if (axes.some((other) => areSameAxis(other, axis))) continue;
      if (isInvariant((point) => reflectInLine(point, axis))) axes.push(axis);
    }
  }
  // Every diameter of a circle is an axis. Drawing some would suggest that the others are not.
  const isCircle = centers.length === 1 && axes.length === AXIS_DIRECTIONS.length;
  return { axes: isCircle ? [] : axes, centers };
}

/** Returns the symmetry of the image. An unequal stretch destroys an oblique axis. */
export function transformSymmetry(
  { axes, centers }: Symmetry,
  transformation: Transformation,
): Symmetry {
  const { stretch, shift } = transformation;
  if (stretch.x === 0 || stretch.y === 0) return { axes: [], centers: [] };

  const isSimilarity = Math.abs(stretch.x) === Math.abs(stretch.y);
  const transformPoint = (point: Point): Point =>
    addVectors(transformVector(point, transformation), shift);
  return {
    axes: axes
      .filter(({ direction }) => isSimilarity || direction.x === 0 || direction.y === 0)
      .map(({ origin, direction }) => ({
        origin: transformPoint(origin),
        direction: transformVector(direction, transformation),
      })),
    centers: centers.map(transformPoint),
  };
}
