import { expect, test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from '../../../../../test/support/testServer';
import { sendRequest } from '../../../../../test/support/testUsers';

const EMAIL = 'ana@example.com';
// Documentation addresses, sent only as X-Forwarded-For values.
const OWNER_IP = '192.0.2.1';
const OTHER_IP = '192.0.2.2';

const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer({ settings: { TRUST_PROXY: '127.0.0.1' } });
    await provide(server);
    await server.stop();
  },
});

async function postFrom(server: TestServer, ip: string, path: string, code?: string) {
  return (
    await sendRequest(server, 'POST', path, {
      body: { email: EMAIL, code },
      headers: { 'x-forwarded-for': ip },
    })
  ).status;
}

async function receiveCode(server: TestServer, ip: string, path = '/auth/code') {
  expect(await postFrom(server, ip, path)).toBeLessThan(300);
  return server.mailbox.getLatestCode(EMAIL);
}

test.for([
  ['/auth/session', '/auth/code'],
  ['/delete-account', '/delete-account/code'],
])(
  "someone else's codes and guesses do not lock the owner out of %s",
  async ([submitPath, codePath], { server }) => {
    for (let index = 0; index < 40; index += 1) {
      await postFrom(server, OTHER_IP, codePath);
      await postFrom(server, OTHER_IP, submitPath, '00000000');
    }

    const code = await receiveCode(server, OWNER_IP, codePath);

    expect(await postFrom(server, OWNER_IP, submitPath, code)).toBe(200);
  },
);

test("someone else's guesses do not use up the owner's tries", async ({ server }) => {
  const code = await receiveCode(server, OWNER_IP);

  for (let index = 0; index < 10; index += 1)
    await postFrom(server, OTHER_IP, '/auth/session', '00000000');

  expect(await postFrom(server, OWNER_IP, '/auth/session', code)).toBe(200);
});

test('a code works after the phone has changed network', async ({ server }) => {
  const code = await receiveCode(server, OWNER_IP);

  expect(await postFrom(server, OTHER_IP, '/auth/session', code)).toBe(200);
});

test('all other IP addresses share five tries', async ({ server }) => {
  const code = await receiveCode(server, OWNER_IP);

  for (let index = 0; index < 5; index += 1)
    await postFrom(server, `198.51.100.${index}`, '/auth/session', '00000000');

  expect(await postFrom(server, OTHER_IP, '/auth/session', code)).toBe(401);
});

test.for([
  { source: 'many IP addresses', prefix: '198.51.100.', codeCount: 30 },
  { source: 'one IPv6 network', prefix: '2001:db8::', codeCount: 5 },
])(
  'an address gets $codeCount codes an hour from $source',
  async ({ prefix, codeCount }, { server }) => {
    for (let index = 1; index <= 35; index += 1)
      await postFrom(server, prefix + index, '/auth/code');

    expect(server.mailbox.mails).toHaveLength(codeCount);
  },
);
