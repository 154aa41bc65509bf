import { createGeometryController } from '../../geometry/tools/geometryController';
import { ORIGIN } from '../../math/vector';
import { evaluatePlane } from '../../plane/evaluatePlane';
import { createPointerDriver, createTestBoard } from '../test/testBoard';
import { createPointFigure } from '../test/testFigures';
import { createFigurePointerHandler } from './figurePointer';
import { createLiveFigureStore } from './figureStores';

function createBoardWithActiveFigure(settings, figure = createPointFigure()) {
  const board = createTestBoard({ items: [figure], ...settings });
  const geometry = createGeometryController({
    store: createLiveFigureStore(board.store, figure, board.clock),
    evaluateContent: (content) => evaluatePlane(content).figure,
    getCanvas: () => ({ viewport: { ...figure.view, ...figure.size } }),
  });
  const handler = createFigurePointerHandler(board.controller, figure, geometry.handlePointerEvent);
  const getPointPosition = () => board.getItems()[0].content.objects[0].position;
  return { ...board, ...createPointerDriver(handler), getPointPosition };
}

test('drags a point of the figure as one undo step of the board', () => {
  const board = createBoardWithActiveFigure({ tool: 'select' });

  board.dragPointer('0,0 30,-30 60,-40');

  expect(board.getPointPosition()).toEqual({ x: 3, y: 2 });
  expect(board.getUndoCount()).toBe(1);
});

test('keeps the point under the finger in a resized figure', () => {
  const board = createBoardWithActiveFigure(
    { tool: 'select' },
    createPointFigure({ x: -300, y: -200, scale: 2 }),
  );

  board.dragPointer('0,0 120,-80');

  expect(board.getPointPosition()).toEqual({ x: 3, y: 2 });
});

test('leaves the board untouched until the drag ends', () => {
  const board = createBoardWithActiveFigure({ tool: 'select' });
  const initialItems = board.getItems();

  board.sendPointer('down', ORIGIN);
  board.sendPointer('move', { x: 60, y: 0 });

  expect(board.getItems()).toBe(initialItems);
});

test('moves the selected figure with a drag that misses its points', () => {
  const board = createBoardWithActiveFigure({ tool: 'select' });
  board.dragPointer('100,50');

  board.dragPointer('100,50 130,50');

  expect(board.getItems()).toMatchObject([{ x: -120, y: -100 }]);
});

test('writes over a point with the pen', () => {
  const board = createBoardWithActiveFigure({ tool: 'pen' });

  board.dragPointer('0,0 60,-40');

  expect(board.getItems()).toMatchObject([{ kind: 'planeFigure' }, { kind: 'stroke' }]);
});

test('drags a point with a finger while the stylus is for writing', () => {
  const board = createBoardWithActiveFigure({ tool: 'pen', isPenOnly: true });

  board.dragPointer('0,0 60,-40');

  expect(board.getPointPosition()).toEqual({ x: 3, y: 2 });
});

test('keeps the figure active while the user writes', () => {
  const board = createTestBoard({ items: [createPointFigure()], tool: 'select' });
  board.dragPointer('100,50');

  board.controller.selectTool('pen');
  board.dragPointer('0,0 60,0');

  expect(board.controller.getState().activeItemId).toBe('figure');
});

describe('a tap on a figure with the pen', () => {
  test('activates the figure when it is a finger', () => {
    const board = createTestBoard({ items: [createPointFigure()], tool: 'pen' });

    board.dragPointer('100,50');

    expect(board.controller.getState().activeItemId).toBe('figure');
    expect(board.getItems()).toHaveLength(1);
  });

  test('leaves a dot when it is a stylus', () => {
    const board = createTestBoard({ items: [createPointFigure()], tool: 'pen' });

    board.dragPointer('100,50', { pointerType: 'stylus' });

    expect(board.getItems()).toHaveLength(2);
  });

  test('leaves a dot beside handwriting', () => {
    const board = createTestBoard({ items: [createPointFigure()], tool: 'pen' });
    board.dragPointer('100,60 100,80');

    board.dragPointer('100,50');

    expect(board.getItems()).toHaveLength(3);
  });
});
