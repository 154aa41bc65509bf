import fc from 'fast-check';
import type { PlaneContent } from '../planeContent';
import { updateRowTools } from './curveToolEdits';
import { createToolContent, createTransformedContent, describeFirstRow } from './test/toolContent';

function describeSymmetry(content: PlaneContent) {
  return describeFirstRow(updateRowTools(content, 'row0', { isShowingSymmetry: true })).symmetry;
}

test.each([
  ['y=x^2-4x+1', ['Axis of symmetry: x = 2']],
  ['y=(x-100)^4', ['Axis of symmetry: x = 100']],
  ['y=abs(x-1)+abs(x-3)', ['Axis of symmetry: x = 2']],
  ['y=sqrt(9-(x-1)^2)', ['Axis of symmetry: x = 1']],
  ['x=y^2-2y', ['Axis of symmetry: y = 1']],
  ['y=x^3-3x^2', ['Centre of symmetry: (1, −2)']],
  ['y=1/(1+e^(-x))', ['Centre of symmetry: (0, 0.5)']],
  ['y=1/(x-2)+1', ['Axes: y = x − 1, y = −x + 3', 'Centre of symmetry: (2, 1)']],
  ['y=tan(x)', ['Centres: (0, 0), (π/2, 0), (−π/2, 0), (π, 0), …']],
  ['x^2+y^2-2x=8', ['Centre of symmetry: (1, 0)']],
  ['x^2+xy+y^2-3x=1', ['Axes: y = x − 3, y = −x + 1', 'Centre of symmetry: (2, −1)']],
  ['x^3+y^3=3xy', ['Axis of symmetry: y = x']],
  ['x^2+y^2=9{y>0}', ['Axis of symmetry: x = 0']],
  ['r=1+cos(θ)', ['Axis of symmetry: y = 0']],
  ['r=cos(2θ)', ['Axes: x = 0, y = 0, y = x, y = −x', 'Centre of symmetry: (0, 0)']],
  ['(3cos t+1, 2sin t)', ['Axes: x = 1, y = 0', 'Centre of symmetry: (1, 0)']],
])('finds the symmetry of %s', (source, expected) => {
  expect(describeSymmetry(createToolContent([source], []))).toEqual(expected);
});

test.each([
  ['a small odd term', 'y=x^4+0.0001x'],
  ['a hole on one side', 'y=(x^3-x^2)/(x-1)'],
  ['a hole in a hyperbola', 'y=(x-2)/(x^2-2x)'],
  ['a narrow peak on one side', 'y=x^2+e^(-1000(x-3)^2)'],
  ['unequal ends', 'y=x^2{-1<=x<=2}'],
  ['one open end', 'y=x^2{-1<=x<1}'],
  ['a distant end', 'y=x^2{x<5000}'],
  ['steps that are closed on the left', 'y=floor(x)'],
  ['a small missing arc', 'x^2+4y^2=9{x+y>-3.3}'],
  ['a spiral', 'r=θ'],
])('shows no symmetry for %s', (_name, source) => {
  expect(describeSymmetry(createToolContent([source], []))).toEqual(['No symmetry found']);
});

test('gives the axes of a sine wave in degrees', () => {
  const [axisText] = describeSymmetry(createToolContent(['y=sin(x)'], [], 'degrees'));

  expect(axisText).toBe('Axes: x = 90°, x = −90°, x = 270°, x = −270°, …');
});

test('an axis follows a transformation', () => {
  const content = createTransformedContent('y=x^2', { k_1: 3 }, 'diagonal');

  expect(describeSymmetry(content)).toEqual(['Axis of symmetry: y = 3']);
});

test('an unequal stretch removes oblique axes', () => {
  const content = createTransformedContent('x^2+xy+y^2=1', { a_1: 2 });

  expect(describeSymmetry(content)).toEqual(['Centre of symmetry: (0, 0)']);
});

test('a quartic has an axis exactly when its roots are symmetric', () => {
  const arbitraryRoots = fc.array(fc.integer({ min: -6, max: 6 }), { minLength: 4, maxLength: 4 });

  fc.assert(
    fc.property(arbitraryRoots, (roots) => {
      const [first, second, third, fourth] = roots.sort((a, b) => a - b);
      const source = roots.map((root) => `(x-(${root}))`).join('');

      const [text] = describeSymmetry(createToolContent([source], []));

      expect(text.startsWith('Axis')).toBe(first + fourth === second + third);
    }),
    { numRuns: 50 },
  );
});
