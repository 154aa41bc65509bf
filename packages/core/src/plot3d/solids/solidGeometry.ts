import type { SolidMeasures, TriangleMesh } from '../mesh/triangleMesh';
import type { Box } from '../space/box';
import type { Point3, Polyline3 } from '../space/vector3';

interface SolidGeometryBase extends SolidMeasures {
  readonly meshes: readonly TriangleMesh[];
  /** Drawn as lines, dashed where the solid hides them. */
  readonly edges: readonly Polyline3[];
  readonly box: Box;
  /** The solid continues beyond the axis ranges, and this is only the part within them. */
  readonly isClipped?: boolean;
}

/** Convex, with two points in each of its `edges`. */
export interface Polyhedron extends SolidGeometryBase {
  readonly kind: 'polyhedron';
  /** In the order of their labels: A, B, C… */
  readonly vertices: readonly Point3[];
}

export interface CurvedSolid extends SolidGeometryBase {
  readonly kind: 'curved';
  /** True on the boundary too. */
  readonly containsPoint: (point: Point3) => boolean;
}

export type SolidGeometry = Polyhedron | CurvedSolid;
