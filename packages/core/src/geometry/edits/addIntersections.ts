import { least } from 'd3-array';
import { getDistance, type Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { findObject, findTypedValue, type Figure } from '../evaluation/figure';
import { listIncidentPointIds } from '../evaluation/incidence';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import type { Branch } from '../model/geometryObject';
import { getImplicitFunction, listCrossings } from '../values/curveIntersections';
import {
  CURVE_TYPES,
  hasValueType,
  INTERSECTABLE_TYPES,
  LINEAR_OR_CIRCULAR_TYPES,
  POINT_TYPES,
} from '../values/geometryValue';
import { intersectPaths } from '../values/intersections';
import { getPathPoint } from '../values/paths';
import { getVisibleGraphRange } from '../values/projection';
import type { FigureBuilder } from './figureBuilder';
import { ensurePartObject } from './polygonParts';

/** A point at which two paths meet, and what selects it among their intersections. */
export interface Intersection {
  readonly position: Point;
  readonly parts: readonly [ObjectPart, ObjectPart];
  readonly branch: Branch;
  /** On the first part, when that is a conic or a graph. */
  readonly pathParameter?: number;
}

export const BRANCHES: readonly Branch[] = [1, -1];

/** The parameter range that is searched on a curve with no bounds of its own. */
const DEFAULT_SEARCH_RANGE = { min: -100, max: 100 };
const SAME_POINT_TOLERANCE = 1e-7;

function listCurveIntersections(
  figure: Figure,
  parts: Intersection['parts'],
  viewport: Viewport,
): Intersection[] | undefined {
  const [curve, other] = parts.map((part) => findPartValue(figure, part));
  if (!hasValueType(curve, CURVE_TYPES) || !hasValueType(other, INTERSECTABLE_TYPES)) {
    return undefined;
  }
  if (getImplicitFunction(other) === undefined) return undefined;

  const searchRange =
    getVisibleGraphRange(curve, viewport) ??
    (Number.isFinite(curve.range.max) ? curve.range : DEFAULT_SEARCH_RANGE);
  return listCrossings(curve, other, searchRange).map((crossing) => ({
    ...crossing,
    parts,
    position: getPathPoint(curve, crossing.pathParameter),
  }));
}

function listBranches(figure: Figure, parts: Intersection['parts']): Intersection[] {
  const [a, b] = parts.map((part) => findPartValue(figure, part));
  if (!hasValueType(a, LINEAR_OR_CIRCULAR_TYPES) || !hasValueType(b, LINEAR_OR_CIRCULAR_TYPES)) {
    return [];
  }
  return BRANCHES.flatMap((branch) => {
    const position = intersectPaths(a, b, branch);
    return position ? [{ position, parts, branch }] : [];
  });
}

/** Lists each distinct intersection. Those of a function graph are limited to the view. */
export function listIntersections(
  figure: Figure,
  a: ObjectPart,
  b: ObjectPart,
  viewport: Viewport,
): Intersection[] {
  const intersections =
    listCurveIntersections(figure, [a, b], viewport) ??
    listCurveIntersections(figure, [b, a], viewport) ??
    listBranches(figure, [a, b]);
  return intersections.filter(({ position }, index) =>
    intersections
      .slice(0, index)
      .every((earlier) => getDistance(earlier.position, position) > SAME_POINT_TOLERANCE),
  );
}

export function findNearestIntersection(
  intersections: readonly Intersection[],
  point: Point,
): Intersection | undefined {
  return least(intersections, ({ position }) => getDistance(position, point));
}

/**
 * Returns the id of the point at `intersection`. When the paths share a point by definition, the
 * other intersection is defined relative to it, so that a drag cannot make the two swap.
 */
export function addIntersection(builder: FigureBuilder, intersection: Intersection): string {
  const { position, parts, branch, pathParameter } = intersection;
  const parentIds = parts.map((part) => ensurePartObject(builder, part));
  const figure = builder.getFigure();
  const sharedPointIds = parentIds
    .map((id) => listIncidentPointIds(figure, id))
    .reduce((idsA, idsB) => idsA.filter((id) => idsB.includes(id)));
  const existingId = sharedPointIds.find((id) => {
    const point = findTypedValue(figure, id, POINT_TYPES);
    return point !== undefined && getDistance(point, position) <= SAME_POINT_TOLERANCE;
  });
  if (existingId !== undefined) return existingId;

  if (pathParameter !== undefined) {
    return builder.addObject({ kind: 'curveIntersection', parentIds, branch, pathParameter });
  }

  // The opposite branch of the same two paths is no reference: it may leave a segment on its own.
  const knownPointId = sharedPointIds.find((id) => {
    const pointParentIds = findObject(figure, id)?.parentIds ?? [];
    const isDefined = findTypedValue(figure, id, POINT_TYPES) !== undefined;
    return isDefined && !parentIds.every((parentId) => pointParentIds.includes(parentId));
  });
  return knownPointId === undefined
    ? builder.addObject({ kind: 'intersection', parentIds, branch })
    : builder.addObject({ kind: 'otherIntersection', parentIds: [...parentIds, knownPointId] });
}
