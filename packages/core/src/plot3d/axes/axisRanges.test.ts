import { evaluatePlot3d } from '../evaluatePlot3d';
import { createKeyedCache } from '../keyedCache';
import { createPlot3dContent, type ContentDescription } from '../test/createPlot3dContent';
import { findAxisRanges } from './axisRanges';

const DEFAULT_RANGE = { min: -4, max: 4 };

function findRanges(description: ContentDescription) {
  const content = createPlot3dContent(description);
  return findAxisRanges(content, evaluatePlot3d(content), createKeyedCache());
}

describe('the automatic z range', () => {
  test.each([
    ['z=x^2-y^2', -16, 16],
    ['z=sin(x)cos(y)', -1, 1],
    ['z=sqrt(4-x^2-y^2)', 0, 2],
    ['z=3exp(-9x^2-9y^2)', 0, 3],
    ['z=sqrt(-1-x^2)', -4, 4],
    ['x^2+y^2+z^2=4', -4, 4],
    ['(0,0,10)', -4, 10],
    ['(cos t, sin t, 10t/pi)', -4, 20],
  ])('of %s is [%d, %d]', (source, min, max) => {
    expect(findRanges({ sources: [source] }).z).toEqual({ min, max });
  });

  test.each(['z=1/(x^2+y^2)', 'z=1/(x-y)', 'z=tan(x)', 'z=ln(x^2+y^2)', 'z=1/(xy)'])(
    'cuts off the poles of %s',
    (source) => {
      const { min, max } = findRanges({ sources: [source] }).z;

      expect(max - min).toBeGreaterThanOrEqual(1);
      expect(max - min).toBeLessThanOrEqual(20);
    },
  );

  test('cuts off a tall graph beside a solid', () => {
    const ranges = findRanges({ sources: ['z=x^4+y^4'], solids: [{ kind: 'sphere' }] });

    expect(ranges.z.max).toBeLessThanOrEqual(20);
  });
});

describe('the automatic x range', () => {
  test.each([
    ['(9,0,0)', 9],
    ['(5cos t, 5sin t, t)', 5],
    ['x=7', 7],
    ['x^2+y^2+z^2=25', 5],
    ['x^2+y^2+z^2<=400', 20],
    ['(x-6)^2+y^2+z^2=9', 9],
    ['x^2+y^2=25', 5],
  ])('of %s extends to just include %d', (source, maxX) => {
    const { max } = findRanges({ sources: [source] }).x;

    expect(max).toBeGreaterThanOrEqual(maxX);
    expect(max).toBeLessThanOrEqual(1.25 * maxX);
  });

  test('extends to include a solid', () => {
    expect(findRanges({ solids: [{ kind: 'cuboid', length: '10' }] }).x.max).toBe(10);
  });

  test.each(['z=xy', 'z^2=x^2+y^2', 'x>1', 'sin(x)=0', 'cos(x)+cos(y)+cos(z)=2', 'xy=1'])(
    'is unchanged by the unbounded %s',
    (source) => {
      expect(findRanges({ sources: [source] }).x).toEqual(DEFAULT_RANGE);
    },
  );
});

describe('with a slider', () => {
  test.each(['z=a(x^2-y^2)', 'z=a(x^2+y^2)', 'z=a*sin(x)', 'z=sin(x)+a', 'x^2+y^2+z^2=a^2'])(
    'the ranges of %s do not depend on its value',
    (source) => {
      const [first, ...others] = [-5, -0.3, 1, 4.5].map((a) =>
        findRanges({ sources: [source], values: { a } }),
      );

      expect(others).toEqual([first, first, first]);
    },
  );

  test.each([
    ['z=a*sin(x)cos(y)', 3, 3],
    ['z=a*sin(x)', 40, 40],
    ['z=sqrt(a^2-x^2-y^2)', 3, 3],
    ['z=sin(x)+a', -5, -6],
    ['z=a(x^2+y^2)', -1, -16],
    ['z=a-x^2-y^2', 500, 500],
    ['z=a*arctan(x)', 4, 5],
  ])('the z range of %s at a = %d includes %d', (source, a, height) => {
    const { min, max } = findRanges({ sources: [source], values: { a } }).z;

    expect(min).toBeLessThanOrEqual(height);
    expect(max).toBeGreaterThanOrEqual(height);
  });

  test('an end at which the graph diverges does not flatten it', () => {
    expect(findRanges({ sources: ['z=e^(-a(x^2+y^2))'] }).z).toEqual({ min: 0, max: 1 });
  });
});

test('typed ranges replace the automatic ones', () => {
  const range = { min: 0, max: 7 };

  const ranges = findRanges({
    sources: ['z=xy', '(9,9,9)'],
    settings: { xRange: range, yRange: range, zRange: range },
  });

  expect(ranges).toEqual({ x: range, y: range, z: range });
});
