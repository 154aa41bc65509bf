import {
  addVectors,
  getDistance,
  interpolatePoints,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Point,
} from '@app/core/math/vector';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { getAttribute, getNumberAttribute, getNumberListAttribute } from './svgAttributes';

// MathJax sets these in its style sheet instead of on the elements.
const TABLE_RULE_WIDTH = 70;
const TABLE_RULE_DASH_PATTERN = [140, 140];

function getStrokeWidth(element: LiteElement): number {
  return getNumberAttribute(element, 'stroke-width') || TABLE_RULE_WIDTH;
}

function getDashPattern(line: LiteElement): number[] {
  const isDashedTableRule = /mjx-(dashed|dotted)/.test(getAttribute(line, 'class'));
  return isDashedTableRule
    ? TABLE_RULE_DASH_PATTERN
    : getNumberListAttribute(line, 'stroke-dasharray');
}

function formatDash(start: Point, end: Point, edgeOffset: Point): string {
  const corners = [
    addVectors(start, edgeOffset),
    addVectors(end, edgeOffset),
    subtractVectors(end, edgeOffset),
    subtractVectors(start, edgeOffset),
  ];
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

function formatLine(line: LiteElement): string {
  const start = { x: getNumberAttribute(line, 'x1'), y: getNumberAttribute(line, 'y1') };
  const end = { x: getNumberAttribute(line, 'x2'), y: getNumberAttribute(line, 'y2') };
  const length = getDistance(start, end);
  const halfWidth = getStrokeWidth(line) / 2;
  const edgeOffset = scaleVector(
    rotateVector(subtractVectors(end, start), Math.PI / 2),
    halfWidth / length,
  );
  const capLength = getAttribute(line, 'stroke-linecap') === '' ? 0 : halfWidth;
  const [dashLength = length, gapLength = 0] = getDashPattern(line);

  let pathData = '';
  for (let distance = 0; distance < length; distance += dashLength + gapLength) {
    const endDistance = Math.min(distance + dashLength, length);
    const dashStart = interpolatePoints(start, end, (distance - capLength) / length);
    const dashEnd = interpolatePoints(start, end, (endDistance + capLength) / length);
    pathData += formatDash(dashStart, dashEnd, edgeOffset);
  }
  return pathData;
}

function formatRectangle(rectangle: LiteElement): string {
  const left = getNumberAttribute(rectangle, 'x');
  const top = getNumberAttribute(rectangle, 'y');
  const right = left + getNumberAttribute(rectangle, 'width');
  const bottom = top + getNumberAttribute(rectangle, 'height');
  if (getAttribute(rectangle, 'fill') !== 'none') {
    return `M${left} ${top}V${bottom}H${right}V${top}Z`;
  }

  // The inner contour of a frame runs in the opposite direction, which makes it a hole.
  const inset = getStrokeWidth(rectangle) / 2;
  return (
    `M${left - inset} ${top - inset}V${bottom + inset}H${right + inset}V${top - inset}Z` +
    `M${left + inset} ${top + inset}H${right - inset}V${bottom - inset}H${left + inset}Z`
  );
}

/** Returns a path whose fill covers what `element` paints, or undefined if it is not a shape. */
export function getShapePathData(element: LiteElement): string | undefined {
  switch (element.kind) {
    case 'path':
      return getAttribute(element, 'd');
    case 'polygon':
      return `M${getAttribute(element, 'points')}Z`;
    case 'rect':
      return formatRectangle(element);
    case 'line':
      return formatLine(element);
    default:
      return undefined;
  }
}
