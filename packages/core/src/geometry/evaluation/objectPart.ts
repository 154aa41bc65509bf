import type { GeometryValue } from '../values/geometryValue';
import { getSide } from '../values/polygons';
import { findValue, type Figure } from './figure';

/** An object or an expression row or, with `sideIndex`, one side of a polygon. */
export interface ObjectPart {
  readonly id: string;
  readonly sideIndex?: number;
}

export function isSamePart(a: ObjectPart, b: ObjectPart): boolean {
  return a.id === b.id && a.sideIndex === b.sideIndex;
}

export function findPartValue(figure: Figure, part: ObjectPart): GeometryValue | undefined {
  const value = findValue(figure, part.id);
  const isSide = value?.type === 'polygon' && part.sideIndex !== undefined;
  return isSide ? getSide(value, part.sideIndex) : value;
}
