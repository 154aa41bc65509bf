import type { Mailer } from '@app/server/src/feedback/mailer';

/** Prints each mail in place of sending it. */
export const loggingMailer: Mailer = {
  sendSupportMail(text) {
    console.log(`Mail to the support inbox:\n${text}`);
    return Promise.resolve();
  },
};
