import type { Point } from '../../math/vector';
import { areParentTypesValid } from '../definitions/kindDefinitions';
import { evaluateFormula } from '../formulas/evaluateFormula';
import type { GeometryFormula } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';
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

  const steps = listIndicesBetween(nodes, driverIndex, tracedIndex).map((index) => ({
    index,
    object: figure.objects[index]!,
    node: nodes[index]!,
  }));
  const values = figure.values.slice();
  const scratchFigure = { ...figure, values };
  return {
    type: 'locus',
    range: getParameterRange(path),
    getPoint: (parameter) => {
      values[driverIndex] = toPointValue(getPathPoint(path, parameter));
      for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
        const { index, object, node } = steps[stepIndex]!;
        values[index] = evaluateObject(scratchFigure, object, node);
      }
      const tracedPoint = values[tracedIndex];
      return tracedPoint?.type === 'point' ? tracedPoint : UNDEFINED_POINT;
    },
  };
}

/** Writes the values of `formulas` after the parents' values. Returns whether all are finite. */
function fillFormulaInputs(
  figure: Figure,
  formulas: readonly GeometryFormula[],
  { inputBuffer, parentIndices }: DependencyNode,
): boolean {
  return formulas.every((formula, offset) => {
    const value = evaluateFormula(figure, formula);
    inputBuffer[parentIndices.length + offset] = value;
    return Number.isFinite(value);
  });
}

function hasValidParents(
  { values }: Figure,
  object: GeometryObject,
  node: DependencyNode,
): boolean {
  const parentTypes = node.parentIndices.map((index) => values[index]?.type);
  return areParentTypesValid(object.kind, parentTypes);
}

/** Computes the value of `object` from the values of its dependencies, which must be current. */
export function evaluateObject(
  figure: Figure,
  object: GeometryObject,
  node: DependencyNode,
): GeometryValue | undefined {
  const { evaluate, formulas, parentIndices, inputBuffer } = node;
  if (evaluate === undefined) return createLocus(figure, node);
  if (!node.hasFixedParentTypes && !hasValidParents(figure, object, node)) return undefined;

  const { values } = figure;
  for (let inputIndex = parentIndices.length - 1; inputIndex >= 0; inputIndex--) {
    const parent = values[parentIndices[inputIndex]!];
    if (parent === undefined) return undefined;
    inputBuffer[inputIndex] = parent;
  }
  if (formulas && !fillFormulaInputs(figure, formulas, node)) return undefined;
  return evaluate(inputBuffer, object, figure);
}
