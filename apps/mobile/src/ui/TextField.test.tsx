import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { TextField } from './TextField';

jest.useFakeTimers();

test('a screen reader announces the error message', () => {
  render(<TextField label="Title" errorMessage="Enter a title." />);

  jest.runOnlyPendingTimers();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
});

test('on Android, autoFocus focuses the input from a timer', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<TextField label="Title" autoFocus />);

  jest.runOnlyPendingTimers();

  expect(jest.spyOn(TextInput.prototype, 'focus')).toHaveBeenCalledTimes(1);
});
