import type { Result } from '../../common/result';
import { compileCondition, compileExpression } from '../../expression/compile';
import type { Scope } from '../../expression/scope';
import type { Condition } from '../../expression/syntaxTree';
import type { FigureGeometry } from '../figure/figure';
import { clipMesh } from '../mesh/implicit/clipMesh';
import { buildHeightMesh } from '../mesh/grid/gridMesh';
import { buildImplicitMesh } from '../mesh/implicit/implicitMesh';
import { buildPatchMesh } from '../mesh/grid/patchMesh';
import { sampleSpaceCurve } from '../mesh/grid/spaceCurve';
import type { TriangleMesh } from '../mesh/triangleMesh';
import { cutPolyhedron } from '../section/polyhedronSection';
import { createInequalitySolid } from '../solids/inequalitySolid';
import { createCuboid } from '../solids/polyhedra';
import type { Box } from '../space/box';
import { AXIS_NAMES, isFinitePoint3 } from '../space/vector3';
import type { RowForm3d, TupleForm } from './classifyRow3d';
import { compileConditionField, compileEquationField, compileTuple } from './compileRow';
import { evaluateLinearEquation } from './linearEquation';
import type { Plot3dRow } from './plot3dRow';

/** A lattice costs the cube of its cell count, so it is coarser than a surface's grid. */
const LATTICE_CELLS_PER_RESOLUTION = 2 / 3;

interface GeometryContext {
  readonly scope: Scope;
  readonly box: Box;
  readonly resolution: number;
}

function buildTupleGeometry(
  form: TupleForm,
  row: Plot3dRow,
  { scope, box, resolution }: GeometryContext,
): Result<FigureGeometry> {
  const patch = compileTuple(form, row, scope);
  if (!patch.ok) return patch;

  const { getPoint, uRange } = patch.value;
  if (form.variables.length === 2) {
    return {
      ok: true,
      value: { kind: 'surface', mesh: buildPatchMesh(patch.value, box, resolution) },
    };
  }
  if (form.variables.length === 1) {
    const polylines = sampleSpaceCurve((t) => getPoint(t, 0), uRange, box);
    return { ok: true, value: { kind: 'curve', polylines } };
  }
  const point = getPoint(0, 0);
  return isFinitePoint3(point)
    ? { ok: true, value: { kind: 'point', point, label: form.label } }
    : { ok: false, error: 'This point is undefined.' };
}

/** Clips by one comparison at a time, which keeps the corners between them sharp. */
function applyMeshRestriction(
  mesh: TriangleMesh,
  restriction: Condition,
  scope: Scope,
): TriangleMesh {
  return restriction.reduce((clippedMesh, comparison) => {
    const isSatisfied = compileCondition([comparison], AXIS_NAMES, scope);
    return clipMesh(clippedMesh, ({ x, y, z }) => isSatisfied(x, y, z));
  }, mesh);
}

/** Returns undefined for a row that draws nothing. The error is for the user. */
export function buildRowGeometry(
  form: RowForm3d,
  row: Plot3dRow,
  context: GeometryContext,
): Result<FigureGeometry> | undefined {
  const { scope, box, resolution } = context;
  const cellCount = Math.round(LATTICE_CELLS_PER_RESOLUTION * resolution);
  switch (form.kind) {
    case 'empty':
    case 'error':
    case 'value':
      return undefined;
    case 'tuple':
      return buildTupleGeometry(form, row, context);
    case 'explicit': {
      const getHeight = compileExpression(form.height, ['x', 'y'], scope);
      return {
        ok: true,
        value: { kind: 'surface', mesh: buildHeightMesh(getHeight, box, resolution) },
      };
    }
    case 'plane': {
      const plane = evaluateLinearEquation(form.field, scope);
      if (!plane) return { ok: false, error: 'These coefficients do not give a plane.' };
      const outline = cutPolyhedron(createCuboid(box), plane);
      return { ok: true, value: { kind: 'plane', plane, outline } };
    }
    case 'implicit': {
      const fullMesh = buildImplicitMesh(compileEquationField(form.field, scope), box, cellCount);
      const mesh = applyMeshRestriction(fullMesh, form.restriction, scope);
      return { ok: true, value: { kind: 'surface', mesh } };
    }
    case 'inequality': {
      const solid = createInequalitySolid(
        compileConditionField(form.condition, scope),
        box,
        cellCount,
      );
      return { ok: true, value: { kind: 'solid', solid, vertexLabels: [] } };
    }
  }
}
