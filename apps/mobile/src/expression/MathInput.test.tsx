import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createKeyboardStore, KeyboardStoreContext } from './keyboard/keyboardStore';
import { MathInput } from './MathInput';

function renderInput(initialText: string) {
  const keyboardStore = createKeyboardStore();
  const textStore = createStore(() => initialText);

  function StoredInput() {
    return (
      <MathInput
        label="Input"
        value={useStore(textStore)}
        onChangeText={(text) => textStore.setState(text)}
        onSubmit={jest.fn()}
        onClose={jest.fn()}
      />
    );
  }

  function pressKey(text: string) {
    act(() => keyboardStore.getState().target.applyAction({ type: 'insert', text }));
  }

  render(
    <KeyboardStoreContext value={keyboardStore}>
      <StoredInput />
    </KeyboardStoreContext>,
  );
  return { textStore, pressKey };
}

function reportCaret(index: number) {
  const nativeEvent = { selection: { start: index, end: index } };
  fireEvent(screen.getByLabelText('Input'), 'selectionChange', { nativeEvent });
}

test('late selection events for an earlier key do not reorder the typed text', () => {
  const lateCaretIndexes = Platform.select({ android: [1], ios: [] });
  const { textStore, pressKey } = renderInput('');
  pressKey('1');
  pressKey('2');
  lateCaretIndexes.forEach(reportCaret);

  pressKey('3');

  expect(textStore.getState()).toBe('123');
});

test('a key types where the user tapped the text', () => {
  const { textStore, pressKey } = renderInput('y=');
  pressKey('x');
  fireEvent(screen.getByLabelText('Input'), 'pressIn');
  reportCaret(2);

  pressKey('3');

  expect(textStore.getState()).toBe('y=3x');
});

test('a key types at the end of text that redo restored', () => {
  const { textStore, pressKey } = renderInput('y=');
  act(() => textStore.setState('y=x+'));

  pressKey('1');

  expect(textStore.getState()).toBe('y=x+1');
});

test('the selection is uncontrolled while the system keyboard types', () => {
  const { pressKey } = renderInput('');
  pressKey('2');

  fireEvent.changeText(screen.getByLabelText('Input'), '2m');

  expect(screen.getByLabelText('Input').props.selection).toBeUndefined();
});
