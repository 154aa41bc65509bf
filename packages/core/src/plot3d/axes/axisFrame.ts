import { clampNumber } from '../../math/scalar';
import { getAxisTicks, type Tick } from '../../scene/ticks';
import type { Plot3dEvaluation } from '../evaluatePlot3d';
import type { RowForm3d } from '../rows/classifyRow3d';
import { getIntervalLength, getLongestSide, type Box } from '../space/box';
import {
  mapAxes,
  type AxisName,
  type Point3,
  type Polyline3,
  type Vector3,
} from '../space/vector3';

/** Lengths in display units, in which the box is at most 2 wide and is centred on the origin. */
const MAX_SIDE_LENGTH = 2;
const MIN_SIDE_LENGTH = 0.2;
const STRETCHED_SIDE_LENGTH = 1.6;
const ARROW_LENGTH = 0.22;
/** A nominal scale that gives about four to eight ticks along the longest side. */
const TICK_PIXELS_PER_DISPLAY_UNIT = 200;
/** A shorter axis gets the ticks of one this long, so that it has at least one. */
const MIN_TICKED_LENGTH = 0.6;
const GRID_LINES_PER_TICK = 2;

/**
 * `shapes`: the figure has an object, such as a sphere, that unequal scales would distort.
 * `graphs`: it has none, and has a graph z = f(x, y). `other`: it has only points, curves and planes.
 */
type FigureSubject = 'shapes' | 'graphs' | 'other';

interface Axis {
  readonly start: Point3;
  readonly arrowTip: Point3;
  readonly ticks: readonly { readonly point: Point3; readonly label: string }[];
}

export interface AxisFrame {
  readonly box: Box;
  /** Display units per world unit. */
  readonly scale: Vector3;
  readonly axes: Readonly<Record<AxisName, Axis>>;
  readonly gridLines: readonly Polyline3[];
}

function isShape(form: RowForm3d): boolean {
  if (form.kind === 'tuple') return form.variables.length === 2;
  return form.kind === 'implicit' || form.kind === 'inequality';
}

export function getFigureSubject({ rows, solids }: Plot3dEvaluation): FigureSubject {
  if (solids.length > 0 || rows.some(({ form }) => isShape(form))) return 'shapes';
  return rows.some(({ form }) => form.kind === 'explicit') ? 'graphs' : 'other';
}

/** Scales are equal, except on an axis that would then be too long or too short to read. */
function getReadableScale(box: Box): Vector3 {
  const equalScale = MAX_SIDE_LENGTH / Math.max(getIntervalLength(box.x), getIntervalLength(box.y));
  return mapAxes((axis) => {
    const length = getIntervalLength(box[axis]);
    const isReadable =
      MIN_SIDE_LENGTH / length <= equalScale && equalScale <= MAX_SIDE_LENGTH / length;
    return isReadable ? equalScale : STRETCHED_SIDE_LENGTH / length;
  });
}

export function createAxisFrame(box: Box, subject: FigureSubject): AxisFrame {
  const scale =
    subject === 'shapes'
      ? mapAxes(() => MAX_SIDE_LENGTH / getLongestSide(box))
      : getReadableScale(box);
  // The axes meet at the point of the box that is nearest to the origin.
  const origin = mapAxes((axis) => clampNumber(0, box[axis].min, box[axis].max));

  function listTicks(axis: AxisName, density: number): readonly Tick[] {
    const tickScale = Math.max(scale[axis], MIN_TICKED_LENGTH / getIntervalLength(box[axis]));
    const pixelsPerUnit = density * TICK_PIXELS_PER_DISPLAY_UNIT * tickScale;
    return getAxisTicks({ ...box[axis], pixelsPerUnit, unit: 'number' }).majorTicks;
  }

  const axes = mapAxes((axis) => ({
    start: { ...origin, [axis]: box[axis].min },
    arrowTip: { ...origin, [axis]: box[axis].max + ARROW_LENGTH / scale[axis] },
    ticks: listTicks(axis, 1)
      .filter(({ value }) => value !== 0)
      .map(({ value, label }) => ({ point: { ...origin, [axis]: value }, label })),
  }));

  // Solids stand on the xy plane; a graph is clearer with the grid below it.
  const z = subject === 'graphs' ? box.z.min : origin.z;
  const gridLines = [
    ...listTicks('x', GRID_LINES_PER_TICK).map(({ value: x }) => [
      { x, y: box.y.min, z },
      { x, y: box.y.max, z },
    ]),
    ...listTicks('y', GRID_LINES_PER_TICK).map(({ value: y }) => [
      { x: box.x.min, y, z },
      { x: box.x.max, y, z },
    ]),
  ];
  return { box, scale, axes, gridLines };
}
