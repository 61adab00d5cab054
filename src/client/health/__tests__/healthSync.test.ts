import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { hasOverlap, type HealthRecord } from '@wayfellow/core/evidence/sample';
import { activityEvidence } from '@wayfellow/server/db/schema/evidence';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createSnapshot } from '../../../../test/support/databaseSnapshot';
import { test } from '../../../../test/support/serverTest';
import { createTestPhone, type TestPhone } from '../../../../test/support/testPhone';
import { buildDayTotal, buildWalk, openSecondPhone, setUpSync } from './syncFixtures';

const MORNING_WALK = buildWalk('04T08:03', 6200);
const NOON_WALK = buildWalk('04T12:11', 4000);

test('a sync resolves with its steps scored', async ({ server }) => {
  const { syncRecords, getReceipt } = await setUpSync(server);

  await syncRecords(MORNING_WALK);

  expect(await getReceipt()).toMatchObject({ steps: 6200, distanceM: 4588, estimatedDistanceM: 0 });
});

test('steps without a distance get an estimated one', async ({ server }) => {
  const { syncRecords, getReceipt } = await setUpSync(server);

  await syncRecords(buildWalk('04T08:03', 8000).slice(0, 1));

  expect(await getReceipt()).toMatchObject({ distanceM: 6000, estimatedDistanceM: 6000 });
});

test('an unchanged store takes two requests and sends no record', async ({ server }) => {
  const { phone, syncRecords } = await setUpSync(server);
  await syncRecords(MORNING_WALK);
  phone.requests.length = 0;

  await syncRecords(MORNING_WALK);

  expect(phone.requests.map(({ url }) => url)).toEqual(['/evidence/days', '/evidence/sync']);
  expect(JSON.parse(phone.requests[1].data).records).toEqual([]);
});

test('changes to several stored days take two requests', async ({ server }) => {
  const { phone, syncRecords } = await setUpSync(server);
  await server.setTime('2026-03-05T15:00Z');
  const storedWalks = [MORNING_WALK, buildWalk('05T08:03', 900)];
  await syncRecords(...storedWalks);
  phone.requests.length = 0;

  await syncRecords(...storedWalks, NOON_WALK, buildWalk('05T12:11', 700));

  expect(phone.requests.map(({ url }) => url)).toEqual(['/evidence/days', '/evidence/sync']);
  expect(JSON.parse(phone.requests[1].data).records).toHaveLength(2);
});

test("a second phone downloads the first phone's samples once", async ({ server }) => {
  const { phone, syncRecords } = await setUpSync(server);
  await syncRecords(MORNING_WALK);
  const { healthSync } = await openSecondPhone(phone);
  phone.setHealthRecords([]);
  await healthSync.sync();
  phone.requests.length = 0;

  await healthSync.sync();

  const { days } = await phone.call(evidenceRoutes.listOpenDays, {
    query: phone.requests[0].params,
  });
  expect(days[0]).not.toHaveProperty('storedSources');
});

test('a regular sync reads the health store once', async ({ server }) => {
  const { phone, account } = await setUpSync(server);
  await server.setTime('2026-03-26T09:00Z');
  await account.healthSync.sync();
  await server.setTime('2026-03-27T09:00Z');
  const readRecords = vi.spyOn(phone.services.health, 'readRecords');

  await account.healthSync.sync();

  expect(readRecords).toHaveBeenCalledOnce();
});

test('a later walk is sent without the earlier one', async ({ server }) => {
  const { syncRecords } = await setUpSync(server);
  await syncRecords(MORNING_WALK);

  await syncRecords(MORNING_WALK, NOON_WALK);

  expect(
    await server.db.select().from(activityEvidence).orderBy(activityEvidence.sequence),
  ).toMatchObject([{ steps: 6200 }, { steps: 4000 }]);
});

test('friends see the last sync, also when it found nothing new', async ({ server }) => {
  const { account, group, syncRecords } = await setUpSync(server);
  await syncRecords(MORNING_WALK);
  await server.setTime('2026-03-04T15:09:00.000Z');

  await syncRecords(MORNING_WALK);

  const { friends } = await account.api.call(scoreRoutes.getProgress, { params: group });
  expect(friends).toMatchObject([{ lastSyncedAt: '2026-03-04T15:09:00.000Z' }]);
});

test('nothing leaves the phone without a group', async ({ server }) => {
  const { phone, group, syncRecords } = await setUpSync(server);
  await phone.call(groupRoutes.deleteGroup, { params: group });

  await syncRecords(MORNING_WALK);

  expect(phone.countRequests('/evidence/sync')).toBe(0);
});

describe('no checksum of steps leaves the phone', () => {
  /** 0 is the checksum of a day without steps. */
  function listSentChecksums({ requests }: TestPhone): string[] {
    return requests
      .flatMap(({ params }) => params?.knownChecksums?.split(',') ?? [])
      .filter((checksum) => checksum !== '0');
  }

  test('without a group or a goal', async ({ server }) => {
    const { phone, group, syncRecords } = await setUpSync(server);
    await phone.call(groupRoutes.deleteGroup, { params: group });

    await syncRecords(MORNING_WALK);
    await syncRecords(MORNING_WALK);

    expect(listSentChecksums(phone)).toEqual([]);
  });

  test('for a day before the member joined', async ({ server }) => {
    const { phone, syncRecords } = await setUpSync(server);
    const earlierWalk = buildWalk('03T08:03', 6200);

    await syncRecords(earlierWalk);
    await syncRecords(earlierWalk);

    expect(listSentChecksums(phone)).toEqual([]);
  });

  test('for a walk after the last group was deleted elsewhere', async ({ server }) => {
    const { phone, group, syncRecords } = await setUpSync(server);
    await syncRecords(MORNING_WALK);
    await phone.call(groupRoutes.deleteGroup, { params: group });
    phone.requests.length = 0;

    await syncRecords(MORNING_WALK, NOON_WALK);

    expect(listSentChecksums(phone)).toEqual([]);
  });
});

test('a restart does not download the samples of an unchanged day', async ({ server }) => {
  const { phone, account, syncRecords } = await setUpSync(server);
  await syncRecords(MORNING_WALK);
  account.stop();
  const restartedAccount = await phone.launchApp();
  onTestFinished(restartedAccount.stop);
  phone.requests.length = 0;

  await restartedAccount.healthSync.sync();

  const { days } = await phone.call(evidenceRoutes.listOpenDays, {
    query: phone.requests[0].params,
  });
  expect(days[0]).not.toHaveProperty('storedSources');
});

describe("the server's copy follows", () => {
  const changes: [string, HealthRecord[], number][] = [
    ['a moved walk', buildWalk('04T13:11', 4000), 10_200],
    ['a lowered walk', buildWalk('04T12:11', 1500), 7700],
    ['a deleted walk', [], 6200],
    ['a walk that another source has taken over', buildWalk('04T10:11', 4000, 'Watch'), 10_200],
  ];

  test.for(changes)('%s', async ([, records, steps], { server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK, NOON_WALK);

    await syncRecords(MORNING_WALK, records);

    expect((await getReceipt()).steps).toBe(steps);
  });

  test("a day's only source being removed", async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(buildWalk('04T08:03', 12_000, 'Band'));
    await server.setTime('2026-03-05T11:00Z');

    await syncRecords(buildWalk('05T08:03', 900));

    expect(await getReceipt()).toMatchObject({
      steps: 0,
      points: { total: 0 },
      streak: { best: 0 },
    });
  });

  test('a deleted burst, whose rejection goes too', async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK, buildWalk('04T12:11', 40_000));

    await syncRecords(MORNING_WALK);

    expect((await getReceipt()).rejected).toEqual([]);
  });
});

describe('nothing is erased by', () => {
  test('a read that finds no steps', async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK);

    await syncRecords();

    expect((await getReceipt()).steps).toBe(6200);
  });

  test('an incomplete read', async ({ server }) => {
    const { phone, syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK, NOON_WALK);
    phone.services.health.readRecords = async () => ({
      records: NOON_WALK,
      isComplete: false,
      missingPermissions: [],
    });

    await syncRecords();

    expect((await getReceipt()).steps).toBe(10_200);
  });

  test('a read without distances', async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK);

    await syncRecords(MORNING_WALK.slice(0, 1));

    expect(await getReceipt()).toMatchObject({ distanceM: 4588, estimatedDistanceM: 0 });
  });

  test('a second phone with a source of the same name', async ({ server }) => {
    const { phone, syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(NOON_WALK);
    const secondAccount = await openSecondPhone(phone);
    phone.setHealthRecords([...MORNING_WALK, ...buildWalk('04T13:37', 500)]);

    await secondAccount.healthSync.sync();

    expect((await getReceipt()).steps).toBe(10_700);
  });
});

test('after a restored backup, the phone sends what is missing', async ({ server }) => {
  const { syncRecords, getReceipt } = await setUpSync(server);
  const restoreSnapshot = await createSnapshot(server.db.$client);
  await syncRecords(MORNING_WALK);
  await restoreSnapshot();

  await syncRecords(MORNING_WALK);

  expect((await getReceipt()).steps).toBe(6200);
});

test("the day counts although the phone's clock is 15 minutes fast", async ({ server }) => {
  const { syncRecords, getReceipt } = await setUpSync(server);

  await syncRecords(MORNING_WALK, buildWalk('04T14:16', 5800));

  expect(await getReceipt()).toMatchObject({ steps: 12_000, rejected: [] });
});

test('a walk from the future waits, and counts at a later sync', async ({ server }) => {
  const { syncRecords, getReceipt } = await setUpSync(server);
  const futureWalk = buildWalk('04T17:16', 5800);
  await syncRecords(MORNING_WALK, futureWalk);
  const earlierReceipt = await getReceipt();
  await server.setTime('2026-03-04T18:20Z');

  await syncRecords(MORNING_WALK, futureWalk);

  expect([earlierReceipt, await getReceipt()]).toMatchObject([
    { steps: 6200, rejected: [] },
    { steps: 12_000 },
  ]);
});

describe('a late day', () => {
  const cases: [string, string, number][] = [
    ['after its 48 hours', '2026-03-07T09:00Z', 6],
    ['after its week has closed', '2026-03-12T09:00Z', 0],
  ];

  test.for(cases)('%s shows its steps as late', async ([, syncTime, points], { server }) => {
    const { syncRecords, getReceipt, listProgressDays } = await setUpSync(server);
    await server.setTime(syncTime);

    await syncRecords(MORNING_WALK, buildWalk('04T08:04', 6100, 'Watch'));

    const days = await listProgressDays();
    expect(days[0]).toMatchObject({ verifiedValue: 0, lateValue: 6200, status: 'missed' });
    expect((await getReceipt()).points.total).toBe(points);
  });

  test('that had partly synced reports only the rest as late', async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server);
    await syncRecords(MORNING_WALK);
    await server.setTime('2026-03-13T09:00Z');

    await syncRecords(MORNING_WALK, buildWalk('04T18:22', 3000));

    expect(await getReceipt()).toMatchObject({
      steps: 6200,
      rejected: [{ steps: 3000, rejectReason: 'late' }],
    });
  });

  test.for([
    {
      name: 'a day total that has grown',
      onTimeRecords: buildDayTotal('04T14:00', 4000),
      lateRecords: buildDayTotal('04T23:30', 9000),
      lateValue: 5000,
    },
    {
      name: "a second device's copy of a counted walk",
      onTimeRecords: NOON_WALK,
      lateRecords: buildWalk('04T12:11', 3900, 'Watch'),
      lateValue: 0,
    },
    {
      name: 'separate walks of two devices',
      onTimeRecords: [],
      lateRecords: [...NOON_WALK, ...buildWalk('04T18:22', 3900, 'Watch')],
      lateValue: 7900,
    },
  ])(
    'with $name has $lateValue late steps',
    async ({ onTimeRecords, lateRecords, lateValue }, { server }) => {
      const { syncRecords, listProgressDays } = await setUpSync(server);
      await syncRecords(onTimeRecords);
      await server.setTime('2026-03-13T09:00Z');

      await syncRecords(onTimeRecords, lateRecords);

      expect((await listProgressDays())[0]).toMatchObject({ lateValue });
    },
  );

  test('that a tracker backfills after an empty sync shows as late', async ({ server }) => {
    const { syncRecords, listProgressDays } = await setUpSync(server);
    await server.setTime('2026-03-12T09:00Z');
    await syncRecords();

    await syncRecords(MORNING_WALK);

    expect((await listProgressDays())[0]).toMatchObject({ lateValue: 6200 });
  });

  test('that a tracker completes after a sync of its closed week shows the rest as late', async ({
    server,
  }) => {
    const { syncRecords, listProgressDays } = await setUpSync(server);
    await syncRecords(MORNING_WALK);
    await server.setTime('2026-03-12T09:00Z');
    await syncRecords(MORNING_WALK);

    await syncRecords(MORNING_WALK, buildWalk('04T18:22', 3000));

    expect((await listProgressDays())[0]).toMatchObject({ verifiedValue: 6200, lateValue: 3000 });
  });

  test('whose total was replaced while it was open shows its later growth as late', async ({
    server,
  }) => {
    const { syncRecords, listProgressDays } = await setUpSync(server);
    await syncRecords(buildDayTotal('04T11:00', 3000));
    await syncRecords(buildDayTotal('04T14:00', 4000));
    await server.setTime('2026-03-11T01:00Z');

    await syncRecords(buildDayTotal('04T23:30', 5000));

    expect((await listProgressDays())[0]).toMatchObject({ lateValue: 1000 });
  });

  test('with nothing added costs no request for its samples', async ({ server }) => {
    const { phone, syncRecords } = await setUpSync(server);
    await syncRecords(MORNING_WALK);
    await server.setTime('2026-03-12T09:00Z');

    await syncRecords(MORNING_WALK);

    expect(phone.countRequests(evidenceRoutes.listStoredSamples.path)).toBe(0);
  });

  test('without stored steps costs no request for its samples', async ({ server }) => {
    const { phone, syncRecords } = await setUpSync(server);
    await server.setTime('2026-03-12T09:00Z');

    await syncRecords(MORNING_WALK);

    expect(phone.countRequests(evidenceRoutes.listStoredSamples.path)).toBe(0);
  });

  test('is found after three weeks without a sync', async ({ server }) => {
    const { phone, account, listProgressDays } = await setUpSync(server);
    phone.services.health.readRecords = async (interval) => ({
      records: MORNING_WALK.filter((record) => hasOverlap(record, interval)),
      isComplete: true,
      missingPermissions: [],
    });
    await server.setTime('2026-03-26T09:00Z');

    await account.healthSync.sync();

    expect((await listProgressDays())[0]).toMatchObject({ date: '2026-03-04', lateValue: 6200 });
  });

  test('is reported by one sync only', async ({ server }) => {
    const { account, syncRecords } = await setUpSync(server);
    await server.setTime('2026-03-12T09:00Z');
    await syncRecords(MORNING_WALK);

    await syncRecords(MORNING_WALK);

    expect(account.healthSync.store.getState().rejections).toEqual([]);
  });
});

test("a closed week's burst is not rejected a second time", async ({ server }) => {
  const { account, syncRecords } = await setUpSync(server);
  const burst = buildWalk('04T12:11', 40_000);
  await syncRecords(burst);
  await server.setTime('2026-03-14T09:00Z');

  await syncRecords(burst);

  expect(account.healthSync.store.getState().rejections).toEqual([]);
});

test('sources beyond the limit fail the sync, and the others count', async ({ server }) => {
  const { account, syncRecords, getReceipt } = await setUpSync(server);

  await syncRecords(
    ...Array.from({ length: 21 }, (_, index) => buildWalk('04T08:03', 6200, `App ${index}`)),
  );

  expect(account.healthSync.store.getState().error).toMatchObject({ code: 'too_many_sources' });
  expect((await getReceipt()).steps).toBe(6200);
});

test('a failed read fails the sync', async ({ server }) => {
  const { phone, account } = await setUpSync(server);
  phone.services.health.readRecords = () => Promise.reject(new Error('The device is locked'));

  await account.healthSync.sync();

  expect(account.healthSync.store.getState()).toMatchObject({
    status: 'failed',
    lastSyncedAt: null,
  });
});

test('a sync reports revoked access', async ({ server }) => {
  const { phone, account } = await setUpSync(server);
  phone.services.health.getAccess = async () => 'denied';

  await account.healthSync.sync();

  expect((await phone.call(accountRoutes.getMe)).healthAccess).toBe('denied');
});

describe("the member's time zone", () => {
  test('follows a phone whose own zone changes', async ({ server }) => {
    const { phone, syncRecords } = await setUpSync(server);
    await syncRecords();
    phone.services.getTimeZone = () => 'Europe/Oslo';

    await syncRecords();

    expect((await phone.call(accountRoutes.getMe)).timeZone).toBe('Europe/Oslo');
  });

  test('ends a 23-hour day at its own midnight', async ({ server }) => {
    const { syncRecords, getReceipt } = await setUpSync(server, 'America/New_York');
    await server.setTime('2026-03-09T12:00Z');

    await syncRecords(buildWalk('09T03:01', 3000), buildWalk('09T04:01', 4000));

    expect((await getReceipt('2026-03-08')).steps).toBe(3000);
  });

  test('ignores a spare phone that syncs in the background', async ({ server }) => {
    const { phone } = await setUpSync(server);
    const spareAccount = await openSecondPhone(phone, { getTimeZone: () => 'Asia/Tokyo' });

    await spareAccount.healthSync.sync();
    await spareAccount.healthSync.sync();

    expect((await phone.call(accountRoutes.getMe)).timeZone).toBe('UTC');
  });

  test("keeps the day whole after a spare phone's sync", async ({ server }) => {
    const { phone, syncRecords, getReceipt } = await setUpSync(server);
    const spareAccount = await openSecondPhone(phone, { getTimeZone: () => 'Asia/Tokyo' });
    await spareAccount.healthSync.sync();
    await server.setTime('2026-03-04T20:00Z');

    await syncRecords(buildWalk('04T08:03', 3000), buildWalk('04T18:22', 4000));

    expect((await getReceipt()).steps).toBe(7000);
  });

  test('is reported before a queued write', async ({ server }) => {
    const { phone, account, group, syncRecords } = await setUpSync(server);
    await syncRecords();
    phone.services.getTimeZone = () => 'Asia/Tokyo';

    await account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'chat',
      body: 'Landed',
      photo: null,
    });
    await account.queue.flush();

    expect(phone.requests.slice(-2).map(({ url }) => url)).toEqual([
      '/me',
      `/groups/${group.id}/messages`,
    ]);
  });
});

describe('consent to read the health store', () => {
  async function switchAccount(phone: TestPhone, email?: string) {
    const client = await phone.launchClient();
    await client.signOut();
    await phone.signIn(client, email);
    const account = client.store.getState().account!;
    onTestFinished(account.stop);
    return account;
  }

  test("is needed again from a second account on a friend's phone", async ({ server }) => {
    const { phone } = await setUpSync(server);
    await createTestPhone(phone.server, 'Ben');
    const readRecords = vi.spyOn(phone.services.health, 'readRecords');
    const { healthSync } = await switchAccount(phone, 'ben@example.com');

    await healthSync.sync();

    expect(healthSync.store.getState()).toMatchObject({ status: 'idle', access: 'notRequested' });
    expect(readRecords).not.toHaveBeenCalled();
  });

  test('is needed before the installation id leaves the phone', async ({ server }) => {
    const { phone, account } = await setUpSync(server);
    account.healthSync.settings.setState({ consent: 'declined' });

    await account.healthSync.sync();

    expect(phone.requests.findLast(({ url }) => url === '/evidence/days')?.params).toEqual({});
  });

  test("outlasts the same account's sign-out", async ({ server }) => {
    const { phone, account } = await setUpSync(server);

    const { healthSync } = await switchAccount(phone);

    expect(healthSync.settings.getState()).toEqual(account.healthSync.settings.getState());
  });
});
