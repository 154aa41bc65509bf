import { addVectors, type Point } from '../../math/vector';
import { createConstantFormula } from '../model/geometryFormula';
import type { FigureBuilder } from './figureBuilder';

export type BuildFigure = (builder: FigureBuilder, center: Point) => void;

const TRIANGLE_VERTICES: readonly Point[] = [
  { x: -1, y: 3 },
  { x: -3, y: -2 },
  { x: 3, y: -2 },
];

function addFreePoint(builder: FigureBuilder, position: Point): string {
  return builder.addObject({ kind: 'point', parentIds: [], position });
}

const buildTriangle: BuildFigure = (builder, center) => {
  const parentIds = TRIANGLE_VERTICES.map((vertex) =>
    addFreePoint(builder, addVectors(center, vertex)),
  );
  const polygonId = builder.addObject({ kind: 'polygon', parentIds });
  parentIds.forEach((_, vertexIndex) =>
    builder.addObject({ kind: 'interiorAngle', parentIds: [polygonId], vertexIndex }),
  );
};

const buildCircleAngles: BuildFigure = (builder, center) => {
  const centerId = builder.addObject(
    { kind: 'point', parentIds: [], position: center },
    { label: 'O' },
  );
  const formulas = [createConstantFormula('3.5')];
  const circleId = builder.addObject({ kind: 'circleByRadius', parentIds: [centerId], formulas });
  const addCirclePoint = (pathParameter: number): string =>
    builder.addObject({ kind: 'pointOnPath', parentIds: [circleId], pathParameter });
  const startId = addCirclePoint(0.6);
  const endId = addCirclePoint(0.9);
  for (const vertexId of [centerId, addCirclePoint(0.28)]) {
    builder.addObject({ kind: 'segment', parentIds: [vertexId, startId] });
    builder.addObject({ kind: 'segment', parentIds: [vertexId, endId] });
    builder.addObject({ kind: 'angle', parentIds: [startId, vertexId, endId], angleMode: 'minor' });
  }
};

const buildTwoForces: BuildFigure = (builder, center) => {
  const originId = addFreePoint(builder, addVectors(center, { x: -2, y: -1 }));
  const addForce = (...sources: readonly string[]): string =>
    builder.addObject({
      kind: 'force',
      parentIds: [originId],
      formulas: sources.map(createConstantFormula),
    });
  const parentIds = [addForce('25', '0'), addForce('30', '70')];
  builder.addObject({ kind: 'resultant', parentIds, guide: 'parallelogram' });
};

/** Small figures that an empty document offers, by title. Each is built around `center`. */
export const STARTER_FIGURES: Readonly<Record<string, BuildFigure>> = {
  Triangle: buildTriangle,
  'Circle angles': buildCircleAngles,
  'Two forces': buildTwoForces,
};
