import type { ChallengePeriod } from '@wayfellow/core/challenges';
import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import type { Evidence } from '@wayfellow/core/contracts/evidence';
import type { Group } from '@wayfellow/core/contracts/groups';
import { getWeekStart, HOUR_MS } from '@wayfellow/core/dates';
import { t } from 'i18next';
import { formatOwnValue, formatSteps } from '@/lib/format';
import type { GroupChallenges } from './groupChallenges';
import type { Announcement } from './notifier';

/** An older completion is not announced, for example after signing in on a new phone. */
const MAX_COMPLETION_AGE_MS = HOUR_MS;

/** Undefined for a verified health sync, which happens many times a day. */
export function buildVerdictAnnouncement(
  { id, date, source, steps, rejectReason }: Evidence,
  groups: readonly Pick<Group, 'id' | 'joinedDate'>[],
): Announcement | undefined {
  const isLiveSession = source === 'live_session';
  if (!isLiveSession && (!rejectReason || steps === 0)) return undefined;

  const group = groups.find(({ joinedDate }) => joinedDate <= date);
  const path = group ? `/group/${group.id}/receipt/${date}` : '/challenges';
  // A rejected health record is sent again, under a new id, each time it grows.
  const eventDate = rejectReason === 'late' ? getWeekStart(date) : date;
  const eventKey = isLiveSession ? `live.${id}` : `rejected.${eventDate}.${rejectReason}`;
  const text = rejectReason
    ? {
        title: t(isLiveSession ? 'liveRejected' : 'syncRejected', {
          ns: 'notices',
          count: steps,
          steps: formatSteps(steps),
        }),
        body: t(`rejectReasons.${rejectReason}`),
      }
    : {
        title: t('liveVerified.title', { ns: 'notices' }),
        body: t('liveVerified.body', { ns: 'notices', steps: formatSteps(steps) }),
      };
  return { eventKeys: [eventKey], notice: { id: eventKey, kind: 'verdict', path, ...text } };
}

/** One notice for all the groups in which the same walk completed the challenge. */
export function buildCompletionAnnouncement(
  period: ChallengePeriod,
  groups: readonly GroupChallenges[],
  distanceUnits: DistanceUnits,
  now: number,
): Announcement | undefined {
  const completedGroups = groups.filter((group) => {
    const { completedAt } = group[period];
    return completedAt !== null && now - Date.parse(completedAt) < MAX_COMPLETION_AGE_MS;
  });
  const [firstGroup] = completedGroups;
  if (!firstGroup) return undefined;

  const { groupId, metric, target } = firstGroup[period];
  return {
    eventKeys: completedGroups.map((group) => `completed.${group[period].id}`),
    notice: {
      id: `completed.${period}`,
      kind: 'verdict',
      title: t(`completed.${period}`, { ns: 'notices' }),
      body: t('completed.body', {
        ns: 'notices',
        count: completedGroups.length,
        groupName: firstGroup.groupName,
        target: formatOwnValue(target, metric, distanceUnits),
      }),
      path: '/challenges',
      groupId,
    },
  };
}
