import { getWorldBounds, type Size } from '../math/viewport';
import { definePlaneExample } from './planeExample';

const DEFINITION = {
  type: 'geometry',
  title: 'Square',
  hint: 'Drag a corner.',
  worldBounds: { xMin: 0, xMax: 10, yMin: 0, yMax: 10 },
  buildContent: () => undefined,
} as const;

function getVisibleBounds(canvasSize: Size, isStretchable = false) {
  const { view } = definePlaneExample({ ...DEFINITION, isStretchable }).buildBody(canvasSize);
  return getWorldBounds({ ...view, ...canvasSize });
}

test('centres the bounds on a wide canvas', () => {
  const bounds = getVisibleBounds({ width: 800, height: 400 });

  expect(bounds).toEqual({ xMin: -5, xMax: 15, yMin: 0, yMax: 10 });
});

test('leaves 48 px for the controls on a narrow canvas', () => {
  const bounds = getVisibleBounds({ width: 368, height: 640 });

  expect(bounds).toEqual({ xMin: 0, xMax: 11.5, yMin: -5, yMax: 15 });
});

test('fills the canvas with the bounds of a stretchable example', () => {
  const bounds = getVisibleBounds({ width: 800, height: 400 }, true);

  expect(bounds).toEqual(DEFINITION.worldBounds);
});

test('throws for a formula that names no object', () => {
  const { buildBody } = definePlaneExample({
    ...DEFINITION,
    buildContent: ({ parseFormulas }) => parseFormulas('2Q'),
  });

  expect(() => buildBody({ width: 400, height: 400 })).toThrow('source "2Q" is invalid');
});
