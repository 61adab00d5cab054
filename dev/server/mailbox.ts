import type { Mail, Mailer } from '@wayfellow/server/mailer';
import { findSignInCode } from '../signInCode';

export interface Mailbox extends Mailer {
  /** Oldest first. */
  mails: Mail[];
  getLatestCode(email: string): string;
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    async send(mail) {
      mails.push(mail);
    },
    getLatestCode(email) {
      const codes = mails.flatMap((mail) => (mail.to === email && findSignInCode(mail.text)) || []);
      const code = codes.at(-1);
      if (!code) throw new Error(`No sign-in code has been sent to ${email}`);
      return code;
    },
  };
}
