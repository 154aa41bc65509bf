import { EMPTY_TABLE } from '../dataTable';

type Pair<Value> = readonly [x: Value, y: Value];

export function createRows<Value>(...pairs: Pair<Value>[]) {
  return pairs.map(([x, y]) => ({ x, y }));
}

export function createTable(...pairs: Pair<number | null>[]) {
  return { ...EMPTY_TABLE, rows: createRows(...pairs) };
}

export function createPlottedTable(...pairs: Pair<number | null>[]) {
  return { ...createTable(...pairs), isPlotted: true };
}
