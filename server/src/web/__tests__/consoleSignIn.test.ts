import { HOUR_MS } from '@wayfellow/core/dates';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createFormClient, signInModerator } from '../../../../test/support/testModerator';
import { MODERATOR_EMAIL, type TestServer } from '../../../../test/support/testServer';
import { createUser, sendRequest } from '../../../../test/support/testUsers';

async function requestCode(server: TestServer, email: string) {
  const client = createFormClient(server, { accept: 'text/html' });
  await client.request('GET', '/console');
  const { status, text } = await client.request('POST', '/console/code', { email });
  return {
    client,
    response: { status, text: text.replaceAll(email, '').replace(/value="[^"]*"/g, '') },
  };
}

test('a staff address and any other get the same page, and only staff get mail', async ({
  server,
}) => {
  const staff = await requestCode(server, MODERATOR_EMAIL);
  const other = await requestCode(server, 'ana@example.com');

  expect(other.response).toEqual({ status: 200, text: staff.response.text });
  expect(server.mailbox.mails.map((mail) => mail.to)).toEqual([MODERATOR_EMAIL]);
});

test('a mail outage does not reveal a staff address', async ({ server }) => {
  vi.spyOn(server.mailbox, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

  expect((await requestCode(server, MODERATOR_EMAIL)).response.status).toBe(200);
});

test('the session cookie is secure, HTTP-only and limited to the console', async ({ server }) => {
  const { client } = await requestCode(server, ' Moderator@Example.com ');
  const code = server.mailbox.getLatestCode(MODERATOR_EMAIL);

  const { headers } = await client.request('POST', '/console/session', {
    email: MODERATOR_EMAIL,
    code,
  });

  expect(headers.get('set-cookie')).toMatch(
    /^console_session=[\w-]{43}; Path=\/console; HttpOnly; Secure; SameSite=Lax$/,
  );
});

test("an app code shows the console's form again with an error", async ({ server }) => {
  const { client } = await requestCode(server, MODERATOR_EMAIL);
  await sendRequest(server, 'POST', '/auth/code', { body: { email: MODERATOR_EMAIL } });
  const code = server.mailbox.getLatestCode(MODERATOR_EMAIL);

  const { status, text } = await client.request('POST', '/console/session', {
    email: MODERATOR_EMAIL,
    code,
  });

  expect(status).toBe(401);
  expect(text).toContain('That code is wrong or has expired.');
  expect(text).toContain(`value="${MODERATOR_EMAIL}"`);
});

test("a member's token never works, even for a moderator's address", async ({ server }) => {
  const member = await createUser(server, 'Mo', { email: MODERATOR_EMAIL });
  const { token } = await member.getTokens();

  const { statusCode } = await server.app.inject({
    url: '/console/queue',
    headers: { authorization: `Bearer ${token}`, cookie: `console_session=${token}` },
  });

  expect(statusCode).toBe(401);
});

test('a form without its CSRF token changes nothing', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const { cookie } = (await signInModerator(server)).getHeaders();

  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: `/console/accounts/${ana.id}/suspend`,
    headers: { cookie },
    payload: { reason: 'Forged' },
  });

  expect(statusCode).toBe(403);
  expect((await ana.request('GET', '/me')).body.status).toBe('active');
});

test('a signed-out browser is sent to the sign-in form', async ({ server }) => {
  const { headers } = await createFormClient(server, { accept: 'text/html' }).request(
    'GET',
    '/console/log',
  );

  expect(headers.get('location')).toBe('/console');
});

test('signing out revokes the cookie on the server', async ({ server }) => {
  const moderator = await signInModerator(server);
  const headers = moderator.getHeaders();

  await moderator.submitForm('/console/sign-out');

  expect((await server.app.inject({ url: '/console/queue', headers })).statusCode).toBe(401);
});

test('a session lasts eight hours', async ({ server }) => {
  const moderator = await signInModerator(server);

  server.clock.setTime(server.clock.now() + 8 * HOUR_MS);

  expect((await moderator.request('GET', '/console/queue')).status).toBe(401);
});

test('removing an address from the settings ends its session', async ({ server }) => {
  const moderator = await signInModerator(server);

  server.context.settings.MODERATOR_EMAILS = [];

  expect((await moderator.request('GET', '/console/queue')).status).toBe(401);
});

test('a double submission of the code signs in', async ({ server }) => {
  const { client } = await requestCode(server, MODERATOR_EMAIL);
  const form = { email: MODERATOR_EMAIL, code: server.mailbox.getLatestCode(MODERATOR_EMAIL) };

  const responses = await Promise.all(
    [1, 2].map(() => client.request('POST', '/console/session', form)),
  );

  expect(responses.map(({ headers }) => headers.get('location'))).toEqual([
    '/console/queue',
    '/console/queue',
  ]);
});

test('a used code does not sign in another browser', async ({ server }) => {
  await signInModerator(server);
  const otherClient = createFormClient(server);
  await otherClient.request('GET', '/console');

  const { status } = await otherClient.request('POST', '/console/session', {
    email: MODERATOR_EMAIL,
    code: server.mailbox.getLatestCode(MODERATOR_EMAIL),
  });

  expect(status).toBe(401);
});
