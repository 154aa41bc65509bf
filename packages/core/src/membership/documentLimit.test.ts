import { canAddDocument } from './documentLimit';

test.each([
  ['none', 4, true],
  ['none', 5, false],
  ['expired', 4, true],
  ['expired', 40, false],
  ['trial', 5, true],
  ['active', 1000, true],
  ['lifetime', 1000, true],
] as const)('status %s with %i documents can add one: %s', (status, documentCount, expected) => {
  expect(canAddDocument({ status }, documentCount)).toBe(expected);
});
