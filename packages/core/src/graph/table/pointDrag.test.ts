import { createFakeClock } from '../../../../../dev/fakes/fakeClock';
import { createEditorStore } from '../../editor/editorStore';
import { createViewport } from '../../plot/test/plotFixtures';
import { evaluateTable } from './evaluateTable';
import { createPointDrag } from './pointDrag';
import { createPlottedTable, createRows } from './test/createTable';

const TABLE = createPlottedTable([0, null], [1.234, 1], [5, 5], [6, 5]);

/** One world unit is 20 px. */
function createTestDrag(table = TABLE) {
  const store = createEditorStore({
    initialContent: { table },
    initialView: createViewport(),
    saveContent: async () => undefined,
    clock: createFakeClock(),
  });
  const { handlePointerEvent } = createPointDrag({
    store,
    getViewport: createViewport,
    getPlottedPoints: () => evaluateTable(store.getState().content.table, {}).points,
  });
  const sendEvent = (type, x, y) => handlePointerEvent({ type, worldPoint: { x, y } });

  function dragPointer(start, ...waypoints) {
    sendEvent('down', ...start);
    waypoints.forEach((waypoint) => sendEvent('move', ...waypoint));
    sendEvent('up', ...waypoints.at(-1));
  }

  return { store, sendEvent, dragPointer, getRows: () => store.getState().content.table.rows };
}

test('a drag moves the nearest point by the pointer’s displacement', () => {
  const { dragPointer, getRows } = createTestDrag();

  dragPointer([5.7, 5.3], [7.7, 2.3]);

  expect(getRows()).toEqual(createRows([0, null], [1.234, 1], [5, 5], [8, 2]));
});

test('a dragged value has only the decimals that the zoom can show', () => {
  const { dragPointer, getRows } = createTestDrag();

  dragPointer([5, 5], [3.14159, 7.389]);

  expect(getRows()[2]).toEqual({ x: 3.1, y: 7.4 });
});

test('a vertical drag keeps x exactly', () => {
  const { dragPointer, getRows } = createTestDrag();

  dragPointer([1.2, 1], [1.4, 4]);

  expect(getRows()[1]).toEqual({ x: 1.234, y: 4 });
});

test('a drag is one undo entry', () => {
  const { store, dragPointer } = createTestDrag();

  dragPointer([5, 5], [4, 4], [3, 3]);

  expect(store.getState().history.past).toHaveLength(1);
});

test('a tap adds no undo entry', () => {
  const { store, dragPointer } = createTestDrag();

  dragPointer([1.2, 1], [1.3, 1.2]);

  expect(store.getState().history.past).toEqual([]);
});

test('a second finger restores the point', () => {
  const { sendEvent, getRows } = createTestDrag();
  sendEvent('down', 5, 5);
  sendEvent('move', 3, 3);

  sendEvent('cancel');

  expect(getRows()).toBe(TABLE.rows);
});

test.each([
  ['on a plotted point', TABLE, 6, 'capture'],
  ['40 px from a point', TABLE, 7, undefined],
  ['on a point that is not plotted', { ...TABLE, isPlotted: false }, 5, undefined],
])('a touch %s gives the expected capture', (_position, table, y, expected) => {
  expect(createTestDrag(table).sendEvent('down', 5, y)).toBe(expected);
});
