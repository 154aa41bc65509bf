import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { nativePdfPrinter } from './nativePdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PAGE_SIZE = { width: 595, height: 842 };

function mockPrintedFile() {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write('abc');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

test('resolves to the printed file in base64', async () => {
  mockPrintedFile();

  expect(await nativePdfPrinter.printHtml('<p>', PAGE_SIZE)).toBe('YWJj');
});

test('prints at the page size, without text scaling', async () => {
  mockPrintedFile();

  await nativePdfPrinter.printHtml('<p>', PAGE_SIZE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', ...PAGE_SIZE, textZoom: 100 });
});

test('deletes the temporary file', async () => {
  const file = mockPrintedFile();

  await nativePdfPrinter.printHtml('<p>', PAGE_SIZE);

  expect(file.exists).toBe(false);
});
