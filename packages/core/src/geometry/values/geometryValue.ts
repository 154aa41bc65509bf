import type { Interval } from '../../math/interval';
import type { Point, Vector } from '../../math/vector';

export interface PointValue extends Point {
  readonly type: 'point';
}

/** The points `origin + t * direction`. A segment or a vector ends at t = 1. */
export interface LinearValue {
  readonly type: 'line' | 'ray' | 'segment' | 'vector';
  readonly origin: Point;
  readonly direction: Vector;
  /** The magnitude of a force is its length times the force scale. */
  readonly isForce?: boolean;
}

/** Angles are in radians, and `sweep` is counterclockwise. */
export interface CircularValue {
  readonly type: 'circle' | 'arc';
  readonly center: Point;
  readonly radius: number;
  readonly startAngle: number;
  readonly sweep: number;
}

export interface PolygonValue {
  readonly type: 'polygon';
  readonly vertices: readonly Point[];
}

/** Either end may be infinite. */
export interface ParameterRange extends Interval {
  /** True when `min` and `max` give the same point. */
  readonly isClosed: boolean;
}

/** Zero on a path, with opposite signs on its two sides. */
export type ImplicitFunction = (point: Point) => number;

export interface CurveValue {
  readonly type: 'conic' | 'graph' | 'locus';
  readonly range: ParameterRange;
  /** Returns a non-finite point where the curve is undefined. */
  readonly getPoint: (parameter: number) => Point;
  readonly implicitFunction?: ImplicitFunction;
  /** For the graph of a function, the coordinate that equals the parameter. */
  readonly parameterAxis?: 'x' | 'y';
}

export interface AngleValue {
  readonly type: 'angle';
  readonly vertex: Point;
  readonly startAngle: number;
  readonly sweep: number;
}

export interface NumberValue {
  readonly type: 'number';
  readonly value: number;
}

export interface TextValue {
  readonly type: 'text';
  readonly position: Point;
}

export type PathValue = LinearValue | CircularValue | PolygonValue | CurveValue;

/** What an object evaluates to. An undefined object, such as a missed intersection, has none. */
export type GeometryValue = PointValue | PathValue | AngleValue | NumberValue | TextValue;

export type ValueType = GeometryValue['type'];
export type ValueOfType<Type extends ValueType> = GeometryValue & { readonly type: Type };

const MAX_SQUARED_DISTANCE = 1e300;

export const POINT_TYPES = ['point'] as const;
export const VECTOR_TYPES = ['vector'] as const;
export const POLYGON_TYPES = ['polygon'] as const;
export const LINEAR_TYPES = ['line', 'segment', 'ray', 'vector'] as const;
export const CIRCULAR_TYPES = ['circle', 'arc'] as const;
export const CURVE_TYPES = ['conic', 'graph', 'locus'] as const;
export const LINEAR_OR_CIRCULAR_TYPES = [...LINEAR_TYPES, ...CIRCULAR_TYPES] as const;
export const INTERSECTABLE_TYPES = [...LINEAR_OR_CIRCULAR_TYPES, 'conic', 'graph'] as const;
export const PATH_TYPES = [...LINEAR_OR_CIRCULAR_TYPES, 'polygon', ...CURVE_TYPES] as const;
export const MIRROR_TYPES = [...LINEAR_TYPES, 'point'] as const;
export const SHAPE_TYPES = ['point', ...PATH_TYPES] as const;

export function hasValueType<Type extends ValueType>(
  value: GeometryValue | undefined,
  types: readonly Type[],
): value is ValueOfType<Type> {
  // Several times faster than `includes` on Hermes.
  for (let index = 0; index < types.length; index++) {
    if (types[index] === value?.type) return true;
  }
  return false;
}

/** Returns undefined for a point that is not finite, or whose distances would overflow. */
export function toPointValue(point: Point | undefined): PointValue | undefined {
  if (point === undefined) return undefined;

  const { x, y } = point;
  return x * x + y * y < MAX_SQUARED_DISTANCE ? { type: 'point', x, y } : undefined;
}
