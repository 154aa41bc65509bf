import { createTestEditor, type TestEditor } from '../test/testEditor';
import { setObjectInput } from './objectInputs';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);
});

function setInput(label: string, inputIndex: number, text: string) {
  const { id } = editor.getObject(label);
  const result = setObjectInput(editor.getContent(), editor.evaluateContent, id, inputIndex, text);
  if (result.ok) editor.store.commitEdit(() => result.value);
  return result;
}

test('changing the factor of a dilated triangle moves all its vertices', () => {
  editor.applyTool('dilate', [1, 1], [-2, -1]);
  editor.submitForm(['2']);

  setInput("p1'", 0, '3');

  expect(editor.getMeasures("p1'").area).toBe(54);
});

test('a given length is changed on its segment', () => {
  editor.applyTool('segmentByLength', [4, 0]);
  editor.submitForm(['2']);

  setInput('s1', 0, '7');

  expect(editor.getMeasures('s1').size).toBe(7);
});

test('a given angle is changed on its marker', () => {
  editor.applyTool('angleBySize', [0, 0], [4, 0]);
  editor.submitForm(['30']);

  setInput('α', 0, '50');

  expect(editor.getMeasures('α').size).toBeCloseTo(50);
});

test('an input cannot refer to its own object or a later one', () => {
  expect(setInput('B', 0, 'AC')).toEqual({
    ok: false,
    error: expect.stringContaining('earlier steps'),
  });
});

test('a coordinate typed as a formula follows what it measures', () => {
  setInput('C', 1, 'AB/2');

  editor.dragObject([4, 0], [10, 0]);

  expect(editor.getValue('C')).toMatchObject({ x: 0, y: 5 });
});

test('typing one coordinate leaves every digit of the other', () => {
  setInput('B', 1, '1/3');

  setInput('B', 0, '9');

  expect(editor.getValue('B')).toMatchObject({ x: 9, y: 1 / 3 });
});
