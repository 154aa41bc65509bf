import { createTestEditor } from '../../geometry/test/testEditor';
import { createGraphContent } from '../../graph/test/createGraphContent';
import { EMPTY_GRAPH_CONTENT } from '../../plane/planeContent';

/** Fills (-150, -100) to (150, 100) on the board, at 20 board units to one of its own. */
const FIGURE = {
  kind: 'planeFigure',
  id: 'figure',
  title: 'Figure',
  view: { centerX: 0, centerY: 0, scaleX: 20, scaleY: 20 },
  size: { width: 300, height: 200 },
  x: -150,
  y: -100,
  scale: 1,
};

export function createGraphFigure(source: string, overrides = {}) {
  const { parameters, expressions } = createGraphContent([source]);
  const content = { ...EMPTY_GRAPH_CONTENT, parameters, expressions };
  return { ...FIGURE, type: 'graph', content, ...overrides };
}

/** Its only object is a free point, at the board's origin and at its own. */
export function createPointFigure(overrides = {}) {
  const editor = createTestEditor();
  editor.applyTool('point', [0, 0]);
  return { ...FIGURE, type: 'geometry', content: editor.store.getState().content, ...overrides };
}
