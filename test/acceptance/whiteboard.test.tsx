import { CONTENT_COLORS } from '@app/core/scene/sceneTheme';
import { createGraphFigure } from '@app/core/whiteboard/test/testFigures';
import {
  BLACK,
  createTestFormula,
  createTestLine,
  createTestText,
  parsePoints,
  RED,
} from '@app/core/whiteboard/test/testItems';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import Svg, { G, Image, Path } from 'react-native-svg';
import {
  dragOnCanvas,
  getDrawnPaths,
  getDrawnTexts,
  layoutCanvas,
  parsePathPoints,
  sendTouch,
  tapCanvas,
} from '../support/canvas';
import { createGraphBody } from '../support/graphBody';
import { getCardName, renderLibrary } from '../support/library';
import { openDocument, pressControl } from '../support/renderApp';
import { createWhiteboardBody } from '../support/whiteboardBody';

const CENTER = { x: 195, y: 200 };
const FRACTION = '\\frac{a}{b}';
const IMAGE_URI = 'data:image/png;base64,AAAA';

function getCanvasElements(type) {
  return within(screen.getByTestId('canvas')).UNSAFE_queryAllByType(type);
}

function findFractionPath() {
  const [{ pathData }] = convertLatex(FRACTION).paths;
  return getDrawnPaths().find(({ d }) => d === pathData);
}

/** Returns where the board's only item is drawn. */
function getItemTransform() {
  const [scale, , , , x, y] = getCanvasElements(G).find(({ props }) => props.transform).props
    .transform;
  return { x, y, scale };
}

async function openBoardWithFraction() {
  await openDocument(createWhiteboardBody([createTestFormula({ latex: FRACTION })]));
  await waitFor(() => expect(findFractionPath()).toBeDefined());
}

/** The first finger moves before the second lands. The distance between them then doubles. */
async function pinchOut() {
  await sendTouch('onTouchesDown', { x: 140, y: 200 });
  await sendTouch('onTouchesMove', { x: 150, y: 200 });
  await sendTouch('onTouchesDown', { x: 200, y: 200 }, { id: 1 });
  await sendTouch('onTouchesMove', { x: 250, y: 200 }, { id: 1 });
  await sendTouch('onTouchesUp', { x: 250, y: 200 }, { id: 1 });
  await sendTouch('onTouchesUp', { x: 150, y: 200 });
}

async function activateFigure(otherItems = []) {
  await openDocument(createWhiteboardBody([...otherItems, createGraphFigure('y=ax')]));
  await pressControl('Select');
  await tapCanvas(CENTER);
}

function incrementSlider() {
  const event = { nativeEvent: { actionName: 'increment' } };
  return act(async () =>
    fireEvent(screen.getByLabelText('Slider a'), 'accessibilityAction', event),
  );
}

function getDrawnSlope() {
  const line = getDrawnPaths().find(({ stroke }) => stroke === CONTENT_COLORS.blue.color);
  const [start, ...otherPoints] = parsePathPoints(line.d);
  const end = otherPoints.at(-1);
  return (start.y - end.y) / (end.x - start.x);
}

afterEach(() => jest.restoreAllMocks());

describe('formulas', () => {
  test('acceptance check 9: an inserted \\frac{a}{b} appears as a rendered fraction', async () => {
    await openDocument(createWhiteboardBody());

    await pressControl('Formula');
    fireEvent.changeText(screen.getByLabelText('LaTeX'), FRACTION);
    await pressControl('Insert');

    await waitFor(() => expect(findFractionPath().fill).toBe(BLACK));
    expect(getDrawnTexts()).toEqual([]);
  });

  test('acceptance check 9: the fraction can be moved', async () => {
    await openBoardWithFraction();
    await pressControl('Select');
    const { x, y } = getItemTransform();

    await dragOnCanvas([
      { x: x + 10, y: y + 20 },
      { x: x + 70, y: y + 50 },
    ]);

    expect(getItemTransform()).toEqual({
      x: expect.closeTo(x + 60),
      y: expect.closeTo(y + 30),
      scale: 1,
    });
  });

  test('acceptance check 9: the fraction can be zoomed', async () => {
    await openBoardWithFraction();

    await pinchOut();

    expect(getItemTransform().scale).toBe(2);
  });

  test('a black formula turns light on a dark page', async () => {
    await openBoardWithFraction();

    await pressControl('Page colour and paper');
    await pressControl('Blackboard', 'radio');
    await pressControl('Close');

    expect(findFractionPath().fill).toBe(CONTENT_COLORS.black.darkTint);
  });
});

describe('writing', () => {
  test('a moving pen redraws one layer, which holds only the new stroke', async () => {
    await openDocument(createWhiteboardBody([createTestLine('finished', 0, 0, { color: RED })]));
    await sendTouch('onTouchesDown', CENTER);
    const renderLayer = jest.spyOn(Svg.prototype, 'render');
    const renderPath = jest.spyOn(Path.prototype, 'render');

    await sendTouch('onTouchesMove', { x: 250, y: 250 });

    expect(renderLayer).toHaveBeenCalledTimes(1);
    expect(renderPath.mock.contexts.map(({ props }) => props.stroke)).toEqual([BLACK]);
  });

  test('the first stylus contact shows the Pen only switch, turned on', async () => {
    await openDocument(createWhiteboardBody());

    await dragOnCanvas(parsePoints('50,50 90,90'), { pointerType: PointerType.STYLUS });

    expect(screen.getByRole('switch', { name: 'Pen only' })).toBeChecked();
  });

  test('the Text tool edits the text that is tapped', async () => {
    await openDocument(createWhiteboardBody([createTestText({ x: -10, y: -10 })]));
    await pressControl('Text');
    await tapCanvas(CENTER);

    fireEvent.changeText(screen.getByDisplayValue('Area'), 'Volume');
    await pressControl('Done');

    expect(getDrawnTexts()).toEqual(['Volume']);
  });
});

describe('photos', () => {
  test('a picked photo is drawn from its stored asset', async () => {
    const { photoPicker } = await openDocument(createWhiteboardBody());
    photoPicker.setResult({
      status: 'picked',
      dataUri: IMAGE_URI,
      size: { width: 1600, height: 1200 },
    });

    await pressControl('Add to board');
    await pressControl('Choose a photo', 'menuitem');

    await waitFor(() => expect(getCanvasElements(Image)[0].props.href).toBe(IMAGE_URI));
  });

  test('a refused camera gets an explanation', async () => {
    const { photoPicker } = await openDocument(createWhiteboardBody());
    photoPicker.setResult({ status: 'permissionDenied' });

    await pressControl('Add to board');
    await pressControl('Take a photo', 'menuitem');

    expect(await screen.findByText(/allow camera access/)).toBeOnTheScreen();
  });
});

describe('live figures', () => {
  test('animating one figure re-renders no ink and no other figure', async () => {
    await activateFigure([
      createGraphFigure('y=a-x', { id: 'other', y: -190 }),
      createTestLine('ink', 0, 60),
    ]);
    await pressControl('Play a');
    const renderLayer = jest.spyOn(Svg.prototype, 'render');

    await waitFor(() => expect(renderLayer.mock.calls.length).toBeGreaterThan(3));

    const renderedNodeIds = renderLayer.mock.contexts.flatMap(({ props }) =>
      props.children.map(({ key }) => key),
    );
    expect(new Set(renderedNodeIds)).toEqual(new Set(['figure']));
  });

  test('a figure keeps the value of a playing slider when it is deactivated', async () => {
    await activateFigure();
    await pressControl('Play a');
    await waitFor(() => expect(getDrawnSlope()).toBeGreaterThan(1.05));

    await tapCanvas({ x: 10, y: 390 });

    expect(screen.queryByLabelText('Slider a')).toBeNull();
    expect(getDrawnSlope()).not.toBeCloseTo(1);
  });

  test('undo on the board takes back a slider change', async () => {
    await activateFigure();
    const initialPaths = getDrawnPaths();
    await incrementSlider();

    await pressControl('Undo');

    expect(getDrawnPaths()).toEqual(initialPaths);
  });

  test('a change in the full editor is on the board after going back', async () => {
    await activateFigure();
    await pressControl('Open');
    await layoutCanvas();

    await incrementSlider();
    await pressControl('Back');
    await screen.findByLabelText('Add to board');

    expect(getDrawnSlope()).toBeCloseTo(1.1);
  });

  test('an editor’s menu adds its graph to a new board', async () => {
    await openDocument(createGraphBody(['y=x^2']));

    await pressControl('Document menu');
    await pressControl('Add to whiteboard', 'menuitem');
    await pressControl('New whiteboard');
    await screen.findByRole('heading', { name: 'Lesson board' });
    await layoutCanvas();

    expect(screen.getByLabelText(/Figure: Lesson\. Graph of y=x\^2/)).toBeOnTheScreen();
  });

  test('a 3D document is added as its snapshot', async () => {
    const { webViews } = await renderLibrary({ title: 'Saddle', type: '3d' }, { title: 'Board' });
    webViews.setResponder('plot3d', ({ type, requestId }) =>
      type === 'requestSnapshot'
        ? { type: 'snapshotRendered', requestId, dataUri: IMAGE_URI }
        : undefined,
    );
    await pressControl(getCardName('Board'));
    await layoutCanvas();

    await pressControl('Add to board');
    await pressControl('Live figure', 'menuitem');
    await pressControl('Saddle');

    await waitFor(() => expect(getCanvasElements(Image)[0].props.href).toBe(IMAGE_URI));
  });
});
