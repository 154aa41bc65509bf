import { buildTestFigure } from '../test/buildTestFigure';
import { createPlot3dContent } from '../test/createPlot3dContent';
import { fitRangesToObjects } from './fitRanges';

const settings = { resolution: 20 };

describe('the automatic z range', () => {
  test.each([
    ['z=x^2-y^2', -16, 16],
    ['z=sin(x)cos(y)', -1, 1],
    ['z=sqrt(4-x^2-y^2)', 0, 2],
    ['z=3exp(-9x^2-9y^2)', 0, 3],
    ['z=sqrt(-1-x^2)', -4, 4],
    ['x^2+y^2+z^2=4', -4, 4],
    ['(0,0,10)', -4, 10],
  ])('of %s is [%d, %d]', (source, min, max) => {
    expect(buildTestFigure({ sources: [source], settings }).measurements.zRange).toEqual({
      min,
      max,
    });
  });

  test.each(['z=1/(x^2+y^2)', 'z=1/(x-y)', 'z=tan(x)', 'z=ln(x^2+y^2)', 'z=1/(xy)'])(
    'cuts off the poles of %s',
    (source) => {
      const { min, max } = buildTestFigure({ sources: [source], settings }).measurements.zRange;

      expect(max - min).toBeGreaterThanOrEqual(1);
      expect(max - min).toBeLessThanOrEqual(20);
    },
  );

  test('stays still while a slider moves', () => {
    const { measurements } = buildTestFigure({
      sources: ['z=a*sin(x)'],
      values: { a: 0.3 },
      settings,
    });

    expect(measurements.zRange).toEqual({ min: -1, max: 1 });
  });

  test('gives way to a typed range', () => {
    const zRange = { min: 0, max: 7 };

    const { measurements } = buildTestFigure({
      sources: ['z=xy'],
      settings: { ...settings, zRange },
    });

    expect(measurements.zRange).toEqual(zRange);
  });
});

describe('scales', () => {
  test('are equal with a solid, whatever the ranges', () => {
    const { figure } = buildTestFigure({
      solids: [{ kind: 'sphere' }],
      settings: { zRange: { min: -10, max: 10 } },
    });

    expect(figure.frame.scale).toEqual({ x: 0.1, y: 0.1, z: 0.1 });
  });

  test('compress a graph that is taller than it is wide', () => {
    const { scale } = buildTestFigure({ sources: ['z=x^2-y^2'], settings }).figure.frame;

    expect(32 * scale.z).toBeLessThanOrEqual(8 * scale.x);
  });
});

describe('fitRangesToObjects', () => {
  test('surrounds a solid that is outside the ranges, ignoring planes', () => {
    const content = createPlot3dContent({
      solids: [{ kind: 'sphere', x: '50', radius: '20/3' }],
      sources: ['z=1'],
    });

    expect(fitRangesToObjects(content).settings).toMatchObject({
      xRange: { min: 40, max: 60 },
      yRange: { min: -10, max: 10 },
      zRange: { min: -10, max: 10 },
    });
  });

  test('fits only the z range to a graph, at the present slider values', () => {
    const content = createPlot3dContent({ sources: ['z=a*sin(x)'], values: { a: 40 } });

    expect(fitRangesToObjects(content).settings).toEqual({
      ...content.settings,
      zRange: { min: -40, max: 40 },
    });
  });
});
