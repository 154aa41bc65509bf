import { UNDEFINED_TEXT } from '../../math/formatNumber';
import { findValue, type Figure } from '../evaluation/figure';
import { describeObject } from '../naming/describeObject';
import { getDisplayName } from '../naming/objectNames';
import { formatValue } from './formatMeasure';

const MAX_DESCRIBED_OBJECT_COUNT = 8;

/** The object's main measurement, or "undefined". A curve or a text has neither. */
export function describeValue(figure: Figure, id: string): string | undefined {
  const value = findValue(figure, id);
  return value ? formatValue(value, figure.settings) : UNDEFINED_TEXT;
}

/** A summary for screen readers. It is empty when no object is shown. */
export function describeFigure(figure: Figure): string {
  const objects = figure.objects.filter((object) => !object.style.isHidden);
  const sentences = objects.slice(0, MAX_DESCRIBED_OBJECT_COUNT).map((object) => {
    const valueText = describeValue(figure, object.id);
    const description = `${getDisplayName(figure, object.id)}: ${describeObject(figure, object)}`;
    return valueText === undefined ? `${description}.` : `${description}, ${valueText}.`;
  });
  const omittedCount = objects.length - sentences.length;
  return [...sentences, ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : [])].join(' ');
}
