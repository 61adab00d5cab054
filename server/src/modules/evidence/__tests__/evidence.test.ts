import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';
import { buildWalk, submitEvidence, submitWalk } from '../../../../../test/support/testWalks';
import { activityEvidence } from '../../../db/schema';

async function createWalker(server: TestServer, timeZone = 'UTC') {
  const walker = await createUser(server, 'Ana', { timeZone });
  await createGroup(walker);
  return walker;
}

describe('open days', () => {
  test('there are none before the first group', async ({ server }) => {
    const ana = await createUser(server, 'Ana');

    expect(await ana.call(evidenceRoutes.listOpenDays, { query: {} })).toEqual({
      now: '2026-03-04T15:00:00.000Z',
      days: [],
      closedDays: [],
    });
  });

  test('a day with an unknown checksum includes its samples', async ({ server }) => {
    const ana = await createWalker(server);
    await submitWalk(ana, { steps: 1500 });

    const { days } = await ana.call(evidenceRoutes.listOpenDays, {
      query: { knownChecksums: '0' },
    });

    const samples = days[0]!.storedSources!.flatMap((source) => source.samples);
    expect(sumSamples(samples).steps).toBe(1500);
  });

  test('a day with a known checksum omits its samples', async ({ server }) => {
    const ana = await createWalker(server);
    await submitWalk(ana, { steps: 1500 });
    const [today] = (await ana.call(evidenceRoutes.listOpenDays, { query: {} })).days;

    const { days } = await ana.call(evidenceRoutes.listOpenDays, {
      query: { knownChecksums: `0,${today!.checksum}` },
    });

    expect(days[0]).not.toHaveProperty('storedSources');
  });

  test("they are the member's own calendar days", async ({ server }) => {
    const ana = await createWalker(server, 'Australia/Sydney');

    const { days } = await ana.call(evidenceRoutes.listOpenDays, { query: {} });

    expect(days).toEqual([
      {
        date: '2026-03-05',
        start: '2026-03-04T13:00:00.000Z',
        end: '2026-03-05T13:00:00.000Z',
        checksum: 0,
      },
    ]);
  });

  test('a change of zone moves only the end of the current day', async ({ server }) => {
    const ana = await createWalker(server);
    await ana.call(accountRoutes.updateMe, { body: { timeZone: 'America/New_York' } });

    const { days } = await ana.call(evidenceRoutes.listOpenDays, { query: {} });

    expect(days).toEqual([
      {
        date: '2026-03-04',
        start: '2026-03-04T00:00:00.000Z',
        end: '2026-03-05T05:00:00.000Z',
        checksum: 0,
      },
    ]);
  });

  test.for([
    ['2026-03-10T23:59Z', '2026-03-04'],
    ['2026-03-11T00:01Z', '2026-03-09'],
  ])('at %s the first open date is %s', async ([now, expectedDate], { server }) => {
    const ana = await createWalker(server);
    await server.setTime(now);

    const { days } = await ana.call(evidenceRoutes.listOpenDays, { query: {} });

    expect(days[0].date).toBe(expectedDate);
  });
});

describe('verdicts', () => {
  test('a plausible walk is verified with the totals that the server adds up', async ({
    server,
  }) => {
    const evidence = await submitWalk(await createWalker(server), {
      steps: 6200,
      distanceM: 4500.4,
    });

    expect(evidence).toMatchObject({
      verdict: 'verified',
      rejectReason: null,
      steps: 6200,
      distanceM: 4500,
    });
  });

  test('3,000 steps in five minutes are rejected', async ({ server }) => {
    const evidence = await submitWalk(await createWalker(server), { steps: 3000, minutes: 5 });

    expect(evidence).toMatchObject({ verdict: 'rejected', rejectReason: 'cadence' });
  });

  test('a walk from before the first membership is outside the window', async ({ server }) => {
    const evidence = await submitWalk(await createWalker(server), {
      steps: 1000,
      start: '2026-03-03T10:00Z',
    });

    expect(evidence.rejectReason).toBe('outside_window');
  });

  test('a walk that arrives over 48 hours after its week is late', async ({ server }) => {
    const ana = await createWalker(server);
    await server.setTime('2026-03-11T00:01Z');

    expect((await submitWalk(ana, { steps: 1000, start: '2026-03-08T10:00Z' })).rejectReason).toBe(
      'late',
    );
  });

  test('of two concurrent live sessions over the same minutes, one is verified', async ({
    server,
  }) => {
    const ana = await createWalker(server);
    const walk = { steps: 1000, source: 'live_session' } as const;

    const results = await Promise.all([submitWalk(ana, walk), submitWalk(ana, walk)]);

    expect(results.map(({ rejectReason }) => rejectReason).sort()).toEqual([null, 'overlap']);
  });

  test('the scheduled task verifies a record whose job was lost', async ({ server }) => {
    const ana = await createWalker(server);
    const body = buildWalk(server.clock.now(), { steps: 1000 });
    server.context.jobs.add = async () => undefined;
    await ana.call(evidenceRoutes.submitEvidence, { body });

    await server.setTime(server.clock.now());

    expect(await ana.call(evidenceRoutes.getEvidence, { params: body })).toMatchObject({
      verdict: 'verified',
    });
  });

  test("another member's record is not found", async ({ server }) => {
    const { id } = await submitWalk(await createWalker(server), { steps: 1000 });
    const ben = await createUser(server, 'Ben');

    await expect(ben.call(evidenceRoutes.getEvidence, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('submission', () => {
  test('the same id is stored once', async ({ server }) => {
    const ana = await createWalker(server);
    const body = buildWalk(server.clock.now(), { steps: 1000, source: 'live_session' });

    await Promise.all([submitEvidence(ana, body), submitEvidence(ana, body)]);

    expect(await server.db.select().from(activityEvidence)).toMatchObject([
      { verdict: 'verified' },
    ]);
  });

  test('a wholly replaced record drops its samples', async ({ server }) => {
    const ana = await createWalker(server);
    await submitWalk(ana, { steps: 1000 });
    await submitWalk(ana, { steps: 2000 });

    const rows = await server.db.select().from(activityEvidence).orderBy(activityEvidence.sequence);

    expect(rows.map(({ samples }) => samples.length)).toEqual([0, 1]);
  });

  test('manual entry gets 422 and is not stored', async ({ server }) => {
    const ana = await createWalker(server);

    const response = await ana.request('POST', '/evidence', {
      ...buildWalk(server.clock.now(), { steps: 1000 }),
      source: 'manual',
    });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { source: expect.stringContaining('health_store') } } },
    });
    expect(await server.db.$count(activityEvidence)).toBe(0);
  });

  test('samples of two devices in one record get 422', async ({ server }) => {
    const ana = await createWalker(server);
    const body = buildWalk(server.clock.now(), { steps: 1000 });
    body.samples.push({ ...body.samples[0], deviceSource: 'Watch' });

    await expect(submitEvidence(ana, body)).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('the same deviceSource'),
    });
  });

  test('the 21st source of a day is rejected and the first 20 still sync', async ({ server }) => {
    const ana = await createWalker(server);
    for (let index = 0; index < 20; index += 1) {
      await ana.call(evidenceRoutes.submitEvidence, {
        body: buildWalk(server.clock.now(), { steps: 100, deviceSource: `App ${index}` }),
      });
    }

    await expect(submitWalk(ana, { steps: 100, deviceSource: 'App 20' })).rejects.toMatchObject({
      code: 'too_many_sources',
    });
    expect((await submitWalk(ana, { steps: 200, deviceSource: 'App 0' })).verdict).toBe('verified');
  });
});
