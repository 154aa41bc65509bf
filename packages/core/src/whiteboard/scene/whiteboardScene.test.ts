import { range } from 'd3-array';
import {
  ASSET_HASH,
  createTestLine,
  createTestPhoto,
  flattenNodes,
  RED,
  RESOURCES,
  tracePath,
} from '../test/testItems';
import { buildWhiteboardScene } from './whiteboardScene';

const SIZE = { width: 240, height: 172 };

function buildBoardNodes(items, { paper = 'plain', kind = 'bitmap' } = {}) {
  const content = { page: { color: 'white', paper }, items };
  return buildWhiteboardScene(content, SIZE, RESOURCES, kind).layers[0].nodes;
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

test('a vector picture of a long board keeps a line’s ratio of length to width', () => {
  const items = [createTestLine('first', 0, 0), createTestLine('last', 0, 20_000, { color: RED })];

  const [{ pathData, stroke }] = flattenNodes(buildBoardNodes(items, { kind: 'vector' }));

  expect(tracePath(pathData).at(-1).x / stroke.width).toBeCloseTo(100 / 2, 0);
});

test('a thumbnail of a long board shows the writing nearest to its middle', () => {
  const items = [0, 8000, 20_000].map((y) => createTestLine(`line-${y}`, 0, y));

  const paths = flattenNodes(buildBoardNodes(items, { kind: 'thumbnail' }));

  expect(paths).toMatchObject([{ id: 'line-8000' }]);
});

test('draws a photo below ink that is older', () => {
  const nodes = buildBoardNodes([createTestLine('line', 0, 0), createTestPhoto()]);

  expect(nodes.map(({ id }) => id)).toEqual(['photo', 'writing']);
});

test('dims a photo on a dark page, so that light ink shows on it', () => {
  const content = { page: { color: 'black', paper: 'plain' }, items: [createTestPhoto()] };
  const assetUris = new Map([[ASSET_HASH, 'data:image/png;base64,AA==']]);

  const scene = buildWhiteboardScene(content, SIZE, { ...RESOURCES, assetUris });

  expect(flattenNodes(scene.layers[0].nodes).map(({ id }) => id)).toEqual([
    'background',
    'image',
    'scrim',
    'border',
  ]);
});

test('marks a photo whose image has not arrived', () => {
  const nodes = flattenNodes(buildBoardNodes([createTestPhoto()]));

  expect(nodes).toContainEqual(expect.objectContaining({ text: 'Waiting for picture' }));
});

test.each(['dotted', 'squared', 'ruled'])('draws %s paper as a single path', (paper) => {
  expect(flattenNodes(buildBoardNodes([], { paper }))).toMatchObject([
    { kind: 'path', id: 'paper' },
  ]);
});
