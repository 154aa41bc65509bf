import { createSmoothMesh, flattenPoints, type TriangleMesh } from '../mesh/triangleMesh';
import { smoothSeam } from '../mesh/grid/seam';
import type { Point3, Polyline3 } from '../space/vector3';

const ANGLE_STEP_COUNT = 96;

/** A point of the curve that is revolved: its distance from the axis and its position along it. */
export interface ProfilePoint {
  readonly radial: number;
  readonly axial: number;
}

export interface Lathe {
  readonly revolvePoint: (point: ProfilePoint, angleRadians: number) => Point3;
  readonly sweepRadians: number;
}

/** The arc along which `point` travels. */
export function traceArc({ revolvePoint, sweepRadians }: Lathe, point: ProfilePoint): Polyline3 {
  return Array.from({ length: ANGLE_STEP_COUNT + 1 }, (_, index) =>
    revolvePoint(point, (sweepRadians * index) / ANGLE_STEP_COUNT),
  );
}

/** The smooth surface through `polylines`, which all have the same number of points. */
export function joinPolylines(polylines: readonly Polyline3[]): TriangleMesh {
  const vertexCount = polylines[0]!.length;
  const indices: number[] = [];
  for (let row = 0; row < polylines.length - 1; row++) {
    for (let column = 0; column < vertexCount - 1; column++) {
      const lower = row * vertexCount + column;
      const upper = lower + vertexCount;
      indices.push(lower, lower + 1, upper + 1, lower, upper + 1, upper);
    }
  }
  const mesh = createSmoothMesh(flattenPoints(polylines.flat()), Uint32Array.from(indices));
  polylines.forEach((_, row) => {
    smoothSeam(mesh, { firstIndex: row * vertexCount, stride: 1, vertexCount });
  });
  return mesh;
}

/** It faces outward when the solid is on the left of `profile`, with `radial` to the right. */
export function buildLatheMesh(lathe: Lathe, profile: readonly ProfilePoint[]): TriangleMesh {
  return joinPolylines(profile.map((point) => traceArc(lathe, point)));
}
