import { getVectorLength } from '../../math/vector';
import { findTypedValue, type Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import { VECTOR_TYPES } from '../values/geometryValue';

/** Relative to the largest force. It accepts inputs rounded to four significant figures. */
const EQUILIBRIUM_TOLERANCE = 2e-4;

/** Whether `object` is a resultant whose forces cancel. */
export function isInEquilibrium(figure: Figure, object: GeometryObject): boolean {
  if (object.kind !== 'resultant') return false;

  const getLength = (id: string): number => {
    const vector = findTypedValue(figure, id, VECTOR_TYPES);
    return vector ? getVectorLength(vector.direction) : NaN;
  };
  return (
    getLength(object.id) < EQUILIBRIUM_TOLERANCE * Math.max(...object.parentIds.map(getLength))
  );
}
