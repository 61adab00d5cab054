import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

/** Plain text only, so that users' text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // Nodemailer reads a URL's query as transport options.
  const url = new URL(settings.SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
  };
}
