import { updateGeometrySettings } from '../edits/updateObjects';
import { MAX_OBJECT_COUNT } from '../model/geometryObject';
import { createPointMatcher, createTestEditor } from '../test/testEditor';
import { getToolHint } from './toolState';

describe('snapping', () => {
  /** Two segments that cross at (2.5, 2.5). */
  function createCrossEditor() {
    const editor = createTestEditor();
    editor.applyTool('segment', [0, 0], [5, 5], [0, 5], [5, 0]);
    return editor;
  }

  test('a tap near a point reuses it', () => {
    const editor = createCrossEditor();

    editor.applyTool('segment', [0.1, 0.1], [5.1, 0]);

    expect(editor.getObject('s3').parentIds).toEqual([
      editor.getObject('A').id,
      editor.getObject('D').id,
    ]);
  });

  test.each([
    ['an intersection', [2.55, 2.6], 'intersection', [2.5, 2.5]],
    ['a path', [1.45, 1.55], 'pointOnPath', [1.5, 1.5]],
    ['a grid point on a path', [1.1, 1], 'pointOnPath', [1, 1]],
    ['a grid point', [7.05, 0.95], 'point', [7, 1]],
    ['nothing', [7.4, 1.3], 'point', [7.4, 1.3]],
  ] as const)('a tap near %s', (_, tap, expectedKind, expectedPosition) => {
    const editor = createCrossEditor();

    editor.applyTool('point', tap);

    expect(editor.getObject('E').kind).toBe(expectedKind);
    expect(editor.getValue('E')).toMatchObject(createPointMatcher(expectedPosition));
  });

  test('with snapping off, a point stays where it is tapped', () => {
    const editor = createCrossEditor();
    editor.store.commitEdit((content) =>
      updateGeometrySettings(content, { isSnappingEnabled: false }),
    );

    editor.applyTool('point', [1.05, 1]);

    expect(editor.getObject('E')).toMatchObject({ kind: 'point', position: { x: 1.05, y: 1 } });
  });

  test('a vertex of a regular polygon becomes a point that follows it', () => {
    const editor = createTestEditor();
    editor.applyTool('regularPolygon', [0, 0], [2, 0]);
    editor.submitForm(['4']);
    editor.applyTool('point', [2.1, 2.1]);

    editor.dragObject([2, 0], [5, 0]);

    expect(editor.getValue('C')).toMatchObject(createPointMatcher([5, 5]));
  });
});

test('the hint names the next step', () => {
  const editor = createTestEditor();

  editor.applyTool('angle', [3, 0]);

  expect(getToolHint(editor.getFigure(), editor.getToolState()).prompt).toMatch(
    /^Tap the vertex \(2\sof\s3\)$/,
  );
});

test('one stroke draws a segment', () => {
  const editor = createTestEditor();
  editor.controller.selectTool('segment');

  editor.dragFinger([0, 0], [1, 1], [3, 4]);

  expect(editor.readPanel().AB).toBe('5.00');
});

test('a second finger cancels the point being placed', () => {
  const editor = createTestEditor();
  editor.controller.selectTool('point');
  editor.sendPointerEvent('down', [1, 1]);

  editor.controller.handlePointerEvent({ type: 'cancel' });

  expect(editor.listLabels()).toEqual([]);
});

test('undoing a vertex lets the polygon continue from the one before', () => {
  const editor = createTestEditor();
  editor.applyTool('polygon', [0, 0], [4, 0], [9, 9]);

  editor.store.undoEdit();
  editor.tapPoints([0, 3], [0, 0]);

  expect(editor.getMeasures('p1').area).toBe(6);
});

test('repeating a construction adds nothing', () => {
  const editor = createTestEditor();

  editor.applyTool('segment', [0, 0], [4, 0], [4, 0], [0, 0]);

  expect(editor.listLabels()).toEqual(['A', 'B', 's1']);
});

test('cancelling a form discards its preview and its new slider', () => {
  const editor = createTestEditor();
  editor.applyTool('circleByRadius', [0, 0]);
  editor.controller.showFormPreview({ texts: ['r'] });

  editor.controller.selectTool('drag');

  expect(editor.getContent()).toMatchObject({ parameters: [], objects: [{ label: 'A' }] });
});

test('a full figure refuses another object', () => {
  const editor = createTestEditor();
  editor.applyTool('point', [0, 0]);
  const point = editor.getObject('A');
  const objects = Array.from({ length: MAX_OBJECT_COUNT }, (_, index) => ({
    ...point,
    id: `point${index}`,
  }));
  editor.store.commitEdit((content) => ({ ...content, objects }));

  editor.tapPoints([5, 5]);

  expect(editor.getContent().objects).toHaveLength(MAX_OBJECT_COUNT);
  expect(editor.getToolState().notice).toMatch('2000 objects');
});
