import { renameObject } from '@app/core/geometry/edits/updateObjects';
import { isInEquilibrium } from '@app/core/geometry/measurements/equilibrium';
import { describeObject } from '@app/core/geometry/naming/describeObject';
import { checkClaim } from '@app/core/geometry/relations/checkClaim';
import { listClaims } from '@app/core/geometry/relations/listClaims';
import { sampleCurve } from '@app/core/geometry/scene/pathOutline';
import {
  createPointMatcher,
  createTestEditor,
  TEST_VIEWPORT,
  type TestEditor,
} from '@app/core/geometry/test/testEditor';
import type { CurveValue } from '@app/core/geometry/values/geometryValue';
import { toWorldPoint } from '@app/core/math/viewport';

let editor: TestEditor;

beforeEach(() => {
  editor = createTestEditor();
});

function renameLastObject(label: string) {
  editor.store.commitEdit((content) => renameObject(content, content.objects.at(-1).id, label));
}

function addCalculation(text: string) {
  editor.applyTool('calculation');
  editor.submitForm([text]);
}

describe('Euler line', () => {
  beforeEach(() => {
    editor.applyTool('polygon', [0, 0], [6, 0], [1, 4], [0, 0]);
    editor.applyTool('perpendicularBisector', [5, 0], [0.75, 3]);
    editor.applyTool('intersection', [3, 1.4]);
    renameLastObject('O');
    editor.applyTool('perpendicular', [1, 4], [5, 0], [0, 0], [5, 0.8]);
    editor.applyTool('intersection', [1, 1.2]);
    renameLastObject('H');
    editor.applyTool('midpoint', [5, 0], [5, 0.8]);
    editor.applyTool('segment', [1, 4], [3, 0], [0, 0], [3.5, 2]);
    editor.applyTool('intersection', [2.3, 1.3]);
    renameLastObject('G');
    addCalculation('GH/OG');
  });

  test('constructs the three centres', () => {
    expect(editor.getValue('O')).toMatchObject(createPointMatcher([3, 1.375]));
    expect(editor.getValue('G')).toMatchObject(createPointMatcher([7 / 3, 4 / 3]));
    expect(editor.getValue('H')).toMatchObject(createPointMatcher([1, 1.25]));
  });

  test('GH/OG is 2', () => {
    expect(editor.readPanel()['GH/OG']).toBe('2.00');
  });

  test('the centres are always collinear', () => {
    editor.applyTool('relation', [3, 1.375], [2.33, 1.33], [1, 1.25]);

    const [claim] = listClaims(editor.getFigure(), editor.getToolState().picks);

    expect(claim.relation).toBe('collinear');
    expect(checkClaim(editor.getFigure(), claim)).toBe('always');
  });

  test('the steps describe the circumcentre', () => {
    const figure = editor.getFigure();

    expect(figure.objects.slice(3, 7).map((object) => describeObject(figure, object))).toEqual([
      'Triangle with vertices A, B, C',
      'Perpendicular bisector of A and B',
      'Perpendicular bisector of C and A',
      'Intersection of l₁ and l₂',
    ]);
  });

  test('O and H are undefined while C is on AB', () => {
    editor.dragObject([1, 4], [3, 0]);

    expect(editor.readPanel()).toMatchObject({
      O: 'undefined',
      H: 'undefined',
      'GH/OG': 'undefined',
    });
  });

  test('O and H return when C leaves AB', () => {
    editor.dragObject([1, 4], [3, 0]);

    editor.dragObject([3, 0], [1, 4]);

    expect(editor.readPanel()).toMatchObject({ O: '(3.00, 1.38)', H: '(1.00, 1.25)' });
  });
});

describe('inscribed angle', () => {
  beforeEach(() => {
    editor.applyTool('circleByRadius', [0, 0]);
    renameLastObject('O');
    editor.submitForm(['5']);
    editor.applyTool('angle', [-4.05, -3], [0, 0], [4, -3.05]);
    editor.tapPoints([-4, -3], [0, 5]);
    renameLastObject('P');
    editor.tapPoints([4, -3]);
  });

  test('the angle at the centre is 106.3°', () => {
    expect(editor.readPanel()['∠AOB']).toBe('106.3°');
  });

  test.each([
    ['major', [-6, 2], '53.1°'],
    ['minor', [1, -6], '126.9°'],
  ] as const)('with P on the %s arc, at %j, the inscribed angle is %s', (_, position, expected) => {
    editor.dragObject([0, 5], position);

    expect(editor.readPanel()['∠APB']).toBe(expected);
  });
});

describe('ellipse as a locus', () => {
  beforeEach(() => {
    editor.applyTool('point', [-3, 0]);
    renameLastObject('F');
    editor.tapPoints([3, 0]);
    renameLastObject('G');
    editor.applyTool('circleByRadius', [-3, 0]);
    editor.submitForm(['r']);
    editor.setSlider('r', 10);
    editor.applyTool('line', [3, 8]);
    renameLastObject('D');
    editor.tapPoints([-3, 0]);
    editor.applyTool('perpendicularBisector', [3, 8], [3, 0]);
    editor.applyTool('intersection', [0, 4]);
    renameLastObject('P');
    editor.applyTool('locus', [0, 4]);
  });

  function sampleLocus() {
    const branches = sampleCurve(editor.getValue('c2') as CurveValue, TEST_VIEWPORT, 'rest');
    return branches.map((branch) => branch.map((point) => toWorldPoint(TEST_VIEWPORT, point)));
  }

  test('the locus is one branch that reaches the far vertex (−5, 0)', () => {
    const minXByBranch = sampleLocus().map((branch) => Math.min(...branch.map(({ x }) => x)));

    expect(minXByBranch).toEqual([expect.closeTo(-5, 1)]);
  });

  test('the locus lies on the ellipse x²/25 + y²/16 = 1', () => {
    const [branch] = sampleLocus();

    branch.forEach(({ x, y }) => expect(x ** 2 / 25 + y ** 2 / 16).toBeCloseTo(1, 6));
  });

  test('PF + PG stays 10 as D moves', () => {
    addCalculation('PF+PG');

    editor.dragObject([3, 8], [-9, -7]);

    expect(editor.readPanel()['PF+PG']).toBe('10.00');
  });

  test('with r = 4 it is the hyperbola x²/4 − y²/5 = 1', () => {
    editor.setSlider('r', 4);

    const points = sampleLocus().flat();

    expect(points.length).toBeGreaterThan(20);
    points.forEach(({ x, y }) => expect(Math.abs(x)).toBeCloseTo(2 * Math.sqrt(1 + y ** 2 / 5), 2));
  });

  test('the branches of the hyperbola are not joined', () => {
    editor.setSlider('r', 4);

    const sidesByBranch = sampleLocus().map((branch) =>
      [...new Set(branch.map(({ x }) => Math.sign(x)))].join(),
    );

    expect(new Set(sidesByBranch)).toEqual(new Set(['1', '-1']));
  });
});

describe('inclined plane', () => {
  const BLOCK = [0, 8] as const;
  const SLOPE = [2 * Math.sqrt(3), 2] as const;

  beforeEach(() => {
    editor.applyTool('angleBySize', [0, 0], [8, 0]);
    editor.submitForm(['a']);
    editor.applyTool('force', BLOCK);
    editor.submitForm(['5*9.81', '270'], { label: 'W' });
    editor.applyTool('resolve', [0, 5], SLOPE);
    editor.applyTool('forceAlongLine', BLOCK, SLOPE);
    editor.submitForm(['Wn'], { label: 'N', quarterTurnCount: 1 });
    editor.tapPoints(BLOCK, SLOPE);
    editor.submitForm(['0.2*N'], { label: 'f' });
    editor.applyTool('resultant', [0, 5], [-1, 9.73], [0.6, 8.35]);
    editor.controller.finishTool();
  });

  test.each([
    ['Wt', 24.525],
    ['Wn', 42.4785],
    ['f', 8.4957],
    ['R', 16.0293],
  ])('%s is %d N', (label, expected) => {
    expect(editor.getMeasures(label).size).toBeCloseTo(expected, 4);
  });

  test('the resultant points down the slope', () => {
    expect(editor.readPanel()['R = W + N + f']).toBe('16.03 N at 210.0°');
  });

  test.each([
    [30, false],
    [11.2, false],
    [11.3099, true],
  ])('at %d°, equilibrium is %s', (slopeDegrees, expected) => {
    editor.setSlider('a', slopeDegrees);

    expect(isInEquilibrium(editor.getFigure(), editor.getObject('R'))).toBe(expected);
  });
});

describe('intersections with a circle', () => {
  test('a segment from the centre meets the circle only once', () => {
    editor.applyTool('segment', [0, 0], [6, 8]);
    editor.applyTool('circle', [0, 0], [5, 0]);

    editor.applyTool('intersection', [1.5, 2], [-5, 0]);

    expect(editor.listLabels()).toEqual(['A', 'B', 's1', 'C', 'c1', 'D']);
    expect(editor.getValue('D')).toMatchObject(createPointMatcher([3, 4]));
  });

  describe.each([
    [
      [0, 6],
      [-4, 3],
    ],
    [
      [-6, 0],
      [-3, -4],
    ],
  ] as const)('with the centre of one of two circles dragged to %j', (center, expected) => {
    beforeEach(() => {
      editor.applyTool('circleByRadius', [0, 0]);
      editor.submitForm(['5']);
      editor.tapPoints([6, 0]);
      editor.submitForm(['5']);
      editor.applyTool('intersection', [3, 4]);
      editor.dragObject([6, 0], [4, 4], center);
    });

    test('their intersection stays on its side', () => {
      expect(editor.getValue('C')).toMatchObject(createPointMatcher(expected));
    });

    test('their intersection is the same after reopening', () => {
      editor.reopenDocument();

      expect(editor.getValue('C')).toMatchObject(createPointMatcher(expected));
    });
  });
});
