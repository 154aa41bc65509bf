import { updateFields, updateGeometrySettings } from '../edits/updateObjects';
import { createTestEditor, type TestEditor } from '../test/testEditor';
import { describeFigure } from './describeFigure';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

test('a polygon lists its sides, perimeter, area and angle sum', () => {
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);

  expect(editor.readPanel()).toMatchObject({
    AB: '4.00',
    BC: '5.00',
    CA: '3.00',
    'Perimeter ABC': '12.00',
    'Area ABC': '6.00',
    'Angle sum ABC': '180.0°',
  });
});

test('three angles that round to 180.1° in total still sum to 180.0°', () => {
  editor.applyTool('angle', [6, 0], [0, 0], [1, 4]);
  editor.tapPoints([0, 0], [6, 0], [1, 4], [0, 0], [1, 4], [6, 0]);

  expect(editor.readPanel()).toMatchObject({
    '∠ABC': '76.0°',
    '∠BAC': '38.7°',
    '∠BCA': '65.4°',
    'Angle sum BAC': '180.0°',
  });
});

test('an angle can be shown as reflex', () => {
  editor.applyTool('angle', [3, 3], [0, 0], [4, 0]);

  editor.store.commitEdit((content) =>
    updateFields(content, editor.getObject('α'), { angleMode: 'reflex' }),
  );

  expect(editor.readPanel()['∠ABC']).toBe('315.0°');
});

test('the precision setting changes the number of decimals', () => {
  editor.applyTool('circle', [0, 0], [1, 0]);

  editor.store.commitEdit((content) => updateGeometrySettings(content, { decimalCount: 4 }));

  expect(editor.readPanel()).toMatchObject({ 'Radius c₁': '1.0000', 'Area c₁': '3.1416' });
});

test('the slope of a vertical line is undefined', () => {
  editor.applyTool('line', [1, 0], [1, 4]);

  expect(editor.readPanel()['Slope AB']).toBe('undefined');
});

test('changing the force scale resizes an arrow and keeps its magnitude', () => {
  editor.applyTool('force', [0, 0]);
  editor.submitForm(['30', '0']);

  editor.store.commitEdit((content) =>
    updateGeometrySettings(content, { forceScale: 5, forceUnit: 'kN' }),
  );

  expect(editor.getValue('F1')).toMatchObject({ direction: { x: 6, y: 0 } });
  expect(editor.readPanel()['F₁']).toBe('30.00 kN at 0.0°');
});

test('the description for screen readers gives each construction and value', () => {
  editor.applyTool('segment', [0, 0], [3, 4]);

  expect(describeFigure(editor.getFigure())).toBe(
    'A: Free point, (0.00, 0.00). B: Free point, (3.00, 4.00). AB: Segment from A to B, 5.00.',
  );
});
