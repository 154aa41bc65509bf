import { findParameter } from '../../expression/parameterEdits';
import { createDragDriver } from './test/dragDriver';
import {
  createAreaContent,
  createToolContent,
  describeFirstRow,
  setSliders,
} from './test/toolContent';

function createTangentDriver(source = 'y=x^2', p = 1) {
  return createDragDriver(setSliders(createToolContent([source], ['tangent']), { p }));
}

test.each([
  ['y=x^2', 1, { x: 1, y: 1 }, { x: -1.52, y: 0 }, 'Slope = −3'],
  ['y=sin(x)', 0, { x: 0, y: 0 }, { x: 1.5, y: 1 }, 'Slope = 0'],
  ['x^2+y^2=25', 3, { x: 3, y: 4 }, { x: 3.02, y: -4 }, 'Slope = 0.75'],
  ['r=2', 0, { x: 2, y: 0 }, { x: -3, y: 3.02 }, 'Slope = 1'],
  ['y=x^2{x<=2}', 1, { x: 1, y: 1 }, { x: 4, y: 5 }, 'Slope = 4'],
])('drags a tangent along %s', (source, position, start, end, expected) => {
  const driver = createTangentDriver(source, position);

  driver.dragHandle(start, end);

  expect(describeFirstRow(driver.getContent()).tangent[0]).toBe(expected);
});

test('a drag keeps its grab offset', () => {
  const driver = createTangentDriver();

  driver.dragHandle({ x: 1.4, y: 1 }, { x: 2.4, y: 1 });

  expect(findParameter(driver.getContent(), 'p').value).toBe(2);
});

test('a drag pauses the slider that it moves', () => {
  const driver = createTangentDriver();

  driver.dragHandle({ x: 1, y: 1 }, { x: 2, y: 1 });

  expect(driver.pauseSlider.mock.calls).toEqual([['p']]);
});

test('one undo reverts a drag', () => {
  const driver = createTangentDriver();
  const initialContent = driver.getContent();
  driver.dragHandle({ x: 1, y: 1 }, { x: 2, y: 1 });

  driver.store.undoEdit();

  expect(driver.getContent()).toBe(initialContent);
});

test('a tap on a handle changes nothing', () => {
  const driver = createTangentDriver();
  const initialContent = driver.getContent();

  driver.dragHandle({ x: 1.2, y: 1 }, { x: 1.35, y: 1 });

  expect(driver.getContent()).toBe(initialContent);
});

test('a second finger cancels a drag', () => {
  const driver = createTangentDriver();
  const initialContent = driver.getContent();
  driver.sendEvent('down', { x: 1, y: 1 });
  driver.sendEvent('move', { x: 2, y: 1 });

  driver.handlePointerEvent({ type: 'cancel' });

  expect(driver.getContent()).toBe(initialContent);
});

test('a touch away from every handle is not captured', () => {
  expect(createTangentDriver().sendEvent('down', { x: 2, y: 4 })).toBeUndefined();
});

test.each([
  ['a round number', ['y=x'], -2.72, '−2.7'],
  ['a root', ['y=sin(x)'], 3.1, 'π'],
  ['an intersection', ['y=x^2', 'y=2'], 1.45, '√2'],
])('a dragged bound snaps to %s', (_name, sources, x, expected) => {
  const driver = createDragDriver(createToolContent(sources, ['area']));

  driver.dragHandle({ x: 2, y: 0 }, { x, y: 0 });

  expect(driver.getContent().expressions[0].area.bounds).toEqual({ min: '0', max: expected });
});

test('dragging a bound that is a slider moves the slider', () => {
  const driver = createDragDriver(createAreaContent(['y=x'], '-2', 'c'));

  driver.dragHandle({ x: 1, y: 0 }, { x: 3, y: 0 });

  expect(findParameter(driver.getContent(), 'c').value).toBe(3);
});
