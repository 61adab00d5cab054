import { SECOND_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createFormClient } from '../../../../test/support/testModerator';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser, sendRequest, signIn } from '../../../../test/support/testUsers';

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

function resubmitDeletion(server: TestServer, email: string) {
  return createFormClient(server).request('POST', '/delete-account', {
    email,
    code: server.mailbox.getLatestCode(email),
  });
}

test('a double submission of the deletion form reports the success', async ({ server }) => {
  const { email } = await createUser(server, 'Ana');
  await deleteByEmail(server, email);

  expect(await resubmitDeletion(server, email)).toMatchObject({
    status: 200,
    text: expect.stringContaining('holds no account'),
  });
});

test('a resubmitted deletion form cannot delete a later account', async ({ server }) => {
  const { email } = await createUser(server, 'Ana');
  await deleteByEmail(server, email);
  const code = server.mailbox.getLatestCode(email);
  const newAccount = await signIn(server, email);

  await createFormClient(server).request('POST', '/delete-account', { email, code });

  expect((await newAccount.request('GET', '/me')).status).toBe(200);
});

test('a used deletion code is rejected after 30 seconds', async ({ server }) => {
  await deleteByEmail(server, 'ana@example.com');

  server.clock.setTime(server.clock.now() + 30 * SECOND_MS);

  expect((await resubmitDeletion(server, 'ana@example.com')).status).toBe(401);
});
