import { EXAMPLE_IDS } from '@app/core/examples/exampleCatalog';
import { expect } from '@playwright/test';
import { test } from './fixtures';

test.beforeEach(({ page }) => page.getByRole('button', { name: 'Explore examples' }).tap());

test('the gallery draws a thumbnail of every example', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(page.getByTestId('thumbnail')).toHaveCount(EXAMPLE_IDS.length, { timeout: 30_000 });
});

test('saving a changed example opens the copy as a document', async ({ page }) => {
  await page.getByRole('button', { name: /^Sine waves/ }).tap();
  await page.getByLabel('Slider a').tap();

  await page.getByRole('button', { name: 'Save a copy' }).tap();

  await expect(page.getByRole('button', { name: 'Save a copy' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Edit value of a' })).toContainText('0.0');
});
