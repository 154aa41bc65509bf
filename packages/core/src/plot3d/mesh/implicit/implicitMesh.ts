import {
  expandInterval,
  getIntervalLength,
  getPointsBox,
  getSignedBoxDistance,
  intersectIntervals,
  isBoxEmpty,
  type Box,
} from '../../space/box';
import { AXIS_NAMES, mapAxes, type Polyline3 } from '../../space/vector3';
import { createCell, getCellNormal, type Cell } from './cellVertex';
import { traceCreases, type Quad } from './creases';
import { findEdgeCrossing, type EdgeCrossing } from './edgeCrossing';
import {
  findCrossingEdges,
  getSamplePoint,
  getSampleStride,
  sampleField,
  type FieldLattice,
  type LatticeEdge,
  type ScalarField,
} from './fieldLattice';
import { setVertex, type TriangleMesh } from '../triangleMesh';

/** A surface that spans less than this fraction of the box on some axis is sampled again. */
const RESAMPLE_RATIO = 0.45;
/** Bounds the memory for a field that changes sign in most cells, such as sin(99xyz). */
const MAX_CROSSING_COUNT = 80_000;
const COARSENING_RATIO = 0.75;
const QUAD_TRIANGLE_CORNERS = [0, 1, 2, 0, 2, 3];

interface LatticeEdges {
  readonly lattice: FieldLattice;
  readonly edges: readonly LatticeEdge[];
}

interface Contour {
  readonly lattice: FieldLattice;
  readonly crossings: readonly EdgeCrossing[];
}

function findLatticeEdges(field: ScalarField, box: Box, cellCount: number): LatticeEdges {
  const lattice = sampleField(field, box, cellCount);
  const edges = findCrossingEdges(lattice);
  if (edges.length <= MAX_CROSSING_COUNT) return { lattice, edges };
  return findLatticeEdges(field, box, Math.floor(COARSENING_RATIO * cellCount));
}

/** Samples `box`, then the surface's own bounds if those are much smaller, to keep its detail. */
function findContour(field: ScalarField, box: Box, cellCount: number): Contour {
  const coarse = findLatticeEdges(field, box, cellCount);
  const edgeBox = getPointsBox(
    coarse.edges.map(({ sampleIndex }) => getSamplePoint(coarse.lattice, sampleIndex)),
  );
  const surfaceBox = mapAxes((axis) =>
    intersectIntervals(box[axis], expandInterval(edgeBox[axis], 2 * coarse.lattice.cellSize[axis])),
  );
  const isSmall = AXIS_NAMES.some(
    (axis) => getIntervalLength(surfaceBox[axis]) < RESAMPLE_RATIO * getIntervalLength(box[axis]),
  );

  const { lattice, edges } =
    isSmall && !isBoxEmpty(surfaceBox) ? findLatticeEdges(field, surfaceBox, cellCount) : coarse;
  return { lattice, crossings: edges.map((edge) => findEdgeCrossing(lattice, edge)) };
}

/** The four cells around the crossing's edge, counterclockwise when seen from outside. */
function listCellIndices(lattice: FieldLattice, { edge, isStartInside }: EdgeCrossing): number[] {
  const { sampleIndex, axisIndex } = edge;
  const firstStride = getSampleStride(lattice, (axisIndex + (isStartInside ? 1 : 2)) % 3);
  const secondStride = getSampleStride(lattice, (axisIndex + (isStartInside ? 2 : 1)) % 3);
  return [
    sampleIndex,
    sampleIndex - firstStride,
    sampleIndex - firstStride - secondStride,
    sampleIndex - secondStride,
  ];
}

/** Dual contouring: a vertex in each cell that the surface passes through, and a quad per crossing. */
function createQuads({ lattice, crossings }: Contour): Quad[] {
  // A typed array over the whole lattice is several times faster than a Map of the occupied cells.
  const groupIndices = new Int32Array(lattice.values.length).fill(-1);
  const groups: EdgeCrossing[][] = [];
  for (const crossing of crossings) {
    for (const cellIndex of listCellIndices(lattice, crossing)) {
      if (groupIndices[cellIndex] === -1) {
        groupIndices[cellIndex] = groups.length;
        groups.push([]);
      }
      groups[groupIndices[cellIndex]!]!.push(crossing);
    }
  }

  const cells = groups.map((group) => createCell(group, lattice.cellSize));
  const getCell = (cellIndex: number): Cell => cells[groupIndices[cellIndex]!]!;
  return crossings.map((crossing) => ({
    crossing,
    cells: listCellIndices(lattice, crossing).map(getCell),
  }));
}

/** Quads repeat their corners, so that a sharp edge has a different normal on each side. */
function triangulateQuads(quads: readonly Quad[]): TriangleMesh {
  const positions = new Float32Array(12 * quads.length);
  const normals = new Float32Array(positions.length);
  const indices = new Uint32Array(6 * quads.length);
  quads.forEach(({ crossing, cells }, quadIndex) => {
    for (let corner = 0; corner < 4; corner++) {
      setVertex(positions, 4 * quadIndex + corner, cells[corner]!.vertex);
      setVertex(normals, 4 * quadIndex + corner, getCellNormal(cells[corner]!, crossing));
    }
    for (let index = 0; index < 6; index++) {
      indices[6 * quadIndex + index] = 4 * quadIndex + QUAD_TRIANGLE_CORNERS[index]!;
    }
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
  return (x, y, z) => Math.max(field(x, y, z), getSignedBoxDistance(box, x, y, z));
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
