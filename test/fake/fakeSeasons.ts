import { randomUUID } from 'node:crypto';
import { sumBy } from '@wayfellow/core/collections';
import type { User } from '@wayfellow/core/contracts/accounts';
import { seasonRoutes, type Season, type Standing } from '@wayfellow/core/contracts/seasons';
import type { NewTeam } from '@wayfellow/core/contracts/teams';
import { weightRoutes, type Goal, type WeighIn } from '@wayfellow/core/contracts/weight';
import { rankByPoints } from '@wayfellow/core/ranking';
import {
  findFreeStartDate,
  getFinalizationTime,
  getSeasonStatus,
  getWeekEndDate,
} from '@wayfellow/core/seasons';
import { assignColors } from '@wayfellow/core/teams/lineup';
import { rankTeams } from '@wayfellow/core/teams/teamScore';
import { toGrams } from '@wayfellow/core/weight/grams';
import { scoreJourney } from '@wayfellow/core/weight/journeyScore';
import { rejectRequest, type AddFakeRoute, type FakeGroup, type FakeState } from './fakeState';

interface FakeJourney {
  seasonId: string;
  user: User;
  goal: Goal;
  weighIns: WeighIn[];
}

/** For teams whose members never change and are never away. */
function rankFixedTeams(teams: NewTeam[], rows: Standing[]) {
  return rankTeams(
    assignColors(teams).map(({ userIds, ...team }) => {
      const members = rows
        .filter(({ userId }) => userIds.includes(userId))
        .map((row) => ({ ...row, contribution: row.points / userIds.length }));
      return { ...team, members, score: sumBy(members, (member) => member.contribution) };
    }),
  );
}

export function addSeasonRoutes(
  addRoute: AddFakeRoute,
  state: FakeState,
  rankMembers: (group: FakeGroup, firstDate: string) => Standing[],
) {
  const journeysByKey = new Map<string, FakeJourney>();
  const teamsBySeasonId = new Map<string, NewTeam[] | undefined>();

  function getSeason(seasonId: string, viewer: User): Season {
    const season = state.seasons.get(seasonId) ?? rejectRequest(404, 'not_found');
    state.getGroup(season.groupId, viewer);
    const isFinal = state.clock.now() >= getFinalizationTime(season.endDate);
    return {
      name: null,
      prize: null,
      ...season,
      status: getSeasonStatus(season, state.getToday()),
      isFinal,
    };
  }

  function listSeasons(groupId: string, viewer: User) {
    const group = state.getGroup(groupId, viewer);
    const seasons = [...state.seasons.values()].filter((season) => season.groupId === group.id);
    return seasons
      .map(({ id }) => getSeason(id, viewer))
      .sort((first, second) => second.startDate.localeCompare(first.startDate));
  }

  function rankJourneys(season: Season) {
    const rows = [...journeysByKey.values()]
      .filter(({ seasonId, goal }) => seasonId === season.id && goal.isRanked)
      .map(({ user, goal, weighIns }) => {
        const facts = {
          ...season,
          ...goal,
          startGrams: toGrams(goal.startKg, 'kg'),
          goalGrams: toGrams(goal.goalKg, 'kg'),
          weighIns: weighIns.map((weighIn) => ({ ...weighIn, grams: toGrams(weighIn.kg, 'kg') })),
        };
        const points = scoreJourney(facts, state.getToday()).total;
        return { userId: user.id, displayName: user.displayName, points };
      });
    return rankByPoints(rows);
  }

  addRoute(seasonRoutes.listSeasons, ({ viewer, params, query: { startsAfter = '' } }) => ({
    seasons: listSeasons(params.id, viewer).filter(({ startDate }) => startDate > startsAfter),
  }));
  addRoute(seasonRoutes.createSeason, ({ viewer, params, body }) => {
    const { id = randomUUID(), startDate, weeks } = body;
    if (state.seasons.has(id)) return getSeason(id, viewer);
    if (startDate < state.getToday())
      rejectRequest(422, 'invalid', { reason: 'season_start_in_past' });
    const sameType = listSeasons(params.id, viewer).filter(({ type }) => type === body.type);
    if (findFreeStartDate(sameType, startDate, weeks) !== startDate)
      rejectRequest(409, 'season_overlap');
    const endDate = getWeekEndDate(startDate, weeks);
    state.seasons.set(id, { ...body, id, groupId: params.id, endDate, createdAt: state.getNow() });
    teamsBySeasonId.set(id, body.teams);
    return getSeason(id, viewer);
  });
  addRoute(seasonRoutes.getStandings, ({ viewer, params }) => {
    const season = getSeason(params.id, viewer);
    if (season.type === 'weight_journey') return { season, rows: rankJourneys(season) };
    const rows = rankMembers(state.getGroup(season.groupId, viewer), season.startDate);
    return { season, rows, teams: rankFixedTeams(teamsBySeasonId.get(season.id) ?? [], rows) };
  });

  addRoute(weightRoutes.setGoal, ({ viewer, params, body }) => {
    const seasonId = getSeason(params.id, viewer).id;
    const goal = {
      isRanked: true,
      ...body,
      joinedDate: state.getToday(),
      firstWeighInDate: null,
      forfeitedWeeks: [],
    };
    const weighIns = journeysByKey.get(viewer.id + seasonId)?.weighIns ?? [];
    journeysByKey.set(viewer.id + seasonId, { seasonId, user: viewer, goal, weighIns });
    return goal;
  });
  addRoute(weightRoutes.saveWeighIn, ({ viewer, params: { id, date }, body }) => {
    const journey =
      journeysByKey.get(viewer.id + getSeason(id, viewer).id) ??
      rejectRequest(409, 'goal_required');
    if (date > state.getToday()) rejectRequest(422, 'invalid', { reason: 'day_not_started' });
    const weighIn = { date, kg: body.kg, isScored: true };
    journey.weighIns = [...journey.weighIns.filter((other) => other.date !== date), weighIn];
    return weighIn;
  });
  addRoute(weightRoutes.listWeighIns, ({ viewer, params, query: { userId = viewer.id } }) => {
    const journey = userId === viewer.id ? journeysByKey.get(userId + params.id) : undefined;
    return { weighIns: journey?.weighIns ?? [] };
  });
}
