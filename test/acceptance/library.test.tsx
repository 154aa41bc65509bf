import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseCardAction, findCard, listCardTitles, renderLibrary } from '../support/library';
import { pressControl, renderApp } from '../support/renderApp';

const WAVES = { title: 'Waves', type: 'graph' } as const;
const LESSON = { title: 'Lesson 12', type: 'whiteboard' } as const;

function expectCardTitles(titles: string[]) {
  return waitFor(() => expect(listCardTitles().sort()).toEqual(titles));
}

async function renameWaves(text: string) {
  await chooseCardAction('Waves', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), text);
  await pressControl('Save');
}

async function deleteWaves() {
  await chooseCardAction('Waves', 'Delete');
  await pressControl('Delete');
}

test('acceptance check 1: a fresh install shows the empty state, New and no documents', async () => {
  await renderApp();

  expect(await screen.findByText('No documents yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New' })).toBeVisible();
  expect(listCardTitles()).toEqual([]);
});

test('a new document is listed with its type, time and badge', async () => {
  await renderApp();

  await pressControl('New');
  await pressControl('Geometry', 'menuitem');
  await screen.findByLabelText('Undo');
  await pressControl('Back');

  expect(await screen.findByLabelText('Untitled figure, Geometry, Just now, Local')).toBeVisible();
});

test('a search keeps the matching titles', async () => {
  await renderLibrary(WAVES, LESSON);

  fireEvent.changeText(await screen.findByLabelText('Search documents'), 'wav');

  await expectCardTitles(['Waves']);
});

test('the type filter keeps the documents of that type', async () => {
  await renderLibrary(WAVES, LESSON);

  await pressControl('Whiteboard', 'radio');

  await expectCardTitles(['Lesson 12']);
});

test('Rename changes the title', async () => {
  await renderLibrary(WAVES);

  await renameWaves(' Tides ');

  await expectCardTitles(['Tides']);
});

test('Rename refuses an empty title', async () => {
  await renderLibrary(WAVES);

  await renameWaves(' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});

test('Duplicate adds a copy', async () => {
  await renderLibrary(WAVES);

  await chooseCardAction('Waves', 'Duplicate');

  await expectCardTitles(['Waves', 'Waves copy']);
});

test('Delete removes only that document', async () => {
  await renderLibrary(WAVES, LESSON);

  await deleteWaves();

  await expectCardTitles(['Lesson 12']);
});

test('a failed deletion is reported', async () => {
  const { faults } = await renderLibrary(WAVES);
  await findCard('Waves');
  faults.injectFaults(0, Infinity);

  await deleteWaves();

  expect(await screen.findByText(/nothing was changed/)).toBeVisible();
});

test('Restore returns a deleted document to the Library', async () => {
  await renderLibrary(WAVES);
  await deleteWaves();
  await screen.findByText('No documents yet');
  await pressControl('Recently Deleted');

  await pressControl('Restore Waves');
  await pressControl('Back');

  await expectCardTitles(['Waves']);
});

test('Delete all empties Recently Deleted', async () => {
  await renderLibrary(WAVES);
  await deleteWaves();
  await pressControl('Recently Deleted');

  await pressControl('Delete all');
  await pressControl('Delete permanently');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});
