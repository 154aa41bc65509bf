import fc from 'fast-check';
import { createSphere } from '../solids/roundSolids';
import { createPlane } from '../space/plane';
import { getVectorLength3, ORIGIN_3 } from '../space/vector3';
import { buildTestFigure } from '../test/buildTestFigure';
import type { ContentDescription, SolidDescription } from '../test/createPlot3dContent';
import { cutSolid } from './section';

const { PI, sqrt } = Math;
const CUBE: SolidDescription = { kind: 'cuboid', length: '1', width: '1', height: '1' };
const CYLINDER: SolidDescription = { kind: 'cylinder', radius: '1', height: '3' };
const CONE: SolidDescription = { kind: 'cone', radius: '3', height: '4' };
const QUARTER_CYLINDER: SolidDescription = { kind: 'revolution', curve: 'y=2', sweepDegrees: '90' };

function listSections(description: ContentDescription) {
  return buildTestFigure({ settings: { resolution: 20 }, ...description }).measurements.sections;
}

test.each<[SolidDescription, string, number, number]>([
  [CUBE, 'x=y', sqrt(2), 2 + 2 * sqrt(2)],
  [CUBE, 'z=1', 1, 4],
  [{ kind: 'pyramid', sideCount: '4', sideLength: '4', height: '4' }, 'z=3', 1, 4],
  [CYLINDER, 'x=0', 6, 10],
  [CYLINDER, 'z=3', PI, 2 * PI],
  [CONE, 'y=0', 12, 16],
  [CONE, 'z=2', 2.25 * PI, 3 * PI],
  [QUARTER_CYLINDER, 'x=1', PI, 4 + PI],
])('%j cut by %s has area %d and perimeter %d', (solid, plane, area, perimeter) => {
  expect(listSections({ solids: [solid], sources: [plane] })).toMatchObject([
    { area: expect.closeTo(area, 4), perimeter: expect.closeTo(perimeter, 4) },
  ]);
});

test.each([
  ['x^2+y^2+z^2<=4', 'z=1', 3 * PI],
  ['1<=x^2+y^2<=4', 'z=0', 3 * PI],
  ['x^2+y^2<=z<=2', 'z=2', 2 * PI],
  ['x^2+y^2<=1', 'z=x', sqrt(2) * PI],
  ['(sqrt(x^2+y^2)-2)^2+z^2<=1', 'y=0', 2 * PI],
])('%s cut by %s has area %d', (inequality, plane, area) => {
  expect(listSections({ sources: [inequality, plane] })).toMatchObject([
    { area: expect.closeTo(area, 4) },
  ]);
});

test.each<[SolidDescription, string]>([
  [CUBE, 'x+y+z=3'],
  [CUBE, 'x+y=0'],
  [CYLINDER, 'x=1'],
  [CONE, 'z=4'],
  [CONE, 'z=-1'],
])('%j has no section where %s only touches or misses it', (solid, plane) => {
  expect(listSections({ solids: [solid], sources: [plane] })).toEqual([]);
});

test.each<[SolidDescription, string, string]>([
  [CUBE, 'x+y+2z=0.5', 'Isosceles triangle'],
  [CUBE, 'x+2y+3z=0.5', 'Triangle'],
  [CUBE, 'z=0.5', 'Square'],
  [CUBE, 'x=y', 'Rectangle'],
  [CUBE, 'x+y+2z=2', 'Rhombus'],
  [CUBE, 'x+2y+6z=4', 'Parallelogram'],
  [CUBE, '2x+2y+z=1.5', 'Trapezium'],
  [CUBE, 'x+y+3z=1.5', 'Pentagon'],
  [CUBE, 'x+y+z=1.2', 'Hexagon'],
  [CONE, 'z=1', 'Circle'],
  [CONE, 'z=1+x/10', 'Section'],
  [CYLINDER, 'z=1+x/20', 'Section'],
])('%j cut by %s is named %s', (solid, plane, shapeName) => {
  expect(listSections({ solids: [solid], sources: [plane] })).toMatchObject([{ shapeName }]);
});

test.each<[ContentDescription, number]>([
  [{ sources: ['x^2+y^2+z^2<=4', 'z=1'] }, 3],
  [{ sources: ['x^2+y^2+z^2<=4', 'x+y+z=3'] }, 1],
  [{ solids: [{ kind: 'sphere', radius: '5' }], sources: ['z=4.9'] }, 0.99],
  [{ solids: [CONE], sources: ['z=2'] }, 2.25],
])('the circular section of %j has an area of exactly %dπ', (description, squaredRadius) => {
  expect(listSections(description)).toMatchObject([{ area: PI * squaredRadius }]);
});

test('a plane at distance d from the centre of a unit sphere cuts an area of π(1 − d²)', () => {
  const sphere = createSphere(ORIGIN_3, 1);
  const coefficient = fc.integer({ min: -9, max: 9 });
  const normals = fc.record({ x: coefficient, y: coefficient, z: fc.integer({ min: 1, max: 9 }) });

  fc.assert(
    fc.property(normals, fc.double({ min: -0.99, max: 0.99, noNaN: true }), (normal, distance) => {
      const plane = createPlane(normal, distance * getVectorLength3(normal))!;

      expect(cutSolid(sphere, plane)?.area).toBeCloseTo(PI * (1 - distance ** 2), 4);
    }),
    { numRuns: 10 },
  );
});
