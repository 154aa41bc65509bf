import { range } from 'd3-array';
import { setViewZoom } from '../whiteboardView';
import {
  BLACK,
  createTestLine,
  createTestStroke,
  createTestText,
  flattenNodes,
  RED,
  RESOURCES,
  VIEWPORT,
} from '../test/testItems';
import { buildWritingNodes } from './writingNodes';

const LINES = range(1000).map((index) => createTestLine(`line-${index}`, 0, index / 4));

function drawItems(items, view = {}) {
  return flattenNodes(buildWritingNodes(items, { ...VIEWPORT, ...view }, RESOURCES));
}

function findNewNodes(nodes, previousNodes) {
  return nodes.filter((node) => !previousNodes.includes(node));
}

test('merges about 50 strokes into each path', () => {
  const pathCount = drawItems(LINES).length;

  expect(pathCount).toBeGreaterThanOrEqual(10);
  expect(pathCount).toBeLessThanOrEqual(40);
});

test('draws nothing that is off the screen', () => {
  expect(drawItems(LINES, { centerX: 5000 })).toEqual([]);
});

test('rebuilds one path for a new stroke', () => {
  const previousNodes = drawItems(LINES);

  const nodes = drawItems([...LINES, createTestLine('new', 0, 0)]);

  expect(findNewNodes(nodes, previousNodes)).toHaveLength(1);
});

test('rebuilds one path when an early stroke is erased', () => {
  const previousNodes = drawItems(LINES);

  const nodes = drawItems(LINES.filter(({ id }) => id !== 'line-3'));

  expect(findNewNodes(nodes, previousNodes)).toHaveLength(1);
});

test('rebuilds no path after a pan and a small zoom', () => {
  const previousNodes = drawItems(LINES);

  const nodes = drawItems(LINES, { ...setViewZoom(VIEWPORT, 0.8), centerX: 30 });

  expect(findNewNodes(nodes, previousNodes)).toEqual([]);
});

test.each([
  ['keeps the order of colours that overlap', 0, [BLACK, RED, BLACK]],
  ['merges a colour across one that it does not overlap', 50, [BLACK, RED]],
])('%s', (_, redY, expectedColors) => {
  const items = [
    createTestLine('a', 0, 0),
    createTestLine('b', 0, redY, { color: RED }),
    createTestLine('c', 0, 0),
  ];

  expect(drawItems(items).map(({ stroke }) => stroke.color)).toEqual(expectedColors);
});

test('draws a highlight below the writing that it covers', () => {
  const highlight = createTestLine('highlight', 0, 0, { brush: 'highlighter' });

  const nodes = drawItems([createTestLine('pen', 0, 0), createTestText(), highlight]);

  expect(nodes).toMatchObject([{ id: 'highlight' }, { text: 'Area' }, { id: 'pen' }]);
});

test('simplifies a stroke when zoomed out', () => {
  const wave = createTestStroke(
    'wave',
    range(100)
      .map((x) => `${2 * x},${9 * Math.sin(x / 5)}`)
      .join(' '),
  );

  const [detailedPath] = drawItems([wave]);
  const [simplifiedPath] = drawItems([wave], setViewZoom(VIEWPORT, 0.1));

  expect(simplifiedPath.pathData.length).toBeLessThan(detailedPath.pathData.length / 3);
});
