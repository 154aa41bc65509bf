import type { AxisFrame } from '@app/core/plot3d/axes/axisFrame';
import type { Point3 } from '@app/core/plot3d/space/vector3';
import type { SceneTheme } from '@app/core/scene/sceneTheme';
import type { BufferGeometry, Material, Mesh, Plane } from 'three';

/** Translucent objects write no depth, so they are drawn in this order, after the opaque ones. */
export const RENDER_ORDERS = {
  grid: 0,
  face: 1,
  sectionFill: 2,
  occluder: 3,
  axis: 4,
  edge: 5,
  curve: 6,
} as const;

export type DrawingMesh = Mesh<BufferGeometry, Material>;

/** Drawn at a constant screen size, over the WebGL canvas. Points are in world coordinates. */
export type Marker =
  | {
      readonly kind: 'dot';
      readonly point: Point3;
      readonly color: string;
      readonly radius: number;
    }
  | {
      readonly kind: 'arrowhead';
      readonly point: Point3;
      readonly color: string;
      readonly tail: Point3;
    }
  | Label;

export interface Label {
  /** A `tick` is omitted where it would overlap another label. */
  readonly kind: 'name' | 'tick';
  readonly point: Point3;
  readonly color: string;
  readonly text: string;
  /** A name is set on the side of `point` away from here, and a tick beside the line from here. */
  readonly anchor: Point3;
}

export interface Drawing {
  readonly meshes: readonly DrawingMesh[];
  readonly markers: readonly Marker[];
}

export interface DrawingContext {
  readonly frame: AxisFrame;
  readonly theme: SceneTheme;
  /** The faces of the frame's box, in display coordinates. */
  readonly clippingPlanes: Plane[];
}

/** Releases the GPU buffers and programs, which garbage collection does not. */
export function disposeDrawing({ meshes }: Drawing): void {
  for (const { geometry, material } of meshes) {
    geometry.dispose();
    material.dispose();
  }
}
