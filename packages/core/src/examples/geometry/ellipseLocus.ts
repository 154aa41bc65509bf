import { GREEN, GUIDE_LINE, PURPLE, RED, THIN_LINE } from '../exampleStyles';
import { definePlaneExample } from '../planeExample';

export const ELLIPSE_LOCUS = definePlaneExample({
  type: 'geometry',
  title: 'Ellipse as a locus',
  hint: 'Drag D. Then slide r below 6 to get a hyperbola.',
  tabLabel: 'Measurements',
  worldBounds: { xMin: -14, xMax: 8.5, yMin: -11, yMax: 11 },
  buildContent: ({ addPoint, addObject, setSlider, parseFormulas }) => {
    setSlider('r', { value: 10, min: 2, max: 12 });
    addPoint('F', -3, 0);
    addPoint('G', 3, 0);
    addObject(
      'c1',
      { kind: 'circleByRadius', parentIds: ['F'], formulas: parseFormulas('r') },
      { ...THIN_LINE, color: PURPLE },
    );
    addObject('D', { kind: 'pointOnPath', parentIds: ['c1'], pathParameter: 0.19 });
    addObject('l1', { kind: 'line', parentIds: ['F', 'D'] }, GUIDE_LINE);
    addObject('l2', { kind: 'perpendicularBisector', parentIds: ['D', 'G'] }, THIN_LINE);
    addObject('P', { kind: 'intersection', parentIds: ['l1', 'l2'], branch: 1 }, { color: RED });
    addObject('c2', { kind: 'locus', parentIds: ['P', 'D'] }, { color: RED });
    addObject('s1', { kind: 'segment', parentIds: ['P', 'F'] }, { color: GREEN });
    addObject('s2', { kind: 'segment', parentIds: ['P', 'G'] }, { color: GREEN });
    addObject('k1', { kind: 'calculation', parentIds: [], formulas: parseFormulas('PF+PG') });
  },
});
