import { expect } from '@playwright/test';
import { test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.getByRole('button', { name: 'New', exact: true }).tap();
  await page.getByText('Whiteboard', { exact: true }).last().tap();
  await page.getByLabel('Formula', { exact: true }).tap();
});

test('the keyboard and the palette build one formula, which the preview typesets', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Fraction' }).tap();
  await page.keyboard.type('1');
  await page.getByRole('button', { name: 'Next box' }).tap();
  await page.getByRole('button', { name: 'Square root' }).tap();
  await page.keyboard.type('2');

  await expect(page.getByRole('img', { name: 'Preview of \\frac{1}{\\sqrt{2}}' })).toBeVisible();
});

const SIZES_ABOVE_KEYBOARD = {
  'a small phone': { width: 320, height: 330 },
  'a phone in landscape': { width: 844, height: 180 },
};

test('the field, the preview and the palette fit above the keyboard', async ({ page }) => {
  await page.getByLabel('LaTeX').fill('\\frac{a}{b}');

  for (const [description, size] of Object.entries(SIZES_ABOVE_KEYBOARD)) {
    await test.step(description, async () => {
      await page.setViewportSize(size);

      await expect(page.getByLabel('LaTeX')).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('img', { name: 'Preview of' })).toBeInViewport({ ratio: 0.95 });
      await expect(page.getByRole('button', { name: 'Fraction' })).toBeInViewport({ ratio: 1 });
    });
  }
});
