import { getMeshBox } from '../mesh/triangleMesh';
import { getPointsBox, type Box } from '../space/box';
import type { FigureGeometry } from './figure';

export function getGeometryBox(geometry: FigureGeometry): Box {
  switch (geometry.kind) {
    case 'surface':
      return getMeshBox(geometry.mesh);
    case 'plane':
      return getPointsBox(geometry.outline);
    case 'solid':
      return geometry.solid.box;
    case 'curve':
      return getPointsBox(geometry.polylines.flat());
    case 'point':
      return getPointsBox([geometry.point]);
    case 'section':
      return getPointsBox(geometry.section.loops.flat());
  }
}
