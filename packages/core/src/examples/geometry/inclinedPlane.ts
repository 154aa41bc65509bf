import { FILL_OPACITIES } from '../../geometry/edits/objectDefaults';
import { BLUE, GREEN, GUIDE_LINE, HIDDEN, RED, THIN_LINE } from '../exampleStyles';
import type { PlaneBuilder } from '../planeBuilder';
import { definePlaneExample } from '../planeExample';

function addSlope({ addObject, parseFormulas }: PlaneBuilder): void {
  const corner = { kind: 'coordinatePoint', parentIds: [] } as const;
  addObject('A', { ...corner, formulas: parseFormulas('0', '0') }, HIDDEN);
  addObject('B', { ...corner, formulas: parseFormulas('11cos(α)', '0') }, HIDDEN);
  addObject('C', { ...corner, formulas: parseFormulas('11cos(α)', '11sin(α)') }, HIDDEN);
  addObject('p1', { kind: 'polygon', parentIds: ['A', 'B', 'C'] }, THIN_LINE);
  addObject('s1', { kind: 'segment', parentIds: ['A', 'C'] }, HIDDEN);
  addObject('β', { kind: 'angle', parentIds: ['B', 'A', 'C'], angleMode: 'minor' }, THIN_LINE);
}

function addBlock({ addObject, parseFormulas }: PlaneBuilder): void {
  addObject('D', { kind: 'pointOnPath', parentIds: ['s1'], pathParameter: 0.56 }, HIDDEN);
  addObject('E', { kind: 'pointOnPath', parentIds: ['s1'], pathParameter: 0.7 }, HIDDEN);
  addObject(
    'p2',
    { kind: 'regularPolygon', parentIds: ['D', 'E'], formulas: parseFormulas('4') },
    { ...THIN_LINE, color: BLUE, fillOpacity: FILL_OPACITIES.medium },
  );
  addObject('F', { kind: 'polygonVertex', parentIds: ['p2'], vertexIndex: 2 }, HIDDEN);
  addObject('M', { kind: 'midpoint', parentIds: ['D', 'F'] }, { labelMode: 'none' });
}

function addForces({ addObject, parseFormulas }: PlaneBuilder): void {
  const weightFormulas = parseFormulas('5*9.81', '270');
  addObject('W', { kind: 'force', parentIds: ['M'], formulas: weightFormulas }, { color: RED });

  const component = { kind: 'lineComponent', parentIds: ['W', 's1'] } as const;
  const componentStyle = { ...GUIDE_LINE, color: RED, labelMode: 'value' } as const;
  addObject('Wt', { ...component, isNormal: false }, componentStyle);
  addObject('Wn', { ...component, isNormal: true }, componentStyle);

  const contactForce = { kind: 'forceAlongLine', parentIds: ['M', 's1'] } as const;
  addObject(
    'N',
    { ...contactForce, quarterTurnCount: 1, formulas: parseFormulas('Wn') },
    { color: BLUE },
  );
  // μN is only the limit of friction: on a gentle slope it would push the block uphill.
  addObject(
    'f',
    { ...contactForce, quarterTurnCount: 0, formulas: parseFormulas('min(μ*N, Wt)') },
    { color: GREEN },
  );
  addObject('R', { kind: 'resultant', parentIds: ['W', 'N', 'f'], guide: 'none' });
}

export const INCLINED_PLANE = definePlaneExample({
  type: 'geometry',
  title: 'Block on a slope',
  hint: 'Lower the angle α until friction holds the block.',
  tabLabel: 'Measurements',
  worldBounds: { xMin: -0.6, xMax: 11.8, yMin: -4, yMax: 9 },
  buildContent: (builder) => {
    builder.setSlider('α', { value: 30, min: 10, max: 42, step: 0.5 });
    builder.setSlider('μ', { value: 0.2, min: 0, max: 1, step: 0.01 });
    addSlope(builder);
    addBlock(builder);
    addForces(builder);
  },
});
