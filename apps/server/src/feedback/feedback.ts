import type { Feedback } from '@app/core/api/feedback';
import type { ServerDependencies } from '../dependencies';
import { consumeRateLimit, type Requester } from '../http/rateLimits';
import { enqueueJob } from '../jobs/jobQueue';

/** Stores `feedback` with its mail job. A retry of the same id is neither stored nor counted. */
export function acceptFeedback(
  { database, clock }: ServerDependencies,
  requester: Requester,
  feedback: Feedback,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const newFeedback = await transaction
      .insertInto('feedback')
      .values({ ...feedback, accountId: requester.accountId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!newFeedback) return;

    await consumeRateLimit(transaction, 'feedback', requester, clock.getTimeMs());
    await enqueueJob(transaction, 'sendFeedback', { feedbackId: feedback.id });
  });
}

/** Mails the message, then erases its text. The row remains to detect retries. */
export async function sendFeedback(
  { database, mailer, clock }: ServerDependencies,
  feedbackId: string,
): Promise<void> {
  const feedback = await database
    .selectFrom('feedback')
    .select(['accountId', 'contact', 'body'])
    .where('id', '=', feedbackId)
    .where('sentAt', 'is', null)
    .executeTakeFirst();
  if (!feedback) return;

  const lines = [
    `Account: ${feedback.accountId}`,
    `Message: ${feedbackId}`,
    `Contact: ${feedback.contact.replace(/\s+/g, ' ') || '(none)'}`,
    '',
    feedback.body,
  ];
  await mailer.sendSupportMail(lines.join('\n'));
  await database
    .updateTable('feedback')
    .set({ sentAt: new Date(clock.getTimeMs()), contact: '', body: '' })
    .where('id', '=', feedbackId)
    .execute();
}
