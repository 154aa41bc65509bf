import { formatFixed, UNDEFINED_TEXT } from '../../math/formatNumber';
import type { Quantity } from '../definitions/kindDefinition';
import type { GeometrySettings } from '../model/geometryContent';
import type { GeometryValue } from '../values/geometryValue';
import { measureValue, type Measures } from './measureValue';

export function getUnitSuffix(quantity: Quantity, { forceUnit }: GeometrySettings): string {
  if (quantity === 'angle') return '°';
  return quantity === 'force' && forceUnit !== '' ? ` ${forceUnit}` : '';
}

export function formatMeasure(
  amount: number | undefined,
  quantity: Quantity,
  settings: GeometrySettings,
): string {
  if (amount === undefined || !Number.isFinite(amount)) return UNDEFINED_TEXT;

  const decimalCount = Math.max(0, settings.decimalCount - (quantity === 'angle' ? 1 : 0));
  return formatFixed(amount, decimalCount) + getUnitSuffix(quantity, settings);
}

export function formatCoordinates({ x, y }: Measures, settings: GeometrySettings): string {
  return `(${formatMeasure(x, 'number', settings)}, ${formatMeasure(y, 'number', settings)})`;
}

/** The main measurement of a value, as its label shows it. A curve or a text has none. */
export function formatValue(value: GeometryValue, settings: GeometrySettings): string | undefined {
  const measures = measureValue(value, settings);
  switch (value.type) {
    case 'point':
      return formatCoordinates(measures, settings);
    case 'segment':
    case 'vector':
      return formatMeasure(measures.size, value.isForce ? 'force' : 'length', settings);
    case 'angle':
      return formatMeasure(measures.size, 'angle', settings);
    case 'number':
      return formatMeasure(measures.size, 'number', settings);
    case 'line':
    case 'ray':
      return `slope ${formatMeasure(measures.slope, 'number', settings)}`;
    case 'circle':
      return `radius ${formatMeasure(measures.radius, 'length', settings)}`;
    case 'arc':
      return formatMeasure(measures.perimeter, 'length', settings);
    case 'polygon':
      return `area ${formatMeasure(measures.area, 'number', settings)}`;
    default:
      return undefined;
  }
}
