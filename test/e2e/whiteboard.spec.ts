import { parseDocumentFile } from '@app/core/document/documentFile';
import { createTestLine, parsePoints, RED } from '@app/core/whiteboard/test/testItems';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { createGraphBody } from '../support/graphBody';
import { createWhiteboardBody } from '../support/whiteboardBody';
import { test } from './fixtures';
import { countPixels, downloadFromMenu } from './sharedFiles';

const BLACK_PIXEL = 0x111827;
const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

function tapControl(page: Page, name: string, role: 'button' | 'menuitem' = 'button') {
  return page.getByRole(role, { name, exact: true }).tap();
}

async function countInkPixelsInRow(page: Page, y: number) {
  return countPixels(
    await page.screenshot({ clip: { x: 0, y: y - 20, width: 390, height: 40 } }),
    BLACK_PIXEL,
  );
}

async function insertPhoto(page: Page) {
  const image = new PNG({ width: 2000, height: 500 });
  image.data.fill(200);
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Add to board');
  await tapControl(page, 'Choose a photo', 'menuitem');
  await (
    await fileChooser
  ).setFiles({ name: 'exercise.png', mimeType: 'image/png', buffer: PNG.sync.write(image) });
  await page.getByTestId('canvas').locator('image').waitFor();
}

/** Starts in the editor of the graph, and ends on a new board with that graph active. */
async function prepareLesson(page: Page) {
  await tapControl(page, 'Back');
  await tapControl(page, 'New');
  await tapControl(page, 'Whiteboard', 'menuitem');
  await insertPhoto(page);
  await tapControl(page, 'Formula');
  await page.getByLabel('LaTeX', { exact: true }).fill('\\frac{x^2-a}{x^2-3x+2}');
  await tapControl(page, 'Insert');
  await tapControl(page, 'Add to board');
  await tapControl(page, 'Live figure', 'menuitem');
  await tapControl(page, 'Rational function');
  await page.getByLabel('Slider a').waitFor();
  await tapControl(page, 'Pen');
}

test('a finger leaves ink where it moved', async ({ page, touchscreen, openDocument }) => {
  await openDocument(createWhiteboardBody());

  await touchscreen.dragFingers(parsePoints('50,300 350,300'));

  await expect.poll(() => countInkPixelsInRow(page, 300)).toBeGreaterThan(250);
});

test('a stylus draws a wider line under more pressure', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(createWhiteboardBody());
  await page.getByRole('radio', { name: 'Thick' }).tap();

  await touchscreen.dragPen(parsePoints('50,300 350,300'), 0.1);
  await touchscreen.dragPen(parsePoints('50,400 350,400'), 1);

  const lightPixelCount = await countInkPixelsInRow(page, 300);
  expect(lightPixelCount).toBeGreaterThan(0);
  await expect.poll(() => countInkPixelsInRow(page, 400)).toBeGreaterThan(2 * lightPixelCount);
});

test('a pinch whose second finger lands late zooms and adds no stroke', async ({
  page,
  touchscreen,
  openDocument,
}) => {
  await openDocument(createWhiteboardBody());

  await touchscreen.sendTouches('touchStart', parsePoints('130,400'));
  await touchscreen.sendTouches('touchMove', parsePoints('150,400'));
  await touchscreen.dragFingers(parsePoints('150,400 100,400'), parsePoints('250,400 300,400'));

  await expect(page.getByText('200%')).toBeVisible();
  await expect(page.getByLabel('Empty whiteboard')).toBeVisible();
});

test('a shared image shows a board that is 200,000 units wide', async ({ page, openDocument }) => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    createTestLine(`line-${index}`, 2000 * (index % 100), 2000 * Math.floor(index / 100), {
      color: RED,
    }),
  );
  await openDocument(createWhiteboardBody(items));

  const { data } = PNG.sync.read(await downloadFromMenu(page, 'Share as image'));

  const reddishPixels = data.filter(
    (red, offset) => offset % 4 === 0 && red - data[offset + 1] > 30,
  );
  expect(reddishPixels.length).toBeGreaterThanOrEqual(items.length);
});

for (const [deviceName, viewport] of Object.entries(WINDOW_SIZES)) {
  test(`lesson 13 on a ${deviceName}: a presented slider changes the graph under the ink, and the file has it all`, async ({
    page,
    touchscreen,
    openDocument,
  }) => {
    await page.setViewportSize(viewport);
    await openDocument(createGraphBody(['y=(x^2-a)/(x^2-3x+2)']), 'Rational function');
    await prepareLesson(page);
    const card = await page.getByLabel('Slider a').boundingBox();
    await touchscreen.dragFingers([
      { x: card.x, y: card.y - 120 },
      { x: card.x + 60, y: card.y - 80 },
    ]);
    await tapControl(page, 'Document menu');
    await tapControl(page, 'Present', 'menuitem');
    const curve = page.getByTestId('canvas').locator('path[stroke="#2563EB"]').first();
    const initialPathData = await curve.getAttribute('d');

    await page.getByLabel('Slider a').tap();
    await expect(curve).not.toHaveAttribute('d', initialPathData);
    await tapControl(page, 'Stop presenting');
    const file = parseDocumentFile(
      String(await downloadFromMenu(page, 'Share as file', 'Editable file')),
    );

    expect(file.value.assetUris.size).toBe(1);
    expect(file.value.body.content.items).toMatchObject([
      { kind: 'photo' },
      { kind: 'formula' },
      { kind: 'planeFigure', content: { parameters: [{ name: 'a', value: 0 }] } },
      { kind: 'stroke' },
    ]);
  });
}
