import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

/** `color` is 0xRRGGBB. */
export function countPixels(png: Buffer, color: number) {
  const { data, width, height } = PNG.sync.read(png);
  const colors = Array.from({ length: width * height }, (_, index) =>
    data.readUIntBE(4 * index, 3),
  );
  return colors.filter((pixelColor) => pixelColor === color).length;
}

/** Taps `itemNames` in turn in the editor's menu, and returns the file that the preview shares. */
export async function downloadFromMenu(page: Page, ...itemNames: string[]) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Document menu' }).tap();
  for (const name of itemNames) await page.getByRole('menuitem', { name }).tap();
  return readFile(await (await download).path());
}
