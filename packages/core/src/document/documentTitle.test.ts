import { createUniqueTitle, parseTitle, toFileName } from './documentTitle';

test.each([
  ['a', 'a'],
  ['a'.repeat(60), 'a'.repeat(60)],
  ['  Sine\u00A0waves\r\n', 'Sine waves'],
  ['Lesson\n12\u0000', 'Lesson 12'],
])('reads the typed title %j as %j', (text, expectedTitle) => {
  expect(parseTitle(text)).toEqual({ ok: true, value: expectedTitle });
});

test.each([
  ['', 'Enter a title.'],
  [' \n', 'Enter a title.'],
  ['a'.repeat(61), 'Use 60 characters or fewer. This title has 61.'],
])('rejects the title %j', (text, expectedError) => {
  expect(parseTitle(text)).toEqual({ ok: false, error: expectedError });
});

test.each([
  [[], '', 'Waves'],
  [['Waves'], '', 'Waves 2'],
  [['Waves'], ' copy', 'Waves copy'],
  [['Waves', 'Waves copy', 'Waves copy 2'], ' copy', 'Waves copy 3'],
])('beside %j, “Waves” with the suffix %j becomes %j', (existingTitles, suffix, expectedTitle) => {
  expect(createUniqueTitle(existingTitles, 'Waves', suffix)).toBe(expectedTitle);
});

test('shortens a long title for its suffix without splitting an emoji', () => {
  expect(createUniqueTitle([], '📐'.repeat(30), ' copy')).toBe(`${'📐'.repeat(27)} copy`);
});

test.each([
  ['Théorème de Thalès', 'Théorème de Thalès.png'],
  ['dy/dx: 50% #2?', 'dy_dx_ 50_ _2_.png'],
  ['../notes', '_._notes.png'],
])('the file name of %j is %j', (title, expectedFileName) => {
  expect(toFileName(title, 'png')).toBe(expectedFileName);
});
