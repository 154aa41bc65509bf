import type { Interval } from '../../../math/interval';
import { interpolateInterval, type Box } from '../../space/box';
import { isFinitePoint3, type Point3, type Polyline3 } from '../../space/vector3';
import { findArcBreak, type Arc } from './discontinuity';
import { findRoughVertices } from './roughness';
import { ALL_AXIS_INDICES, setSampledVertex } from './surfaceGrid';
import { getVertex } from '../triangleMesh';

const SEGMENT_COUNT = 1200;
/** A sample that lands on a pole is left alone between two borders, which makes three points. */
const MIN_POINT_COUNT = 4;

/** Returns one polyline for each continuous piece of the curve. */
export function sampleSpaceCurve(
  getPoint: (t: number) => Point3,
  range: Interval,
  box: Box,
): Polyline3[] {
  const getPointAtIndex = (index: number): Point3 =>
    getPoint(interpolateInterval(range, index / SEGMENT_COUNT));

  const line = { firstIndex: 0, stride: 1, vertexCount: SEGMENT_COUNT + 1 };
  const positions = new Float32Array(3 * line.vertexCount);
  for (let index = 0; index < line.vertexCount; index++) {
    setSampledVertex(positions, index, getPointAtIndex(index));
  }
  const roughAxisMasks = findRoughVertices(positions, [line], ALL_AXIS_INDICES, box);

  let polyline = [getVertex(positions, 0)];
  const polylines = [polyline];
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const arc: Arc = (fraction) => getPointAtIndex(index + fraction);
    const roughAxisMask = roughAxisMasks[index]! & roughAxisMasks[index + 1]!;
    const arcBreak = roughAxisMask === 0 ? undefined : findArcBreak(arc, roughAxisMask, box);
    if (arcBreak) {
      if (arcBreak.startBorder !== undefined) polyline.push(arc(arcBreak.startBorder));
      polyline = arcBreak.endBorder === undefined ? [] : [arc(arcBreak.endBorder)];
      polylines.push(polyline);
    }
    polyline.push(getVertex(positions, index + 1));
  }
  return polylines
    .map((points) => points.filter(isFinitePoint3))
    .filter((points) => points.length >= MIN_POINT_COUNT);
}
