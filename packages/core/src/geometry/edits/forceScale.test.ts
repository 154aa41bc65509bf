import { EMPTY_GEOMETRY_CONTENT } from '../../plane/planeContent';
import { createTestEditor } from '../test/testEditor';

const PHONE_VIEWPORT = { centerX: 0, centerY: 0, scaleX: 36, scaleY: 36, width: 390, height: 350 };

test.each([
  [['3'], 1],
  [['5*9.81'], 10],
  [['600'], 200],
  [['0'], 10],
  [['30', '3'], 10],
])('forces of %j are drawn at %d N per unit', (magnitudes, expectedScale) => {
  const editor = createTestEditor(EMPTY_GEOMETRY_CONTENT, PHONE_VIEWPORT);

  for (const magnitude of magnitudes) {
    editor.applyTool('force', [0, 0]);
    editor.submitForm([magnitude, '0']);
  }

  expect(editor.getFigure().settings.forceScale).toBe(expectedScale);
});
