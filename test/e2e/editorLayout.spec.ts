import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { CONTENT_COLORS } from '@app/core/scene/sceneTheme';
import { expect, type Page } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { test, toPagePoint } from './fixtures';

function getCurveBox(page: Page) {
  const curve = page.getByTestId('canvas').locator(`path[stroke="${CONTENT_COLORS.blue.color}"]`);
  return curve.evaluate((path) => path.getBoundingClientRect().toJSON());
}

async function getCanvasHeight(page: Page) {
  return (await page.getByTestId('canvas').boundingBox()).height;
}

test('a curve fills the exposed space before a pan ends', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  // The canvas ends at x = 5.4, and the pan of 5 units brings the curve's start to 195 + 36 px.
  await openDocument(createGraphBody(['y=sqrt(x-6)']));

  await touchscreen.sendTouches('touchStart', [{ x: 280, y: 420 }]);
  for (const x of [220, 160, 100]) await touchscreen.sendTouches('touchMove', [{ x, y: 420 }]);

  await expect.poll(async () => (await getCurveBox(page)).left).toBeCloseTo(231, -1);
  expect((await getCurveBox(page)).right).toBeGreaterThan(389);
});

test('doubling the distance between two fingers doubles the size of a circle', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(createGraphBody(['x^2+y^2=1']));
  const { x, y } = await toPagePoint(page, DEFAULT_PLANE_VIEW, { x: 0, y: 0 });

  await touchscreen.dragFingers(
    [60, 120].map((distance) => ({ x: x - distance, y })),
    [60, 120].map((distance) => ({ x: x + distance, y })),
  );

  expect((await getCurveBox(page)).width).toBeCloseTo(4 * DEFAULT_PLANE_VIEW.scaleX, -1);
});

test('dragging the sheet down gives its space to the canvas', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(createGraphBody([]));
  const { x, y } = await page.getByRole('tab', { name: 'Table' }).boundingBox();

  await touchscreen.dragFingers([
    { x, y },
    { x, y: 830 },
  ]);

  await expect.poll(() => getCanvasHeight(page)).toBeGreaterThan(700);
});

test('typing continues after the device is rotated', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['y=x']));
  await page.getByRole('button', { name: /^Edit expression 1/ }).tap();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await page.getByTestId('canvas').boundingBox()).x).not.toBe(0);
  await page.getByRole('button', { name: '2', exact: true }).tap();

  await expect(page.getByRole('textbox')).toHaveValue('y=x2');
});

test('a dialog that shrinks keeps its focused field in view', async ({ page, openDocument }) => {
  await openDocument(createGraphBody([]));
  await page.getByRole('button', { name: 'Axes and grid' }).tap();
  await page.getByLabel('y axis name').tap();

  await page.setViewportSize({ width: 844, height: 180 });

  await expect(page.getByLabel('y axis name')).toBeInViewport({ ratio: 1 });
});

test('the laser pointer draws a trail that disappears after the finger lifts', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(createGraphBody([]));
  await page.getByRole('button', { name: 'Document menu' }).tap();
  await page.getByRole('menuitem', { name: 'Present' }).tap();
  await page.getByRole('button', { name: 'Laser pointer' }).tap();
  const trail = page.getByTestId('laser-trail').locator('path').first();

  await touchscreen.sendTouches('touchStart', [{ x: 100, y: 300 }]);
  await touchscreen.sendTouches('touchMove', [{ x: 200, y: 400 }]);
  await expect(trail).toBeAttached();
  await touchscreen.sendTouches('touchEnd', []);

  await expect(trail).not.toBeAttached();
});
