import { getSelectionMenuAnchor } from './selectionMenuAnchor';

const AREA = { xMin: 0, xMax: 400, yMin: 64, yMax: 600 };

test.each([
  ['above the selection', { yMin: 300, yMax: 340 }, false, 220],
  ['below a selection at the top', { yMin: 70, yMax: 110 }, false, 142],
  ['over a selection that fills the screen', { yMin: 70, yMax: 590 }, false, 64],
  ['over a figure at the top, clear of its sliders', { yMin: 70, yMax: 340 }, true, 64],
])('puts the menu %s', (_, yRange, hasSlidersBelow, expectedTop) => {
  const anchor = getSelectionMenuAnchor({ ...AREA, ...yRange }, AREA, { hasSlidersBelow });

  expect(anchor).toEqual({ top: expectedTop, xFraction: 0.5 });
});

test('puts the menu at the left when it is level with the view controls', () => {
  const landscapeArea = { xMin: 8, xMax: 836, yMin: 8, yMax: 270 };

  const anchor = getSelectionMenuAnchor(landscapeArea, landscapeArea, { hasSlidersBelow: true });

  expect(anchor).toEqual({ top: 8, xFraction: 0 });
});
