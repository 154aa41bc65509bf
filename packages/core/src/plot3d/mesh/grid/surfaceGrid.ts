import type { Interval } from '../../../math/interval';
import type { Point } from '../../../math/vector';
import { interpolateInterval, type Box } from '../../space/box';
import { isFinitePoint3, UNDEFINED_POINT_3, type Point3 } from '../../space/vector3';
import type { VertexLine } from './roughness';
import { setVertex } from '../triangleMesh';

export type HeightFunction = (x: number, y: number) => number;

export interface SurfacePatch {
  /** The result is not finite where the surface is undefined. */
  readonly getPoint: (u: number, v: number) => Point3;
  readonly uRange: Interval;
  readonly vRange: Interval;
}

/** `resolution`² samples of a patch in row-major order: u varies along a row. */
export interface SurfaceGrid {
  readonly patch: SurfacePatch;
  readonly resolution: number;
  readonly positions: Float32Array;
  /** The coordinates that can be discontinuous. */
  readonly computedAxisIndices: readonly number[];
}

export const ALL_AXIS_INDICES = [0, 1, 2];
const Z_AXIS_INDEX = 2;

/** The graph of z = `getHeight`(x, y) over the x and y ranges of `box`. */
export function createHeightPatch(getHeight: HeightFunction, box: Box): SurfacePatch {
  return { getPoint: (x, y) => ({ x, y, z: getHeight(x, y) }), uRange: box.x, vRange: box.y };
}

/** `fractions` are those of the u range, in x, and of the v range, in y. */
export function getPatchPoint(
  { getPoint, uRange, vRange }: SurfacePatch,
  fractions: Point,
): Point3 {
  return getPoint(
    interpolateInterval(uRange, fractions.x),
    interpolateInterval(vRange, fractions.y),
  );
}

export function setSampledVertex(
  positions: Float32Array,
  vertexIndex: number,
  point: Point3,
): void {
  setVertex(positions, vertexIndex, isFinitePoint3(point) ? point : UNDEFINED_POINT_3);
}

/** Every row and every column of a grid. */
export function listGridLines(resolution: number): VertexLine[] {
  const lines: VertexLine[] = [];
  for (let index = 0; index < resolution; index++) {
    lines.push(
      { firstIndex: index * resolution, stride: 1, vertexCount: resolution },
      { firstIndex: index, stride: resolution, vertexCount: resolution },
    );
  }
  return lines;
}

function listSteps(range: Interval, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateInterval(range, index / (count - 1)),
  );
}

export function samplePatch(patch: SurfacePatch, resolution: number): SurfaceGrid {
  const positions = new Float32Array(3 * resolution ** 2);
  const uSteps = listSteps(patch.uRange, resolution);
  let vertexIndex = 0;
  for (const v of listSteps(patch.vRange, resolution)) {
    for (const u of uSteps) setSampledVertex(positions, vertexIndex++, patch.getPoint(u, v));
  }
  return { patch, resolution, positions, computedAxisIndices: ALL_AXIS_INDICES };
}

/** Samples z = `getHeight`(x, y). Only z can be discontinuous, which saves two thirds of the checks. */
export function sampleHeights(
  getHeight: HeightFunction,
  box: Box,
  resolution: number,
): SurfaceGrid {
  const positions = new Float32Array(3 * resolution ** 2);
  const xSteps = listSteps(box.x, resolution);
  let offset = 0;
  for (const y of listSteps(box.y, resolution)) {
    for (const x of xSteps) {
      const z = Math.fround(getHeight(x, y));
      positions[offset++] = x;
      positions[offset++] = y;
      positions[offset++] = Number.isFinite(z) ? z : NaN;
    }
  }
  const patch = createHeightPatch(getHeight, box);
  return { patch, resolution, positions, computedAxisIndices: [Z_AXIS_INDEX] };
}
