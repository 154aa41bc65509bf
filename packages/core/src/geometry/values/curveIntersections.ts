import { least } from 'd3-array';
import type { Interval } from '../../math/interval';
import { findRoots } from '../../math/roots';
import { getDistance, type Point } from '../../math/vector';
import type { Branch } from '../model/geometryObject';
import {
  CIRCULAR_TYPES,
  hasValueType,
  LINEAR_OR_CIRCULAR_TYPES,
  LINEAR_TYPES,
  type ImplicitFunction,
  type PathValue,
} from './geometryValue';
import { getSignedDistance } from './lines';
import { getParameterRange, getPathPoint, isWithinExtent } from './paths';

/** Where a curve crosses another path. */
export interface Crossing {
  readonly pathParameter: number;
  /** The side of the other path that the curve enters. It keeps neighbouring crossings apart. */
  readonly branch: Branch;
}

/** The search widens through these distances from its start until it finds a crossing. */
const SEARCH_RADII = [0.02, 0.2, 1, 4, 20, 200, 5000];
const LOCAL_SEARCH_INTERVAL_COUNT = 24;
const FULL_SEARCH_INTERVAL_COUNT = 400;
const RELATIVE_PROBE_OFFSET = 1e-6;

export function getImplicitFunction(path: PathValue): ImplicitFunction | undefined {
  if (hasValueType(path, LINEAR_TYPES)) return (point) => getSignedDistance(path, point);
  if (hasValueType(path, CIRCULAR_TYPES)) {
    return (point) => getDistance(point, path.center) - path.radius;
  }
  return path.type === 'polygon' ? undefined : path.implicitFunction;
}

/** A point of contact belongs to both branches, and is reported with `contactBranch`. */
function findCrossings(
  curve: PathValue,
  other: PathValue,
  searchRange: Interval,
  intervalCount: number,
  contactBranch: Branch,
): Crossing[] {
  const implicitFunction = getImplicitFunction(other);
  const { min, max, isClosed } = getParameterRange(curve);
  const range = isClosed
    ? searchRange
    : { min: Math.max(min, searchRange.min), max: Math.min(max, searchRange.max) };
  if (implicitFunction === undefined || range.min >= range.max) return [];

  const evaluateOffset = (parameter: number): number =>
    implicitFunction(getPathPoint(curve, parameter));
  return findRoots({ evaluate: evaluateOffset, range, intervalCount })
    .filter(
      (parameter) =>
        !hasValueType(other, LINEAR_OR_CIRCULAR_TYPES) ||
        isWithinExtent(other, getPathPoint(curve, parameter)),
    )
    .map((pathParameter) => {
      const probeOffset = RELATIVE_PROBE_OFFSET * Math.max(1, Math.abs(pathParameter));
      const before = evaluateOffset(pathParameter - probeOffset);
      const after = evaluateOffset(pathParameter + probeOffset);
      const enteredSide = after > 0 ? 1 : -1;
      return { pathParameter, branch: before * after < 0 ? enteredSide : contactBranch };
    });
}

export function listCrossings(
  curve: PathValue,
  other: PathValue,
  searchRange: Interval,
): Crossing[] {
  return findCrossings(curve, other, searchRange, FULL_SEARCH_INTERVAL_COUNT, 1);
}

/** Returns the crossing on the branch of `start` whose parameter is nearest to that of `start`. */
export function findNearestCrossing(
  curve: PathValue,
  other: PathValue,
  start: Crossing,
): Point | undefined {
  for (const radius of SEARCH_RADII) {
    const searchRange = { min: start.pathParameter - radius, max: start.pathParameter + radius };
    const crossings = findCrossings(
      curve,
      other,
      searchRange,
      LOCAL_SEARCH_INTERVAL_COUNT,
      start.branch,
    );
    const nearest = least(
      crossings.filter(({ branch }) => branch === start.branch),
      ({ pathParameter }) => Math.abs(pathParameter - start.pathParameter),
    );
    if (nearest) return getPathPoint(curve, nearest.pathParameter);
  }
  return undefined;
}
