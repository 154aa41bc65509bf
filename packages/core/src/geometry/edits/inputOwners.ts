import { findObject, type Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';

/** Identifies a transformation, whatever object it is applied to. */
function getTransformationKey({ kind, parentIds, formulas }: GeometryObject): string | undefined {
  const hasTypedInput = kind === 'rotation' || kind === 'dilation';
  return hasTypedInput ? JSON.stringify([kind, parentIds[1], formulas]) : undefined;
}

/** The hidden circle that holds the end of a segment of given length. */
function findLengthOwner(figure: Figure, segment: GeometryObject): GeometryObject | undefined {
  const end = findObject(figure, segment.parentIds[1]);
  const path = end?.kind === 'pointOnPath' ? findObject(figure, end.parentIds[0]) : undefined;
  const isRadius = path?.kind === 'circleByRadius' && path.parentIds[0] === segment.parentIds[0];
  return isRadius ? path : undefined;
}

/**
 * The objects that store the inputs typed for `object`. A tool may have put them in its parents:
 * the angle of a rotated triangle, for example, is in each of its three vertices.
 */
export function listInputOwners(
  figure: Figure,
  object: GeometryObject,
): readonly [GeometryObject, ...GeometryObject[]] {
  const parents = object.parentIds.flatMap((id) => findObject(figure, id) ?? []);
  if (object.kind === 'angle') {
    const rotatedArm = parents.find(
      ({ kind, parentIds: [sourceId = '', centerId] }) =>
        kind === 'rotation' &&
        centerId === object.parentIds[1] &&
        object.parentIds.includes(sourceId),
    );
    return [rotatedArm ?? object];
  }
  if (object.kind !== 'polygon' && object.kind !== 'segment') return [object];

  const [firstParent, ...otherParents] = parents;
  const keys = new Set(parents.map(getTransformationKey));
  const hasOneTransformation = keys.size === 1 && !keys.has(undefined);
  if (firstParent && hasOneTransformation) return [firstParent, ...otherParents];

  const lengthOwner = object.kind === 'segment' ? findLengthOwner(figure, object) : undefined;
  return [lengthOwner ?? object];
}
