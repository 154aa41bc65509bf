import { createTestEditor, type Coordinates, type TestEditor } from '../test/testEditor';
import { checkClaim } from './checkClaim';
import { describeClaim, listClaims } from './listClaims';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

/** Maps each statement that the tool lists for the tapped objects to its status. */
function checkSelection(...taps: readonly Coordinates[]) {
  editor.applyTool('relation', ...taps);
  const figure = editor.getFigure();
  const claims = listClaims(figure, editor.getToolState().picks);
  return Object.fromEntries(
    claims.map((claim) => [describeClaim(figure, claim), checkClaim(figure, claim)]),
  );
}

describe('in the right triangle ABC with midpoints D of AB, E of BC and F of CA', () => {
  const POSITIONS = {
    A: [0, 0],
    B: [12, 0],
    C: [0, 12],
    D: [6, 0],
    E: [6, 6],
    F: [0, 6],
    AB: [10, 0],
    BC: [10, 2],
    CA: [0, 10],
    DE: [6, 1],
    EF: [1, 6],
    FD: [5, 1],
    AE: [1, 1],
    BF: [8, 2],
    CD: [2, 8],
    ABC: [3, 1],
    DEF: [5.5, 4.5],
  } as const;

  beforeEach(() => {
    const { A, B, C, D, E, F, AB, BC, CA } = POSITIONS;
    editor.applyTool('polygon', A, B, C, A);
    editor.applyTool('midpoint', AB, BC, CA);
    editor.applyTool('polygon', D, E, F, D);
    editor.applyTool('segment', A, E, B, F, C, D);
  });

  test.each([
    ['A D B', 'A, D and B are collinear', 'always'],
    ['A E B', 'A, E and B are collinear', 'false'],
    ['A D B', 'D is the midpoint of AB', 'always'],
    ['E BC', 'E is the midpoint of BC', 'always'],
    ['D BC', 'D is the midpoint of BC', 'false'],
    ['A D E F', 'A, D, E and F are concyclic', 'onlyHere'],
    ['A B C E', 'A, B, C and E are concyclic', 'false'],
    ['A D B C', 'A, D, B and C are concyclic', 'false'],
    ['AE BF CD', 'AE, BF and CD are concurrent', 'always'],
    ['AE BF BC', 'AE, BF and BC are concurrent', 'false'],
    ['FD BC', 'FD and BC are parallel', 'always'],
    ['FD AB', 'FD and AB are parallel', 'false'],
    ['AB CA', 'AB and CA are perpendicular', 'onlyHere'],
    ['AB BC', 'AB and BC are perpendicular', 'false'],
    ['AB CA', 'AB = CA', 'onlyHere'],
    ['AB BC', 'AB = BC', 'false'],
    ['EF AB FD BC', 'EF : AB = FD : BC', 'always'],
    ['EF AB BC FD', 'EF : AB = BC : FD', 'false'],
    ['ABC DEF', 'Triangles ABC and DEF are similar', 'always'],
    ['A B F C D E', 'Triangles ABF and CDE are similar', 'false'],
  ])('tapping %s finds that "%s" is %s', (names, statement, expectedStatus) => {
    const statuses = checkSelection(...names.split(' ').map((name) => POSITIONS[name]));

    expect(statuses[statement]).toBe(expectedStatus);
  });
});

test('angles on the same arc are equal only until a vertex crosses the chord', () => {
  editor.applyTool('circle', [0, 0], [5, 0]);
  editor.applyTool('angle', [-4, -3], [0, 5], [4, -3], [-4, -3], [-4, 3], [4, -3]);

  expect(checkSelection([0, 4.65], [-3.85, 2.7])).toEqual({ '∠CDE = ∠CFE': 'inThisArrangement' });
});

test('an angle is not equal to its supplement', () => {
  editor.applyTool('circle', [0, 0], [5, 0]);
  editor.applyTool('angle', [-4, -3], [0, 5], [4, -3], [-4, -3], [0, -5], [4, -3]);

  expect(checkSelection([0, 4.65], [0, -4.65])).toEqual({ '∠CDE = ∠CFE': 'false' });
});

test('a point on a segment is its midpoint only here', () => {
  editor.applyTool('segment', [0, 0], [6, 0]);
  editor.applyTool('point', [3, 0]);

  expect(checkSelection([3, 0], [5, 0])).toEqual({ 'C is the midpoint of AB': 'onlyHere' });
});

test('a near miss that the eye cannot see is false', () => {
  editor.applyTool('point', [0.5, 0.5], [4.5, 0.5], [9.5, 0.5001]);

  expect(checkSelection([0.5, 0.5], [4.5, 0.5], [9.5, 0.5])['A, B and C are collinear']).toBe(
    'false',
  );
});

test('the intercept theorem holds wherever the point is on its side', () => {
  editor.applyTool('polygon', [0, 0], [12, 0], [0, 9], [0, 0]);
  editor.applyTool('point', [4, 0]);
  editor.applyTool('parallel', [4, 0], [8, 3]);
  editor.applyTool('polygon', [0, 0], [4, 0], [0, 3], [0, 0]);

  expect(checkSelection([1, 1], [4, 4])).toEqual({ 'Triangles ADE and ABC are similar': 'always' });
});

test('the angle in a semicircle is always a right angle', () => {
  editor.applyTool('midpoint', [-5, 0], [5, 0]);
  editor.applyTool('circle', [0, 0], [5, 0]);
  editor.applyTool('polygon', [-5, 0], [5, 0], [3, 4], [-5, 0]);

  expect(checkSelection([4, 2], [-1, 2])['BD and DA are perpendicular']).toBe('always');
});

test('the two tangents from a point are always equal', () => {
  editor.applyTool('circle', [0, 0], [-5, 0]);
  editor.applyTool('tangents', [6.25, 0], [0, 5]);
  editor.applyTool('segment', [6.25, 0], [4, 3], [6.25, 0], [4, -3]);

  expect(checkSelection([5.125, 1.5], [5.125, -1.5])['CD = CE']).toBe('always');
});

test('the angle bisectors of a triangle are always concurrent', () => {
  editor.applyTool('angleBisector', [8, 0], [0, 0], [0, 6]);
  editor.tapPoints([0, 0], [8, 0], [0, 6], [0, 0], [0, 6], [8, 0]);

  expect(checkSelection([1, 1], [5, 1], [1, 4])['l₁, l₂ and l₃ are concurrent']).toBe('always');
});

test('forces whose tips can be dragged are perpendicular only here', () => {
  editor.applyTool('force', [0, 0]);
  editor.submitForm(['30', '0']);
  editor.tapPoints([0, 0]);
  editor.submitForm(['40', '90']);

  expect(checkSelection([2, 0], [0, 2])['F₁ and F₂ are perpendicular']).toBe('onlyHere');
});

test('a tap that misses keeps the selection', () => {
  editor.applyTool('point', [0, 0], [4, 0]);

  editor.applyTool('relation', [0, 0], [4, 0], [9, 9]);

  expect(editor.getToolState().picks).toHaveLength(2);
});

test.each([
  ['equilateral', [2, 3.46], 'always'],
  ['isosceles', [2, 3], 'false'],
] as const)('compares all three angles of an %s triangle', (_, [x, y], expected) => {
  editor.applyTool('circle', [0, 0], [4, 0], [4, 0], [0, 0]);
  editor.applyTool('polygon', [0, 0], [4, 0], [x, y], [0, 0]);
  editor.applyTool('angle', [2, 1]);

  const statuses = checkSelection([0.3, 0.15], [3.7, 0.15], [x, y - 0.34]);

  expect(Object.values(statuses)).toEqual([expected]);
});
