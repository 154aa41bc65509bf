import { max, min } from 'd3-array';
import type { Plot3dSettings } from '../../plot3dSettings';
import { getDistance3, isFinitePoint3, normalizeVector3, type Point3 } from '../../space/vector3';
import { buildGeometry, listTriangles } from '../../test/buildTestFigure';
import { getVertex, measureMesh } from '../triangleMesh';

function buildMesh(source: string, settings?: Partial<Plot3dSettings>) {
  return buildGeometry('surface', { sources: [source], settings }).mesh;
}

describe('z = f(x, y)', () => {
  test.each([20, 47, 100])('has resolution² vertices at resolution %i', (resolution) => {
    const mesh = buildMesh('z=x^2-y^2', { resolution });

    expect(mesh.positions).toHaveLength(3 * resolution ** 2);
  });

  test.each([
    'z=sin(3x)cos(4y)',
    'z=abs(x)+abs(y)',
    'z=sqrt(abs(xy))',
    'z=cbrt(x-0.3)',
    'z=atan(500x)',
    'z=exp(x^2)',
  ])('keeps every triangle of the continuous %s', (source) => {
    const mesh = buildMesh(source, { resolution: 30 });

    expect(listTriangles(mesh)).toHaveLength(2 * 29 ** 2);
  });

  test('gives a vertex the normal of the surface', () => {
    const mesh = buildMesh('z=xy', { resolution: 41 });
    const vertexIndex = 30 * 41 + 25; // (1, 2)

    const normal = normalizeVector3(getVertex(mesh.normals, vertexIndex));

    expect(getDistance3(normal, normalizeVector3({ x: -2, y: -1, z: 1 }))).toBeLessThan(1e-4);
  });

  describe.each([20, 41])('at resolution %i', (resolution) => {
    test.each<[string, (point: Point3) => number]>([
      ['z=1/(x-y)', ({ x, y }) => x - y],
      ['z=1/(x+2y-0.37)', ({ x, y }) => x + 2 * y - 0.37],
      ['z=1/(x-0.5y-0.1)^2', ({ x, y }) => x - 0.5 * y - 0.1],
      ['z=ln(abs(y-0.77))', ({ y }) => y - 0.77],
      ['z=tan(x)', ({ x }) => Math.cos(x)],
      ['z=1/(x^2+y^2-5)', ({ x, y }) => x ** 2 + y ** 2 - 5],
      ['z=x+sign(y-0.3)', ({ y }) => y - 0.3],
    ])('no triangle of %s spans its discontinuity', (source, getSide) => {
      const triangles = listTriangles(buildMesh(source, { resolution }));

      const spanningTriangles = triangles.filter(
        (corners) => min(corners, getSide)! < -1e-5 && max(corners, getSide)! > 1e-5,
      );

      expect(triangles.length).toBeGreaterThan(resolution ** 2);
      expect(spanningTriangles).toEqual([]);
    });
  });

  test('follows a pole to the top of the z range', () => {
    const mesh = buildMesh('z=1/(x-y)', { zRange: { min: -500, max: 500 }, resolution: 20 });

    expect(max(listTriangles(mesh).flat(), ({ z }) => z)).toBeCloseTo(500, 0);
  });

  test('uses no vertex where the height is not finite', () => {
    const corners = listTriangles(buildMesh('z=ln(xy)', { resolution: 21 })).flat();

    expect(corners.filter((corner) => !isFinitePoint3(corner) || corner.x * corner.y <= 0)).toEqual(
      [],
    );
  });

  test('extends a hemisphere to its rim', () => {
    const mesh = buildMesh('z=sqrt(9-x^2-y^2)');

    expect(min(listTriangles(mesh).flat(), ({ z }) => z)).toBeLessThan(0.002);
  });

  test('cuts a restricted surface along the restriction', () => {
    const mesh = buildMesh('z=1 {x^2+y^2<9}');

    expect(measureMesh(mesh).surfaceArea).toBeCloseTo(9 * Math.PI, 1);
  });
});

describe('a parametric surface', () => {
  const TORUS = '((3+cos v)cos u, (3+cos v)sin u, sin v)';

  test('has the area of a torus', () => {
    const { surfaceArea } = measureMesh(buildMesh(TORUS));

    expect(surfaceArea / (4 * Math.PI ** 2 * 3)).toBeCloseTo(1, 2);
  });

  test('has the same normal on both sides of a seam', () => {
    const { normals } = buildMesh(TORUS, { resolution: 20 });

    expect(getVertex(normals, 5 * 20)).toEqual(getVertex(normals, 5 * 20 + 19));
  });
});
