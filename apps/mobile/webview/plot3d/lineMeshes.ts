import { flattenPoints } from '@app/core/plot3d/mesh/triangleMesh';
import { getDistance3, mapAxes, type Point3, type Polyline3 } from '@app/core/plot3d/space/vector3';
import { GreaterDepth, type Plane } from 'three';
import { LineMaterial, type LineMaterialParameters } from 'three/addons/lines/LineMaterial.js';
import { LineSegments2 } from 'three/addons/lines/LineSegments2.js';
import { LineSegmentsGeometry } from 'three/addons/lines/LineSegmentsGeometry.js';
import { RENDER_ORDERS, type DrawingContext, type DrawingMesh } from './drawing';

/** In display units. */
const DASH_LENGTH = 0.04;
const GAP_LENGTH = 0.03;
const HIDDEN_WIDTH_RATIO = 0.75;

interface LineOptions {
  readonly color: string;
  /** In points. */
  readonly width: number;
  readonly renderOrder: number;
  /** The opacity of the dashes where a surface or a solid hides the line. Absent for no dashes. */
  readonly hiddenOpacity?: number;
  readonly opacity?: number;
  readonly clippingPlanes?: Plane[];
}

/** Omits segments of zero length, which have no direction to be widened across. */
function listSegmentEnds(polyline: Polyline3): Point3[] {
  return polyline.flatMap((end, index) => {
    const start = polyline[index - 1];
    return start && getDistance3(start, end) > 0 ? [start, end] : [];
  });
}

export function closePolygon(polygon: readonly Point3[]): Polyline3 {
  return [...polygon, ...polygon.slice(0, 1)];
}

export function createLineMeshes(
  polylines: readonly Polyline3[],
  { color, width, renderOrder, hiddenOpacity, opacity = 1, clippingPlanes = [] }: LineOptions,
  { frame }: DrawingContext,
): DrawingMesh[] {
  const segmentEnds = polylines.flatMap(listSegmentEnds);
  if (segmentEnds.length === 0) return [];

  // The geometry is in display units, so that dashes have the same length along every axis.
  const scaledEnds = segmentEnds.map((point) => mapAxes((axis) => point[axis] * frame.scale[axis]));
  const geometry = new LineSegmentsGeometry().setPositions(flattenPoints(scaledEnds));
  function createMesh(parameters: LineMaterialParameters): LineSegments2 {
    // three.js draws transparent materials last, and only the grid belongs behind opaque faces.
    const transparent = renderOrder !== RENDER_ORDERS.grid;
    const common = { color, clippingPlanes, transparent, depthWrite: false };
    const mesh = new LineSegments2(geometry, new LineMaterial({ ...common, ...parameters }));
    mesh.scale.divide(frame.scale);
    mesh.renderOrder = renderOrder;
    return mesh;
  }

  const visibleMesh = createMesh({ linewidth: width, opacity });
  if (hiddenOpacity === undefined) return [visibleMesh];

  const hiddenMesh = createMesh({
    linewidth: HIDDEN_WIDTH_RATIO * width,
    opacity: hiddenOpacity,
    depthFunc: GreaterDepth,
    dashed: true,
    dashSize: DASH_LENGTH,
    gapSize: GAP_LENGTH,
  });
  return [hiddenMesh.computeLineDistances(), visibleMesh];
}
