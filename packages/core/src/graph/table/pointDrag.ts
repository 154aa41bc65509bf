import { least } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import type { EditorStore, ReadonlyStore } from '../../editor/editorStore';
import {
  HIT_RADIUS_PX,
  TAP_TOLERANCE_PX,
  type CanvasPointerHandler,
} from '../../editor/pointerEvent';
import { subtractVectors, type Point } from '../../math/vector';
import type { View2d, Viewport } from '../../math/viewport';
import { roundCoordinate } from '../../plot/roundCoordinate';
import { getScreenDistance } from '../../plot/screenPolyline';
import { setTableCell, TABLE_COLUMNS, updateTable, type DataTable } from './dataTable';

interface PointDragState {
  readonly rowIndex: number;
  /** The row's values, and the pointer's world position, when the pointer went down. */
  readonly initialPoint: Point;
  readonly downPoint: Point;
  /** A column changes only once the pointer has moved along its axis, so a vertical drag keeps x. */
  readonly movedColumns: readonly (keyof Point)[];
}

export interface PointDrag {
  /** Holds a state while a pointer is down on a plotted point. */
  readonly dragStore: ReadonlyStore<PointDragState | undefined>;
  readonly handlePointerEvent: CanvasPointerHandler;
}

interface PointDragOptions<Content> {
  readonly store: EditorStore<Content, View2d>;
  readonly getViewport: () => Viewport;
  /** Returns the points on the canvas, which are elements of the table's `rows`. */
  readonly getPlottedPoints: () => readonly Point[];
}

/** Dragging a plotted point edits its row, as one undo entry. */
export function createPointDrag<Content extends { readonly table: DataTable }>({
  store,
  getViewport,
  getPlottedPoints,
}: PointDragOptions<Content>): PointDrag {
  const dragStore = createStore<PointDragState | undefined>(() => undefined);

  function startDrag(downPoint: Point): 'capture' | undefined {
    const viewport = getViewport();
    const getDistancePx = (point: Point): number => getScreenDistance(viewport, point, downPoint);
    const initialPoint = least(getPlottedPoints(), getDistancePx);
    if (initialPoint === undefined || getDistancePx(initialPoint) > HIT_RADIUS_PX) return undefined;

    const rowIndex = store.getState().content.table.rows.indexOf(initialPoint);
    dragStore.setState({ rowIndex, initialPoint, downPoint, movedColumns: [] });
    return 'capture';
  }

  function movePoint(drag: PointDragState, worldPoint: Point): void {
    const { rowIndex, initialPoint, downPoint } = drag;
    const { scaleX, scaleY } = getViewport();
    const scale = { x: scaleX, y: scaleY };
    const offset = subtractVectors(worldPoint, downPoint);
    const movedColumns = TABLE_COLUMNS.filter(
      (column) =>
        drag.movedColumns.includes(column) ||
        Math.abs(offset[column] * scale[column]) > TAP_TOLERANCE_PX,
    );
    dragStore.setState({ ...drag, movedColumns });

    const moveCell = (table: DataTable, column: keyof Point): DataTable => {
      const value = roundCoordinate(initialPoint[column] + offset[column], scale[column]);
      return setTableCell(table, { rowIndex, column }, value);
    };
    store.previewEdit((content) =>
      updateTable(content, movedColumns.reduce(moveCell, content.table)),
    );
  }

  const handlePointerEvent: CanvasPointerHandler = (event) => {
    if (event.type === 'down') return startDrag(event.worldPoint);

    const drag = dragStore.getState();
    if (drag === undefined) return undefined;

    if (event.type === 'cancel') store.cancelPreview();
    else movePoint(drag, event.worldPoint);
    if (event.type === 'up') store.commitPreview();
    if (event.type !== 'move') dragStore.setState(undefined);
    return undefined;
  };

  return { dragStore, handlePointerEvent };
}
