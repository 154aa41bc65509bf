import {
  deleteTableRow,
  EMPTY_TABLE,
  getNextCell,
  getTablePoints,
  parseCellInput,
  setTableCell,
} from './dataTable';
import { createTable } from './test/createTable';

test('skips rows that have a blank cell', () => {
  const table = createTable([0, 1], [null, null], [5, null], [2, 0]);

  expect(getTablePoints(table)).toEqual([
    { x: 0, y: 1 },
    { x: 2, y: 0 },
  ]);
});

test('typing below the last row adds blank rows in between', () => {
  expect(setTableCell(EMPTY_TABLE, { rowIndex: 1, column: 'y' }, 7)).toEqual(
    createTable([null, null], [null, 7]),
  );
});

test('clearing the last cell drops the trailing blank rows', () => {
  const table = createTable([1, 2], [null, null], [3, null]);

  expect(setTableCell(table, { rowIndex: 2, column: 'x' }, null)).toEqual(createTable([1, 2]));
});

test.each([
  { rowIndex: 499, value: 1, expectedRowCount: 500 },
  { rowIndex: 500, value: 1, expectedRowCount: 0 },
  { rowIndex: 0, value: Infinity, expectedRowCount: 0 },
])(
  'setting row index $rowIndex to $value gives $expectedRowCount rows',
  ({ rowIndex, value, expectedRowCount }) => {
    expect(setTableCell(EMPTY_TABLE, { rowIndex, column: 'x' }, value).rows).toHaveLength(
      expectedRowCount,
    );
  },
);

test('deleting a row moves the later rows up', () => {
  expect(deleteTableRow(createTable([1, 2], [3, 4]), 0)).toEqual(createTable([3, 4]));
});

test.each(['5\t-2', '5 -2'])('the two pasted cells %j are not read as a subtraction', (text) => {
  expect(parseCellInput(text).error).toContain('several cells');
});

test('blank text clears a cell', () => {
  expect(parseCellInput('  ')).toEqual({ ok: true, value: null });
});

test.each([
  [
    { rowIndex: 0, column: 'x' },
    { rowIndex: 0, column: 'y' },
  ],
  [
    { rowIndex: 0, column: 'y' },
    { rowIndex: 1, column: 'x' },
  ],
  [{ rowIndex: 499, column: 'y' }, undefined],
])('the cell after %j is %j', (address, expected) => {
  expect(getNextCell(address)).toEqual(expected);
});
