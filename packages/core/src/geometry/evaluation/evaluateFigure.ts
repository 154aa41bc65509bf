import type { ParameterValues } from '../../expression/scope';
import type { GraphEvaluation } from '../../graph/evaluateGraph';
import { hasChangedScope } from '../formulas/formulaParameters';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryObject } from '../model/geometryObject';
import type { GeometryValue } from '../values/geometryValue';
import { evaluateObject } from './evaluateObject';
import { findValue, type Figure, type FigureInputs } from './figure';
import { createFigureStructure, hasSameStructure } from './figureStructure';
import { findRowValue } from './rowValues';

/** Whether an override, a slider or a function that `object` uses differs between two figures. */
function hasChangedInput(object: GeometryObject, a: FigureInputs, b: FigureInputs): boolean {
  if (object.kind === 'pointOnPath') return a.overrides[object.id] !== b.overrides[object.id];
  return object.formulas?.some((formula) => hasChangedScope(formula, a.graph, b.graph)) ?? false;
}

function hasAnyFlag(flags: Uint8Array, indices: readonly number[]): boolean {
  for (let index = 0; index < indices.length; index++) {
    if (flags[indices[index]!] === 1) return true;
  }
  return false;
}

/**
 * Keeps the value from `previous` of each object whose inputs have not changed. The solver uses
 * indexed loops, which run several times faster than array methods on Hermes.
 */
function solveFigure(inputs: FigureInputs, previous?: Figure): Figure {
  const { objects, settings, graph, overrides } = inputs;
  const structure =
    previous && hasSameStructure(previous.objects, objects)
      ? previous.structure
      : createFigureStructure(objects);
  const { nodes, rowIds } = structure;
  const values = new Array<GeometryValue | undefined>(nodes.length + rowIds.length);
  const changedFlags = new Uint8Array(values.length);
  const figure: Figure = { objects, settings, graph, overrides, structure, values };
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
      !hasAnyFlag(changedFlags, node.dependencyIndices) &&
      object === reusable?.objects[index] &&
      !hasChangedInput(object, reusable, figure)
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

/** With `previous`, only the objects whose inputs changed are solved. */
export function evaluateFigure(
  { objects, settings }: GeometryContent,
  graph: GraphEvaluation,
  overrides: ParameterValues = {},
  previous?: Figure,
): Figure {
  return solveFigure({ objects, settings: settings.geometry, graph, overrides }, previous);
}

/** Evaluates other objects with the rows, sliders and settings of `figure`. */
export function evaluateWithObjects(figure: Figure, objects: readonly GeometryObject[]): Figure {
  return solveFigure({ ...figure, objects }, figure);
}
