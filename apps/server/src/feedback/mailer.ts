import { createTransport } from 'nodemailer';

const FEEDBACK_SUBJECT = 'App feedback';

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
  const transport = createTransport(smtpUrl);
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
