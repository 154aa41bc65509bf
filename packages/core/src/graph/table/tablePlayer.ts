import type { StoreApi } from 'zustand/vanilla';
import type { ParameterValues } from '../../expression/scope';
import { getTablePoints, type DataTable } from './dataTable';

/** The override that is set while the table plays. No slider name or object id has a colon. */
export const PLAYED_POINT_COUNT_KEY = 'table:playedPointCount';

const MAX_POINT_INTERVAL_MS = 500;
const MAX_PLAYBACK_DURATION_MS = 10_000;

/** Shows a table's points one after another. It never changes the content. */
interface TablePlayer {
  readonly startPlayback: () => void;
  /** Stops by itself one interval after the last point has appeared. */
  readonly advancePlayback: (durationMs: number) => void;
  readonly stopPlayback: () => void;
}

/** `overrideStore` may hold keys of other owners; they are left alone. */
export function createTablePlayer(
  getTable: () => DataTable,
  overrideStore: StoreApi<ParameterValues>,
): TablePlayer {
  let elapsedMs = 0;

  function startPlayback(): void {
    elapsedMs = 0;
    overrideStore.setState({ [PLAYED_POINT_COUNT_KEY]: 1 });
  }

  function stopPlayback(): void {
    const { [PLAYED_POINT_COUNT_KEY]: playedCount, ...otherOverrides } = overrideStore.getState();
    if (playedCount !== undefined) overrideStore.setState(otherOverrides, true);
  }

  function advancePlayback(durationMs: number): void {
    const previousCount = overrideStore.getState()[PLAYED_POINT_COUNT_KEY];
    if (previousCount === undefined) return;

    elapsedMs += durationMs;
    const pointCount = getTablePoints(getTable()).length;
    const intervalMs = Math.min(MAX_POINT_INTERVAL_MS, MAX_PLAYBACK_DURATION_MS / pointCount);
    const playedCount = 1 + Math.floor(elapsedMs / intervalMs);
    if (playedCount > pointCount) {
      stopPlayback();
    } else if (playedCount !== previousCount) {
      overrideStore.setState({ [PLAYED_POINT_COUNT_KEY]: playedCount });
    }
  }

  return { startPlayback, advancePlayback, stopPlayback };
}
