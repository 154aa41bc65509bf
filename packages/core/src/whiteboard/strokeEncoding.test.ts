import fc from 'fast-check';
import { getDistance, ORIGIN } from '../math/vector';
import { decodeBounds, decodeSamples, encodeSamples } from './strokeEncoding';
import { parsePoints } from './test/testItems';

const coordinateArbitrary = fc.double({ min: -1e5, max: 1e5, noNaN: true });
const samplesArbitrary = fc.array(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), {
  minLength: 1,
});

test('restores every point to within 0.03 units, without drift', () => {
  fc.assert(
    fc.property(samplesArbitrary, (samples) => {
      const decodedSamples = decodeSamples(encodeSamples(samples), ORIGIN, 1);

      const errors = samples.map((sample, index) => getDistance(sample, decodedSamples[index]));
      expect(Math.max(...errors)).toBeLessThan(0.03);
    }),
  );
});

test('takes 4 bytes of JSON for a point of handwriting', () => {
  const samples = Array.from({ length: 100 }, (_, index) => ({
    x: 3 * index,
    y: 15 * Math.sin(index),
  }));

  const { points } = encodeSamples(samples);

  expect(JSON.stringify(points).length).toBeLessThanOrEqual(400);
});

test('gives a sample without pressure the pressure of its neighbour', () => {
  const encodedSamples = encodeSamples(parsePoints('0,0 1,0,1 2,0,0 3,0'));

  const pressures = decodeSamples(encodedSamples, ORIGIN, 1).map(({ pressure }) => pressure);

  expect(pressures).toEqual([1, 1, 0, 0]);
});

test('stores the bounds of the points', () => {
  const encodedSamples = encodeSamples(parsePoints('0,0 30,-8 -4,12'));

  expect(decodeBounds(encodedSamples)).toEqual({ xMin: -4, xMax: 30, yMin: -8, yMax: 12 });
});
