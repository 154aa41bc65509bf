import fc from 'fast-check';
import { getDistanceToSegment } from '../../math/vector';
import { setItems } from '../edits';
import { getInkPolylines } from '../ink';
import { createTestBoard } from '../test/testBoard';
import {
  createTestFormula,
  createTestLine,
  createTestPhoto,
  createTestShape,
  createTestStroke,
  createTestText,
  parsePoints,
  RED,
} from '../test/testItems';

/** The eraser's radius of 9 and the ink's of 1 clear a centre line for 10 units. */
function createErasingBoard(items, eraserMode) {
  return createTestBoard({ items, tool: 'eraser', eraserMode, eraserDiameterPx: 18 });
}

test('removes a whole stroke that the eraser crosses between two samples', () => {
  const board = createErasingBoard(
    [createTestLine('crossed', 0, 0), createTestLine('missed', 0, 200)],
    'whole',
  );

  board.dragPointer('50,-80 50,80');

  expect(board.getItems()).toMatchObject([{ id: 'missed' }]);
});

test('erasing the middle of a stroke leaves two strokes', () => {
  const board = createErasingBoard([createTestLine('line', 0, 0)], 'partial');

  board.dragPointer('50,-80 50,80');

  expect(board.getItems().flatMap(getInkPolylines)).toEqual([
    parsePoints('0,0 40,0'),
    parsePoints('60,0 100,0'),
  ]);
});

test('keeps the style and the stacking order of a cut stroke', () => {
  const style = { brush: 'highlighter', color: RED, width: 12 };
  const board = createErasingBoard(
    [createTestLine('cut', 0, 0, style), createTestLine('top', 0, 200)],
    'partial',
  );

  board.dragPointer('50,0');

  expect(board.getItems()).toMatchObject([style, style, { id: 'top' }]);
});

test('keeps the pressures of a cut stroke', () => {
  const board = createErasingBoard([createTestStroke('line', '0,0,0 100,0,1')], 'partial');

  board.dragPointer('50,0');

  expect(board.getItems().flatMap(getInkPolylines).flat()).toEqual(
    parsePoints('0,0,0 40,0,0 60,0,1 100,0,1'),
  );
});

test('cuts a resized stroke where it is drawn', () => {
  const board = createErasingBoard([{ ...createTestLine('line', 0, 0), scale: 3 }], 'partial');

  board.dragPointer('300,0');

  expect(board.getItems().flatMap(getInkPolylines)).toEqual([parsePoints('0,0 288,0')]);
});

test('cuts a circle into arcs', () => {
  const board = createErasingBoard([createTestShape('ellipse')], 'partial');

  board.dragPointer('-20,50 120,50');

  expect(board.getItems()).toMatchObject([{ kind: 'stroke' }, { kind: 'stroke' }]);
});

test('leaves no ink under the eraser', () => {
  const pointArbitrary = fc.tuple(fc.nat(100), fc.nat(100)).map(String);
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 1 }),
      pointArbitrary,
      pointArbitrary,
      (points, from, to) => {
        const board = createErasingBoard([createTestStroke('stroke', points.join(' '))], 'partial');
        const [start, end] = parsePoints(`${from} ${to}`);

        board.dragPointer(`${from} ${to}`);

        const samples = board.getItems().flatMap(getInkPolylines).flat();
        expect(samples.filter((sample) => getDistanceToSegment(sample, start, end) < 9.9)).toEqual(
          [],
        );
      },
    ),
  );
});

test('leaves text, formulas and photos, and adds no undo entry', () => {
  const board = createErasingBoard(
    [createTestText(), createTestFormula(), createTestPhoto()],
    'whole',
  );

  board.dragPointer('0,0 50,20');

  expect(board.getUndoCount()).toBe(0);
});

test('erases nothing when a second finger cancels the gesture', () => {
  const board = createErasingBoard([createTestLine('line', 0, 0)], 'whole');

  board.sendPointer('down', { x: 50, y: 0 });
  board.controller.handlePointerEvent({ type: 'cancel' });

  expect(board.getItems()).toHaveLength(1);
});

test('does not revert content that arrives during the gesture', () => {
  const board = createErasingBoard([createTestLine('line', 0, 0)], 'whole');
  const items = [createTestLine('synced', 0, 200)];

  board.sendPointer('down', { x: 50, y: 0 });
  board.store.resetContent({ ...board.store.getState().content, items });
  board.sendPointer('up', { x: 50, y: 0 });

  expect(board.getItems()).toBe(items);
});

test('still erases when another item changes during the gesture', () => {
  const board = createErasingBoard([createTestLine('line', 0, 0)], 'whole');

  board.sendPointer('down', { x: 50, y: 0 });
  board.store.commitEdit((content) => setItems(content, [...content.items, createTestPhoto()]));
  board.sendPointer('up', { x: 50, y: 0 });

  expect(board.getItems()).toMatchObject([{ id: 'photo' }]);
});

test('cuts one stroke at two distant points in one gesture', () => {
  const board = createErasingBoard([createTestStroke('line', '0,0 1000,0')], 'partial');

  board.dragPointer('100,-80 100,80 900,80 900,-80');

  expect(board.getItems().flatMap(getInkPolylines)).toEqual([
    parsePoints('0,0 90,0'),
    parsePoints('110,0 890,0'),
    parsePoints('910,0 1000,0'),
  ]);
});
