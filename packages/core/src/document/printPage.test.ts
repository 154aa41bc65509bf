import { createPrintPage } from './printPage';

const SCENE = { width: 400, height: 300, backgroundColor: '#FFFFFF', layers: [] };

test.each([
  [400, { width: 842, height: 595 }],
  [200, { width: 595, height: 842 }],
])('a scene of %i × 300 gets the page size %j', (width, expectedSize) => {
  expect(createPrintPage({ ...SCENE, width }, 'Waves').pageSize).toEqual(expectedSize);
});

test('the title stays text', () => {
  const { html } = createPrintPage(SCENE, '</title> & "a"');

  expect(html).toContain('<title>&#60;/title&#62; &#38; &#34;a&#34;</title>');
});
