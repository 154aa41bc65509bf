import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { MAX_FILE_SIZE_BYTES } from '@app/core/document/documentFile';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { createTestText } from '@app/core/whiteboard/test/testItems';
import { screen, waitFor } from '@testing-library/react-native';
import { createDocumentFileText } from '../support/documentFile';
import { chooseCardAction, renderLibrary } from '../support/library';
import { pressControl, renderApp } from '../support/renderApp';

const PNG_BASE64 = 'cG5n';
const { whiteboard } = EMPTY_BODIES;
const BOARD = {
  title: 'Board',
  bodyText: serializeDocument({
    ...whiteboard,
    content: { ...whiteboard.content, items: [createTestText({ text: 'a<b & "c"' })] },
  }),
};

const mockToDataUrl = jest.fn((callback, _svgProps) => callback(PNG_BASE64));

// Only the native module can rasterize.
jest.mock('react-native-svg', () => {
  const actualModule = jest.requireActual('react-native-svg');
  class Svg extends actualModule.Svg {
    toDataURL = (callback) => mockToDataUrl(callback, this.props);
  }
  return { ...actualModule, __esModule: true, default: Svg };
});

async function waitForSharedFile({ sharedFiles }) {
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

test('a thumbnail of 480 pixels is captured from a view of 160 points on a 3× screen', async () => {
  await renderLibrary(BOARD);

  await screen.findByTestId('thumbnail');

  expect(mockToDataUrl.mock.lastCall[1].width).toBe(160);
});

test('a card shows the thumbnail that was drawn for it', async () => {
  await renderLibrary(BOARD);

  const thumbnail = await screen.findByTestId('thumbnail');

  expect(thumbnail).toHaveProp('source', { uri: `data:image/png;base64,${PNG_BASE64}` });
});

test('a restart reuses the stored thumbnail', async () => {
  const services = await renderLibrary(BOARD);
  await screen.findByTestId('thumbnail');
  screen.unmount();
  mockToDataUrl.mockClear();

  await renderApp(services);

  await screen.findByTestId('thumbnail');
  expect(mockToDataUrl).not.toHaveBeenCalled();
});

test('Share as image shares a PNG that is named after the document', async () => {
  const { fileSharer } = await renderLibrary(BOARD);

  await chooseCardAction('Board', 'Share as image');

  expect(await waitForSharedFile(fileSharer)).toEqual({
    fileName: 'Board.png',
    mimeType: 'image/png',
    data: PNG_BASE64,
    encoding: 'base64',
  });
});

test.each(['SVG', 'PDF'])('markup characters stay text in a shared %s', async (format) => {
  const { fileSharer } = await renderLibrary(BOARD);

  await chooseCardAction('Board', 'Share as file');
  await pressControl(format, 'menuitem');

  const { data, encoding } = await waitForSharedFile(fileSharer);
  expect(Buffer.from(data, encoding).toString()).toContain('>a&#60;b &#38; &#34;c&#34;</text>');
});

test.each([
  { message: /damaged/, text: createDocumentFileText(whiteboard).slice(0, -20) },
  { message: /newer version/, text: createDocumentFileText(whiteboard).replace(':1,', ':99,') },
  { message: /too large/, text: '', sizeBytes: MAX_FILE_SIZE_BYTES + 1 },
  { message: /isn’t a document/, text: 'x,y\n1,2' },
])('a refused import names its cause: $message', async ({ message, text, sizeBytes }) => {
  const { filePicker } = await renderApp();
  filePicker.setFile(text, sizeBytes);

  await pressControl('Import a file');

  expect(await screen.findByText(message)).toBeVisible();
});
