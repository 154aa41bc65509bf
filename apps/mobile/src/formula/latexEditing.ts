/** Marks an argument in a palette template, as in `\frac{#}{#}`. */
const ARGUMENT_MARKER = '#';

export interface TextSelection {
  readonly start: number;
  readonly end: number;
}

export interface LatexEdit {
  readonly latex: string;
  readonly cursorIndex: number;
}

export function removeArgumentMarkers(template: string): string {
  return template.replaceAll(ARGUMENT_MARKER, '');
}

/**
 * Replaces `selection` with `template`. Selected text becomes the template's first argument. The
 * cursor goes to the first argument that is still empty, or else to the end of the template.
 */
export function insertTemplate(
  latex: string,
  selection: TextSelection,
  template: string,
): LatexEdit {
  // The space stops a letter that is typed next from becoming part of the command's name.
  const separator = /\\[a-z]+$/i.test(template) ? ' ' : '';
  const [opening = '', ...partsAfterArguments] = (template + separator).split(ARGUMENT_MARKER);
  const selectedText = latex.slice(selection.start, selection.end);

  let textBeforeCursor = latex.slice(0, selection.start) + opening;
  if (selectedText !== '' && partsAfterArguments.length > 0) {
    textBeforeCursor += selectedText + partsAfterArguments.shift();
  }
  return {
    latex: textBeforeCursor + partsAfterArguments.join('') + latex.slice(selection.end),
    cursorIndex: textBeforeCursor.length,
  };
}

/** Returns the index inside the next empty argument, else after the next group, else at the end. */
export function findNextCursorIndex(latex: string, cursorIndex: number): number {
  const remainingText = latex.slice(cursorIndex);
  const emptyArgumentOffset = remainingText.search(/\{\}|\[\]/);
  if (emptyArgumentOffset >= 0) return cursorIndex + emptyArgumentOffset + 1;

  // A group that ends a bracket or an environment is left together with it.
  const groupEnd = /\}(\s*(\\right\\?\W|\\end\{\w+\}))?/.exec(remainingText);
  return groupEnd ? cursorIndex + groupEnd.index + groupEnd[0].length : latex.length;
}

/** Puts a box in each empty argument. The `{}` that carries a prescript, as in `{}^{14}C`, stays. */
export function showEmptyArguments(latex: string): string {
  return latex.replace(/([_^])\{\}|\{\}(?![_^])/g, '$1{□}').replaceAll('\\sqrt[]', '\\sqrt[□]');
}
