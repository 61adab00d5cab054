import type { Journey, JourneySummary } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, desc, eq, exists, isNull, sql, type SQL } from 'drizzle-orm';
import { findResourceGroupId } from '../../access/resourceGroups';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { groups, memberships, seasonResults, seasons, users } from '../../db/schema';
import { weightGoals, type GoalRow } from '../../db/schema/weight';
import type { Locks } from '../../db/transaction';
import { createNotFoundError } from '../../lib/apiError';
import { findGoal, listWeighInRows, toGoal, toWeighIn, type JourneyKey } from './records';

interface JourneyAccess {
  summary: JourneySummary;
  goal: GoalRow | undefined;
}

const groupColumns = { id: groups.id, name: groups.name };

/** These routes stay open to a suspended member, who must learn nothing of the group from them. */
function matchSeasonMembership(db: Executor): SQL | undefined {
  const userId = sql.placeholder('userId');
  const activeUser = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.status, 'active')));
  return and(isActiveMembership({ groupId: seasons.groupId, userId }), exists(activeUser));
}

const getMemberSeasonQuery = definePreparedQuery((db) =>
  db
    .select({ group: groupColumns, startDate: seasons.startDate, endDate: seasons.endDate })
    .from(seasons)
    .innerJoin(memberships, matchSeasonMembership(db))
    .innerJoin(groups, eq(groups.id, seasons.groupId))
    .where(and(eq(seasons.id, sql.placeholder('seasonId')), eq(seasons.type, 'weight_journey')))
    .prepare('get_member_journey_season'),
);

/** A journey is open to the group's members and to whoever has a goal in it; others get 404. */
export async function authorizeJourney(db: Executor, key: JourneyKey): Promise<JourneyAccess> {
  const { userId, seasonId } = key;
  const goal = await findGoal(db, key);
  const [season] = await getMemberSeasonQuery(db).execute({ userId, seasonId });
  if (season) return { goal, summary: { seasonId, ...season } };
  if (!goal) throw createNotFoundError();
  const { startDate, endDate } = goal;
  return { goal, summary: { seasonId, group: null, startDate, endDate } };
}

/** Serialises a write with the member's other writes, and with finalising or cancelling. */
export function getJourneyLocks({ userId, seasonId }: JourneyKey): Locks {
  return {
    actorId: userId,
    async groupIds(db) {
      const groupId = await findResourceGroupId(db, { collection: 'seasons', id: seasonId });
      return groupId ? [groupId] : [];
    },
    groupMode: 'shared',
  };
}

/** Like `getJourneyLocks`, for a write that can reach any of the member's journeys. */
export function getHistoryLocks(userId: string): Locks {
  return {
    actorId: userId,
    async groupIds(db) {
      const rows = await db
        .selectDistinct({ groupId: seasons.groupId })
        .from(weightGoals)
        .innerJoin(seasons, eq(seasons.id, weightGoals.seasonId))
        .where(and(eq(weightGoals.userId, userId), isNull(seasons.finalizedAt)));
      return rows.map(({ groupId }) => groupId);
    },
    groupMode: 'shared',
  };
}

const getResultPointsQuery = definePreparedQuery((db) =>
  db
    .select({ points: seasonResults.points })
    .from(seasonResults)
    .where(
      and(
        eq(seasonResults.userId, sql.placeholder('userId')),
        eq(seasonResults.seasonId, sql.placeholder('seasonId')),
      ),
    )
    .prepare('get_journey_result_points'),
);

export async function getJourney(db: Executor, key: JourneyKey, today: IsoDate): Promise<Journey> {
  const { summary, goal } = await authorizeJourney(db, key);
  const rows = await listWeighInRows(db, key);
  const [result] = await getResultPointsQuery(db).execute({ ...key });
  const finalPoints = result?.points ?? goal?.finalPoints ?? null;
  return {
    ...summary,
    today,
    goal: goal ? toGoal(goal) : null,
    weighIns: rows.map(toWeighIn),
    finalPoints,
  };
}

const getJourneysQuery = definePreparedQuery((db) =>
  db
    .select({
      seasonId: weightGoals.seasonId,
      group: groupColumns,
      startDate: weightGoals.startDate,
      endDate: weightGoals.endDate,
    })
    .from(weightGoals)
    .leftJoin(seasons, eq(seasons.id, weightGoals.seasonId))
    .leftJoin(memberships, matchSeasonMembership(db))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(weightGoals.userId, sql.placeholder('userId')))
    .orderBy(desc(weightGoals.startDate), weightGoals.seasonId)
    .prepare('list_journeys'),
);

export function listJourneys(db: Executor, userId: string): Promise<JourneySummary[]> {
  return getJourneysQuery(db).execute({ userId });
}
