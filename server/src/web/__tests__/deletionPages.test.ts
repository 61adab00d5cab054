import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createFormClient } from '../../../../test/support/testModerator';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser, sendRequest } from '../../../../test/support/testUsers';

async function deleteByEmail(server: TestServer, email: string) {
  const client = createFormClient(server);
  const codePage = await client.request('POST', '/delete-account/code', { email });
  const code = server.mailbox.getLatestCode(email);
  const resultPage = await client.request('POST', '/delete-account', { email, code });
  return [codePage, resultPage].map(({ status, text }) => ({
    status,
    text: text.replaceAll(email, ''),
  }));
}

test('an e-mailed code deletes the account', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  await deleteByEmail(server, ana.email);

  expect((await ana.request('GET', '/me')).status).toBe(401);
});

test('known and unknown addresses get the same pages', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  expect(await deleteByEmail(server, 'nobody@example.com')).toEqual(
    await deleteByEmail(server, ana.email),
  );
});

test('a sign-in code deletes nothing', async ({ server }) => {
  const { email, request } = await createUser(server, 'Ana');
  await sendRequest(server, 'POST', '/auth/code', { body: { email } });
  const code = server.mailbox.getLatestCode(email);

  const { status } = await createFormClient(server).request('POST', '/delete-account', {
    email,
    code,
  });

  expect(status).toBe(401);
  expect((await request('GET', '/me')).status).toBe(200);
});
