import { createHash } from 'node:crypto';

/** SHA-256 in hexadecimal. Our secrets have at least 128 random bits, so they need no slow hash. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
