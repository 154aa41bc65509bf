import { tickStep } from 'd3-array';
import type { View2d } from '../../math/viewport';
import type { CoordinateName } from '../../plot/curveDefinition';

const STEP_PX = 4;
const ROUNDING_DIGIT_COUNT = 15;

/** Returns a round distance along an axis that spans a few pixels: 0.1 in the default view. */
export function getAxisStep(view: View2d, name: CoordinateName): number {
  return tickStep(0, STEP_PX / (name === 'x' ? view.scaleX : view.scaleY), 1);
}

/** Returns the nearest multiple of `step`, as 0.3 and not 0.30000000000000004. */
export function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toPrecision(ROUNDING_DIGIT_COUNT));
}
