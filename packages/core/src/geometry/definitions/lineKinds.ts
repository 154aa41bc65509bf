import { getNormalVector, subtractVectors } from '../../math/vector';
import { CIRCULAR_TYPES, LINEAR_TYPES, POINT_TYPES } from '../values/geometryValue';
import {
  createAngleBisector,
  createLine,
  createPerpendicularBisector,
  createSegment,
} from '../values/lines';
import { defineKind } from './kindDefinition';

const THROUGH_TWO_POINTS = {
  parentTypes: [POINT_TYPES, POINT_TYPES],
  incidentParentIndices: [0, 1],
} as const;

export const LINE_KINDS = {
  ...defineKind('segment', {
    ...THROUGH_TWO_POINTS,
    valueType: 'segment',
    evaluate: ([a, b]) => createSegment(a, b),
    describe: ([a, b]) => `Segment from ${a} to ${b}`,
  }),
  ...defineKind('line', {
    ...THROUGH_TWO_POINTS,
    valueType: 'line',
    evaluate: ([a, b]) => createLine(a, subtractVectors(b, a)),
    describe: ([a, b]) => `Line through ${a} and ${b}`,
  }),
  ...defineKind('ray', {
    ...THROUGH_TWO_POINTS,
    valueType: 'ray',
    evaluate: ([a, b]) => createLine(a, subtractVectors(b, a), 'ray'),
    describe: ([a, b]) => `Ray from ${a} through ${b}`,
  }),
  ...defineKind('vector', {
    ...THROUGH_TWO_POINTS,
    valueType: 'vector',
    evaluate: ([a, b]) => ({ type: 'vector', origin: a, direction: subtractVectors(b, a) }),
    describe: ([a, b]) => `Vector from ${a} to ${b}`,
  }),
  ...defineKind('perpendicular', {
    valueType: 'line',
    parentTypes: [POINT_TYPES, LINEAR_TYPES],
    incidentParentIndices: [0],
    evaluate: ([point, line]) => createLine(point, getNormalVector(line.direction)),
    describe: ([point, line]) => `Line through ${point} perpendicular to ${line}`,
  }),
  ...defineKind('parallel', {
    valueType: 'line',
    parentTypes: [POINT_TYPES, LINEAR_TYPES],
    incidentParentIndices: [0],
    evaluate: ([point, line]) => createLine(point, line.direction),
    describe: ([point, line]) => `Line through ${point} parallel to ${line}`,
  }),
  ...defineKind('perpendicularBisector', {
    valueType: 'line',
    parentTypes: [POINT_TYPES, POINT_TYPES],
    evaluate: ([a, b]) => createPerpendicularBisector(a, b),
    describe: ([a, b]) => `Perpendicular bisector of ${a} and ${b}`,
  }),
  ...defineKind('angleBisector', {
    valueType: 'line',
    parentTypes: [POINT_TYPES, POINT_TYPES, POINT_TYPES],
    incidentParentIndices: [1],
    evaluate: ([a, vertex, b]) => createAngleBisector(a, vertex, b),
    describe: ([a, vertex, b]) => `Bisector of ∠${a}${vertex}${b}`,
  }),
  ...defineKind('tangent', {
    valueType: 'line',
    parentTypes: [POINT_TYPES, CIRCULAR_TYPES],
    incidentParentIndices: [0],
    evaluate: ([contact, circle]) =>
      createLine(contact, getNormalVector(subtractVectors(contact, circle.center))),
    describe: ([contact, circle]) => `Tangent to ${circle} at ${contact}`,
  }),
};
