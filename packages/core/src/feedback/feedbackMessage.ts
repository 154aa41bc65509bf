import * as z from 'zod';
import { feedbackSchema, type Feedback } from '../api/feedback';
import type { Result } from '../common/result';

/** A message in this device's queue. `failed` means refused by the server: it is not retried. */
export const feedbackMessageSchema = z.strictObject({
  id: z.string(),
  contact: z.string(),
  body: z.string(),
  state: z.enum(['queued', 'sent', 'failed']),
  sentAtMs: z.number().nullable(),
});
export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;

export type FeedbackDraft = Omit<Feedback, 'id'>;

/** A message for each invalid field. */
export type DraftErrors = Partial<Record<keyof FeedbackDraft, string>>;

const draftSchema = feedbackSchema.omit({ id: true });

export function parseFeedbackDraft(draft: FeedbackDraft): Result<FeedbackDraft, DraftErrors> {
  const result = draftSchema.safeParse(draft);
  if (result.success) return { ok: true, value: result.data };

  const { contact, body } = z.flattenError(result.error).fieldErrors;
  return { ok: false, error: { contact: contact?.[0], body: body?.[0] } };
}
