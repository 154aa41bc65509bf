import * as canvasAreaModule from '@app/mobile/src/editors/common/CanvasArea';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { dragOnCanvas, layoutCanvas } from '../support/canvas';
import { findCard, getCardName, renderLibrary } from '../support/library';
import { pressControl } from '../support/renderApp';

const STROKE = [
  { x: 100, y: 100 },
  { x: 200, y: 150 },
];

async function drawUnsavedStroke() {
  const device = await renderLibrary({ title: 'Board' });
  await pressControl(getCardName('Board'));
  await layoutCanvas();
  await dragOnCanvas(STROKE);
  return device;
}

async function pressBackWithFailingStorage() {
  const device = await drawUnsavedStroke();
  device.faults.injectFaults(0, Infinity);
  await pressControl('Back');
  return device;
}

async function readStoredBodyText({ documents }) {
  const [{ id }] = await documents.listDocuments();
  return documents.readBodyText(id);
}

async function countStoredItems(storage) {
  return JSON.parse(await readStoredBodyText(storage)).content.items.length;
}

function emitAppState(state: string) {
  const changeCalls = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change');
  return act(async () => changeCalls.forEach(([, listener]) => listener(state)));
}

test('leaving the editor saves at once', async () => {
  const { storage } = await drawUnsavedStroke();

  await pressControl('Back');

  expect(await countStoredItems(storage)).toBe(1);
});

test('moving the app to the background saves at once', async () => {
  const { storage } = await drawUnsavedStroke();

  await emitAppState('background');

  expect(await countStoredItems(storage)).toBe(1);
});

describe('when the save on leaving fails', () => {
  test('Try again saves and leaves', async () => {
    const { storage, faults } = await pressBackWithFailingStorage();
    faults.clearFaults();

    await pressControl('Try again', 'menuitem');

    await findCard('Board');
    expect(await countStoredItems(storage)).toBe(1);
  });

  test('Share a copy shares the unsaved edit', async () => {
    const { fileSharer } = await pressBackWithFailingStorage();

    await pressControl('Share a copy', 'menuitem');
    await pressControl('Editable file', 'menuitem');

    expect(JSON.parse(fileSharer.sharedFiles[0].data).body.content.items).toHaveLength(1);
  });

  test('Leave without saving keeps the stored document', async () => {
    const { storage, faults } = await pressBackWithFailingStorage();
    faults.clearFaults();

    await pressControl('Leave without saving', 'menuitem');

    await findCard('Board');
    expect(await countStoredItems(storage)).toBe(0);
  });
});

describe.each([
  { bodyText: '{"formatVersion":1,"type":"whit', message: 'This document is damaged' },
  { bodyText: '{ "formatVersion": 99, "layers": [] }', message: 'Update the app to open this' },
])('a document with the body $bodyText', ({ bodyText, message }) => {
  async function openUnreadableDocument() {
    const device = await renderLibrary({ title: 'Board', bodyText });
    await pressControl(getCardName('Board'));
    await screen.findByText(message);
    return device;
  }

  test('is unchanged after it has been opened', async () => {
    const { storage } = await openUnreadableDocument();

    await pressControl('Back');

    expect(await readStoredBodyText(storage)).toBe(bodyText);
  });

  test('is shared byte for byte', async () => {
    const { fileSharer } = await openUnreadableDocument();

    await pressControl('Share as file');

    expect(fileSharer.sharedFiles[0].data).toContain(bodyText);
  });
});

describe('when an editor throws while rendering', () => {
  let spies: jest.SpyInstance[];

  beforeEach(() => {
    spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(canvasAreaModule, 'CanvasArea').mockImplementation(() => {
        throw new Error('Injected render fault');
      }),
    ];
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('the document can still be shared', async () => {
    const { fileSharer } = await renderLibrary({ title: 'Board' });
    await pressControl(getCardName('Board'));
    await screen.findByText('Can’t show this document');

    await pressControl('Document menu');
    await pressControl('Share as file', 'menuitem');
    await pressControl('Editable file', 'menuitem');

    expect(fileSharer.sharedFiles).toMatchObject([{ fileName: 'Board.json' }]);
  });
});
