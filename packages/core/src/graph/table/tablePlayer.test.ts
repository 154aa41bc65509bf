import { range } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_FIT_SETTINGS } from '../regression/fitSettings';
import { evaluateTable } from './evaluateTable';
import { createTablePlayer } from './tablePlayer';
import { createPlottedTable, createRows } from './test/createTable';

const TABLE = {
  ...createPlottedTable([3, 1], [9, null], [1, 2], [2, 5]),
  fit: DEFAULT_FIT_SETTINGS,
};

function playTable(durationMs, table = TABLE) {
  const overrideStore = createStore(() => ({ a: 2 }));
  const player = createTablePlayer(() => table, overrideStore);
  player.startPlayback();
  player.advancePlayback(durationMs);
  return { player, overrideStore, evaluation: evaluateTable(table, overrideStore.getState()) };
}

test.each([
  [0, createRows([3, 1])],
  [500, createRows([3, 1], [1, 2])],
  [1000, createRows([3, 1], [1, 2], [2, 5])],
])('after %d ms the points are %j', (durationMs, expected) => {
  expect(playTable(durationMs).evaluation.points).toEqual(expected);
});

test('a full table is half shown after 5 seconds', () => {
  const table = createPlottedTable(...range(500).map((x) => [x, x]));

  expect(playTable(4999, table).evaluation.points).toHaveLength(250);
});

test('the end of playback removes only its own override', () => {
  expect(playTable(1500).overrideStore.getState()).toEqual({ a: 2 });
});

test('a frame that arrives after a stop does not resume playback', () => {
  const { player, overrideStore } = playTable(0);
  player.stopPlayback();

  player.advancePlayback(500);

  expect(overrideStore.getState()).toEqual({ a: 2 });
});

test('playback reuses the fit of the whole table', () => {
  expect(playTable(0).evaluation.fit.coefficients).toBe(evaluateTable(TABLE, {}).fit.coefficients);
});
