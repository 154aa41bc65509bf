import { createParameter } from '@app/core/expression/parameter';
import { toWorldPoint } from '@app/core/math/viewport';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { CONTENT_COLORS, LIGHT_SCENE_THEME } from '@app/core/scene/sceneTheme';
import * as expressionRowModule from '@app/mobile/src/expression/list/ExpressionRowView';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CANVAS_SIZE, getDrawnPaths, layoutCanvas, parsePathPoints } from '../support/canvas';
import { createGraphBody } from '../support/graphBody';
import { getCardName } from '../support/library';
import { openDocument, pressControl, renderApp } from '../support/renderApp';

const BLUE = CONTENT_COLORS.blue.color;
const TABLE_COLOR = CONTENT_COLORS.purple.color;
const TABLE_POINT_RADIUS_PX = 4.5;
const VIEWPORT = { ...DEFAULT_PLANE_VIEW, ...CANVAS_SIZE };
const PLOTTED_TABLE = {
  rows: [
    { x: 0, y: 1 },
    { x: 2, y: 3 },
  ],
  isPlotted: true,
  isConnected: false,
};

function findCurve(color = BLUE) {
  return getDrawnPaths().find(({ stroke }) => stroke === color);
}

function getLowestCurvePoint() {
  const points = parsePathPoints(findCurve().d).map((point) => toWorldPoint(VIEWPORT, point));
  return points.sort((a, b) => a.y - b.y)[0];
}

/** Each circle's path starts at its leftmost point. */
function getTablePoints() {
  return getDrawnPaths()
    .filter(({ fill }) => fill === TABLE_COLOR)
    .flatMap(({ d }) => parsePathPoints(d))
    .map(({ x, y }) => toWorldPoint(VIEWPORT, { x: x + TABLE_POINT_RADIUS_PX, y }));
}

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

async function createGraph() {
  const services = await renderApp();
  await pressControl('New');
  await pressControl('Graph', 'menuitem');
  await layoutCanvas();
  return services;
}

async function typeText(label: string | RegExp, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Queries by label, which is several times faster than by role while the keyboard is open. */
async function pressLabels(...labels: (string | RegExp)[]) {
  for (const label of labels) await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

async function addExpression(source: string) {
  await pressLabels('Add expression');
  await typeText(/^Expression \d+$/, source);
}

async function typeCell(label: string, text: string) {
  await pressLabels(new RegExp(`^${label}:`));
  await typeText(label, text);
}

async function openTable(table?) {
  await openDocument(createGraphBody([], table && { table }));
  await pressControl('Table', 'tab');
}

describe('expressions', () => {
  test('acceptance check 2: y=x^2-3 in a new graph draws a parabola with vertex (0, −3)', async () => {
    await createGraph();

    await addExpression('y=x^2-3');

    expect(getLowestCurvePoint()).toEqual(matchPoint(0, -3));
  });

  test('acceptance check 4: y=ln(x gets a red underline and a message', async () => {
    await openDocument(createGraphBody([]));

    await addExpression('y=ln(x');

    const underline = screen.getByTestId('error-underline', { includeHiddenElements: true });
    expect(underline).toHaveTextContent('(x');
    expect(underline).toHaveStyle({ borderBottomWidth: 2, borderColor: LIGHT_SCENE_THEME.error });
    expect(screen.getByText('Add “)” to close the bracket after ln.')).toBeVisible();
  });

  test('acceptance check 4: an invalid row leaves the other curves unchanged', async () => {
    await openDocument(createGraphBody(['y=x^2-3']));
    const pathData = findCurve().d;

    await addExpression('y=ln(x');

    expect(findCurve().d).toBe(pathData);
  });

  test('a typed graph is there after the app restarts', async () => {
    const services = await createGraph();
    await addExpression('y=|x-1|+2');
    await pressLabels('Back');
    screen.unmount();

    await renderApp(services);
    await pressControl(getCardName('Untitled graph'));
    await layoutCanvas();

    expect(getLowestCurvePoint()).toEqual(matchPoint(1, 2));
  });

  test('a hidden row is not drawn', async () => {
    await openDocument(createGraphBody(['y=x']));

    await pressLabels('Show expression 1');

    expect(findCurve()).toBeUndefined();
  });

  test('undo restores a deleted row', async () => {
    await openDocument(createGraphBody(['y=x']));
    await pressLabels('Options for expression 1');
    await pressControl('Delete', 'menuitem');
    expect(findCurve()).toBeUndefined();

    await pressLabels('Undo');

    expect(findCurve()).toBeDefined();
  });

  test('a constant row shows its value', async () => {
    await openDocument(createGraphBody(['f(x)=x^2']));

    await addExpression('f(12)');

    expect(screen.getByText('= 144')).toBeVisible();
  });

  test('the ABC key replaces the math keys with the system keyboard', async () => {
    await openDocument(createGraphBody([]));
    await pressLabels('Add expression');

    fireEvent.press(screen.getByText('ABC'));

    expect(screen.getByLabelText('Expression 1')).toHaveProp('showSoftInputOnFocus', true);
    expect(screen.queryByLabelText('Backspace')).toBeNull();
  });
});

describe('sliders', () => {
  test('acceptance check 3: playing a from 0 to 3 changes the amplitude continuously', async () => {
    const parameters = [createParameter('a', { value: 0, min: 0, max: 3 })];
    await openDocument(createGraphBody(['y=a*sin(x)'], { parameters }));
    const amplitudes = new Set<number>();

    await pressLabels('Play a');
    await waitFor(() => expect(amplitudes.add(-getLowestCurvePoint().y).size).toBe(4));

    expect([...amplitudes]).toEqual([...amplitudes].sort((a, b) => a - b));
  });

  test('animation frames re-render no expression row', async () => {
    const renderRow = jest.spyOn(expressionRowModule, 'ExpressionRowView');
    await openDocument(createGraphBody(['y=a*sin(x)', 'y=x']));
    const pathData = findCurve().d;
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    await pressLabels('Play a');
    await waitFor(() => expect(findCurve().d).not.toBe(pathData));

    expect(renderRow).not.toHaveBeenCalled();
  });

  test('finishing the row a=2 sets the slider a', async () => {
    await openDocument(createGraphBody(['y=x^2+a']));
    await addExpression('a=2');

    await pressLabels('Enter');

    expect(screen.getByLabelText('Slider a')).toHaveAccessibilityValue({ text: '2.0' });
  });

  test('a screen reader can step a slider', async () => {
    await openDocument(createGraphBody(['y=x^2+10a-10']));

    fireEvent(screen.getByLabelText('Slider a'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getLowestCurvePoint()).toEqual(matchPoint(0, 1));
  });

  test('a min above max is rejected', async () => {
    await openDocument(createGraphBody(['y=ax']));
    await pressLabels('Edit min of a');
    await typeText('Min', '7');

    await pressLabels('Save');

    expect(screen.getByText('Min must be less than max.')).toBeVisible();
  });
});

describe('table', () => {
  test('acceptance check 5: Plot points draws three rows and skips a blank one', async () => {
    await openTable();
    const cells = { '1 x': '0', '1 y': '1', '2 x': '1', '2 y': '3', '4 x': '2', '4 y': '5' };
    for (const [cell, text] of Object.entries(cells)) await typeCell(`Row ${cell}`, text);

    await pressLabels('Plot points');

    expect(getTablePoints()).toEqual([matchPoint(0, 1), matchPoint(1, 3), matchPoint(2, 5)]);
  });

  test('the plot follows an edit', async () => {
    await openTable(PLOTTED_TABLE);

    await typeCell('Row 2 y', '−1,5');

    expect(getTablePoints()[1]).toEqual(matchPoint(2, -1.5));
  });

  test('a cell rejects text and keeps its value', async () => {
    await openTable(PLOTTED_TABLE);
    await typeCell('Row 2 y', '4');

    await typeText('Row 2 y', '4 kg');

    expect(screen.getByText('Type a number, such as 2.5 or pi/4.')).toBeVisible();
    expect(getTablePoints()[1]).toEqual(matchPoint(2, 3));
  });

  test('Connect draws a line through the points', async () => {
    await openTable(PLOTTED_TABLE);

    await pressLabels('Connect');

    expect(parsePathPoints(findCurve(TABLE_COLOR).d)).toHaveLength(2);
  });

  test('Plot points brings distant data into view', async () => {
    await openTable({ ...PLOTTED_TABLE, isPlotted: false, rows: [{ x: 1990, y: 500 }] });

    await pressLabels('Plot points');

    expect(getTablePoints()).toHaveLength(1);
  });
});
