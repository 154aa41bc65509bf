import { ORIGIN } from '../../math/vector';
import { createCircle } from './circles';
import { createLine, createSegment } from './lines';
import { createPathSlider } from './pathAnimation';

/** Shows x from −10 to 10. */
const VIEWPORT = { centerX: 0, centerY: 0, scaleX: 10, scaleY: 10, width: 200, height: 200 };

test.each([
  ['loops round a circle', createCircle(ORIGIN, 2), { min: 0, max: 1, playback: 'loop' }],
  [
    'runs to and fro on a segment',
    createSegment(ORIGIN, { x: 2, y: 0 }),
    { min: 0, max: 1, playback: 'alternate' },
  ],
  ['covers the visible part of a line', createLine(ORIGIN, { x: 2, y: 0 }), { min: -5, max: 5 }],
])('an animated point %s', (_, path, expected) => {
  expect(createPathSlider(path, 0.5, VIEWPORT)).toMatchObject(expected);
});
