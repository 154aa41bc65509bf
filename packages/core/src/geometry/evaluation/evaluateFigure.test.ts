import { evaluatePlane } from '../../plane/evaluatePlane';
import { EMPTY_GRAPH_CONTENT } from '../../plane/planeContent';
import { createPointMatcher, createTestEditor, type TestEditor } from '../test/testEditor';
import { findDependencyError } from './dependencies';
import { findValue } from './figure';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

describe('intersections', () => {
  function intersectTwoLines() {
    editor.applyTool('line', [0, 0], [8, 0], [0, 4], [2, 2]);
    editor.applyTool('intersection', [4, 0]);
  }

  test('that of parallel lines reads "undefined"', () => {
    intersectTwoLines();

    editor.dragObject([2, 2], [2, 4]);

    expect(editor.readPanel().E).toBe('undefined');
  });

  test('an undefined one returns when the lines cross again', () => {
    intersectTwoLines();
    editor.dragObject([2, 2], [2, 4]);

    editor.dragObject([2, 4], [3, 2]);

    expect(editor.readPanel().E).toBe('(6.00, 0.00)');
  });

  test('the second point of a chord does not jump to the first when the line turns round', () => {
    editor.applyTool('circle', [0, 0], [5, 0]);
    editor.applyTool('line', [5, 0], [3, 2]);
    editor.applyTool('intersection', [0, 5]);

    editor.dragObject([3, 2], [7, 2]);

    expect(editor.getValue('D')).toMatchObject(createPointMatcher([0, -5]));
  });

  test('a circle on a diameter is known to pass through its far end', () => {
    editor.applyTool('midpoint', [-5, 0], [5, 0]);
    editor.applyTool('circle', [0, 0], [-5, 0]);
    editor.applyTool('line', [5, 0], [3, 2]);
    editor.applyTool('intersection', [0, 5]);

    editor.dragObject([3, 2], [7, 2]);

    expect(editor.getValue('E')).toMatchObject(createPointMatcher([0, -5]));
  });

  test('two crossings of a graph stay apart when both move to the side of one', () => {
    editor.addExpression('y=(x-a)^2');
    editor.addExpression('y=1');
    editor.applyTool('intersection', [3, 4], [-5, 1]);

    editor.setSlider('a', 9);

    expect(editor.readPanel()).toEqual({ A: '(8.00, 1.00)', B: '(10.00, 1.00)' });
  });

  test('a line that touches a graph meets it once', () => {
    editor.addExpression('y=e^x');
    editor.addExpression('y=x+1');

    editor.applyTool('intersection', [-5, 0], [-5, -4]);

    expect(editor.readPanel()).toEqual({ A: '(0.00, 1.00)' });
  });
});

describe('expression rows as parents', () => {
  test('a segment follows its typed ends', () => {
    editor.addExpression('(0,0)');
    editor.addExpression('(3a,4a)');
    editor.applyTool('segment', [0, 0], [3, 4]);

    editor.setSlider('a', 2);

    expect(editor.getMeasures('s1').size).toBe(10);
  });

  test('the equation of a circle is a circle', () => {
    editor.addExpression('(x-1)^2+y^2=25');

    editor.applyTool('tangents', [14, 0], [-4, 0]);

    expect(editor.getValue('B')).toMatchObject(createPointMatcher([1 + 25 / 13, 60 / 13]));
  });

  test.each([
    ['x^2/25+y^2/16=1', [3, 3.2]],
    ['(x-3)^2/4+(y-1)^2/9=1', [4.2, 3.4]],
    ['x^2/9-y^2/16=1', [-5, 16 / 3]],
    ['y^2-x^2=9', [4, -5]],
    ['x^2+xy+y^2=7', [1, 2]],
    ['(x-y)^2=x+y', [3, 1]],
  ] as const)('the conic %s meets a vertical line at %j', (equation, [x, y]) => {
    editor.addExpression(equation);
    editor.addExpression(`x=${x}`);

    editor.applyTool('intersection', [x + 0.05, y + 0.05]);

    expect(editor.getValue('A')).toMatchObject(createPointMatcher([x, y]));
  });

  test('a point on a typed ellipse follows its slider', () => {
    editor.addExpression('(x-a)^2/25+y^2/16=1');
    editor.applyTool('pointOnPath', [1, 4]);

    editor.setSlider('a', -2);

    expect(editor.getValue('A')).toMatchObject(createPointMatcher([-2, 4], 5));
  });

  test('a quartic is not taken for a conic', () => {
    editor.addExpression('x^4+y^4=1');

    editor.applyTool('pointOnPath', [0, 1]);

    expect(editor.listLabels()).toEqual([]);
  });

  test('an object is undefined while its row is not of the type that it needs', () => {
    editor.addExpression('(3,4)');
    editor.applyTool('segment', [0, 0], [3, 4]);

    editor.store.commitEdit((content) => ({
      ...content,
      expressions: [{ ...content.expressions[0], source: 'y=x^2' }],
    }));

    expect(editor.getValue('s1')).toBeUndefined();
  });
});

describe('the axes as parents', () => {
  beforeEach(() => {
    editor = createTestEditor(EMPTY_GRAPH_CONTENT);
  });

  test('a reflection in the y axis survives reopening', () => {
    editor.applyTool('point', [3, 2]);
    editor.applyTool('reflect', [3, 2], [0, 6]);

    editor.reopenDocument();

    expect(editor.getValue("A'")).toMatchObject({ x: -3, y: 2 });
  });

  test('a graph meets the x axis at its root', () => {
    editor.addExpression('y=x^2-2');

    editor.applyTool('intersection', [1.4, 0]);

    expect(editor.getValue('A')).toMatchObject(createPointMatcher([Math.SQRT2, 0]));
  });

  test('a point placed on an axis stays free', () => {
    editor.applyTool('point', [3, 0]);

    expect(editor.getObject('A').kind).toBe('point');
  });
});

test('an override moves a point along its path', () => {
  editor.applyTool('circle', [0, 0], [2, 0]);
  editor.applyTool('point', [0, 2]);
  const { id } = editor.getObject('C');

  const { figure } = evaluatePlane(editor.getContent(), { [id]: 0.5 });

  expect(findValue(figure, id)).toMatchObject(createPointMatcher([-2, 0]));
});

test('a drag keeps the identity of the values that it does not affect', () => {
  editor.applyTool('circle', [0, 0], [2, 0], [6, 6], [8, 6]);
  const valueBefore = editor.getValue('c1');

  editor.dragObject([8, 6], [9, 6]);

  expect(editor.getValue('c1')).toBe(valueBefore);
});

test.each([
  ['a missing parent', ([, b, segment]) => [b, segment], 'not a row or an earlier object'],
  ['a later parent', ([a, b, segment]) => [a, segment, b], 'not a row or an earlier object'],
  ['a repeated id', ([a]) => [a, a], 'Duplicate id'],
  [
    'too few parents',
    ([a, , segment]) => [a, { ...segment, parentIds: [a.id] }],
    'number of inputs',
  ],
])('validation rejects %s', (_, corruptObjects, expectedMessage) => {
  editor.applyTool('segment', [0, 0], [3, 4]);

  const objects = corruptObjects(editor.getContent().objects);

  expect(findDependencyError(objects, [])).toMatch(expectedMessage);
});
