import { formatRecoveryCode, recoveryCodeSchema } from './recoveryCode';

const RECOVERY_CODE = '0123456789ABCDEF0011223344556677';

test('formats a code in groups of four', () => {
  expect(formatRecoveryCode(RECOVERY_CODE)).toBe('0123-4567-89AB-CDEF-0011-2233-4455-6677');
});

test.each([
  ['hyphens', '0123-4567-89AB-CDEF-0011-2233-4455-6677'],
  ['lower case and spaces', ' 0123 4567 89ab cdef 0011 2233 4455 6677\n'],
  ['smart dashes and quotes', '“0123–4567–89AB–CDEF–0011–2233–4455–6677”'],
  ['letters that resemble digits', 'Ol23-4567-89AB-CDEF-ooIi-2233-4455-6677'],
  ['full-width characters', '０１２３456789ＡＢCDEF0011223344556677'],
])('parses a code written with %s', (_description, text) => {
  expect(recoveryCodeSchema.parse(text)).toBe(RECOVERY_CODE);
});

test.each([
  ['a missing digit', RECOVERY_CODE.slice(1)],
  ['an extra digit', `${RECOVERY_CODE}0`],
  ['a letter after F', `G${RECOVERY_CODE.slice(1)}`],
])('rejects a code with %s', (_description, text) => {
  expect(recoveryCodeSchema.safeParse(text).success).toBe(false);
});
