import { setStringAsync } from 'expo-clipboard';
import { copyText } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('resolves to false when the clipboard rejects', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('Clipboard is unavailable'));

  expect(await copyText('text')).toBe(false);
});
