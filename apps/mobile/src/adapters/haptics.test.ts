import { selectionAsync } from 'expo-haptics';
import { playSelectionHaptic } from './haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

test('plays the selection feedback', () => {
  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
