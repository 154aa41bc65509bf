import { getSliderCardFrame } from './sliderCardFrame';

const AREA = { xMin: 0, xMax: 800, yMin: 0, yMax: 400 };

function createFigureBounds(xMin, yMin) {
  return { xMin, xMax: xMin + 340, yMin, yMax: yMin + 270 };
}

test.each([
  ['below the figure', createFigureBounds(100, 0), { left: 100, top: 292 }],
  [
    'to the right when there is no space below',
    createFigureBounds(0, 130),
    { left: 362, top: 346 },
  ],
  [
    'to the left when there is none to the right',
    createFigureBounds(460, 130),
    { left: 98, top: 346 },
  ],
  [
    'over the figure when there is no other space',
    createFigureBounds(230, 130),
    { left: 230, top: 346 },
  ],
])('puts the sliders %s', (_, figureBounds, expectedFrame) => {
  expect(getSliderCardFrame(figureBounds, AREA, 1)).toMatchObject(expectedFrame);
});

test('hides the sliders of a figure that is off the screen', () => {
  expect(getSliderCardFrame(createFigureBounds(2000, 0), AREA, 1)).toBeUndefined();
});
