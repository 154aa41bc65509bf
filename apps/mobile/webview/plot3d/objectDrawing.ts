import type { FigureObject } from '@app/core/plot3d/figure/figure';
import { createPolygonMesh } from '@app/core/plot3d/mesh/triangleMesh';
import type { SolidGeometry } from '@app/core/plot3d/solids/solidGeometry';
import { getCentroid3, type Point3 } from '@app/core/plot3d/space/vector3';
import type { ResolvedStyle } from '@app/core/plot3d/surfaceStyle';
import { resolveContentColor, type SceneTheme } from '@app/core/scene/sceneTheme';
import { Color } from 'three';
import { RENDER_ORDERS, type Drawing, type DrawingContext, type Marker } from './drawing';
import { createFaceMeshes, createOccluder, createSectionFill } from './faceMeshes';
import { closePolygon, createLineMeshes } from './lineMeshes';

const EDGE_LINE = { width: 1.75, hiddenOpacity: 0.85, renderOrder: RENDER_ORDERS.edge };
const CURVE_LINE = { width: 2.5, hiddenOpacity: 0.6, renderOrder: RENDER_ORDERS.curve };
const SECTION_LINE = { width: 2, hiddenOpacity: 1, renderOrder: RENDER_ORDERS.curve };
const GUIDE_LINE = { width: 1, opacity: 0.5, renderOrder: RENDER_ORDERS.face };
const EDGE_CONTRAST = 0.4;
const POINT_RADIUS = 5;
const VERTEX_RADIUS = 2.5;

/** Nearer to the text colour than the faces are, so that edges show on an opaque solid. */
function getEdgeColor(contentColor: string, theme: SceneTheme): string {
  const faceColor = new Color(resolveContentColor(contentColor, theme));
  return faceColor.lerp(new Color(theme.text), EDGE_CONTRAST).getStyle();
}

function drawSolid(
  solid: SolidGeometry,
  vertexLabels: readonly string[],
  style: ResolvedStyle,
  context: DrawingContext,
): Drawing {
  const color = getEdgeColor(style.color, context.theme);
  const faceOptions = { style, isCurved: solid.kind === 'curved', clippingPlanes: [] };
  const faces = createFaceMeshes(solid.meshes, faceOptions, context);
  const edges = createLineMeshes(solid.edges, { ...EDGE_LINE, color }, context);
  const vertices = solid.kind === 'polyhedron' ? solid.vertices : [];
  const anchor = getCentroid3(vertices);
  return {
    meshes: [...faces, ...faces.map(createOccluder), ...edges],
    markers: vertices.flatMap((point, index): Marker[] => [
      { kind: 'dot', point, color, radius: VERTEX_RADIUS },
      { kind: 'name', point, anchor, color: context.theme.text, text: vertexLabels[index]! },
    ]),
  };
}

/** A guide line to the xy plane shows the point's height. */
function drawPoint(
  point: Point3,
  label: string | undefined,
  color: string,
  context: DrawingContext,
): Drawing {
  const foot = { ...point, z: 0 };
  const { clippingPlanes, theme } = context;
  const markers: Marker[] = [{ kind: 'dot', point, color, radius: POINT_RADIUS }];
  if (label) markers.push({ kind: 'name', point, anchor: foot, color: theme.text, text: label });
  return {
    meshes: createLineMeshes([[point, foot]], { ...GUIDE_LINE, color, clippingPlanes }, context),
    markers,
  };
}

export function drawObject({ geometry, style }: FigureObject, context: DrawingContext): Drawing {
  const { clippingPlanes, theme } = context;
  const color = resolveContentColor(style.color, theme);
  switch (geometry.kind) {
    case 'solid':
      return drawSolid(geometry.solid, geometry.vertexLabels, style, context);
    case 'point':
      return drawPoint(geometry.point, geometry.label, color, context);
    case 'surface': {
      const options = { style, isCurved: true, clippingPlanes };
      return { meshes: createFaceMeshes([geometry.mesh], options, context), markers: [] };
    }
    case 'curve': {
      const options = { ...CURVE_LINE, color, clippingPlanes };
      return { meshes: createLineMeshes(geometry.polylines, options, context), markers: [] };
    }
    case 'plane': {
      const options = { style, isCurved: false, clippingPlanes: [] };
      const meshes = [
        ...createFaceMeshes([createPolygonMesh([geometry.outline])], options, context),
        ...createLineMeshes([closePolygon(geometry.outline)], { ...GUIDE_LINE, color }, context),
      ];
      return { meshes, markers: [] };
    }
    case 'section': {
      const outlines = geometry.section.loops.map(closePolygon);
      const meshes = [
        createSectionFill(geometry.section, geometry.plane, color),
        ...createLineMeshes(outlines, { ...SECTION_LINE, color }, context),
      ];
      return { meshes, markers: [] };
    }
  }
}
