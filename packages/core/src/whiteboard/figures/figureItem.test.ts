import { createGraphFigure } from '../test/testFigures';
import { createTestPhoto } from '../test/testItems';
import { DEFAULT_WHITEBOARD_CONTENT, whiteboardContentSchema } from '../whiteboardContent';
import { appendFigure, createPlaneFigure } from './figureItem';

test('a new figure shows the x range that the graph editor showed', () => {
  const { title, type, content, view } = createGraphFigure('y=x');

  const figure = createPlaneFigure(
    'id',
    { title, type, content, view },
    { width: 1000, height: 800 },
  );

  expect(figure.size.width / figure.view.scaleX).toBe(1000 / view.scaleX);
});

test('an appended figure goes below the other items, in the centre of the view', () => {
  const board = { ...DEFAULT_WHITEBOARD_CONTENT, items: [createTestPhoto()] };

  const { content, view } = appendFigure(board, createGraphFigure('y=x'));

  expect(content.items[1]).toMatchObject({ x: 0, y: 148 });
  expect(view).toMatchObject({ centerX: 150, centerY: 248 });
});

test('a board is rejected when a figure in it has an unknown field', () => {
  const figure = createGraphFigure('y=x');
  const items = [{ ...figure, content: { ...figure.content, newerField: 1 } }];

  expect(whiteboardContentSchema.safeParse({ ...DEFAULT_WHITEBOARD_CONTENT, items }).success).toBe(
    false,
  );
});
