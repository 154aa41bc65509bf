import { describeLinkWarning } from './describeLinkWarning';

const createAccount = (status, documentCount) => ({ entitlement: { status }, documentCount });

test('an account without a membership or cloud documents needs no warning', () => {
  expect(describeLinkWarning(createAccount('none', 0), false)).toBe('');
});

test('a member whose sync is on is warned only about the membership', () => {
  expect(describeLinkWarning(createAccount('active', 3), true)).toMatch(/^Your own membership/);
});

test.each([
  ['sync is off', 'active', false],
  ['the membership has expired', 'expired', true],
])('names the cloud documents that stay behind when %s', (_description, status, isSyncOn) => {
  expect(describeLinkWarning(createAccount(status, 3), isSyncOn)).toContain(
    '3 documents in the cloud won’t move',
  );
});
