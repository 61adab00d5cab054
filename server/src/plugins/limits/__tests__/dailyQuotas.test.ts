import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wayfellow/core/dates';
import { expect, test as baseTest } from 'vitest';
import { startStalledUpload } from '../../../../../test/support/stalledUpload';
import { createGroup } from '../../../../../test/support/testGroups';
import { createImage, uploadImage } from '../../../../../test/support/testImages';
import { startTestServer, type TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { buildLargeRejectedRecord, buildWalk } from '../../../../../test/support/testWalks';
import { waitUntil } from '../../../../../test/support/waitUntil';

const test = baseTest.extend<{ server: TestServer; ana: TestUser }>({
  server: async ({}, provide) => {
    const server = await startTestServer({
      settings: { EVIDENCE_MB_PER_DAY: '1', PHOTO_MB_PER_DAY: '1' },
    });
    await provide(server);
    await server.stop();
  },
  ana: async ({ server }, provide) => provide(await createUser(server, 'Ana')),
});

function postLargeRecord(user: TestUser) {
  return user.request('POST', '/evidence', buildLargeRejectedRecord(user.server.clock.now()));
}

async function exhaustEvidenceQuota(user: TestUser) {
  for (let index = 0; index < 5; index += 1) expect((await postLargeRecord(user)).status).toBe(200);
}

async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test('evidence past the quota gets 429 until a day has passed', async ({ server, ana }) => {
  await exhaustEvidenceQuota(ana);

  const rejection = await postLargeRecord(ana);
  server.clock.setTime(server.clock.now() + DAY_MS);

  expect(rejection).toMatchObject({
    status: 429,
    body: { error: { params: { reason: 'daily_quota', retryAfterSeconds: 86_400 } } },
  });
  expect((await postLargeRecord(ana)).status).toBe(200);
});

test('a rejected request leaves the rest of the quota for smaller ones', async ({ ana }) => {
  await exhaustEvidenceQuota(ana);
  await postLargeRecord(ana);

  const response = await ana.request(
    'POST',
    '/evidence',
    buildWalk(ana.server.clock.now(), { steps: 100 }),
  );

  expect(response.status).toBe(200);
});

test("one member's quota is not another's", async ({ server, ana }) => {
  await exhaustEvidenceQuota(ana);

  expect((await postLargeRecord(await createUser(server, 'Ben'))).status).toBe(200);
});

test('a photo past the quota is rejected before its body has arrived', async ({ ana }) => {
  const group = await createGroup(ana);
  const bytes = await createPaddedJpeg(600_000);
  await uploadImage(ana, group.id, { bytes });

  const upload = await startStalledUpload(ana, group.id, bytes);

  expect(await waitUntil('the upload has a response', () => upload.status)).toBe(429);
  upload.abort();
});

test('a chunked body counts at its real size', async ({ server, ana }) => {
  const group = await createGroup(ana);

  const { status } = await fetch(`${server.url}/groups/${group.id}/images/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${(await ana.getTokens()).token}`,
      'content-type': 'image/jpeg',
    },
    body: new Blob([await createPaddedJpeg(1_100_000)]).stream(),
    duplex: 'half',
  });

  expect(status).toBe(429);
});
