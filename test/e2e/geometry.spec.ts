import type { Coordinates } from '@app/core/geometry/test/testEditor';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { expect, type Page } from '@playwright/test';
import { createGeometryDocument, TRIANGLE_TAPS } from '../support/geometry';
import { test as baseTest, toPagePoint } from './fixtures';

function getPagePoint(page: Page, [x, y]: Coordinates) {
  return toPagePoint(page, DEFAULT_PLANE_VIEW, { x, y });
}

function tapControl(page: Page, role: 'button' | 'radio' | 'tab' | 'switch', name: string) {
  return page.getByRole(role, { name, exact: true }).tap();
}

const test = baseTest.extend<{ tapPoints: (...taps: readonly Coordinates[]) => Promise<void> }>({
  tapPoints: ({ page, touchscreen }, runTest) =>
    runTest(async (...taps) => {
      for (const tap of taps) await touchscreen.tapPoint(await getPagePoint(page, tap));
    }),
});

test('the panel and the magnifier follow a vertex while the finger is down', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(
    createGeometryDocument((editor) => editor.applyTool('polygon', ...TRIANGLE_TAPS)),
  );
  await tapControl(page, 'tab', 'Measurements');

  await touchscreen.sendTouches('touchStart', [await getPagePoint(page, [0, 3])]);
  await touchscreen.sendTouches('touchMove', [await getPagePoint(page, [-2.9, 1.1])]);

  await expect(page.getByRole('button', { name: 'AB: 2.00' })).toBeVisible();
  await expect(page.getByTestId('magnifier')).toHaveText('(−3.00, 1.00)');
});

test('a force is built with the math keyboard', async ({ page, tapPoints, openDocument }) => {
  await openDocument(createGeometryDocument());
  await tapControl(page, 'radio', 'Forces');
  await tapControl(page, 'radio', 'Force');

  await tapPoints([0, 2]);
  for (const name of ['4', 'Times', '9', 'Name: F1', 'Insert W', 'Add to figure']) {
    await tapControl(page, 'button', name);
  }
  await tapControl(page, 'tab', 'Measurements');

  await expect(page.getByRole('button', { name: 'W: 36.00 N at 270.0°' })).toBeVisible();
});

test('Check relation confirms the midpoint theorem', async ({ page, tapPoints, openDocument }) => {
  await openDocument(
    createGeometryDocument((editor) => {
      editor.applyTool('polygon', ...TRIANGLE_TAPS);
      editor.applyTool('midpoint', [-1.5, 1], [2, 1]);
      editor.applyTool('segment', [-1.5, 1], [2, 1]);
    }),
  );
  await tapControl(page, 'radio', 'Measure');
  await tapControl(page, 'radio', 'Check relation');

  await tapPoints([0.2, 1], [0.2, -1]);

  await expect(page.getByText(/DE and BC are parallel\s*True wherever you drag/)).toBeVisible();
});

test('an animated point leaves a trace', async ({ page, tapPoints, openDocument }) => {
  await openDocument(
    createGeometryDocument((editor) => {
      editor.applyTool('circle', [0, 0], [3, 0]);
      editor.applyTool('point', [0, 3]);
    }),
  );
  await tapPoints([0, 3]);

  await tapControl(page, 'switch', 'Leave a trace');
  await tapControl(page, 'button', 'Animate along its path');

  await expect(page.getByRole('button', { name: 'Clear traces' })).toBeVisible();
});
