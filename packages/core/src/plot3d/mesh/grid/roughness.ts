import { getIntervalLength, type Box } from '../../space/box';
import { AXIS_NAMES } from '../../space/vector3';

/** A smooth function's fourth difference is far below this fraction of its variation. */
const ROUGHNESS_RATIO = 0.1;
const FLOAT32_TOLERANCE = 2e-6;
/** A jump below this fraction of the axis range cannot be seen, as in the tail of a Gaussian. */
const INVISIBLE_RATIO = 2e-3;

/** Evenly spaced vertices: a sampled curve, or one row or column of a grid. */
export interface VertexLine {
  readonly firstIndex: number;
  readonly stride: number;
  /** At least 5. */
  readonly vertexCount: number;
}

function markRoughVertices(
  roughAxisMasks: Uint8Array,
  positions: Float32Array,
  { firstIndex, stride, vertexCount }: VertexLine,
  axisIndex: number,
  box: Box,
): void {
  const invisibleSize = INVISIBLE_RATIO * getIntervalLength(box[AXIS_NAMES[axisIndex]!]);
  const step = 3 * stride;
  for (let index = 2; index < vertexCount - 2; index++) {
    const vertexIndex = firstIndex + index * stride;
    const offset = 3 * vertexIndex + axisIndex;
    const previous = positions[offset - step]!;
    const value = positions[offset]!;
    const next = positions[offset + step]!;
    const firstDelta = previous - positions[offset - 2 * step]!;
    const lastDelta = positions[offset + 2 * step]! - next;

    const fourthDifference = lastDelta - firstDelta - 3 * (next - 2 * value + previous);
    const variation = Math.abs(firstDelta) + Math.abs(next - previous) + Math.abs(lastDelta);
    const tolerance =
      ROUGHNESS_RATIO * variation + FLOAT32_TOLERANCE * Math.abs(value) + invisibleSize;
    if (Math.abs(fourthDifference) <= tolerance) continue;

    for (let neighbor = -2; neighbor <= 2; neighbor++) {
      roughAxisMasks[vertexIndex + neighbor * stride]! |= 1 << axisIndex;
    }
  }
}

/**
 * Returns a mask for each vertex, with bit `axisIndex` set where that coordinate is undefined or
 * not smooth along one of `lines`. It evaluates nothing, so that only the few edges between rough
 * vertices need a discontinuity search.
 */
export function findRoughVertices(
  positions: Float32Array,
  lines: readonly VertexLine[],
  axisIndices: readonly number[],
  box: Box,
): Uint8Array {
  const roughAxisMasks = new Uint8Array(positions.length / 3);
  for (const line of lines) {
    for (const axisIndex of axisIndices) {
      markRoughVertices(roughAxisMasks, positions, line, axisIndex, box);
    }
  }
  return roughAxisMasks;
}
