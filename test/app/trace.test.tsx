import { toScreenPoint } from '@app/core/math/viewport';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { screen } from '@testing-library/react-native';
import { CANVAS_SIZE, dragOnCanvas, getDrawnTexts, tapCanvas } from '../support/canvas';
import { createGraphBody } from '../support/graphBody';
import { openDocument } from '../support/renderApp';

function toCanvasPoint(x: number, y: number) {
  return toScreenPoint({ ...DEFAULT_PLANE_VIEW, ...CANVAS_SIZE }, { x, y });
}

beforeEach(() => openDocument(createGraphBody(['y=(x^2-1)/(x^2-3x+2)'])));

test('asymptotes are labelled without a selection', () => {
  expect(getDrawnTexts()).toEqual(expect.arrayContaining(['x = 2', 'y = 1']));
});

test('a tap on a hole reads its coordinates', async () => {
  await tapCanvas(toCanvasPoint(1, -2));

  expect(screen.getByLabelText('Hole (1, −2)')).toBeOnTheScreen();
});

test('a drag that starts on the selected curve traces it', async () => {
  await tapCanvas(toCanvasPoint(1, -2));

  await dragOnCanvas([toCanvasPoint(1, -2), toCanvasPoint(-5, 0)]);

  expect(screen.getByLabelText('(−5, 4/7)')).toBeOnTheScreen();
});
