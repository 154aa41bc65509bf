import { createGraphContent } from '../test/createGraphContent';
import { createTraceDriver } from './test/traceDriver';

test.each([
  ['starts at the leftmost key point of the first row', [1], 'Root (−2, 0)'],
  ['goes from left to right', [1, 1], 'Minimum · y-intercept (0, −4)'],
  ['goes back', [1, 1, -1], 'Root (−2, 0)'],
  ['skips a row without key points', [1, 1, 1, 1], 'y-intercept (0, −6)'],
  ['goes back to the rightmost key point of the previous row', [-1, -1], 'Root (2, 0)'],
  ['stays at the last key point', [-1, 1], 'y-intercept (0, −6)'],
])('stepping %s', (_name, directions, expected) => {
  const driver = createTraceDriver(createGraphContent(['y=x^2-4', '2+3', 'y=-6']));

  directions.forEach(driver.selectAdjacentPoint);

  expect(driver.getCalloutText()).toBe(expected);
});
