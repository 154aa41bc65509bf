import { getItemBounds } from '../itemBounds';
import { MAX_ITEM_SCALE } from '../placement';
import { createTestBoard } from '../test/testBoard';
import {
  BLACK,
  createTestFormula,
  createTestLine,
  createTestPhoto,
  createTestShape,
  createTestText,
  RED,
} from '../test/testItems';

const LASSO = '-50,-50 250,-50 250,250 -50,250';

/** Ink, text and a formula that together span (0, 0) to (200, 200), selected by a lasso. */
function createBoardWithSelectedGroup() {
  const items = [
    createTestLine('line', 1, 1),
    createTestText({ x: 20, y: 80 }),
    createTestFormula({ x: 140, y: 160 }),
    createTestLine('outside', 400, 0),
  ];
  const board = createTestBoard({ items, tool: 'select' });
  board.dragPointer(LASSO);
  return board;
}

describe('tap', () => {
  const items = [
    createTestPhoto(),
    createTestLine('line', 0, 20),
    { ...createTestShape('rectangle'), x: 300 },
  ];

  test.each([
    ['ink over a photo', '50,30', ['line']],
    ['the photo away from the ink', '150,80', ['photo']],
    ['the edge of a shape', '300,50', ['rectangle']],
    ['nothing inside an outline', '350,50', []],
  ])('selects %s', (_, point, expectedIds) => {
    const board = createTestBoard({ items, tool: 'select' });

    board.dragPointer(point);

    expect(board.getSelectedIds()).toEqual(expectedIds);
  });

  test('measures the hit radius on the screen', () => {
    const board = createTestBoard({
      items: [createTestLine('line', 0, 0)],
      tool: 'select',
      zoom: 0.1,
    });

    board.dragPointer('50,200');

    expect(board.getSelectedIds()).toEqual(['line']);
  });

  test('moves nothing when the finger slips a little', () => {
    const board = createTestBoard({ items: [createTestFormula()], tool: 'select' });

    board.dragPointer('30,20 34,23');

    expect(board.getUndoCount()).toBe(0);
  });
});

describe('lasso', () => {
  test('selects what it encloses', () => {
    expect(createBoardWithSelectedGroup().getSelectedIds()).toEqual(['line', 'text', 'formula']);
  });

  test('selects what it circles twice', () => {
    const board = createTestBoard({ items: [createTestLine('line', 0, 0)], tool: 'select' });

    board.dragPointer(`${LASSO} ${LASSO}`);

    expect(board.getSelectedIds()).toEqual(['line']);
  });

  test('selects ink on a photo without the photo', () => {
    const board = createTestBoard({
      items: [createTestPhoto(), createTestLine('line', 50, 50)],
      tool: 'select',
    });

    board.dragPointer('40,30 160,30 160,70 40,70');

    expect(board.getSelectedIds()).toEqual(['line']);
  });
});

describe('a lassoed group of ink, text and formula', () => {
  test('moves as one undo step', () => {
    const board = createBoardWithSelectedGroup();

    board.dragPointer('100,100 110,120 130,150');

    expect(board.getItems()).toMatchObject([
      { x: 31, y: 51 },
      { x: 50, y: 130 },
      { x: 170, y: 210 },
      { x: 400, y: 0 },
    ]);
    expect(board.getUndoCount()).toBe(1);
  });

  test('resizes about the opposite corner as one undo step', () => {
    const board = createBoardWithSelectedGroup();

    board.dragPointer('210,210 300,300 410,410');

    expect(board.getItems()).toMatchObject([
      { x: 2, y: 2, scale: 2 },
      { x: 40, y: 160, scale: 2 },
      { x: 280, y: 320, scale: 2 },
      { scale: 1 },
    ]);
    expect(board.getUndoCount()).toBe(1);
  });

  test('stays visible when its handle is dragged past the opposite corner', () => {
    const board = createBoardWithSelectedGroup();

    board.dragPointer('210,210 -500,-500');

    expect(getItemBounds(board.getItems()[2]).xMax).toBeGreaterThan(10);
  });

  test('stops growing at MAX_ITEM_SCALE', () => {
    const board = createBoardWithSelectedGroup();

    board.dragPointer('210,210 90000,90000');

    expect(board.getItems()[1]).toMatchObject({ x: 20 * MAX_ITEM_SCALE, scale: MAX_ITEM_SCALE });
  });

  test('is recoloured', () => {
    const board = createBoardWithSelectedGroup();

    board.controller.setSelectionColor(RED);

    expect(board.getItems().map(({ color }) => color)).toEqual([RED, RED, RED, BLACK]);
  });

  test('is duplicated at an offset, and the copies are selected', () => {
    const board = createBoardWithSelectedGroup();

    board.controller.duplicateSelection();

    const copies = board.getItems().slice(4);
    expect(copies.map(({ x }) => x)).toEqual([25, 44, 164]);
    expect(board.getSelectedIds()).toEqual(copies.map(({ id }) => id));
  });

  test('is deleted', () => {
    const board = createBoardWithSelectedGroup();

    board.controller.deleteSelection();

    expect(board.getItems()).toMatchObject([{ id: 'outside' }]);
  });
});

test('recolouring writing leaves its highlight', () => {
  const highlight = createTestLine('highlight', 0, 0, { brush: 'highlighter', color: '#FACC15' });
  const board = createTestBoard({ items: [createTestText(), highlight], tool: 'select' });
  board.dragPointer(LASSO);

  board.controller.setSelectionColor(RED);

  expect(board.getItems().map(({ color }) => color)).toEqual([RED, '#FACC15']);
});

test('drags a formula that was not selected', () => {
  const board = createTestBoard({ items: [createTestFormula()], tool: 'select' });

  board.dragPointer('30,20 80,90');

  expect(board.getItems()).toMatchObject([{ x: 50, y: 70 }]);
});
