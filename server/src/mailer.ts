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

/** `unconfirmed`: the connection failed mid-session, so the mail may still be delivered. */
type MailFailure = 'rejected' | 'unavailable' | 'unconfirmed';

export class MailError extends Error {
  constructor(
    readonly code: MailFailure,
    cause: unknown,
  ) {
    super(`SMTP delivery failed: ${code}`, { cause });
  }
}

const SMTP_TIMEOUTS_MS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 30_000 };
/** The permanent SMTP replies that concern the mailbox, unlike 530 (authentication), for example. */
const MAILBOX_REJECTION_CODES = [501, 550, 551, 552, 553, 556];

function classifyFailure(error: unknown, hasSessionStarted: boolean): MailFailure {
  const { responseCode, command } = error as { responseCode?: number; command?: string };
  if (!responseCode) return hasSessionStarted ? 'unconfirmed' : 'unavailable';
  // 421 announces a disconnection, and says nothing about the data that was already sent.
  if (responseCode === 421 && command === 'DATA') return 'unconfirmed';
  const isAboutRecipient = command === 'RCPT TO' || command === 'DATA';
  return isAboutRecipient && MAILBOX_REJECTION_CODES.includes(responseCode)
    ? 'rejected'
    : 'unavailable';
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // Nodemailer reads a URL's query as transport options.
  const url = new URL(settings.SMTP_URL);
  for (const [option, timeoutMs] of Object.entries(SMTP_TIMEOUTS_MS)) {
    url.searchParams.set(option, String(timeoutMs));
  }

  return {
    async send(mail) {
      const transport = createTransport(url.href);
      let hasSessionStarted = false;
      // The message's stream is opened only after the greeting, TLS and authentication.
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) => {
          hasSessionStarted = true;
          return stream;
        });
        done();
      });
      try {
        await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
      } catch (error) {
        throw new MailError(classifyFailure(error, hasSessionStarted), error);
      }
    },
  };
}
