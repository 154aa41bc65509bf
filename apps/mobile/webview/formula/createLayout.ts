import { getPointBounds, mergeBounds, type Bounds } from '@app/core/math/bounds';
import type { Point } from '@app/core/math/vector';
import { MAX_LATEX_LENGTH, type TypesetLayout } from '@app/core/scene/formulaLayout';
import { PATH_UNITS_PER_PIXEL } from '@app/core/scene/pathData';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { flattenSvg, type FormulaPart, type ShapePart } from './flattenSvg';
import { FormulaError } from './FormulaError';
import { formatOutline, isClockwise, listOutlinePoints } from './outline';
import { getNumberListAttribute } from './svgAttributes';

/** 5,000 em, in path units: longer than a line of MAX_LATEX_LENGTH characters. */
const MAX_EXTENT = 5_000_000;

/** Only commands that repeat their argument, such as nested `\pmb`, can exceed this. */
const MAX_PART_COUNT = 2 * MAX_LATEX_LENGTH;

const TOO_LARGE_CAUSE = 'This formula is too large to draw.';

function checkExtent({ xMin, xMax, yMin, yMax }: Bounds): void {
  const isWithinLimit = xMax - xMin <= MAX_EXTENT && yMax - yMin <= MAX_EXTENT;
  if (!isWithinLimit) throw new FormulaError(TOO_LARGE_CAUSE);
}

function getViewBox(svg: LiteElement): Bounds {
  const [x = 0, y = 0, width = 0, height = 0] = getNumberListAttribute(svg, 'viewBox');
  return { xMin: x, xMax: x + width, yMin: y, yMax: y + height };
}

/** Italic overhangs, `\llap` and `\cancelto` draw outside the box that TeX reserves. */
function includeOutlines(viewBox: Bounds, parts: readonly FormulaPart[]): Bounds {
  const points = parts.flatMap((part) =>
    part.kind === 'text' ? [] : listOutlinePoints(part.outline),
  );
  return mergeBounds(viewBox, getPointBounds(points) ?? viewBox);
}

/**
 * Each path becomes a native view, so shapes with the same paint share one. Shapes of opposite
 * winding stay apart, because the nonzero fill rule would leave a hole where they overlap.
 */
function mergeShapes(shapes: readonly ShapePart[], origin: Point): TypesetLayout['paths'] {
  const pathsByKey = new Map<string, TypesetLayout['paths'][number]>();
  for (const { outline, paint } of shapes) {
    const key = [paint.color, paint.backgroundColor, isClockwise(outline)].join();
    const pathData = (pathsByKey.get(key)?.pathData ?? '') + formatOutline(outline, origin);
    pathsByKey.set(key, { ...paint, pathData });
  }
  return [...pathsByKey.values()];
}

function toPixels(pathUnits: number): number {
  return Math.round(pathUnits) / PATH_UNITS_PER_PIXEL;
}

/** MathJax's unit, 1/1000 em, is exactly one path unit at LAYOUT_FONT_SIZE. */
export function createLayout(svg: LiteElement): TypesetLayout {
  const viewBox = getViewBox(svg);
  checkExtent(viewBox);
  const parts = flattenSvg(svg);
  // An invisible formula could not be found on a canvas to edit or delete it.
  if (parts.length === 0) throw new FormulaError('This formula has nothing to show yet.');
  if (parts.length > MAX_PART_COUNT) throw new FormulaError(TOO_LARGE_CAUSE);
  const bounds = includeOutlines(viewBox, parts);
  checkExtent(bounds);

  const origin = { x: bounds.xMin, y: bounds.yMin };
  return {
    kind: 'typeset',
    width: toPixels(bounds.xMax - bounds.xMin),
    height: toPixels(bounds.yMax - bounds.yMin),
    backgrounds: parts
      .filter((part) => part.kind === 'background')
      .map(({ outline, color }) => ({ pathData: formatOutline(outline, origin), color })),
    paths: mergeShapes(
      parts.filter((part) => part.kind === 'shape'),
      origin,
    ),
    textRuns: parts
      .filter((part) => part.kind === 'text')
      .map(({ text, position, font, fontSize, paint }) => ({
        ...paint,
        text,
        x: toPixels(position.x - origin.x),
        y: toPixels(position.y - origin.y),
        font,
        fontSize: toPixels(fontSize),
      })),
  };
}
