import { getPointBounds, type Bounds } from '@app/core/math/bounds';
import { getDistance, ORIGIN, type Point } from '@app/core/math/vector';
import { parseFormulaColor } from '@app/core/scene/formulaColor';
import type { FormulaPaint } from '@app/core/scene/formulaLayout';
import type { SceneFont } from '@app/core/scene/sceneNode';
import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { FormulaError } from './FormulaError';
import { clampOutline, parseOutline, transformPoint, type Outline } from './outline';
import { getShapePathData } from './shapePathData';
import {
  adaptor,
  getAttribute,
  getFont,
  getNumberAttribute,
  getNumberListAttribute,
} from './svgAttributes';

export interface ShapePart {
  readonly kind: 'shape';
  readonly outline: Outline;
  readonly paint: FormulaPaint;
}

interface BackgroundPart {
  readonly kind: 'background';
  readonly outline: Outline;
  readonly color: string;
}

interface TextPart {
  readonly kind: 'text';
  readonly text: string;
  readonly position: Point;
  readonly font: SceneFont;
  readonly fontSize: number;
  readonly paint: FormulaPaint;
}

/** Coordinates are those of the root `<svg>`: 1/1000 em, with y downward from the baseline. */
export type FormulaPart = ShapePart | BackgroundPart | TextPart;

/** What an element inherits from its ancestors. */
interface DrawingState {
  readonly transform: string;
  readonly paint: FormulaPaint;
  readonly font: SceneFont;
  readonly clipBounds?: Bounds;
}

function listChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter((child) => child instanceof LiteElement);
}

/** MathJax draws `\rule` as the background of a space, but it is ink to the reader. */
function isRule(element: LiteElement): boolean {
  return getAttribute(element.parent, 'data-mml-node') === 'mspace';
}

function isBackground(element: LiteElement): boolean {
  return adaptor.hasAttribute(element, 'data-bgcolor') && !isRule(element);
}

/** Returns undefined when `element` inherits its colour. */
function getColor(element: LiteElement): string | undefined {
  const cssColor = getAttribute(element, 'fill');
  const isDefaultRuleColor = cssColor === 'black' && isRule(element);
  if (['', 'none', 'currentColor'].includes(cssColor) || isDefaultRuleColor) return undefined;

  const color = parseFormulaColor(cssColor);
  if (color === undefined) {
    throw new FormulaError(`“${cssColor}” isn’t a known colour. Try red, blue or green.`);
  }
  return color;
}

/** A nested `<svg>` offsets and clips its children. MathJax never scales with one. */
function enterViewport(svg: LiteElement, state: DrawingState): DrawingState {
  const x = getNumberAttribute(svg, 'x');
  const y = getNumberAttribute(svg, 'y');
  const [viewBoxX = 0, viewBoxY = 0] = getNumberListAttribute(svg, 'viewBox');
  const corners = [
    { x, y },
    { x: x + getNumberAttribute(svg, 'width'), y: y + getNumberAttribute(svg, 'height') },
  ];
  return {
    ...state,
    transform: `${state.transform} translate(${x - viewBoxX} ${y - viewBoxY})`,
    clipBounds: getPointBounds(corners.map((corner) => transformPoint(corner, state.transform))),
  };
}

function enterElement(element: LiteElement, state: DrawingState): DrawingState {
  if (element.kind === 'svg') return enterViewport(element, state);

  const background = listChildElements(element).find(isBackground);
  return {
    ...state,
    transform: `${state.transform} ${getAttribute(element, 'transform')}`.trim(),
    font: getFont(element) ?? state.font,
    paint: {
      color: getColor(element) ?? state.paint.color,
      backgroundColor: (background && getColor(background)) ?? state.paint.backgroundColor,
    },
  };
}

function flattenText(element: LiteElement, { transform, font, paint }: DrawingState): TextPart {
  const position = transformPoint(ORIGIN, transform);
  const emPoint = transformPoint({ x: getNumberAttribute(element, 'font-size'), y: 0 }, transform);
  const fontSize = getDistance(position, emPoint);
  return { kind: 'text', text: adaptor.textContent(element), position, font, fontSize, paint };
}

function flattenChildren(element: LiteElement, state: DrawingState): FormulaPart[] {
  return listChildElements(element).flatMap((child) =>
    flattenElement(child, enterElement(child, state)),
  );
}

function flattenElement(element: LiteElement, state: DrawingState): FormulaPart[] {
  if (element.kind === 'text') return [flattenText(element, state)];

  const pathData = getShapePathData(element);
  if (pathData === undefined) return flattenChildren(element, state);
  if (pathData === '') return [];

  const { transform, clipBounds, paint } = state;
  const fullOutline = parseOutline(pathData, transform);
  const outline = clipBounds ? clampOutline(fullOutline, clipBounds) : fullOutline;
  return isBackground(element) && paint.color !== undefined
    ? [{ kind: 'background', outline, color: paint.color }]
    : [{ kind: 'shape', outline, paint }];
}

/** Resolves the transforms, nested viewports, strokes and inherited colours of MathJax's SVG. */
export function flattenSvg(svg: LiteElement): FormulaPart[] {
  return flattenChildren(svg, { transform: '', paint: {}, font: 'serif' });
}
