import { expect, type Page } from '@playwright/test';

/** Taps each button in turn. A dialog's button is the last of its name. */
export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().tap();
}

export function openTab(page: Page, name: 'Library' | 'Settings') {
  return page.getByRole('tab', { name }).tap();
}

/** Buys the subscription, which turns sync on, and ends in Settings. Returns the store account. */
export async function startTrial(page: Page) {
  await openTab(page, 'Settings');
  await tapButtons(page, 'Membership', 'Start free trial');
  const storeAccount = await page.getByRole('textbox', { name: 'Store account' }).inputValue();
  await tapButtons(page, 'Succeed');
  await expect(page.getByRole('heading', { name: 'You’re a member' })).toBeVisible();
  await tapButtons(page, 'OK', 'Back');
  return storeAccount;
}

/** Joins the library that `storeAccount` paid for, and ends in Settings. */
export async function restorePurchase(page: Page, storeAccount: string) {
  await openTab(page, 'Settings');
  await tapButtons(page, 'Membership', 'Restore purchases');
  await page.getByRole('textbox', { name: 'Store account' }).fill(storeAccount);
  await tapButtons(page, 'Restore', 'Join and merge', 'OK', 'Back');
}
