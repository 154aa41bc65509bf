import { clampNumber } from '@app/core/math/scalar';

export interface TextSelection {
  readonly start: number;
  readonly end: number;
}

interface TextState {
  readonly text: string;
  readonly selection: TextSelection;
}

export type KeyAction =
  /** `closingText` goes after the caret. With it, selected text is wrapped instead of replaced. */
  | { readonly type: 'insert'; readonly text: string; readonly closingText?: string }
  | { readonly type: 'move'; readonly offset: -1 | 1 }
  | { readonly type: 'backspace' };

const EMPTY_PAIRS = ['()', '{}', '||'];
const VALUE_END_PATTERN = /[\wπθ)]/;
const TRIGONOMETRIC_NAME_PATTERN = /^(?:sin|cos|tan|sec|csc|cot)/;

function replaceRange(
  text: string,
  { start, end }: TextSelection,
  beforeCaret = '',
  afterCaret = '',
): TextState {
  const caret = start + beforeCaret.length;
  return {
    text: text.slice(0, start) + beforeCaret + afterCaret + text.slice(end),
    selection: { start: caret, end: caret },
  };
}

/** Steps over both code units of a character such as `𝑥`, which word processors paste. */
function getAdjacentIndex(text: string, index: number, offset: -1 | 1): number {
  const isInsideCharacter = /[\uDC00-\uDFFF]/.test(text.charAt(index + offset));
  return clampNumber(index + (isInsideCharacter ? 2 * offset : offset), 0, text.length);
}

function moveCaret({ text, selection: { start, end } }: TextState, offset: -1 | 1): TextState {
  const selectionEdge = offset < 0 ? start : end;
  const caret = start === end ? getAdjacentIndex(text, start, offset) : selectionEdge;
  return { text, selection: { start: caret, end: caret } };
}

/** Whether `character` is a closing bracket that a function key has already put after the caret. */
function isBracketAlreadyClosed({ text, selection }: TextState, character: string): boolean {
  if (selection.start !== selection.end || text[selection.start] !== character) return false;
  // After a value a bar closes the absolute value; elsewhere it opens a nested one.
  if (character === '|') return VALUE_END_PATTERN.test(text.charAt(selection.start - 1));

  const openingBracket = { ')': '(', '}': '{' }[character];
  if (openingBracket === undefined) return false;
  return text.split(openingBracket).length <= text.split(character).length;
}

function insertText(state: TextState, insertedText: string, closingText = ''): TextState {
  if (isBracketAlreadyClosed(state, insertedText)) return moveCaret(state, 1);

  const { text, selection } = state;
  // Without the `*`, the keys "a" and "sin", pressed in either order, would spell asin.
  const isNameAfterLetter =
    /^[a-z]{2}/.test(insertedText) && /[a-z]/i.test(text.charAt(selection.start - 1));
  const isInversePrefix =
    insertedText === 'a' && TRIGONOMETRIC_NAME_PATTERN.test(text.slice(selection.end));
  if (isInversePrefix) return replaceRange(text, selection, 'a*');

  const wrappedText = closingText === '' ? '' : text.slice(selection.start, selection.end);
  return replaceRange(
    text,
    selection,
    (isNameAfterLetter ? '*' : '') + insertedText + wrappedText,
    closingText,
  );
}

function deleteBackward({ text, selection }: TextState): TextState {
  const { start, end } = selection;
  if (start !== end || start === 0) return replaceRange(text, selection);

  const isInEmptyPair = EMPTY_PAIRS.includes(text.slice(start - 1, start + 1));
  return replaceRange(text, {
    start: getAdjacentIndex(text, start, -1),
    end: isInEmptyPair ? end + 1 : end,
  });
}

export function applyKeyAction(state: TextState, action: KeyAction): TextState {
  switch (action.type) {
    case 'insert':
      return insertText(state, action.text, action.closingText);
    case 'move':
      return moveCaret(state, action.offset);
    case 'backspace':
      return deleteBackward(state);
  }
}
