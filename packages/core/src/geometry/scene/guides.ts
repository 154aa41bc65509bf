import { addVectors } from '../../math/vector';
import { findTypedValue, type Figure } from '../evaluation/figure';
import type { GeometryObject, ObjectOfKind } from '../model/geometryObject';
import {
  POINT_TYPES,
  VECTOR_TYPES,
  type AngleValue,
  type LinearValue,
} from '../values/geometryValue';
import { createSegment, getLinePoint } from '../values/lines';

/** Adds the vectors one at a time, each to the sum of those before it. */
function listResultantGuides(
  { origin }: LinearValue,
  vectors: readonly LinearValue[],
  guide: Exclude<ObjectOfKind<'resultant'>['guide'], 'none'>,
): LinearValue[] {
  const guides: LinearValue[] = [];
  let partialTip = origin;
  for (const [index, { direction }] of vectors.entries()) {
    const tail = partialTip;
    partialTip = addVectors(tail, direction);
    if (index === 0) continue;

    if (guide === 'tipToTail') {
      guides.push({ type: 'vector', origin: tail, direction });
    } else {
      const corner = addVectors(origin, direction);
      guides.push(
        createSegment(origin, tail),
        createSegment(origin, corner),
        createSegment(tail, partialTip),
        createSegment(corner, partialTip),
      );
    }
  }
  return guides;
}

/** The construction lines that relate a resultant or a component to its parent vectors. */
export function listVectorGuides(
  figure: Figure,
  object: GeometryObject,
  vector: LinearValue,
): LinearValue[] {
  const parents = object.parentIds.flatMap((id) => findTypedValue(figure, id, VECTOR_TYPES) ?? []);
  if (object.kind === 'resultant') {
    return object.guide === 'none' ? [] : listResultantGuides(vector, parents, object.guide);
  }

  const isComponent = object.kind === 'axisComponent' || object.kind === 'lineComponent';
  return isComponent && parents[0]
    ? [createSegment(getLinePoint(vector, 1), getLinePoint(parents[0], 1))]
    : [];
}

/** The arms of an angle between three points. A drawn segment or side covers its arm. */
export function listAngleArms(
  figure: Figure,
  object: GeometryObject,
  { vertex }: AngleValue,
): LinearValue[] {
  return object.parentIds
    .flatMap((id) => findTypedValue(figure, id, POINT_TYPES) ?? [])
    .filter((point) => point !== vertex)
    .map((point) => createSegment(vertex, point));
}
