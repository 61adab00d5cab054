import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import {
  createJourney,
  createSeason,
  getStandings,
  listRanks,
  saveWeighIn,
} from '../../../../../test/support/testSeasons';
import {
  createTestDatabase,
  startTestServer,
  type TestServer,
} from '../../../../../test/support/testServer';
import { createUser, signIn, type TestUser } from '../../../../../test/support/testUsers';
import { buildWalk, submitWalk } from '../../../../../test/support/testWalks';
import { runScheduledTasks } from '../../../plugins/scheduledTasks';

// For a season from Wednesday 4 March to Tuesday 31 March.
const FINALIZATION_TIME = Date.parse('2026-04-03T12:00:00Z');

async function createChampionship(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const group = await createGroup(ana, [ben]);
  const season = await createSeason(ana, group.id, { type: 'championship' });
  await submitWalk(ben, { steps: 6200 });
  return { ana, ben, groupId: group.id, seasonId: season.id };
}

const INITIAL_RANKS = [
  [1, 'Ben', 16],
  [2, 'Ana', 0],
];

/** Submits 9,000 steps on the last day while verification fails. */
async function submitUnverifiedWalk(server: TestServer, user: TestUser) {
  await server.setTime('2026-03-31T20:00:00Z');
  await server.db.execute(
    sql`alter table activity_evidence add constraint fault check (verdict = 'pending') not valid`,
  );
  await user.request('POST', '/evidence', buildWalk(server.clock.now(), { steps: 9000 }));
}

function repairVerification(server: TestServer) {
  return server.db.execute(sql`alter table activity_evidence drop constraint fault`);
}

test('results are provisional until 12:00 UTC on the third day', async ({ server }) => {
  const { ana, seasonId } = await createChampionship(server);

  await server.setTime(FINALIZATION_TIME - 1);
  expect((await getStandings(ana, seasonId)).season.isFinal).toBe(false);

  await server.setTime(FINALIZATION_TIME);
  expect((await getStandings(ana, seasonId)).season.isFinal).toBe(true);
});

test('evidence verified after finalisation does not change the results', async ({ server }) => {
  const { ana, seasonId } = await createChampionship(server);
  await server.setTime(FINALIZATION_TIME);

  const { verdict } = await submitWalk(ana, { steps: 20_000, start: '2026-03-31T08:00:00Z' });

  expect(verdict).toBe('verified');
  expect(await listRanks(ana, seasonId)).toEqual(INITIAL_RANKS);
});

test('a member who leaves the group afterwards stays in the results', async ({ server }) => {
  const { ana, ben, groupId, seasonId } = await createChampionship(server);
  await server.setTime(FINALIZATION_TIME);

  await ben.request('DELETE', `/groups/${groupId}/members/${ben.id}`);

  expect(await listRanks(ana, seasonId)).toEqual(INITIAL_RANKS);
  await expect(getStandings(ben, seasonId)).rejects.toMatchObject({ status: 404 });
});

test('a member who joins after the last day is not ranked', async ({ server }) => {
  const { ana, groupId, seasonId } = await createChampionship(server);
  await server.setTime('2026-04-01T09:00:00Z');
  const cleo = await createUser(server, 'Cleo');
  const { body: group } = await ana.request('POST', `/groups/${groupId}/invite`);

  await cleo.request('POST', '/groups/join', { code: group.inviteCode });

  expect(await listRanks(cleo, seasonId)).toEqual(INITIAL_RANKS);
});

test('a deleted account leaves an anonymous result', async ({ server }) => {
  const { ana, ben, seasonId } = await createChampionship(server);
  await server.setTime(FINALIZATION_TIME);

  await ben.request('DELETE', '/me');

  const [winner] = (await getStandings(ana, seasonId)).rows;
  expect(winner).toMatchObject({ rank: 1, displayName: '', points: 16 });
  expect(winner!.userId).not.toBe(ben.id);
});

test('leaving a finished journey leaves an anonymous result', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);
  await server.setTime(FINALIZATION_TIME);

  await ana.call(weightRoutes.leaveJourney, { params: { id: seasonId } });

  expect(await listRanks(ben, seasonId)).toEqual([[1, '', 15]]);
});

test('finalisation waits for pending evidence', async ({ server }) => {
  const { ana, seasonId } = await createChampionship(server);
  await submitUnverifiedWalk(server, ana);

  await server.setTime(FINALIZATION_TIME);

  expect((await getStandings(ana, seasonId)).season.isFinal).toBe(false);
});

test('servers that were down over the end verify pending evidence, then finalise once', async () => {
  const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
  onTestFinished(dropDatabase);
  const firstServer = await startTestServer({ databaseUrl });
  const { ana, seasonId } = await createChampionship(firstServer);
  await submitUnverifiedWalk(firstServer, ana);
  await firstServer.app.close();
  await repairVerification(firstServer);
  await firstServer.stop();

  const options = { databaseUrl, startTime: '2026-04-10T08:00:00Z' };
  const servers = await Promise.all([startTestServer(options), startTestServer(options)]);
  for (const server of servers) onTestFinished(server.stop);
  await Promise.all(servers.map((server) => runScheduledTasks(server.context)));

  const viewer = await signIn(servers[0], ana.email);
  expect((await getStandings(viewer, seasonId)).season.isFinal).toBe(true);
  expect(await listRanks(viewer, seasonId)).toEqual([
    [1, 'Ana', 19],
    [2, 'Ben', 16],
  ]);
  expect(servers.flatMap((server) => server.logLines).join()).not.toContain('Could not finalize');
});
