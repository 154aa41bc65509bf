import { createPointMatcher, createTestEditor, type TestEditor } from '../../test/testEditor';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

test('Point adds a point at each tap', () => {
  editor.applyTool('point', [1, 2], [3.5, 4.5]);

  expect(editor.readPanel()).toEqual({ A: '(1.00, 2.00)', B: '(3.50, 4.50)' });
});

test('Coordinates adds a free point', () => {
  editor.applyTool('coordinates');
  editor.submitForm(['7/2', '−1,5']);

  expect(editor.getObject('A')).toMatchObject({ kind: 'point', position: { x: 3.5, y: -1.5 } });
});

test.each([
  ['segment', 's1'],
  ['line', 'l1'],
  ['ray', 'l1'],
  ['vector', 'u'],
] as const)('the %s tool joins two new points', (toolId, label) => {
  editor.applyTool(toolId, [1, 1], [4, 5]);

  expect(editor.getValue(label)).toMatchObject({
    type: toolId,
    origin: { x: 1, y: 1 },
    direction: { x: 3, y: 4 },
  });
});

test('Circle passes through its second point', () => {
  editor.applyTool('circle', [1, 1], [4, 5]);

  expect(editor.getValue('c1')).toMatchObject({ center: { x: 1, y: 1 }, radius: 5 });
});

test('Polygon closes on its first vertex', () => {
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);

  expect(editor.getMeasures('p1')).toEqual({ area: 6, perimeter: 12 });
});

test('Polygon closes on Finish', () => {
  editor.applyTool('polygon', [0, 0], [4, 0], [4, 3], [0, 3]);
  editor.controller.finishTool();

  expect(editor.getMeasures('p1')).toEqual({ area: 12, perimeter: 14 });
});

test('Circle by radius takes a typed radius', () => {
  editor.applyTool('circleByRadius', [1, 1]);
  editor.submitForm(['2.5']);

  expect(editor.getValue('c1')).toMatchObject({ center: { x: 1, y: 1 }, radius: 2.5 });
});

test('3-point circle has the hypotenuse of a right triangle as its diameter', () => {
  editor.applyTool('circleThroughThreePoints', [0, 0], [8, 0], [0, 6]);

  expect(editor.getValue('c1')).toMatchObject({ center: createPointMatcher([4, 3]), radius: 5 });
});

test.each([
  ['a new point', [7, 7]],
  ['an end of the radius', [0, 0]],
] as const)('Compass carries a distance to %s', (_, center) => {
  editor.applyTool('compass', [0, 0], [3, 4], center);

  expect(editor.getValue('c1')).toMatchObject({ center: createPointMatcher(center), radius: 5 });
});

test('Arc runs anticlockwise from its start', () => {
  editor.applyTool('arc', [0, 0], [0, 2], [5, 0]);

  expect(editor.getMeasures('c1').perimeter).toBeCloseTo(3 * Math.PI);
});

test('Regular polygon builds a hexagon on a side', () => {
  editor.applyTool('regularPolygon', [0, 0], [2, 0]);
  editor.submitForm(['6']);

  expect(editor.getMeasures('p1').area).toBeCloseTo(6 * Math.sqrt(3));
});

test('Given length keeps its length when its end is dragged', () => {
  editor.applyTool('segmentByLength', [0, 0]);
  editor.submitForm(['5']);

  editor.dragObject([5, 0], [6, 8]);

  expect(editor.getValue('B')).toMatchObject(createPointMatcher([3, 4]));
});

test.each([
  ['60', 60, [1, Math.sqrt(3)]],
  ['270', 270, [0, -2]],
  ['-90', 90, [0, -2]],
] as const)('Given angle of %s measures %d degrees', (text, expectedSize, expectedEnd) => {
  editor.applyTool('angleBySize', [0, 0], [2, 0]);
  editor.submitForm([text]);

  expect(editor.getValue('C')).toMatchObject(createPointMatcher(expectedEnd));
  expect(editor.getMeasures('α').size).toBeCloseTo(expectedSize);
});

test.each([
  ['ellipse', 3, [0, 4], 5],
  ['hyperbola', 5, [5, 16 / 3], 3],
] as const)(
  'the %s with foci at ±%d meets the x axis at its vertices',
  (toolId, focusX, point, vertexX) => {
    editor.applyTool(toolId, [-focusX, 0], [focusX, 0], point);
    editor.addExpression('y=0');

    editor.applyTool('intersection', [vertexX + 0.1, 0.1], [0.1 - vertexX, 0.1]);

    expect(editor.getValue('D')).toMatchObject(createPointMatcher([vertexX, 0]));
    expect(editor.getValue('E')).toMatchObject(createPointMatcher([-vertexX, 0]));
  },
);

test('Parabola with focus (0, 1) and directrix y = −1 is y = x²/4', () => {
  editor.addExpression('y=-1');
  editor.addExpression('x=3');
  editor.applyTool('parabola', [0, 1], [5, -1]);

  editor.applyTool('intersection', [-2, 1], [3, 9]);

  expect(editor.getValue('B')).toMatchObject(createPointMatcher([3, 2.25]));
});

test.each(['plain', 'latex'] as const)('Text inserts %s text at the tap', (format) => {
  editor.applyTool('text', [2, 3]);
  editor.controller.insertText('a+b', format);

  expect(editor.getObject('t1')).toMatchObject({ position: { x: 2, y: 3 }, text: 'a+b', format });
});
