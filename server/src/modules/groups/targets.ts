import { findChallengeTarget, type ChallengePeriod } from '@wayfellow/core/challenges';
import type { GroupTargets, TargetsInput } from '@wayfellow/core/contracts/groups';
import { getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import { getNextPeriodStart, getPeriodStart, scheduleTarget } from '@wayfellow/core/targetSchedule';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { groups, memberships, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { getMemberDate } from '../../lib/memberCalendar';
import { currentCalendarSql } from '../accounts';
import { runOwnerTransaction, type OwnerRequest } from './groupRows';

const getCalendarsQuery = definePreparedQuery((db) =>
  db
    .select({ calendar: currentCalendarSql })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembership({ groupId: sql.placeholder('groupId') }))
    .prepare('list_member_calendars'),
);

export async function getLatestMemberDate(
  db: Executor,
  groupId: string,
  now: number,
): Promise<IsoDate> {
  const members = await getCalendarsQuery(db).execute({ groupId });
  if (members.length === 0) throw createNotFoundError();
  return members.map(({ calendar }) => getMemberDate(calendar, now)).reduce(getLaterDate);
}

export async function getTargets(
  { db, clock }: ServerContext,
  groupId: string,
  viewerDate: IsoDate,
): Promise<GroupTargets> {
  const [group] = await db
    .select({ rules: groups.challengeRules })
    .from(groups)
    .where(eq(groups.id, groupId));
  if (!group) throw createNotFoundError();
  const { rules } = group;
  const latestDate = await getLatestMemberDate(db, groupId, clock.now());

  function getSchedule(period: ChallengePeriod): GroupTargets[ChallengePeriod] {
    const upcomingFrom = getNextPeriodStart(period, latestDate);
    return {
      current: findChallengeTarget(rules, period, getPeriodStart(period, viewerDate)),
      upcoming: findChallengeTarget(rules, period, upcomingFrom),
      upcomingFrom,
    };
  }

  return { daily: getSchedule('daily'), weekly: getSchedule('weekly') };
}

/** No score changes, because no affected period has begun for any member. */
export function updateTargets(
  context: ServerContext,
  request: OwnerRequest,
  { daily, weekly }: TargetsInput,
): Promise<void> {
  const { groupId } = request;
  return runOwnerTransaction(context, request, async ({ db, now, publish }, group) => {
    let { challengeRules } = group;
    const latestDate = await getLatestMemberDate(db, groupId, now);
    if (daily) challengeRules = scheduleTarget(challengeRules, 'daily', daily, latestDate);
    if (weekly) challengeRules = scheduleTarget(challengeRules, 'weekly', weekly, latestDate);
    await db.update(groups).set({ challengeRules }).where(eq(groups.id, groupId));
    publish('group.changed', { groupId });
  });
}
