import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { nativeFileSharer } from './nativeFileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const SVG_FILE = {
  fileName: 'Waves.svg',
  mimeType: 'image/svg+xml',
  data: '<svg/>',
  encoding: 'utf8',
} as const;

function readSharedText() {
  return new File(jest.mocked(Share.open).mock.lastCall[0].url).text();
}

test('opens the share sheet on a cache file, and treats dismissal as success', async () => {
  await nativeFileSharer.shareFile(SVG_FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/cache\/shared\/Waves\.svg$/),
    type: 'image/svg+xml',
    failOnCancel: false,
  });
});

test('decodes base64 data', async () => {
  await nativeFileSharer.shareFile({ ...SVG_FILE, data: 'YWJj', encoding: 'base64' });

  expect(await readSharedText()).toBe('abc');
});

test('replaces an earlier file of the same name', async () => {
  await nativeFileSharer.shareFile({ ...SVG_FILE, data: 'a longer first version' });

  await nativeFileSharer.shareFile(SVG_FILE);

  expect(await readSharedText()).toBe('<svg/>');
});
