import type { Bounds } from '@app/core/math/bounds';
import { clampNumber } from '@app/core/math/scalar';
import { getCrossProduct, ORIGIN, type Point } from '@app/core/math/vector';
import svgpath from 'svgpath';

interface PathSegment {
  readonly command: string;
  readonly points: readonly Point[];
}

/** The boundary of a filled shape, as absolute SVG path segments. */
export type Outline = readonly PathSegment[];

function toPoints(coordinates: readonly number[]): Point[] {
  const [x, y, ...remainingCoordinates] = coordinates;
  return x === undefined || y === undefined ? [] : [{ x, y }, ...toPoints(remainingCoordinates)];
}

/** `transform` is an SVG transform list, outermost first. */
export function parseOutline(pathData: string, transform: string): Outline {
  const outline: PathSegment[] = [];
  const path = svgpath(pathData).abs().unshort().unarc().transform(transform);
  path.iterate((segment, _index, startX, startY) => {
    const [command, ...coordinates] = segment;
    if (segment[0] === 'H') {
      outline.push({ command: 'L', points: [{ x: segment[1], y: startY }] });
    } else if (segment[0] === 'V') {
      outline.push({ command: 'L', points: [{ x: startX, y: segment[1] }] });
    } else {
      outline.push({ command, points: toPoints(coordinates) });
    }
  });
  return outline;
}

export function listOutlinePoints(outline: Outline): Point[] {
  return outline.flatMap((segment) => segment.points);
}

export function transformPoint({ x, y }: Point, transform: string): Point {
  return listOutlinePoints(parseOutline(`M${x} ${y}`, transform))[0] ?? ORIGIN;
}

/**
 * Moves the points outside `bounds` onto its edges. This equals clipping for the only shapes that
 * MathJax clips: the straight middle parts of stretched brackets, bars and arrows.
 */
export function clampOutline(outline: Outline, bounds: Bounds): Outline {
  return outline.map(({ command, points }) => ({
    command,
    points: points.map(({ x, y }) => ({
      x: clampNumber(x, bounds.xMin, bounds.xMax),
      y: clampNumber(y, bounds.yMin, bounds.yMax),
    })),
  }));
}

/** Uses the signed area of the control polygons, in which outer contours outweigh their holes. */
export function isClockwise(outline: Outline): boolean {
  let signedArea = 0;
  let contourStart = ORIGIN;
  let previousPoint = ORIGIN;
  for (const { command, points } of outline) {
    if (command === 'M') {
      contourStart = points[0] ?? ORIGIN;
      previousPoint = contourStart;
    }
    for (const point of command === 'Z' ? [contourStart] : points) {
      signedArea += getCrossProduct(previousPoint, point);
      previousPoint = point;
    }
  }
  return signedArea > 0;
}

/** Formats integer coordinates relative to `origin`. */
export function formatOutline(outline: Outline, origin: Point): string {
  const formatPoint = ({ x, y }: Point): string =>
    `${Math.round(x - origin.x)} ${Math.round(y - origin.y)}`;
  return outline.map(({ command, points }) => command + points.map(formatPoint).join(' ')).join('');
}
