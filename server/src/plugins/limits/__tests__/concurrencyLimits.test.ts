import { eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { buildWalk } from '../../../../../test/support/testWalks';
import { test } from '../../../../../test/support/serverTest';
import { startStalledUpload } from '../../../../../test/support/stalledUpload';
import { createGroup } from '../../../../../test/support/testGroups';
import { createImage, uploadImage } from '../../../../../test/support/testImages';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { rateLimitCounters } from '../../../db/schema';
import { findRouteKind } from '../routeKinds';

/** Holds the user's lock, so that their writes wait. Resolves with a function that releases it. */
async function lockUser(server: TestServer, userId: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for no key update', [userId]);
  return () => client.end();
}

function countAdmittedUploaders(server: TestServer) {
  return server.db.$count(rateLimitCounters, eq(rateLimitCounters.name, 'photo_kilobytes'));
}

test.for([
  { method: 'POST', path: '/evidence', buildBody: (now: number) => buildWalk(now, { steps: 100 }) },
  { method: 'PATCH', path: '/me', buildBody: () => ({ units: 'lb' }) },
])(
  "one member's waiting $method $path requests leave the pool to others",
  async ({ method, path, buildBody }, { server }) => {
    const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
    const releaseLock = await lockUser(server, ana.id);
    let requestCount = 0;
    server.app.server.on('request', () => (requestCount += 1));
    const writes = Array.from({ length: 40 }, () =>
      ana.request(method, path, buildBody(server.clock.now())),
    );
    await waitUntil('every write has arrived', () => requestCount === 40);

    const readStatuses = [];
    for (let index = 0; index < 5; index += 1)
      readStatuses.push((await ben.request('GET', '/groups')).status);
    await releaseLock();

    expect(readStatuses).toEqual(Array(5).fill(200));
    expect((await Promise.all(writes)).map(({ status }) => status)).toEqual(Array(40).fill(200));
  },
);

test("an upload beyond a member's backlog gets 429 before its body has arrived", async ({
  server,
}) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);

  const uploads = await Promise.all(
    Array.from({ length: 22 }, () => startStalledUpload(ana, group.id, Buffer.alloc(100))),
  );
  await waitUntil('an upload has a response', () => uploads.some(({ status }) => status));

  expect(uploads.flatMap(({ status }) => status ?? [])).toEqual([429]);
  for (const { abort } of uploads) abort();
});

test('disconnected uploads release their slots', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const uploads = await Promise.all(
    [1, 2, 3].map(() => startStalledUpload(ana, group.id, Buffer.alloc(100))),
  );
  await waitUntil('an upload is admitted', () => countAdmittedUploaders(server));

  for (const { abort } of uploads) abort();

  expect(await uploadImage(ana, group.id)).toMatchObject({ width: 64 });
});

test('only two large uploads are read at a time', async ({ server }) => {
  const members = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => createUser(server, name)),
  );
  const group = await createGroup(members[0], members.slice(1));
  const bytes = Buffer.concat([await createImage().jpeg().toBuffer()], 2_000_000);
  const uploads = await Promise.all(
    members.map((member) => startStalledUpload(member, group.id, bytes)),
  );
  await waitUntil(
    'two uploads are admitted',
    async () => (await countAdmittedUploaders(server)) >= 2,
  );
  await members[0].request('GET', '/groups');

  const admittedCount = await countAdmittedUploaders(server);
  for (const { finish } of uploads) finish();
  await waitUntil('every upload has a response', () => uploads.every(({ status }) => status));

  expect(admittedCount).toBe(2);
  expect(uploads.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

test.for(['/evidence', '/evidence/sync'])('POST %s is limited as evidence', (url) => {
  expect(findRouteKind({ method: 'POST', url, config: { access: 'user' }, handler: vi.fn() })).toBe(
    'evidence',
  );
});
