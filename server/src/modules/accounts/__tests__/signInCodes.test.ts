import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { startSmtpInbox } from '../../../../../test/support/smtpInbox';
import {
  startTestServer,
  TEST_SETTINGS,
  type TestServer,
} from '../../../../../test/support/testServer';
import { sendRequest, signIn } from '../../../../../test/support/testUsers';
import { signInCodes } from '../../../db/schema';
import { createSmtpMailer } from '../../../mailer';

const EMAIL = 'ana@example.com';

function requestCode(server: TestServer, email = EMAIL) {
  return sendRequest(server, 'POST', '/auth/code', { body: { email } });
}

async function receiveCode(server: TestServer) {
  await requestCode(server);
  return server.mailbox.getLatestCode(EMAIL);
}

function submitCode(server: TestServer, code: string, email = EMAIL) {
  return sendRequest(server, 'POST', '/auth/session', { body: { email, code } });
}

async function submitWrongCodes(server: TestServer, code: string, attemptCount: number) {
  const wrongCode = code === '00000000' ? '00000001' : '00000000';
  await Promise.all(Array.from({ length: attemptCount }, () => submitCode(server, wrongCode)));
}

test('a code sent over SMTP signs the member in', async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(() => inbox.stop());
  const server = await startTestServer({
    mailer: createSmtpMailer({ ...TEST_SETTINGS, SMTP_URL: inbox.url }),
  });
  onTestFinished(() => server.stop());

  const ana = await signIn({ ...server, mailbox: inbox.mailbox }, EMAIL);

  expect((await ana.request('GET', '/me')).body.authId).toBe(EMAIL);
});

test('known and unknown addresses get the same response', async ({ server }) => {
  await signIn(server, EMAIL);

  const known = await requestCode(server);
  const unknown = await requestCode(server, 'nobody@example.com');

  expect(known.status).toBe(202);
  expect(unknown).toMatchObject({ status: 202, text: known.text });
});

test('case and spaces in the address and the code reach the same account', async ({ server }) => {
  const ana = await signIn(server, EMAIL);
  await requestCode(server, ' Ana@Example.com ');
  const code = server.mailbox.getLatestCode(EMAIL);

  const { body } = await submitCode(
    server,
    ` ${code.slice(0, 4)}-${code.slice(4)} `,
    ' Ana@Example.com ',
  );

  expect(body.user).toMatchObject({ id: ana.id, authId: EMAIL });
});

test('a code works once, even in a race', async ({ server }) => {
  const code = await receiveCode(server);

  const responses = await Promise.all([1, 2, 3].map(() => submitCode(server, code)));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401, 401]);
});

test.for([
  { wrongCount: 4, status: 200 },
  { wrongCount: 5, status: 401 },
])(
  'the right code after $wrongCount wrong ones gets $status',
  async ({ wrongCount, status }, { server }) => {
    const code = await receiveCode(server);
    await submitWrongCodes(server, code, wrongCount);

    expect((await submitCode(server, code)).status).toBe(status);
  },
);

test.for([
  { ageMs: 10 * MINUTE_MS - 1, status: 200 },
  { ageMs: 10 * MINUTE_MS, status: 401 },
])('a code aged $ageMs ms gets $status', async ({ ageMs, status }, { server }) => {
  const code = await receiveCode(server);
  server.clock.setTime(server.clock.now() + ageMs);

  expect((await submitCode(server, code)).status).toBe(status);
});

test('a code still works after a newer one is requested', async ({ server }) => {
  const firstCode = await receiveCode(server);
  await receiveCode(server);

  expect((await submitCode(server, firstCode)).status).toBe(200);
});

test('using a code ends the others', async ({ server }) => {
  const firstCode = await receiveCode(server);
  await submitCode(server, await receiveCode(server));

  expect((await submitCode(server, firstCode)).status).toBe(401);
});

test('a newer code gives an older one no further tries', async ({ server }) => {
  const firstCode = await receiveCode(server);
  await submitWrongCodes(server, firstCode, 5);
  await receiveCode(server);

  expect((await submitCode(server, firstCode)).status).toBe(401);
});

test('exhausted tries are named in the error', async ({ server }) => {
  const code = await receiveCode(server);
  await submitWrongCodes(server, code, 5);

  expect((await submitCode(server, code)).body.error).toMatchObject({
    code: 'code_invalid',
    params: { reason: 'code_attempts_exhausted' },
  });
});

test("one address's code does not sign in another", async ({ server }) => {
  const code = await receiveCode(server);
  await requestCode(server, 'ben@example.com');

  expect((await submitCode(server, code, 'ben@example.com')).status).toBe(401);
});

test('neither the code nor the address is stored in clear', async ({ server }) => {
  const code = await receiveCode(server);

  const rows = await server.db.select().from(signInCodes);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${EMAIL}`));
});

test('the scheduled task deletes expired codes', async ({ server }) => {
  await requestCode(server);

  await server.setTime(server.clock.now() + 10 * MINUTE_MS);

  expect(await server.db.$count(signInCodes)).toBe(0);
});

test('an address gets five codes an hour', async ({ server }) => {
  for (let index = 0; index < 5; index++) expect((await requestCode(server)).status).toBe(202);

  const rejection = await requestCode(server);
  await server.setTime(server.clock.now() + HOUR_MS);

  expect(rejection.status).toBe(429);
  expect(rejection.headers.get('retry-after')).toBe('3600');
  expect((await requestCode(server)).status).toBe(202);
});

test('an IP address is limited across e-mail addresses', async () => {
  const server = await startTestServer({ settings: { SIGN_IN_CODES_PER_IP_HOUR: '1' } });
  onTestFinished(() => server.stop());
  await requestCode(server);

  expect((await requestCode(server, 'ben@example.com')).status).toBe(429);
});

test("a mail outage does not use up the address's limit", async ({ server }) => {
  const sendMail = vi.spyOn(server.mailbox, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  for (let index = 0; index < 6; index++) expect((await requestCode(server)).status).toBe(503);

  sendMail.mockRestore();

  expect((await requestCode(server)).status).toBe(202);
});
