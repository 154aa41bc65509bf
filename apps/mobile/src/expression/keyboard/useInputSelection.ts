import { useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import type { TextSelection } from './textEditing';

/**
 * Android reports the selections that JavaScript sets, and those that it passes through while it
 * replaces the text. During fast typing these events arrive after later keys. iOS reports none.
 */
const IS_SELECTION_ECHOED = Platform.OS === 'android';

interface InputSelection {
  readonly getSelection: () => TextSelection;
  readonly requestSelection: (selection: TextSelection) => void;
  /** Lets the native input move the selection. One that stays controlled races with typing. */
  readonly releaseSelection: () => void;
  readonly selectionProps: TextInputProps;
}

function areSelectionsEqual(a: TextSelection, b: TextSelection): boolean {
  return a.start === b.start && a.end === b.end;
}

/** Tracks the selection of a `TextInput` that both the math keyboard and the user can move. */
export function useInputSelection(initialSelection: TextSelection): InputSelection {
  const selectionRef = useRef(initialSelection);
  const isEchoPendingRef = useRef(false);
  const [requestedSelection, setRequestedSelection] = useState<TextSelection | undefined>(
    initialSelection,
  );

  function requestSelection(selection: TextSelection): void {
    if (!areSelectionsEqual(selection, selectionRef.current)) {
      isEchoPendingRef.current = IS_SELECTION_ECHOED;
    }
    selectionRef.current = selection;
    setRequestedSelection(selection);
  }

  function releaseSelection(): void {
    isEchoPendingRef.current = false;
    setRequestedSelection(undefined);
  }

  function handleSelectionChange(selection: TextSelection): void {
    const isStale =
      isEchoPendingRef.current && !areSelectionsEqual(selection, selectionRef.current);
    if (isStale) return;

    selectionRef.current = selection;
    releaseSelection();
  }

  return {
    getSelection: () => selectionRef.current,
    requestSelection,
    releaseSelection,
    selectionProps: {
      selection: requestedSelection,
      onPressIn: releaseSelection,
      onSelectionChange: ({ nativeEvent }) => handleSelectionChange(nativeEvent.selection),
    },
  };
}
