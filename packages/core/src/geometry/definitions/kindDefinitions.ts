import type { ObjectKind } from '../model/geometryObject';
import type { ValueType } from '../values/geometryValue';
import { CURVE_KINDS } from './curveKinds';
import { FORCE_KINDS } from './forceKinds';
import type { KindDefinition } from './kindDefinition';
import { LINE_KINDS } from './lineKinds';
import { POINT_KINDS } from './pointKinds';
import { SHAPE_KINDS } from './shapeKinds';
import { TRANSFORMATION_KINDS } from './transformationKinds';

export const KIND_DEFINITIONS: Readonly<Record<ObjectKind, KindDefinition>> = {
  ...POINT_KINDS,
  ...LINE_KINDS,
  ...CURVE_KINDS,
  ...SHAPE_KINDS,
  ...TRANSFORMATION_KINDS,
  ...FORCE_KINDS,
};

export function areParentTypesValid(
  kind: ObjectKind,
  actualTypes: readonly (ValueType | undefined)[],
): boolean {
  const { parentTypes } = KIND_DEFINITIONS[kind];
  return actualTypes.every(
    (type, index) => type !== undefined && (parentTypes[index] ?? parentTypes[0])?.includes(type),
  );
}
