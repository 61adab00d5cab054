import { expect, test as baseTest } from 'vitest';
import { startSmtpInbox, type SmtpInbox } from '../../../../../test/support/smtpInbox';
import {
  startTestServer,
  TEST_SETTINGS,
  type TestServer,
} from '../../../../../test/support/testServer';
import { sendRequest } from '../../../../../test/support/testUsers';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { createSmtpMailer } from '../../../mailer';

const EMAIL = 'ana@example.com';

const test = baseTest.extend<{ smtp: SmtpInbox; server: TestServer }>({
  smtp: async ({}, provide) => {
    const smtp = await startSmtpInbox();
    await provide(smtp);
    await smtp.stop();
  },
  server: async ({ smtp }, provide) => {
    const server = await startTestServer({
      mailer: createSmtpMailer({ ...TEST_SETTINGS, SMTP_URL: smtp.url }),
    });
    await provide(server);
    await server.stop();
  },
});

function requestCode(server: TestServer) {
  return sendRequest(server, 'POST', '/auth/code', { body: { email: EMAIL } });
}

function submitLatestCode(server: TestServer, smtp: SmtpInbox) {
  return sendRequest(server, 'POST', '/auth/session', {
    body: { email: EMAIL, code: smtp.mailbox.getLatestCode(EMAIL) },
  });
}

test.for([
  { replyCode: 550, expected: [...Array(5).fill('mail_rejected'), 'rate_limited'] },
  { replyCode: 451, expected: Array(6).fill('mail_unavailable') },
])(
  'the SMTP reply $replyCode gives $expected.0, and the sixth time $expected.5',
  async ({ replyCode, expected }, { server, smtp }) => {
    smtp.faults.recipientReplyCode = replyCode;

    const errorCodes = [];
    for (let index = 0; index < 6; index += 1)
      errorCodes.push((await requestCode(server)).body.error.code);

    expect(errorCodes).toEqual(expected);
  },
);

test('a delivered code works after a resend has failed', async ({ server, smtp }) => {
  await requestCode(server);
  smtp.faults.recipientReplyCode = 451;

  expect((await requestCode(server)).status).toBe(503);
  expect((await submitLatestCode(server, smtp)).status).toBe(200);
});

test('a code works although a slow relay has not acknowledged it', async ({ server, smtp }) => {
  smtp.faults.isStalled = true;

  expect((await requestCode(server)).status).toBe(202);
  expect((await submitLatestCode(server, smtp)).status).toBe(200);
});

test('a code works although the relay disconnected after delivering it', async ({
  server,
  smtp,
}) => {
  smtp.faults.isStalled = true;
  const response = requestCode(server);
  await waitUntil('the mail is delivered', () => smtp.mailbox.mails.length);

  await smtp.stop();
  await response;

  expect((await submitLatestCode(server, smtp)).status).toBe(200);
});
