import { findChallengeTarget, type ChallengePeriod } from '@wayfellow/core/challenges';
import type { GroupTargets, TargetsInput } from '@wayfellow/core/contracts/groups';
import { getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import { getNextPeriodStart, getPeriodStart, scheduleTarget } from '@wayfellow/core/targetSchedule';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { getMemberDate } from '../../lib/memberCalendar';
import { users } from '../accounts/tables';
import { lockOwnedGroup, type OwnerRequest } from './lockGroup';
import { isActiveMembershipIn } from './queries';
import { groups, memberships } from './tables';

export async function getLatestMemberDate(
  db: Executor,
  groupId: string,
  now: number,
): Promise<IsoDate> {
  const members = await db
    .select({ calendar: users.calendar })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembershipIn(groupId));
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
export async function updateTargets(
  { db, clock, events }: ServerContext,
  request: OwnerRequest,
  { daily, weekly }: TargetsInput,
): Promise<void> {
  const { groupId } = request;
  await runTransaction(db, async (tx) => {
    let { challengeRules } = await lockOwnedGroup(tx, request);
    const latestDate = await getLatestMemberDate(tx, groupId, clock.now());
    if (daily) challengeRules = scheduleTarget(challengeRules, 'daily', daily, latestDate);
    if (weekly) challengeRules = scheduleTarget(challengeRules, 'weekly', weekly, latestDate);
    await tx.update(groups).set({ challengeRules }).where(eq(groups.id, groupId));
  });
  events.publish('group.changed', { groupId });
}
