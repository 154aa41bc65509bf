import { createPointMatcher, createTestEditor, type TestEditor } from '../../test/testEditor';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

/** A(0, 0), B(4, 0) and C(0, 3), as polygon p1. */
function drawRightTriangle() {
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);
}

describe('construction tools', () => {
  test('Midpoint takes two points', () => {
    editor.applyTool('midpoint', [1, 1], [4, 7]);

    expect(editor.getValue('C')).toMatchObject({ x: 2.5, y: 4 });
  });

  test('Midpoint takes one tap on a side', () => {
    drawRightTriangle();

    editor.applyTool('midpoint', [3, 0.75]);

    expect(editor.getValue('D')).toMatchObject({ x: 2, y: 1.5 });
  });

  test.each([
    ['perpendicular', 4 / 3],
    ['parallel', -3 / 4],
  ] as const)('the %s tool takes a point and a side', (toolId, expectedSlope) => {
    drawRightTriangle();

    editor.applyTool(toolId, [0, 0], [2, 1.5]);

    expect(editor.getMeasures('l1').slope).toBeCloseTo(expectedSlope);
  });

  test('Perpendicular also takes the side first', () => {
    drawRightTriangle();

    editor.applyTool('perpendicular', [2, 1.5], [6, 6]);

    expect(editor.getValue('l1')).toMatchObject({ origin: { x: 6, y: 6 } });
    expect(editor.getMeasures('l1').slope).toBeCloseTo(4 / 3);
  });

  test('Perpendicular bisector passes through the midpoint at a right angle', () => {
    editor.applyTool('perpendicularBisector', [0, 0], [4, 2]);

    expect(editor.getValue('l1')).toMatchObject({ origin: { x: 2, y: 1 } });
    expect(editor.getMeasures('l1').slope).toBe(-2);
  });

  test.each([
    ['an acute angle', [3, 3], 22.5],
    ['an obtuse angle', [-3, 3], 67.5],
    ['a straight angle', [-3, 0], 90],
    ['a clockwise angle', [-3, -3], 292.5],
  ] as const)('Angle bisector halves %s', (_, armPoint, expectedDirection) => {
    editor.applyTool('angleBisector', [5, 0], [0, 0], armPoint);

    expect(editor.getMeasures('l1').direction).toBeCloseTo(expectedDirection);
  });

  test('Intersection adds both points at which a line meets a circle', () => {
    editor.applyTool('circle', [0, 0], [5, 0]);
    editor.applyTool('line', [-8, 3], [8, 3]);

    editor.applyTool('intersection', [0, 3], [0, -5]);

    expect(editor.readPanel()).toMatchObject({ E: '(4.00, 3.00)', F: '(−4.00, 3.00)' });
  });

  test('Intersection says so when the objects do not meet', () => {
    editor.applyTool('line', [0, 0], [4, 0], [0, 2], [4, 2]);

    editor.applyTool('intersection', [2, 0], [2, 2]);

    expect(editor.getToolState().notice).toBe('These don’t meet');
  });

  test('Point on path attaches to the graph of a function', () => {
    editor.addExpression('y=a*x^2');
    editor.applyTool('pointOnPath', [2.05, 4]);

    editor.setSlider('a', 3);

    expect(editor.getValue('A')).toMatchObject(createPointMatcher([2, 12]));
  });

  test('Tangents from (13, 0) touch the circle of radius 5 at (25/13, ±60/13)', () => {
    editor.applyTool('circle', [0, 0], [5, 0]);

    editor.applyTool('tangents', [13, 0], [-5, 0]);

    expect(editor.getValue('D')).toMatchObject(createPointMatcher([25 / 13, 60 / 13]));
    expect(editor.getValue('E')).toMatchObject(createPointMatcher([25 / 13, -60 / 13]));
    expect(editor.getMeasures('l1').slope).toBeCloseTo(-5 / 12);
  });

  test('Tangents at a point of the circle adds one line', () => {
    editor.applyTool('circle', [0, 0], [3, 4]);

    editor.applyTool('tangents', [3, 4], [-5, 0]);

    expect(editor.listLabels()).toEqual(['A', 'B', 'c1', 'l1']);
    expect(editor.getMeasures('l1').slope).toBeCloseTo(-3 / 4);
  });

  test('Locus of a midpoint is a circle of half the radius', () => {
    editor.applyTool('circle', [0, 0], [4, 0]);
    editor.applyTool('midpoint', [10, 0], [0, 4]);
    editor.applyTool('locus', [5, 2]);

    editor.applyTool('pointOnPath', [7.1, 0]);

    expect(editor.getValue('F')).toMatchObject(createPointMatcher([7, 0], 5));
  });

  test('Locus asks for the driver when two points on paths move the traced point', () => {
    editor.applyTool('circle', [0, 0], [4, 0]);
    editor.applyTool('midpoint', [-4, 0], [0, 4]);

    editor.applyTool('locus', [-2, 2], [0, 4]);

    expect(editor.getObject('c2').parentIds[1]).toBe(editor.getObject('D').id);
  });

  test('Locus refuses a point that no point on a path moves', () => {
    editor.applyTool('point', [1, 1]);

    editor.applyTool('locus', [1, 1]);

    expect(editor.getToolState()).toMatchObject({ picks: [], notice: 'Nothing to use there' });
  });
});

describe('measuring tools', () => {
  test('Angle measures at the second of three points', () => {
    editor.applyTool('angle', [3, 3], [0, 0], [4, 0]);

    expect(editor.readPanel()['∠ABC']).toBe('45.0°');
  });

  test('Angle inside a concave polygon measures its reflex corner', () => {
    editor.applyTool('polygon', [0, 0], [3, 3], [6, 0], [3, 8], [0, 0]);

    editor.applyTool('angle', [3, 5]);

    expect(editor.readPanel()).toMatchObject({ '∠CBA': '270.0°', 'Angle sum ABCD': '360.0°' });
  });

  test('Length labels an existing segment without adding another', () => {
    editor.applyTool('segment', [0, 0], [4, 0]);

    editor.applyTool('length', [2, 0]);

    expect(editor.listLabels()).toEqual(['A', 'B', 's1']);
    expect(editor.getObject('s1').style.labelMode).toBe('value');
  });

  test('Calculate adds a row to the panel', () => {
    drawRightTriangle();

    editor.applyTool('calculation');
    editor.submitForm(['AB^2+AC^2']);

    expect(editor.readPanel()['AB^2+AC^2']).toBe('25.00');
  });
});

describe('transformation tools', () => {
  test('Reflect mirrors a point in the graph y = x', () => {
    editor.addExpression('y=x');
    editor.applyTool('point', [5, 1]);

    editor.applyTool('reflect', [5, 1], [-3, -3]);

    expect(editor.getValue("A'")).toMatchObject(createPointMatcher([1, 5]));
  });

  test('Reflect mirrors a circle in a point', () => {
    editor.applyTool('circle', [1, 1], [3, 1]);

    editor.applyTool('reflect', [1, 3], [3, 1]);

    expect(editor.getValue("c1'")).toMatchObject({ center: { x: 5, y: 1 }, radius: 2 });
  });

  test('Reflect reverses an arc', () => {
    editor.addExpression('x=-1');
    editor.applyTool('arc', [0, 0], [5, 0], [0, 5]);

    editor.applyTool('reflect', [3, 4], [-1, -4]);

    expect(editor.getValue("c1'")).toMatchObject({ startAngle: expect.closeTo(Math.PI / 2) });
  });

  test('Rotate turns a line anticlockwise', () => {
    editor.applyTool('line', [1, 0], [5, 0]);

    editor.applyTool('rotate', [3, 0], [0, 2]);
    editor.submitForm(['90']);

    expect(editor.getValue("l1'")).toMatchObject({
      origin: createPointMatcher([2, 3]),
      direction: createPointMatcher([0, 4]),
    });
  });

  test('Translate moves a polygon and labels the images of its vertices', () => {
    drawRightTriangle();
    editor.applyTool('vector', [6, 6], [8, 7]);

    editor.applyTool('translate', [1, 1], [7, 6.5]);

    expect(editor.readPanel()).toMatchObject({ 'B′': '(6.00, 1.00)', 'Area A′B′C′': '6.00' });
  });

  test('Dilate by 2 multiplies an area by 4', () => {
    drawRightTriangle();

    editor.applyTool('dilate', [1, 1], [-2, -1]);
    editor.submitForm(['2']);

    expect(editor.getMeasures("p1'").area).toBe(24);
  });
});
