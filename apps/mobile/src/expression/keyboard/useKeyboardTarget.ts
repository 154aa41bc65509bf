import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { attachTarget, useKeyboardStore } from './keyboardStore';
import { applyKeyAction, type KeyAction } from './textEditing';
import { useInputSelection } from './useInputSelection';

export interface KeyboardTargetOptions {
  readonly value: string;
  /** Selects the text on opening, so that typing replaces it. */
  readonly isInitiallySelected?: boolean;
  readonly onChangeText: (text: string) => void;
  /** Called for the Enter key. */
  readonly onSubmit: () => void;
  /** Called when the user hides the keyboard or another input takes it. */
  readonly onClose: () => void;
}

/** Connects a `TextInput` to the math keyboard while it is mounted, and returns its props. */
export function useKeyboardTarget(
  inputRef: RefObject<TextInput | null>,
  { value, isInitiallySelected = false, onChangeText, onSubmit, onClose }: KeyboardTargetOptions,
): TextInputProps {
  const keyboardStore = useKeyboardStore();
  const isSystemKeyboard = useStore(keyboardStore, (state) => state.isSystemKeyboard);
  const [initialValue] = useState(value);
  const typedTextRef = useRef(value);
  const { getSelection, requestSelection, releaseSelection, selectionProps } = useInputSelection({
    start: isInitiallySelected ? 0 : value.length,
    end: value.length,
  });

  function reportText(text: string): void {
    typedTextRef.current = text;
    onChangeText(text);
  }

  const handleAction = useEffectEvent((action: KeyAction) => {
    const { text, selection } = applyKeyAction({ text: value, selection: getSelection() }, action);
    inputRef.current?.focus();
    requestSelection(selection);
    if (text !== value) reportText(text);
  });
  const moveCaretToEnd = useEffectEvent(() =>
    requestSelection({ start: value.length, end: value.length }),
  );
  const handleSubmit = useEffectEvent(onSubmit);
  const handleClose = useEffectEvent(onClose);

  useLayoutEffect(
    () =>
      attachTarget(keyboardStore, {
        applyAction: (action) => handleAction(action),
        submitInput: () => handleSubmit(),
        closeInput: () => handleClose(),
      }),
    [keyboardStore],
  );

  // `showSoftInputOnFocus` applies on the next focus, so switching keyboards focuses again.
  useEffect(() => {
    const input = inputRef.current;
    if (input?.isFocused()) input.blur();
    input?.focus();
  }, [inputRef, isSystemKeyboard]);

  // Undo and redo replace the text, and iOS then moves the caret without an event.
  useLayoutEffect(() => {
    if (value !== typedTextRef.current) moveCaretToEnd();
    typedTextRef.current = value;
  }, [value]);

  return {
    ...selectionProps,
    value,
    // iOS moves the caret to the end on focus, which discards the initial `selection`.
    selectTextOnFocus: isInitiallySelected && value === initialValue,
    // Without smart punctuation, which on iOS turns the two signs of `x--1` into one dash.
    keyboardType: 'ascii-capable',
    showSoftInputOnFocus: isSystemKeyboard,
    submitBehavior: 'submit',
    onSubmitEditing: () => onSubmit(),
    onChangeText: (text) => {
      releaseSelection();
      reportText(text);
    },
  };
}
