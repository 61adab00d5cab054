import type { Standing } from '@wayfellow/core/contracts/seasons';
import { scoreJourney } from '@wayfellow/core/weight/journeyScore';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { getMemberDate } from '../../lib/memberCalendar';
import { users } from '../accounts/tables';
import { isActiveMembershipIn } from '../groups/queries';
import { memberships } from '../groups/tables';
import type { SeasonRow } from '../seasons/tables';
import { weighIns, weightGoals } from './tables';

const getParticipantsQuery = definePreparedQuery((db) => {
  const memberWeighIns = db
    .select({
      gramsByDate: sql`coalesce(json_object_agg(${weighIns.date}, ${weighIns.grams}), '{}')`,
    })
    .from(weighIns)
    .where(
      and(
        eq(weighIns.userId, weightGoals.userId),
        eq(weighIns.seasonId, weightGoals.seasonId),
        eq(weighIns.isScored, true),
      ),
    );
  return db
    .select({
      displayName: users.displayName,
      calendar: users.calendar,
      goal: weightGoals,
      gramsByDate: sql<Record<string, number>>`${memberWeighIns}`,
    })
    .from(weightGoals)
    .innerJoin(users, eq(users.id, weightGoals.userId))
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(
        eq(weightGoals.seasonId, sql.placeholder('seasonId')),
        eq(weightGoals.isRanked, true),
        isActiveMembershipIn(sql.placeholder('groupId')),
      ),
    )
    .orderBy(users.displayName, users.id)
    .prepare('get_journey_participants');
});

/** All that leaves this module about other people: one total for each ranked, active member. */
export async function listJourneyTotals(
  db: Executor,
  { id, groupId }: SeasonRow,
  now: number,
): Promise<Omit<Standing, 'rank'>[]> {
  const participants = await getParticipantsQuery(db).execute({ seasonId: id, groupId });
  return participants.map(({ displayName, calendar, goal, gramsByDate }) => {
    const entries = Object.entries(gramsByDate).map(([date, grams]) => ({
      date,
      grams,
      isScored: true,
    }));
    const { total } = scoreJourney({ ...goal, weighIns: entries }, getMemberDate(calendar, now));
    return { userId: goal.userId, displayName, points: total };
  });
}
