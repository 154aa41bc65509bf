import fc from 'fast-check';
import { createRows } from '../test/createTable';
import { formatTableCsv } from './formatTableCsv';
import { parseTableText } from './parseTableText';

const UNNAMED_COLUMNS = { xName: '', yName: '' };

test('writes a header, and an empty field for a blank cell', () => {
  expect(formatTableCsv(createRows([-1.5, 2], [3, null]), UNNAMED_COLUMNS)).toBe(
    '\uFEFFx,y\r\n-1.5,2\r\n3,\r\n',
  );
});

test('a name that resembles a formula stays text in a spreadsheet', () => {
  expect(formatTableCsv([], { xName: '=A1+1', yName: 'F' })).toContain(`"'=A1+1",F`);
});

test('an import restores the exported names', () => {
  const columnNames = { xName: '-ln(V)', yName: 'Length, "L" (µm)' };

  const text = formatTableCsv(createRows([1, 2]), columnNames);

  expect(parseTableText(text).value.columnNames).toEqual(columnNames);
});

test('an import restores every digit of the exported rows', () => {
  const value = fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0);
  fc.assert(
    fc.property(fc.array(fc.record({ x: value, y: value }), { minLength: 1 }), (rows) => {
      expect(parseTableText(formatTableCsv(rows, UNNAMED_COLUMNS)).value.rows).toEqual(rows);
    }),
  );
});
