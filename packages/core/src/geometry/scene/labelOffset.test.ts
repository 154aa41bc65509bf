import { cross } from 'd3-array';
import { ORIGIN, rotateVector } from '../../math/vector';
import { getPolarPoint } from '../values/angles';
import { getAutomaticOffset } from './labelOffset';

const VIEWPORT = { centerX: 0, centerY: 0, scaleX: 10, scaleY: 10, width: 200, height: 200 };
const LABEL_SIZE = { width: 36, height: 14 };
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The clockwise angle in degrees from the bisector to each corner of the angle's label. */
function listCornerAngles(sweepDegrees: number, bisectorDegrees: number) {
  const bisectorAngle = bisectorDegrees * RADIANS_PER_DEGREE;
  const anchor = {
    position: ORIGIN,
    direction: getPolarPoint(ORIGIN, 1, bisectorAngle),
    clearancePx: 30,
    sweep: sweepDegrees * RADIANS_PER_DEGREE,
  };
  const center = getAutomaticOffset(anchor, LABEL_SIZE, VIEWPORT);
  return cross([-18, 18], [-7, 7], (x, y) => {
    const corner = rotateVector({ x: center.x + x, y: -(center.y + y) }, -bisectorAngle);
    return -Math.atan2(corner.y, corner.x) / RADIANS_PER_DEGREE;
  });
}

describe.each([0, 45, 90, 200])('with the bisector at %d°', (bisectorDegrees) => {
  test('the label of a 40° angle is between its arms', () => {
    expect(Math.max(...listCornerAngles(40, bisectorDegrees).map(Math.abs))).toBeLessThan(20);
  });

  test('the label of a 10° angle is outside its arms', () => {
    expect(Math.min(...listCornerAngles(10, bisectorDegrees))).toBeGreaterThan(5);
  });
});
