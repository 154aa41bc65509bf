import type { ParameterValues } from '../../expression/scope';
import type { GraphEvaluation } from '../../graph/evaluateGraph';
import { listFormulaParameterNames } from '../formulas/formulaParameters';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryObject } from '../model/geometryObject';
import type { GeometryValue } from '../values/geometryValue';
import { evaluateObject } from './evaluateObject';
import { findValue, type Figure, type FigureInputs } from './figure';
import { createFigureStructure, hasSameStructure } from './figureStructure';
import { findRowValue } from './rowValues';

function hasChangedParameter(object: GeometryObject, a: FigureInputs, b: FigureInputs): boolean {
  return listFormulaParameterNames([object]).some(
    (name) => a.graph.scope.values[name] !== b.graph.scope.values[name],
  );
}

function hasAnyFlag(flags: Uint8Array, indices: readonly number[]): boolean {
  for (let position = 0; position < indices.length; position++) {
    if (flags[indices[position]!] === 1) return true;
  }
  return false;
}

/**
 * Keeps the value from `previous` of each object whose inputs have not changed. The solver uses
 * indexed loops, which run several times faster than array methods on Hermes.
 */
function solveFigure({ objects, settings, graph }: FigureInputs, previous?: Figure): Figure {
  const structure =
    previous && hasSameStructure(previous.objects, objects)
      ? previous.structure
      : createFigureStructure(objects);
  const { nodes, rowIds } = structure;
  const values = new Array<GeometryValue | undefined>(nodes.length + rowIds.length);
  const changedFlags = new Uint8Array(values.length);
  const figure: Figure = { objects, settings, graph, structure, values };
  const reusable = previous?.settings === settings ? previous : undefined;

  rowIds.forEach((rowId, offset) => {
    const value = findRowValue(graph, rowId);
    values[nodes.length + offset] = value;
    if (reusable && findValue(reusable, rowId) !== value) changedFlags[nodes.length + offset] = 1;
  });

  for (let index = 0; index < nodes.length; index++) {
    const object = objects[index]!;
    const node = nodes[index]!;
    if (
      object === reusable?.objects[index] &&
      !hasAnyFlag(changedFlags, node.dependencyIndices) &&
      !(object.formulas && hasChangedParameter(object, reusable, figure))
    ) {
      values[index] = reusable.values[index];
    } else {
      values[index] = evaluateObject(figure, object, node);
      changedFlags[index] = 1;
    }
  }

  const isUnchanged = structure === reusable?.structure && !changedFlags.includes(1);
  return isUnchanged ? { ...figure, values: reusable.values } : figure;
}

/** Gives each point on a path the parameter that `overrides` holds under its id, if any. */
export function applyOverrides(
  objects: readonly GeometryObject[],
  overrides: ParameterValues,
): readonly GeometryObject[] {
  if (Object.keys(overrides).length === 0) return objects;
  return objects.map((object) => {
    const pathParameter = overrides[object.id];
    return object.kind === 'pointOnPath' && pathParameter !== undefined
      ? { ...object, pathParameter }
      : object;
  });
}

/**
 * An entry of `overrides` whose key is the id of a point on a path replaces its path parameter.
 * With `previous`, only the objects whose inputs changed are solved; other values keep their identity.
 */
export function evaluateFigure(
  content: GeometryContent,
  graph: GraphEvaluation,
  overrides: ParameterValues = {},
  previous?: Figure,
): Figure {
  const objects = applyOverrides(content.objects, overrides);
  return solveFigure({ objects, settings: content.settings.geometry, graph }, previous);
}

/** Evaluates other objects with the rows, sliders and settings of `figure`. */
export function withObjects(figure: Figure, objects: readonly GeometryObject[]): Figure {
  return solveFigure({ ...figure, objects }, figure);
}
