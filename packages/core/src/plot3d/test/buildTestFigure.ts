import type { FigureGeometry } from '../figure/figure';
import { createFigureBuilder } from '../figure/figureBuilder';
import { getVertex, type TriangleMesh } from '../mesh/triangleMesh';
import { createPlot3dContent, type ContentDescription } from './createPlot3dContent';

export function buildTestFigure(description: ContentDescription) {
  return createFigureBuilder()(createPlot3dContent(description));
}

/** The first geometry of `kind` in the figure. */
export function buildGeometry<Kind extends FigureGeometry['kind']>(
  kind: Kind,
  description: ContentDescription,
) {
  const geometry = buildTestFigure(description)
    .figure.objects.map((object) => object.geometry)
    .find(
      (candidate): candidate is Extract<FigureGeometry, { kind: Kind }> => candidate.kind === kind,
    );
  if (!geometry) throw new Error(`No ${kind} geometry in ${JSON.stringify(description)}`);
  return geometry;
}

export function listTriangles({ positions, indices }: TriangleMesh) {
  return Array.from({ length: indices.length / 3 }, (_, triangleIndex) =>
    [0, 1, 2].map((corner) => getVertex(positions, indices[3 * triangleIndex + corner]!)),
  );
}
