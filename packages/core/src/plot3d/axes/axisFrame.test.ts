import { createAxisFrame } from './axisFrame';

const TALL_BOX = { x: { min: -4, max: 4 }, y: { min: -4, max: 4 }, z: { min: -10, max: 10 } };

test('shapes have equal scales, whatever the ranges', () => {
  expect(createAxisFrame(TALL_BOX, 'shapes').scale).toEqual({ x: 0.1, y: 0.1, z: 0.1 });
});

test('a graph is compressed when it is taller than it is wide', () => {
  const { scale } = createAxisFrame(TALL_BOX, 'graphs');

  expect(20 * scale.z).toBeLessThanOrEqual(8 * scale.x);
});
