import { range } from 'd3-array';
import { createTestLine, createTestPhoto, flattenNodes, RESOURCES } from '../test/testItems';
import { buildWhiteboardScene } from './whiteboardScene';

const SIZE = { width: 240, height: 172 };

function buildBoardNodes(items, paper = 'plain') {
  const content = { page: { color: 'white', paper }, items };
  return buildWhiteboardScene(content, SIZE, RESOURCES).layers[0].nodes;
}

test('draws every stroke of a board that is a million units wide', () => {
  const items = range(10_000).map((index) => createTestLine(`line-${index}`, index * 100, index));

  const paths = flattenNodes(buildBoardNodes(items));

  expect(paths.flatMap(({ pathData }) => pathData.match(/M/g))).toHaveLength(10_000);
});

test('fits items that are far apart inside the picture', () => {
  const items = [
    createTestPhoto({ id: 'left', x: -1e8 }),
    createTestPhoto({ id: 'right', x: 1e8 }),
  ];

  const [left, right] = buildBoardNodes(items);

  expect(left.transform.translateX).toBeGreaterThan(0);
  expect(right.transform.translateX).toBeLessThan(SIZE.width);
});

test('draws a photo below ink that is older', () => {
  const nodes = buildBoardNodes([createTestLine('line', 0, 0), createTestPhoto()]);

  expect(nodes.map(({ id }) => id)).toEqual(['photo', 'line']);
});

test('marks a photo whose image has not arrived', () => {
  const nodes = flattenNodes(buildBoardNodes([createTestPhoto()]));

  expect(nodes).toContainEqual(expect.objectContaining({ text: 'Waiting for picture' }));
});

test.each(['dotted', 'squared', 'ruled'])('draws %s paper as a single path', (paper) => {
  expect(buildBoardNodes([], paper)).toMatchObject([{ kind: 'path', id: 'paper' }]);
});
