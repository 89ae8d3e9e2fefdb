import { SIGN_IN_CODE_LENGTH } from '@sumbi/models/accounts';
import type { Mail, Mailer } from '../../server/src/mail/mailer';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

export interface MemoryMailer extends Mailer {
  getLastMail(email: string): Mail | undefined;
  getLastCode(email: string): string | undefined;
}

export function printMail({ to, text }: Mail): void {
  console.log(`\nMail to ${to}\n${text.replaceAll('\n\n', '\n')}\n`);
}

/** Delivers nothing: it keeps the last mail of each address and passes every mail to `onMail`. */
export function createMemoryMailer(
  onMail?: (mail: Mail) => void,
): MemoryMailer {
  const lastMails = new Map<string, Mail>();
  return {
    async sendMail(mail) {
      lastMails.set(mail.to, mail);
      onMail?.(mail);
    },
    getLastMail: email => lastMails.get(email),
    getLastCode: email => lastMails.get(email)?.text.match(CODE_PATTERN)?.[0],
  };
}
