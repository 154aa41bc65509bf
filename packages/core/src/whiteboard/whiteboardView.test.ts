import { toScreenPoint } from '../math/viewport';
import { createTestPhoto, VIEWPORT } from './test/testItems';
import { fitViewToItems } from './whiteboardView';

const NO_INSETS = { left: 0, right: 0, top: 0, bottom: 0 };

test('fits the items between the toolbars', () => {
  const photo = createTestPhoto({ size: { width: 100, height: 1000 } });

  const view = fitViewToItems([photo], VIEWPORT, { ...NO_INSETS, top: 100, bottom: 200 });

  const viewport = { ...VIEWPORT, ...view };
  expect([0, 1000].map((y) => toScreenPoint(viewport, { x: 0, y }).y)).toEqual([100, 600]);
});

test('shows an item at 10% when the board is too large to fit', () => {
  const items = [0, 90_000, 100_000].map((x) => createTestPhoto({ x }));

  const view = fitViewToItems(items, VIEWPORT, NO_INSETS);

  expect(view).toEqual({ centerX: 90_100, centerY: 50, scaleX: 0.1, scaleY: -0.1 });
});
