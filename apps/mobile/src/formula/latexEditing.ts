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

/** Returns the index inside the next empty argument that is a sibling of the cursor's argument. */
function findEmptyArgumentIndex(latex: string, cursorIndex: number): number | undefined {
  let depth = 0;
  for (let index = cursorIndex; index < latex.length && depth >= -1; index += 1) {
    if (latex.startsWith('{}', index)) return index + 1;
    if (latex[index] === '{') depth += 1;
    if (latex[index] === '}') depth -= 1;
  }
  return undefined;
}

/** A group that ends a bracket or an environment is left together with it. */
function findGroupEndIndex(latex: string, cursorIndex: number): number | undefined {
  const match = /\}(\s*(\\right\\?\W|\\end\{\w+\}))*/.exec(latex.slice(cursorIndex));
  return match ? cursorIndex + match.index + match[0].length : undefined;
}

/** Returns the index inside the next empty argument, else after the next group, else at the end. */
export function findNextCursorIndex(latex: string, cursorIndex: number): number {
  return (
    findEmptyArgumentIndex(latex, cursorIndex) ??
    findGroupEndIndex(latex, cursorIndex) ??
    latex.length
  );
}

/** Puts a box in each empty argument. The `{}` that carries a prescript, as in `{}^{14}C`, stays. */
export function showEmptyArguments(latex: string): string {
  return latex.replace(/([_^])\{\}|\{\}(?![_^])/g, '$1{□}').replaceAll('\\sqrt[]', '\\sqrt[□]');
}

export function getTemplatePreview(template: string): string {
  return showEmptyArguments(template.replaceAll(ARGUMENT_MARKER, ''));
}
