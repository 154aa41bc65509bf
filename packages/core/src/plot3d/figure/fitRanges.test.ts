import { createPlot3dContent } from '../test/createPlot3dContent';
import { fitRangesToObjects } from './fitRanges';

test('surrounds a solid that is far from the origin, ignoring planes', () => {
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

test('surrounds an implicit surface that is outside the typed ranges', () => {
  const range = { min: -1, max: 1 };
  const content = createPlot3dContent({
    sources: ['x^2+y^2+z^2=100'],
    settings: { xRange: range, yRange: range, zRange: range },
  });

  expect(fitRangesToObjects(content).settings.xRange?.max).toBeGreaterThan(10);
});

test('fits only the z range to a graph, at the present slider values', () => {
  const content = createPlot3dContent({ sources: ['z=a*sin(x)'], values: { a: 0.1 } });

  expect(fitRangesToObjects(content).settings).toEqual({
    ...content.settings,
    zRange: { min: -0.1, max: 0.1 },
  });
});

test('a second fit of an unbounded surface changes nothing', () => {
  const fitted = fitRangesToObjects(createPlot3dContent({ sources: ['x^2+y^2=4'] }));

  expect(fitRangesToObjects(fitted)).toEqual(fitted);
});
