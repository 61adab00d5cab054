import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect, onTestFinished } from 'vitest';
import { createPublicApi } from '@/api/api';
import { test } from '../../../test/support/serverTest';
import { createTestPhone, dropResponse } from '../../../test/support/testPhone';
import type { TestServer } from '../../../test/support/testServer';
import { openNodeSocket } from '../../../test/support/testSocket';
import type { Client } from '../createClient';

async function setUpClient(server: TestServer) {
  const phone = await createTestPhone({ ...server, openSocket: openNodeSocket }, 'Ana');
  const client = await phone.launchClient();
  onTestFinished(() => client.store.getState().account?.stop());
  return { phone, client };
}

const SESSION_ENDS: [string, (client: Client) => Promise<void>][] = [
  ['/auth/session', (client) => client.signOut({ everywhere: true })],
  ['/me', (client) => client.deleteAccount({ eraseMessages: false })],
];

test.for(SESSION_ENDS)(
  'DELETE %s succeeds again after a lost response',
  async ([url, endSession], { server }) => {
    const { phone, client } = await setUpClient(server);
    phone.interceptOnce(url, dropResponse);
    await expect(endSession(client)).rejects.toMatchObject({ code: 'network' });

    await endSession(client);

    expect(client.store.getState()).toEqual({ status: 'signedOut', user: null, account: null });
  },
);

async function loseSignInResponse(server: TestServer) {
  const { phone, client } = await setUpClient(server);
  await client.signOut({ everywhere: true });
  await client.requestCode('ana@example.com');
  const code = server.mailbox.getLatestCode('ana@example.com');
  phone.interceptOnce('/auth/session', dropResponse);
  await expect(client.signIn('ana@example.com', code)).rejects.toMatchObject({ code: 'network' });
  return { phone, client, code };
}

test('a sign-in succeeds again after a lost response', async ({ server }) => {
  const { client, code } = await loseSignInResponse(server);

  await client.signIn('ana@example.com', code);

  expect(client.store.getState().status).toBe('signedIn');
});

test.for([undefined, randomUUID()])(
  'nobody else can use that code again (%#)',
  async (submissionId, { server }) => {
    const { phone, code } = await loseSignInResponse(server);
    const body = { email: 'ana@example.com', code, submissionId };

    await expect(
      createPublicApi(phone.services).call(accountRoutes.createSession, { body }),
    ).rejects.toMatchObject({ code: 'code_invalid' });
  },
);

test("repeating a group's creation applies the corrected values", async ({ server }) => {
  const { phone } = await setUpClient(server);
  const [id, daily] = [randomUUID(), { metric: 'steps', target: 8000 } as const];
  await phone.call(groupRoutes.createGroup, { body: { id, name: 'Rambelrs' } });

  const group = await phone.call(groupRoutes.createGroup, {
    body: { id, name: 'Ramblers', daily },
  });

  expect(group.name).toBe('Ramblers');
  expect((await phone.call(scoreRoutes.getChallenges, { params: { id } })).daily).toMatchObject(
    daily,
  );
});
