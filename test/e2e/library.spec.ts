import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { createTestText } from '@app/core/whiteboard/test/testItems';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { countPixels, downloadFromMenu } from './sharedFiles';

const { graph, whiteboard } = EMPTY_BODIES;
const { expressions } = createGraphContent(['y=x^2-3']);
const PARABOLA = { ...graph, content: { ...graph.content, expressions } };
const LIGHT_CURVE_COLOR = 0x2563eb;
const DARK_CURVE_COLOR = 0x7aa7ff;
const MIN_CURVE_PIXEL_COUNT = 500;

test('a new document is still listed after a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'New' }).tap();
  await page.getByRole('menuitem', { name: 'Whiteboard' }).tap();
  await page.getByTestId('canvas').waitFor();

  await page.reload();

  await expect(page.getByText('Untitled board')).toBeVisible();
});

test('a long press opens the menu of a card', async ({ page, openDocument, touchscreen }) => {
  await openDocument(PARABOLA, 'Parabola');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  const card = page.getByRole('button', { name: /^Parabola,/ });
  const { x, y } = await card.boundingBox();
  const menuItem = page.getByRole('menuitem', { name: 'Duplicate' });

  await touchscreen.sendTouches('touchStart', [{ x: x + 40, y: y + 40 }]);
  await menuItem.waitFor();
  await touchscreen.sendTouches('touchEnd', []);
  await menuItem.tap();

  await expect(page.getByRole('button', { name: /^Parabola copy,/ })).toBeVisible();
});

for (const [colorScheme, curveColor] of [
  ['light', LIGHT_CURVE_COLOR],
  ['dark', DARK_CURVE_COLOR],
] as const) {
  test(`a thumbnail shows the curve in the ${colorScheme} theme`, async ({
    page,
    openDocument,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openDocument(PARABOLA);

    await page.getByRole('button', { name: 'Back', exact: true }).tap();

    const dataUri = await page.getByTestId('thumbnail').locator('img').getAttribute('src');
    const png = Buffer.from(dataUri.split(',')[1], 'base64');
    expect(countPixels(png, curveColor)).toBeGreaterThan(MIN_CURVE_PIXEL_COUNT);
  });
}

test('a shared image shows the curve', async ({ page, openDocument }) => {
  await openDocument(PARABOLA);

  const png = await downloadFromMenu(page, 'Share as image');

  expect(countPixels(png, LIGHT_CURVE_COLOR)).toBeGreaterThan(MIN_CURVE_PIXEL_COUNT);
});

test('an XML parser reads the text of a shared SVG unchanged', async ({ page, openDocument }) => {
  const text = `a<b & "f'(x)" </text>`;
  const items = [createTestText({ text })];
  await openDocument({ ...whiteboard, content: { ...whiteboard.content, items } });

  const svg = await downloadFromMenu(page, 'Share as file', 'SVG');

  const parsedText = await page.evaluate(
    (markup) =>
      new DOMParser().parseFromString(markup, 'image/svg+xml').documentElement.textContent,
    svg.toString(),
  );
  expect(parsedText.trim()).toBe(text);
});
