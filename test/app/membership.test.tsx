import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { screen } from '@testing-library/react-native';
import { createDocumentFileText } from '../support/documentFile';
import { chooseCardAction, findCard } from '../support/library';
import { createTestServices, pressControl, renderApp } from '../support/renderApp';
import { findHeading, openSettings, pressButtons, renderFullLibrary } from '../support/settings';

async function renderMembership(services = createTestServices()) {
  await renderApp(services);
  await openSettings();
  await pressControl('Membership');
  return services;
}

describe('the free limit', () => {
  test('blocks Duplicate, and says how to free a slot', async () => {
    await renderFullLibrary();

    await chooseCardAction('A', 'Duplicate');

    expect(await screen.findByText(/or delete 1 of your 5/)).toBeOnTheScreen();
  });

  test('blocks an import', async () => {
    const { filePicker, storage } = await renderFullLibrary();
    filePicker.setFile(createDocumentFileText(EMPTY_BODIES.graph));

    await pressButtons('Import a file', 'Go to Library');

    expect(await storage.documents.listDocuments()).toHaveLength(5);
  });

  test('ends with a purchase', async () => {
    await renderFullLibrary();
    await chooseCardAction('A', 'Duplicate');
    await pressButtons('Start free trial', 'OK', 'Go back');

    await chooseCardAction('A', 'Duplicate');

    expect(await findCard('A copy')).toBeOnTheScreen();
  });
});

test.each([
  ['cancel', 'Cancelled'],
  ['refuse', 'Payment refused'],
])('the payment choice %s shows "%s"', async (payment, expectedHeading) => {
  const { storeAnswers } = await renderMembership();
  storeAnswers.payment = payment;

  await pressControl('Start free trial');

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test('a subscriber who buys Lifetime is told to cancel the subscription', async () => {
  await renderMembership();
  await pressButtons('Start free trial', 'OK');

  await pressControl('Buy for £39.99');

  expect(await screen.findByText(/doesn’t end by itself/)).toBeOnTheScreen();
});

test('plans that failed to load can be loaded again', async () => {
  const services = createTestServices();
  const failure = { ok: false, error: { code: 'store-unavailable' } };
  jest.spyOn(services.storeClient, 'loadPlans').mockResolvedValueOnce(failure);
  await renderMembership(services);

  await pressControl('Try again');

  expect(await screen.findAllByRole('radio', { name: /£/ })).toHaveLength(2);
});

test('the address of the privacy policy is shown when no browser opens', async () => {
  const { openUrl } = await renderMembership();
  openUrl.mockRejectedValue(new Error('No activity handles the URL'));

  await pressControl('Privacy Policy', 'link');

  expect(await screen.findByText(/example\.com\/privacy/)).toBeOnTheScreen();
});
