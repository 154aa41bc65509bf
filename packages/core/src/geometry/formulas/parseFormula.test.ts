import { EMPTY_GRAPH_CONTENT } from '../../plane/planeContent';
import { deleteWithDependents } from '../edits/deleteObjects';
import { renameObject } from '../edits/updateObjects';
import { createTestEditor, type TestEditor } from '../test/testEditor';

let editor: TestEditor;

/** The 3-4-5 triangle ABC, and the circle c1 about A through C. */
beforeEach(() => {
  editor = createTestEditor();
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);
  editor.applyTool('circle', [0, 0], [0, 3]);
});

function addCalculation(text: string) {
  editor.applyTool('calculation');
  return editor.submitForm([text]);
}

test.each([
  ['BC/AB', 1.25],
  ['2AB', 8],
  ['AB×AC÷2', 6],
  ['area(ABC)', 6],
  ['Area( ABC )', 6],
  ['perimeter(p1)', 12],
  ['radius(c1)', 3],
  ['radius(c₁)', 3],
  ['slope(BC)', -0.75],
  ['x(B)+y(C)', 7],
  ['∠BAC', 90],
  ['sin(angle(ABC))', 0.6],
  ['angle(B, A, C)', 90],
  ['max(AB, AC)', 4],
  ['5 cm', 5],
  ['30N', 30],
  ['30°', 30],
  ['2,5', 2.5],
])('%s is %d', (text, expected) => {
  addCalculation(text);

  expect(editor.getMeasures('k1').size).toBeCloseTo(expected, 10);
});

test.each([
  ['', 'Type a number'],
  ['2*Q', 'Nothing in the figure is called Q'],
  ['A+1', 'A is a point'],
  ['2*c1', 'c1 isn’t a number'],
  ['length(AB)', '“length” isn’t known'],
  ['2x', 'x can’t be a slider'],
  ['area(PQR)', 'Check the names in area(PQR)'],
  ['1/(AB-4)', 'undefined'],
  ['1+'.repeat(150), 'at most 200'],
])('%j is rejected', (text, expectedMessage) => {
  expect(addCalculation(text)?.message).toMatch(expectedMessage);
});

test('a unit that is also the name of a force is rejected as ambiguous', () => {
  editor.applyTool('force', [8, 8]);
  editor.submitForm(['30', '90'], { label: 'N' });

  expect(addCalculation('2 N')?.message).toMatch('Type 2 or 2×N');
});

test('a new letter becomes a slider that drives the object', () => {
  editor.applyTool('circleByRadius', [8, 8]);
  editor.submitForm(['2r']);

  editor.setSlider('r', 4);

  expect(editor.getMeasures('c2').radius).toBe(8);
});

test('a named point of an expression row can be measured', () => {
  editor.addExpression('P=(4,7)');
  editor.applyTool('segment', [4, 7], [0, 0]);

  addCalculation('PB');

  expect(editor.readPanel().PB).toBe('7.00');
});

test('a formula follows a renamed point', () => {
  addCalculation('BC/AB');

  editor.store.commitEdit((content) => renameObject(content, editor.getObject('B').id, 'Q1'));

  expect(editor.readPanel()['Q1C/AQ1']).toBe('1.25');
});

test('deleting a measured object deletes the calculation', () => {
  addCalculation('radius(c1)');

  editor.store.commitEdit((content) => deleteWithDependents(content, editor.getObject('c1').id));

  expect(editor.listLabels()).toEqual(['A', 'B', 'C', 'p1']);
});

describe('a function of an expression row', () => {
  test.each([
    ['f(x)=x^2', 'f(AB)+1', 17],
    ['f(x)=x^2', "f'(x(B))", 8],
    ['f(x)=x^2', 'f(sin(30))', 0.25],
  ])('with %s, %s is %d', (definition, text, expected) => {
    editor.addExpression(definition);

    addCalculation(text);

    expect(editor.getMeasures('k1').size).toBeCloseTo(expected, 10);
  });

  test('keeps the angle unit of its graph', () => {
    editor = createTestEditor(EMPTY_GRAPH_CONTENT);
    editor.addExpression('f(x)=sin(x)');

    addCalculation('f(pi/2)');

    expect(editor.getMeasures('k1').size).toBe(1);
  });

  test('follows a slider in its definition', () => {
    editor.addExpression('f(x)=a*x');
    addCalculation('f(3)');

    editor.setSlider('a', 2);

    expect(editor.getMeasures('k1').size).toBe(6);
  });

  test('is undefined after its row is deleted', () => {
    editor.addExpression('f(x)=2x');
    addCalculation('f(3)');

    editor.store.commitEdit((content) => ({ ...content, expressions: [] }));

    expect(editor.readPanel()['f(3)']).toBe('undefined');
  });
});
