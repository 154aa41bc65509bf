import { formulaLayoutSchema } from '@app/core/scene/formulaLayout';
import fc from 'fast-check';
import { convertLatex } from './convertLatex';

function getTypesetLayout(...parameters: Parameters<typeof convertLatex>) {
  const layout = convertLatex(...parameters);
  if (layout.kind === 'failure') throw new Error(`convertLatex failed: ${layout.cause}`);
  return layout;
}

test('measures an em as 100 pixels and 1000 path units from the top left corner', () => {
  expect(convertLatex('\\rule{2em}{1em}')).toMatchObject({
    width: 200,
    height: 100,
    paths: [{ pathData: 'M0 1000L0 0L2000 0L2000 1000Z' }],
  });
});

test('merges the glyphs of a formula into one path', () => {
  expect(getTypesetLayout('ax^2+bx+c=0').paths).toHaveLength(1);
});

test('only the parts inside \\color have a colour of their own', () => {
  const { paths } = getTypesetLayout('a\\rule{1em}{1em}{\\color{red}b}');

  expect(new Set(paths.map(({ color }) => color))).toEqual(new Set([undefined, '#FF0000']));
});

test('records the background of the glyphs inside \\colorbox', () => {
  expect(convertLatex('\\colorbox{yellow}{a}')).toMatchObject({
    backgrounds: [{ color: '#FFFF00' }],
    paths: [{ backgroundColor: '#FFFF00' }],
  });
});

test('the bounds include ink outside the box that TeX reserves', () => {
  expect(getTypesetLayout('\\llap{\\rule{3em}{1em}}\\rule{1em}{1em}').width).toBe(400);
});

test.each(['速度 (米)', 'площадь круга', 'שלום עולם', 'مساحة الدائرة', 'café au lait'])(
  'keeps \\text{%s} as one text run',
  (text) => {
    expect(getTypesetLayout(`\\text{${text}}`).textRuns).toMatchObject([
      { text, font: 'serif', fontSize: 100 },
    ]);
  },
);

test('reserves the measured width for a text run', () => {
  expect(getTypesetLayout('\\text{площадь}', () => 3.5).width).toBe(350);
});

test('scales a text run in a subscript', () => {
  expect(getTypesetLayout('v_{\\text{最大}}').textRuns).toMatchObject([{ fontSize: 70.7 }]);
});

test.each([
  'E=mc^2\\tag{1}',
  '\\begin{multline}a+b\\\\=c\\end{multline}',
  '\\begin{flalign}a&=b&c&=d\\end{flalign}',
])('%s takes the width of its content, not of a page', (latex) => {
  expect(getTypesetLayout(latex).width).toBeLessThan(1000);
});

test.each([
  ['\\newcommand{\\own}{1}\\own', '\\own'],
  ['\\DeclareMathOperator{\\rank}{rank}\\rank', '\\rank'],
  ['\\definecolor{own}{rgb}{1,0,0}x', '\\color{own}x'],
])('the definition in %s does not reach the next formula', (definingLatex, nextLatex) => {
  getTypesetLayout(definingLatex);

  expect(convertLatex(nextLatex).kind).toBe('failure');
});

test.each([
  ['\\frac{a}{b', 'Add “}” to close a brace.'],
  ['\\frac{a}', 'Add the missing {…} after \\frac.'],
  ['\\farc', '\\farc isn’t a known command. Check its spelling.'],
  ['x^', 'Add the power or subscript after “^” or “_”.'],
  ['\\left(x', 'Add \\right and a bracket to match \\left.'],
  ['\\begin{pmatrix}1', 'Close \\begin{pmatrix} with \\end{pmatrix}.'],
  ['a&b', '“&” belongs inside a matrix or aligned working.'],
  ['\\color{rde}x', '“rde” isn’t a known colour. Try red, blue or green.'],
  ['\\quad', 'This formula has nothing to show yet.'],
  ['\\rule{9999em}{1em}', 'This formula is too large to draw.'],
  ['\\def\\loop{\\loop}\\loop', 'A command in this formula repeats without end.'],
  ['\\href{page}{x}', '\\href isn’t a known command. Check its spelling.'],
])('%s fails with its cause', (latex, cause) => {
  expect(convertLatex(latex)).toEqual({ kind: 'failure', cause });
});

test('any sequence of tokens gives a valid layout with finite coordinates', () => {
  const tokens = [
    'x',
    '{}',
    '{y}',
    '^',
    '\\frac',
    '\\sqrt',
    '\\cancel',
    '\\boxed',
    '\\overbrace',
    '\\kern-2em',
    '\\\\',
    '米',
    '$',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...tokens), { maxLength: 6 }), (sequence) => {
      const layout = formulaLayoutSchema.parse(convertLatex(sequence.join(' ')));

      expect(JSON.stringify(layout)).not.toMatch(/NaN|Infinity/);
    }),
  );
});
