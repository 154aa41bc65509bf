import type { DocumentBody } from '@app/core/document/documentBody';
import type { Camera } from '@app/core/plot3d/camera/camera';
import { createPlot3dContent } from '@app/core/plot3d/test/createPlot3dContent';
import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { test } from './fixtures';

/** From the front, the saddle's two yellow peaks are at the left and right of the canvas. */
const FRONT_CAMERA: Camera = { yaw: -90, pitch: 20, zoom: 1, projection: 'orthographic' };
const SADDLE: DocumentBody = {
  type: '3d',
  content: createPlot3dContent({ sources: ['z=x^2-y^2'], settings: { resolution: 30 } }),
  view: FRONT_CAMERA,
};
/** 200 px turn the figure by 90°, which brings both peaks to the centre. */
const QUARTER_TURN = [
  { x: 280, y: 300 },
  { x: 80, y: 300 },
];
const COLUMN_NAMES = ['left', 'center', 'right'];

function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^3D figure/ });
}

function getWebGlCanvas(page: Page) {
  return getCanvas(page).frameLocator('iframe').locator('canvas').first();
}

function getCard(page: Page) {
  return page.getByRole('button', { name: /, 3D, / });
}

/** The columns of the picture's central square in which the top colour of the colour map appears. */
async function findPeakColumns(picture: Locator) {
  const { width, height, data } = PNG.sync.read(await picture.screenshot());
  const columnWidth = Math.min(width, height) / 3;
  const columns = new Set<string | undefined>();
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [red, green, blue] = [data[4 * pixel], data[4 * pixel + 1], data[4 * pixel + 2]];
    const isYellow = red >= green && green > 3 * blue;
    if (isYellow) {
      columns.add(COLUMN_NAMES[1 + Math.round(((pixel % width) - width / 2) / columnWidth)]);
    }
  }
  return COLUMN_NAMES.filter((name) => columns.has(name));
}

function expectPeaks(picture: Locator, columnNames: string[]) {
  return expect.poll(() => findPeakColumns(picture)).toEqual(columnNames);
}

test('acceptance check 8: a drag rotates the saddle, and reopening keeps the rotation', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(SADDLE);
  await expectPeaks(getCanvas(page), ['left', 'right']);

  await touchscreen.dragFingers(QUARTER_TURN);
  await expectPeaks(getCanvas(page), ['center']);
  await page.getByRole('button', { name: 'Back' }).tap();
  await getCard(page).tap();

  await expectPeaks(getCanvas(page), ['center']);
});

test('the Library shows a thumbnail of the surface', async ({ page, openDocument }) => {
  await openDocument(SADDLE);

  await page.getByRole('button', { name: 'Back' }).tap();

  await expectPeaks(getCard(page).locator('img'), ['left', 'right']);
});

test('the figure returns after the WebGL context is lost', async ({ page, openDocument }) => {
  await openDocument(SADDLE);

  await getWebGlCanvas(page).evaluate(
    (canvas: HTMLCanvasElement) =>
      new Promise((resolve) => {
        canvas.addEventListener('webglcontextlost', () => requestAnimationFrame(resolve));
        canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
      }),
  );

  await expectPeaks(getCanvas(page), ['left', 'right']);
});

test('the editor explains when WebGL is unavailable', async ({ page, openDocument }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openDocument(SADDLE);

  await expect(page.getByText('3D graphics aren’t available')).toBeVisible();
});

test('the 3D page makes no network request', async ({ page, openDocument }) => {
  const attempts: string[] = [];
  page.on('request', (request) => request.frame().parentFrame() && attempts.push(request.url()));
  // A request that the page's policy blocks is reported only on the console.
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && attempts.push(message.text()),
  );

  await openDocument(SADDLE);
  await expectPeaks(getCanvas(page), ['left', 'right']);

  expect(attempts).toEqual([]);
});
