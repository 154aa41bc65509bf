import { formatExactNumber } from '../../math/formatExact';
import type { Reflection, Transformation } from './transformation';

const REFLECTION_TEXTS: Readonly<Record<Reflection, string>> = {
  none: '',
  xAxis: 'reflected in the x-axis',
  yAxis: 'reflected in the y-axis',
  origin: 'reflected in the origin',
  diagonal: 'reflected in y = x',
};

function describeStretch(factor: number, direction: string): string {
  return factor === 1 ? '' : `stretched ${direction} by ${formatExactNumber(factor)}`;
}

function describeShift(shift: number, positiveText: string, negativeText: string): string {
  if (shift === 0) return '';
  return `${formatExactNumber(Math.abs(shift))} ${shift > 0 ? positiveText : negativeText}`;
}

/** Lists the steps in an order that gives the image: along each axis, a stretch before a shift. */
export function describeTransformation({ reflection, stretch, shift }: Transformation): string {
  const text = [
    REFLECTION_TEXTS[reflection],
    describeStretch(stretch.x, 'horizontally'),
    describeShift(shift.x, 'to the right', 'to the left'),
    describeStretch(stretch.y, 'vertically'),
    describeShift(shift.y, 'up', 'down'),
  ]
    .filter((step) => step !== '')
    .join(', ');
  return text === '' ? 'Unchanged' : text.charAt(0).toUpperCase() + text.slice(1);
}
