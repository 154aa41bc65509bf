import { parseNumberInput } from './numberInput';

test.each([
  [' 2.5 ', 2.5],
  ['−2,5', -2.5],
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

test.each(['', 'abc', '5 kg', '1,234.5', '1,2,3', '1/0', 'sqrt(-1)', '1e999', '2+', 'x=1'])(
  'rejects "%s" with a message',
  (text) => {
    expect(parseNumberInput(text)).toEqual({ ok: false, error: expect.stringMatching(/\.$/) });
  },
);
