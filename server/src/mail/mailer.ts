import { createTransport } from 'nodemailer';

// nodemailer waits for minutes by default, long after the app has abandoned its request.
const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer({
  smtpUrl,
  from,
}: {
  smtpUrl: string;
  from: string;
}): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
