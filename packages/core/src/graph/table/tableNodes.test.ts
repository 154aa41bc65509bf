import { createViewport } from '../../plot/test/plotFixtures';
import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { DEFAULT_FIT_SETTINGS } from '../regression/fitSettings';
import { evaluateTable } from './evaluateTable';
import { buildResidualPlotNodes } from './residualPlot';
import { buildTableNodes } from './tableNodes';
import { createPlottedTable } from './test/createTable';

/** The best line is y = x/2 + 1. */
const FITTED_TABLE = { ...createPlottedTable([1, 1], [2, 3], [3, 2]), fit: DEFAULT_FIT_SETTINGS };

/** The origin is at (2000, 2000) in path units, and one world unit is 200 of them. */
function buildNodes(table, overrides = {}) {
  const options = { viewport: createViewport(), quality: 'rest', theme: LIGHT_SCENE_THEME };
  return buildTableNodes(table, evaluateTable(table, overrides), options);
}

function findPathData(table, nodeId) {
  return buildNodes(table).find(({ id }) => id === nodeId).pathData;
}

test('a table that is not plotted draws neither points nor fit', () => {
  expect(buildNodes({ ...FITTED_TABLE, isPlotted: false })).toEqual([]);
});

test('the points share one path', () => {
  expect(findPathData(FITTED_TABLE, 'table:points').match(/M/g)).toHaveLength(3);
});

test('the connecting line skips a row with a blank cell', () => {
  const table = { ...createPlottedTable([0, 0], [1, null], [2, 3]), isConnected: true };

  expect(findPathData(table, 'table:line')).toBe('M2000 2000L2400 1400');
});

test('a residual runs from each point to the curve', () => {
  const table = { ...FITTED_TABLE, fit: { ...DEFAULT_FIT_SETTINGS, isShowingResiduals: true } };

  expect(findPathData(table, 'table:residuals')).toBe(
    'M2200 1800L2200 1700M2400 1400L2400 1600M2600 1600L2600 1500',
  );
});

test('the fit is labelled with its equation and R²', () => {
  const textNodes = buildNodes(FITTED_TABLE).filter(({ kind }) => kind === 'text');

  expect(textNodes.map(({ text }) => text)).toEqual(['y = 0.5x + 1', 'R² = 0.250000']);
});

test('a slider animation reuses the nodes', () => {
  expect(buildNodes(FITTED_TABLE, { a: 1 })).toBe(buildNodes(FITTED_TABLE, { a: 2 }));
});

test('the residual plot puts the largest residual at its top margin', () => {
  const { fit, points } = evaluateTable(FITTED_TABLE, {});

  const [, dots] = buildResidualPlotNodes(
    fit,
    points,
    { width: 200, height: 100 },
    LIGHT_SCENE_THEME,
  );

  expect([...dots.pathData.matchAll(/M\d+ (\d+)/g)].map(([, y]) => y / 10)).toEqual([70, 10, 70]);
});
