import { createViewport } from '../../plot/test/plotFixtures';
import { evaluateGraph } from '../evaluateGraph';
import { createGraphContent } from '../test/createGraphContent';
import { createTraceDriver } from './test/traceDriver';

/** Selects the parabola y = x²/4 − 4 by tapping its vertex. */
function selectParabola(otherSources: string[] = []) {
  const content = createGraphContent(['y=x^2/4-a', ...otherSources], { a: 4 });
  const driver = createTraceDriver(content);
  driver.tapPoint(0, -4);
  return { content, driver };
}

test('a tap selects the nearest curve', () => {
  const driver = createTraceDriver(createGraphContent(['y=3', 'y=4']));

  driver.tapPoint(5, 3.7);

  expect(driver.getCalloutText()).toBe('(5, 4)');
});

test('a tap prefers a point to the curve that it is on', () => {
  const driver = createTraceDriver(createGraphContent(['y=3', 'P=(5,3)']));

  driver.tapPoint(5.5, 3);

  expect(driver.getCalloutText()).toBe('P (5, 3)');
});

test('a tap near a key point focuses it', () => {
  const { driver } = selectParabola();

  driver.tapPoint(4.5, 0.4);

  expect(driver.getCalloutText()).toBe('Root (4, 0)');
});

test('a tap on empty space clears the selection', () => {
  const { driver } = selectParabola();

  driver.tapPoint(0, 8);

  expect(driver.getState().selection).toBeUndefined();
});

test('a pointer on an unselected curve is not captured, so that it can pan', () => {
  const { driver } = selectParabola(['y=8']);

  driver.sendEvent('down', { x: 0, y: 8 });

  expect(driver.getState().gesture).toBeUndefined();
});

test.each([
  ['follows the x of a finger that leaves the curve', { x: 2.02, y: 6 }, '(2, −3)'],
  ['snaps to a key point', { x: 4.1, y: 0 }, 'Root (4, 0)'],
])('a slide %s', (_name, end, expected) => {
  const { driver } = selectParabola();

  driver.sendEvent('down', { x: 0, y: -4 });
  driver.sendEvent('move', end);

  expect(driver.getCalloutText()).toBe(expected);
});

test.each(['x^2+y^2=25', 'r=5'])('a slide along %s traces the nearest point', (source) => {
  const driver = createTraceDriver(createGraphContent([source]));
  driver.tapPoint(5, 0);

  driver.sendEvent('down', { x: 5, y: 0 });
  driver.sendEvent('move', { x: 3.6, y: 4.8 });

  expect(driver.getFocus().point).toEqual({ x: expect.closeTo(3, 1), y: expect.closeTo(4, 1) });
});

test('a second finger ends the slide and keeps the selection', () => {
  const { driver } = selectParabola();
  const { selection } = driver.getState();
  driver.sendEvent('down', { x: 0, y: -4 });

  driver.sendEvent('cancel');

  expect(driver.getState()).toEqual({ selection });
});

test('the callout follows its key point during an animation', () => {
  const { content, driver } = selectParabola();

  driver.updateContext({ graph: evaluateGraph(content, { a: 2 }), quality: 'interactive' });

  expect(driver.getCalloutText()).toBe('Minimum · y-intercept (0, −2)');
});

test('an animation of many curves searches for no key points', () => {
  const { content, driver } = selectParabola(['y=1', 'y=2', 'y=3', 'y=4', 'y=5']);

  driver.updateContext({ graph: evaluateGraph(content, { a: 2 }), quality: 'interactive' });

  expect(driver.getKeyPoints()).toEqual([]);
});

test('a pan reuses the key points', () => {
  const { driver } = selectParabola();
  const keyPoints = driver.getKeyPoints();

  driver.updateContext({
    viewport: createViewport({ xMin: -9, xMax: 11 }),
    quality: 'interactive',
  });

  expect(driver.getKeyPoints()).toBe(keyPoints);
});

test('the callout is hidden when its point is panned out of view', () => {
  const { driver } = selectParabola();
  driver.tapPoint(-4, 0);

  driver.updateContext({ viewport: createViewport({ xMin: 0, xMax: 20 }) });

  expect(driver.getCalloutText()).toBeUndefined();
});

test('deleting the selected row removes its analysis', () => {
  const { driver } = selectParabola();

  driver.updateContext({ graph: evaluateGraph(createGraphContent([])) });

  expect(driver.getKeyPoints()).toBeUndefined();
});
