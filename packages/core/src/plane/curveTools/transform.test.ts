import fc from 'fast-check';
import { compileCondition, compileExpression } from '../../expression/compile';
import { evaluateGraph } from '../../graph/evaluateGraph';
import type { Reflection } from '../../graph/transform/transformation';
import type { Point } from '../../math/vector';
import type { ExplicitCurve, RegionDefinition } from '../../plot/curveDefinition';
import type { PlaneContent } from '../planeContent';
import { createTransformedContent, describeFirstRow } from './test/toolContent';

const REFLECTIONS: Record<Reflection, (point: Point) => Point> = {
  none: (point) => point,
  xAxis: ({ x, y }) => ({ x, y: -y }),
  yAxis: ({ x, y }) => ({ x: -x, y }),
  origin: ({ x, y }) => ({ x: -x, y: -y }),
  diagonal: ({ x, y }) => ({ x: y, y: x }),
};

function getImage(content: PlaneContent) {
  return evaluateGraph(content).rows[0].result as {
    curve?: ExplicitCurve;
    region?: RegionDefinition;
  };
}

/** Returns the left side minus the right side of the image's equation at `point`. */
function getResidual(content: PlaneContent, { x, y }: Point) {
  const { expression, variableName } = getImage(content).curve;
  return compileExpression(expression, ['x', 'y'])(x, y) - ({ x: y, y: x }[variableName] ?? 0);
}

test.each([
  ['y=x^2', { a_1: 3, h_1: 2 }, 'y = 3(x − 2)²'],
  ['f(x)=x^2', { h_1: -1.5, k_1: -4 }, 'y = (x + 1.5)² − 4'],
  ['y=(x-1)^2-3', { a_1: 2, h_1: 2, k_1: 6 }, 'y = 2(x − 3)²'],
  ['y=x+0.1+0.2', { k_1: -0.3 }, 'y = x'],
  ['y=sin(x)', { b_1: 0.5, h_1: Math.PI / 4 }, 'y = sin(2(x − π/4))'],
  ['y=sin(2x)', { b_1: 6 }, 'y = sin(x/3)'],
  ['y=1/x', { a_1: 3, h_1: 2, k_1: 1 }, 'y = 3/(x − 2) + 1'],
  ['y=2^x', { a_1: 3 }, 'y = 3·2ˣ'],
  ['y=abs(x)', { h_1: 1 }, 'y = |x − 1|'],
  ['y=a*x^2', { a: 2, a_1: 3 }, 'y = 6x²'],
  ['y=x^2{0<=x<=2}', { h_1: 1 }, 'y = (x − 1)² {1 ≤ x ≤ 3}'],
  ['x=y^2', { b_1: 2, k_1: 1 }, 'x = 2(y − 1)²'],
  ['x^2+y^2=9', { h_1: 2, a_1: 3 }, '(x − 2)² + (y/3)² = 9'],
  ['y>x^2', { a_1: -2 }, 'y < −2x²'],
  ['(cos t, sin t)', { b_1: 4, k_1: 1 }, '(4cos(t), sin(t) + 1)'],
  ['r=1+cos(θ)', { a_1: 2, b_1: 2 }, 'r = 2 + 2cos(θ)'],
  ['r=θ', { h_1: 1 }, '(t·cos(t) + 1, t·sin(t))'],
  ['y=x^2', { b_1: 0 }, 'undefined'],
])('%s with %j reads %s', (source, values, expected) => {
  const [equation] = describeFirstRow(createTransformedContent(source, values)).transform;

  expect(equation).toBe(expected);
});

test.each<[string, Reflection, string]>([
  ['y=x^2-1', 'xAxis', 'y = −x² + 1'],
  ['y=ln(x)', 'yAxis', 'y = ln(−x)'],
  ['y=e^x', 'origin', 'y = −e^(−x)'],
  ['y=e^x', 'diagonal', 'y = ln(x)'],
  ['y=2^x+1', 'diagonal', 'y = log₂(x − 1)'],
  ['y=2x+1', 'diagonal', 'y = (x − 1)/2'],
  ['y=x^2', 'diagonal', 'x = y²'],
  ['y=sqrt(x)', 'diagonal', 'x = √(y)'],
])('%s reflected in %s reads %s', (source, reflection, expected) => {
  const [equation] = describeFirstRow(createTransformedContent(source, {}, reflection)).transform;

  expect(equation).toBe(expected);
});

test.each<[Record<string, number>, Reflection, string]>([
  [{}, 'none', 'Unchanged'],
  [{ a_1: 3, h_1: 2 }, 'none', '2 to the right, stretched vertically by 3'],
  [{ a_1: 2, k_1: -1 }, 'none', 'Stretched vertically by 2, 1 down'],
  [{ h_1: -1 }, 'yAxis', 'Reflected in the y-axis, 1 to the left'],
])('describes %j with reflection %s', (values, reflection, expected) => {
  const content = createTransformedContent('y=x', values, reflection);

  expect(describeFirstRow(content).transform[1]).toBe(expected);
});

test.each([0.01, 1, 7])('y=e^x reflected in y=x lies on y=ln(x) at x=%d', (x) => {
  const content = createTransformedContent('y=e^x', {}, 'diagonal');

  expect(getResidual(content, { x, y: Math.log(x) })).toBeCloseTo(0, 12);
});

test.each([
  ['y=4-(x-1)^2/2', { x: 3, y: 2 }],
  ['y=3-2/(x+1)', { x: 1, y: 2 }],
  ['y=1-3ln(2x)', { x: 0.5, y: 1 }],
  ['y=(x+1)/(2x)/(x-1)*3', { x: 2, y: 2.25 }],
  ['y={x<0: -x, x^3} {y<10}', { x: 2, y: 8 }],
  ['x=2^y-1', { x: 7, y: 3 }],
  ['x^2-xy+2y^2=8', { x: 3, y: 1 }],
])('the image of %s passes through the image of its point %j', (source, point) => {
  const arbitraryShift = fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10);
  const arbitraryStretch = arbitraryShift.filter((factor) => factor !== 0);
  const arbitraryValues = fc.record({
    a_1: arbitraryStretch,
    b_1: arbitraryStretch,
    h_1: arbitraryShift,
    k_1: arbitraryShift,
  });
  const arbitraryReflection = fc.constantFrom(...(Object.keys(REFLECTIONS) as Reflection[]));

  fc.assert(
    fc.property(arbitraryValues, arbitraryReflection, (values, reflection) => {
      const { x, y } = REFLECTIONS[reflection](point);
      const image = { x: values.b_1 * x + values.h_1, y: values.a_1 * y + values.k_1 };

      const content = createTransformedContent(source, values, reflection);

      expect(getResidual(content, image)).toBeCloseTo(0, 9);
    }),
    { numRuns: 40 },
  );
});

test('a reflected region is shaded on the reflected side', () => {
  const { region } = getImage(createTransformedContent('1<y<x', {}, 'xAxis'));

  const containsPoint = compileCondition(region.comparisons, ['x', 'y']);

  expect([containsPoint(3, -2), containsPoint(3, 2)]).toEqual([true, false]);
});

test('the original keeps its identity, and so its plot, while the image moves', () => {
  const content = createTransformedContent('y=x^2', {});

  const [first, second] = [1, 2].map((shift) => evaluateGraph(content, { h_1: shift }).rows[0]);

  expect(second.transform.originalResult).toBe(first.transform.originalResult);
});
