import { createTestText } from './test/testItems';
import { layoutText } from './textLayout';

test.each([
  ['at line breaks, blank lines included', 'one\r\n\ntwo', ['one', '', 'two']],
  ['between words', 'opposite adjacent', ['opposite', 'adjacent']],
  ['between Chinese characters', '三角形的内角和', ['三角形的内', '角和']],
])('wraps %s', (_, text, expectedLines) => {
  expect(layoutText(createTestText({ text, wrapWidth: 100 })).lines).toEqual(expectedLines);
});
