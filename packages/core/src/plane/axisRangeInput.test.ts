import { formatAxisRange, parseAxisRange } from './axisRangeInput';

test('rounds the ends to three digits of the extent', () => {
  expect(formatAxisRange({ min: -5.41666, max: 5.41666 })).toEqual({ min: '−5.4', max: '5.4' });
});

test('reads back a range that it formatted in scientific notation', () => {
  const input = formatAxisRange({ min: -2e12, max: 3e12 });

  expect(parseAxisRange(input, 'radians')).toEqual({ ok: true, value: { min: -2e12, max: 3e12 } });
});

test('accepts an expression', () => {
  const result = parseAxisRange({ min: '0', max: '2pi' }, 'radians');

  expect(result).toEqual({ ok: true, value: { min: 0, max: 2 * Math.PI } });
});

test('reports reversed ends beside the max field', () => {
  const result = parseAxisRange({ min: '3', max: '1' }, 'radians');

  expect(result).toEqual({ ok: false, error: { max: 'Max must be greater than min.' } });
});
