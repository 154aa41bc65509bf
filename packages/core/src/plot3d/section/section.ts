import { sum } from 'd3-array';
import { expandBounds, getPointBounds } from '../../math/bounds';
import { roundToSignificantDigits } from '../../math/rounding';
import { createCuboid } from '../solids/polyhedra';
import type { CurvedSolid, SolidGeometry } from '../solids/solidGeometry';
import { expandBox, getLongestSide, isBoxEmpty } from '../space/box';
import { toPlanePoint, toSpacePoint, type Plane } from '../space/plane';
import { getAreaVector, listSideLengths } from '../space/polygon3';
import { addVectors3, getDotProduct3, scaleVector3, type Point3 } from '../space/vector3';
import { cutPolyhedron } from './polyhedronSection';
import { traceRegionOutline } from './regionOutline';
import { describePolygon, findCircleRadius } from './sectionShape';

/** The search for a section extends this fraction of the solid's size beyond the solid's box. */
const SEARCH_MARGIN = 0.021;
/** A plane within this fraction of the solid's size of a flat face contains that face. */
const FACE_TOLERANCE = 1e-12;
/** A section thinner than this fraction of the solid's size is a point or a line of contact. */
const MIN_THICKNESS_RATIO = 3e-6;
/** The digits that a traced outline determines. Its points are more accurate than its chords. */
const OUTLINE_DIGIT_COUNT = 5;
const SQUARED_RADIUS_DIGIT_COUNT = 7;

export interface Section {
  /** Counterclockwise about the plane's normal, except around a hole. */
  readonly loops: readonly (readonly Point3[])[];
  readonly shapeName: string;
  readonly area: number;
  readonly perimeter: number;
}

function cutCurvedSolid(solid: CurvedSolid, plane: Plane): Point3[][] {
  if (isBoxEmpty(solid.box)) return [];

  const size = getLongestSide(solid.box);
  const corners = cutPolyhedron(createCuboid(expandBox(solid.box, SEARCH_MARGIN)), plane);
  const bounds = getPointBounds(corners.map((corner) => toPlanePoint(plane, corner)));
  if (!bounds) return [];

  const offsetPlane = (distance: number): Plane => ({
    ...plane,
    origin: addVectors3(plane.origin, scaleVector3(plane.normal, distance)),
  });
  const above = offsetPlane(FACE_TOLERANCE * size);
  const below = offsetPlane(-FACE_TOLERANCE * size);
  const loops = traceRegionOutline(
    (point) =>
      solid.containsPoint(toSpacePoint(above, point)) ||
      solid.containsPoint(toSpacePoint(below, point)),
    expandBounds(bounds, SEARCH_MARGIN * size),
  );
  return loops.map((loop) => loop.map((point) => toSpacePoint(plane, point)));
}

/** Rounding r² makes an area such as 3π exact, so that it is shown in that form. */
function createCircularSection(loops: Section['loops'], radius: number): Section {
  const squaredRadius = roundToSignificantDigits(radius ** 2, SQUARED_RADIUS_DIGIT_COUNT);
  const perimeter = 2 * Math.PI * Math.sqrt(squaredRadius);
  return { loops, shapeName: 'Circle', area: Math.PI * squaredRadius, perimeter };
}

/** Returns undefined when `plane` misses `solid` or only touches it at a point or along a line. */
export function cutSolid(solid: SolidGeometry, plane: Plane): Section | undefined {
  const loops =
    solid.kind === 'polyhedron' ? [cutPolyhedron(solid, plane)] : cutCurvedSolid(solid, plane);
  const area = sum(loops, (loop) => getDotProduct3(getAreaVector(loop), plane.normal));
  const perimeter = sum(loops.flatMap(listSideLengths));
  const hasArea = area / perimeter > MIN_THICKNESS_RATIO * getLongestSide(solid.box);
  if (!hasArea) return undefined;

  if (solid.kind === 'polyhedron') {
    return { loops, shapeName: describePolygon(loops[0]!), area, perimeter };
  }
  const radius = findCircleRadius(loops.flat().map((point) => toPlanePoint(plane, point)));
  if (radius !== undefined) return createCircularSection(loops, radius);
  return {
    loops,
    shapeName: 'Section',
    area: roundToSignificantDigits(area, OUTLINE_DIGIT_COUNT),
    perimeter: roundToSignificantDigits(perimeter, OUTLINE_DIGIT_COUNT),
  };
}
