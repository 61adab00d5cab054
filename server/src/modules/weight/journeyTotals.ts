import type { Standing } from '@wayfellow/core/contracts/seasons';
import { scoreWeighIns } from '@wayfellow/core/weight/journeyScore';
import { and, eq, sql } from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { memberships, users, type SeasonRow } from '../../db/schema';
import { weighIns, weightGoals } from '../../db/schema/weight';
import { getMemberDate } from '../../lib/memberCalendar';
import { currentCalendarSql } from '../accounts';

const getParticipantsQuery = definePreparedQuery((db) => {
  const memberWeighIns = db
    .select({
      entries: sql`coalesce(array_to_json(array_agg(
        array[${weighIns.date} - ${weightGoals.startDate}, ${weighIns.grams}])), '[]')`,
    })
    .from(weighIns)
    .where(
      and(
        eq(weighIns.userId, weightGoals.userId),
        eq(weighIns.seasonId, weightGoals.seasonId),
        eq(weighIns.isScored, true),
      ),
    );
  const columns = {
    userId: users.id,
    displayName: users.displayName,
    calendar: currentCalendarSql,
    startGrams: weightGoals.startGrams,
    goalGrams: weightGoals.goalGrams,
    joinedDate: weightGoals.joinedDate,
    forfeitedWeeks: weightGoals.forfeitedWeeks,
    entries: sql<[dayIndex: number, grams: number][]>`${memberWeighIns}`,
  };
  return db
    .select(columns)
    .from(weightGoals)
    .innerJoin(users, eq(users.id, weightGoals.userId))
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(
        eq(weightGoals.seasonId, sql.placeholder('seasonId')),
        eq(weightGoals.isRanked, true),
        isActiveMembership({ groupId: sql.placeholder('groupId') }),
      ),
    )
    .orderBy(users.displayName, users.id)
    .prepare('get_journey_participants');
});

/** All that leaves this module about other people: one total for each ranked, active member. */
export async function listJourneyTotals(
  db: Executor,
  { id, groupId, startDate, endDate }: SeasonRow,
  now: number,
): Promise<Omit<Standing, 'rank'>[]> {
  const participants = await getParticipantsQuery(db).execute({ seasonId: id, groupId });
  return participants.map(({ userId, displayName, calendar, entries, ...goal }) => {
    const { total } = scoreWeighIns(
      { startDate, endDate, ...goal },
      entries.map(([dayIndex, grams]) => ({ dayIndex, grams })),
      getMemberDate(calendar, now),
    );
    return { userId, displayName, points: total };
  });
}
