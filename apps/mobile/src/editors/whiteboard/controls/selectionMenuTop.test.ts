import { getSelectionMenuTop } from './selectionMenuTop';

const AREA = { xMin: 0, xMax: 400, yMin: 60, yMax: 600 };

test.each([
  ['above the selection', { yMin: 300, yMax: 340 }, false, 220],
  ['below a selection at the top', { yMin: 70, yMax: 110 }, false, 142],
  ['over a selection that fills the screen', { yMin: 70, yMax: 590 }, false, 60],
  ['over a figure at the top, clear of its sliders', { yMin: 70, yMax: 340 }, true, 60],
])('puts the menu %s', (_, yRange, hasSlidersBelow, expectedTop) => {
  expect(getSelectionMenuTop({ ...AREA, ...yRange }, AREA, { hasSlidersBelow })).toBe(expectedTop);
});
