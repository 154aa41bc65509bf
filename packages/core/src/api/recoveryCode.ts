import * as z from 'zod';

/** Drops separators and reads O as 0, and I and L as 1, since codes are copied by hand. */
function normalizeRecoveryCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Parses a code as typed or pasted into 32 upper-case hexadecimal digits (128 bits). */
export const recoveryCodeSchema = z
  .string()
  .overwrite(normalizeRecoveryCode)
  .regex(/^[0-9A-F]{32}$/, 'A recovery code has 32 characters: the digits 0–9 and letters A–F.');

export const recoveryCodeResponseSchema = z.object({ recoveryCode: recoveryCodeSchema });

/** Separates `recoveryCode` into groups of four digits for display. */
export function formatRecoveryCode(recoveryCode: string): string {
  return recoveryCode.replace(/(.{4})(?=.)/g, '$1-');
}
