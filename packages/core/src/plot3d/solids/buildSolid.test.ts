import { sum } from 'd3-array';
import { measureMesh } from '../mesh/triangleMesh';
import { buildGeometry, buildTestFigure } from '../test/buildTestFigure';
import type { SolidDescription } from '../test/createPlot3dContent';

const { PI, sqrt } = Math;

const PRIMITIVES: [SolidDescription, number, number][] = [
  [{ kind: 'cuboid', x: '-7', length: '2', width: '3', height: '4' }, 24, 52],
  [
    { kind: 'prism', sideCount: '6', sideLength: '2', height: '5' },
    30 * sqrt(3),
    60 + 12 * sqrt(3),
  ],
  [{ kind: 'pyramid', z: '1', sideCount: '4', sideLength: '6', height: '4' }, 48, 96],
  [{ kind: 'cylinder', radius: '1,5', height: '4' }, 9 * PI, 16.5 * PI],
  [{ kind: 'cone', radius: '3', height: '4' }, 12 * PI, 24 * PI],
  [{ kind: 'sphere', y: '2', radius: 'sqrt(9)' }, 36 * PI, 36 * PI],
];

describe.each(PRIMITIVES)('%j', (description, volume, surfaceArea) => {
  const { solid } = buildGeometry('solid', { solids: [description] });

  test('has its volume and surface area', () => {
    expect(solid).toMatchObject({
      volume: expect.closeTo(volume, 9),
      surfaceArea: expect.closeTo(surfaceArea, 9),
    });
  });

  test('has an outward mesh that encloses that volume', () => {
    expect(sum(solid.meshes, (mesh) => measureMesh(mesh).volume) / volume).toBeCloseTo(1, 2);
  });
});

describe('a solid of revolution', () => {
  test.each<[Omit<SolidDescription, 'kind'>, number]>([
    [{ curve: 'y=sin(x)', rangeStart: '0', rangeEnd: '2pi' }, PI ** 2],
    [{ curve: 'sqrt(4-x^2)', rangeStart: '-2', rangeEnd: '2' }, (32 * PI) / 3],
    [{ curve: 'sqrt(2-x^2)', rangeStart: '0', rangeEnd: 'sqrt(2)' }, (4 * sqrt(2) * PI) / 3],
    [{ curve: 'y=floor(x)', rangeStart: '0', rangeEnd: '2.7' }, 3.8 * PI],
    [{ curve: 'y=2', rangeStart: '0', rangeEnd: '3', sweepDegrees: '90°' }, 3 * PI],
    [{ curve: 'x=sqrt(y)', rangeStart: '0', rangeEnd: '2', axis: 'y' }, 2 * PI],
    [{ curve: 'y=x^3', rangeStart: '0', rangeEnd: '1', axis: 'y' }, 0.4 * PI],
    [{ curve: 'y=1', rangeStart: '-2', rangeEnd: '-1', axis: 'y' }, 3 * PI],
  ])('%j has volume %d', (formulas, volume) => {
    const { solid } = buildGeometry('solid', { solids: [{ kind: 'revolution', ...formulas }] });

    expect(solid.volume).toBeCloseTo(volume, 4);
  });

  test('counts the flat faces of a partial sweep in its surface area', () => {
    const hemisphere = {
      curve: 'y=sqrt(1-x^2)',
      rangeStart: '-1',
      rangeEnd: '1',
      sweepDegrees: '180',
    };

    const { solid } = buildGeometry('solid', { solids: [{ kind: 'revolution', ...hemisphere }] });

    expect(solid.surfaceArea).toBeCloseTo(3 * PI, 4);
  });

  test('revolves a function that a row defines', () => {
    const { solid } = buildGeometry('solid', {
      sources: ['f(x)=2x'],
      solids: [{ kind: 'revolution', curve: 'y=f(x)', rangeEnd: '3' }],
    });

    expect(solid.volume).toBeCloseTo(36 * PI, 4);
  });
});

test('a dimension follows a slider through a constant row', () => {
  const { solid } = buildGeometry('solid', {
    sources: ['b=2a'],
    solids: [{ kind: 'cuboid', length: 'b', width: '1', height: '1' }],
    values: { a: 3 },
  });

  expect(solid.volume).toBeCloseTo(6);
});

test.each<[SolidDescription, string]>([
  [{ kind: 'sphere', radius: '-1' }, 'Radius must be greater than 0.'],
  [{ kind: 'cone', height: '1/0' }, 'Height must be a number'],
  [{ kind: 'cuboid', width: '2x' }, 'Width: Type a number or a slider’s letter instead of x.'],
  [{ kind: 'prism', sideCount: '2' }, 'Sides must be from 3 to 12.'],
  [{ kind: 'revolution', rangeStart: '-1' }, 'undefined at x = −1'],
  [{ kind: 'revolution', rangeStart: '5' }, '“From” must be less than “To”.'],
  [{ kind: 'revolution', curve: 'y=tan(x)' }, 'goes to infinity'],
  [{ kind: 'revolution', curve: 'z=x+y' }, 'Type y in terms of x'],
  [{ kind: 'revolution', curve: 'y=1', rangeStart: '-1', axis: 'y' }, 'one side of the y axis'],
])('%j is rejected with "%s"', (description, message) => {
  const { measurements } = buildTestFigure({ solids: [description] });

  expect(measurements.objects.solid0).toEqual({
    kind: 'error',
    message: expect.stringContaining(message),
  });
});

test('vertex labels are unique across polyhedra', () => {
  const { figure } = buildTestFigure({
    solids: [{ kind: 'prism' }, { kind: 'sphere' }, { kind: 'pyramid', sideCount: '3' }],
  });

  expect(figure.objects.map(({ geometry }) => geometry)).toMatchObject([
    { vertexLabels: ['A', 'B', 'C', 'D', 'E', 'F'] },
    { vertexLabels: [] },
    { vertexLabels: ['A₂', 'B₂', 'C₂', 'V₂'] },
  ]);
});
