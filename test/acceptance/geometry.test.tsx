import type { Coordinates } from '@app/core/geometry/test/testEditor';
import { toScreenPoint } from '@app/core/math/viewport';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { CONTENT_COLORS } from '@app/core/scene/sceneTheme';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  CANVAS_SIZE,
  dragOnCanvas,
  getDrawnPaths,
  getDrawnTexts,
  tapCanvas,
} from '../support/canvas';
import { createGeometryDocument, TRIANGLE_TAPS } from '../support/geometry';
import { openDocument, pressControl } from '../support/renderApp';

const TRIANGLE = createGeometryDocument((editor) => editor.applyTool('polygon', ...TRIANGLE_TAPS));

function toCanvasPoint([x, y]: Coordinates) {
  return toScreenPoint({ ...DEFAULT_PLANE_VIEW, ...CANVAS_SIZE }, { x, y });
}

async function tapPoints(...taps: readonly Coordinates[]) {
  for (const tap of taps) await tapCanvas(toCanvasPoint(tap));
}

test.each([
  ['on the same side of BC', [-3, 3], ['60.3°', '90.0°', '29.7°']],
  ['across BC', [1, -4], ['98.1°', '36.9°', '45.0°']],
] as const)(
  'acceptance check 6: the angles sum to 180.0° after A is dragged %s',
  async (_, position, expectedAngles) => {
    await openDocument(createGeometryDocument());
    await pressControl('Polygon', 'radio');
    await tapPoints(...TRIANGLE_TAPS);
    await pressControl('Angle', 'radio');
    await tapPoints([0, 0.5]);
    await pressControl('Drag', 'radio');

    await dragOnCanvas([toCanvasPoint([0, 3]), toCanvasPoint(position)]);
    await pressControl('Measurements', 'tab');

    expect(getDrawnTexts()).toEqual(['A', 'B', 'C', ...expectedAngles]);
    expect(screen.getByLabelText('Angle sum ABC: 180.0°')).toBeOnTheScreen();
  },
);

describe('deleting a point that has two dependents', () => {
  beforeEach(async () => {
    await openDocument(
      createGeometryDocument((editor) => {
        editor.applyTool('length', [-3, 0], [3, 0]);
        editor.applyTool('midpoint', [1, 0]);
      }),
    );
    await tapPoints([-3, 0]);
    await pressControl('Delete A');
  });

  test('acceptance check 7: the confirmation counts 3 objects, and all are removed', async () => {
    expect(screen.getByText('Delete 3 objects?')).toBeOnTheScreen();

    await pressControl('Delete');

    expect(getDrawnTexts()).toEqual(['B']);
  });

  test('acceptance check 7: undo restores them', async () => {
    await pressControl('Delete');

    await pressControl('Undo');

    expect(getDrawnTexts()).toEqual(['A', 'B', '6.00', 'C']);
  });
});

describe('the style sheet', () => {
  beforeEach(async () => {
    await openDocument(TRIANGLE);
    await tapPoints([0, 3]);
  });

  test('changes the colour', async () => {
    await pressControl('Red', 'radio');

    expect(getDrawnPaths().map(({ fill }) => fill)).toContain(CONTENT_COLORS.red.color);
  });

  test('keeps a name that was being typed when the canvas is tapped', async () => {
    await pressControl('Name: A');
    fireEvent.changeText(screen.getByLabelText('Name'), 'P1');

    await tapPoints([-4, 4]);

    expect(getDrawnTexts()).toEqual(['P₁', 'B', 'C']);
  });

  test('refuses a name that is in use', async () => {
    await pressControl('Name: A');
    fireEvent.changeText(screen.getByLabelText('Name'), 'B');

    await pressControl('Enter');

    expect(screen.getByText('B is already in use. Choose another name.')).toBeOnTheScreen();
  });

  test('hides an object, which the Steps list shows again', async () => {
    await pressControl('Hide A');
    await pressControl('Close style sheet');
    await pressControl('Steps', 'tab');

    await pressControl('Show A');

    expect(getDrawnTexts()).toEqual(['A', 'B', 'C']);
  });
});

test('a replay starts from the first step', async () => {
  await openDocument(TRIANGLE);
  await pressControl('Steps', 'tab');

  await pressControl('Replay');

  expect(getDrawnTexts()).toEqual(['A']);
});

test('snapping to the grid gives one haptic tick', async () => {
  const services = await openDocument(createGeometryDocument());
  await pressControl('Point', 'radio');

  await tapPoints([2.1, 2.1]);

  expect(services.playSelectionHaptic).toHaveBeenCalledTimes(1);
});
