import type { Journey, JourneySummary } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, desc, eq, exists, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database';
import { createNotFoundError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { users } from '../accounts/tables';
import { isActiveMembershipOf } from '../groups/queries';
import { groups, memberships } from '../groups/tables';
import { lockSeason } from '../seasons/records';
import { seasons } from '../seasons/tables';
import { findGoal, listWeighInRows, toGoal, toWeighIn, type JourneyKey } from './records';
import { weightGoals, type GoalRow } from './tables';

interface JourneyAccess {
  summary: JourneySummary;
  goal: GoalRow | undefined;
}

const groupColumns = { id: groups.id, name: groups.name };

/** These routes stay open to a suspended member, who must learn nothing of the group from them. */
function matchSeasonMembership(db: Executor, userId: string): SQL | undefined {
  const activeUser = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.status, 'active')));
  return and(
    eq(memberships.groupId, seasons.groupId),
    isActiveMembershipOf(userId),
    exists(activeUser),
  );
}

/** A journey is open to the group's members and to whoever has a goal in it; others get 404. */
async function authorizeJourney(db: Executor, key: JourneyKey): Promise<JourneyAccess> {
  const { userId, seasonId } = key;
  const goal = await findGoal(db, key);
  const [season] = await db
    .select({ group: groupColumns, startDate: seasons.startDate, endDate: seasons.endDate })
    .from(seasons)
    .innerJoin(memberships, matchSeasonMembership(db, userId))
    .innerJoin(groups, eq(groups.id, seasons.groupId))
    .where(and(eq(seasons.id, seasonId), eq(seasons.type, 'weight_journey')));
  if (season) return { goal, summary: { seasonId, ...season } };
  if (!goal) throw createNotFoundError();
  const { startDate, endDate } = goal;
  return { goal, summary: { seasonId, group: null, startDate, endDate } };
}

/** Serialises a write with the member's other writes, and with finalising or cancelling. */
export async function lockJourney(tx: Executor, key: JourneyKey): Promise<JourneyAccess> {
  if (!(await lockMember(tx, key.userId))) throw createUnauthorizedError();
  await lockSeason(tx, key.seasonId, 'share');
  return authorizeJourney(tx, key);
}

export async function getJourney(db: Executor, key: JourneyKey, today: IsoDate): Promise<Journey> {
  const { summary, goal } = await authorizeJourney(db, key);
  const rows = await listWeighInRows(db, key);
  return { ...summary, today, goal: goal ? toGoal(goal) : null, weighIns: rows.map(toWeighIn) };
}

export function listJourneys(db: Executor, userId: string): Promise<JourneySummary[]> {
  return db
    .select({
      seasonId: weightGoals.seasonId,
      group: groupColumns,
      startDate: weightGoals.startDate,
      endDate: weightGoals.endDate,
    })
    .from(weightGoals)
    .leftJoin(seasons, eq(seasons.id, weightGoals.seasonId))
    .leftJoin(memberships, matchSeasonMembership(db, userId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(weightGoals.userId, userId))
    .orderBy(desc(weightGoals.startDate), weightGoals.seasonId);
}
