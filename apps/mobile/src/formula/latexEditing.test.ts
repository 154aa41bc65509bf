import { findNextCursorIndex, insertTemplate, showEmptyArguments } from './latexEditing';

// In these tables, ‸ is the cursor and «» enclose the selection.
function markCursor(latex: string, cursorIndex: number) {
  return `${latex.slice(0, cursorIndex)}‸${latex.slice(cursorIndex)}`;
}

test.each([
  ['puts the cursor in the first argument', 'a«»b', '\\frac{#}{#}', 'a\\frac{‸}{}b'],
  ['puts the cursor after a symbol', 'a«»b', '+', 'a+‸b'],
  ['separates a command from the next letter', '«»r', '\\pi', '\\pi ‸r'],
  ['wraps the selection in the first argument', '«a+b»=c', '\\frac{#}{#}', '\\frac{a+b}{‸}=c'],
  ['leaves a template whose only argument is filled', '«x»=c', '\\sqrt{#}', '\\sqrt{x}‸=c'],
  ['replaces the selection with a symbol', 'a«-»b', '+', 'a+‸b'],
])('insertTemplate %s', (_description, markedLatex, template, expected) => {
  const selection = { start: markedLatex.indexOf('«'), end: markedLatex.indexOf('»') - 1 };

  const { latex, cursorIndex } = insertTemplate(
    markedLatex.replace(/[«»]/g, ''),
    selection,
    template,
  );

  expect(markCursor(latex, cursorIndex)).toBe(expected);
});

test.each([
  ['\\frac{a‸}{}', '\\frac{a}{‸}'],
  ['\\frac{‸}{}', '\\frac{}{‸}'],
  ['\\frac{a}{b‸}+c', '\\frac{a}{b}‸+c'],
  ['\\frac{x^{2‸}}{}', '\\frac{x^{2}‸}{}'],
  ['\\sqrt[3‸]{}', '\\sqrt[3]{‸}'],
  ['\\sum_{k‸}^{}', '\\sum_{k}^{‸}'],
  ['{1‸} & \\text{if } {}', '{1} & \\text{if } {‸}'],
  ['\\left({x‸}\\right)+c', '\\left({x}\\right)‸+c'],
  ['{4‸} \\end{pmatrix}=A', '{4} \\end{pmatrix}‸=A'],
  ['a‸+b', 'a+b‸'],
])('findNextCursorIndex moves from %s to %s', (markedLatex, expected) => {
  const latex = markedLatex.replace('‸', '');

  const cursorIndex = findNextCursorIndex(latex, markedLatex.indexOf('‸'));

  expect(markCursor(latex, cursorIndex)).toBe(expected);
});

test.each([
  ['\\frac{a}{}', '\\frac{a}{□}'],
  ['\\sum_{}^{}', '\\sum_{□}^{□}'],
  ['{}^{14}C', '{}^{14}C'],
])('showEmptyArguments shows %s as %s', (latex, expected) => {
  expect(showEmptyArguments(latex)).toBe(expected);
});
