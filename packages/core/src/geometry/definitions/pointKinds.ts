import { getTangentPoint } from '../values/circles';
import { findNearestCrossing } from '../values/curveIntersections';
import {
  CIRCULAR_TYPES,
  INTERSECTABLE_TYPES,
  LINEAR_OR_CIRCULAR_TYPES,
  PATH_TYPES,
  POINT_TYPES,
  POLYGON_TYPES,
  toPointValue,
} from '../values/geometryValue';
import { getOtherIntersection, intersectPaths } from '../values/intersections';
import { getPathPoint, isWithinExtent } from '../values/paths';
import { defineKind } from './kindDefinition';

export const POINT_KINDS = {
  ...defineKind('point', {
    valueType: 'point',
    parentTypes: [],
    evaluate: (_, { position }) => toPointValue(position),
    describe: () => 'Free point',
  }),
  ...defineKind('coordinatePoint', {
    valueType: 'point',
    parentTypes: [],
    formulaFields: [
      { label: 'x', quantity: 'number', defaultSource: '0' },
      { label: 'y', quantity: 'number', defaultSource: '0' },
    ],
    evaluate: ([x, y]) => toPointValue({ x, y }),
    describe: ([x, y]) => `Point at (${x}, ${y})`,
  }),
  ...defineKind('pointOnPath', {
    valueType: 'point',
    parentTypes: [PATH_TYPES],
    incidentParentIndices: [0],
    evaluate: ([path], { id, pathParameter }, { overrides }) =>
      toPointValue(getPathPoint(path, overrides[id] ?? pathParameter)),
    describe: ([path]) => `Point on ${path}`,
  }),
  ...defineKind('midpoint', {
    valueType: 'point',
    parentTypes: [POINT_TYPES, POINT_TYPES],
    evaluate: ([a, b]) => ({ type: 'point', x: a.x / 2 + b.x / 2, y: a.y / 2 + b.y / 2 }),
    describe: ([a, b]) => `Midpoint of ${a} and ${b}`,
  }),
  ...defineKind('intersection', {
    valueType: 'point',
    parentTypes: [LINEAR_OR_CIRCULAR_TYPES, LINEAR_OR_CIRCULAR_TYPES],
    incidentParentIndices: [0, 1],
    evaluate: ([a, b], { branch }) => toPointValue(intersectPaths(a, b, branch)),
    describe: ([a, b]) => `Intersection of ${a} and ${b}`,
  }),
  ...defineKind('otherIntersection', {
    valueType: 'point',
    parentTypes: [LINEAR_OR_CIRCULAR_TYPES, LINEAR_OR_CIRCULAR_TYPES, POINT_TYPES],
    incidentParentIndices: [0, 1],
    evaluate: ([a, b, knownPoint]) => toPointValue(getOtherIntersection(a, b, knownPoint)),
    describe: ([a, b, knownPoint]) => `Intersection of ${a} and ${b} other than ${knownPoint}`,
  }),
  ...defineKind('curveIntersection', {
    valueType: 'point',
    parentTypes: [INTERSECTABLE_TYPES, INTERSECTABLE_TYPES],
    incidentParentIndices: [0, 1],
    evaluate: ([a, b], crossing) => toPointValue(findNearestCrossing(a, b, crossing)),
    describe: ([a, b]) => `Intersection of ${a} and ${b}`,
  }),
  ...defineKind('tangentPoint', {
    valueType: 'point',
    parentTypes: [POINT_TYPES, CIRCULAR_TYPES],
    incidentParentIndices: [1],
    evaluate: ([point, circle], { branch }) => {
      const contact = toPointValue(getTangentPoint(point, circle, branch));
      return contact && isWithinExtent(circle, contact) ? contact : undefined;
    },
    describe: ([point, circle]) => `Where a tangent from ${point} touches ${circle}`,
  }),
  ...defineKind('polygonVertex', {
    valueType: 'point',
    parentTypes: [POLYGON_TYPES],
    evaluate: ([polygon], { vertexIndex }) => toPointValue(polygon.vertices[vertexIndex]),
    describe: ([polygon], { vertexIndex }) => `Vertex ${vertexIndex + 1} of ${polygon}`,
  }),
};
