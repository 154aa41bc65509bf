import { compileExpression } from '../../expression/compile';
import type { Scope } from '../../expression/scope';
import { listVariableNames } from '../../expression/traverse';
import type { Interval } from '../../math/interval';
import {
  serializeRowInputs,
  serializeSolidInputs,
  type ClassifiedRow,
  type Plot3dEvaluation,
} from '../evaluatePlot3d';
import type { KeyedCache } from '../keyedCache';
import { createHeightPatch, getPatchPoint, type SurfacePatch } from '../mesh/grid/surfaceGrid';
import { evaluateLinearEquation } from '../rows/linearEquation';
import { compileConditionField, compileEquationField, compileTuple } from '../rows/compileRow';
import { buildSolid } from '../solids/buildSolid';
import { EMPTY_BOX, getPointsBox, mergeBoxes, type Box } from '../space/box';
import { isFinitePoint3, mapAxes, type AxisName } from '../space/vector3';
import { findFieldExtent } from './fieldExtent';
import { findValueRange, type Cutoffs } from './valueRange';

export type ExtentCache = KeyedCache<Box>;

interface ExtentOptions {
  /** A graph is sampled over its x and y ranges, and an implicit surface is searched around it. */
  readonly box: Box;
  readonly cutoffs: Cutoffs;
}

function findPatchRange(patch: SurfacePatch, axis: AxisName, cutoffs: Cutoffs): Interval {
  return findValueRange((fractions) => getPatchPoint(patch, fractions)[axis], cutoffs);
}

function findRowExtent(
  { row, form }: ClassifiedRow,
  scope: Scope,
  { box, cutoffs }: ExtentOptions,
): Box {
  switch (form.kind) {
    case 'empty':
    case 'error':
    case 'value':
      return EMPTY_BOX;
    case 'explicit': {
      const patch = createHeightPatch(compileExpression(form.height, ['x', 'y'], scope), box);
      return { ...EMPTY_BOX, z: findPatchRange(patch, 'z', cutoffs) };
    }
    case 'tuple': {
      const patch = compileTuple(form, row, scope);
      if (!patch.ok) return EMPTY_BOX;
      return form.variables.length === 0
        ? getPointsBox([patch.value.getPoint(0, 0)].filter(isFinitePoint3))
        : mapAxes((axis) => findPatchRange(patch.value, axis, cutoffs));
    }
    case 'plane': {
      const plane = evaluateLinearEquation(form.field, scope);
      return plane ? getPointsBox([plane.origin]) : EMPTY_BOX;
    }
    case 'implicit': {
      const variableNames = listVariableNames([form.field]);
      return findFieldExtent(compileEquationField(form.field, scope), variableNames, box);
    }
    case 'inequality': {
      const { condition } = form;
      const variableNames = listVariableNames(
        condition.flatMap(({ left, right }) => [left, right]),
      );
      return findFieldExtent(compileConditionField(condition, scope), variableNames, box);
    }
  }
}

/** What the axis ranges must include. It is empty on an axis that no object constrains. */
export function findFigureExtent(
  evaluation: Plot3dEvaluation,
  options: ExtentOptions,
  cache: ExtentCache,
): Box {
  const { rows, solids, functions, scope } = evaluation;
  const optionsJson = JSON.stringify(options);
  return mergeBoxes([
    ...rows.map((row) =>
      cache.getValue(serializeRowInputs(row, scope) + optionsJson, [], () =>
        findRowExtent(row, scope, options),
      ),
    ),
    ...solids.map((solid) =>
      cache.getValue(serializeSolidInputs(solid, evaluation), [], () => {
        const geometry = buildSolid(solid, functions, scope);
        return geometry.ok ? geometry.value.box : EMPTY_BOX;
      }),
    ),
  ]);
}
