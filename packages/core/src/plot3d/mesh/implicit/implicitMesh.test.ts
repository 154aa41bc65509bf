import { max, min, pairs, sum } from 'd3-array';
import { listPolygonEdges } from '../../space/polygon3';
import { getDistance3, getVectorLength3 } from '../../space/vector3';
import { buildGeometry, listTriangles } from '../../test/buildTestFigure';
import { measureMesh, type TriangleMesh } from '../triangleMesh';

function buildSolid(source: string, resolution = 30) {
  return buildGeometry('solid', { sources: [source], settings: { resolution } }).solid;
}

function buildSurface(source: string) {
  return buildGeometry('surface', { sources: [source], settings: { resolution: 40 } }).mesh;
}

/** In a closed, consistently oriented mesh each edge occurs equally often in both directions. */
function countOpenEdges(mesh: TriangleMesh) {
  const balances = new Map<string, number>();
  for (const corners of listTriangles(mesh)) {
    for (const [start, end] of listPolygonEdges(corners.map(({ x, y, z }) => `${x},${y},${z}`))) {
      balances.set(`${start} ${end}`, (balances.get(`${start} ${end}`) ?? 0) + 1);
      balances.set(`${end} ${start}`, (balances.get(`${end} ${start}`) ?? 0) - 1);
    }
  }
  return [...balances.values()].filter((balance) => balance > 0).length;
}

describe('an inequality', () => {
  test.each(['x^2+y^2+z^2<=4', 'z>x^2+y^2', '0<=z<=sqrt(4-x^2-y^2)', 'z<1/x', 'sin(xyz)>0.5'])(
    '%s has a closed mesh',
    (source) => {
      expect(countOpenEdges(buildSolid(source, 20).meshes[0]!)).toBe(0);
    },
  );

  test.each([
    ['x^2+y^2+z^2<=4', (32 * Math.PI) / 3],
    ['x^2+y^2+z^2<0.09', 0.036 * Math.PI],
    ['x^2+y^2<=z<=3', 4.5 * Math.PI],
    ['abs(x)+abs(y)+abs(z)<=3', 36],
    ['x^2+y^2<=4 {x^2+z^2<=4}', 128 / 3],
    ['x>=1', 3 * 8 * 8],
  ])('%s has its volume to within 1%', (source, expectedVolume) => {
    const { volume } = buildSolid(source, 60);

    expect(Math.abs(volume / expectedVolume - 1)).toBeLessThan(0.01);
  });

  test.each([
    ['x^2+y^2<=4', true],
    ['x^2+y^2+z^2<=4', false],
  ])('%s has isClipped %s', (source, isClipped) => {
    expect(buildSolid(source).isClipped).toBe(isClipped);
  });

  test('has an edge along the rim where two faces meet', () => {
    const { edges } = buildSolid('x^2+y^2<=z<=2.25', 60);

    const length = sum(edges, (edge) => sum(pairs(edge, getDistance3)));

    expect(length / (3 * Math.PI)).toBeCloseTo(1, 1);
  });

  test('has a vertex at a corner that lies between the samples', () => {
    const corners = listTriangles(buildSolid('max(abs(x),abs(y),abs(z))<=2.3').meshes[0]!).flat();

    const distance = min(corners, (corner) => getDistance3(corner, { x: 2.3, y: 2.3, z: 2.3 }));

    expect(distance).toBeLessThan(0.005);
  });
});

describe('an implicit surface', () => {
  test('has its vertices on the sphere', () => {
    const corners = listTriangles(buildSurface('x^2+y^2+z^2=4')).flat();

    expect(max(corners, (corner) => Math.abs(getVectorLength3(corner) - 2))).toBeLessThan(0.02);
  });

  test('has no face at a pole where the sign changes', () => {
    const corners = listTriangles(buildSurface('1/x=z^2+1')).flat();

    expect(min(corners, ({ x }) => x)).toBeGreaterThan(0.01);
  });

  test.each(['(x-y)^2=0', '0=abs(x-y)', '-(x-y)^4/2=0', '(z^2+1)(x-y)^2=0'])(
    '%s, whose sign does not change, is the plane x = y',
    (source) => {
      const corners = listTriangles(buildSurface(source)).flat();

      expect(max(corners, ({ x, y }) => Math.abs(x - y))).toBeLessThan(0.001);
    },
  );

  test('is cut along each of its restrictions', () => {
    const mesh = buildSurface('x+y+z=3 {x>0} {y>0} {z>0}');

    expect(measureMesh(mesh).surfaceArea).toBeCloseTo((9 * Math.sqrt(3)) / 2, 2);
  });
});
