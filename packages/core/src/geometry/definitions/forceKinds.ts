import { toRadians } from '../../math/scalar';
import {
  addVectors,
  getDotProduct,
  getNormalVector,
  normalizeVector,
  ORIGIN,
  scaleVector,
  type Point,
  type Vector,
} from '../../math/vector';
import { getDirectionAngle, getPolarPoint } from '../values/angles';
import { LINEAR_TYPES, POINT_TYPES, VECTOR_TYPES, type LinearValue } from '../values/geometryValue';
import { hasDirection } from '../values/lines';
import { defineKind } from './kindDefinition';

const X_AXIS: Vector = { x: 1, y: 0 };
const MAGNITUDE_FIELD = { label: 'Magnitude', quantity: 'force', defaultSource: '30' } as const;

function createForce(origin: Point, length: number, angleRadians: number): LinearValue {
  const direction = getPolarPoint(ORIGIN, length, angleRadians);
  return { type: 'vector', origin, direction, isForce: true };
}

/** The direction of `line`, turned counterclockwise by `quarterTurnCount` right angles. */
export function getTurnedAngle(line: LinearValue, quarterTurnCount: number): number {
  return getDirectionAngle(line.direction) + (quarterTurnCount * Math.PI) / 2;
}

function getComponent(
  vector: LinearValue,
  axis: Vector,
  isNormal: boolean,
): LinearValue | undefined {
  if (!hasDirection(axis)) return undefined;

  const unitAxis = normalizeVector(isNormal ? getNormalVector(axis) : axis);
  return { ...vector, direction: scaleVector(unitAxis, getDotProduct(vector.direction, unitAxis)) };
}

export const FORCE_KINDS = {
  ...defineKind('force', {
    valueType: 'vector',
    parentTypes: [POINT_TYPES],
    incidentParentIndices: [0],
    formulaFields: [
      MAGNITUDE_FIELD,
      { label: 'Direction', quantity: 'angle', defaultSource: '270' },
    ],
    evaluate: ([origin, magnitude, degrees], _, { settings }) =>
      createForce(origin, magnitude / settings.forceScale, toRadians(degrees)),
    describe: ([origin, magnitude, angle]) => `Force of ${magnitude} at ${angle} from ${origin}`,
  }),
  ...defineKind('forceAlongLine', {
    valueType: 'vector',
    parentTypes: [POINT_TYPES, LINEAR_TYPES],
    incidentParentIndices: [0],
    formulaFields: [MAGNITUDE_FIELD],
    evaluate: ([origin, line, magnitude], { quarterTurnCount }, { settings }) =>
      hasDirection(line.direction)
        ? createForce(
            origin,
            magnitude / settings.forceScale,
            getTurnedAngle(line, quarterTurnCount),
          )
        : undefined,
    describe: ([origin, line, magnitude], { quarterTurnCount }) => {
      const relation = quarterTurnCount % 2 === 0 ? 'along' : 'perpendicular to';
      return `Force of ${magnitude} from ${origin} ${relation} ${line}`;
    },
  }),
  ...defineKind('resultant', {
    valueType: 'vector',
    parentTypes: [VECTOR_TYPES, VECTOR_TYPES],
    isVariadic: true,
    evaluate: (vectors) => ({
      type: 'vector',
      origin: vectors[0].origin,
      direction: vectors.reduce((total, vector) => addVectors(total, vector.direction), ORIGIN),
      isForce: vectors.some((vector) => vector.isForce),
    }),
    describe: (vectors) => `Resultant ${vectors.join(' + ')}`,
  }),
  ...defineKind('axisComponent', {
    valueType: 'vector',
    parentTypes: [VECTOR_TYPES],
    evaluate: ([vector], { isNormal }) => getComponent(vector, X_AXIS, isNormal),
    describe: ([vector], { isNormal }) =>
      `${isNormal ? 'Vertical' : 'Horizontal'} component of ${vector}`,
  }),
  ...defineKind('lineComponent', {
    valueType: 'vector',
    parentTypes: [VECTOR_TYPES, LINEAR_TYPES],
    evaluate: ([vector, line], { isNormal }) => getComponent(vector, line.direction, isNormal),
    describe: ([vector, line], { isNormal }) =>
      `Component of ${vector} ${isNormal ? 'perpendicular to' : 'along'} ${line}`,
  }),
};
