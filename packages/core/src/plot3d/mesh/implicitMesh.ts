import {
  expandInterval,
  getIntervalLength,
  getPointsBox,
  intersectIntervals,
  isBoxEmpty,
  type Box,
} from '../space/box';
import { AXIS_NAMES, mapAxes, type Polyline3 } from '../space/vector3';
import { fitCellVertex, getCellNormal } from './cellVertex';
import { traceCreases, type Cell, type Quad } from './creases';
import { findEdgeCrossing, type EdgeCrossing } from './edgeCrossing';
import {
  findCrossingEdges,
  getSamplePoint,
  getSampleStride,
  sampleField,
  type FieldLattice,
  type ScalarField,
} from './fieldLattice';
import { setVertex, type TriangleMesh } from './triangleMesh';

/** A surface that spans less than this fraction of the box on some axis is sampled again. */
const RESAMPLE_RATIO = 0.45;
const QUAD_TRIANGLE_CORNERS = [0, 1, 2, 0, 2, 3];

interface Contour {
  readonly lattice: FieldLattice;
  readonly crossings: readonly EdgeCrossing[];
}

/** Samples `box`, then the surface's own bounds if those are much smaller, to keep its detail. */
function findContour(field: ScalarField, box: Box, cellCount: number): Contour {
  const coarseLattice = sampleField(field, box, cellCount);
  const coarseEdges = findCrossingEdges(coarseLattice);
  const edgeBox = getPointsBox(
    coarseEdges.map(({ sampleIndex }) => getSamplePoint(coarseLattice, sampleIndex)),
  );
  const surfaceBox = mapAxes((axis) =>
    intersectIntervals(box[axis], expandInterval(edgeBox[axis], 2 * coarseLattice.cellSize[axis])),
  );
  const isSmall = AXIS_NAMES.some(
    (axis) => getIntervalLength(surfaceBox[axis]) < RESAMPLE_RATIO * getIntervalLength(box[axis]),
  );

  const shouldResample = isSmall && !isBoxEmpty(surfaceBox);
  const lattice = shouldResample ? sampleField(field, surfaceBox, cellCount) : coarseLattice;
  const edges = shouldResample ? findCrossingEdges(lattice) : coarseEdges;
  return { lattice, crossings: edges.map((edge) => findEdgeCrossing(lattice, edge)) };
}

/** The four cells around the crossing's edge, counterclockwise when seen from outside. */
function listCellIndices(lattice: FieldLattice, { edge, isStartInside }: EdgeCrossing): number[] {
  const { sampleIndex, axisIndex } = edge;
  const firstStride = getSampleStride(lattice, axisIndex + (isStartInside ? 1 : 2));
  const secondStride = getSampleStride(lattice, axisIndex + (isStartInside ? 2 : 1));
  return [
    sampleIndex,
    sampleIndex - firstStride,
    sampleIndex - firstStride - secondStride,
    sampleIndex - secondStride,
  ];
}

/** Dual contouring: a vertex in each cell that the surface passes through, and a quad per crossing. */
function createQuads({ lattice, crossings }: Contour): Quad[] {
  const quadCellIndices = crossings.map((crossing) => listCellIndices(lattice, crossing));
  const crossingsByCell = new Map<number, EdgeCrossing[]>();
  crossings.forEach((crossing, quadIndex) => {
    for (const cellIndex of quadCellIndices[quadIndex]!) {
      const cellCrossings = crossingsByCell.get(cellIndex);
      if (cellCrossings) cellCrossings.push(crossing);
      else crossingsByCell.set(cellIndex, [crossing]);
    }
  });

  const cells = new Map<number, Cell>();
  crossingsByCell.forEach((cellCrossings, cellIndex) => {
    const vertex = fitCellVertex(cellCrossings, lattice.cellSize);
    cells.set(cellIndex, { crossings: cellCrossings, vertex });
  });
  return crossings.map((crossing, quadIndex) => ({
    crossing,
    cells: quadCellIndices[quadIndex]!.map((cellIndex) => cells.get(cellIndex)!),
  }));
}

/** Quads repeat their corners, so that a sharp edge has a different normal on each side. */
function triangulateQuads(quads: readonly Quad[]): TriangleMesh {
  const positions = new Float32Array(12 * quads.length);
  const normals = new Float32Array(positions.length);
  const indices = new Uint32Array(6 * quads.length);
  quads.forEach(({ crossing, cells }, quadIndex) => {
    cells.forEach((cell, corner) => {
      setVertex(positions, 4 * quadIndex + corner, cell.vertex);
      setVertex(normals, 4 * quadIndex + corner, getCellNormal(cell.crossings, crossing));
    });
    QUAD_TRIANGLE_CORNERS.forEach((corner, index) => {
      indices[6 * quadIndex + index] = 4 * quadIndex + corner;
    });
  });
  return { positions, normals, indices };
}

/** The surface `field` = 0. It extends slightly beyond `box`, so that clipping leaves a clean border. */
export function buildImplicitMesh(field: ScalarField, box: Box, cellCount: number): TriangleMesh {
  const paddedBox = mapAxes((axis) =>
    expandInterval(box[axis], getIntervalLength(box[axis]) / cellCount),
  );
  const { lattice, crossings } = findContour(field, paddedBox, cellCount);
  const roots = crossings.filter(({ isRoot }) => isRoot);
  return triangulateQuads(createQuads({ lattice, crossings: roots }));
}

/** The field of the part of the solid `field` ≤ 0 that lies in `box`. */
export function clipFieldToBox(field: ScalarField, box: Box): ScalarField {
  return (x, y, z) =>
    Math.max(
      field(x, y, z),
      box.x.min - x,
      x - box.x.max,
      box.y.min - y,
      y - box.y.max,
      box.z.min - z,
      z - box.z.max,
    );
}

/** The closed boundary of the part of the solid `field` ≤ 0 that lies in `box`. */
export function buildClosedMesh(
  field: ScalarField,
  box: Box,
  cellCount: number,
): { readonly mesh: TriangleMesh; readonly creases: readonly Polyline3[] } {
  const quads = createQuads(findContour(clipFieldToBox(field, box), box, cellCount));
  return { mesh: triangulateQuads(quads), creases: traceCreases(quads) };
}
