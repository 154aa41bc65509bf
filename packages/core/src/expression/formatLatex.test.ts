import { formatLatex } from './formatLatex';
import { parseStatementTree } from './test/parseTree';

test.each([
  ['y=-1/2x', String.raw`y=-\frac{1}{2} x`],
  ['2*3', String.raw`2 \cdot 3`],
  ['2(1/3)', String.raw`2 \cdot \frac{1}{3}`],
  ['e^2x', 'e^{2} x'],
  ['(-x)^2', String.raw`{\left(-x\right)}^{2}`],
  ['a-(b-c)', String.raw`a-{\left(b-c\right)}`],
  ['((a))+(bc)', 'a+b c'],
  ['√|v_0|', String.raw`\sqrt{\left|v_{0}\right|}`],
  ['asinx', String.raw`\operatorname{arcsin}\!{\left(x\right)}`],
  ['log_2 x', String.raw`\log_{2}\!{\left(x\right)}`],
  ['6.6E-34', String.raw`6.6\times 10^{-34}`],
  ['45°', String.raw`45^{\circ}`],
  ['x{0<x<=1}', String.raw`x\ \left\{0<x≤1\right\}`],
  ['{x<0:1,2}', String.raw`\begin{cases}1 & x<0 \\ 2 & \text{otherwise}\end{cases}`],
])('typesets %s as %s', (source, expected) => {
  expect(formatLatex(parseStatementTree(source))).toBe(expected);
});
