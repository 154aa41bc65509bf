import type { DocumentBody } from '@app/core/document/documentBody';
import { addVectors, type Point } from '@app/core/math/vector';
import { toScreenPoint, type View2d } from '@app/core/math/viewport';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { importDocument } from './importDocument';
import { createTouchscreen } from './touch';

/** Starts `runTest` in the Library of a fresh install, and fails it on an uncaught error. */
export async function runInFreshInstall(page: Page, runTest: (page: Page) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  // Under PREVIEW_URL, a saved source file must not reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto('/');
  await runTest(page);
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<{
  touchscreen: Awaited<ReturnType<typeof createTouchscreen>>;
  openDocument: (body: DocumentBody, title?: string) => Promise<void>;
}>({
  page: ({ page }, runTest) => runInFreshInstall(page, runTest),
  touchscreen: async ({ page }, runTest) => runTest(await createTouchscreen(page)),
  openDocument: ({ page }, runTest) => runTest((body, title) => importDocument(page, body, title)),
});

/** Returns the page position of `worldPoint` on a canvas that shows `view`. */
export async function toPagePoint(page: Page, view: View2d, worldPoint: Point) {
  const { x, y, width, height } = await page.getByTestId('canvas').boundingBox();
  return addVectors({ x, y }, toScreenPoint({ ...view, width, height }, worldPoint));
}
