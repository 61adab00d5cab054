import { dataRightsRoutes, getArchiveUrl } from '@wayfellow/core/contracts/dataRights';
import type { Message } from '@wayfellow/core/contracts/feed';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import {
  createArchive,
  createExport,
  downloadArchive,
  parseArchive,
} from '../../../../test/support/testExports';
import { createGroup } from '../../../../test/support/testGroups';
import { sendChat } from '../../../../test/support/testMessages';
import { createSeason, saveWeighIn, setGoal } from '../../../../test/support/testSeasons';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser } from '../../../../test/support/testUsers';
import { submitWalk } from '../../../../test/support/testWalks';
import { waitUntil } from '../../../../test/support/waitUntil';
import { dataExportChunks, dataExports, images } from '../../db/schema';
import { completeBuild } from '../../modules/exports/lifecycle';
import { runScheduledTasks } from '../../plugins/scheduledTasks';
import { ANA, BEN, createFactsPattern, createFullHistory } from './fullHistory';

async function createJourneyMember(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const season = await createSeason(ana, group.id, { type: 'weight_journey' });
  await setGoal(ana, season.id);
  await saveWeighIn(ana, season.id, 81.4);
  return { ana, season };
}

test('daily activity and weigh-ins also come as CSV', async ({ server }) => {
  const { ana } = await createJourneyMember(server);
  await submitWalk(ana, { steps: 6200, distanceM: 4400 });

  const { files } = await createArchive(ana);

  expect(String(files['wayfellow-daily-activity.csv'])).toBe(
    'date,steps,distanceM,estimatedDistanceM\n2026-03-04,6200,4400,0\n',
  );
  expect(String(files['wayfellow-weigh-ins.csv'])).toMatch(/^date,kg.*\n2026-03-04,81\.4\b.*\n$/);
});

test("another member's export is not found", async ({ server }) => {
  const { id } = await createExport(await createUser(server, 'Ana'));
  const ben = await createUser(server, 'Ben');

  expect((await ben.request('GET', `/me/export/${id}`)).status).toBe(404);
  expect((await ben.call(dataRightsRoutes.listExports)).exports).toEqual([]);
});

test('an export expires after seven days and is then deleted', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const { id } = await createExport(ana);
  await server.setTime(server.clock.now() + 7 * DAY_MS - 1);
  expect((await ana.request('GET', `/me/export/${id}`)).status).toBe(200);

  server.clock.setTime(server.clock.now() + 1);

  expect((await ana.request('GET', `/me/export/${id}`)).status).toBe(404);
  await runScheduledTasks(server.context);
  expect(await server.db.$count(dataExports)).toBe(0);
});

test('only the three newest exports are stored', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const exportIds = [];

  for (let index = 0; index < 4; index++) {
    server.clock.setTime(server.clock.now() + 1);
    exportIds.unshift((await ana.call(dataRightsRoutes.requestExport)).id);
  }

  const { exports } = await ana.call(dataRightsRoutes.listExports);
  expect(exports.map(({ id }) => id)).toEqual(exportIds.slice(0, 3));
});

test('the scheduled task builds an export whose job was lost', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  vi.spyOn(server.context.jobs, 'add').mockResolvedValue();
  const { id } = await ana.call(dataRightsRoutes.requestExport);

  await runScheduledTasks(server.context);

  expect(parseArchive(await downloadArchive(ana, id)).data.profile.displayName).toBe('Ana');
});

test.for(['/seasons/:id/goal', '/me'])(
  'DELETE %s during an export leaves no stored copy',
  async (path, { server }) => {
    const { ana, season } = await createJourneyMember(server);
    vi.spyOn(server.context.jobs, 'add').mockResolvedValue();
    const { id } = await ana.call(dataRightsRoutes.requestExport);
    const build = { exportId: id, userId: ana.id, attempt: 0 };
    await ana.api.sendRequest({ method: 'DELETE', url: path.replace(':id', season.id) });
    await completeBuild(server.context, build, { weighIns: [{ kg: 81.4 }] });

    expect([await server.db.$count(dataExports), await server.db.$count(dataExportChunks)]).toEqual(
      [0, 0],
    );
  },
);

test("an export holds the member's part of every module", async ({ server }) => {
  const { ana } = await createFullHistory(server);

  const { data } = await createArchive(ana);

  expect(data).toMatchObject({
    profile: { authId: ANA.email, birthDate: ANA.birthDate },
    dailyActivity: [{ steps: ANA.steps }],
    stepGoals: [{ steps: ANA.steps }],
    awayDays: ['2026-03-10', '2026-03-11', '2026-03-12'],
    weighIns: [{ kg: ANA.kg, seasonId: null }, { kg: ANA.kg }],
    messages: [{ body: ANA.body }],
    reports: [{ note: ANA.note }],
  });
  expect(Object.values(data!)).not.toContainEqual([]);
});

test("an export holds nothing of anyone else's", async ({ server }) => {
  const { ana, ben } = await createFullHistory(server);

  const json = JSON.stringify((await createArchive(ana)).data);

  expect(json).not.toMatch(createFactsPattern(BEN));
  expect(json).not.toMatch(new RegExp(`${ben.id}|${BEN.body}|moderator@`));
});

test("the archive holds the member's own photos and nobody else's", async ({ server }) => {
  const { ana } = await createFullHistory(server);
  const [{ id, content }] = await server.db
    .select()
    .from(images)
    .where(eq(images.uploaderId, ana.id));

  const { files } = await createArchive(ana);

  expect(Object.entries(files).filter(([name]) => name.startsWith('photos/'))).toEqual([
    [`photos/${id}.jpg`, content],
  ]);
});

test('a list of several pages and chunks is exported whole and in order', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await sendChat(ana, (await createGroup(ana)).id, '0 👣');
  await server.db.$client
    .query(`insert into messages (id, group_id, author_id, kind, body, created_at, changed_at)
    select gen_random_uuid(), group_id, author_id, kind, index || ' 👣', created_at + index * interval '1 ms', changed_at
    from messages, generate_series(1, 2499) as index`);

  const { data } = await createArchive(ana);

  expect(data.messages.map(({ body }: Message) => body)).toEqual(
    Array.from({ length: 2500 }, (_, index) => `${index} 👣`),
  );
});

test('an export that keeps failing gives up after three attempts', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await server.db.$client.query(
    "alter table data_export_chunks add check (file_name like '%.json')",
  );

  const { id } = await ana.call(dataRightsRoutes.requestExport);
  await waitUntil('the export has failed', async () => {
    await runScheduledTasks(server.context);
    return (await ana.call(dataRightsRoutes.getExport, { params: { id } })).status === 'failed';
  });

  expect(await server.db.select().from(dataExports)).toMatchObject([{ attemptCount: 3 }]);
  expect((await ana.request('GET', getArchiveUrl(id))).status).toBe(409);
});

test.for([
  { attemptCount: 2, status: 'ready' },
  { attemptCount: 3, status: 'failed' },
])(
  'an export whose process died in attempt $attemptCount becomes $status',
  async ({ attemptCount, status }, { server }) => {
    const ana = await createUser(server, 'Ana');
    const now = server.clock.now();
    await server.db.insert(dataExports).values({
      userId: ana.id,
      attemptCount,
      leasedUntil: new Date(now + MINUTE_MS),
      createdAt: new Date(now),
      expiresAt: new Date(now + DAY_MS),
    });

    await server.setTime(now + MINUTE_MS);

    expect((await ana.call(dataRightsRoutes.listExports)).exports).toMatchObject([{ status }]);
  },
);
