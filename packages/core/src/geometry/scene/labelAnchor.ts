import { mean } from 'd3-array';
import { clipLineRange } from '../../math/clipping';
import {
  getNormalVector,
  ORIGIN,
  rotateVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import { getWorldBounds, type Viewport } from '../../math/viewport';
import { getPolarPoint } from '../values/angles';
import type { GeometryValue } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { getParameterAtFraction, getParameterRange, getPathPoint } from '../values/paths';
import { ANGLE_RADIUS_PX } from './screenShapes';

const VECTOR_LABEL_TURN = Math.PI / 4;
/** Positions along the visible part of a line, and along the range of another path. */
const LINE_LABEL_FRACTION = 0.8;
const CIRCLE_LABEL_FRACTION = 0.375;
const CURVE_LABEL_FRACTION = 0.65;

export interface LabelAnchor {
  readonly position: Point;
  /** The world direction in which the label stands off. Without one it is centred. */
  readonly direction?: Vector;
  readonly clearancePx?: number;
  /** In radians, for an angle: its arms are half of this to either side of `direction`. */
  readonly sweep?: number;
}

/** `freeDirection` is used where the object suggests no direction of its own. */
export function getLabelAnchor(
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
      return {
        position: value.vertex,
        direction,
        clearancePx: ANGLE_RADIUS_PX,
        sweep: value.sweep,
      };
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
