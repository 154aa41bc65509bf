import { max, pairs, range } from 'd3-array';
import type { Point } from '../../math/vector';
import { applyPlacement, type Placement } from '../../whiteboard/placement';
import type { StrokeSample } from '../../whiteboard/strokeEncoding';
import { getGlyphStrokes } from './glyphs';

const SEGMENT_FRACTIONS = range(0, 1, 0.125);
const END_PRESSURE = 0.35;
const PEAK_PRESSURE = 0.65;

// In the units of the glyphs.
const LETTER_SPACING = 3;
const SPACE_WIDTH = 6;
const SLANT = 0.18;
const MAX_BASELINE_OFFSET = 0.6;

/** Catmull-Rom: passes through `start` at t = 0 and `end` at t = 1. */
function interpolateSpline(
  before: number,
  start: number,
  end: number,
  after: number,
  t: number,
): number {
  const linear = end - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + (t * (linear + t * (quadratic + t * cubic))) / 2;
}

/** Returns a smooth polyline through `points`. */
export function smoothPolyline(points: readonly Point[]): Point[] {
  const samples = pairs(points).flatMap(([start, end], index) => {
    const before = points[index - 1] ?? start;
    const after = points[index + 2] ?? end;
    return SEGMENT_FRACTIONS.map((t) => ({
      x: interpolateSpline(before.x, start.x, end.x, after.x, t),
      y: interpolateSpline(before.y, start.y, end.y, after.y, t),
    }));
  });
  return samples.concat(points.slice(-1));
}

/** The pressure peaks in the middle of the stroke, so that its ends taper. */
export function addPenPressure(points: readonly Point[]): StrokeSample[] {
  return points.map((point, index) => {
    const weight = Math.sin((Math.PI * index) / points.length);
    return { ...point, pressure: END_PRESSURE + (PEAK_PRESSURE - END_PRESSURE) * weight };
  });
}

/** Returns the points of each stroke of `text`. `placement` positions the start of the baseline. */
export function layoutHandwriting(text: string, placement: Placement): Point[][] {
  const strokes: Point[][] = [];
  let left = 0;
  for (const character of text) {
    const glyphStrokes = getGlyphStrokes(character);
    const baselineOffset = MAX_BASELINE_OFFSET * Math.sin(left);
    for (const stroke of glyphStrokes) {
      const points = stroke.map(({ x, y }) => ({ x: left + x + SLANT * y, y: baselineOffset - y }));
      strokes.push(points.map((point) => applyPlacement(placement, point)));
    }
    left += (max(glyphStrokes.flat(), ({ x }) => x) ?? SPACE_WIDTH) + LETTER_SPACING;
  }
  return strokes;
}
