import { toDegrees } from '../../math/scalar';
import { getDistance, getVectorLength, type Vector } from '../../math/vector';
import type { GeometrySettings } from '../model/geometryContent';
import type { Measure } from '../model/geometryFormula';
import { createAngle, getDirectionAngle } from '../values/angles';
import type { GeometryValue, PointValue } from '../values/geometryValue';
import { hasDirection } from '../values/lines';
import { getPerimeter, getSignedArea } from '../values/polygons';

/** A steeper line is vertical apart from rounding error. */
const MAX_SLOPE = 1e11;

/** Angles are in degrees. A measure that the value lacks is absent. */
export type Measures = Readonly<Partial<Record<Measure, number>>>;

function measureDirection(direction: Vector): Measures {
  if (!hasDirection(direction)) return {};

  const slope = direction.y / direction.x;
  return {
    slope: Math.abs(slope) < MAX_SLOPE ? slope : undefined,
    direction: toDegrees(getDirectionAngle(direction)),
  };
}

/** `size` is the measure that an object's name stands for in a formula. */
export function measureValue(
  value: GeometryValue | undefined,
  { forceScale }: GeometrySettings,
): Measures {
  switch (value?.type) {
    case 'point':
      return { x: value.x, y: value.y };
    case 'line':
    case 'ray':
      return measureDirection(value.direction);
    case 'segment':
    case 'vector': {
      const scale = value.isForce ? forceScale : 1;
      const { x, y } = value.direction;
      const size = getVectorLength(value.direction) * scale;
      return { size, x: x * scale, y: y * scale, ...measureDirection(value.direction) };
    }
    case 'circle':
    case 'arc': {
      const { radius, sweep } = value;
      return { radius, perimeter: radius * sweep, area: (radius * radius * sweep) / 2 };
    }
    case 'polygon':
      return { area: Math.abs(getSignedArea(value)), perimeter: getPerimeter(value) };
    case 'angle':
      return { size: toDegrees(value.sweep) };
    case 'number':
      return { size: value.value };
    default:
      return {};
  }
}

/** Measures the segment, the angle or the polygon that a sequence of points names. */
export function measurePoints(points: readonly PointValue[], settings: GeometrySettings): Measures {
  const [first, second, third] = points;
  if (first === undefined || second === undefined) return {};
  if (third === undefined) {
    const direction = { x: second.x - first.x, y: second.y - first.y };
    return { distance: getDistance(first, second), ...direction, ...measureDirection(direction) };
  }

  const angle = points.length === 3 ? createAngle(first, second, third, 'minor') : undefined;
  return {
    angle: measureValue(angle, settings).size,
    ...measureValue({ type: 'polygon', vertices: points }, settings),
  };
}
