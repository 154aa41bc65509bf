import { createPointMatcher, createTestEditor, type TestEditor } from '../../test/testEditor';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

function addForce(magnitude: string, direction: string) {
  editor.applyTool('force', [0, 0]);
  editor.submitForm([magnitude, direction]);
}

test('Force is drawn at 10 N per unit', () => {
  addForce('30', '90');

  expect(editor.getValue('F1')).toMatchObject({ direction: createPointMatcher([0, 3]) });
});

test.each([
  [0, '20.00 N at 45.0°'],
  [1, '20.00 N at 135.0°'],
  [2, '20.00 N at 225.0°'],
])('Force by line after %d quarter turns is %s', (quarterTurnCount, expected) => {
  editor.applyTool('line', [0, 0], [4, 4]);

  editor.applyTool('forceAlongLine', [5, 0], [2, 2]);
  editor.submitForm(['20'], { quarterTurnCount, label: 'T' });

  expect(editor.readPanel().T).toBe(expected);
});

test('Resultant adds the tapped forces', () => {
  addForce('30', '0');
  addForce('40', '90');

  editor.applyTool('resultant', [2, 0], [0, 2]);
  editor.controller.finishTool();

  expect(editor.readPanel()['R = F₁ + F₂']).toBe('50.00 N at 53.1°');
});

test('Resolve gives components along the axes', () => {
  addForce('40', '150');

  editor.applyTool('resolve', [-1.73, 1]);
  editor.controller.finishTool();

  expect(editor.readPanel()).toMatchObject({
    'F₁x': '34.64 N at 180.0°',
    'F₁y': '20.00 N at 90.0°',
  });
});
