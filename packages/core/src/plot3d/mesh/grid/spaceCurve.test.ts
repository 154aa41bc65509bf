import { pairs, sum } from 'd3-array';
import { getDistance3 } from '../../space/vector3';
import { buildGeometry } from '../../test/buildTestFigure';

function sampleCurve(source: string) {
  return buildGeometry('curve', { sources: [source] }).polylines;
}

test('one turn of a helix has length 2π√2', () => {
  const [helix = []] = sampleCurve('(cos t, sin t, t)');

  expect(sum(pairs(helix, getDistance3))).toBeCloseTo(2 * Math.PI * Math.SQRT2, 3);
});

test.each([
  ['(t, 0, tan t)', 3],
  ['(t, floor(t), 0)', 7],
  ['(t, 0, sqrt(cos t))', 2],
  ['(t, abs(t-1), 0)', 1],
])('%s has %i pieces over one turn', (source, pieceCount) => {
  expect(sampleCurve(source)).toHaveLength(pieceCount);
});
