import { parseDocumentFile } from '@app/core/document/documentFile';
import { createTestLine, parsePoints, RED } from '@app/core/whiteboard/test/testItems';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { createGraphBody } from '../support/graphBody';
import { createWhiteboardBody } from '../support/whiteboardBody';
import { test } from './fixtures';
import { countPixels, downloadFromMenu } from './sharedFiles';
import { createTouchscreen } from './touch';

const BLACK_PIXEL = 0x111827;
const GRAPH_BODY = createGraphBody(['y=(x^2-a)/(x^2-3x+2)']);
const GRAPH_TITLE = 'Rational function';
const LATEX = '\\frac{x^2-a}{x^2-3x+2}';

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

/** Starts in the editor of the graph, and ends on a new board with ink over that graph. */
async function createLessonBoard(page: Page) {
  await tapControl(page, 'Back');
  await tapControl(page, 'New');
  await tapControl(page, 'Whiteboard', 'menuitem');
  await insertPhoto(page);
  await tapControl(page, 'Formula');
  await page.getByLabel('LaTeX', { exact: true }).fill(LATEX);
  await tapControl(page, 'Insert');
  await tapControl(page, 'Add to board');
  await tapControl(page, 'Live figure', 'menuitem');
  await tapControl(page, GRAPH_TITLE);
  const slider = await page.getByLabel('Slider a').boundingBox();
  await tapControl(page, 'Pen');
  const touchscreen = await createTouchscreen(page);
  await touchscreen.dragFingers([
    { x: slider.x, y: slider.y - 120 },
    { x: slider.x + 60, y: slider.y - 80 },
  ]);
}

/** A tap on the middle of the slider sets it to 0. */
async function moveSliderWhilePresenting(page: Page) {
  await tapControl(page, 'Document menu');
  await tapControl(page, 'Present', 'menuitem');
  await page.getByLabel('Slider a').tap();
  await tapControl(page, 'Stop presenting');
}

function getCurvePathData(page: Page) {
  return page.getByTestId('canvas').locator('path[stroke="#2563EB"]').first().getAttribute('d');
}

/** The preview prints from a hidden frame. Returns the HTML of that frame. */
async function sharePdf(page: Page) {
  await tapControl(page, 'Document menu');
  await tapControl(page, 'Share as file', 'menuitem');
  await page.getByRole('menuitem', { name: 'PDF' }).tap();
  return page.locator('iframe[title="pdf"]').getAttribute('srcdoc');
}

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

test('a shared image shows a board that is 190,000 units wide', async ({ page, openDocument }) => {
  const items = Array.from({ length: 400 }, (_, index) =>
    createTestLine(`line-${index}`, 10_000 * (index % 20), 10_000 * Math.floor(index / 20), {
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

test('on a phone: the PDF has the photo, the formula and the changed graph', async ({
  page,
  openDocument,
}) => {
  await openDocument(GRAPH_BODY, GRAPH_TITLE);
  await createLessonBoard(page);
  const initialPathData = await getCurvePathData(page);
  await moveSliderWhilePresenting(page);

  const html = await sharePdf(page);

  expect(html).toContain('data:image/jpeg');
  expect(html).toContain(convertLatex(LATEX).paths[0].pathData);
  expect(html).toContain(await getCurvePathData(page));
  expect(html).not.toContain(initialPathData);
});

test('on a tablet: the editable file has every item and the changed slider', async ({
  page,
  openDocument,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openDocument(GRAPH_BODY, GRAPH_TITLE);
  await createLessonBoard(page);
  await moveSliderWhilePresenting(page);

  const fileText = String(await downloadFromMenu(page, 'Share as file', 'Editable file'));

  const { assetUris, body } = parseDocumentFile(fileText).value;
  expect(assetUris.size).toBe(1);
  expect(body.content.items).toMatchObject([
    { kind: 'photo' },
    { kind: 'formula' },
    { kind: 'planeFigure', content: { parameters: [{ name: 'a', value: 0 }] } },
    { kind: 'stroke' },
  ]);
});
