import type { TokenPair } from '@wayfellow/core/contracts/accounts';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import type { TestServer } from '../../../../../test/support/testServer';
import { sendRequest, signIn } from '../../../../../test/support/testUsers';
import { sessions } from '../../../db/schema';

async function startSession(server: TestServer) {
  return (await signIn(server, 'ana@example.com')).getTokens();
}

function refreshTokens(server: TestServer, { refreshToken }: TokenPair) {
  return sendRequest(server, 'POST', '/auth/refresh', { body: { refreshToken } });
}

async function getAccessStatus(server: TestServer, { token }: TokenPair) {
  return (await sendRequest(server, 'GET', '/me', { token })).status;
}

test('a token lasts an hour, and refreshing replaces it', async ({ server }) => {
  const tokens = await startSession(server);
  await server.setTime(server.clock.now() + HOUR_MS - 1);
  expect(await getAccessStatus(server, tokens)).toBe(200);

  await server.setTime(server.clock.now() + 1);

  expect(await getAccessStatus(server, tokens)).toBe(401);
  expect(await getAccessStatus(server, (await refreshTokens(server, tokens)).body)).toBe(200);
});

test('a refresh token expires after 90 days and is then deleted', async ({ server }) => {
  const tokens = await startSession(server);
  server.clock.setTime(server.clock.now() + 90 * DAY_MS);

  expect((await refreshTokens(server, tokens)).status).toBe(401);
  await server.setTime(server.clock.now());
  expect(await server.db.$count(sessions)).toBe(0);
});

test('tokens are stored hashed', async ({ server }) => {
  const { token, refreshToken } = await startSession(server);

  const rows = await server.db.select().from(sessions);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${refreshToken}`));
});

test('concurrent refreshes all give working tokens', async ({ server }) => {
  const tokens = await startSession(server);

  const responses = await Promise.all([1, 2, 3].map(() => refreshTokens(server, tokens)));

  for (const { body } of responses) expect(await getAccessStatus(server, body)).toBe(200);
});

test('refreshing a successor ends its predecessor and its siblings', async ({ server }) => {
  const original = await startSession(server);
  const sibling = (await refreshTokens(server, original)).body;
  const successor = (await refreshTokens(server, original)).body;

  expect((await refreshTokens(server, successor)).status).toBe(200);

  expect((await refreshTokens(server, original)).status).toBe(401);
  expect((await refreshTokens(server, sibling)).status).toBe(401);
});

test.for([
  { path: '/auth/session', otherStatus: 200 },
  { path: '/auth/session?everywhere=true', otherStatus: 401 },
])(
  'after DELETE $path another phone gets $otherStatus',
  async ({ path, otherStatus }, { server }) => {
    const tokens = await startSession(server);
    const otherTokens = await startSession(server);

    await sendRequest(server, 'DELETE', path, tokens);

    expect(await getAccessStatus(server, tokens)).toBe(401);
    expect((await refreshTokens(server, tokens)).status).toBe(401);
    expect(await getAccessStatus(server, otherTokens)).toBe(otherStatus);
  },
);
