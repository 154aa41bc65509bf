import { toRadians } from '../../math/scalar';
import { MIRROR_TYPES, POINT_TYPES, SHAPE_TYPES, VECTOR_TYPES } from '../values/geometryValue';
import {
  createDilation,
  createReflection,
  createRotation,
  createTranslation,
  transformValue,
} from '../values/transformations';
import { defineKind } from './kindDefinition';

export const TRANSFORMATION_KINDS = {
  ...defineKind('reflection', {
    parentTypes: [SHAPE_TYPES, MIRROR_TYPES],
    evaluate: ([shape, mirror]) => {
      const reflection = createReflection(mirror);
      return reflection && transformValue(shape, reflection);
    },
    describe: ([shape, mirror]) => `Reflection of ${shape} in ${mirror}`,
  }),
  ...defineKind('rotation', {
    parentTypes: [SHAPE_TYPES, POINT_TYPES],
    formulaFields: [{ label: 'Angle anticlockwise', quantity: 'angle', defaultSource: '90' }],
    evaluate: ([shape, center, degrees]) =>
      transformValue(shape, createRotation(center, toRadians(degrees))),
    describe: ([shape, center, angle]) => `Rotation of ${shape} about ${center} by ${angle}`,
  }),
  ...defineKind('translation', {
    parentTypes: [SHAPE_TYPES, VECTOR_TYPES],
    evaluate: ([shape, vector]) => transformValue(shape, createTranslation(vector.direction)),
    describe: ([shape, vector]) => `Translation of ${shape} by ${vector}`,
  }),
  ...defineKind('dilation', {
    parentTypes: [SHAPE_TYPES, POINT_TYPES],
    formulaFields: [{ label: 'Scale factor', quantity: 'number', defaultSource: '2' }],
    evaluate: ([shape, center, factor]) => transformValue(shape, createDilation(center, factor)),
    describe: ([shape, center, factor]) =>
      `Dilation of ${shape} from ${center} with scale factor ${factor}`,
  }),
};
