import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderLibrary } from '../support/library';
import { pressControl, renderApp } from '../support/renderApp';
import { findHeading, openSettings, pressButtons, startTrial } from '../support/settings';

const CONTACT_LABEL = 'Contact (optional)';

async function renderSettings() {
  const services = await renderLibrary();
  await openSettings();
  return services;
}

async function restartInSettings(services) {
  screen.unmount();
  await renderApp(services);
  await openSettings();
}

function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

test('copies the account ID', async () => {
  const { copyText, backend } = await renderSettings();

  await pressControl('Copy account ID');

  expect(copyText).toHaveBeenCalledWith([...backend.accounts.keys()][0]);
});

test('the sync toggle opens Membership for a non-member', async () => {
  await renderSettings();

  await pressControl('Cloud sync', 'switch');

  expect(await findHeading('Membership')).toBeOnTheScreen();
});

test('a member can turn sync off', async () => {
  await renderApp();
  await startTrial();

  await pressControl('Cloud sync', 'switch');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test.each([
  ['Delete my cloud data', 'Delete cloud data'],
  ['Delete my account', 'Delete account'],
])('"%s" leaves the documents on the device only', async (rowLabel, confirmLabel) => {
  const { storage } = await renderLibrary({ title: 'Lesson' });
  await startTrial();
  await screen.findByText(/1 document in the cloud/);

  await pressButtons(rowLabel, confirmLabel, 'OK');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(await screen.findByText('Nothing in the cloud')).toBeOnTheScreen();
  expect(await storage.documents.listDocuments()).toHaveLength(1);
});

test.each([
  ['a short code', '1234', /has 32 characters/],
  ['an unknown code', '0'.repeat(32), /No account has this code/],
])('explains why %s does not recover an account', async (_description, code, expectedMessage) => {
  await renderSettings();
  await pressControl('Enter a recovery code');
  await typeText('Recovery code', code);

  await pressControl('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('the feedback form', () => {
  test.each([CONTACT_LABEL, 'Message'])('keeps the field "%s" after a restart', async (label) => {
    const services = await renderSettings();
    await typeText(label, 'Typed text');

    await restartInSettings(services);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed text');
  });

  test('removes the saved contact', async () => {
    const services = await renderSettings();
    await typeText(CONTACT_LABEL, 'teacher@example.com');

    await pressControl('Remove saved contact');
    await restartInSettings(services);

    expect(screen.getByLabelText(CONTACT_LABEL)).toHaveDisplayValue('');
  });

  test('keeps a message that could not be queued', async () => {
    const { faults } = await renderSettings();
    await typeText('Message', 'Typed text');
    faults.injectFaults(0, Infinity);

    await pressControl('Send');

    expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Typed text');
  });
});
