import { toDegrees } from '../../math/scalar';
import { findTypedValue, type Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import { getDisplayName } from '../naming/objectNames';
import type { AngleValue } from '../values/geometryValue';

interface TriangleAngles {
  readonly name: string;
  readonly angles: readonly (AngleValue | undefined)[];
}

/** Adds unrounded angles, in degrees: three rounded angles of a triangle often miss 180.0°. */
export function sumAngles(angles: readonly (AngleValue | undefined)[]): number {
  return toDegrees(angles.reduce((total, angle) => total + (angle?.sweep ?? NaN), 0));
}

/**
 * Returns the angles of a triangle that is not drawn as a polygon, when `angle` is the last of its
 * three measured angles.
 */
export function findTriangleAngles(
  figure: Figure,
  angle: GeometryObject,
): TriangleAngles | undefined {
  const onSamePoints = figure.objects.filter(
    ({ parentIds }) =>
      parentIds.length === 3 && angle.parentIds.every((id) => parentIds.includes(id)),
  );
  const angles = onSamePoints.filter(({ kind }) => kind === 'angle');
  const vertexIds = new Set(angles.flatMap(({ parentIds }) => parentIds[1] ?? []));
  const isComplete = angles.length === 3 && vertexIds.size === 3 && angles[2]?.id === angle.id;
  if (!isComplete || onSamePoints.some(({ kind }) => kind === 'polygon')) return undefined;

  return {
    name: [...vertexIds].map((id) => getDisplayName(figure, id)).join(''),
    angles: angles.map(({ id }) => findTypedValue(figure, id, ['angle'])),
  };
}
