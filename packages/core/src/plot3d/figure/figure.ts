import type { TriangleMesh } from '../mesh/triangleMesh';
import type { Section } from '../section/section';
import type { SolidGeometry } from '../solids/solidGeometry';
import type { Plane } from '../space/plane';
import type { Point3, Polyline3 } from '../space/vector3';
import type { ResolvedStyle } from '../surfaceStyle';
import type { AxisFrame } from '../axes/axisFrame';

export type FigureGeometry =
  | { readonly kind: 'surface'; readonly mesh: TriangleMesh }
  | { readonly kind: 'plane'; readonly plane: Plane; readonly outline: readonly Point3[] }
  | {
      readonly kind: 'solid';
      readonly solid: SolidGeometry;
      /** One for each vertex of a polyhedron. */
      readonly vertexLabels: readonly string[];
    }
  | { readonly kind: 'curve'; readonly polylines: readonly Polyline3[] }
  | { readonly kind: 'point'; readonly point: Point3; readonly label: string | undefined }
  | { readonly kind: 'section'; readonly section: Section; readonly plane: Plane };

export interface FigureObject {
  readonly id: string;
  /** The same object for as long as nothing that it depends on changes. */
  readonly geometry: FigureGeometry;
  readonly style: ResolvedStyle;
}

/** What the renderer draws, in world coordinates. Surfaces and curves are clipped to the frame's box. */
export interface Figure {
  readonly frame: AxisFrame;
  readonly hasAxes: boolean;
  readonly objects: readonly FigureObject[];
}
