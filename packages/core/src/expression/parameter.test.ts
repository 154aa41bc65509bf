import {
  createParameter,
  formatParameterValue,
  snapToStep,
  validateParameterRange,
} from './parameter';
import { getAnimatedValue } from './parameterAnimation';
import { setParameterValue, updateParameter } from './parameterEdits';

test.each([
  { min: 0, max: 1, step: 0.1, expected: undefined },
  { min: 1, max: 1, step: 0.1, expected: 'Min must be less than max.' },
  { min: 0, max: 1, step: 0, expected: 'Step must be greater than 0.' },
  { min: -1e308, max: 1e308, step: 1, expected: 'Use a smaller range or a larger step.' },
])('validates $min to $max by $step as $expected', ({ expected, ...range }) => {
  expect(validateParameterRange(range)).toBe(expected);
});

test.each([
  { min: -5, max: 5, step: 0.1, value: 0.31, expected: 0.3 },
  { min: -0.3, max: 1, step: 0.1, value: 0.01, expected: 0 },
  { min: 1, max: 9, step: 2, value: 4.2, expected: 5 },
  { min: 0, max: 1, step: 0.3, value: 0.98, expected: 1 },
  { min: 0, max: 7, step: Math.PI / 4, value: 1.6, expected: Math.PI / 2 },
  { min: 0, max: 1, step: 0.5, value: -3, expected: 0 },
])('snaps $value to $expected with step $step', ({ value, expected, ...range }) => {
  expect(snapToStep(range, value)).toBe(expected);
});

test.each([
  [2, 0.1, '2.0'],
  [-3, 1, '−3'],
  [Math.PI / 4, 0.1, 'π/4'],
  [0, Math.PI / 12, '0'],
  [1 / 3, 0.1, '0.3333'],
  [3e-8, 1e-8, '3×10⁻⁸'],
])('shows %d with step %d as %s', (value, step, expected) => {
  expect(formatParameterValue(value, step)).toBe(expected);
});

describe('edits', () => {
  const content = { parameters: [createParameter('a')] };

  test('a value outside the range widens it', () => {
    expect(setParameterValue(content, 'a', 45).parameters).toMatchObject([
      { value: 45, min: -5, max: 45 },
    ]);
  });

  test('a narrower range clamps the value', () => {
    expect(updateParameter(content, 'a', { min: 2 }).parameters).toMatchObject([{ value: 2 }]);
  });

  test.each([{ min: 9 }, { step: -1 }, { max: Infinity }, { value: NaN }])(
    'ignores the invalid change %o',
    (changes) => {
      expect(updateParameter(content, 'a', changes)).toBe(content);
    },
  );
});

describe('animation', () => {
  test.each([
    ['alternate', [1, 2, 3, 4, 3, 2, 1, 0, 1]],
    ['loop', [1, 2, 3, 4, 0, 1, 2, 3, 4]],
  ])('%s playback visits %j', (playback, expected) => {
    const parameter = createParameter('n', { value: 1, min: 0, max: 4, step: 1, playback });

    const values = expected.map((_value, index) => getAnimatedValue(parameter, index * 500));

    expect(values).toEqual(expected);
  });

  test('a default slider advances 30 steps a second', () => {
    expect(getAnimatedValue(createParameter('a', { value: 0 }), 1000)).toBe(3);
  });
});
