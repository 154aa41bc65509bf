import { parseDocument } from '@app/core/document/parseDocument';
import { fireEvent, screen } from '@testing-library/react-native';
import { layoutCanvas } from '../support/canvas';
import { renderLibrary } from '../support/library';
import { pressControl } from '../support/renderApp';
import { findHeading, pressButtons, renderFullLibrary } from '../support/settings';

async function openExample(title: string) {
  await pressControl('Examples');
  await pressControl(new RegExp(`^${title}, `));
  await layoutCanvas();
}

/** Moves the sine wave's slider a one step, from 2 to 2.1. */
async function openAndChangeExample() {
  await openExample('Sine waves');
  fireEvent(await screen.findByLabelText('Slider a'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function readCopiedSliderValue({ documents }) {
  const copy = (await documents.listDocuments()).find(({ title }) => title === 'Sine waves');
  return parseDocument(await documents.readBodyText(copy.id)).value.content.parameters[0].value;
}

test('the New menu opens the gallery', async () => {
  await renderLibrary();
  await pressControl('New');

  await pressControl('Start from an example', 'menuitem');

  expect(await findHeading('Examples')).toBeOnTheScreen();
});

test('an example opens on its own tab', async () => {
  await renderLibrary();

  await openExample('Circle theorem');

  expect(screen.getByRole('tab', { name: 'Measurements' })).toBeSelected();
});

test('discarding the changes leaves the Library empty', async () => {
  await renderLibrary();
  await openAndChangeExample();

  await pressControl('Back');
  await pressControl('Discard changes', 'menuitem');
  await pressControl('Back');

  expect(await findHeading('No documents yet')).toBeOnTheScreen();
});

test('a copy saved after a failed write has the changes', async () => {
  const { storage, faults } = await renderLibrary();
  await openAndChangeExample();
  faults.injectFaults(0, Infinity);
  await pressControl('Save a copy');
  faults.clearFaults();

  await pressControl('Save a copy');

  expect(await readCopiedSliderValue(storage)).toBe(2.1);
});

describe('at the free limit', () => {
  test('a copy saved after a purchase has the changes', async () => {
    const { storage } = await renderFullLibrary();
    await openAndChangeExample();
    await pressButtons('Save a copy', 'Start free trial', 'OK', 'Go back');

    await pressControl('Save a copy');

    expect(await readCopiedSliderValue(storage)).toBe(2.1);
  });

  test('going from Membership to the Library asks about the changes', async () => {
    await renderFullLibrary();
    await openAndChangeExample();

    await pressButtons('Save a copy', 'Go to Library');

    expect(await findHeading('Keep your changes?')).toBeOnTheScreen();
  });
});
