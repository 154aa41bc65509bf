import { DEFAULT_PLANE_VIEW } from '@app/core/plane/planeView';
import { Canvas } from '@app/mobile/src/canvas/Canvas';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CANVAS_SIZE, sendTouch } from '../support/canvas';

const START = { x: 100, y: 100 };
const END = { x: 200, y: 100 };

/** Returns the list that collects the type of each pointer event. */
function renderCanvas(downResult?: 'capture') {
  const eventTypes: string[] = [];
  render(
    <Canvas
      viewport={{ ...DEFAULT_PLANE_VIEW, ...CANVAS_SIZE }}
      scaleLimits={{ minScale: 1, maxScale: 100 }}
      redrawMode="continuous"
      description="Test canvas"
      onViewChange={jest.fn()}
      onPointerEvent={({ type }) => {
        eventTypes.push(type);
        return downResult;
      }}
    >
      {null}
    </Canvas>,
    { wrapper: GestureHandlerRootView },
  );
  return eventTypes;
}

/** Lists the functions that `worklet` captures, directly or not, and that are not worklets. */
function listPlainFunctionNames(worklet): string[] {
  return Object.entries(worklet.__closure ?? {}).flatMap(([name, value]) => {
    if (typeof value !== 'function') return [];
    return '__workletHash' in value ? listPlainFunctionNames(value) : [name];
  });
}

test('a second finger cancels the captured pointer', async () => {
  const eventTypes = renderCanvas('capture');
  await sendTouch('onTouchesDown', START);

  await sendTouch('onTouchesDown', END, { id: 1 });

  expect(eventTypes).toEqual(['down', 'cancel']);
});

test('a stylus replaces a palm that touched first', async () => {
  const eventTypes = renderCanvas('capture');
  await sendTouch('onTouchesDown', START);

  await sendTouch('onTouchesDown', END, { id: 1, pointerType: PointerType.STYLUS });

  expect(eventTypes).toEqual(['down', 'cancel', 'down']);
});

test('a swipe that ends before it can pan is not a tap', async () => {
  const eventTypes = renderCanvas();
  await sendTouch('onTouchesDown', START);

  await sendTouch('onTouchesUp', END);

  expect(eventTypes).toEqual(['down', 'cancel']);
});

// Jest has no UI runtime, where calling a plain function crashes.
test('the only plain functions in the touch worklets are scheduleOnRN and its argument', () => {
  renderCanvas();

  const names = Object.values(getByGestureTestId('canvas').handlers).flatMap(
    listPlainFunctionNames,
  );

  expect(new Set(names)).toEqual(new Set(['scheduleOnRN', 'onMessage']));
});
