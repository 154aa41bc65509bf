import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { GeometryObject } from '../model/geometryObject';
import { AXES } from '../values/axes';

/** The parents, followed by the objects that the formulas measure. */
export function listDependencyIds({ parentIds, formulas }: GeometryObject): readonly string[] {
  if (formulas === undefined) return parentIds;

  const references = formulas.flatMap((formula) => formula.references);
  return [...parentIds, ...references.flatMap((reference) => reference.objectIds)];
}

/** The objects that depend on the object or row `id`, directly or not. */
export function collectDependentIds(objects: readonly GeometryObject[], id: string): Set<string> {
  const ids = new Set([id]);
  for (const object of objects) {
    if (listDependencyIds(object).some((dependencyId) => ids.has(dependencyId))) ids.add(object.id);
  }
  ids.delete(id);
  return ids;
}

/** `startIds`, and the objects and rows on which they depend, directly or not. */
export function collectAncestorIds(
  objects: readonly GeometryObject[],
  startIds: readonly string[],
): Set<string> {
  const ids = new Set(startIds);
  for (const object of [...objects].reverse()) {
    if (ids.has(object.id)) listDependencyIds(object).forEach((id) => ids.add(id));
  }
  return ids;
}

function hasExpectedInputCounts({ kind, parentIds, formulas = [] }: GeometryObject): boolean {
  const { parentTypes, isVariadic, formulaFields = [] } = KIND_DEFINITIONS[kind];
  const hasExpectedParentCount = isVariadic
    ? parentIds.length >= parentTypes.length
    : parentIds.length === parentTypes.length;
  return hasExpectedParentCount && formulas.length === formulaFields.length;
}

/** Checks that ids are unique and that each dependency is an axis, a row or an earlier object. */
export function findDependencyError(
  objects: readonly GeometryObject[],
  rowIds: readonly string[],
): string | undefined {
  const knownIds = new Set([...rowIds, ...AXES.map(({ id }) => id)]);
  for (const object of objects) {
    if (knownIds.has(object.id)) return `Duplicate id "${object.id}"`;
    if (!hasExpectedInputCounts(object)) {
      return `Object "${object.id}" has the wrong number of inputs for kind "${object.kind}"`;
    }

    const missingId = listDependencyIds(object).find((id) => !knownIds.has(id));
    if (missingId !== undefined) {
      return `Object "${object.id}" depends on "${missingId}", which is not a row or an earlier object`;
    }
    knownIds.add(object.id);
  }
  return undefined;
}
