import type { ChallengePeriod } from '@wayfellow/core/challenges';
import type { GoalStatus } from '@wayfellow/core/contracts/goals';
import type { Challenge } from '@wayfellow/core/contracts/scores';
import { addDays, getWeekEnd, listDates, type IsoDate } from '@wayfellow/core/dates';
import { convertStepsToMetres } from '@wayfellow/core/evidence/sample';
import { isGoalMet } from '@wayfellow/core/goals/goalDays';
import { t } from 'i18next';
import { getLocalInstant } from '@/lib/format';
import type { ScheduledNotice } from '@/services/pushService';
import type { GroupChallenges } from './groupChallenges';
import { isSchedulable } from './noticeTimes';

/** On the last day of the period, by the phone's clock. */
const REMINDER_HOURS: Record<ChallengePeriod, number> = { daily: 19, weekly: 12 };
/** Days scheduled in advance, for a phone that neither opens the app nor syncs. */
const UPCOMING_DAY_COUNT = 6;

function buildReminder(period: ChallengePeriod, lastDate: IsoDate, body: string): ScheduledNotice {
  return {
    id: `${period}.${lastDate}`,
    kind: 'challengeReminder',
    title: t(`reminder.${period}`, { ns: 'notices' }),
    body,
    path: '/challenges',
    showAt: getLocalInstant(lastDate, REMINDER_HOURS[period]),
  };
}

function getProgressRatio({ verifiedValue, target }: Challenge): number {
  return verifiedValue / target;
}

/**
 * One reminder for all groups, about the open challenge that is closest to its target.
 * It quotes no figure, because the phone may not sync again before it is shown.
 */
function buildCurrentReminder(
  period: ChallengePeriod,
  groups: readonly GroupChallenges[],
): ScheduledNotice | undefined {
  const [closestGroup] = groups
    .filter((group) => group[period].status === 'open')
    .sort((first, second) => getProgressRatio(second[period]) - getProgressRatio(first[period]));
  if (!closestGroup) return undefined;

  const { date, groupName } = closestGroup;
  const { groupId } = closestGroup[period];
  const body = t('reminder.current', { ns: 'notices', groupName });
  return { ...buildReminder(period, period === 'daily' ? date : getWeekEnd(date), body), groupId };
}

function isAboveGoal({ metric, target }: Challenge, goalSteps: number | null): boolean {
  if (goalSteps === null) return false;
  return target > (metric === 'steps' ? goalSteps : convertStepsToMetres(goalSteps));
}

/** The member's own goal takes the place of every higher target. */
function buildTodayReminder(
  groups: readonly GroupChallenges[],
  goal: GoalStatus | undefined,
): ScheduledNotice | undefined {
  if (!goal?.today.goalSteps) return buildCurrentReminder('daily', groups);
  const { today } = goal;
  const lowerGroups = groups.filter(({ daily }) => !isAboveGoal(daily, today.goalSteps));
  const groupReminder = buildCurrentReminder('daily', lowerGroups);
  const followsGoal = groups.length === 0 || lowerGroups.length < groups.length;
  if (groupReminder || !followsGoal || isGoalMet(today)) return groupReminder;
  return buildReminder('daily', today.date, t('reminder.goal', { ns: 'notices' }));
}

export function buildUpcomingReminders(today: IsoDate, followsGoal = false): ScheduledNotice[] {
  const body = t(followsGoal ? 'reminder.goal' : 'reminder.upcoming', { ns: 'notices' });
  return listDates(addDays(today, 1), addDays(today, UPCOMING_DAY_COUNT)).map((date) =>
    buildReminder('daily', date, body),
  );
}

export function buildChallengeReminders(
  groups: readonly GroupChallenges[],
  now: number,
  goal?: GoalStatus,
): ScheduledNotice[] {
  const today = groups[0]?.date ?? goal?.today.date;
  if (today === undefined) return [];
  const nextGoalSteps = goal?.steps ?? null;
  const followsGoal =
    nextGoalSteps !== null && groups.every(({ daily }) => isAboveGoal(daily, nextGoalSteps));
  return [
    buildTodayReminder(groups, goal),
    buildCurrentReminder('weekly', groups),
    ...(groups.length > 0 || followsGoal ? buildUpcomingReminders(today, followsGoal) : []),
  ]
    .filter((reminder) => reminder !== undefined)
    .filter((reminder) => isSchedulable(reminder, now));
}
