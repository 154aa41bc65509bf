import { createMemoizer } from '../../common/memoize';
import type { Result } from '../../common/result';
import type { ParameterValues } from '../../expression/scope';
import type { Point } from '../../math/vector';
import { fitPoints, type Fit } from '../regression/fitPoints';
import { getTablePoints, type DataTable } from './dataTable';
import { PLAYED_POINT_COUNT_KEY } from './tablePlayer';

/** What the canvas shows of a table. */
export interface TableEvaluation {
  /** In row order. While the table plays, only those that have appeared. */
  readonly points: readonly Point[];
  /** Always of the whole table. */
  readonly fit?: Fit;
}

const HIDDEN_TABLE: TableEvaluation = { points: [] };

const memoizeFit = createMemoizer<DataTable['rows'], Result<Fit>>();
const memoizeEvaluation = createMemoizer<DataTable, TableEvaluation>();

/** Returns undefined when no model is selected. Fits again only when the rows or model change. */
export function getTableFit(table: DataTable): Result<Fit> | undefined {
  const { rows, fit } = table;
  return (
    fit && memoizeFit(rows, [fit.model, fit.degree], () => fitPoints(getTablePoints(table), fit))
  );
}

/** The result keeps its identity while `table` and its playback position stay the same. */
export function evaluateTable(table: DataTable, overrides: ParameterValues): TableEvaluation {
  if (!table.isPlotted) return HIDDEN_TABLE;

  const playedPointCount = overrides[PLAYED_POINT_COUNT_KEY];
  return memoizeEvaluation(table, [playedPointCount], () => {
    const fit = getTableFit(table);
    return {
      points: getTablePoints(table).slice(0, playedPointCount),
      fit: fit?.ok ? fit.value : undefined,
    };
  });
}
