import { Appearance } from 'react-native';
import { setNativeColorScheme } from './nativeColorScheme';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native scheme to %s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeColorScheme(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
