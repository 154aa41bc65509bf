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
import { applyKeyAction, type KeyAction, type TextSelection } from './textEditing';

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
  const initialSelection = { start: isInitiallySelected ? 0 : value.length, end: value.length };
  const selectionRef = useRef<TextSelection>(initialSelection);
  // A selection that is always controlled races with native typing, so this is soon cleared.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection | undefined>(
    initialSelection,
  );

  const handleAction = useEffectEvent((action: KeyAction) => {
    // Undo can shorten the text without a selection event.
    const start = Math.min(selectionRef.current.start, value.length);
    const end = Math.min(selectionRef.current.end, value.length);
    const { text, selection } = applyKeyAction({ text: value, selection: { start, end } }, action);
    inputRef.current?.focus();
    selectionRef.current = selection;
    setRequestedSelection(selection);
    if (text !== value) onChangeText(text);
  });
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

  return {
    value,
    selection: requestedSelection,
    showSoftInputOnFocus: isSystemKeyboard,
    submitBehavior: 'submit',
    onSubmitEditing: () => onSubmit(),
    onChangeText: (text) => {
      setRequestedSelection(undefined);
      onChangeText(text);
    },
    onSelectionChange: ({ nativeEvent }) => {
      selectionRef.current = nativeEvent.selection;
      setRequestedSelection(undefined);
    },
  };
}
