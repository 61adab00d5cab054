import { MAX_IMAGE_BYTES, MAX_JSON_BYTES, MAX_SOCKET_FRAME_BYTES } from '@wayfellow/core/limits';
import { expect } from 'vitest';
import { createImage, uploadImage } from '../support/testImages';
import { openTestSocket } from '../support/testSocket';
import { createUser, sendRequest } from '../support/testUsers';
import { buildWalk } from '../support/testWalks';
import { createWalker, test } from './deployment';

/** Sends `requestCount` requests one after another and counts the responses by status. */
async function countStatuses(
  requestCount: number,
  send: (index: number) => Promise<{ status: number }>,
) {
  const countsByStatus: Record<number, number> = {};
  for (let index = 0; index < requestCount; index += 1) {
    const { status } = await send(index);
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

test('a server under a memory cap rejects each oversized input', async ({ deployment }) => {
  const server = await deployment.startServer();
  const { walker, group, today } = await createWalker(server);
  const evidence = buildWalk(Date.now(), { steps: 100, date: today });
  const hugeCanvas = await createImage(8000, 6251).png({ compressionLevel: 1 }).toBuffer();
  const { socket, closeCode } = await openTestSocket(walker);

  socket.send('x'.repeat(MAX_SOCKET_FRAME_BYTES + 1));
  const responses = {
    json: await walker.request('POST', '/groups', { name: 'x'.repeat(MAX_JSON_BYTES) }),
    samples: await walker.request('POST', '/evidence', {
      ...evidence,
      samples: Array(1501).fill(evidence.samples[0]),
    }),
    emptySamples: await walker.request('POST', '/evidence', {
      ...evidence,
      samples: Array(170_000).fill({}),
    }),
    imageBytes: await uploadImage(walker, group.id, {
      bytes: Buffer.alloc(MAX_IMAGE_BYTES + 1),
    }).catch((error) => error),
    imagePixels: await uploadImage(walker, group.id, { bytes: hugeCanvas }).catch((error) => error),
    frame: await closeCode,
    health: await sendRequest(server, 'GET', '/health'),
  };

  expect(responses).toMatchObject({
    json: { status: 413 },
    samples: { status: 422, text: expect.stringContaining('<=1500 items') },
    emptySamples: { status: 422, text: expect.stringContaining('<=1500 items') },
    imageBytes: { status: 413 },
    imagePixels: { status: 413 },
    frame: 1009,
    health: { status: 200 },
  });
});

test("a server under a memory cap enforces a member's default quotas", async ({ deployment }) => {
  const server = await deployment.startServer();
  const { walker, group, today } = await createWalker(server);

  const statusCounts = {
    messages: await countStatuses(121, () =>
      walker.request('POST', `/groups/${group.id}/messages`, {
        id: crypto.randomUUID(),
        kind: 'chat',
        body: 'Hi',
      }),
    ),
    moreGroups: await countStatuses(20, () =>
      walker.request('POST', '/groups', { name: 'Ramblers' }),
    ),
    sources: await countStatuses(21, (index) =>
      walker.request(
        'POST',
        '/evidence',
        buildWalk(Date.now(), { steps: 100, date: today, deviceSource: `App ${index}` }),
      ),
    ),
  };

  expect(statusCounts).toEqual({
    messages: { 200: 120, 429: 1 },
    moreGroups: { 200: 19, 409: 1 },
    sources: { 200: 20, 422: 1 },
  });
});

test("a member's 601st request in a minute is rejected", async ({ deployment }) => {
  const ana = await createUser(await deployment.startServer(), 'Ana');
  const onboardingRequestCount = 3;

  const statusCounts = await countStatuses(601 - onboardingRequestCount, () =>
    ana.request('GET', '/me'),
  );

  expect(statusCounts).toEqual({ 200: 600 - onboardingRequestCount, 429: 1 });
});

test('the sign-in and invite limits hold across two processes that started at once', async ({
  deployment,
}) => {
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const { token } = await (await createUser(servers[0], 'Ana')).getTokens();
  function postAlternately(index: number, path: string, body: object) {
    return sendRequest(servers[index % 2], 'POST', path, { token, body });
  }

  const statusCounts = {
    oneAddress: await countStatuses(6, (index) =>
      postAlternately(index, '/auth/code', { email: 'ben@example.com' }),
    ),
    oneIpAddress: await countStatuses(94, (index) =>
      postAlternately(index, '/auth/code', { email: `${index}@example.com` }),
    ),
    wrongInvites: await countStatuses(11, (index) =>
      postAlternately(index, '/groups/join', { code: 'AAAAAAAA' }),
    ),
  };

  expect(statusCounts).toEqual({
    oneAddress: { 202: 5, 429: 1 },
    // Seven of the IP address's 100 requests were Ana's and Ben's.
    oneIpAddress: { 202: 93, 429: 1 },
    wrongInvites: { 422: 10, 429: 1 },
  });
});
