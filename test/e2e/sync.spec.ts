import { expect, type Page } from '@playwright/test';
import { createGraphBody } from '../support/graphBody';
import { runInFreshInstall, test as singleDeviceTest } from './fixtures';
import { openTab, restorePurchase, startTrial, tapButtons } from './membershipSteps';

function getCard(page: Page, badge: string, title = 'Lesson') {
  return page.getByRole('button', { name: `${title}, Graph` }).filter({ hasText: badge });
}

/** Reconnecting makes the device sync at once. */
async function restoreConnection(page: Page) {
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

async function editOffline(page: Page, source: string) {
  await page.context().setOffline(true);
  await getCard(page, 'Synced').tap();
  await page.getByRole('button', { name: /^Edit expression 1/ }).tap();
  await page.getByRole('textbox', { name: 'Expression 1' }).fill(source);
  await tapButtons(page, 'Back');
  await expect(getCard(page, 'Pending')).toBeVisible();
}

/** `page` and `tablet` are two installs that share a member's graph through the real server. */
const test = singleDeviceTest.extend<{ tablet: Page }>({
  tablet: async ({ browser, page, openDocument }, runTest) => {
    await openDocument(createGraphBody(['y=x']), 'Lesson');
    await tapButtons(page, 'Back');
    const storeAccount = await startTrial(page);
    await openTab(page, 'Library');
    await getCard(page, 'Synced').waitFor();

    const tablet = await browser.newPage();
    await runInFreshInstall(tablet, async () => {
      await restorePurchase(tablet, storeAccount);
      await openTab(tablet, 'Library');
      await getCard(tablet, 'Synced').waitFor();
      await runTest(tablet);
    });
    await tablet.close();
  },
});

test.slow();

test('acceptance check 11: an offline edit is pending, and synced after reconnecting', async ({
  page,
  tablet,
}) => {
  await editOffline(page, 'y=2x');

  await restoreConnection(page);

  await expect(getCard(page, 'Synced')).toBeVisible();
  await restoreConnection(tablet);
  await getCard(tablet, 'Synced').tap();
  await expect(tablet.getByRole('button', { name: /^Edit expression 1.*y=2x/ })).toBeVisible();
});

test('acceptance check 12: edits on two devices open a dialog with three choices', async ({
  page,
  tablet,
}) => {
  await editOffline(page, 'y=2x');
  await editOffline(tablet, 'y=3x');

  await restoreConnection(tablet);
  await getCard(tablet, 'Synced').waitFor();
  await restoreConnection(page);

  await expect(page.getByRole('button', { name: /^Keep / })).toHaveText([
    'Keep mine',
    'Keep cloud',
    'Keep both',
  ]);
  const previews = page.getByRole('img', { name: /^(Mine|Cloud): Lesson/ });
  await expect(previews.getByTestId('thumbnail')).toHaveCount(2);
});
