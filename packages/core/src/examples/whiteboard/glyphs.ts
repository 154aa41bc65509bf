import type { Point } from '../../math/vector';

/**
 * The pen strokes of each character, as the `x,y` points that the pen passes through. The baseline
 * is y = 0, y grows upward, and a lower-case letter is 10 high. A repeated point makes a corner.
 */
const GLYPHS: Readonly<Record<string, readonly string[]>> = {
  ' ': [],
  a: ['8,9 4,10 0,5 2,0 6,3 8,9 8,3 10,0'],
  c: ['7,9 4,10 0,5 3,0 8,2'],
  d: ['7,8 4,10 0,5 2,0 6,3 8,10 8,19 8,9 8,3 10,0'],
  e: ['0,4 5,5 8,8 5,10 1,7 1,2 4,0 9,2'],
  h: ['0,19 0,9 0,0 1,6 5,10 8,7 8,0'],
  i: ['0,10 0,3 2,0', '0,15 0.5,15.5'],
  l: ['0,19 0,9 0,2 3,0'],
  n: ['0,10 0,5 0,0 1,6 5,10 8,7 8,0'],
  o: ['5,10 1,8 0,3 4,0 8,4 7,9 3,10'],
  r: ['0,10 0,5 0,0 1,6 4,10 7,9'],
  t: ['2,16 2,8 2,2 6,0', '-1,10 7,10.5'],
  w: ['0,10 1,3 3,0 6,7 8,0 11,3 12,10'],
  y: ['0,10 0,4 3,1 7,5 8,10 8,0 6,-7 1,-6'],
  F: ['0,18 0.4,9 0,0', '-1,18 5,18 11,19', '0,9 8,10'],
  N: ['0,0 0,18 0,18 11,0 11,0 11,19'],
  '1': ['0,13 4,17 4,17 4,0'],
  '2': ['0,13 4,17 8,13 5,6 0,0 0,0 10,0.5'],
  '4': ['5,17 0,5 0,5 11,5.5', '8,12 7.5,-1'],
  '(': ['4,20 0,13 0,3 3,-3'],
  ')': ['1,20 4,13 4,4 0,-3'],
  ',': ['2,1 1.5,-2 0,-4'],
  '-': ['0,7 7,7.5'],
  '=': ['0,9 9,9.5', '0,4 9,4'],
  '!': ['1,19 1,6', '1,0 1.5,0.5'],
};

/** Reads points that are written as `x,y` and separated by spaces. */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
}

export function getGlyphStrokes(character: string): Point[][] {
  const strokes = GLYPHS[character];
  if (strokes === undefined) throw new RangeError(`GLYPHS has no character "${character}"`);
  return strokes.map(parsePoints);
}
