import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useBackButton } from './useBackButton';

test.each([
  { screenState: 'focused', isFocused: true, expectedCallCount: 1 },
  { screenState: 'covered', isFocused: false, expectedCallCount: 0 },
])(
  'a $screenState screen handles $expectedCallCount of 1 presses',
  ({ isFocused, expectedCallCount }) => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onPress = jest.fn();
    const navigation = { isFocused: () => isFocused } as never;
    renderHook(() => useBackButton(true, onPress), {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });
    const [, pressBackButton] = addEventListener.mock.lastCall;

    pressBackButton(undefined);

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
