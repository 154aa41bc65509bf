import { createBodyText, syncInOrder } from '@app/mobile/src/cloud/test/syncTestDevices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { layoutCanvas } from '../support/canvas';
import { getCardName, listCardTitles } from '../support/library';
import { pressControl } from '../support/renderApp';
import { getBadge, renderSyncedApp } from '../support/syncedApp';

const POLL_INTERVAL_MS = 30_000;
const CHOICE_DELAY_MS = 1000;

async function openLesson() {
  await pressControl(getCardName('Lesson'));
  await layoutCanvas();
}

async function typeExpression(source: string) {
  await pressControl(/^Edit expression 1/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Expression 1'), source));
}

async function editLesson(source: string) {
  await openLesson();
  await typeExpression(source);
  await act(async () => fireEvent.press(screen.getByLabelText('Back')));
}

async function editOnTablet({ tablet, documentId }, source: string) {
  await tablet.editGraph(documentId, source);
  await syncInOrder(tablet);
}

async function renderConflict() {
  const app = await renderSyncedApp();
  await app.setConnected(false);
  await editLesson('y=2');
  await editOnTablet(app, 'y=3');
  await app.setConnected(true);
  await app.advanceTime(1000);
  return app;
}

test('acceptance check 11: an offline edit is pending, and synced after reconnecting', async () => {
  const app = await renderSyncedApp();
  await app.setConnected(false);
  await editLesson('y=2');
  // The next retry is then ten minutes away.
  await app.advanceTime(180_000);
  expect(getBadge('Lesson', 'Pending')).toBeOnTheScreen();

  await app.setConnected(true);
  await app.advanceTime(1000);

  expect(getBadge('Lesson', 'Synced')).toBeOnTheScreen();
});

test('acceptance check 12: edits on two devices open a dialog with three choices', async () => {
  await renderConflict();

  const choices = await screen.findAllByRole('button', { name: /^Keep / });

  expect(choices.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Keep mine',
    'Keep cloud',
    'Keep both',
  ]);
  expect(screen.getAllByLabelText(/^(Mine|Cloud): Lesson/)).toHaveLength(2);
});

test('a postponed conflict can be resolved from its notice', async () => {
  const app = await renderConflict();
  await pressControl('Close');

  await pressControl('Review');
  await app.advanceTime(CHOICE_DELAY_MS);
  await pressControl('Keep both');
  await app.advanceTime(2000);

  expect(listCardTitles().sort()).toEqual(['Lesson', 'Lesson (my copy)']);
});

describe('a conflict that arrives while the user is typing', () => {
  async function renderConflictInEditor() {
    const app = await renderSyncedApp();
    await app.setConnected(false);
    await openLesson();
    await typeExpression('y=2');
    await editOnTablet(app, 'y=3');
    await app.setConnected(true);
    await app.advanceTime(250);
    await screen.findByRole('button', { name: 'Keep cloud' });
    return app;
  }

  test('accepts no choice at first', async () => {
    await renderConflictInEditor();

    expect(screen.getAllByRole('button', { name: /^Keep /, disabled: true })).toHaveLength(3);
  });

  test('reloads the editor when the cloud version is kept', async () => {
    const app = await renderConflictInEditor();
    await app.advanceTime(CHOICE_DELAY_MS);

    await pressControl('Keep cloud');

    expect(await screen.findByDisplayValue('y=3')).toBeOnTheScreen();
  });
});

test('a remote edit does not reload a document while one of its dialogs is open', async () => {
  const app = await renderSyncedApp();
  await openLesson();
  await pressControl('Document menu');
  await editOnTablet(app, 'y=3');
  await app.advanceTime(POLL_INTERVAL_MS);
  await pressControl('Close');
  expect(screen.getByLabelText(/^Edit expression 1.*y=1/)).toBeOnTheScreen();

  await app.advanceTime(1000);

  expect(screen.getByLabelText(/^Edit expression 1.*y=3/)).toBeOnTheScreen();
});

test('a lapse stops sync and leads to the Membership screen', async () => {
  const { backend, storeAccount, advanceTime } = await renderSyncedApp();
  backend.ledger.expirePurchases(storeAccount);
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl('Check');

  expect(await screen.findByRole('heading', { name: 'Membership' })).toBeOnTheScreen();
});

test('a full quota names the document that was not synced', async () => {
  const app = await renderSyncedApp({ storageQuotaBytes: createBodyText('y=1').length });

  await editLesson('y=1000');
  await app.advanceTime(2000);

  expect(await screen.findByText(/^“Lesson” can’t be synced. .* full/)).toBeOnTheScreen();
});
