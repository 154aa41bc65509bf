import { getDistance } from '../../math/vector';
import { createArc, createCircle, createCircumcircle } from '../values/circles';
import { createEllipse, createHyperbola, createParabola } from '../values/conics';
import { LINEAR_TYPES, POINT_TYPES } from '../values/geometryValue';
import { defineKind } from './kindDefinition';

const THREE_POINTS = [POINT_TYPES, POINT_TYPES, POINT_TYPES] as const;

export const CURVE_KINDS = {
  ...defineKind('circle', {
    valueType: 'circle',
    parentTypes: [POINT_TYPES, POINT_TYPES],
    incidentParentIndices: [1],
    evaluate: ([center, point]) => createCircle(center, getDistance(center, point)),
    describe: ([center, point]) => `Circle with centre ${center} through ${point}`,
  }),
  ...defineKind('circleByRadius', {
    valueType: 'circle',
    parentTypes: [POINT_TYPES],
    formulaFields: [{ label: 'Radius', quantity: 'length', defaultSource: '3' }],
    evaluate: ([center, radius]) => createCircle(center, radius),
    describe: ([center, radius]) => `Circle with centre ${center} and radius ${radius}`,
  }),
  ...defineKind('circleThroughThreePoints', {
    valueType: 'circle',
    parentTypes: THREE_POINTS,
    incidentParentIndices: [0, 1, 2],
    evaluate: ([first, second, third]) => createCircumcircle(first, second, third),
    describe: ([first, second, third]) => `Circle through ${first}, ${second} and ${third}`,
  }),
  ...defineKind('compass', {
    valueType: 'circle',
    parentTypes: THREE_POINTS,
    evaluate: ([center, a, b]) => createCircle(center, getDistance(a, b)),
    describe: ([center, a, b]) => `Circle with centre ${center} and radius ${a}${b}`,
  }),
  ...defineKind('arc', {
    valueType: 'arc',
    parentTypes: THREE_POINTS,
    incidentParentIndices: [1],
    evaluate: ([center, start, end]) => createArc(center, start, end),
    describe: ([center, start, end]) => `Arc about ${center} from ${start} towards ${end}`,
  }),
  ...defineKind('ellipse', {
    valueType: 'conic',
    parentTypes: THREE_POINTS,
    evaluate: ([a, b, point]) => createEllipse(a, b, point),
    describe: ([a, b, point]) => `Ellipse with foci ${a} and ${b} through ${point}`,
  }),
  ...defineKind('hyperbola', {
    valueType: 'conic',
    parentTypes: THREE_POINTS,
    evaluate: ([a, b, point]) => createHyperbola(a, b, point),
    describe: ([a, b, point]) => `Hyperbola with foci ${a} and ${b} through ${point}`,
  }),
  ...defineKind('parabola', {
    valueType: 'conic',
    parentTypes: [POINT_TYPES, LINEAR_TYPES],
    evaluate: ([focus, directrix]) => createParabola(focus, directrix),
    describe: ([focus, directrix]) => `Parabola with focus ${focus} and directrix ${directrix}`,
  }),
  ...defineKind('locus', {
    valueType: 'locus',
    parentTypes: [POINT_TYPES, POINT_TYPES],
    describe: ([tracedPoint, driver]) => `Locus of ${tracedPoint} as ${driver} moves`,
  }),
};
