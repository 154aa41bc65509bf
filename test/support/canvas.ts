import type { Point } from '@app/core/math/vector';
import { PATH_UNITS_PER_PIXEL } from '@app/core/scene/pathData';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path, Text } from 'react-native-svg';

export const CANVAS_SIZE = { width: 390, height: 400 };

/** Jest has no layout pass, so a newly opened editor waits for this. */
export async function layoutCanvas() {
  const layout = { x: 0, y: 0, ...CANVAS_SIZE };
  const canvasArea = await screen.findByTestId('canvas-area');
  await act(async () => fireEvent(canvasArea, 'layout', { nativeEvent: { layout } }));
}

/** Calls the canvas's gesture worklets as the native recognizer does, then waits for a frame. */
export async function sendTouch(
  callbackName: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
  screenPoint: Point,
  { id = 0, pointerType = PointerType.TOUCH } = {},
) {
  const event = { pointerType, changedTouches: [{ id, ...screenPoint }] };
  await act(async () => {
    getByGestureTestId('canvas').handlers[callbackName](event, { fail: jest.fn() });
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve)));
  });
}

export async function dragOnCanvas([start, ...waypoints]: Point[], pointer = {}) {
  await sendTouch('onTouchesDown', start, pointer);
  for (const waypoint of waypoints) await sendTouch('onTouchesMove', waypoint, pointer);
  await sendTouch('onTouchesUp', waypoints.at(-1) ?? start, pointer);
}

export function tapCanvas(screenPoint: Point) {
  return dragOnCanvas([screenPoint]);
}

function getCanvasElementProps(type) {
  const elements = within(screen.getByTestId('canvas')).UNSAFE_queryAllByType(type);
  return elements.map((element) => element.props);
}

/** Returns the props (`d`, `stroke`, `fill`) of each path on the canvas. */
export function getDrawnPaths() {
  return getCanvasElementProps(Path);
}

export function getDrawnTexts() {
  return getCanvasElementProps(Text)
    .filter(({ stroke }) => stroke === undefined)
    .map(({ children }) => children);
}

/** Returns the screen point of each absolute move and line command. */
export function parsePathPoints(pathData: string) {
  return [...pathData.matchAll(/[ML](-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x) / PATH_UNITS_PER_PIXEL,
    y: Number(y) / PATH_UNITS_PER_PIXEL,
  }));
}
