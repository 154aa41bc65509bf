import * as z from 'zod';

export const legalUrlsSchema = z.object({ terms: z.string(), privacy: z.string() });

/** The addresses of the terms of use and the privacy policy. */
export type LegalUrls = z.infer<typeof legalUrlsSchema>;
