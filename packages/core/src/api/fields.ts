import * as z from 'zod';

/** PostgreSQL's `text` cannot hold U+0000. JSON text always passes, since JSON escapes it. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain U+0000');

export const timestampSchema = z.iso.datetime().max(32);

export const base64Schema = z.string().regex(/^[A-Za-z0-9+/]+={0,2}$/, 'must be base64');

/** 256 bits as lower-case hexadecimal digits. */
export const hex256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'must be 64 hexadecimal digits');
