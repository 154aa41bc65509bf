import { EMPTY_INTERVAL, type Interval } from '../../math/interval';
import { AXIS_NAMES, mapAxes, type AxisName, type Point3 } from './vector3';

/** An axis-aligned box. */
export type Box = Readonly<Record<AxisName, Interval>>;

export const EMPTY_BOX: Box = mapAxes(() => EMPTY_INTERVAL);

export function getIntervalLength({ min, max }: Interval): number {
  return max - min;
}

/** Returns exactly `min` when `fraction` is 0 and exactly `max` when it is 1. */
export function interpolateInterval({ min, max }: Interval, fraction: number): number {
  return min * (1 - fraction) + max * fraction;
}

export function expandInterval({ min, max }: Interval, margin: number): Interval {
  return { min: min - margin, max: max + margin };
}

export function mergeIntervals(a: Interval, b: Interval): Interval {
  return { min: Math.min(a.min, b.min), max: Math.max(a.max, b.max) };
}

export function intersectIntervals(a: Interval, b: Interval): Interval {
  return { min: Math.max(a.min, b.min), max: Math.min(a.max, b.max) };
}

/** Ignores NaN. The result has `min > max` when `values` is empty. */
export function getValueInterval(values: ArrayLike<number>, startIndex = 0, stride = 1): Interval {
  let { min, max } = EMPTY_INTERVAL;
  for (let index = startIndex; index < values.length; index += stride) {
    const value = values[index]!;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

export function getPointsBox(points: readonly Point3[]): Box {
  return mapAxes((axis) => getValueInterval(points.map((point) => point[axis])));
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return mapAxes((axis) => boxes.map((box) => box[axis]).reduce(mergeIntervals, EMPTY_INTERVAL));
}

export function isBoxEmpty(box: Box): boolean {
  return AXIS_NAMES.some((axis) => box[axis].min > box[axis].max);
}

export function getBoxCenter(box: Box): Point3 {
  return mapAxes((axis) => interpolateInterval(box[axis], 0.5));
}

export function getLongestSide(box: Box): number {
  return Math.max(getIntervalLength(box.x), getIntervalLength(box.y), getIntervalLength(box.z));
}

/** Adds a margin of `fraction` of the longest side to every face. */
export function expandBox(box: Box, fraction: number): Box {
  return mapAxes((axis) => expandInterval(box[axis], fraction * getLongestSide(box)));
}

export function containsBox(outer: Box, inner: Box): boolean {
  return AXIS_NAMES.every(
    (axis) => outer[axis].min <= inner[axis].min && inner[axis].max <= outer[axis].max,
  );
}

/** The largest distance by which a coordinate lies outside `box`. It is negative inside. */
export function getSignedBoxDistance(box: Box, x: number, y: number, z: number): number {
  return Math.max(
    box.x.min - x,
    x - box.x.max,
    box.y.min - y,
    y - box.y.max,
    box.z.min - z,
    z - box.z.max,
  );
}

/** Returns 0 inside `box`, and NaN for a NaN point. */
export function getDistanceOutsideBox(box: Box, { x, y, z }: Point3): number {
  return Math.max(0, getSignedBoxDistance(box, x, y, z));
}
