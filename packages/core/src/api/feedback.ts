import * as z from 'zod';
import { MAX_FEEDBACK_BODY_LENGTH, MAX_FEEDBACK_CONTACT_LENGTH } from './limits';

/** Pasted text can hold an invisible U+0000, which the user could not find in order to remove it. */
const typedTextSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\0', ''))
  .trim();

/** Validates both the form and the request, so the messages are written for users. */
export const feedbackSchema = z.object({
  id: z.uuid(),
  contact: typedTextSchema.max(
    MAX_FEEDBACK_CONTACT_LENGTH,
    `Use at most ${MAX_FEEDBACK_CONTACT_LENGTH} characters.`,
  ),
  body: typedTextSchema
    .min(1, 'Write a message.')
    .max(MAX_FEEDBACK_BODY_LENGTH, `Use at most ${MAX_FEEDBACK_BODY_LENGTH} characters.`),
});
export type Feedback = z.infer<typeof feedbackSchema>;
