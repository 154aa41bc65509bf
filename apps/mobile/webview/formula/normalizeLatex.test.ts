import { normalizeLatex } from './normalizeLatex';

test.each(['$x^2$', '$$x^2$$', '\\[x^2\\]', '\\(x^2\\)', ' \n$x^2$\n'])(
  'strips the delimiters of %j',
  (source) => {
    expect(normalizeLatex(source)).toBe('x^2');
  },
);

test.each(['Area $\\pi r^2$', '$a$ and $b$', '\\(a\\) or \\(b\\)'])(
  'reads %j as prose that contains formulas',
  (source) => {
    expect(normalizeLatex(source)).toBe(`\\text{${source}}`);
  },
);

test.each([
  ['f’(x)+f”(x)', "f'(x)+f''(x)"],
  ['a–b—c−d', 'a-b-c-d'],
  ['（x＋１）＝2', '(x+1)=2'],
  ['x₁²+s⁻¹', 'x_{1}^{2}+s^{-1}'],
  ['a\u00A0+\u200Bb', 'a +b'],
  ['50%+x', '50\\%+x'],
  ['\\text{5\\,\\% \\& more}', '\\text{5 % & more}'],
])('converts %j to %j', (source, expected) => {
  expect(normalizeLatex(source)).toBe(expected);
});

test.each([
  '\\text{Newton’s “law” – 路程（米）}',
  '\\text{if $x^{2}>0$}',
  '\\$5+\\$6',
  'a\\\\[2pt]b\\\\(c)',
  'x % a comment',
])('leaves %j unchanged', (source) => {
  expect(normalizeLatex(source)).toBe(source);
});
