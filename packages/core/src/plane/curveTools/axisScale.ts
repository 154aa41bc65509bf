import { tickStep } from 'd3-array';
import type { View2d } from '../../math/viewport';
import type { CoordinateName } from '../../plot/curveDefinition';

const STEP_PX = 4;

/** Returns a round distance along an axis that spans a few pixels: 0.1 in the default view. */
export function getAxisStep(view: View2d, name: CoordinateName): number {
  return tickStep(0, STEP_PX / (name === 'x' ? view.scaleX : view.scaleY), 1);
}
