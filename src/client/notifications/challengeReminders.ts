import type { ChallengePeriod } from '@wayfellow/core/challenges';
import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import type { Challenge } from '@wayfellow/core/contracts/scores';
import { addDays, getWeekEnd, listDates, type IsoDate } from '@wayfellow/core/dates';
import { t } from 'i18next';
import { roundProgress } from '@/lib/challengeFigures';
import { formatOwnValue, getLocalInstant } from '@/lib/format';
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

/** One reminder for all groups, about the open challenge that is closest to its target. */
function buildCurrentReminder(
  period: ChallengePeriod,
  groups: readonly GroupChallenges[],
  distanceUnits: DistanceUnits,
): ScheduledNotice | undefined {
  const [closestGroup] = groups
    .filter((group) => group[period].status === 'open')
    .sort((first, second) => getProgressRatio(second[period]) - getProgressRatio(first[period]));
  if (!closestGroup) return undefined;

  const { date, groupName } = closestGroup;
  const { groupId, metric } = closestGroup[period];
  const remaining = formatOwnValue(
    roundProgress(closestGroup[period], distanceUnits).remaining,
    metric,
    distanceUnits,
  );
  const body = t('reminder.remaining', { ns: 'notices', remaining, groupName });
  return { ...buildReminder(period, period === 'daily' ? date : getWeekEnd(date), body), groupId };
}

export function buildUpcomingReminders(today: IsoDate): ScheduledNotice[] {
  return listDates(addDays(today, 1), addDays(today, UPCOMING_DAY_COUNT)).map((date) =>
    buildReminder('daily', date, t('reminder.upcoming', { ns: 'notices' })),
  );
}

export function buildChallengeReminders(
  groups: readonly GroupChallenges[],
  distanceUnits: DistanceUnits,
  now: number,
): ScheduledNotice[] {
  const today = groups[0]?.date;
  if (today === undefined) return [];
  return [
    buildCurrentReminder('daily', groups, distanceUnits),
    buildCurrentReminder('weekly', groups, distanceUnits),
    ...buildUpcomingReminders(today),
  ]
    .filter((reminder) => reminder !== undefined)
    .filter((reminder) => isSchedulable(reminder, now));
}
