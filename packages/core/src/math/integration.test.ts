import fc from 'fast-check';
import { integrateFunction } from './integration';

test.each([
  ['a smooth function', Math.exp, 0, 1, Math.E - 1],
  ['a vertical tangent at an end', Math.sqrt, 0, 9, 18],
  ['a logarithmic singularity', Math.log, 0, 1, -1],
  ['poles with a finite area', (x) => 1 / Math.sqrt(4 - x * x), -2, 2, Math.PI],
  ['a slowly converging pole', (x) => x ** -0.95, 0, 1, 20],
  ['a narrow peak at an end', (x) => Math.exp(-x), 0, 1e7, 1],
  ['a range of many magnitudes', (x) => 1 / x ** 3, 1, 1e9, 0.5],
  ['many oscillations', Math.cos, 0, 100, Math.sin(100)],
])('integrates %s', (_name, evaluate, min, max, expected) => {
  const integral = integrateFunction(evaluate, { min, max });

  expect(integral).toEqual({ ok: true, value: expect.closeTo(expected, 6) });
});

test.each([
  ['a simple pole', 'divergent', (x) => 1 / x, 0, 1],
  ['a double pole away from 0', 'divergent', (x) => 1 / (x - 3) ** 2, 1, 3],
  ['a pole at a rounded position', 'divergent', Math.tan, 0, Math.PI / 2],
  ['a range outside the domain', 'undefined', Math.sqrt, -1, 1],
  ['endless oscillation', 'inaccurate', (x) => Math.sin(1 / x), 0, 1],
  ['a thousand jumps', 'inaccurate', Math.floor, 0, 1000],
  ['very slow divergence', 'inaccurate', (x) => 1 / (x * Math.log(x)), 0, 0.5],
])('reports %s as %s', (_name, error, evaluate, min, max) => {
  expect(integrateFunction(evaluate, { min, max })).toEqual({ ok: false, error });
});

test('integrates powers closely enough to be shown as fractions', () => {
  const arbitraryExponent = fc.integer({ min: 0, max: 40 }).map((count) => count / 2);

  fc.assert(
    fc.property(arbitraryExponent, (exponent) => {
      const integral = integrateFunction((x) => (exponent + 1) * x ** exponent, { min: 0, max: 1 });

      expect(integral).toEqual({ ok: true, value: expect.closeTo(1, 12) });
    }),
  );
});
