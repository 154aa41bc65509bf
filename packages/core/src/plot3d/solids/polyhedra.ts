import { createPolygonMesh } from '../mesh/triangleMesh';
import { getPointsBox, type Box } from '../space/box';
import { getAreaVector, listPolygonEdges } from '../space/polygon3';
import {
  getDotProduct3,
  getVectorLength3,
  subtractVectors3,
  type Point3,
  type Polyline3,
} from '../space/vector3';
import type { Polyhedron } from './solidGeometry';

/** Each of `faces` is counterclockwise when seen from outside. */
function createPolyhedron(
  vertices: readonly Point3[],
  edges: readonly Polyline3[],
  faces: readonly (readonly Point3[])[],
): Polyhedron {
  let volume = 0;
  let surfaceArea = 0;
  for (const face of faces) {
    const areaVector = getAreaVector(face);
    volume += getDotProduct3(subtractVectors3(face[0]!, vertices[0]!), areaVector) / 3;
    surfaceArea += getVectorLength3(areaVector);
  }
  const meshes = [createPolygonMesh(faces)];
  const box = getPointsBox(vertices);
  return { kind: 'polyhedron', vertices, edges, meshes, box, volume, surfaceArea };
}

/** Horizontal and counterclockwise from above, with its first side parallel to the x axis. */
export function createRegularBase(center: Point3, sideCount: number, sideLength: number): Point3[] {
  const circumradius = sideLength / (2 * Math.sin(Math.PI / sideCount));
  return Array.from({ length: sideCount }, (_, index) => {
    const angle = ((2 * index - 1) * Math.PI) / sideCount;
    return {
      x: center.x + circumradius * Math.sin(angle),
      y: center.y - circumradius * Math.cos(angle),
      z: center.z,
    };
  });
}

/** `base` is horizontal and counterclockwise from above. */
export function createPrism(base: readonly Point3[], height: number): Polyhedron {
  const getTopPoint = (point: Point3): Point3 => ({ ...point, z: point.z + height });
  const top = base.map(getTopPoint);
  const baseEdges = listPolygonEdges(base);
  const sides = baseEdges.map(([start, end]) => [start, end, getTopPoint(end), getTopPoint(start)]);
  return createPolyhedron(
    [...base, ...top],
    [...baseEdges, ...listPolygonEdges(top), ...base.map((point) => [point, getTopPoint(point)])],
    [[...base].reverse(), top, ...sides],
  );
}

/** `base` is counterclockwise when seen from `apex`. */
export function createPyramid(base: readonly Point3[], apex: Point3): Polyhedron {
  const baseEdges = listPolygonEdges(base);
  return createPolyhedron(
    [...base, apex],
    [...baseEdges, ...base.map((point) => [point, apex])],
    [[...base].reverse(), ...baseEdges.map((edge) => [...edge, apex])],
  );
}

export function createCuboid({ x, y, z }: Box): Polyhedron {
  const base = [
    { x: x.min, y: y.min, z: z.min },
    { x: x.max, y: y.min, z: z.min },
    { x: x.max, y: y.max, z: z.min },
    { x: x.min, y: y.max, z: z.min },
  ];
  return createPrism(base, z.max - z.min);
}
