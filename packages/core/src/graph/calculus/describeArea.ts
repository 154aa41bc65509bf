import type { Result } from '../../common/result';
import { formatExactNumber } from '../../math/formatExact';
import { formatComputedNumber } from '../../math/formatNumber';
import type { IntegrationFailure } from '../../math/integration';
import type { Area } from './area';
import type { SumMethod } from './calculusSettings';
import type { RiemannSum } from './riemannSum';
import type { RowArea } from './rowArea';

const DIGIT_COUNT = 6;
const EXACT_FORM_PATTERN = /[/π√e]|ln/;

export const SUM_METHOD_NAMES: Readonly<Record<SumMethod, string>> = {
  left: 'Left',
  right: 'Right',
  midpoint: 'Midpoint',
  trapezoid: 'Trapezium',
};

const FAILURE_LINES: Readonly<Record<IntegrationFailure, readonly string[]>> = {
  undefined: ['Area undefined', 'A curve is undefined between the bounds'],
  divergent: ['The integral diverges', 'The area beside an asymptote is infinite'],
  inaccurate: ['Area not calculated', 'The curve varies too much: try closer bounds'],
};

/** An exact form is followed by its decimal, to compare with a sum: "8/3 ≈ 2.66667". */
function formatMeasure(value: number): string {
  const text = formatExactNumber(value);
  return EXACT_FORM_PATTERN.test(text)
    ? `${text} ≈ ${formatComputedNumber(value, DIGIT_COUNT)}`
    : text;
}

function describeMeasures({ measures }: Area): readonly string[] {
  if (!measures.ok) return FAILURE_LINES[measures.error];

  const signedText = formatMeasure(measures.value.signed);
  const totalText = formatMeasure(measures.value.total);
  return signedText === totalText
    ? [`Area = ${totalText}`]
    : [`Signed area = ${signedText}`, `Total area = ${totalText}`];
}

function describeSum({ method, strips, value }: RiemannSum): string {
  const valueText = formatComputedNumber(value, DIGIT_COUNT);
  return `${SUM_METHOD_NAMES[method]} sum (n = ${strips.length}): ${valueText}`;
}

export function describeArea(rowArea: Result<RowArea>): string[] {
  if (!rowArea.ok) return ['No area', rowArea.error];

  const { area, sum } = rowArea.value;
  return describeMeasures(area).concat(sum ? describeSum(sum) : []);
}
