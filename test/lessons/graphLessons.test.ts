import { parseNumberInput } from '@app/core/expression/numberInput';
import { createTraceDriver } from '@app/core/graph/analysis/test/traceDriver';
import { evaluateGraph } from '@app/core/graph/evaluateGraph';
import { formatLineEquation } from '@app/core/graph/scene/coordinateText';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { getPointBounds } from '@app/core/math/bounds';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { findCurveMarkers } from '@app/core/plot/markers/curveMarkers';
import { createViewport, matchPoint, plotEquation } from '@app/core/plot/test/plotFixtures';

const PHONE_VIEWPORT = { ...DEFAULT_PLANE_VIEW, width: 390, height: 400 };

describe('sine transformations', () => {
  const SOURCES = ['y=a*sin(b(x-c))+d', 'y=sin(x)'];

  test.each([
    [1.6, 3, 'Maximum (π/2, 3)'],
    [0.5, 0, 'Root (π/6, 0)'],
    [2.6, 0, 'Root (5π/6, 0)'],
    [3.7, 0, 'Root (7π/6, 0)'],
    [5.8, 0, 'Root (11π/6, 0)'],
  ])('a tap at (%d, %d) reads %s', (x, y, expected) => {
    const values = { a: 2, b: 2, c: parseNumberInput('pi/4').value, d: 1 };
    const driver = createTraceDriver(createGraphContent(SOURCES, values), {
      ...PHONE_VIEWPORT,
      centerX: 3,
    });

    driver.tapPoint(x, y);

    expect(driver.getCalloutText()).toBe(expected);
  });

  test.each([
    [92, 3, 'Maximum (90°, 3)'],
    [31, 0, 'Root (30°, 0)'],
    [149, 0, 'Root (150°, 0)'],
    [212, 0, 'Root (210°, 0)'],
    [328, 0, 'Root (330°, 0)'],
  ])('in degrees, a tap at (%d, %d) reads %s', (x, y, expected) => {
    const content = createGraphContent(SOURCES, { a: 2, b: 2, c: 45, d: 1 }, 'degrees');
    const driver = createTraceDriver(
      content,
      createViewport({ xMin: 0, xMax: 360, yMin: -4, yMax: 4 }),
    );

    driver.tapPoint(x, y);

    expect(driver.getCalloutText()).toBe(expected);
  });
});

describe.each([
  { a: 1, holes: [matchPoint(1, -2)], asymptotes: ['x = 2', 'y = 1'], root: -1 },
  { a: 4, holes: [matchPoint(2, 4)], asymptotes: ['x = 1', 'y = 1'], root: -2 },
  { a: 0, holes: [], asymptotes: ['x = 1', 'x = 2', 'y = 1'], root: 0 },
])('the rational function with a = $a', ({ a, holes, asymptotes, root }) => {
  const content = createGraphContent(['y=(x^2-a)/(x^2-3x+2)'], { a });

  function findMarkers(quality) {
    return findCurveMarkers(evaluateGraph(content).rows[0].result.curve, PHONE_VIEWPORT, quality);
  }

  test.each(['rest', 'interactive'])('has its holes marked at %s quality', (quality) => {
    expect(findMarkers(quality).holes).toEqual(holes);
  });

  test.each(['rest', 'interactive'])('has its asymptotes marked at %s quality', (quality) => {
    const equations = findMarkers(quality).asymptotes.map((line) => formatLineEquation(line, ''));

    expect(equations).toEqual(asymptotes);
  });

  test('has one root', () => {
    const driver = createTraceDriver(content, PHONE_VIEWPORT);

    driver.tapPoint(root, 0);

    expect(driver.listPoints('root')).toEqual([matchPoint(root, 0)]);
  });
});

describe('linear programming', () => {
  const SOURCES = ['2x+y<=10', 'x+3y<=15', 'x>=0', 'y>=0', '30x+40y=k'];

  function isFeasible({ x, y }) {
    return 2 * x + y <= 10 && x + 3 * y <= 15 && x >= 0 && y >= 0;
  }

  test.each([
    [0, 0],
    [5, 0],
    [3, 4],
    [0, 5],
  ])('a tap near the corner (%d, %d) reads it', (x, y) => {
    const driver = createTraceDriver(createGraphContent(SOURCES, { k: 100 }), PHONE_VIEWPORT);

    driver.tapPoint(x + 0.1, y - 0.15);

    expect(driver.getCalloutText()).toMatch(new RegExp(`^Intersection.* \\(${x}, ${y}\\)$`));
  });

  test.each([
    [250, [{ x: 3, y: 4 }]],
    [251, []],
  ])('with k = %d the line meets the region at %j', (k, expected) => {
    const driver = createTraceDriver(createGraphContent(SOURCES, { k }), PHONE_VIEWPORT);

    driver.tapPoint(5, 2.5);

    expect(driver.listPoints('intersection').filter(isFeasible)).toEqual(expected);
  });
});

describe('the unit circle', () => {
  const SOURCES = ['x^2+y^2=1', '(cos a, sin a)', '(a, sin a)', 'y=sin(x){0<=x<=a}'];

  test.each([
    [-1, '(−1, 0)'],
    [3.1, '(π, 0)'],
  ])('at a = π the point near x = %d reads %s', (x, expected) => {
    const driver = createTraceDriver(createGraphContent(SOURCES, { a: Math.PI }), PHONE_VIEWPORT);

    driver.tapPoint(x, 0);

    expect(driver.getCalloutText()).toBe(expected);
  });

  test('the sine curve ends at x = a', () => {
    const { curve } = evaluateGraph(createGraphContent(SOURCES), { a: 2 }).rows[3].result;

    const { closedPoints } = findCurveMarkers(curve, PHONE_VIEWPORT, 'interactive');

    expect(closedPoints).toEqual([matchPoint(0, 0), matchPoint(2, Math.sin(2))]);
  });

  test('the circle stays round when the device rotates', () => {
    const landscapeViewport = { ...PHONE_VIEWPORT, width: 460, height: 300 };

    const bounds = getPointBounds(plotEquation(SOURCES[0], landscapeViewport).flat());

    expect(bounds.xMax - bounds.xMin).toBeCloseTo(bounds.yMax - bounds.yMin, 0);
  });
});
