import { parseSliderForm } from './sliderForm';

const CURRENT = { value: 1, min: -5, max: 5, step: 0.1 };

test.each([
  [{ value: 'pi/4' }, { value: Math.PI / 4 }],
  [
    { min: '0', max: '2pi' },
    { min: 0, max: 2 * Math.PI },
  ],
  [{ value: '45' }, { value: 45, max: 45 }],
])('typing %j changes %j', (texts, changes) => {
  expect(parseSliderForm(CURRENT, texts)).toEqual({ ok: true, value: { ...CURRENT, ...changes } });
});

test.each([
  [{ min: '5' }, { min: 'Min must be less than max.' }],
  [{ step: '0' }, { step: 'Step must be greater than 0.' }],
  [{ max: 'ten' }, { max: 'Type a number, such as 2.5 or pi/4.' }],
  [{ value: '9', max: '3' }, { value: 'Value must be between min and max.' }],
])('typing %j is rejected with %j', (texts, error) => {
  expect(parseSliderForm(CURRENT, texts)).toEqual({ ok: false, error });
});
