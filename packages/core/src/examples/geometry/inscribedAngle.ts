import { FULL_TURN, getModulo } from '../../math/scalar';
import { GREEN, ORANGE } from '../exampleStyles';
import type { PlaneBuilder } from '../planeBuilder';
import { definePlaneExample } from '../planeExample';

/** A circle's path parameter is the fraction of a turn from the positive x direction. */
function addCirclePoint({ addObject }: PlaneBuilder, label: string, x: number, y: number): void {
  const pathParameter = getModulo(Math.atan2(y, x) / FULL_TURN, 1);
  addObject(label, { kind: 'pointOnPath', parentIds: ['c1'], pathParameter });
}

export const INSCRIBED_ANGLE = definePlaneExample({
  type: 'geometry',
  title: 'Circle theorem',
  hint: 'Drag P round the circle. When does its angle change?',
  tabLabel: 'Measurements',
  worldBounds: { xMin: -6.2, xMax: 6.2, yMin: -6, yMax: 6.6 },
  buildContent: (builder) => {
    const { addPoint, addObject, parseFormulas } = builder;
    addPoint('O', 0, 0);
    addObject('c1', { kind: 'circleByRadius', parentIds: ['O'], formulas: parseFormulas('5') });
    addCirclePoint(builder, 'A', -4, -3);
    addCirclePoint(builder, 'B', 4, -3);
    addCirclePoint(builder, 'P', -1.4, 4.8);
    addObject('s1', { kind: 'segment', parentIds: ['O', 'A'] }, { color: ORANGE });
    addObject('s2', { kind: 'segment', parentIds: ['O', 'B'] }, { color: ORANGE });
    addObject('s3', { kind: 'segment', parentIds: ['P', 'A'] }, { color: GREEN });
    addObject('s4', { kind: 'segment', parentIds: ['P', 'B'] }, { color: GREEN });
    const angle = { kind: 'angle', angleMode: 'minor' } as const;
    addObject('α', { ...angle, parentIds: ['A', 'O', 'B'] }, { color: ORANGE });
    addObject('β', { ...angle, parentIds: ['A', 'P', 'B'] }, { color: GREEN });
  },
});
