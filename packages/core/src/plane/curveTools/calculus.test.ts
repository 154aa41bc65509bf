import { deleteRow, setRowSource } from '../../expression/rows/rowEdits';
import type { SumMethod } from '../../graph/calculus/calculusSettings';
import { PLANE_LIST_RULES } from '../planeListRules';
import { setSumMethod } from './curveToolEdits';
import {
  createAreaContent,
  createToolContent,
  describeFirstRow,
  setSliders,
} from './test/toolContent';

describe('a tangent', () => {
  function describeTangent(source: string, p: number) {
    return describeFirstRow(setSliders(createToolContent([source], ['tangent']), { p })).tangent;
  }

  test.each([
    ['y=x^3', -1, 'Slope = 3', 'y = 3x + 2'],
    ['y=e^x', 1, 'Slope = e', 'y = ex'],
    ['y=sin(x)', Math.PI / 2, 'Slope = 0', 'y = 1'],
    ['y={x<0: 0, x^2}', 0, 'Slope = 0', 'y = 0'],
    ['y=cbrt(x)', 0, 'Slope undefined', 'x = 0'],
    ['x=y^2', 1, 'Slope = 0.5', 'y = 0.5x + 0.5'],
    ['x^2+y^2=25', 3, 'Slope = −0.75', 'y = −0.75x + 6.25'],
    ['x^2+y^2=25', 5, 'Slope undefined', 'x = 5'],
    ['r=2', Math.PI / 4, 'Slope = −1', 'y = −x + 2√2'],
    ['(t^2, t^3)', 2, 'Slope = 3', 'y = 3x − 4'],
  ])('to %s at %d reads %s', (source, position, slopeText, equation) => {
    expect(describeTangent(source, position)).toEqual([slopeText, `Tangent: ${equation}`]);
  });

  test.each([
    ['y=abs(x)', 0, 'not smooth'],
    ['y={x<0: -x, x^2}', 0, 'not smooth'],
    ['y=floor(x)', 1, 'not smooth'],
    ['y=floor(x)+5000', 1, 'not smooth'],
    ['y=5000abs(x)', 0, 'not smooth'],
    ['y=0.0001abs(x)', 0, 'not smooth'],
    ['y^2=x^2(x+1)', 0, 'not smooth'],
    ['y=tan(x)', Math.PI / 2, 'undefined'],
    ['x^2+y^2=25', 6, 'undefined'],
    ['(t, t^2)', -1, 'undefined'],
  ])('to %s at %d does not exist, because the curve is %s', (source, position, reason) => {
    expect(describeTangent(source, position)).toEqual([
      'No tangent',
      `The curve is ${reason} here`,
    ]);
  });

  test('touches the image of a transformed curve', () => {
    const content = createToolContent(['y=x^2'], ['transform', 'tangent']);

    const [slopeText] = describeFirstRow(setSliders(content, { a_1: 3, p: 1 })).tangent;

    expect(slopeText).toBe('Slope = 6');
  });
});

describe('an area', () => {
  test.each([
    ['y=sqrt(9-x^2)', '-3', '3', ['Area = 9π/2 ≈ 14.1372']],
    ['y=1/x', '1', '2', ['Area = ln 2 ≈ 0.693147']],
    ['y=1/sqrt(x)', '0', '4', ['Area = 4']],
    ['y=(x^2-1)/(x-1)', '0', '2', ['Area = 4']],
    ['y=floor(x)', '0', '4', ['Area = 6']],
    ['x=y^2', '0', '3', ['Area = 9']],
    ['y=x', '2', '2', ['Area = 0']],
    ['y=x', '2', '0', ['Signed area = −2', 'Total area = 2']],
    ['y=sin(x)', '0', '2pi', ['Signed area = 0', 'Total area = 4']],
  ])('of %s from %s to %s reads %j', (source, min, max, expected) => {
    expect(describeFirstRow(createAreaContent([source], min, max)).area).toEqual(expected);
  });

  test.each([
    ['y=1/x', '-1', '1', 'The integral diverges'],
    ['y=1/(x^2-2x+1)', '0', '2', 'The integral diverges'],
    ['y=1/(1-cos(x))', '-1', '1', 'The integral diverges'],
    ['y=tan(x)', '0', '2', 'The integral diverges'],
    ['y=sqrt(x^2-0.000001)', '-3', '4', 'Area undefined'],
    ['y=sin(1/x)', '0', '1', 'Area not calculated'],
    ['y=x', '0', '1/0', 'No area'],
  ])('of %s from %s to %s gives no number: %s', (source, min, max, expected) => {
    expect(describeFirstRow(createAreaContent([source], min, max)).area[0]).toBe(expected);
  });

  test('between two curves counts the parts on each side of a crossing', () => {
    const content = createAreaContent(['y=x', 'y=x^3'], '-1', '1');

    expect(describeFirstRow(content).area).toEqual(['Signed area = 0', 'Total area = 0.5']);
  });

  test('follows a slider in a bound', () => {
    const content = setSliders(createAreaContent(['y=x'], '0', '2c'), { c: 3 });

    expect(describeFirstRow(content).area).toEqual(['Area = 18']);
  });

  test('asks for another curve when its second curve is deleted', () => {
    const content = createAreaContent(['y=x', 'y=x^2'], '0', '1');

    const { area } = describeFirstRow(deleteRow(content, 'row1', PLANE_LIST_RULES));

    expect(area).toEqual(['No area', 'Choose the second curve again']);
  });

  test('says what to do when its row stops being a function', () => {
    const content = createAreaContent(['y=x'], '0', '1');

    const { area } = describeFirstRow(setRowSource(content, 'row0', 'xy=y^3', PLANE_LIST_RULES));

    expect(area).toEqual(['No area', 'Write the curve as y = … or x = …']);
  });
});

describe('a Riemann sum', () => {
  test.each<[string[], string, string, SumMethod, number, string]>([
    [['y=x^3'], '0', '3', 'left', 3, 'Left sum (n = 3): 9'],
    [['y=x^3'], '0', '3', 'right', 3, 'Right sum (n = 3): 36'],
    [['y=x^3'], '0', '4', 'midpoint', 2, 'Midpoint sum (n = 2): 56'],
    [['y=x^3'], '0', '3', 'trapezoid', 3, 'Trapezium sum (n = 3): 22.5'],
    [['y=x^3'], '3', '0', 'left', 3, 'Left sum (n = 3): −9'],
    [['y=x^3', 'y=x'], '0', '3', 'right', 3, 'Right sum (n = 3): 30'],
    [['y=1/x'], '0', '1', 'left', 4, 'Left sum (n = 4): undefined'],
    [['y=tan(x)'], '0', 'pi/2', 'right', 4, 'Right sum (n = 4): undefined'],
    [['y=x'], '0', '1', 'right', -2.5, 'Right sum (n = 1): 1'],
    [['y=x'], '0', '1', 'right', 1e9, 'Right sum (n = 1000): 0.5005'],
  ])('of %j from %s to %s by %s with n=%d reads %s', (sources, min, max, method, n, expected) => {
    const content = setSumMethod(createAreaContent(sources, min, max), 'row0', method);

    expect(describeFirstRow(setSliders(content, { n })).area.at(-1)).toBe(expected);
  });
});
