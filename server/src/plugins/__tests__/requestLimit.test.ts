import { randomUUID } from 'node:crypto';
import { expect, test as baseTest, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/support/testServer';
import { createUser, sendRequest } from '../../../../test/support/testUsers';

const MAX_REQUESTS = 10;

const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer({
      settings: { REQUESTS_PER_MINUTE: String(MAX_REQUESTS) },
    });
    await provide(server);
    await server.stop();
  },
});

/** Sends one request more than the limit allows, and resolves with the statuses. */
async function exceedLimit(server: TestServer, path: string, getToken: () => string = randomUUID) {
  const statuses = [];
  for (let index = 0; index <= MAX_REQUESTS; index += 1)
    statuses.push((await sendRequest(server, 'GET', path, { token: getToken() })).status);
  return statuses;
}

test.for(['/me', '/console/queue'])(
  'forged tokens at %s are rate-limited',
  async (path, { server }) => {
    expect(await exceedLimit(server, path)).toEqual([...Array(MAX_REQUESTS).fill(401), 429]);
  },
);

test('a rate-limited token costs no query', async ({ server }) => {
  await exceedLimit(server, '/me');
  const querySpy = vi.spyOn(server.db.$client, 'query');

  await sendRequest(server, 'GET', '/me', { token: 'forged' });

  expect(querySpy.mock.calls.map(([query]) => query.name)).not.toContain('find_caller');
});

test('forged tokens do not lock out a member at the same IP address', async ({ server }) => {
  await exceedLimit(server, '/me');

  const ana = await createUser(server, 'Ana');

  expect((await ana.request('GET', '/me')).status).toBe(200);
});

test('a revoked token is rate-limited', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const { token } = await ana.getTokens();
  await ana.request('DELETE', '/auth/session');

  expect((await exceedLimit(server, '/me', () => token)).slice(-2)).toEqual([401, 429]);
});

test("requests for someone else's group are rate-limited", async ({ server }) => {
  const { token } = await (await createUser(server, 'Ana')).getTokens();

  expect(
    (await exceedLimit(server, `/groups/${randomUUID()}/members`, () => token)).slice(-2),
  ).toEqual([404, 429]);
});
