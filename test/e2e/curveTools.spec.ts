import { setSumMethod } from '@app/core/plane/curveTools/curveToolEdits';
import {
  createAreaContent,
  createToolContent,
  setSliders,
} from '@app/core/plane/curveTools/test/toolContent';
import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { expect, type Page } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { test, toPagePoint } from './fixtures';

function getCanvas(page: Page) {
  return page.getByTestId('canvas');
}

async function chooseFromRowMenu(page: Page, name: string) {
  await page.getByRole('button', { name: 'Options for expression 1' }).tap();
  await page.getByRole('menuitem', { name }).tap();
}

async function typeSliderValue(page: Page, name: string, text: string) {
  await page.getByRole('button', { name: `Edit value of ${name}` }).tap();
  await page.getByRole('textbox', { name: 'Value' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).tap();
}

test('Transform stretches and moves a parabola', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['y=x^2']));
  await chooseFromRowMenu(page, 'Transform');

  await typeSliderValue(page, 'h_1', '2');
  await page.getByRole('tab', { name: 'Stretch' }).tap();
  await typeSliderValue(page, 'a_1', '3');

  await expect(getCanvas(page)).toContainText('y = 3(x − 2)²');
});

test('a tangent is dragged along the curve', async ({ page, openDocument, touchscreen }) => {
  const content = setSliders(createToolContent(['f(x)=x^2'], ['tangent']), { p: -1 });
  await openDocument(createGraphBody([], content));

  await touchscreen.dragFingers([
    await toPagePoint(page, DEFAULT_PLANE_VIEW, { x: -1, y: 1 }),
    await toPagePoint(page, DEFAULT_PLANE_VIEW, { x: 1, y: 1 }),
  ]);

  await expect(page.getByRole('button', { name: 'Tangent: Slope = 2', exact: true })).toBeVisible();
});

test('a bound is typed on the math keyboard', async ({ page, openDocument }) => {
  await openDocument(createGraphBody([], createAreaContent(['f(x)=x^2'], '0', '1')));
  await page.getByRole('button', { name: /^Area/ }).tap();

  await page.getByRole('button', { name: 'x to: 1' }).tap();
  await page.getByRole('button', { name: '2', exact: true }).tap();

  await expect(getCanvas(page)).toContainText('Area = 8/3');
});

test('a Riemann sum is chosen for a new area', async ({ page, openDocument }) => {
  await openDocument(createGraphBody(['f(x)=x^2']));
  await chooseFromRowMenu(page, 'Area');

  await page.getByRole('radio', { name: 'Midpoint' }).tap();

  await expect(getCanvas(page)).toContainText('Midpoint sum (n = 4): 2.625');
});

test('the slider n refines a sum', async ({ page, openDocument, touchscreen }) => {
  const content = setSumMethod(createAreaContent(['f(x)=x^2'], '0', '2'), 'row0', 'left');
  await openDocument(createGraphBody([], content));
  await page.getByRole('button', { name: /^Area/ }).tap();
  const { x, y, width } = await page.getByRole('slider', { name: 'Slider n' }).boundingBox();

  await touchscreen.dragFingers([
    { x: x + 20, y: y + 20 },
    { x: x + width + 20, y: y + 20 },
  ]);

  await expect(getCanvas(page)).toContainText('Left sum (n = 50): 2.5872');
});
