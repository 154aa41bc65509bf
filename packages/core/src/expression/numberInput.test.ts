import { parseFieldExpression, parseNumberInput } from './numberInput';

test.each([
  [' 2.5 ', 2.5],
  ['−2,5', -2.5],
  ['0,021', 0.021],
  ['1234,567', 1234.567],
  ['1.000', 1],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,000,000', 1e6],
  ['1 000', 1000],
  ['1e-3', 0.001],
  ['1,5E+3', 1500],
  ['－３．５', -3.5],
  ['pi/4', Math.PI / 4],
  ['3×10⁸', 3e8],
  ['1½', 1.5],
  ['-0', 0],
])('reads "%s" as %d', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ ok: true, value });
});

test.each(['', 'abc', '5 kg', '1,23.5', '1,2,3', '1/0', 'sqrt(-1)', '1e999', '2+', 'x=1'])(
  'rejects "%s" with a message',
  (text) => {
    expect(parseNumberInput(text)).toEqual({ ok: false, error: expect.stringMatching(/\.$/) });
  },
);

test.each([
  ['1,000', '1000 or 1.000'],
  ['−12,345', '-12345 or -12.345'],
  ['９９９，５００', '999500 or 999.500'],
])('rejects the ambiguous "%s" and offers %s', (text, alternatives) => {
  expect(parseNumberInput(text)).toEqual({
    ok: false,
    error: `The comma could mark thousands or decimals. Type ${alternatives}.`,
  });
});

test('a formula field also rejects an ambiguous comma', () => {
  expect(parseFieldExpression('1,000').error.message).toContain('thousands or decimals');
});
