import { SECOND_MS } from '@app/core/common/durations';
import { createTransport } from 'nodemailer';

const FEEDBACK_SUBJECT = 'App feedback';
/** With the defaults of up to 10 minutes, a silent mail server would delay the billing jobs. */
const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

export interface Mailer {
  /** Sends plain `text` to the support inbox. No user input reaches a header. */
  readonly sendSupportMail: (text: string) => Promise<void>;
}

interface SmtpSettings {
  readonly smtpUrl: string;
  readonly fromAddress: string;
  readonly supportAddress: string;
}

export function createSmtpMailer({ smtpUrl, fromAddress, supportAddress }: SmtpSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSupportMail(text) {
      await transport.sendMail({
        from: fromAddress,
        to: supportAddress,
        subject: FEEDBACK_SUBJECT,
        text,
      });
    },
  };
}
