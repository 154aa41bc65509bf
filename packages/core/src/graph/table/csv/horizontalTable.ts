import { zip } from 'd3-array';
import { parseCsvCell } from './csvCell';

/** A label and three readings. With two readings, `A 1 2` is more probably a named point. */
const MIN_FIELD_COUNT = 4;

function isLabeledSeries([label = '', ...readings]: readonly string[]): boolean {
  return (
    parseCsvCell(label).kind === 'text' &&
    readings.every((reading) => parseCsvCell(reading).kind === 'number')
  );
}

/**
 * Textbooks print x along one row and y along the next, each after its name. Returns such a table
 * as two columns, and any other `rows` unchanged.
 */
export function convertHorizontalTable(rows: readonly string[][]): readonly string[][] {
  const filledRows = rows.filter((fields) => fields.join('').trim() !== '');
  const [xFields = [], yFields = []] = filledRows;
  if (filledRows.length !== 2 || xFields.length !== yFields.length) return rows;

  const hasAxisLabels = /^(?:xy|yx)$/i.test(`${xFields[0]}${yFields[0]}`);
  const isHorizontal =
    (hasAxisLabels || xFields.length >= MIN_FIELD_COUNT) && filledRows.every(isLabeledSeries);
  return isHorizontal ? zip(xFields, yFields) : rows;
}
