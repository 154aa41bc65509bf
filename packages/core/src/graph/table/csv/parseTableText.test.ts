import fc from 'fast-check';
import { dataTableSchema, EMPTY_TABLE } from '../dataTable';
import { createRows } from '../test/createTable';
import { parseTableText } from './parseTableText';

test.each([
  ['commas', '0.25,-1.5\n2,1250'],
  ['commas and spaces', ' 0.25, -1.5\n2 , 1250 '],
  ['tabs', '0.25\t-1.5\n2\t1250\n'],
  ['tabs and decimal commas', '0,25\t-1,5\n2\t1250'],
  ['semicolons and decimal commas', '0,25;-1,5\n2;1250'],
  ['quoted decimal commas', '"0,25","-1,5"\n2,1250'],
  ['aligned columns', '  0,25   -1,5\n  2      1250'],
  ['mixed line endings', 'x,y\r0.25,-1.5\r\n2,1250\n'],
  ['a byte-order mark', '\uFEFF"0.25",-1.5\n2,1250'],
  ['a title and a header', 'Lab 3 2027; group B\nMass,5\n\nt (s),v (m/s)\n0.25,-1.5\n2,1250'],
  ['a header of reciprocals', '1/u,1/v\n0.25,-1.5\n2,1250'],
  ['Excel’s separator line', 'sep=;\n0,25;-1,5\n2;1250'],
  ['blank rows', '\n0.25,-1.5\n,\n\n2,1250\n,\n'],
  ['empty columns', ',0.25,,-1.5,\n,2,,1250,'],
  ['labels and notes', 'Run,t,v,Notes\nA,0.25,-1.5,\nB,2,1250,took 2 or 3 tries'],
  ['typographic characters', '０．２５\t−1.5\n2\t1\u202F250'],
  ['exponents', '2.5E-01,-1.5e0\n+2,1.25E+3'],
  ['thousands commas', '0.25\t-1.5\n2\t1,250'],
  ['thousands points', '0,25;-1,5\n2;1.250'],
  ['a Markdown table', '| x | y |\n|:--|--:|\n| 0.25 | -1.5 |\n| 2 | 1250 |'],
  ['a code fence', '```csv\n0.25,-1.5\n2,1250\n```'],
  ['full-width punctuation', '（0.25，-1.5）；（2，1250）'],
  ['x and y along two rows', 'x\t0.25\t2\ny\t-1.5\t1250'],
  ['named points', 'A\t0.25\t-1.5\nB\t2\t1250'],
  ['coordinate pairs', '(0.25, -1.5), (2,1250)'],
])('text with %s gives the same rows', (_form, text) => {
  expect(parseTableText(text)).toMatchObject({
    value: { rows: createRows([0.25, -1.5], [2, 1250]) },
  });
});

test('a missing reading is a blank cell', () => {
  expect(parseTableText('x,y\n1,\n2,4\nn/a,6').value.rows).toEqual(
    createRows([1, null], [2, 4], [null, 6]),
  );
});

test('columns headed y and x are swapped', () => {
  expect(parseTableText('Y,X\n1,2').value.rows).toEqual(createRows([2, 1]));
});

test.each([
  ['Spring\n"Length, m",Force\n1,2', { xName: 'Length, m', yName: 'Force' }],
  ['x,y\n1,2', { xName: '', yName: '' }],
  ['t,T (\uFFFDC)\n1,2', { xName: 't', yName: '' }],
  ['t;0;1;2\nv;0;9,8;19,6', { xName: 't', yName: 'v' }],
  ['Spring\n1,2', undefined],
  ['Length (m) Force (N)\n1 2', undefined],
])('the column names of %j are %j', (text, expected) => {
  expect(parseTableText(text).value.columnNames).toEqual(expected);
});

describe('a separator before three digits', () => {
  test.each([
    ['a decimal comma in the other column', '0,5\t1,250', 1.25],
    ['a decimal comma in a later row', '1\t1,250\n2\t0,750', 1.25],
    ['two thousands commas in a later row', '1\t1,250\n2\t1,250,000', 1250],
    ['the absence of commas and semicolons', '1\t1.250', 1.25],
  ])('is decided by %s', (_evidence, text, expected) => {
    expect(parseTableText(text).value.rows[0].y).toBe(expected);
  });

  test.each([
    ['1\t900\n2\t1,250', 'In row 2, the comma in “1,250”'],
    ['1;900\n2;1.250', 'In row 2, the point in “1.250”'],
    ['0.5\t0,5\n2\t1,250', 'In row 2, the comma in “1,250”'],
  ])('is ambiguous in %j', (text, location) => {
    expect(parseTableText(text).error.message).toBe(
      `${location} could mark thousands or decimals.`,
    );
  });

  test.each([
    ['.', 1250],
    [',', 1.25],
  ])('follows the chosen decimal separator "%s"', (separator, expected) => {
    expect(parseTableText('1\t1,250', separator).value.rows[0].y).toBe(expected);
  });
});

test.each([
  ['no text', ' \n', 'There is no data'],
  ['one column', '1\n2\n3', 'No row has two numbers'],
  ['one column with decimal commas', '0,5\n0,021', '“0,021” in row 2 could be one number or two'],
  ['units and decimal commas', '0,5 m;1,5', 'No row has two numbers'],
  ['dates', '2027-01-08,5', 'No row has two numbers'],
  ['three columns', 'a;b;c\n1;2;3', 'Row 2 has a third column'],
  ['unquoted decimal commas', '1,2\n1,5,3', 'If the numbers contain commas'],
  ['a typing mistake', '1,2\n\n3,4o', '“4o” in row 3 isn’t a number'],
  ['a typing mistake in the first row', 'O.5,2\n3,4', '“O.5” in row 1 isn’t a number'],
  ['units in the first row', '5 cm,2 N\n6,3', '“5 cm” in row 1 isn’t a number'],
  ['spreadsheet errors in the first row', 't,v\n#REF!,#DIV/0!\n1,2', '“#REF!” in row 2'],
  ['a summary row', 'A,1,2\nB,3,4\nMean,2,3', '“Mean” in row 3 isn’t a number'],
  ['an overflowing number', '1,2\n3,1e999', '“1e999” in row 2 isn’t a number'],
  ['a lone number in aligned columns', '1 2\n  4', 'Row 2 has one number'],
  ['an unmatched quotation mark', '1,2\n3,"4\n5,6', 'Row 2 has a stray quotation mark'],
  ['UTF-16', '1\0,\u00002\0', 'CSV UTF-8'],
  ['501 rows', '1,2\n'.repeat(501), 'has 501 rows, and a table holds up to 500'],
  ['a million rows', '1,2\n'.repeat(1e6), 'too much data'],
])('rejects %s and names the cause', (_fault, text, message) => {
  expect(parseTableText(text).error.message).toContain(message);
});

test('a header and blank rows do not count towards the 500 rows', () => {
  expect(parseTableText(`x,y\n${'1,2\n\n'.repeat(500)}`).value.rows).toHaveLength(500);
});

test('any text gives a message or rows that can be stored', () => {
  const unit = fc.constantFrom(...'0123456789.,;\t\n "-e(x)');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      const rows = parseTableText(text).value?.rows ?? [];

      expect(dataTableSchema.safeParse({ ...EMPTY_TABLE, rows }).success).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
