import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { expect, type Page } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { test, toPagePoint } from './fixtures';

function getPagePoint(page: Page, x: number, y: number) {
  return toPagePoint(page, DEFAULT_PLANE_VIEW, { x, y });
}

function getCallout(page: Page) {
  return page.getByRole('status', { name: /\(.+, .+\)$/ });
}

test('a tap on a corner of two regions reads it', async ({ page, openDocument, touchscreen }) => {
  await openDocument(createGraphBody(['2x+y<=10', 'x+3y<=15']));

  await touchscreen.tapPoint(await getPagePoint(page, 3.1, 3.8));

  await expect(getCallout(page)).toHaveAccessibleName('Intersection (3, 4)');
});

test.describe('with the maximum of a sine wave selected', () => {
  test.beforeEach(async ({ page, openDocument, touchscreen }) => {
    await openDocument(createGraphBody(['y=2sin(x)']));
    await touchscreen.tapPoint(await getPagePoint(page, 1.6, 2));
    await expect(getCallout(page)).toHaveAccessibleName('Maximum (π/2, 2)');
  });

  test('a slide along the curve traces it', async ({ page, touchscreen }) => {
    await touchscreen.dragFingers([
      await getPagePoint(page, 1.6, 2),
      await getPagePoint(page, -1, -1),
    ]);

    await expect(getCallout(page)).toHaveText('(−1, −1.68294)');
  });

  test('the callout stays on screen at the edge of the canvas', async ({ page, touchscreen }) => {
    await touchscreen.dragFingers([
      await getPagePoint(page, 1.6, 2),
      await getPagePoint(page, 5.3, -1),
    ]);

    await expect(page.getByRole('status', { name: /^\(5\.3, / })).toBeInViewport({ ratio: 1 });
  });

  test('a drag away from the curve pans, and the callout follows', async ({
    page,
    touchscreen,
  }) => {
    const { y: initialY } = await getCallout(page).boundingBox();

    await touchscreen.dragFingers([
      await getPagePoint(page, -2, 5),
      await getPagePoint(page, -2, 3),
    ]);

    await expect
      .poll(async () => (await getCallout(page).boundingBox()).y - initialY)
      .toBeCloseTo(2 * DEFAULT_PLANE_VIEW.scaleY, 0);
  });
});
