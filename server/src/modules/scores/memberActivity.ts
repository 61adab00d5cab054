import type { MemberActivity } from '@wayfellow/core/contracts/scores';
import { addDays, listDates } from '@wayfellow/core/dates';
import { and, desc, gt, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships } from '../../db/schema';
import { getMemberDate } from '../../lib/memberCalendar';
import { getCalendar } from '../accounts';
import { getGoalStatus } from '../goals';
import { getMemberScores } from './memberScores';

const DAY_COUNT = 28;

const getBestDayQuery = definePreparedQuery((db) =>
  db
    .select({ date: dayScores.date, steps: dayScores.steps })
    .from(memberships)
    .innerJoin(dayScores, and(isCountedScore, gt(dayScores.steps, 0)))
    .where(
      isActiveMembership({
        groupId: sql.placeholder('groupId'),
        userId: sql.placeholder('userId'),
      }),
    )
    .orderBy(desc(dayScores.steps), dayScores.date)
    .limit(1)
    .prepare('get_best_day'),
);

async function findMemberGoal(
  { db, clock }: ServerContext,
  userId: string,
): Promise<MemberActivity['goal']> {
  const memberDate = getMemberDate(await getCalendar(db, userId), clock.now());
  const { today, streak } = await getGoalStatus(db, userId, memberDate);
  return today.goalSteps === null ? null : { steps: today.goalSteps, streak };
}

/** Throws a 404 unless `userId` is a current member. */
export async function getMemberActivity(
  context: ServerContext,
  viewer: Viewer,
  { groupId, userId }: { groupId: string; userId: string },
): Promise<MemberActivity> {
  const range = {
    groupId,
    firstDate: addDays(viewer.today, 1 - DAY_COUNT),
    lastDate: viewer.today,
  };
  const [memberScores, viewerScores, [bestDay = null]] = await Promise.all([
    getMemberScores(context, { ...range, userId }),
    getMemberScores(context, { ...range, userId: viewer.id }),
    getBestDayQuery(context.db).execute({ groupId, userId }),
  ]);
  const days = listDates(range.firstDate, range.lastDate).map((date) => ({
    date,
    steps: memberScores.days.find((day) => day.date === date)?.steps ?? 0,
    viewerSteps: viewerScores.days.find((day) => day.date === date)?.steps ?? 0,
  }));
  return {
    days,
    bestDay,
    streak: memberScores.streak,
    goal: await findMemberGoal(context, userId),
  };
}
