import { createAngle } from '../values/angles';
import { POINT_TYPES, POLYGON_TYPES } from '../values/geometryValue';
import { createRegularPolygon, listInteriorAngles } from '../values/polygons';
import { defineKind } from './kindDefinition';

const POLYGON_NAMES: Readonly<Record<number, string>> = {
  3: 'Triangle',
  4: 'Quadrilateral',
  5: 'Pentagon',
  6: 'Hexagon',
};

export const SHAPE_KINDS = {
  ...defineKind('polygon', {
    valueType: 'polygon',
    parentTypes: [POINT_TYPES, POINT_TYPES, POINT_TYPES],
    isVariadic: true,
    evaluate: (vertices) => ({ type: 'polygon', vertices: vertices.slice() }),
    describe: (vertices) =>
      `${POLYGON_NAMES[vertices.length] ?? 'Polygon'} with vertices ${vertices.join(', ')}`,
  }),
  ...defineKind('regularPolygon', {
    valueType: 'polygon',
    parentTypes: [POINT_TYPES, POINT_TYPES],
    formulaFields: [{ label: 'Number of sides', quantity: 'sideCount', defaultSource: '5' }],
    evaluate: ([a, b, sideCount]) => createRegularPolygon(a, b, sideCount),
    describe: ([a, b, sideCount]) => `Regular polygon with ${sideCount} sides on ${a}${b}`,
  }),
  ...defineKind('angle', {
    valueType: 'angle',
    parentTypes: [POINT_TYPES, POINT_TYPES, POINT_TYPES],
    evaluate: ([a, vertex, b], { angleMode }) => createAngle(a, vertex, b, angleMode),
    describe: ([a, vertex, b]) => `Angle at ${vertex} between ${a} and ${b}`,
  }),
  ...defineKind('interiorAngle', {
    valueType: 'angle',
    parentTypes: [POLYGON_TYPES],
    evaluate: ([polygon], { vertexIndex }) => listInteriorAngles(polygon)[vertexIndex],
    describe: ([polygon]) => `Interior angle of ${polygon}`,
  }),
  ...defineKind('calculation', {
    valueType: 'number',
    parentTypes: [],
    formulaFields: [{ label: 'Calculation', quantity: 'number', defaultSource: '' }],
    evaluate: ([value]) => ({ type: 'number', value }),
    describe: ([formula]) => `Value of ${formula}`,
  }),
  ...defineKind('text', {
    valueType: 'text',
    parentTypes: [],
    evaluate: (_, { position }) => ({ type: 'text', position }),
    describe: (_, { format, text }) => `${format === 'latex' ? 'Formula' : 'Text'} “${text}”`,
  }),
};
