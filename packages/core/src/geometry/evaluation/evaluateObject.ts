import type { Point } from '../../math/vector';
import { evaluateFormula } from '../formulas/evaluateFormula';
import {
  hasValueType,
  PATH_TYPES,
  toPointValue,
  type CurveValue,
  type GeometryValue,
} from '../values/geometryValue';
import { getParameterRange, getPathPoint } from '../values/paths';
import type { Figure } from './figure';
import type { DependencyNode } from './figureStructure';

const UNDEFINED_POINT: Point = { x: NaN, y: NaN };

/** The indices, in order, of the objects that depend on the driver and lead to the traced point. */
function listIndicesBetween(
  nodes: readonly DependencyNode[],
  driverIndex: number,
  tracedIndex: number,
): number[] {
  const ancestorIndices = new Set([tracedIndex]);
  for (let index = tracedIndex; index > driverIndex; index--) {
    if (!ancestorIndices.has(index)) continue;
    nodes[index]?.dependencyIndices.forEach((dependency) => ancestorIndices.add(dependency));
  }

  const movingIndices = new Set([driverIndex]);
  for (let index = driverIndex + 1; index <= tracedIndex; index++) {
    const isMoving = nodes[index]?.dependencyIndices.some((parent) => movingIndices.has(parent));
    if (isMoving && ancestorIndices.has(index)) movingIndices.add(index);
  }
  return [...movingIndices].slice(1);
}

/** The curve that maps each path parameter of the driver to the position of the traced point. */
function createLocus(figure: Figure, { parentIndices }: DependencyNode): CurveValue | undefined {
  const [tracedIndex = -1, driverIndex = -1] = parentIndices;
  const { nodes } = figure.structure;
  const path = figure.values[nodes[driverIndex]?.parentIndices[0] ?? -1];
  if (figure.objects[driverIndex]?.kind !== 'pointOnPath' || !hasValueType(path, PATH_TYPES)) {
    return undefined;
  }

  const movingIndices = listIndicesBetween(nodes, driverIndex, tracedIndex);
  const values = figure.values.slice();
  const scratchFigure = { ...figure, values };
  const updateValue = (index: number): void => {
    values[index] = evaluateObject(scratchFigure, index);
  };
  return {
    type: 'locus',
    range: getParameterRange(path),
    getPoint: (parameter) => {
      values[driverIndex] = toPointValue(getPathPoint(path, parameter));
      movingIndices.forEach(updateValue);
      const tracedPoint = values[tracedIndex];
      return tracedPoint?.type === 'point' ? tracedPoint : UNDEFINED_POINT;
    },
  };
}

/** Computes the value at `index` from the values of its dependencies, which must be current. */
export function evaluateObject(figure: Figure, index: number): GeometryValue | undefined {
  const object = figure.objects[index];
  const node = figure.structure.nodes[index];
  if (object === undefined || node === undefined) return undefined;

  const { definition, parentIndices } = node;
  if (definition.evaluate === undefined) return createLocus(figure, node);

  const inputs: (GeometryValue | number)[] = [];
  for (let position = 0; position < parentIndices.length; position++) {
    const parent = figure.values[parentIndices[position] ?? -1];
    const types = definition.parentTypes[position] ?? definition.parentTypes[0];
    // A row can change type as it is edited, from a point to a curve for example.
    if (parent === undefined || !types?.includes(parent.type)) return undefined;
    inputs[position] = parent;
  }
  if (object.formulas !== undefined) {
    const numbers = object.formulas.map((formula) => evaluateFormula(figure, formula));
    if (!numbers.every(Number.isFinite)) return undefined;
    inputs.push(...numbers);
  }
  return definition.evaluate(inputs, object, figure.settings);
}
