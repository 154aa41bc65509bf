import fc from 'fast-check';
import { parseExpression, parseStatement } from './parse';
import { parseStatementTree, parseTree } from './test/parseTree';

describe('readings', () => {
  test.each([
    ['5/3k', '(5/3)*k'],
    ['-t^2', '-(t^2)'],
    ['a^b^c', 'a^(b^c)'],
    ['3^-2t', '(3^(-2))*t'],
    ['2xsinx', '2*x*sin(x)'],
    ['sin3xcos2x', 'sin(3*x)*cos(2*x)'],
    ['tan x/2', 'tan(x)/2'],
    ['a sin b(x-c)', 'a*sin(b*(x-c))'],
    ['cos^2 3x', 'cos(3*x)^2'],
    ['cosh^-1 x', 'acosh(x)'],
    ['ln^-1 x', 'ln(x)^(-1)'],
    ['cosec x', 'csc(x)'],
    ['tg x+arctg x', 'tan(x)+atan(x)'],
    ['Acos(kx)', 'A*cos(k*x)'],
    ['ACOS(X)', 'acos(x)'],
    ['sine^x', 'sin(e^x)'],
    ['a2^x', 'a*2^x'],
    ['log_3 81', 'log(3, 81)'],
    ['log5(x)', 'log(5, x)'],
    ['log5x', 'log(5*x)'],
    ['√3t', 'sqrt(3)*t'],
    ['√(t)^3', 'sqrt(t)^3'],
    ['nthroot(x, 5)', 'x^(1/5)'],
    ['17 mod 5', 'mod(17, 5)'],
    ['2mod(x, 3)', '2*mod(x, 3)'],
    ['max(a, b, c)', 'max(max(a, b), c)'],
    ['n!^2', 'factorial(n)^2'],
    ['5e-2', '5*e-2'],
    ['5E-2', '0.05'],
    ['|a|b|c|', 'abs(a)*b*abs(c)'],
    ['|3|t|+1|', 'abs(3*abs(t)+1)'],
    ['||a|b|+|c|', 'abs(abs(a)*b)+abs(c)'],
    ['|(2|x|)|', 'abs(2*abs(x))'],
    ['|sin|x||', 'abs(sin(abs(x)))'],
  ])('reads %s as %s', (source, explicitSource) => {
    expect(parseTree(source)).toEqual(parseTree(explicitSource));
  });

  test.each([
    ['３ｘ＾２＋ｃｏｓ（ｘ）', '3x^2+cos(x)'],
    ['COS(PI*X)', 'cos(pi*x)'],
    ['4x⁴ – 2⋅x ÷ 7', '4x^4-2*x/7'],
    ['e⁻ˣ', 'e^-x'],
    ['1¾x', '(1+3/4)x'],
    ['v₀t', 'v_0*t'],
    ['v_{max}t', 'v_{max}*t'],
    ['omega t+phi_0', 'ω*t+φ_0'],
    ['𝐴𝒙+𝜔𝑡', 'Ax+ωt'],
    ['sin〖2x+1〗', 'sin(2x+1)'],
    ['eᵏˣ', 'e^(kx)'],
    ['⌊x⌋+⌈x⌉', 'floor(x)+ceil(x)'],
    ['1+³√x', '1+cbrt(x)'],
    ['x³√x', 'x^3*sqrt(x)'],
    ['x……2｛x》＝0｝', 'x^2{x>=0}'],
    ['xâ', 'x^a'],
    ['2\u0445', '2x'],
    ['\\frac34x', '(3/4)x'],
    ['\\sqrt[n]{x+1}', '(x+1)^(1/n)'],
    ['\\(\\mathrm{e}^{\\lvert x\\rvert}\\)', 'e^|x|'],
    ['\\Omega+\\omega+\\varphi', 'Ω+ω+φ'],
    ['x\\quad\\{0\\leqslant x\\lt 1\\}', 'x{0<=x<1}'],
    ['\\frac{1}{2}\\sin\\left(\\theta\\right)\\cdot\\sqrt{x}', '1/2*sin(θ)*sqrt(x)'],
    ['\\sqrt[3]{x}+\\operatorname{floor}\\left(x\\right)', 'cbrt(x)+floor(x)'],
    ['a\\sin x', 'a*sin(x)'],
    ['x\\left\\{0\\le x\\le 1\\right\\}', 'x{0<=x<=1}'],
  ])('reads the pasted text %s as %s', (source, plainSource) => {
    expect(parseTree(source)).toEqual(parseTree(plainSource));
  });
});

describe('statements', () => {
  test('splits a chain into comparisons', () => {
    expect(parseStatementTree('0<y<=x').comparisons).toEqual([
      { operator: '<', left: parseTree('0'), right: parseTree('y') },
      { operator: '≤', left: parseTree('y'), right: parseTree('x') },
    ]);
  });

  test('applies trailing restrictions to the whole statement', () => {
    expect(parseStatementTree('y=x+1{x>0}{x<a}')).toMatchObject({
      comparisons: [{ right: parseTree('x+1') }],
      restriction: [{ operator: '>' }, { operator: '<' }],
    });
  });

  test.each([
    { source: '(1, max(2, 3))', label: undefined, itemCount: 2 },
    { source: '(t, t, t)', label: undefined, itemCount: 3 },
    { source: 'P=(1, 2)', label: 'P', itemCount: 2 },
    { source: 'E(1, 2)', label: 'E', itemCount: 2 },
  ])('reads $source as a tuple of $itemCount', ({ source, label, itemCount }) => {
    expect(parseStatementTree(source)).toMatchObject({ label, items: { length: itemCount } });
  });

  test('counts typographic primes', () => {
    expect(parseTree('f”’(x)', { functionNames: ['f'] })).toMatchObject({ derivativeOrder: 3 });
  });
});

describe('symbol table', () => {
  test('reports the longest matching names with their spans as typed', () => {
    const parsed = parseExpression('½AB²+∠ABC', { variableNames: ['A', 'AB', '∠ABC'] });

    expect(parsed.value.references).toEqual([
      { kind: 'variable', name: 'AB', span: { start: 1, end: 3 } },
      { kind: 'variable', name: '∠ABC', span: { start: 5, end: 9 } },
    ]);
  });

  test('prefers a symbol to a built-in name of the same length', () => {
    expect(parseTree('LN', { variableNames: ['LN'] })).toEqual({ kind: 'variable', name: 'LN' });
  });

  test('prefers a longer built-in name to a symbol', () => {
    expect(parseTree('sin x', { functionNames: ['s'] })).toEqual(parseTree('sin x'));
  });
});

describe('errors', () => {
  test.each([
    ['y=ln(x', '(x', 'Add “)” to close the bracket after ln.'],
    ['x²+|x-1', '|x-1', 'Add “|” to close the bracket.'],
    ['y=(x+1]', ']', 'Close “(” with “)”, not “]”.'],
    ['y=x)', ')', 'This “)” has no opening bracket.'],
    ['y=x+', '+', 'Add a value after “+”.'],
    ['y=/x', '/', 'Add a value before “/”.'],
    ['y=cos', 'cos', 'Add a value after cos, as in cos(x).'],
    ['y=cos()', '()', 'Add a value between the brackets.'],
    ['y=mod(x)', 'mod', 'mod takes two values, as in mod(x, 2).'],
    ['y=1.2.3', '1.2.3', 'A number can have only one decimal point.'],
    ['y=1 000', '1 000', 'Add an operator between 1 and 000, or delete the space.'],
    ['y=0,5x', ',', 'Write a decimal as 1.5, or a point as (1, 5).'],
    ['y=x^2, x>0', ',', 'Put a condition in braces, as in y=x {x>0}.'],
    ['y=4e5', '4e5', 'Write 4E5 for 4×10^5, or 4e*5 to multiply by the number e.'],
    ['y=1E999', '1E999', 'This number is too large.'],
    ['y=x🙂', '🙂', '“🙂” can’t be used here. Delete it.'],
    ['y=\\eta x', '\\eta', 'The LaTeX command \\eta can’t be used here.'],
    ['y=x3-x', 'x3', 'Write x^3 for a power, x_3 for a subscript or x*3 to multiply.'],
    ['6x10^23', 'x', 'This is the letter x. Replace it with “*” for times, or add “*” after it.'],
    ['y=In(x)', 'In', 'Type the natural logarithm as ln, with a small L.'],
    ['y=sqr(x)', 'sqr', 'Type a root as sqrt(x), cbrt(x) or nthroot(x, n).'],
    ['y=1{x>0 and x<1}', 'and', 'Give each condition its own braces, as in {x>0}{x<2}.'],
    ['y=2x (x≥1)', '≥', 'Put a condition in braces, as in y=x {x>0}.'],
    ['sin(x<y', '(x', 'Add “)” to close the bracket after sin.'],
    ['(0,1),(2,3)', ',', 'Give each point its own row, or paste the list into the Table.'],
    [
      'x=t, y=2t',
      ',',
      'Give each equation its own row. Type a parametric curve as (cos t, sin t).',
    ],
    [
      '\\frac{d}{dx}x',
      '\\frac{d}{dx}',
      'For a derivative, define f(x) in one row and type f′(x) in another.',
    ],
    ['y=x=2', '=x=2', 'An equation has one “=”. Put a condition in braces, as in y=x {x>0}.'],
  ])('in %s, marks %s and says: %s', (source, faultyText, message) => {
    const { error } = parseStatement(source);

    expect([source.slice(error.span.start, error.span.end), error.message]).toEqual([
      faultyText,
      message,
    ]);
  });

  test('rejects over-long input', () => {
    expect(parseStatement('x+'.repeat(500_000)).error.code).toBe('tooLong');
  });

  test.each(['(', '|', '{', 'sin', '√', 'x^', 'ln^', 'log_', '\\frac', '\\sqrt[', 'xx', 'x!!x'])(
    'rejects 300 nested %s',
    (fragment) => {
      expect(parseStatement(`${fragment.repeat(300)}x`).error.code).toBe('tooComplex');
    },
  );

  test('returns a tree or an error inside the text for any input', () => {
    const fragment = fc.constantFrom(
      ..."xye2.,:+-*/^!°√²½_'()[]{}|=<≤ ",
      'sin',
      'log',
      'mod',
      'f',
      '\\frac',
    );
    const source = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment }));

    fc.assert(
      fc.property(source, (text) => {
        const parsed = parseStatement(text, { functionNames: ['f'] });
        return (
          parsed.ok ||
          (parsed.error.span.start <= parsed.error.span.end && parsed.error.span.end <= text.length)
        );
      }),
      { numRuns: 3000 },
    );
  });
});
