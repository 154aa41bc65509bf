import fc from 'fast-check';
import { buildWhiteboardScene } from '../scene/whiteboardScene';
import { createTestBoard } from '../test/testBoard';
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
