import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { homeRoutes } from '@wayfellow/core/contracts/home';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { teamRoutes } from '@wayfellow/core/contracts/teams';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createArchive } from '../../../../../test/support/testExports';
import { createGroup } from '../../../../../test/support/testGroups';
import {
  buildTeams,
  createSeason,
  getLineups,
  getStandings,
  listTeamRanks,
} from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { dayScores, teams as teamsTable } from '../../../db/schema';

const SECOND_DAY = '2026-03-05T15:00:00Z';
const THIRD_DAY = '2026-03-06T15:00:00Z';
const FINALIZATION_TIME = '2026-04-03T12:00:00Z';

type TeamSeason = Awaited<ReturnType<typeof createTeamSeason>>;

async function createMembers(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const ben = await createUser(server, 'Ben');
  const cleo = await createUser(server, 'Cleo');
  const { id: groupId, inviteCode } = await createGroup(ana, [ben, cleo]);
  return {
    ana,
    ben,
    cleo,
    groupId,
    joinGroup: (user: TestUser) =>
      user.call(groupRoutes.joinGroup, { body: { code: inviteCode! } }),
    removeBen: (caller: TestUser) =>
      caller.call(groupRoutes.removeMember, { params: { id: groupId, userId: ben.id } }),
  };
}

/** Ana and Ben are the Foxes, and Cleo is the Owls. */
async function createTeamSeason(server: TestServer, startDate = '2026-03-04') {
  const members = await createMembers(server);
  const { ana, ben, cleo, groupId } = members;
  const teams = buildTeams({ Foxes: [ana, ben], Owls: [cleo] });
  const { id } = await createSeason(ana, groupId, { type: 'championship', startDate, teams });
  return { ...members, seasonId: id };
}

test('members who are left out go to the smallest team', async ({ server }) => {
  const { ana, groupId } = await createMembers(server);

  const teams = buildTeams({ Foxes: [ana], Owls: [] });
  const season = await createSeason(ana, groupId, { type: 'championship', teams });

  expect(await getLineups(ana, season.id)).toEqual({ Foxes: ['Ana', 'Cleo'], Owls: ['Ben'] });
});

test('a name is cleaned, and a missing colour is an unused one', async ({ server }) => {
  const { ana, groupId } = await createMembers(server);

  const { body: season } = await ana.request('POST', `/groups/${groupId}/seasons`, {
    type: 'championship',
    startDate: '2026-03-04',
    weeks: 4,
    teams: [
      { name: ' Early\n\u202EBirds ', userIds: [] },
      { name: 'Owls', color: 'blue', userIds: [] },
    ],
  });

  expect((await getStandings(ana, season.id)).teams).toMatchObject([
    { name: 'Early Birds', color: 'red' },
    { name: 'Owls', color: 'blue' },
  ]);
});

test('invalid teams are rejected by field, and create no season', async ({ server }) => {
  const { ana, ben, groupId } = await createMembers(server);
  const stranger = await createUser(server, 'Stan');
  const validTeams = buildTeams({ Foxes: [ana], Owls: [ben] });
  const invalidBodies: [field: string, body: object][] = [
    ['teams', { teams: buildTeams({ Foxes: [ana] }) }],
    ['teams', { teams: [...'ABCDEFG'].map((name) => ({ name, userIds: [] })) }],
    ['teams.1.name', { teams: buildTeams({ Foxes: [ana], ' foxes': [ben] }) }],
    ['teams.1.name', { teams: buildTeams({ Foxes: [ana], '\u200B ': [ben] }) }],
    ['teams.1.name', { teams: buildTeams({ Foxes: [ana], ['x'.repeat(25)]: [ben] }) }],
    ['teams.1.color', { teams: validTeams.map((team) => ({ ...team, color: 'red' })) }],
    ['teams.0.userIds', { teams: buildTeams({ Foxes: [ana], Owls: [ana] }) }],
    ['teams', { teams: buildTeams({ Foxes: [ana], Owls: [stranger] }) }],
    ['teams', { teams: validTeams, type: 'weight_journey' }],
  ];

  for (const [field, body] of invalidBodies) {
    const season = { type: 'championship', startDate: '2026-03-04', weeks: 4, ...body };
    expect(await ana.request('POST', `/groups/${groupId}/seasons`, season)).toMatchObject({
      status: 422,
      body: { error: { params: { field } } },
    });
  }
  expect((await ana.request('GET', `/groups/${groupId}/seasons`)).body.seasons).toEqual([]);
});

test('teams can be replaced until the first day has ended', async ({ server }) => {
  const { ana, ben, cleo, seasonId } = await createTeamSeason(server);
  const path = `/seasons/${seasonId}/teams`;

  await server.setTime('2026-03-04T23:59:59Z');
  await ana.request('PUT', path, { teams: buildTeams({ Ferns: [ana], Suns: [ben, cleo] }) });
  await server.setTime('2026-03-05T00:00:00Z');
  const lateResponse = await ana.request('PUT', path, { teams: null });

  expect(lateResponse).toMatchObject({ status: 409, body: { error: { code: 'teams_fixed' } } });
  expect(await getLineups(ana, seasonId)).toEqual({ Ferns: ['Ana'], Suns: ['Ben', 'Cleo'] });
});

test('null removes the teams', async ({ server }) => {
  const { ana, seasonId } = await createTeamSeason(server);

  await ana.call(teamRoutes.setTeams, { params: { id: seasonId }, body: { teams: null } });

  expect((await getStandings(ana, seasonId)).teams).toEqual([]);
});

test('a Weight Journey beside a team championship shows nothing of teams', async ({ server }) => {
  const { ana, groupId } = await createTeamSeason(server);
  const journey = await createSeason(ana, groupId, { type: 'weight_journey' });
  await ana.request('PUT', `/seasons/${journey.id}/goal`, { startKg: 82, goalKg: 78 });

  const { text } = await ana.request('GET', `/seasons/${journey.id}/standings`);

  expect(text).toContain('Ana');
  expect(text).not.toContain('team');
});

test('a joiner goes to the smallest team of a scheduled season too', async ({ server }) => {
  const { ana, seasonId, joinGroup } = await createTeamSeason(server, '2026-03-20');

  await joinGroup(await createUser(server, 'Dev'));

  expect(await getLineups(ana, seasonId)).toEqual({ Foxes: ['Ana', 'Ben'], Owls: ['Cleo', 'Dev'] });
});

test('someone who leaves before the start counts on no day', async ({ server }) => {
  const { ana, ben, seasonId, removeBen } = await createTeamSeason(server, '2026-03-05');

  await removeBen(ben);
  await server.setTime(SECOND_DAY);
  await submitWalk(ana, { steps: 4000 });

  expect(await listTeamRanks(ana, seasonId)).toContainEqual([1, 'Foxes', 4]);
});

const DEPARTURES: Record<string, (season: TeamSeason) => Promise<unknown>> = {
  leaving: ({ ben, removeBen }) => removeBen(ben),
  removal: ({ ana, removeBen }) => removeBen(ana),
  'removal after a report': async ({ ana, ben, cleo, groupId }) => {
    const body = { groupId, targetUserId: ben.id, reason: 'spam' as const };
    await cleo.call(safetyRoutes.createReport, { body });
    const { openCases } = await ana.call(safetyRoutes.getReviewInbox, { params: { id: groupId } });
    const params = { id: openCases[0]!.id };
    await ana.call(safetyRoutes.reviewCase, { params, body: { action: 'remove' } });
  },
  deletion: ({ ben }) => ben.request('DELETE', '/me'),
  'deletion a day after leaving': async ({ ben, removeBen }) => {
    await removeBen(ben);
    await (ben.server as TestServer).setTime(THIRD_DAY);
    await ben.request('DELETE', '/me');
  },
};

for (const [name, runDeparture] of Object.entries(DEPARTURES)) {
  test(`${name} keeps the member in the average up to their last day only`, async ({ server }) => {
    const season = await createTeamSeason(server);
    const { ana, ben, seasonId } = season;
    await submitWalk(ben, { steps: 2000 });
    await server.setTime(SECOND_DAY);
    await submitWalk(ana, { steps: 4000 });

    await runDeparture(season);
    await server.setTime(THIRD_DAY);
    await submitWalk(ana, { steps: 4000 });

    expect(await listTeamRanks(ana, seasonId)).toContainEqual([1, 'Foxes', 2 / 2 + 4 / 2 + 4]);
    expect(await getLineups(ana, seasonId)).toEqual({ Foxes: ['Ana'], Owls: ['Cleo'] });
  });
}

test('someone who rejoins returns to their team and counts once', async ({ server }) => {
  const { ana, ben, seasonId, joinGroup, removeBen } = await createTeamSeason(server);
  await submitWalk(ben, { steps: 8000 });

  await removeBen(ben);
  await joinGroup(await createUser(server, 'Dev'));
  await joinGroup(ben);

  expect(await getLineups(ana, seasonId)).toEqual({ Foxes: ['Ana', 'Ben', 'Dev'], Owls: ['Cleo'] });
  expect(await listTeamRanks(ana, seasonId)).toContainEqual([1, 'Foxes', 18 / 3]);
});

test('rejoining earns the team no second weekly challenge in one week', async ({ server }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const { id, inviteCode } = await ana.call(groupRoutes.createGroup, {
    body: {
      name: 'Low Target',
      daily: { metric: 'steps', target: 6000 },
      weekly: { metric: 'steps', target: 20_000 },
    },
  });
  const joinGroup = () => ben.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
  await joinGroup();
  const teams = buildTeams({ Foxes: [ana], Owls: [ben] });
  const season = await createSeason(ana, id, { type: 'championship', teams });
  await submitWalk(ben, { steps: 20_000 });
  await server.setTime(SECOND_DAY);

  await ben.call(groupRoutes.removeMember, { params: { id, userId: ben.id } });
  await joinGroup();
  await submitWalk(ben, { steps: 20_000 });

  expect(await listTeamRanks(ana, season.id)).toContainEqual([1, 'Owls', 2 * (20 + 10) + 30]);
});

test('final results outlast the score rows and a deleted account', async ({ server }) => {
  const { ana, ben, seasonId } = await createTeamSeason(server);
  await submitWalk(ana, { steps: 1000 });
  await submitWalk(ben, { steps: 3000 });
  await server.setTime(FINALIZATION_TIME);

  await ben.request('DELETE', '/me');
  await server.db.delete(dayScores).where(eq(dayScores.userId, ana.id));

  expect((await getStandings(ana, seasonId)).teams?.[0]).toMatchObject({
    name: 'Foxes',
    points: 2,
    members: [{ displayName: 'Ana', sharePercent: 25 }],
    formerSharePercent: 75,
  });
});

test("finalisation erases a deleted account's daily totals", async ({ server }) => {
  const { ben } = await createTeamSeason(server);
  await submitWalk(ben, { steps: 3000 });
  await ben.request('DELETE', '/me');

  await server.setTime(FINALIZATION_TIME);

  const rows = await server.db.select().from(teamsTable).orderBy(teamsTable.position);
  expect(rows.map((row) => [row.finalScore, row.erasedTotals])).toEqual([
    [1.5, {}],
    [0, {}],
  ]);
});

test("leaderboard rows name the team during the season, and afterwards only the season's", async ({
  server,
}) => {
  const { ana, groupId } = await createTeamSeason(server, '2026-03-05');
  const foxes = { name: 'Foxes', color: 'blue' };
  const listOwnTeams = () =>
    Promise.all(
      (['today', 'week', 'season'] as const).map(async (period) => {
        const request = { params: { id: groupId }, query: { period } };
        return (await ana.call(scoreRoutes.getLeaderboard, request)).rows[0]?.team;
      }),
    );

  expect(await listOwnTeams()).toEqual([null, null, undefined]);
  await server.setTime(SECOND_DAY);
  expect(await listOwnTeams()).toEqual([foxes, foxes, foxes]);
  await server.setTime(FINALIZATION_TIME);
  expect(await listOwnTeams()).toEqual([null, null, foxes]);
});

test('step averages cover complete days, and are null for a new member', async ({ server }) => {
  const { ana, groupId, joinGroup } = await createMembers(server);
  await submitWalk(ana, { steps: 9000 });
  await server.setTime(THIRD_DAY);
  await submitWalk(ana, { steps: 1000 });
  await joinGroup(await createUser(server, 'Dev'));

  const { members } = await ana.call(teamRoutes.listStepAverages, { params: { id: groupId } });

  expect(members.map(({ averageSteps }) => averageSteps)).toEqual([4500, 0, 0, null]);
});

test("an export holds the member's own team", async ({ server }) => {
  const { ben, seasonId } = await createTeamSeason(server);

  const { data } = await createArchive(ben);

  expect(data.teamMemberships).toEqual([
    {
      seasonId,
      teamName: 'Foxes',
      periods: [{ firstDate: '2026-03-04', lastDate: null }],
      finalContribution: null,
    },
  ]);
});

test("Home has the viewer's team and the best of the others", async ({ server }) => {
  const { ana, ben, cleo, groupId } = await createMembers(server);
  const teams = buildTeams({ Foxes: [ana], Owls: [ben], Suns: [cleo] });
  await createSeason(ana, groupId, { type: 'championship', teams });
  await submitWalk(ben, { steps: 2000 });
  await submitWalk(cleo, { steps: 5000 });

  const { overview } = await ana.call(homeRoutes.getHome);

  expect(overview.groups[0]?.standing.teamRace).toEqual({
    ownTeam: { rank: 3, name: 'Foxes', color: 'blue', points: 0 },
    rival: { rank: 1, name: 'Suns', color: 'green', points: 5 },
  });
});

test("Home's recent result names the winning team", async ({ server }) => {
  const { ana, ben } = await createTeamSeason(server);
  await submitWalk(ben, { steps: 2000 });
  await server.setTime(FINALIZATION_TIME);

  const { overview } = await ana.call(homeRoutes.getHome);

  expect(overview.groups[0]?.recentResult?.teamResult).toEqual({
    winnerNames: ['Foxes'],
    hasOwnTeamWon: true,
  });
});
