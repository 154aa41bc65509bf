import { AUTOSAVE_DELAY_MS } from '../../editor/autosave';
import { getPointBounds } from '../../math/bounds';
import { ORIGIN } from '../../math/vector';
import { getInkPolylines } from '../ink';
import { MAX_STROKE_SAMPLE_COUNT } from '../strokeEncoding';
import { createTestBoard } from '../test/testBoard';
import { createTestFormula, createTestLine, parsePoints, RED } from '../test/testItems';
import { MAX_ITEM_COUNT } from '../whiteboardContent';

const STYLUS = { pointerType: 'stylus', pressure: 1 };

describe('pen', () => {
  test('adds a stroke through the pointer positions, in the selected style', () => {
    const board = createTestBoard({ pen: { color: RED, width: 6 } });

    board.dragPointer('10,20 30,20 30,60');

    expect(board.getItems()).toMatchObject([{ brush: 'pen', color: RED, width: 6 }]);
    expect(getInkPolylines(board.getItems()[0])).toEqual([parsePoints('10,20 30,20 30,60')]);
  });

  test('keeps every sample that arrives within one frame', () => {
    const board = createTestBoard();
    const samples = parsePoints('10,0 10,10 20,10').map((worldPoint) => ({ worldPoint }));

    board.sendPointer('down', ORIGIN);
    board.controller.handlePointerEvent({ type: 'move', ...samples[2], coalescedSamples: samples });
    board.sendPointer('up', samples[2].worldPoint);

    expect(getInkPolylines(board.getItems()[0])).toEqual([parsePoints('0,0 10,0 10,10 20,10')]);
  });

  test('draws a dot for a tap', () => {
    const board = createTestBoard();

    board.dragPointer('5,5');

    expect(board.getItems().map(getInkPolylines)).toEqual([[parsePoints('5,5')]]);
  });

  test('draws no dot for a tap that dismisses a selection', () => {
    const board = createTestBoard();
    board.controller.saveItem(createTestFormula());

    board.dragPointer('200,200');

    expect(board.getItems()).toHaveLength(1);
    expect(board.getSelectedIds()).toEqual([]);
  });

  test.each([
    ['pen', 1],
    ['highlighter', undefined],
  ])('the %s stores a stylus pressure of 1 as %s', (tool, expectedPressure) => {
    const board = createTestBoard({ tool });

    board.dragPointer('0,0 20,0', STYLUS);

    expect(getInkPolylines(board.getItems()[0])[0][1].pressure).toBe(expectedPressure);
  });

  test('continues in a second stroke after MAX_STROKE_SAMPLE_COUNT samples', () => {
    const board = createTestBoard();
    const points = Array.from(
      { length: MAX_STROKE_SAMPLE_COUNT + 9 },
      (_, index) => `${2 * index},0`,
    );

    board.dragPointer(points.join(' '));

    const sampleCounts = board.getItems().map((item) => getInkPolylines(item)[0].length);
    expect(sampleCounts).toEqual([MAX_STROKE_SAMPLE_COUNT, 10]);
  });

  test('finishes a stroke that an autosave ran in the middle of', async () => {
    const board = createTestBoard();
    board.dragPointer('0,50');

    board.sendPointer('down', ORIGIN);
    board.sendPointer('move', { x: 10, y: 0 });
    await board.clock.advanceTime(AUTOSAVE_DELAY_MS);
    board.sendPointer('up', { x: 20, y: 0 });

    expect(board.saveContent).toHaveBeenCalledTimes(1);
    expect(getInkPolylines(board.getItems()[1])).toEqual([parsePoints('0,0 10,0 20,0')]);
  });

  test('reports a full board instead of adding to it', () => {
    const board = createTestBoard({
      items: Array(MAX_ITEM_COUNT).fill(createTestLine('line', 0, 0)),
    });

    board.dragPointer('0,0');

    expect(board.onBoardFull).toHaveBeenCalledTimes(1);
    expect(board.getItems().length).toBe(MAX_ITEM_COUNT);
  });
});

describe('pen-only drawing', () => {
  test('leaves a finger to pan after the first stylus contact', () => {
    const board = createTestBoard();
    board.dragPointer('0,0', STYLUS);

    expect(board.sendPointer('down', ORIGIN)).toBeUndefined();
  });

  test('draws nothing for the tap of a palm', () => {
    const board = createTestBoard({ isPenOnly: true });

    board.dragPointer('0,0');

    expect(board.getItems()).toEqual([]);
  });

  test('stays off after the user has turned it off', () => {
    const board = createTestBoard({ isPenOnly: false });
    board.dragPointer('0,0', STYLUS);

    expect(board.sendPointer('down', ORIGIN)).toBe('capture');
  });
});

describe('shapes', () => {
  test.each(['line', 'arrow', 'rectangle', 'ellipse', 'triangle', 'axes'])(
    'the %s spans the drag',
    (shape) => {
      const board = createTestBoard({ tool: 'shape', shape });

      board.dragPointer('210,140 10,20');

      const points = getInkPolylines(board.getItems()[0]).flat();
      expect(getPointBounds(points)).toEqual({ xMin: 10, xMax: 210, yMin: 20, yMax: 140 });
    },
  );

  test('levels a line that is nearly horizontal', () => {
    const board = createTestBoard({ tool: 'shape', shape: 'line' });

    board.dragPointer('0,0 200,5');

    expect(board.getItems()[0].end.y).toBe(0);
  });

  test('makes a circle of an ellipse that is nearly round', () => {
    const board = createTestBoard({ tool: 'shape', shape: 'ellipse' });

    board.dragPointer('0,0 100,105');

    const { end } = board.getItems()[0];
    expect(end.x).toBe(end.y);
  });

  test('does not flatten a thin rectangle', () => {
    const board = createTestBoard({ tool: 'shape', shape: 'rectangle' });

    board.dragPointer('0,0 200,5');

    expect(board.getItems()[0].end).toEqual({ x: 200, y: 5 });
  });

  test('adds nothing for a tap', () => {
    const board = createTestBoard({ tool: 'shape' });

    board.dragPointer('0,0 2,2');

    expect(board.getUndoCount()).toBe(0);
  });
});
