import { seasonRoutes, type NewSeason } from '@wayfellow/core/contracts/seasons';
import { weightRoutes, type GoalInput } from '@wayfellow/core/contracts/weight';
import { toUtcDate } from '@wayfellow/core/dates';
import { createGroup } from './testGroups';
import { createUser, type ReachableServer, type TestUser } from './testUsers';

/** By default a four-week season that starts on the server's UTC date. */
export function createSeason(
  owner: TestUser,
  groupId: string,
  season: Pick<NewSeason, 'type'> & Partial<NewSeason>,
) {
  const body = { startDate: toUtcDate(owner.server.clock.now()), weeks: 4, ...season };
  return owner.call(seasonRoutes.createSeason, { params: { id: groupId }, body });
}

export function buildTeams(membersByTeamName: Record<string, { id: string }[]>) {
  return Object.entries(membersByTeamName).map(([name, members]) => ({
    name,
    userIds: members.map(({ id }) => id),
  }));
}

export function setGoal(user: TestUser, seasonId: string, goal: Partial<GoalInput> = {}) {
  const body = { startKg: 82, goalKg: 78, ...goal };
  return user.call(weightRoutes.setGoal, { params: { id: seasonId }, body });
}

/** Ben's group has a four-week journey from today, in which Ana's goal is 82 kg to 78 kg. */
export async function createJourney(server: ReachableServer) {
  const ben = await createUser(server, 'Ben');
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ben, [ana]);
  const season = await createSeason(ben, group.id, { type: 'weight_journey' });
  await setGoal(ana, season.id);
  return { ana, ben, groupId: group.id, seasonId: season.id };
}

/** `date` defaults to the server's UTC date. */
export function saveWeighIn(
  user: TestUser,
  seasonId: string,
  kg: number,
  date = toUtcDate(user.server.clock.now()),
) {
  return user.call(weightRoutes.saveWeighIn, { params: { id: seasonId, date }, body: { kg } });
}

export function getJourney(user: TestUser, seasonId: string) {
  return user.call(weightRoutes.getJourney, { params: { id: seasonId } });
}

export function getStandings(viewer: TestUser, seasonId: string) {
  return viewer.call(seasonRoutes.getStandings, { params: { id: seasonId } });
}

/** Resolves with `[rank, displayName, points]` for each row. */
export async function listRanks(viewer: TestUser, seasonId: string) {
  const { rows } = await getStandings(viewer, seasonId);
  return rows.map((row) => [row.rank, row.displayName, row.points]);
}

/** Resolves with the sorted names of each team's members, by team name. */
export async function getLineups(viewer: TestUser, seasonId: string) {
  const { teams = [] } = await getStandings(viewer, seasonId);
  return Object.fromEntries(
    teams.map(({ name, members }) => [name, members.map((member) => member.displayName).sort()]),
  );
}

/** Resolves with `[rank, name, points]` for each team. */
export async function listTeamRanks(viewer: TestUser, seasonId: string) {
  const { teams } = await getStandings(viewer, seasonId);
  return teams!.map((team) => [team.rank, team.name, team.points]);
}

/** `date` defaults to the server's UTC date. */
export function saveHistoryEntry(
  user: TestUser,
  kg: number,
  date = toUtcDate(user.server.clock.now()),
) {
  return user.call(weightRoutes.saveHistoryEntry, { params: { date }, body: { kg } });
}

export async function getHistory(user: TestUser) {
  return (await user.call(weightRoutes.getHistory)).weighIns;
}
