import { compileCondition, compileExpression, evaluateExpression } from './compile';
import { evaluateSource, parseStatementTree, parseTree } from './test/parseTree';

describe('values', () => {
  test.each([
    ['csc(pi/6)', 2],
    ['acot(-1)', (3 * Math.PI) / 4],
    ['cosh(ln 2)', 1.25],
    ['log_4 8', 1.5],
    ['round(-2.5)', -3],
    ['mod(-7, 3)', 2],
    ['10!', 3_628_800],
    ['0.5!', Math.sqrt(Math.PI) / 2],
    ['(-1.5)!', -2 * Math.sqrt(Math.PI)],
    ['cos 60°', 0.5],
    ['(-243)^0.4', 9],
    ['{1>2: 5, 2>1: 6, 7}', 6],
  ])('%s is %d', (source, expected) => {
    expect(evaluateSource(source)).toBeCloseTo(expected, 12);
  });

  test.each([
    '1/(1/0)',
    'tan(pi/2)',
    'cot(pi)',
    '(-2)!',
    '(-16)^0.25',
    'sqrt(-1)^0',
    'log_0 2',
    '5{1>2}',
  ])('%s is undefined', (source) => {
    expect(evaluateSource(source)).toBeNaN();
  });

  test.each([
    ['sin 30', 0.5],
    ['sin 30°', 0.5],
    ['atan 1', 45],
    ['sinh(ln 2)', 0.75],
  ])('%s is %d in degree mode', (source, expected) => {
    const value = evaluateExpression(parseTree(source), { values: {}, angleUnit: 'degrees' });

    expect(value).toBeCloseTo(expected, 12);
  });
});

describe('compiled functions', () => {
  const OPERANDS = [
    ['x', 1.5],
    ['y', 2.5],
    ['z', 0.25],
    ['(-x)', -1.5],
    ['2', 2],
    ['3', 3],
    ['a', 5],
    ['e', Math.E],
  ];

  test.each([
    ['+', (a, b) => a + b],
    ['-', (a, b) => a - b],
    ['*', (a, b) => a * b],
    ['/', (a, b) => a / b],
    ['^', (a, b) => a ** b],
  ])('%s agrees with JavaScript for every kind of operand', (operator, applyOperator) => {
    const pairs = OPERANDS.flatMap((left) => OPERANDS.map((right) => [left, right]));
    const scope = { values: { a: 5 }, angleUnit: 'radians' };

    const values = pairs.map(([[left], [right]]) =>
      compileExpression(parseTree(left + operator + right), ['x', 'y', 'z'], scope)(1.5, 2.5, 0.25),
    );

    expect(values.map((value) => value.toPrecision(12))).toEqual(
      pairs.map(([[, left], [, right]]) => applyOperator(left, right).toPrecision(12)),
    );
  });

  test.each([
    ['x^(1/3)', -64, -4],
    ['x^x', -0.2, NaN],
    ['sqrt(x)^0', -1, NaN],
    ['{x<0: -x, x^2}', -3, 3],
    ['{x<0: -x, x^2}', 3, 9],
    ['x+1 {0<=x<=2}', 2, 3],
    ['x+1 {0<=x<2}', 2, NaN],
    ['x {x<0, x>1}', 2, 2],
    ['x {x<0, x>1}', 0.5, NaN],
    ['x {x!=1}', 1, NaN],
  ])('%s at x = %d is %d', (source, x, expected) => {
    expect(compileExpression(parseTree(source), ['x'])(x).toFixed(12)).toBe(expected.toFixed(12));
  });

  test.each([
    { x: 1, y: 2, expected: true },
    { x: 2, y: 1, expected: false },
    { x: -1, y: 2, expected: false },
  ])('the condition y>sqrt(x)≥0 is $expected at ($x, $y)', ({ x, y, expected }) => {
    const { comparisons } = parseStatementTree('y>sqrt(x)≥0');

    expect(compileCondition(comparisons, ['x', 'y'])(x, y)).toBe(expected);
  });
});
