import { expect, type Page } from '@playwright/test';
import { runInFreshInstall, test as singleDeviceTest } from './fixtures';
import { openTab, restorePurchase, startTrial, tapButtons } from './membershipSteps';

const test = singleDeviceTest.extend<{ newDevice: Page }>({
  newDevice: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runInFreshInstall(page, () => runTest(page));
    await page.close();
  },
});

async function expireMembership(page: Page) {
  await tapButtons(page, 'Membership', 'Manage subscription', 'Expire');
  await page.getByRole('heading', { name: 'Membership expired' }).waitFor();
}

async function createRecoveryCode(page: Page) {
  await tapButtons(page, 'Create a recovery code', 'Create code');
  return page.getByText(/^([0-9A-F]{4}-?){8}$/).innerText();
}

test('a deferred purchase starts the membership once it is approved', async ({ page }) => {
  await openTab(page, 'Settings');
  await tapButtons(page, 'Membership');
  await page.getByRole('radio', { name: 'Lifetime' }).tap();
  await tapButtons(page, 'Buy for £39.99', 'Defer', 'OK');

  await tapButtons(page, 'Manage subscription', 'Approve');

  await expect(page.getByRole('heading', { name: 'Lifetime member' })).toBeVisible();
});

test('restoring a purchase brings the membership to a new device', async ({ page, newDevice }) => {
  const storeAccount = await startTrial(page);

  await restorePurchase(newDevice, storeAccount);

  await expect(newDevice.getByRole('button', { name: 'Membership' })).toContainText('Free trial');
});

test('an expired member is not offered a second trial', async ({ page }) => {
  await startTrial(page);

  await expireMembership(page);

  await expect(page.getByRole('button', { name: 'Subscribe for £2.99 / month' })).toBeVisible();
});

test('a recovery code gives a new device the cloud copies of a lapsed member', async ({
  page,
  newDevice,
}) => {
  await tapButtons(page, 'New');
  await page.getByRole('menuitem', { name: 'Whiteboard' }).tap();
  await tapButtons(page, 'Back');
  await startTrial(page);
  await page.getByText('1 document in the cloud').waitFor();
  await expireMembership(page);
  await tapButtons(page, 'Back');
  const recoveryCode = await createRecoveryCode(page);

  await openTab(newDevice, 'Settings');
  await tapButtons(newDevice, 'Enter a recovery code');
  await newDevice.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode.toLowerCase());
  await tapButtons(newDevice, 'Continue', 'Join and merge', 'OK', 'Download cloud copies', 'OK');

  await openTab(newDevice, 'Library');
  await expect(newDevice.getByText('Untitled board')).toBeVisible();
});

test('feedback written offline is sent after reconnecting', async ({ page, context }) => {
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Please add a protractor.');
  await tapButtons(page, 'Send');
  await page.getByText(/^Queued/).waitFor();

  await context.setOffline(false);

  await expect(page.getByText(/^Sent /)).toBeVisible();
});
