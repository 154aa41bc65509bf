import { DEFAULT_FIT_SETTINGS } from '@app/core/graph/regression/fitSettings';
import { createPlottedTable } from '@app/core/graph/table/test/createTable';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { CONTENT_COLORS } from '@app/core/scene/sceneTheme';
import { expect } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { HOOKES_LAW_CELLS } from '../support/hookesLaw';
import { test, toPagePoint } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('pasted readings give the spring constant', async ({ page }) => {
  await page.evaluate((text) => navigator.clipboard.writeText(text), HOOKES_LAW_CELLS);
  await page.getByRole('button', { name: 'New', exact: true }).tap();
  await page.getByRole('menuitem', { name: 'Graph' }).tap();
  await page.getByRole('tab', { name: 'Table' }).tap();

  await page.getByRole('button', { name: 'Paste' }).tap();
  await page.getByRole('button', { name: 'Axes and grid' }).tap();
  await page.getByLabel('x axis name').fill('Extension (m)');
  await page.getByLabel('y axis name').fill('Force (N)');
  await page.getByRole('button', { name: 'Close', exact: true }).tap();
  await page.getByRole('radio', { name: 'Linear' }).tap();

  await expect(page.getByTestId('canvas')).toContainText(
    /Extension \(m\).*Force \(N\).*y = 25\.2481x − 0\.0174.*R² = 0\.998382/,
  );
});

test('the fit follows a point while it is dragged', async ({ page, openDocument, touchscreen }) => {
  const table = { ...createPlottedTable([-2, -1], [0, 1], [2, 0]), fit: DEFAULT_FIT_SETTINGS };
  await openDocument(createGraphBody([], { table }));
  await page.getByRole('tab', { name: 'Table' }).tap();
  const start = await toPagePoint(page, DEFAULT_PLANE_VIEW, { x: 2, y: 0 });
  const end = await toPagePoint(page, DEFAULT_PLANE_VIEW, { x: 2, y: 3 });

  await touchscreen.sendTouches('touchStart', [start]);
  await touchscreen.sendTouches('touchMove', [end]);

  await expect(page.getByLabel('Best fit: y = x + 1, R² = 1.000000')).toBeVisible();
});

test('a playing table shows only some of its ten points', async ({ page, openDocument }) => {
  const pairs = Array.from({ length: 10 }, (_pair, index) => [index - 5, 1] as const);
  await openDocument(createGraphBody([], { table: createPlottedTable(...pairs) }));
  await page.getByRole('tab', { name: 'Table' }).tap();
  const dots = page.getByTestId('canvas').locator(`path[fill="${CONTENT_COLORS.purple.color}"]`);

  await page.getByRole('button', { name: 'Play the table' }).tap();

  // Each dot is one subpath.
  await expect(dots).toHaveAttribute('d', /^(M[^M]+){2,9}$/);
});
