import { ORIGIN } from '../../math/vector';
import type { LinearValue } from './geometryValue';

interface Axis {
  /** Stored in the `parentIds` of the objects that are built on the axis. */
  readonly id: string;
  readonly name: string;
  readonly value: LinearValue;
}

export const AXES: readonly Axis[] = [
  {
    id: 'xAxis',
    name: 'the x axis',
    value: { type: 'line', origin: ORIGIN, direction: { x: 1, y: 0 } },
  },
  {
    id: 'yAxis',
    name: 'the y axis',
    value: { type: 'line', origin: ORIGIN, direction: { x: 0, y: 1 } },
  },
];

export function findAxis(id: string): Axis | undefined {
  return AXES.find((axis) => axis.id === id);
}
