import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { createStrokeItem } from '../ink';
import { DEFAULT_WHITEBOARD_VIEW } from '../whiteboardView';

export const BLACK = '#111827';
export const RED = '#DC2626';
export const ASSET_HASH = 'a'.repeat(64);
export const VIEWPORT = { ...DEFAULT_WHITEBOARD_VIEW, width: 400, height: 800 };
export const RESOURCES = {
  theme: LIGHT_SCENE_THEME,
  formulaLayouts: new Map(),
  assetUris: new Map(),
};

const PLACEMENT = { x: 0, y: 0, scale: 1 };

/** Parses `x,y x,y …`, the notation of SVG's `points`. A third number is the pressure. */
export function parsePoints(path: string) {
  return path.split(' ').map((point) => {
    const [x, y, pressure] = point.split(',').map(Number);
    return { x, y, pressure };
  });
}

export function createTestStroke(id: string, path: string, style = {}) {
  return createStrokeItem(id, parsePoints(path), {
    brush: 'pen',
    color: BLACK,
    width: 2,
    ...style,
  });
}

/** A horizontal stroke that is 100 units long. */
export function createTestLine(id: string, x: number, y: number, style = {}) {
  return createTestStroke(id, `${x},${y} ${x + 100},${y}`, style);
}

export function createTestShape(shape: string, end = { x: 100, y: 100 }) {
  return { kind: 'shape', id: shape, shape, end, color: BLACK, width: 2, ...PLACEMENT };
}

export function createTestText(overrides = {}) {
  return {
    kind: 'text',
    id: 'text',
    text: 'Area',
    color: BLACK,
    wrapWidth: 300,
    ...PLACEMENT,
    ...overrides,
  };
}

export function createTestFormula(overrides = {}) {
  const size = { width: 60, height: 40 };
  return {
    kind: 'formula',
    id: 'formula',
    latex: 'x^2',
    color: BLACK,
    size,
    ...PLACEMENT,
    ...overrides,
  };
}

export function createTestPhoto(overrides = {}) {
  const size = { width: 200, height: 100 };
  return { kind: 'photo', id: 'photo', assetHash: ASSET_HASH, size, ...PLACEMENT, ...overrides };
}

/** Returns the nodes that draw something, back to front. */
export function flattenNodes(nodes) {
  return nodes.flatMap((node) => (node.kind === 'group' ? flattenNodes(node.children) : [node]));
}

/** Returns the end point of each relative command, in pixels. */
export function tracePath(pathData) {
  let [x, y] = [0, 0];
  return [...pathData.matchAll(/(-?\d+) (-?\d+)/g)].map((match) => {
    x += Number(match[1]);
    y += Number(match[2]);
    return { x: x / 10, y: y / 10 };
  });
}
