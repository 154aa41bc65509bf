import { findValue } from '@app/core/geometry/evaluation/figure';
import {
  createPointerEvent,
  createPointMatcher,
  createTestEditor,
  TEST_VIEWPORT,
  type Coordinates,
} from '@app/core/geometry/test/testEditor';
import { createPlaneSession } from '../planeSession';
import { createGeometrySession } from './geometrySession';

/** A point that started at (0, 3) has turned a quarter of the way round its circle, to (−3, 0). */
function createAnimatedSession() {
  const editor = createTestEditor();
  editor.applyTool('circle', [0, 0], [3, 0]);
  editor.applyTool('point', [0, 3]);
  const pointId = editor.getObject('C').id;
  const plane = createPlaneSession(editor.store);
  const { controller, animator } = createGeometrySession(plane, () => 'unused');
  plane.canvasStore.setState({ size: TEST_VIEWPORT });
  animator.playPoint(pointId);
  animator.advanceTime(2000);

  return {
    pointId,
    store: editor.store,
    animator,
    getSelection: () => controller.toolStore.getState().picks,
    getPoint: () => findValue(plane.evaluationStore.getState().figure, pointId),
    dragFinger: (start: Coordinates, end = start) => {
      controller.handlePointerEvent(createPointerEvent('down', start));
      controller.handlePointerEvent(createPointerEvent('move', end));
      controller.handlePointerEvent(createPointerEvent('up', end));
    },
  };
}

test('a tap selects an animated point where it is drawn', () => {
  const { dragFinger, getSelection, pointId } = createAnimatedSession();

  dragFinger([-3, 0]);

  expect(getSelection()).toEqual([{ id: pointId }]);
});

test('a tap during an animation adds no undo entry', () => {
  const { dragFinger, store } = createAnimatedSession();
  const historyBefore = store.getState().history;

  dragFinger([-3, 0]);

  expect(store.getState().history).toBe(historyBefore);
});

test('an animated point stays where it is dragged', () => {
  const { animator, dragFinger, getPoint } = createAnimatedSession();

  dragFinger([-3, 0], [0, -3]);
  animator.advanceTime(1000);

  expect(getPoint()).toMatchObject(createPointMatcher([0, -3]));
});

test('dragging another point leaves the animation playing', () => {
  const { animator, dragFinger } = createAnimatedSession();

  dragFinger([3, 0], [5, 0]);

  expect(animator.animationStore.getState()).toHaveLength(1);
});
