import { createCircumcircle } from '../../geometry/values/circles';
import { getDistance, type Point } from '../../math/vector';
import { listPolygonEdges, listSideLengths } from '../space/polygon3';
import {
  addVectors3,
  getCentroid3,
  getDistance3,
  getVectorLength3,
  normalizeVector3,
  subtractVectors3,
  type Point3,
} from '../space/vector3';

const LENGTH_TOLERANCE = 1e-7;
const RADIUS_TOLERANCE = 1e-5;

const POLYGON_NAMES: Readonly<Record<number, string>> = {
  5: 'Pentagon',
  6: 'Hexagon',
  7: 'Heptagon',
  8: 'Octagon',
  9: 'Nonagon',
  10: 'Decagon',
  12: 'Dodecagon',
};

function areLengthsEqual(lengths: readonly number[]): boolean {
  const maxLength = Math.max(...lengths);
  return maxLength - Math.min(...lengths) <= LENGTH_TOLERANCE * maxLength;
}

function describeTriangle(sides: readonly number[]): string {
  if (areLengthsEqual(sides)) return 'Equilateral triangle';
  const isIsosceles = sides.some((side, index) => areLengthsEqual([side, sides[(index + 1) % 3]!]));
  return isIsosceles ? 'Isosceles triangle' : 'Triangle';
}

function describeQuadrilateral(polygon: readonly Point3[], hasEqualRadii: boolean): string {
  if (areLengthsEqual(listSideLengths(polygon))) return hasEqualRadii ? 'Square' : 'Rhombus';
  if (hasEqualRadii) return 'Rectangle';

  const directions = listPolygonEdges(polygon).map(([start, end]) =>
    normalizeVector3(subtractVectors3(end, start)),
  );
  const parallelPairs = [0, 1].filter(
    (index) =>
      getVectorLength3(addVectors3(directions[index]!, directions[index + 2]!)) <= LENGTH_TOLERANCE,
  );
  if (parallelPairs.length === 2) return 'Parallelogram';
  return parallelPairs.length === 1 ? 'Trapezium' : 'Quadrilateral';
}

/** The name that a textbook gives a convex `polygon`, such as "Regular hexagon". */
export function describePolygon(polygon: readonly Point3[]): string {
  const sides = listSideLengths(polygon);
  const centroid = getCentroid3(polygon);
  const hasEqualRadii = areLengthsEqual(polygon.map((vertex) => getDistance3(vertex, centroid)));
  if (polygon.length === 3) return describeTriangle(sides);
  if (polygon.length === 4) return describeQuadrilateral(polygon, hasEqualRadii);

  const name = POLYGON_NAMES[polygon.length] ?? `${polygon.length}-sided polygon`;
  return hasEqualRadii && areLengthsEqual(sides) ? `Regular ${name.toLowerCase()}` : name;
}

/** Returns undefined unless all of `points`, at least three, lie on one circle. */
export function findCircleRadius(points: readonly Point[]): number | undefined {
  const stride = Math.floor(points.length / 3);
  const circle = createCircumcircle(points[0]!, points[stride]!, points[2 * stride]!);
  if (!circle) return undefined;

  const { center, radius } = circle;
  const isOnCircle = (point: Point): boolean =>
    Math.abs(getDistance(center, point) - radius) <= RADIUS_TOLERANCE * radius;
  return points.every(isOnCircle) ? radius : undefined;
}
