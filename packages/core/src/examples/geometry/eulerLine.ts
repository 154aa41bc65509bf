import { GREEN, GUIDE_LINE, HIDDEN, ORANGE, PURPLE, RED, THIN_LINE } from '../exampleStyles';
import type { PlaneBuilder } from '../planeBuilder';
import { definePlaneExample } from '../planeExample';
import { LINE_WIDTHS } from '../../scene/lineStyle';

function addCircumcenter({ addObject }: PlaneBuilder): void {
  addObject('l1', { kind: 'perpendicularBisector', parentIds: ['A', 'B'] }, HIDDEN);
  addObject('l2', { kind: 'perpendicularBisector', parentIds: ['B', 'C'] }, HIDDEN);
  addObject('O', { kind: 'intersection', parentIds: ['l1', 'l2'], branch: 1 }, { color: PURPLE });
  addObject('c1', { kind: 'circle', parentIds: ['O', 'A'] }, { ...THIN_LINE, color: PURPLE });
}

function addCentroid({ addObject }: PlaneBuilder): void {
  const medianStyle = { ...GUIDE_LINE, color: GREEN };
  addObject('M', { kind: 'midpoint', parentIds: ['A', 'B'] }, HIDDEN);
  addObject('N', { kind: 'midpoint', parentIds: ['B', 'C'] }, HIDDEN);
  addObject('m1', { kind: 'segment', parentIds: ['C', 'M'] }, medianStyle);
  addObject('m2', { kind: 'segment', parentIds: ['A', 'N'] }, medianStyle);
  addObject(
    'G',
    { kind: 'intersection', parentIds: ['m1', 'm2'], branch: 1 },
    { color: GREEN, labelOffset: { x: -5, y: 18 } },
  );
}

function addOrthocenter({ addObject }: PlaneBuilder): void {
  const altitudeStyle = { ...THIN_LINE, color: ORANGE, dash: 'dotted' } as const;
  addObject('l3', { kind: 'line', parentIds: ['A', 'B'] }, HIDDEN);
  addObject('l4', { kind: 'line', parentIds: ['B', 'C'] }, HIDDEN);
  addObject('h1', { kind: 'perpendicular', parentIds: ['C', 'l3'] }, altitudeStyle);
  addObject('h2', { kind: 'perpendicular', parentIds: ['A', 'l4'] }, altitudeStyle);
  addObject('H', { kind: 'intersection', parentIds: ['h1', 'h2'], branch: 1 }, { color: ORANGE });
}

export const EULER_LINE = definePlaneExample({
  type: 'geometry',
  title: 'Euler line',
  hint: 'Drag A, B or C. The centres O, G and H stay in line.',
  tabLabel: 'Measurements',
  worldBounds: { xMin: -1, xMax: 7, yMin: -2.3, yMax: 5.1 },
  buildContent: (builder) => {
    const { addPoint, addObject, parseFormulas } = builder;
    addPoint('A', 0, 0);
    addPoint('B', 6, 0);
    addPoint('C', 1, 4);
    addObject('p1', { kind: 'polygon', parentIds: ['A', 'B', 'C'] });
    addCircumcenter(builder);
    addCentroid(builder);
    addOrthocenter(builder);
    addObject(
      'l5',
      { kind: 'line', parentIds: ['O', 'H'] },
      { color: RED, width: LINE_WIDTHS.medium },
    );
    addObject('k1', { kind: 'calculation', parentIds: [], formulas: parseFormulas('GH/OG') });
  },
});
