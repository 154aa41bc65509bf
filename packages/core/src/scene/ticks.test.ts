import fc from 'fast-check';
import { getAxisTicks, selectLabeledTicks } from './ticks';

function createTicks(min, max, unit = 'number') {
  return getAxisTicks({ min, max, unit, pixelsPerUnit: 400 / (max - min) });
}

test.each([
  { min: -5, max: 5, unit: 'number', expected: '−4 −2 0 2 4' },
  { min: 0.05, max: 0.55, unit: 'number', expected: '0.1 0.2 0.3 0.4 0.5' },
  { min: 0.9e-19, max: 4.9e-19, unit: 'number', expected: '1×10⁻¹⁹ 2×10⁻¹⁹ 3×10⁻¹⁹ 4×10⁻¹⁹' },
  { min: -2, max: 7, unit: 'radians', expected: '−π/2 0 π/2 π 3π/2 2π' },
  { min: 1, max: 33, unit: 'radians', expected: '2π 4π 6π 8π 10π' },
  { min: -100, max: 400, unit: 'degrees', expected: '−90° 0° 90° 180° 270° 360°' },
])('labels $min to $max in $unit as $expected', ({ min, max, unit, expected }) => {
  const { majorTicks } = createTicks(min, max, unit);

  expect(majorTicks.map(({ label }) => label).join(' ')).toBe(expected);
});

test('skips labels that would overlap', () => {
  const ticks = createTicks(1_000_000.000_05, 1_000_000.000_65);

  const labels = selectLabeledTicks(ticks, 400 / 0.0006).map(({ label }) => label);

  expect(labels).toEqual(['1000000.0002', '1000000.0004', '1000000.0006']);
});

test('keeps major ticks 40 to 150 px apart at any zoom', () => {
  const exponents = fc.double({ min: -35, max: 35, noNaN: true });
  const units = fc.constantFrom('number', 'radians', 'degrees');

  fc.assert(
    fc.property(exponents, units, (exponent, unit) => {
      const spacingPx = (createTicks(0, 10 ** exponent, unit).majorStep * 400) / 10 ** exponent;

      expect(Math.abs(spacingPx - 95)).toBeLessThanOrEqual(55);
    }),
  );
});
