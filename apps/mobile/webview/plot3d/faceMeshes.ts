import { flattenPoints, getMeshBox, type TriangleMesh } from '@app/core/plot3d/mesh/triangleMesh';
import type { Section } from '@app/core/plot3d/section/section';
import { intersectIntervals, mergeBoxes } from '@app/core/plot3d/space/box';
import { toPlanePoint, toSpacePoint, type Plane } from '@app/core/plot3d/space/plane';
import {
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  ShapePath,
  ShapeUtils,
  Sphere,
  type Material,
} from 'three';
import { RENDER_ORDERS, type DrawingContext, type DrawingMesh } from './drawing';
import {
  createSurfaceMaterial,
  FACE_DEPTH_OFFSET,
  type SurfaceMaterialOptions,
} from './surfaceMaterial';

const SECTION_OPACITY = 0.45;

function createMesh(
  geometry: BufferGeometry,
  material: Material,
  renderOrder: number,
): DrawingMesh {
  // Culling and sorting would compute a bounding sphere, which is NaN for a mesh with holes.
  geometry.boundingSphere = new Sphere();
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  mesh.renderOrder = renderOrder;
  return mesh;
}

function createGeometry({
  positions,
  normals,
  indices,
  patchFractions,
}: TriangleMesh): BufferGeometry {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setIndex(new BufferAttribute(indices, 1));
  if (patchFractions) geometry.setAttribute('uv', new BufferAttribute(patchFractions, 2));
  return geometry;
}

export function createFaceMeshes(
  meshes: readonly TriangleMesh[],
  options: Pick<SurfaceMaterialOptions, 'style' | 'isCurved' | 'clippingPlanes'>,
  context: DrawingContext,
): DrawingMesh[] {
  const heightRange = intersectIntervals(mergeBoxes(meshes.map(getMeshBox)).z, context.frame.box.z);
  const hasPatchFractions = meshes.some(({ patchFractions }) => patchFractions);
  const material = createSurfaceMaterial({ ...options, heightRange, hasPatchFractions }, context);
  return meshes.map((mesh) => createMesh(createGeometry(mesh), material, RENDER_ORDERS.face));
}

/** Writes only depth, so that the lines behind a translucent solid are drawn as hidden. */
export function createOccluder({ geometry }: DrawingMesh): DrawingMesh {
  const material = new MeshBasicMaterial({
    colorWrite: false,
    transparent: true,
    side: DoubleSide,
    forceSinglePass: true,
    ...FACE_DEPTH_OFFSET,
  });
  return createMesh(geometry, material, RENDER_ORDERS.occluder);
}

/** It ignores depth, so that it shows inside an opaque solid too. */
export function createSectionFill({ loops }: Section, plane: Plane, color: string): DrawingMesh {
  const path = new ShapePath();
  for (const loop of loops) {
    loop.forEach((point, index) => {
      const { x, y } = toPlanePoint(plane, point);
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  const corners = path.toShapes().flatMap((shape) => {
    const { shape: contour, holes } = shape.extractPoints(1);
    const triangles = ShapeUtils.triangulateShape(contour, holes);
    const points = [contour, ...holes].flat();
    return triangles.flat().map((index) => toSpacePoint(plane, points[index]!));
  });

  const geometry = new BufferGeometry();
  geometry.setAttribute('position', new BufferAttribute(flattenPoints(corners), 3));
  const material = new MeshBasicMaterial({
    color,
    opacity: SECTION_OPACITY,
    transparent: true,
    side: DoubleSide,
    forceSinglePass: true,
    depthTest: false,
  });
  return createMesh(geometry, material, RENDER_ORDERS.sectionFill);
}
