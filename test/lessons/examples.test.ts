import { EXAMPLES } from '@app/core/examples/exampleCatalog';
import type { Example } from '@app/core/examples/example';
import { snapToStep } from '@app/core/expression/parameter';
import { findParameter, setParameterValue } from '@app/core/expression/parameterEdits';
import { isInEquilibrium } from '@app/core/geometry/measurements/equilibrium';
import { createPointMatcher, createTestEditor } from '@app/core/geometry/test/testEditor';
import { createTraceDriver } from '@app/core/graph/analysis/test/traceDriver';
import { formatFitEquation } from '@app/core/graph/regression/fitEquation';
import { getBoundsCenter } from '@app/core/math/bounds';
import { getDistance } from '@app/core/math/vector';
import { toScreenPoint } from '@app/core/math/viewport';
import { describeFirstRow } from '@app/core/plane/curveTools/test/toolContent';
import { evaluatePlane } from '@app/core/plane/evaluatePlane';
import { findCurveMarkers } from '@app/core/plot/markers/curveMarkers';
import { matchPoint } from '@app/core/plot/test/plotFixtures';
import { createFigureBuilder } from '@app/core/plot3d/figure/figureBuilder';
import { getFormulaSize } from '@app/core/scene/formulaNode';
import { FORMULA_FONT_SIZE } from '@app/core/whiteboard/item';
import { getItemBounds } from '@app/core/whiteboard/itemBounds';
import { applyPlacement } from '@app/core/whiteboard/placement';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';

const CANVAS_SIZE = { width: 390, height: 400 };

/** Snaps each of `sliderValues` as a drag does, so a test fails if a slider cannot reach it. */
function openExample({ buildBody }: Example, sliderValues: Record<string, number> = {}) {
  const body = buildBody(CANVAS_SIZE);
  const content = Object.entries(sliderValues).reduce(
    (updated, [name, value]) =>
      setParameterValue(updated, name, snapToStep(findParameter(updated, name), value)),
    body.content,
  );
  return { content, viewport: { ...body.view, ...CANVAS_SIZE } };
}

function readCallout({ content, viewport }, x: number, y: number) {
  const driver = createTraceDriver(content, viewport);
  driver.tapPoint(x, y);
  return driver.getCalloutText();
}

function openFigure(example: Example, sliderValues = {}) {
  return createTestEditor(openExample(example, sliderValues).content);
}

function measureSolids(example: Example, sliderValues = {}) {
  return createFigureBuilder()(openExample(example, sliderValues).content).measurements;
}

describe('graph examples', () => {
  test.each([
    [1.6, 3, 'Maximum (π/2, 3)'],
    [0.5, 0, 'Root (π/6, 0)'],
    [5.8, 0, 'Root (11π/6, 0)'],
  ])('a tap on the sine wave at (%d, %d) reads %s', (x, y, expected) => {
    expect(readCallout(openExample(EXAMPLES.sineTransformations), x, y)).toBe(expected);
  });

  test.each([
    [{}, 1, -2],
    [{ a: 4 }, 2, 4],
  ])('with sliders %j the rational function has a hole at (%d, %d)', (sliderValues, x, y) => {
    const { content, viewport } = openExample(EXAMPLES.rationalFunction, sliderValues);

    const { curve } = evaluatePlane(content).graph.rows[0].result;

    expect(findCurveMarkers(curve, viewport, 'rest').holes).toEqual([matchPoint(x, y)]);
  });

  test('at k = 250 the objective line passes through the corner (3, 4)', () => {
    const { content, viewport } = openExample(EXAMPLES.linearProgramming, { k: 250 });
    const driver = createTraceDriver(content, viewport);

    driver.tapPoint(7, 1);

    expect(driver.listPoints('intersection')).toContainEqual(matchPoint(3, 4));
  });

  test('the tangent to the parabola has slope 2', () => {
    const { content } = openExample(EXAMPLES.tangentAndArea);

    expect(describeFirstRow(content).tangent).toContain('Slope = 2');
  });

  test('the area under the parabola is shown with its midpoint sum', () => {
    const { content } = openExample(EXAMPLES.tangentAndArea);

    expect(describeFirstRow(content).area).toEqual([
      'Area = 8/3 ≈ 2.66667',
      'Midpoint sum (n = 4): 2.625',
    ]);
  });

  test('the spring readings fit y = 25.2481x − 0.0174', () => {
    const { fit } = evaluatePlane(openExample(EXAMPLES.hookesLaw).content).table;

    expect(formatFitEquation(fit.equation)).toBe('y = 25.2481x − 0.0174');
  });

  test('at a = π the point on the unit circle reads (−1, 0)', () => {
    expect(readCallout(openExample(EXAMPLES.unitCircle, { a: Math.PI }), -1, 0)).toBe('(−1, 0)');
  });
});

describe('geometry examples', () => {
  test.each([
    ['O', [3, 1.375]],
    ['G', [7 / 3, 4 / 3]],
    ['H', [1, 1.25]],
  ] as const)('%s of the Euler line is at %j', (label, expected) => {
    expect(openFigure(EXAMPLES.eulerLine).getValue(label)).toMatchObject(
      createPointMatcher(expected),
    );
  });

  test('GH/OG stays 2 in an obtuse triangle', () => {
    const editor = openFigure(EXAMPLES.eulerLine);

    editor.dragObject([1, 4], [-2, 3]);

    expect(editor.readPanel()).toMatchObject({ C: '(−2.00, 3.00)', 'GH/OG': '2.00' });
  });

  test('the central angle is twice the inscribed angle', () => {
    const panel = openFigure(EXAMPLES.inscribedAngle).readPanel();

    expect(panel).toMatchObject({ '∠AOB': '106.3°', '∠APB': '53.1°' });
  });

  test('the inscribed angle is 126.9° on the minor arc', () => {
    const editor = openFigure(EXAMPLES.inscribedAngle);

    editor.dragObject([-1.4, 4.8], [1, -6]);

    expect(editor.readPanel()['∠APB']).toBe('126.9°');
  });

  test.each([
    [{}, 25, 16],
    [{ r: 4 }, 4, -5],
  ])('with sliders %j the traced point is on x²/%d + y²/%d = 1', (sliderValues, a, b) => {
    const { x, y } = openFigure(EXAMPLES.ellipseLocus, sliderValues).getValue('P');

    expect(x ** 2 / a + y ** 2 / b).toBeCloseTo(1, 9);
  });

  test.each([
    ['Wt', 24.525],
    ['N', 42.4785],
    ['f', 8.4957],
    ['R', 16.0293],
  ])('force %s on the block is %d N', (label, expected) => {
    expect(openFigure(EXAMPLES.inclinedPlane).getMeasures(label).size).toBeCloseTo(expected, 4);
  });

  test.each([
    [11.5, false],
    [11, true],
    [10, true],
  ])('on a slope of %d°, equilibrium is %s', (degrees, expected) => {
    const editor = openFigure(EXAMPLES.inclinedPlane, { α: degrees });

    expect(isInEquilibrium(editor.getFigure(), editor.getObject('R'))).toBe(expected);
  });
});

describe('3D examples', () => {
  test.each([
    [{}, 'Regular hexagon', 5.1962],
    [{ k: 2 }, 'Equilateral triangle', 3.4641],
  ])('with sliders %j the section of the cube is a %s', (sliderValues, shapeName, area) => {
    const { sections } = measureSolids(EXAMPLES.cubeSection, sliderValues);

    expect(sections).toMatchObject([{ shapeName, area: expect.closeTo(area, 4) }]);
  });

  test('a full revolution has volume 8π', () => {
    const { objects } = measureSolids(EXAMPLES.solidOfRevolution, { α: 360 });

    expect(objects.solid.volume).toBeCloseTo(25.1327, 4);
  });
});

describe('whiteboard example', () => {
  test.each([
    { width: 390, height: 700 },
    { width: 1180, height: 700 },
  ])('the ink circles the hole on a canvas of $width × $height', (canvasSize) => {
    const { items } = EXAMPLES.whiteboardLesson.buildBody(canvasSize).content;
    const graph = items.find(({ id }) => id === 'graph');
    const circle = items.find(({ id }) => id === 'answer-0');

    const localHole = toScreenPoint({ ...graph.view, ...graph.size }, { x: 1, y: -2 });

    const circleCenter = getBoundsCenter(getItemBounds(circle));
    expect(getDistance(circleCenter, applyPlacement(graph, localHole))).toBeLessThan(3);
  });

  const { items } = openExample(EXAMPLES.whiteboardLesson).content;

  test.each(items.filter(({ kind }) => kind === 'formula'))(
    'the stored size of $latex is its typeset size',
    ({ latex, size }) => {
      const { width, height } = getFormulaSize(latex, convertLatex(latex), FORMULA_FONT_SIZE);

      expect(size).toEqual({ width: Math.round(width), height: Math.round(height) });
    },
  );
});
