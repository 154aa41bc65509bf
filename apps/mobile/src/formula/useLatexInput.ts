import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { findNextCursorIndex, insertTemplate, type TextSelection } from './latexEditing';

export interface LatexInput {
  readonly latex: string;
  readonly inputProps: TextInputProps & { readonly ref: RefObject<TextInput | null> };
  readonly insertAtCursor: (template: string) => void;
  readonly moveToNextArgument: () => void;
}

/** The text and cursor of the LaTeX field, which both the keyboard and the palette edit. */
export function useLatexInput(initialLatex: string): LatexInput {
  const inputRef = useRef<TextInput>(null);
  const [latex, setLatex] = useState(initialLatex);
  const [selection, setSelection] = useState<TextSelection>({
    start: initialLatex.length,
    end: initialLatex.length,
  });
  // A selection that is always controlled makes the cursor jump during fast typing and IME input.
  const [isSelectionControlled, setIsSelectionControlled] = useState(true);

  function moveCursor(cursorIndex: number): void {
    inputRef.current?.focus();
    setSelection({ start: cursorIndex, end: cursorIndex });
    setIsSelectionControlled(true);
  }

  return {
    latex,
    inputProps: {
      ref: inputRef,
      value: latex,
      selection: isSelectionControlled ? selection : undefined,
      onChangeText: (text) => {
        setLatex(text);
        setIsSelectionControlled(false);
      },
      onSelectionChange: ({ nativeEvent }) => {
        setSelection(nativeEvent.selection);
        setIsSelectionControlled(false);
      },
    },
    insertAtCursor: (template) => {
      const edit = insertTemplate(latex, selection, template);
      setLatex(edit.latex);
      moveCursor(edit.cursorIndex);
    },
    moveToNextArgument: () => moveCursor(findNextCursorIndex(latex, selection.end)),
  };
}
