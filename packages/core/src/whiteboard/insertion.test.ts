import { areBoundsOverlapping } from '../math/bounds';
import { findInsertionPlacement, findMediaPlacement } from './insertion';
import { getFrameBounds, getItemBounds } from './itemBounds';
import { createTestPhoto, VIEWPORT } from './test/testItems';
import { setViewZoom } from './whiteboardView';

const SIZE = { width: 100, height: 40 };

test('centres an item on an empty board', () => {
  expect(findInsertionPlacement([], SIZE, VIEWPORT)).toEqual({ x: -50, y: -20, scale: 1 });
});

test('avoids what is already on the board', () => {
  const photo = createTestPhoto({ x: -100, y: -50 });

  const placement = findInsertionPlacement([photo], SIZE, VIEWPORT);

  expect(areBoundsOverlapping(getFrameBounds(placement, SIZE), getItemBounds(photo))).toBe(false);
});

test('keeps an item readable on a board that is zoomed out', () => {
  const viewport = { ...VIEWPORT, ...setViewZoom(VIEWPORT, 0.25) };

  expect(findInsertionPlacement([], SIZE, viewport).scale).toBe(4);
});

test('shrinks an item that is wider than the canvas', () => {
  expect(findInsertionPlacement([], { width: 800, height: 40 }, VIEWPORT).scale).toBe(0.5);
});

describe('a photo or figure', () => {
  const size = { width: 400, height: 800 };
  const screenFillingPhotos = [
    createTestPhoto({ x: -200, y: 410, size }),
    createTestPhoto({ x: -200, y: -400, size }),
  ];

  test('goes to the first gap below a full screen', () => {
    expect(findMediaPlacement(screenFillingPhotos, SIZE, VIEWPORT).placement.y).toBe(1234);
  });

  test('pans the view to itself when it is below the screen', () => {
    expect(findMediaPlacement(screenFillingPhotos, SIZE, VIEWPORT).panDistance).toBe(1254);
  });

  test('does not pan the view when the screen has free space', () => {
    expect(findMediaPlacement([createTestPhoto()], SIZE, VIEWPORT).panDistance).toBe(0);
  });
});
