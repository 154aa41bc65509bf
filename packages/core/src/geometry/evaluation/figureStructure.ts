import type { KindDefinition } from '../definitions/kindDefinition';
import { areParentTypesValid, KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { GeometryObject } from '../model/geometryObject';
import type { GeometryValue, ValueType } from '../values/geometryValue';
import { listDependencyIds } from './dependencies';

/** All that the solver reads for one object. Nodes have one shape, which Hermes reads fastest. */
export interface DependencyNode {
  readonly evaluate: KindDefinition['evaluate'];
  readonly formulas: GeometryObject['formulas'];
  /** False when a parent's type must be checked on each solve: a row can change type, for example. */
  readonly hasFixedParentTypes: boolean;
  readonly parentIndices: readonly number[];
  /** The parents, and the objects that the formulas measure. */
  readonly dependencyIndices: readonly number[];
  /** Holds the inputs during one call of `definition.evaluate`, so that solving allocates less. */
  readonly inputBuffer: (GeometryValue | number)[];
}

/** The dependency graph with ids resolved to indices. A drag reuses it and looks up no id. */
export interface FigureStructure {
  /** One for each object. */
  readonly nodes: readonly DependencyNode[];
  /** The expression rows and axes that are dependencies. Their indices follow those of the objects. */
  readonly rowIds: readonly string[];
  readonly indexById: ReadonlyMap<string, number>;
}

export function createFigureStructure(objects: readonly GeometryObject[]): FigureStructure {
  const indexById = new Map(objects.map((object, index) => [object.id, index]));
  const rowIds: string[] = [];

  function resolveIndex(id: string): number {
    const knownIndex = indexById.get(id);
    if (knownIndex !== undefined) return knownIndex;

    const rowIndex = objects.length + rowIds.length;
    rowIds.push(id);
    indexById.set(id, rowIndex);
    return rowIndex;
  }

  const fixedTypes: (ValueType | undefined)[] = [];
  const nodes = objects.map((object) => {
    const { evaluate, valueType } = KIND_DEFINITIONS[object.kind];
    const parentIndices = object.parentIds.map(resolveIndex);
    const parentTypes = parentIndices.map((index) => fixedTypes[index]);
    fixedTypes.push(valueType ?? parentTypes[0]);
    return {
      evaluate,
      formulas: object.formulas,
      hasFixedParentTypes: areParentTypesValid(object.kind, parentTypes),
      parentIndices,
      dependencyIndices: listDependencyIds(object).map(resolveIndex),
      inputBuffer: [],
    };
  });
  return { nodes, rowIds, indexById };
}

function hasSameDependencies(a: GeometryObject, b: GeometryObject): boolean {
  return (
    a.id === b.id && a.kind === b.kind && a.parentIds === b.parentIds && a.formulas === b.formulas
  );
}

/** Compares dependencies by identity, so it may report a difference where there is none. */
export function hasSameStructure(
  a: readonly GeometryObject[],
  b: readonly GeometryObject[],
): boolean {
  if (a.length !== b.length) return false;
  for (let index = a.length - 1; index >= 0; index--) {
    if (a[index] !== b[index] && !hasSameDependencies(a[index]!, b[index]!)) return false;
  }
  return true;
}
