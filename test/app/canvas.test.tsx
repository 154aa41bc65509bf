import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { fireEvent, screen } from '@testing-library/react-native';
import { dragOnCanvas, getDrawnTexts, layoutCanvas, sendTouch } from '../support/canvas';
import { TEST_DOCUMENT_TITLE } from '../support/documentFile';
import { openDocument, pressControl } from '../support/renderApp';

// The canvas is 390 px wide at 36 px per unit, so x starts at ±5.4.
async function readXRange() {
  await pressControl('Axes and grid');
  return ['x min', 'x max'].map((label) => screen.getByLabelText(label).props.value);
}

function panTwoUnitsLeft() {
  return dragOnCanvas([
    { x: 200, y: 100 },
    { x: 128, y: 100 },
  ]);
}

beforeEach(() => openDocument(EMPTY_BODIES.graph));

test('a pinch zooms about the point between the fingers', async () => {
  await sendTouch('onTouchesDown', { x: 0, y: 150 }, { id: 0 });
  await sendTouch('onTouchesDown', { x: 0, y: 250 }, { id: 1 });

  await sendTouch('onTouchesMove', { x: 0, y: 350 }, { id: 1 });

  expect(await readXRange()).toEqual(['−5.42', '0']);
});

test('a panned view is restored after reopening', async () => {
  await panTwoUnitsLeft();

  await pressControl('Back');
  await pressControl(new RegExp(`^${TEST_DOCUMENT_TITLE},`));
  await layoutCanvas();

  expect(await readXRange()).toEqual(['−3.4', '7.4']);
});

test('Reset view returns the origin to the centre', async () => {
  await panTwoUnitsLeft();

  await pressControl('Reset view');

  expect(await readXRange()).toEqual(['−5.4', '5.4']);
});

test('a typed range sets the ticks of its axis', async () => {
  await pressControl('Axes and grid');
  fireEvent.changeText(screen.getByLabelText('x max'), '1000');

  await pressControl('Done');

  expect(getDrawnTexts()).toEqual(expect.arrayContaining(['200', '800', '−4', '4']));
});

test('π ticks label the x axis in multiples of π', async () => {
  await pressControl('Axes and grid');

  await pressControl('Mark the x axis in π', 'switch');
  await pressControl('Done');

  expect(getDrawnTexts()).toEqual(expect.arrayContaining(['−π', 'π/2', 'π']));
});

test('an axis name is drawn', async () => {
  await pressControl('Axes and grid');

  fireEvent.changeText(screen.getByLabelText('y axis name'), 'Force (N)');
  await pressControl('Done');

  expect(getDrawnTexts()).toContain('Force (N)');
});
