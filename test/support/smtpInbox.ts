import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMailbox, type Mailbox } from '../../dev/server/mailbox';

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** Faults that a test can set at any time. */
interface SmtpFaults {
  /** The reply code to RCPT TO. */
  recipientReplyCode?: number;
  /** Delivers the mail, but withholds the acknowledgement. */
  isStalled?: boolean;
}

async function listen(mailbox: Mailbox, faults: SmtpFaults, port: number) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, reply) {
      const responseCode = faults.recipientReplyCode;
      reply(responseCode ? Object.assign(new Error('Recipient rejected'), { responseCode }) : null);
    },
    async onData(stream, session, acknowledge) {
      const text = (await readText(stream)).replaceAll('\r\n', '\n');
      const subject = text.match(/^Subject: (.*)$/m)?.[1] ?? '';
      for (const { address } of session.envelope.rcptTo)
        await mailbox.send({ to: address, subject, text });
      if (!faults.isStalled) acknowledge();
    },
  });
  // A killed server process resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return smtpServer;
}

/** A real SMTP server on loopback. Each mail's `text` is the raw message, headers included. */
export async function startSmtpInbox() {
  const mailbox = createMailbox();
  const faults: SmtpFaults = {};
  let smtpServer = await listen(mailbox, faults, 0);
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    mailbox,
    faults,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    /** Listens on the same port again after `stop`. */
    async restart() {
      smtpServer = await listen(mailbox, faults, port);
    },
  };
}
