import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('resolves to the size and text of the picked file', async () => {
  const cachedCopy = new File(Paths.cache, 'Waves.json');
  cachedCopy.write('{"a":1}');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [cachedCopy] });

  const file = await nativeFilePicker.pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([7, '{"a":1}']);
});

test('resolves to undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFile()).toBeUndefined();
});
