import { SOCKET_CLOSE_UNAUTHORIZED } from '@wayfellow/core/contracts/socket';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { signInModerator, type TestModerator } from '../../../../test/support/testModerator';
import type { TestServer } from '../../../../test/support/testServer';
import { openTestSocket } from '../../../../test/support/testSocket';
import { createUser, signIn } from '../../../../test/support/testUsers';
import { moderationLog } from '../../db/schema';

const EMAIL = 'ana@example.com';

async function createMinor(server: TestServer) {
  const minor = await signIn(server, EMAIL);
  await minor.request('POST', '/me/birth-date', { birthDate: '2012-01-01', timeZone: 'UTC' });
  return minor;
}

async function findAccountAction(moderator: TestModerator) {
  const { text } = await moderator.request('POST', '/console/accounts', { email: EMAIL });
  return text.match(/action="(\/console\/accounts\/[^"]+)"/)![1]!;
}

test('suspension ends access at once, and reinstating returns it', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const moderator = await signInModerator(server);

  await moderator.suspendUser(ana.id);
  expect((await ana.request('GET', '/groups')).body.error.code).toBe('suspended');

  await moderator.submitForm(`/console/accounts/${ana.id}/reinstate`);
  expect((await ana.request('GET', '/groups')).status).toBe(200);
});

test("suspension closes the member's open socket", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const socket = await openTestSocket(ana);

  await (await signInModerator(server)).suspendUser(ana.id);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_UNAUTHORIZED);
});

test('a suspended member can still export and delete', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await (await signInModerator(server)).suspendUser(ana.id);

  expect((await ana.request('POST', '/me/export')).status).toBe(200);
  expect((await ana.request('DELETE', '/me')).status).toBe(204);
});

test('deleting does not lift a suspension, however often it is repeated', async ({ server }) => {
  let ana = await createUser(server, 'Ana');
  await (await signInModerator(server)).suspendUser(ana.id);

  for (let index = 0; index < 2; index++) {
    await ana.request('DELETE', '/me');
    ana = await signIn(server, EMAIL);
    expect((await ana.request('GET', '/me')).body).toMatchObject({
      status: 'suspended',
      birthDate: null,
    });
  }
});

test('deleting does not reopen the age gate', async ({ server }) => {
  const minor = await createMinor(server);
  await minor.request('DELETE', '/me');

  const newAccount = await signIn(server, EMAIL);

  expect(newAccount.id).not.toBe(minor.id);
  expect((await newAccount.request('GET', '/me')).body.status).toBe('blocked');
});

test.for([false, true])(
  'a moderator reopens the age gate (account deleted: %s)',
  async (isDeleted, { server }) => {
    const minor = await createMinor(server);
    if (isDeleted) await minor.request('DELETE', '/me');
    const moderator = await signInModerator(server);

    await moderator.submitForm(await findAccountAction(moderator));

    const ana = await createUser(server, 'Ana');
    expect((await ana.request('GET', '/groups')).status).toBe(200);
    expect((await moderator.request('GET', '/console/log')).text).toContain(
      'Reopened the age gate',
    );
  },
);

test('reinstating does not pass a minor through the age gate', async ({ server }) => {
  const minor = await createMinor(server);
  const moderator = await signInModerator(server);

  expect(
    (await moderator.request('POST', `/console/accounts/${minor.id}/reinstate`, {})).status,
  ).toBe(409);
});

test('a browser gets a rejection as a page that leads back to the queue', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const headers = { ...(await signInModerator(server)).getHeaders(), accept: 'text/html' };

  const { statusCode, body } = await server.app.inject({
    method: 'POST',
    url: `/console/accounts/${ana.id}/reinstate`,
    headers,
  });

  expect(statusCode).toBe(409);
  expect(body).toMatch(/status has changed.*Back to the queue/s);
});

test('a suspension keeps its reason through a deletion and a new sign-up', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const moderator = await signInModerator(server);
  await moderator.suspendUser(ana.id, 'Advertising');

  await ana.request('DELETE', '/me');
  const lookup = await moderator.request('POST', '/console/accounts', { email: EMAIL });
  await signIn(server, EMAIL);

  expect(lookup.text).toContain('Advertising');
  expect((await moderator.request('GET', '/console/accounts')).text).toContain('Advertising');
});

test('double submissions of the account forms succeed and are logged once', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const moderator = await signInModerator(server);

  for (const action of ['suspend', 'suspend', 'reinstate', 'reinstate'])
    await moderator.submitForm(`/console/accounts/${ana.id}/${action}`, { reason: 'Spam' });

  expect(await server.db.$count(moderationLog)).toBe(2);
});
