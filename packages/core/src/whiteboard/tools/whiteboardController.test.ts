import fc from 'fast-check';
import { buildWhiteboardScene } from '../scene/whiteboardScene';
import { createTestBoard } from '../test/testBoard';
import { createGraphFigure } from '../test/testFigures';
import { createTestFormula, createTestPhoto, createTestText, RESOURCES } from '../test/testItems';
import { whiteboardContentSchema } from '../whiteboardContent';

const coordinateArbitrary = fc.oneof(fc.nat(150), fc.double({ min: -1e4, max: 1e4, noNaN: true }));
const gesturesArbitrary = fc.array(
  fc.record({
    settings: fc.record({
      tool: fc.constantFrom('select', 'pen', 'highlighter', 'eraser', 'shape'),
      shape: fc.constantFrom('line', 'arrow', 'rectangle', 'ellipse', 'triangle', 'axes'),
      eraserMode: fc.constantFrom('whole', 'partial'),
    }),
    points: fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 1 }),
    pressure: fc.constantFrom(undefined, 0, 0.5, 1.4),
  }),
);

function replayGestures(gestures) {
  const board = createTestBoard({
    items: [createTestPhoto(), createTestText(), createTestFormula()],
  });
  for (const { settings, points, pressure } of gestures) {
    board.controller.updateSettings(settings);
    board.dragPointer(points.join(' '), { pressure });
  }
  return board.store.getState().content;
}

test('any gestures give content that survives saving and parsing', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const content = replayGestures(gestures);

      expect(whiteboardContentSchema.parse(JSON.parse(JSON.stringify(content)))).toEqual(content);
    }),
  );
});

test('any gestures give a scene of finite numbers', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const scene = buildWhiteboardScene(
        replayGestures(gestures),
        { width: 4000, height: 4000 },
        RESOURCES,
      );

      expect(JSON.stringify(scene)).not.toMatch(/NaN|Infinity|null/);
    }),
  );
});

describe('activateFigureInBounds', () => {
  const worldBounds = { xMin: -200, xMax: 200, yMin: -400, yMax: 400 };

  test('activates the visible figure that has sliders', () => {
    const { controller } = createTestBoard({
      items: [
        createGraphFigure('y=ax', { id: 'visible' }),
        createGraphFigure('y=x', { id: 'without-sliders' }),
        createGraphFigure('y=ax', { id: 'off-screen', y: 5000 }),
      ],
    });

    controller.activateFigureInBounds(worldBounds);

    expect(controller.getState().activeItemId).toBe('visible');
  });

  test('keeps the figure that the user activated', () => {
    const { controller, dragPointer } = createTestBoard({
      tool: 'select',
      items: [createGraphFigure('y=ax', { id: 'tapped' }), createGraphFigure('y=ax', { y: 150 })],
    });
    dragPointer('0,0');

    controller.activateFigureInBounds(worldBounds);

    expect(controller.getState().activeItemId).toBe('tapped');
  });
});
