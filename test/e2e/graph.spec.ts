import { CONTENT_COLORS } from '@app/core/scene/sceneTheme';
import { expect, type Page } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { test } from './fixtures';

function getCurve(page: Page, color: string = CONTENT_COLORS.blue.color) {
  return page.getByTestId('canvas').locator(`path[stroke="${color}"]`);
}

async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).tap();
}

async function dragSliderToMax(page: Page, touchscreen) {
  const { x, y, width, height } = await page
    .getByRole('slider', { name: 'Slider a' })
    .boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await touchscreen.dragFingers([start, { ...start, x: x + width }]);
}

test('the math keyboard types a curve', async ({ page, openDocument }) => {
  await openDocument(createGraphBody([]));

  await tapButtons(page, 'Add expression', 'y', 'Equals', 'a', 'sin', 'x', 'Move left', '2');

  await expect(page.getByRole('textbox')).toHaveValue('y=a*sin(2x)');
  await expect(getCurve(page)).toBeVisible();
});

test('a hardware keyboard and the math keyboard share the caret', async ({
  page,
  openDocument,
}) => {
  await openDocument(createGraphBody(['y=x']));
  await tapButtons(page, /^Edit expression 1/);

  await page.keyboard.press('ArrowLeft');
  await tapButtons(page, '3');
  await page.keyboard.type('-2');

  await expect(page.getByRole('textbox')).toHaveValue('y=3-2x');
});

test('dragging a slider changes its value', async ({ page, openDocument, touchscreen }) => {
  await openDocument(createGraphBody(['2a']));

  await dragSliderToMax(page, touchscreen);

  await expect(page.getByText('= 10', { exact: true })).toBeVisible();
});

test('one undo reverts a whole slider drag', async ({ page, openDocument, touchscreen }) => {
  await openDocument(createGraphBody(['y=ax']));
  await dragSliderToMax(page, touchscreen);

  await tapButtons(page, 'Undo');

  await expect(page.getByRole('slider', { name: 'Slider a' })).toHaveAttribute(
    'aria-valuetext',
    '1.0',
  );
});

test('a slider keeps playing on another tab', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['y=a*sin(x)']));
  await tapButtons(page, 'Play a');

  await page.getByRole('tab', { name: 'Table' }).tap();

  const pathData = await getCurve(page).getAttribute('d');
  await expect(getCurve(page)).not.toHaveAttribute('d', pathData);
});

test('the row menu changes the colour of a curve', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['y=x']));
  await tapButtons(page, 'Options for expression 1');

  await page.getByRole('radio', { name: 'Green' }).tap();

  await expect(getCurve(page, CONTENT_COLORS.green.color)).toBeAttached();
});

test('a letter typed in a range gets a slider', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['(cos t, sin t)']));

  await tapButtons(page, 't to: 2π', 'b', 'Enter');

  await expect(page.getByRole('slider', { name: 'Slider b' })).toBeVisible();
});

test('Enter moves down the table and keeps the cell above the keyboard', async ({
  page,
  openDocument,
}) => {
  await openDocument(createGraphBody([]));
  await page.getByRole('tab', { name: 'Table' }).tap();

  await tapButtons(page, 'Row 4 y: blank', 'Enter', 'Enter', 'Enter');

  await expect(page.getByRole('textbox', { name: 'Row 6 x' })).toBeInViewport({ ratio: 1 });
});
