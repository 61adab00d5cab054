import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMailbox, type Mailbox } from '../../dev/server/mailbox';

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

async function listen(mailbox: Mailbox, port: number) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acknowledge) {
      const text = (await readText(stream)).replaceAll('\r\n', '\n');
      const subject = text.match(/^Subject: (.*)$/m)?.[1] ?? '';
      for (const { address } of session.envelope.rcptTo)
        await mailbox.send({ to: address, subject, text });
      acknowledge();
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
  let smtpServer = await listen(mailbox, 0);
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    mailbox,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    /** Listens on the same port again after `stop`. */
    async restart() {
      smtpServer = await listen(mailbox, port);
    },
  };
}
