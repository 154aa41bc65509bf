import { cross, range } from 'd3-array';
import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { updateFields, updateStyle } from '../edits/updateObjects';
import type { ObjectStyle } from '../model/geometryObject';
import { createTestEditor, type TestEditor } from '../test/testEditor';
import { buildFigureNodes } from './buildFigureNodes';
import { getFigureBounds } from './figureBounds';
import { extendTraces } from './traces';

/** The origin is at (100, 100) px, which is "1000 1000" in path data. */
const VIEWPORT = { centerX: 0, centerY: 0, scaleX: 10, scaleY: 10, width: 200, height: 200 };

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

function buildNodes(viewport = VIEWPORT) {
  return buildFigureNodes(editor.getFigure(), {
    viewport,
    theme: LIGHT_SCENE_THEME,
    formulaLayouts: new Map(),
    quality: 'rest',
  });
}

function listPathData(role: string, viewport = VIEWPORT) {
  return buildNodes(viewport).flatMap((node) =>
    node.kind === 'path' && node.id.startsWith(role) ? [node.pathData] : [],
  );
}

function listLabelNodes() {
  return buildNodes().filter((node) => node.kind === 'text');
}

function setStyle(label: string, changes: Partial<ObjectStyle>) {
  editor.store.commitEdit((content) => updateStyle(content, editor.getObject(label).id, changes));
}

test('segments of one style share one path', () => {
  editor.applyTool('segment', [0, 0], [4, 0], [0, 2], [4, 2]);

  expect(listPathData('outline')).toEqual(['M1000 1000L1400 1000M1000 800L1400 800']);
});

test('a line is clipped just outside the canvas', () => {
  editor.applyTool('line', [0, 0], [1, 0]);

  expect(listPathData('outline')).toEqual(['M-100 1000L2100 1000']);
});

test('a right angle is marked with a square', () => {
  editor.applyTool('angle', [4, 0], [0, 0], [0, 4]);

  expect(listPathData('outline')).toEqual(['M1160 1000L1160 840L1000 840']);
});

test('equal-length marks cross the middle of the chosen side', () => {
  editor.applyTool('polygon', [0, 4], [0, 0], [4, 0], [0, 4]);

  setStyle('p1', { markCounts: [0, 2, 0] });

  expect(listPathData('mark')).toEqual(['M1175 1060L1175 940M1225 1060L1225 940']);
});

test('a hidden object is not drawn', () => {
  editor.applyTool('point', [1, 1]);

  setStyle('A', { isHidden: true });

  expect(buildNodes()).toEqual([]);
});

test.each([
  ['name', 's₁'],
  ['value', '5.00'],
  ['both', 's₁ = 5.00'],
] as const)('label mode %s shows %s', (labelMode, text) => {
  editor.applyTool('segment', [0, 0], [3, 4]);

  setStyle('s1', { labelMode });

  expect(buildNodes()).toContainEqual(expect.objectContaining({ text }));
});

test('a circle is drawn as an ellipse when the axes have unequal scales', () => {
  editor.applyTool('circle', [0, 0], [4, 0]);

  const [pathData] = listPathData('outline', { ...VIEWPORT, scaleY: 5 });

  const yValues = [...pathData.matchAll(/ (\d+)/g)].map(([, y]) => Number(y));
  expect(Math.max(...yValues) - Math.min(...yValues)).toBeCloseTo(400, -1);
});

test('a tip-to-tail guide draws the second vector from the tip of the first', () => {
  editor.applyTool('vector', [0, 0], [4, 0], [0, 0], [0, 6]);
  editor.applyTool('resultant', [2, 0], [0, 2]);
  editor.controller.finishTool();

  editor.store.commitEdit((content) =>
    updateFields(content, editor.getObject('R'), { guide: 'tipToTail' }),
  );

  expect(listPathData('guide')).toEqual([expect.stringMatching(/^M1400 1000L1400 \d+$/)]);
});

test('the label of a point that did not move keeps its identity', () => {
  editor.applyTool('point', [1, 1], [5, 5]);
  const findLabelNode = () => buildNodes().find(({ id }) => id === editor.getObject('A').id);
  const nodeBefore = findLabelNode();

  editor.dragObject([5, 5], [6, 6]);

  expect(findLabelNode()).toBe(nodeBefore);
});

test('the labels of two nearby points are on separate lines', () => {
  editor.applyTool('point', [1, 1], [1.5, 1]);

  const [labelA, labelB] = listLabelNodes();

  expect(Math.abs(labelA.y - labelB.y)).toBeGreaterThanOrEqual(labelA.fontSize);
});

test('a label that the user has positioned may overlap another', () => {
  editor.applyTool('point', [1, 1], [1.5, 1]);
  setStyle('A', { labelOffset: { x: 20, y: 0 } });
  setStyle('B', { labelOffset: { x: 20, y: 0 } });

  const [labelA, labelB] = listLabelNodes();

  expect(labelB.y).toBe(labelA.y);
});

test('a crowded view shows only its first 100 labels', () => {
  editor.applyTool('point', ...cross(range(-5, 6), range(-5, 6)));

  expect(listLabelNodes()).toHaveLength(100);
});

test('the bounds enclose a circle and ignore a line', () => {
  editor.applyTool('circle', [1, 1], [4, 1]);
  editor.applyTool('line', [1, 1], [4, 1]);

  expect(getFigureBounds(editor.getFigure())).toEqual({ xMin: -2, xMax: 4, yMin: -2, yMax: 4 });
});

test('a trace records each position of its point once', () => {
  editor.applyTool('point', [1, 1]);
  setStyle('A', { isTraced: true });
  const figures = [editor.getFigure(), editor.getFigure()];
  editor.dragObject([1, 1], [2, 3]);

  const [trace] = [...figures, editor.getFigure()].reduce(extendTraces, []);

  expect(trace.points).toMatchObject([
    { x: 1, y: 1 },
    { x: 2, y: 3 },
  ]);
});
