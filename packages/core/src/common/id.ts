import * as z from 'zod';

/** Identifies a row, object or item inside a document. */
export const idSchema = z.string().min(1).max(64);

/** Returns a new unique id. The app passes a UUID generator. */
export type CreateId = () => string;
