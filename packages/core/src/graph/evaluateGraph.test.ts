import { compileExpression } from '../expression/compile';
import { setRowSource, updateRow } from '../expression/rows/rowEdits';
import { evaluateGraph } from './evaluateGraph';
import { formatRowValue } from './formatRowValue';
import { GRAPH_LIST_RULES } from './graphContent';
import { createGraphContent } from './test/createGraphContent';

function evaluateLastRow(sources, values, angleUnit) {
  return evaluateGraph(createGraphContent(sources, values, angleUnit)).rows[sources.length - 1];
}

describe('row kinds', () => {
  test.each([
    ['y=x^2', { kind: 'explicit', variableName: 'x' }],
    ['x^2', { kind: 'explicit', variableName: 'x' }],
    ['y(x)=x^2', { kind: 'explicit', variableName: 'x' }],
    ['x(t)=t^2', { kind: 'explicit', variableName: 'x' }],
    ['2{x>0}', { kind: 'explicit', variableName: 'x' }],
    ['y_1=x^2', { kind: 'explicit', variableName: 'x' }],
    ['C=5x+20', { kind: 'explicit', variableName: 'x' }],
    ['{\\displaystyle f(x)=x^{2}+x.}', { kind: 'explicit', variableName: 'x' }],
    ['ρ=2cosθ', { kind: 'parametric', variableName: 'θ' }],
    ['xsin(x)=y^2', { kind: 'implicit' }],
    ['x=y^2', { kind: 'explicit', variableName: 'y' }],
    ['x^2+y^2=4', { kind: 'implicit' }],
    ['r=x^2+y^2', { kind: 'implicit' }],
    ['(cos t, sin t)', { kind: 'parametric', variableName: 't' }],
    ['r=1+cos(theta)', { kind: 'parametric', variableName: 'θ' }],
    ['r(θ)=θ', { kind: 'parametric', variableName: 'θ' }],
    ['r=2', { kind: 'parametric', variableName: 'θ' }],
  ])('%s is the curve %j', (source, curve) => {
    expect(evaluateLastRow([source]).result).toMatchObject({ kind: 'curve', curve });
  });

  test.each([
    [' ', { kind: 'empty' }],
    ['2^10', { kind: 'value', value: 1024 }],
    ['A=(1+1, 3)', { kind: 'point', point: { x: 2, y: 3 }, label: 'A' }],
    ['0<y<x', { kind: 'region' }],
  ])('"%s" evaluates to %j', (source, expected) => {
    expect(evaluateLastRow([source]).result).toMatchObject(expected);
  });

  test.each([
    ['x+y', 'Add “=” and a value to draw this, as in x^2+y^2=4.'],
    ['z=x', 'z works in a 3D document. Use another letter here.'],
    ['(1,2,3)', 'A point has two coordinates, as in (1.5, 2).'],
    ['(x,x^2)', 'Use t instead of x or y, as in (cos t, sin t).'],
    ['1=2', 'Use x or y to draw this.'],
    ['f(t)=x+t', 'f is a function of t, so it can’t use x.'],
  ])('%s gets the message: %s', (source, message) => {
    expect(evaluateLastRow([source]).result.error.message).toBe(message);
  });

  test.each([
    ['sin(pi)', '= 0'],
    ['6.6*10^-34', '= 6.6×10⁻³⁴'],
    ['1-3', '= −2'],
    ['1/0', 'undefined'],
    ['(cos pi, sin pi)', '= (−1, 0)'],
    ['(1, -2)', undefined],
  ])('%s shows the value %s', (source, expected) => {
    expect(formatRowValue(evaluateLastRow([source]))).toBe(expected);
  });
});

describe('definitions', () => {
  test.each([
    { sources: ['f(x)=x^2', 'f(f(3))'], expected: 81 },
    { sources: ['g(x)=f(x)+1', 'f(t)=2t', 'g(4)'], expected: 9 },
    { sources: ['f(x)=x^3', "f'(2)+f''(1)"], expected: 18 },
    { sources: ['f(x)={x<0.1: x^2, 0.2x-0.01}', "f'(0.1)"], expected: 0.2 },
    { sources: ['f(x)=max(x,0)^2', "f'(0)"], expected: 0 },
    { sources: ['area(w,h)=wh', 'area(2,5)'], expected: 10 },
    { sources: ['cost(n)=5n', 'cost(3)'], expected: 15 },
    { sources: ['sqr(x)=x^2', 'sqr(3)'], expected: 9 },
    { sources: ['f_1(x)=x+1', 'f₁(1)'], expected: 2 },
    { sources: ['b=3a', 'b+1'], expected: 4 },
    { sources: ['f(x)=ax', 'g(a)=f(2)+a', 'g(10)'], expected: 12 },
  ])('$sources gives $expected', ({ sources, expected }) => {
    expect(evaluateLastRow(sources).result).toEqual({ kind: 'value', value: expected });
  });

  test.each([
    { sources: ['f(x)=f(x-1)'], expected: ['circularDefinition'] },
    { sources: ['a=b', 'b=2a'], expected: ['circularDefinition', 'circularDefinition'] },
    {
      sources: ['f(x)=g(x)', 'g(x)=f(x)', 'y=f(x)', 'y=x'],
      expected: ['circularDefinition', 'circularDefinition', 'invalidDependency', undefined],
    },
    { sources: ['f(x)=x', 'f(x)=2x'], expected: [undefined, 'duplicateDefinition'] },
    { sources: ['f(x)=x+', 'y=f(x)'], expected: ['missingOperand', 'invalidDependency'] },
    { sources: ['f(x)=x', 'y=f(x,2)'], expected: [undefined, 'invalidDependency'] },
  ])('$sources has the errors $expected', ({ sources, expected }) => {
    const { rows } = evaluateGraph(createGraphContent(sources));

    expect(rows.map(({ result }) => result.error?.code)).toEqual(expected);
  });

  test.each([
    ['nested calls', ['f(x)=x+x+x', `${'f('.repeat(40)}x${')'.repeat(40)}`]],
    ['nested pieces', [`f(x)=${'{a>0:'.repeat(30)}x${'}'.repeat(30)}`, 'f(f(x))']],
    ['high derivatives', ['f(x)=tan(x)/x', `f${"'".repeat(60)}(x)`]],
  ])('refuses an oversized expansion of %s', (_name, sources) => {
    expect(evaluateLastRow(sources).result.error.message).toMatch(/too complex/);
  });

  test.each([
    ['a corner between pieces', 'f(x)={x<1: x^2, x}', "f'(1)"],
    ['a jump between pieces', 'f(x)={x<0: x, x+1}', "f'(0)"],
    ['the corner of a maximum', 'f(x)=max(x,0)', "f'(0)"],
    ['a jump in curvature', 'f(x)=max(x,0)^2', "f''(0)"],
  ])('a derivative is undefined at %s', (_name, definition, call) => {
    expect(evaluateLastRow([definition, call]).result.value).toBeNaN();
  });

  test('puts constants in the scope for other formulas', () => {
    expect(evaluateGraph(createGraphContent(['b=2a'], { a: 4 })).scope.values).toEqual({
      a: 4,
      b: 8,
    });
  });
});

describe('ranges', () => {
  function evaluateWithRange(range) {
    return evaluateGraph(
      updateRow(createGraphContent(['(t, t)']), 'row0', { range }, GRAPH_LIST_RULES),
    ).rows[0].result;
  }

  test.each([
    ['radians', 2 * Math.PI],
    ['degrees', 360],
  ])('the default range in %s is one turn', (angleUnit, max) => {
    expect(evaluateLastRow(['r=θ'], {}, angleUnit).result.curve.range).toEqual({ min: 0, max });
  });

  test('a range may use a slider', () => {
    expect(evaluateWithRange({ min: '-0,5', max: '3k' }).curve.range).toEqual({
      min: -0.5,
      max: 3,
    });
  });

  test('a reversed range is an error', () => {
    expect(evaluateWithRange({ min: '2', max: '1' }).error.code).toBe('invalidRange');
  });
});

describe('animation frames', () => {
  test('an override reaches a row through a function', () => {
    const content = createGraphContent(['f(x)=ax', 'y=f(x)+1']);
    evaluateGraph(content);

    const { curve } = evaluateGraph(content, { a: 3 }).rows[1].result;

    expect(compileExpression(curve.expression, ['x'])(2)).toBe(7);
  });

  test('a row keeps its identity when a slider that it does not use moves', () => {
    const content = createGraphContent(['y=ax', 'y=bx']);
    const before = evaluateGraph(content);

    const after = evaluateGraph(content, { a: 3 });

    expect(after.rows[1]).toBe(before.rows[1]);
  });

  test('a row keeps its identity when an unrelated row is edited', () => {
    const content = createGraphContent(['y=x', 'f(x)=x^2', 'y=f(x)']);
    const before = evaluateGraph(content);

    const after = evaluateGraph(setRowSource(content, 'row0', 'y=2x', GRAPH_LIST_RULES));

    expect(after.rows[2]).toBe(before.rows[2]);
  });
});
