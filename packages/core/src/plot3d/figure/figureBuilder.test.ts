import { sum } from 'd3-array';
import fc from 'fast-check';
import { buildGeometry, buildTestFigure } from '../test/buildTestFigure';
import { createPlot3dContent } from '../test/createPlot3dContent';
import type { Figure } from './figure';
import { createFigureBuilder } from './figureBuilder';
import { measurementsSchema } from './measurements';

const settings = { resolution: 20 };

function countMeshIndices({ objects }: Figure) {
  return sum(objects, ({ geometry }) =>
    geometry.kind === 'surface' ? geometry.mesh.indices.length : 0,
  );
}

test('a slider rebuilds only the objects that use it', () => {
  const buildFigure = createFigureBuilder();
  const sources = ['z=a*xy', 'z=sin(x)'];
  const before = buildFigure(createPlot3dContent({ sources, settings })).figure.objects;

  const after = buildFigure(createPlot3dContent({ sources, settings, values: { a: 2 } })).figure
    .objects;

  expect(after.map(({ geometry }, index) => geometry === before[index]?.geometry)).toEqual([
    false,
    true,
  ]);
});

test('an override replaces the stored value of a slider', () => {
  const content = createPlot3dContent({ sources: ['(a,0,0)'] });

  const { figure } = createFigureBuilder()(content, { a: 3 });

  expect(figure.objects).toMatchObject([{ geometry: { point: { x: 3 } } }]);
});

test('an implicit surface regains its resolution when its slider stops', () => {
  const content = createPlot3dContent({
    sources: ['x^2+y^2+z^2=9a'],
    settings: { resolution: 48 },
  });
  const buildFigure = createFigureBuilder();
  const animatedIndexCount = countMeshIndices(buildFigure(content, { a: 1 }).figure);

  const { figure } = buildFigure(content);

  expect(countMeshIndices(figure)).toBeGreaterThan(animatedIndexCount);
});

test('a row with an error leaves the others drawn', () => {
  const { figure } = buildTestFigure({ sources: ['z=ln(x', 'z=xy'], settings });

  expect(figure.objects.map(({ id }) => id)).toEqual(['row1']);
});

test.each(['x^2+y^2+z^2=-1', 'x^2+y^2<-1', 'z=sqrt(x-9)', 'x=5', '(9,0,0)'])(
  '%s is reported as out of range',
  (source) => {
    const { measurements } = buildTestFigure({
      sources: [source],
      settings: { ...settings, xRange: { min: -4, max: 4 } },
    });

    expect(measurements.objects).toEqual({ row0: { kind: 'outOfRange' } });
  },
);

describe('in degrees', () => {
  const degreeSettings = { ...settings, angleUnit: 'degrees' } as const;

  test('a row that was built in radians is rebuilt', () => {
    const buildFigure = createFigureBuilder();
    const sources = ['(sin(90),0,0)'];
    buildFigure(createPlot3dContent({ sources, settings }));

    const { figure } = buildFigure(createPlot3dContent({ sources, settings: degreeSettings }));

    expect(figure.objects).toMatchObject([{ geometry: { point: { x: 1 } } }]);
  });

  test('a curve without a range covers a full turn', () => {
    const { measurements } = buildTestFigure({
      sources: ['(6cos t, 6sin t, 0)'],
      settings: degreeSettings,
    });

    expect(measurements.ranges.y).toEqual({ min: -6, max: 6 });
  });

  test('a dimension of a solid takes degrees', () => {
    const { solid } = buildGeometry('solid', {
      solids: [{ kind: 'cuboid', length: '1', width: '1', height: '4sin(30)' }],
      settings: degreeSettings,
    });

    expect(solid.volume).toBeCloseTo(2);
  });
});

test('extreme expressions give measurements that survive JSON', () => {
  const term = fc.constantFrom(
    '0',
    '1/0',
    'x^y',
    '10^300x^2',
    '1/(xy)',
    'ln(y)',
    'sin(1/x)',
    'x!',
    'e^(99x)',
    'x/10^300',
  );
  const caller = fc.constantFrom(
    'z=f(x,y)',
    'z^2=f(x,y)',
    'z<f(x,y)',
    '(u,v,f(u,v))',
    '(t,f(t,t),t)',
  );

  fc.assert(
    fc.property(caller, term, term, (source, a, b) => {
      const { measurements } = buildTestFigure({ sources: [`f(x,y)=${a}+${b}`, source], settings });

      expect(measurementsSchema.parse(JSON.parse(JSON.stringify(measurements)))).toEqual(
        measurements,
      );
    }),
    { numRuns: 20 },
  );
});
