import { EMPTY_GEOMETRY_CONTENT } from '../../plane/planeContent';
import { createPointMatcher, createTestEditor, TEST_VIEWPORT } from '../test/testEditor';

function createTriangleEditor() {
  const editor = createTestEditor();
  editor.applyTool('polygon', [0, 0], [6, 0], [0, 6], [0, 0]);
  editor.controller.selectTool('drag');
  return editor;
}

test('dependents follow while the finger is still down', () => {
  const editor = createTriangleEditor();

  editor.sendPointerEvent('down', [0, 6]);
  editor.sendPointerEvent('move', [0, 8]);

  expect(editor.getMeasures('p1').area).toBe(24);
});

test('a drag keeps its grab offset', () => {
  const editor = createTriangleEditor();

  editor.dragFinger([5.9, 0.1], [8.4, 2.6]);

  expect(editor.getValue('B')).toMatchObject(createPointMatcher([8.5, 2.5]));
});

test('a drag of several moves is one undo entry', () => {
  const editor = createTriangleEditor();
  const contentBefore = editor.getContent();
  editor.dragFinger([6, 0], [7, 1], [8, 2], [9, 3]);

  editor.store.undoEdit();

  expect(editor.getContent()).toBe(contentBefore);
});

test('an unsteady tap selects the object and changes nothing', () => {
  const editor = createTriangleEditor();
  const historyBefore = editor.store.getState().history;

  editor.dragFinger([6, 0], [6.05, 0.03]);

  expect(editor.getToolState().picks).toEqual([{ id: editor.getObject('B').id }]);
  expect(editor.store.getState().history).toBe(historyBefore);
});

test('a second finger cancels the drag', () => {
  const editor = createTriangleEditor();
  editor.sendPointerEvent('down', [6, 0]);
  editor.sendPointerEvent('move', [8, 2]);

  editor.controller.handlePointerEvent({ type: 'cancel' });

  expect(editor.getValue('B')).toMatchObject({ x: 6, y: 0 });
});

test('dragging the inside of a free polygon moves every vertex', () => {
  const editor = createTriangleEditor();

  editor.dragFinger([2, 2], [3, 4]);

  expect(editor.readPanel()).toMatchObject({
    A: '(1.00, 2.00)',
    B: '(7.00, 2.00)',
    C: '(1.00, 8.00)',
  });
});

test('a dependent point leaves the drag to the view', () => {
  const editor = createTriangleEditor();
  editor.applyTool('midpoint', [2, 0]);
  editor.controller.selectTool('drag');

  expect(editor.sendPointerEvent('down', [3, 0])).toBeUndefined();
});

test('a free point is grabbed before a dependent point at the same position', () => {
  const editor = createTriangleEditor();
  editor.applyTool('midpoint', [2, 0]);
  editor.dragObject([0, 6], [3, 0]);

  editor.dragObject([3, 0], [1, 4]);

  expect(editor.getValue('C')).toMatchObject({ x: 1, y: 4 });
});

test('a point on a polygon moves round its corners', () => {
  const editor = createTriangleEditor();
  editor.applyTool('pointOnPath', [2.5, 0.1]);

  editor.dragObject([2.5, 0], [-2, 3.5]);

  expect(editor.getValue('D')).toMatchObject(createPointMatcher([0, 3.5]));
});

test('a point that snapped to a side stays on that side', () => {
  const editor = createTriangleEditor();
  editor.applyTool('point', [2.5, 0.1]);

  editor.dragObject([2.5, 0], [1, 3.5]);

  expect(editor.getValue('D')).toMatchObject(createPointMatcher([1, 0]));
});

test('a point on a segment stops at its end', () => {
  const editor = createTestEditor();
  editor.applyTool('segment', [0, 0], [4, 0]);
  editor.applyTool('point', [2, 0]);

  editor.dragObject([2, 0], [9, 1]);

  expect(editor.getValue('C')).toMatchObject(createPointMatcher([4, 0]));
});

test('dragging a label leaves its point where it is', () => {
  const editor = createTestEditor();
  editor.applyTool('point', [0, 0]);

  editor.dragObject([0.16, 0.16], [1.16, 0.16]);

  expect(editor.getValue('A')).toMatchObject({ x: 0, y: 0 });
  expect(editor.getObject('A').style.labelOffset.x).toBeGreaterThan(100);
});

test('the hit radius is measured on the screen when the axes have unequal scales', () => {
  const editor = createTestEditor(EMPTY_GEOMETRY_CONTENT, { ...TEST_VIEWPORT, scaleY: 1 });
  editor.applyTool('point', [0, 0]);

  editor.dragObject([0, -20], [2, -20]);

  expect(editor.getValue('A')).toMatchObject(createPointMatcher([2, 0]));
});

test.each([
  ['sets a force given by numbers', '30', '50.00 N at 53.0°'],
  ['keeps a force given by a formula', '3*10', '30.00 N at 0.0°'],
])('dragging its tip %s', (_, magnitude, expected) => {
  const editor = createTestEditor();
  editor.applyTool('force', [0, 0]);
  editor.submitForm([magnitude, '0']);

  editor.dragObject([3, 0], [3, 4]);

  expect(editor.readPanel()['F₁']).toBe(expected);
});
