import type { Example } from './example';
import { ELLIPSE_LOCUS } from './geometry/ellipseLocus';
import { EULER_LINE } from './geometry/eulerLine';
import { INCLINED_PLANE } from './geometry/inclinedPlane';
import { INSCRIBED_ANGLE } from './geometry/inscribedAngle';
import { HOOKES_LAW } from './graph/hookesLaw';
import { LINEAR_PROGRAMMING } from './graph/linearProgramming';
import { RATIONAL_FUNCTION } from './graph/rationalFunction';
import { SINE_TRANSFORMATIONS } from './graph/sineTransformations';
import { TANGENT_AND_AREA } from './graph/tangentAndArea';
import { UNIT_CIRCLE } from './graph/unitCircle';
import { CUBE_SECTION } from './plot3d/cubeSection';
import { SADDLE } from './plot3d/saddle';
import { SOLID_OF_REVOLUTION } from './plot3d/solidOfRevolution';
import { WHITEBOARD_LESSON } from './whiteboard/whiteboardLesson';

/** In the gallery's order, which starts with one of each type. */
export const EXAMPLES = {
  sineTransformations: SINE_TRANSFORMATIONS,
  inscribedAngle: INSCRIBED_ANGLE,
  saddle: SADDLE,
  whiteboardLesson: WHITEBOARD_LESSON,
  inclinedPlane: INCLINED_PLANE,
  tangentAndArea: TANGENT_AND_AREA,
  unitCircle: UNIT_CIRCLE,
  cubeSection: CUBE_SECTION,
  eulerLine: EULER_LINE,
  rationalFunction: RATIONAL_FUNCTION,
  hookesLaw: HOOKES_LAW,
  ellipseLocus: ELLIPSE_LOCUS,
  solidOfRevolution: SOLID_OF_REVOLUTION,
  linearProgramming: LINEAR_PROGRAMMING,
} satisfies Record<string, Example>;

export type ExampleId = keyof typeof EXAMPLES;

export const EXAMPLE_IDS = Object.keys(EXAMPLES) as readonly ExampleId[];
