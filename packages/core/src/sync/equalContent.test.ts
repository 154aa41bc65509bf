import { hasEqualContent } from './equalContent';

const DOCUMENT = { title: 'Waves', bodyText: '{"content":{"a":[1,2],"b":{}},"view":1}' };

test.each([
  ['another view', '{"content":{"a":[1,2],"b":{}},"view":2}', true],
  ['another key order', '{"view":1,"content":{"b":{},"a":[1,2]}}', true],
  ['another item order', '{"content":{"a":[2,1],"b":{}},"view":1}', false],
  ['an added field', '{"content":{"a":[1,2],"b":{"view":1}},"view":1}', false],
  ['an array for an object', '{"content":{"a":[1,2],"b":[]},"view":1}', false],
  ['text that is not JSON', '{"content":', false],
])('compares with a body that has %s', (_name, bodyText, expected) => {
  expect(hasEqualContent(DOCUMENT, { ...DOCUMENT, bodyText })).toBe(expected);
});

test('another title is a difference', () => {
  expect(hasEqualContent(DOCUMENT, { ...DOCUMENT, title: 'Optics' })).toBe(false);
});
