import { mean } from 'd3-array';
import { containsPoint, expandBounds } from '../../math/bounds';
import { clipLineRange } from '../../math/clipping';
import {
  addVectors,
  ORIGIN,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import {
  getScreenBounds,
  getWorldBounds,
  toScreenPoint,
  type Size,
  type Viewport,
} from '../../math/viewport';
import type { SceneFont } from '../../scene/sceneNode';
import { estimateTextWidth } from '../../scene/textWidth';
import type { Figure } from '../evaluation/figure';
import { isInEquilibrium } from '../measurements/equilibrium';
import { formatValue } from '../measurements/formatMeasure';
import type { GeometryObject } from '../model/geometryObject';
import { formatLabel } from '../naming/labels';
import { getPolarPoint } from '../values/angles';
import type { GeometryValue } from '../values/geometryValue';
import { getLinePoint, getNormalVector } from '../values/lines';
import { getParameterAtFraction, getParameterRange, getPathPoint } from '../values/paths';
import { DEFAULT_LABEL_ANGLE } from './labelAngles';
import { ANGLE_RADIUS_PX, toScreenDirection } from './screenShapes';

const LABEL_GAP_PX = 7;
const OFFSCREEN_MARGIN_PX = 200;
const VECTOR_LABEL_TURN = Math.PI / 4;
const UPPER_RIGHT: Vector = { x: Math.SQRT1_2, y: -Math.SQRT1_2 };

/** Positions along the visible part of a line, and along the range of another path. */
const LINE_LABEL_FRACTION = 0.8;
const CIRCLE_LABEL_FRACTION = 0.375;
const CURVE_LABEL_FRACTION = 0.65;

interface LabelText {
  readonly text: string;
  readonly font: SceneFont;
  readonly fontSize: number;
}

/** In screen pixels. */
export interface LabelLayout extends LabelText, Size {
  readonly anchor: Point;
  readonly center: Point;
}

interface LabelAnchor {
  readonly position: Point;
  /** The world direction in which the label stands off. Without one it is centred. */
  readonly direction?: Vector;
  readonly clearancePx?: number;
}

function getLabelText(
  figure: Figure,
  { label, style: { labelMode } }: GeometryObject,
  value: GeometryValue,
): LabelText {
  const valueText = labelMode === 'name' ? undefined : formatValue(value, figure.settings);
  if (valueText === undefined)
    return { text: formatLabel(label), font: 'serifItalic', fontSize: 19 };

  const separator = /^[\d−]/.test(valueText) ? ' = ' : ' ';
  const text = labelMode === 'both' ? formatLabel(label) + separator + valueText : valueText;
  return { text, font: value.type === 'angle' ? 'sansBold' : 'sans', fontSize: 14 };
}

function getLabelAnchor(
  value: GeometryValue,
  viewport: Viewport,
  freeDirection: Vector,
): LabelAnchor | undefined {
  switch (value.type) {
    case 'point':
      return { position: value, direction: freeDirection, clearancePx: 2 };
    case 'vector': {
      // Turned towards the horizontal, so that the label clears a line along which the vector lies.
      const turn =
        value.direction.x * value.direction.y > 0 ? -VECTOR_LABEL_TURN : VECTOR_LABEL_TURN;
      return { position: getLinePoint(value, 1), direction: rotateVector(value.direction, turn) };
    }
    case 'segment':
      return { position: getLinePoint(value, 0.5), direction: getNormalVector(value.direction) };
    case 'line':
    case 'ray': {
      const { origin, direction } = value;
      const range = clipLineRange(
        origin,
        direction,
        getParameterRange(value),
        getWorldBounds(viewport),
      );
      const position =
        range && getLinePoint(value, getParameterAtFraction(range, LINE_LABEL_FRACTION));
      return position && { position, direction: getNormalVector(direction) };
    }
    case 'circle':
    case 'arc': {
      const position = getPathPoint(value, value.type === 'arc' ? 0.5 : CIRCLE_LABEL_FRACTION);
      return { position, direction: subtractVectors(position, value.center) };
    }
    case 'polygon': {
      const x = mean(value.vertices, (vertex) => vertex.x) ?? 0;
      return { position: { x, y: mean(value.vertices, (vertex) => vertex.y) ?? 0 } };
    }
    case 'angle': {
      const direction = getPolarPoint(ORIGIN, 1, value.startAngle + value.sweep / 2);
      return { position: value.vertex, direction, clearancePx: ANGLE_RADIUS_PX };
    }
    case 'conic':
    case 'graph':
    case 'locus': {
      const position = value.getPoint(getParameterAtFraction(value.range, CURVE_LABEL_FRACTION));
      return { position, direction: freeDirection };
    }
    case 'number':
    case 'text':
      return undefined;
  }
}

function getAutomaticOffset(anchor: LabelAnchor, size: Size, viewport: Viewport): Vector {
  if (anchor.direction === undefined) return ORIGIN;

  const direction = toScreenDirection(viewport, anchor.direction) ?? UPPER_RIGHT;
  const halfExtent = (Math.abs(direction.x) * size.width + Math.abs(direction.y) * size.height) / 2;
  return scaleVector(direction, LABEL_GAP_PX + (anchor.clearancePx ?? 0) + halfExtent);
}

/** Returns undefined when the object at `index` shows no label in `viewport`. */
export function layoutLabel(
  figure: Figure,
  index: number,
  viewport: Viewport,
  labelAngle = DEFAULT_LABEL_ANGLE,
): LabelLayout | undefined {
  const object = figure.objects[index];
  const value = figure.values[index];
  if (object === undefined || value === undefined) return undefined;
  if (object.style.isHidden || object.style.labelMode === 'none') return undefined;

  const labelAnchor = getLabelAnchor(value, viewport, getPolarPoint(ORIGIN, 1, labelAngle));
  if (labelAnchor === undefined || isInEquilibrium(figure, object)) return undefined;

  const { text, font, fontSize } = getLabelText(figure, object, value);
  const size = { width: estimateTextWidth(text, fontSize), height: fontSize };
  const anchor = toScreenPoint(viewport, labelAnchor.position);
  const offset = object.style.labelOffset ?? getAutomaticOffset(labelAnchor, size, viewport);
  const center = addVectors(anchor, offset);
  return containsPoint(expandBounds(getScreenBounds(viewport), OFFSCREEN_MARGIN_PX), center)
    ? { text, font, fontSize, width: size.width, height: size.height, anchor, center }
    : undefined;
}
